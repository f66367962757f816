/** Positions and arpeggios as a score: runs of notes, one after another, each starting on a beat. */
import { sum } from 'es-toolkit/math/sum';
import { isEqual } from 'es-toolkit/predicate/isEqual';

import { wrap } from '@/lib/numbers';
import type { Position, Spot } from '@/lib/positions/position';
import { SEAM_SILENCE } from '@/lib/sound/sound';

import { beatOfNotes, clickOn, noteAt, noteGap, type Click, type Pace } from './notes';
import { lateness, secondsPerBeat, type Cue, type PlannedScore } from './score';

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
  /** Counts in for a bar, and clicks along. */
  click?: Click;
}

/** Without a click. */
const BEATS_PER_BAR = 4;
/** Seconds of rest between two positions, for the neck and the hand to move. */
const SHIFT = 0.45;
/** Seconds. A plucked string has died away by then. */
const LONGEST_DRONE = 4;

const barOf = ({ click }: RunPlan) => click?.levels.length ?? BEATS_PER_BAR;

/** How many beats each run takes, with the rest after it. Over a drone or a click that is whole bars. */
function beatsOfRuns(plan: RunPlan): number[] {
  const { runs, notesPerBeat, swing, drone, click } = plan;
  const unit = drone === undefined && !click ? 1 : barOf(plan);
  return runs.map(({ spots: { length } }) => {
    const rest = runs.length > 1 ? lateness(length, notesPerBeat, swing) + SHIFT / noteGap(plan) : 1;
    return Math.ceil((length + rest) / notesPerBeat / unit) * unit;
  });
}

/** The plan takes over on `beat`, counts in for `wait` beats, and goes on from `played` beats into the runs. */
export function runScore(
  plan: RunPlan,
  origin = { beat: 0, wait: plan.click?.levels.length ?? 0, played: 0 },
): PlannedScore<RunPlan> {
  const { runs, bpm, notesPerBeat, repeat, drone, click } = plan;
  const lengths = beatsOfRuns(plan);
  const [total, bar] = [sum(lengths), barOf(plan)];

  /** Which run a beat falls in, and how far into it, which is negative in a count-in. At the end, `run` is past the last. */
  function momentAt(beat: number) {
    const since = beat - origin.beat - origin.wait;
    const played = origin.played + Math.max(0, since);
    let [run, into] = [0, repeat ? played % total : played];
    while (into >= lengths[run]) into -= lengths[run++];
    return { run, into: into + Math.min(0, since) };
  }

  // Copies, so that the note lit through the count-in lights again when it sounds.
  const upcoming = runs.map(({ spots }) => ({ ...spots[0] }));

  function cueAt(beat: number): Cue {
    const { run, into } = momentAt(beat);
    if (into < 0)
      return {
        kind: 'run',
        spot: upcoming[run],
        position: runs[run].position,
        countIn: bar + 1 + Math.floor(into),
      };
    const spot = runs.at(run)?.spots.at(noteAt(plan, into));
    // In the rest after a run, the next one is shown.
    const shown = spot ? run : repeat ? (run + 1) % runs.length : Math.min(run + 1, runs.length - 1);
    return { kind: 'run', spot, position: runs[shown].position };
  }

  return {
    repeat: repeat ? { from: origin.beat + (origin.wait || -origin.played), beats: total } : undefined,
    readyCue: click ? cueAt(origin.beat) : { kind: 'run', position: runs[0].position },
    cueAt,
    beatAt(beat) {
      const { run, into } = momentAt(beat);
      if (run === runs.length) return undefined;
      const under = click ? clickOn(click, wrap(into, bar), into < 0) : [];
      if (drone !== undefined && into >= 0 && into % bar === 0) {
        const duration = Math.min(LONGEST_DRONE, bar * secondsPerBeat(bpm) - SEAM_SILENCE);
        under.push({ kind: 'note', midi: drone, when: 0, duration });
      }
      return beatOfNotes(plan, under, (part) => runs[run].spots[into * notesPerBeat + part]);
    },
    changedAt(beat, next) {
      const { run, into } = momentAt(beat);
      const nextLengths = beatsOfRuns(next);
      // A run whose notes have changed starts again: under a click, with the next bar.
      const goesOn = into >= 0 && isEqual(next.runs[run], runs[run]);
      const wait = !goesOn && click && next.click ? wrap(-into, barOf(next)) : 0;
      const kept = goesOn ? Math.min(into, nextLengths[run] ?? 0) : 0;
      return runScore(next, { beat, wait, played: sum(nextLengths.slice(0, run)) + kept });
    },
  };
}
