/** The chord over the scale on the fretboard. */
import { shallow } from 'zustand/shallow';

import { choiceOf, chordOver, type ChordSettings } from '@/lib/neck/chordOver';
import type { ShownChord } from '@/lib/neck/markers';
import { arpeggio, positionRun } from '@/lib/practice/runs';
import { playingPosition } from '@/lib/rhythm/score';
import type { Chord } from '@/lib/theory/chords';
import type { LabelMode } from '@/lib/theory/labels';
import { ownChord } from '@/lib/theory/playedOver';

import { usePlayer } from './playerStore';
import { playPosition } from './runs';
import { changeSettings, useSettings } from './settingsStore';
import { revealPosition, shownPosition } from './positionStore';
import { useSetup } from './setupStore';

let latest: { from?: unknown[]; shown?: ShownChord } = {};

/** Worked out once a change, however many parts of the screen ask. */
function shownChord(): ShownChord | undefined {
  const [settings, { neckScale }, position] = [useSettings.getState(), useSetup.getState(), shownPosition()];
  const { showChord, chordChoice, chordView, labelMode } = settings;
  const isPlaying = playingPosition(usePlayer.getState().cue) !== undefined;
  const from = [neckScale, position, showChord, chordChoice, chordView, labelMode, isPlaying];
  if (!shallow(from, latest.from))
    latest = { from, shown: chordOver(neckScale, position, settings, isPlaying) };
  return latest.shown;
}

export function useShownChord<Part>(read: (shown?: ShownChord) => Part): Part {
  const select = () => read(shownChord());
  useSettings(select);
  useSetup(select);
  return usePlayer(select);
}

export function chooseChord(chord: Chord): void {
  changeSettings({ showChord: true, chordChoice: choiceOf(useSetup.getState().neckScale, chord) });
  revealPosition();
}

/** Where no chord would show, it is the scale's own. */
export function chooseChordView(chordView: ChordSettings['chordView']): void {
  changeSettings({ showChord: true, chordView });
  const chord = shownChord()?.chord ?? ownChord(useSetup.getState().neckScale);
  if (chord) chooseChord(chord);
}

/** Fingers are the scale's, until a chord is chosen to see its own. */
export function chooseLabels(labelMode: LabelMode): void {
  changeSettings({ labelMode, ...(labelMode === 'finger' && shownChord()?.shape && { chordChoice: null }) });
  revealPosition();
}

/** Plays the arpeggio where one is shown, and follows a change of chord. */
export const playShown = () =>
  playPosition((position, from) => {
    const shown = shownChord();
    return shown?.arpeggio
      ? arpeggio(useSetup.getState().neckScale, shown.chord, position)
      : positionRun(position, from);
  });
