/** Plays positions and chords from the current setup. */
import { climb } from '@/lib/positions/places';
import type { Position, Spot } from '@/lib/positions/position';
import { arpeggio, dronePitch, positionRun } from '@/lib/practice/runs';
import { runScore, type Run, type RunPlan } from '@/lib/rhythm/runScore';
import { strumScore } from '@/lib/rhythm/strumScore';
import type { Chord } from '@/lib/theory/chords';

import { metronomeClick, metronomeSwing } from './metronome';
import { startSound, type Activity } from './playerStore';
import { useSettings } from './settingsStore';
import { shownPosition } from './positionStore';
import { useSetup } from './setupStore';

const readPace = () => ({ bpm: useSettings.getState().playBpm, notesPerBeat: 2 });

/** The notes to play in a position. It is given the tonic's pitch class if the run is to start and end on the root. */
type RunOf = (position: Position, from: { root?: number }) => Run;

function playPositions(activity: Activity, positions: Position[], runOf: RunOf = positionRun): void {
  const { root } = useSetup.getState().neckScale;
  const drone = dronePitch(root, positions);
  function readPlan(): RunPlan {
    const settings = useSettings.getState();
    return {
      ...readPace(),
      runs: positions.map((position) => ({
        ...runOf(position, settings.playFromRoot ? { root } : {}),
        position,
      })),
      repeat: settings.playRepeat,
      drone: settings.playDrone ? drone : undefined,
      click: settings.playClick ? metronomeClick(settings) : undefined,
      swing: metronomeSwing(settings),
    };
  }
  startSound({ activity }, readPlan, runScore);
}

/** Plays the scale, or the notes that `runOf` gives. That is asked again after every change of the settings. */
export function playPosition(runOf?: RunOf): void {
  playPositions('position', [shownPosition() ?? useSetup.getState().positions[0]], runOf);
}

export const playAll = () =>
  playPositions('all', climb(useSetup.getState().positions, useSettings.getState().fretCount));

/** `shape` is played where there is no position. */
export function playChord(chord: Chord, position?: Position, shape?: Spot[]): void {
  const runs = [arpeggio(useSetup.getState().neckScale, chord, position, shape)];
  startSound({ activity: 'chord' }, () => ({ ...readPace(), runs }), runScore);
}

export const strumChord = (spots: Spot[]) => startSound({ activity: 'chord' }, () => spots, strumScore);
