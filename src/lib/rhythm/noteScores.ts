/** Scores that play notes on the neck: runs (positions and arpeggios) and drills. */
import { range } from 'es-toolkit/math/range';

import type { Position, Spot } from '@/lib/positions/position';
import { SEAM_SILENCE, type ClickSound, type Sound } from '@/lib/sound/sound';

import { secondsPerBeat, type PlannedScore } from './score';

/** Seconds that a note rings when nothing follows it. */
export const NOTE_RING = 1.2;

/** Notes cost more to render than clicks, so only a few seconds of them come before the first sound. */
const LONGEST_OPENING = 4;

interface Pace {
  bpm: number;
  notesPerBeat: number;
}

function notesOnBeat({ bpm, notesPerBeat }: Pace, spotOn: (part: number) => Spot | undefined): Sound[] {
  const gap = secondsPerBeat(bpm) / notesPerBeat;
  const duration = Math.min(NOTE_RING, gap - SEAM_SILENCE);
  return range(notesPerBeat).flatMap((part) => {
    const spot = spotOn(part);
    return spot ? [{ kind: 'note' as const, midi: spot.midi, when: part * gap, duration }] : [];
  });
}

export interface Run {
  spots: Spot[];
  position?: Position;
}

/** Plays the runs one after another, once. Each starts on a beat, after a short rest. */
export function runScore(runs: Run[], pace: Pace): PlannedScore<Pace> {
  const { bpm, notesPerBeat } = pace;
  const slots = runs.flatMap(({ spots, position }) =>
    range(Math.ceil((spots.length + 1) / notesPerBeat) * notesPerBeat).map((i) => ({
      spot: spots.at(i),
      position,
      isFirst: i === 0,
    })),
  );
  return {
    longestOpening: LONGEST_OPENING,
    changedAt: (_, next) => runScore(runs, next),
    beatAt(beat) {
      const first = beat * notesPerBeat;
      if (first >= slots.length) return undefined;
      const sounds = notesOnBeat(pace, (part) => slots[first + part].spot);
      return { bpm, parts: notesPerBeat, sounds, opensSection: slots[first].isFirst };
    },
    cueAt(beat) {
      const { spot, position } = slots[Math.min(slots.length - 1, Math.floor(beat * notesPerBeat))];
      return { kind: 'run', spot, position };
    },
  };
}

export interface DrillPlan extends Pace {
  spots: Spot[];
  beatsPerBar: number;
  sound: ClickSound;
  accent: boolean;
  playNotes: boolean;
}

/**
 * A bar of clicks, then the notes, filled out to whole bars, again and again. Started at a later step, it
 * still counts in for one bar, and that note keeps its place in the bar.
 */
export function drillScore(plan: DrillPlan, firstStep = 0): PlannedScore<DrillPlan> {
  const { spots, bpm, notesPerBeat, beatsPerBar, sound } = plan;
  const cycle = (1 + Math.ceil(spots.length / notesPerBeat / beatsPerBar)) * beatsPerBar;
  const skipped = Math.floor(firstStep / notesPerBeat);

  /** The step on a part of a beat; undefined during a count-in. */
  function stepOn(beat: number, part: number): number | undefined {
    const step = (((beat + skipped) % cycle) - beatsPerBar) * notesPerBeat + part;
    return step < (beat <= beatsPerBar ? firstStep : 0) ? undefined : step;
  }
  const spotOf = (step?: number) => (step === undefined ? undefined : spots.at(step));
  const beatInBarOf = (beat: number) => (beat + skipped) % beatsPerBar;

  return {
    longestOpening: LONGEST_OPENING,
    repeat: { from: firstStep > 0 ? beatsPerBar + 1 : 0, beats: cycle },
    changedAt: (_, next) => drillScore(next, firstStep),
    beatAt(beat) {
      const click: Sound = { kind: 'click', sound, accent: plan.accent && beatInBarOf(beat) === 0, when: 0 };
      const notes = plan.playNotes ? notesOnBeat(plan, (part) => spotOf(stepOn(beat, part))) : [];
      return { bpm, parts: notesPerBeat, sounds: [click, ...notes] };
    },
    cueAt(time) {
      const beat = Math.floor(time);
      const step = stepOn(beat, Math.floor((time - beat) * notesPerBeat));
      const waiting = step === undefined;
      // While a resumed drill counts in, the note that comes next is lit.
      const shownStep = waiting && beat <= beatsPerBar && firstStep > 0 ? firstStep : step;
      const spot = spotOf(shownStep);
      return { kind: 'drill', spot, step: spot ? shownStep! : 0, beatInBar: beatInBarOf(beat), waiting };
    },
  };
}
