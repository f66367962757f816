/** Plays positions and chords from the current setup. */
import { arpeggio, positionRun } from '@/lib/practice/runs';
import { runScore, type Run } from '@/lib/rhythm/noteScores';
import type { Chord } from '@/lib/theory/chords';

import { useSettings, watchSettings } from './settingsStore';
import { useSetup } from './setupStore';
import { startSound, usePlayer, type Activity } from './playerStore';

const NOTES_PER_BEAT = 2;

let followTempo: (() => void) | undefined;

function playRuns(activity: Activity, runs: Run[]): void {
  const score = () => runScore(runs, { bpm: useSettings.getState().playBpm, notesPerBeat: NOTES_PER_BEAT });
  const { revise } = startSound(activity, score());
  followTempo = () => usePlayer.getState().activity === activity && revise(score);
}

watchSettings(['playBpm'], () => followTempo?.());

export function playPosition(): void {
  const { position, positions } = useSetup.getState();
  playRuns('position', [positionRun(position ?? positions[0])]);
}

export const playAll = () => playRuns('all', useSetup.getState().positions.map(positionRun));

export function playChord(chord: Chord): void {
  const { neckScale, position } = useSetup.getState();
  playRuns('chord', [arpeggio(neckScale, chord, position)]);
}
