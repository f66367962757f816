/** Runs the chosen drill. */
import type { Spot } from '@/lib/positions/position';
import { drillScore } from '@/lib/rhythm/noteScores';
import type { Score } from '@/lib/rhythm/score';
import type { Performance } from '@/services/audio/perform';

import { useSettings, watchSettings } from './settingsStore';
import { startSound, stopNotes, usePlayer } from './playerStore';

let running: { performance: Performance<Score>; score: () => Score } | undefined;

/** Starts a drill on these notes, or goes on with the paused one. */
export function startDrill(spots: Spot[]): void {
  const { pausedStep } = usePlayer.getState();
  const score = () => {
    const { drillBpm, drillNotesPerBeat, drillPlaysNotes, beatsPerBar, metronomeSound, accent } =
      useSettings.getState();
    return drillScore(
      {
        spots,
        bpm: drillBpm,
        notesPerBeat: drillNotesPerBeat,
        playNotes: drillPlaysNotes,
        beatsPerBar,
        sound: metronomeSound,
        accent,
      },
      pausedStep,
    );
  };
  running = { performance: startSound('drill', score(), pausedStep), score };
}

watchSettings(['drillBpm', 'drillPlaysNotes'], () => {
  if (usePlayer.getState().activity === 'drill') running?.performance.revise(running.score);
});
watchSettings(['drillType', 'drillNotesPerBeat'], stopNotes);
