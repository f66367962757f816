/** Plays positions and chords from the current setup. */
import { arpeggio, positionRun } from '@/lib/practice/runs';
import { runScore, type Run } from '@/lib/rhythm/noteScores';
import type { Chord } from '@/lib/theory/chords';

import { useSettings } from './settingsStore';
import { useSetup } from './setupStore';
import { startSound, type Activity } from './playerStore';

const readPace = () => ({ bpm: useSettings.getState().playBpm, notesPerBeat: 2 });

const playRuns = (activity: Activity, runs: Run[]) =>
  startSound({ activity }, readPace, (pace) => runScore(runs, pace));

export function playPosition(): void {
  const { position, positions } = useSetup.getState();
  playRuns('position', [positionRun(position ?? positions[0])]);
}

export const playAll = () => playRuns('all', useSetup.getState().positions.map(positionRun));

export function playChord(chord: Chord): void {
  const { neckScale, position } = useSetup.getState();
  playRuns('chord', [arpeggio(neckScale, chord, position)]);
}
