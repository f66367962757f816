/** The chord over the scale on the fretboard. */
import { shallow } from 'zustand/shallow';

import { choiceOf, chordOver } from '@/lib/neck/chordOver';
import type { ShownChord } from '@/lib/neck/markers';
import { arpeggio, positionRun } from '@/lib/practice/runs';
import type { Chord } from '@/lib/theory/chords';

import { usePlayer } from './playerStore';
import { playPosition } from './runs';
import { changeSettings, useSettings } from './settingsStore';
import { shownPosition } from './positionStore';
import { useSetup } from './setupStore';

let latest: { from?: unknown[]; shown?: ShownChord } = {};

/** Worked out once a change, however many parts of the screen ask. */
function shownChord(): ShownChord | undefined {
  const [settings, { neckScale }, position] = [useSettings.getState(), useSetup.getState(), shownPosition()];
  const { showChord, chordChoice, chordView, labelMode } = settings;
  const from = [neckScale, position, showChord, chordChoice, chordView, labelMode];
  if (!shallow(from, latest.from)) latest = { from, shown: chordOver(neckScale, position, settings) };
  return latest.shown;
}

export function useShownChord<Part>(read: (shown?: ShownChord) => Part): Part {
  const select = () => read(shownChord());
  useSettings(select);
  useSetup(select);
  return usePlayer(select);
}

export const chooseChord = (chord: Chord) =>
  changeSettings({ showChord: true, chordChoice: choiceOf(useSetup.getState().neckScale, chord) });

/** Plays the arpeggio where one is shown, and follows a change of chord. */
export const playShown = () =>
  playPosition((position, from) => {
    const shown = shownChord();
    return shown?.arpeggio
      ? arpeggio(useSetup.getState().neckScale, shown.chord, position)
      : positionRun(position, from);
  });
