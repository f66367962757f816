/** Positions and arpeggios as a score: runs of notes, one after another, each starting on a beat. */
import { sum } from 'es-toolkit/math/sum';
import { isEqual } from 'es-toolkit/predicate/isEqual';

import type { Position, Spot } from '@/lib/positions/position';
import { SEAM_SILENCE } from '@/lib/sound/sound';

import { noteGap, notesOnBeat, type Pace } from './notes';
import { secondsPerBeat, type PlannedScore } from './score';

export interface Run {
  spots: Spot[];
  position?: Position;
}

export interface RunPlan extends Pace {
  runs: Run[];
  /** Goes round until it is stopped. */
  repeat?: boolean;
  /** The pitch that sounds underneath on each bar. */
  drone?: number;
}

const BEATS_PER_BAR = 4;
/** Seconds of rest between two positions, for the neck and the hand to move. */
const SHIFT = 0.45;
/** Seconds. A plucked string has died away by then. */
const LONGEST_DRONE = 4;

/** How many beats each run takes, with the rest after it. Over a drone that is whole bars. */
function beatsOfRuns(plan: RunPlan): number[] {
  const rest = plan.runs.length > 1 ? Math.ceil(SHIFT / noteGap(plan)) : 1;
  const unit = plan.drone === undefined ? 1 : BEATS_PER_BAR;
  return plan.runs.map(({ spots }) => Math.ceil((spots.length + rest) / plan.notesPerBeat / unit) * unit);
}

/** `origin` is the beat that the plan took over on, and how many beats into the runs that was. */
export function runScore(plan: RunPlan, origin = { beat: 0, played: 0 }): PlannedScore<RunPlan> {
  const { runs, bpm, notesPerBeat, repeat, drone } = plan;
  const lengths = beatsOfRuns(plan);
  const total = sum(lengths);

  /** Which run a beat falls in, and how far into it. After the end, `run` is past the last. */
  function placeOf(beat: number) {
    const played = beat - origin.beat + origin.played;
    let [run, into] = [0, repeat ? played % total : played];
    while (into >= lengths[run]) into -= lengths[run++];
    return { run, into };
  }

  return {
    repeat: repeat ? { from: origin.beat - origin.played, beats: total } : undefined,
    readyCue: { kind: 'run', position: runs[0].position },
    beatAt(beat) {
      const { run, into } = placeOf(beat);
      if (run === runs.length) return undefined;
      const sounds = notesOnBeat(plan, (part) => runs[run].spots[into * notesPerBeat + part]);
      if (drone !== undefined && into % BEATS_PER_BAR === 0) {
        const duration = Math.min(LONGEST_DRONE, BEATS_PER_BAR * secondsPerBeat(bpm) - SEAM_SILENCE);
        sounds.unshift({ kind: 'note', midi: drone, when: 0, duration });
      }
      return { bpm, parts: notesPerBeat, sounds };
    },
    cueAt(beat) {
      const { run, into } = placeOf(beat);
      const spot = runs.at(run)?.spots.at(Math.floor(into * notesPerBeat));
      // In the rest after a run, the next one is shown.
      const shown = spot ? run : repeat ? (run + 1) % runs.length : Math.min(run + 1, runs.length - 1);
      return { kind: 'run', spot, position: runs[shown].position };
    },
    changedAt(beat, next) {
      const { run, into } = placeOf(beat);
      const nextLengths = beatsOfRuns(next);
      // A run whose notes have changed starts again.
      const kept = isEqual(next.runs[run], runs[run]) ? Math.min(into, nextLengths[run] ?? 0) : 0;
      return runScore(next, { beat, played: sum(nextLengths.slice(0, run)) + kept });
    },
  };
}
