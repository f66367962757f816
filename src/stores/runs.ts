/** Plays positions and chords from the current setup. */
import { climb } from '@/lib/positions/places';
import type { Position, Spot } from '@/lib/positions/position';
import { arpeggio, dronePitch, positionRun } from '@/lib/practice/runs';
import { runScore, type RunPlan } from '@/lib/rhythm/runScore';
import { strumScore } from '@/lib/rhythm/strumScore';
import type { Chord } from '@/lib/theory/chords';

import { startSound, type Activity } from './playerStore';
import { useSettings } from './settingsStore';
import { shownPosition, useSetup } from './setupStore';

const readPace = () => ({ bpm: useSettings.getState().playBpm, notesPerBeat: 2 });

function playPositions(activity: Activity, positions: Position[]): void {
  const { root } = useSetup.getState().neckScale;
  const drone = dronePitch(root, positions);
  function readPlan(): RunPlan {
    const { playRepeat: repeat, playFromRoot, playDrone } = useSettings.getState();
    const runs = positions.map((position) => positionRun(position, playFromRoot ? { root } : {}));
    return { ...readPace(), runs, repeat, drone: playDrone ? drone : undefined };
  }
  startSound({ activity }, readPlan, runScore);
}

export function playPosition(): void {
  playPositions('position', [shownPosition() ?? useSetup.getState().positions[0]]);
}

export const playAll = () =>
  playPositions('all', climb(useSetup.getState().positions, useSettings.getState().fretCount));

/** `shape` is played where there is no position. */
export function playChord(chord: Chord, position?: Position, shape?: Spot[]): void {
  const runs = [arpeggio(useSetup.getState().neckScale, chord, position, shape)];
  startSound({ activity: 'chord' }, () => ({ ...readPace(), runs }), runScore);
}

export const strumChord = (spots: Spot[]) => startSound({ activity: 'chord' }, () => spots, strumScore);
