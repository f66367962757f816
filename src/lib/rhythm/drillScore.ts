/** A drill as a score. Each pass is a bar of clicks, then the notes, filled out to whole bars. */
import type { Spot } from '@/lib/positions/position';

import { beatOfNotes, clickOn, noteAt, type Click, type Pace } from './notes';
import { steadyFrom, tempoAt, type Tempo } from './ramp';
import type { Cue, PlannedScore } from './score';

export interface DrillPlan extends Pace, Tempo, Click {
  spots: Spot[];
  playNotes: boolean;
}

/** What a pause waits on: the note that is lit, which after a pass's last belongs to the next pass. */
export const pausedCue = <C extends Cue & { kind: 'drill' }>(cue: C): C =>
  cue.finished ? { ...cue, pass: cue.pass + 1, finished: false } : cue;

/** Started at a later step, it counts in a whole bar, and that note falls on the same part of the next beat. */
export function drillScore(plan: DrillPlan, start = { step: 0, pass: 0 }): PlannedScore<DrillPlan> {
  const { spots, notesPerBeat, levels } = plan;
  const bar = levels.length;
  const beatsOfPass = (skipped: number) =>
    (1 + Math.ceil((spots.length - skipped) / notesPerBeat / bar)) * bar;
  const skipped = start.step - (start.step % notesPerBeat);
  const [firstPass, wholePass] = [beatsOfPass(skipped), beatsOfPass(0)];
  const unsteadyPasses = Math.max(steadyFrom(plan) - start.pass, start.step > 0 ? 1 : 0);

  /** `step` is the one on the beat. In a count-in it is less than `firstStep`, where the pass begins. */
  function momentAt(beat: number) {
    const later = beat - firstPass;
    if (later < 0)
      return {
        pass: start.pass,
        firstStep: start.step,
        into: beat,
        step: skipped + (beat - bar) * notesPerBeat,
      };
    const into = later % wholePass;
    return {
      pass: start.pass + 1 + Math.floor(later / wholePass),
      firstStep: 0,
      into,
      step: (into - bar) * notesPerBeat,
    };
  }

  // Copies, so that the note lit through the count-in lights again when it sounds.
  const upcoming = new Map([0, start.step].map((step) => [step, { ...spots[step] }]));
  const waitingAt = (step: number, pass: number) =>
    ({ kind: 'drill', spot: upcoming.get(step), step, pass, waiting: true }) as const;

  return {
    repeat: { from: unsteadyPasses && firstPass + (unsteadyPasses - 1) * wholePass, beats: wholePass },
    readyCue: waitingAt(start.step, start.pass),
    beatAt(beat) {
      const { pass, firstStep, into, step } = momentAt(beat);
      const spotOn = (part: number) =>
        plan.playNotes && step + part >= firstStep ? spots[step + part] : undefined;
      return beatOfNotes(
        { ...plan, bpm: tempoAt(plan, pass) },
        clickOn(plan, into % bar, into < bar),
        spotOn,
      );
    },
    cueAt(time) {
      const { pass, firstStep, into, step: stepOnBeat } = momentAt(Math.floor(time));
      const step = stepOnBeat + noteAt(plan, time % 1);
      const beat = { beatInBar: into % bar, onBeat: time % 1 < 0.5, waiting: into < bar };
      if (step < firstStep) return { ...waitingAt(firstStep, pass), ...beat };
      if (step >= spots.length) return { ...waitingAt(0, pass), ...beat, finished: true };
      return { kind: 'drill', spot: spots[step], step, pass, ...beat };
    },
    changedAt: (_, next) => drillScore(next, start),
  };
}
