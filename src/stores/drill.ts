/** Runs the chosen drill. */
import type { Position } from '@/lib/positions/position';
import { DRILLS, offerDrill } from '@/lib/practice/drills';
import { drillScore } from '@/lib/rhythm/noteScores';
import type { Score } from '@/lib/rhythm/score';
import type { Study } from '@/lib/study';
import type { Performance } from '@/services/audio/perform';

import { useSettings, watchSettings, type Settings } from './settingsStore';
import { useSetup } from './setupStore';
import { startSound, stopNotes, useSound } from './soundStore';

type DrillChoice = Pick<Settings, 'drillType' | 'positionSystem' | 'positionIndex'>;

/** The drill's positions, and among them the one chosen on the fretboard, or the first. */
export function drillSetup(
  study: Study,
  choice: DrillChoice,
): { positions: Position[]; position?: Position; reason?: string } {
  const offer = offerDrill(choice.drillType, study, choice.positionSystem);
  return { ...offer, position: offer.positions[choice.positionIndex - 1] ?? offer.positions[0] };
}

let running: { performance: Performance<Score>; score: () => Score } | undefined;

/** Starts the drill, or goes on with a paused one. */
export function startDrill(): void {
  const { study } = useSetup.getState();
  const { position } = drillSetup(study, useSettings.getState());
  if (!position) return;
  const spots = DRILLS[useSettings.getState().drillType].notes(position, study);
  const { pausedStep } = useSound.getState();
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
  if (useSound.getState().activity === 'drill') running?.performance.revise(running.score);
});
watchSettings(['drillType', 'drillNotesPerBeat', 'positionIndex'], stopNotes);
