/** Runs the chosen drill. */
import type { Spot } from '@/lib/positions/position';
import { drillScore, type DrillPlan } from '@/lib/rhythm/noteScores';

import { startSound, usePlayer } from './playerStore';
import { useSettings } from './settingsStore';

function readPlan(spots: Spot[]): DrillPlan {
  const settings = useSettings.getState();
  const { drillBpm: bpm, drillNotesPerBeat: notesPerBeat, drillPlaysNotes: playNotes } = settings;
  const { beatsPerBar, metronomeSound: sound, accent } = settings;
  return { spots, bpm, notesPerBeat, playNotes, beatsPerBar, sound, accent };
}

/** Starts a drill on these notes, or goes on with the paused one. */
export function startDrill(spots: Spot[]): void {
  const { pausedStep } = usePlayer.getState();
  startSound(
    { activity: 'drill', pausedStep },
    () => readPlan(spots),
    (plan) => drillScore(plan, pausedStep),
  );
}
