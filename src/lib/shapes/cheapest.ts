/**
 * Searches the ways to hold a chord: for each fret that the hand may start on, a string at a time from the bass up.
 * A shape's cost only grows as strings are added, so a branch is dropped as soon as it must cost more than the best
 * so far, or the strings or fingers that are left cannot give its other tones.
 */
import { range } from 'es-toolkit/math/range';

import type { Frets } from '@/data/bookShapes';
import { HAND_FRETS, type FretRange } from '@/lib/positions/position';
import { holds, pitchSet, sizeOf } from '@/lib/theory/pitchSet';

import { clashCost, COST, handCost, mutingCost } from './costs';
import { FINGERS, handFor } from './hand';

export interface Area extends FretRange {
  /** Whether a fret of a string may be played. */
  allows?(row: number, fret: number): boolean;
}

/** A note that a string can give. */
interface Note {
  fret: number;
  midi: number;
  /** As a pitch set. */
  tone: number;
}

/** A shape as far as it has got. */
interface Progress {
  cost: number;
  strings: number;
  tones: number;
  lastMidi: number;
  /** The highest fret, or the hand's lowest while none is above it. */
  high: number;
  /** How many notes are on the hand's lowest fret, and how many above it, each of those needing a finger of its own. */
  atLow: number;
  aboveLow: number;
  /** Whether an open string has come after a note on the lowest fret. */
  noBarre: boolean;
  hasMuted: boolean;
}

const FEWEST_STRINGS = 3;
const GUITAR_STRINGS = 6;
const START = {
  strings: 0,
  tones: 0,
  lastMidi: -Infinity,
  atLow: 0,
  aboveLow: 0,
  noBarre: false,
  hasMuted: false,
};

const thinness = (strings: number) => COST.thin[strings] ?? 0;

/** Each string's tones of the chord, from the lowest fret up. */
const notesIn = (pitchClasses: number[], opens: number[], { fretMin, fretMax, allows }: Area): Note[][] =>
  opens.map((open, row) =>
    range(fretMin, fretMax + 1)
      .filter((fret) => pitchClasses.includes((open + fret) % 12) && (!allows || allows(row, fret)))
      .map((fret) => ({ fret, midi: open + fret, tone: pitchSet([open + fret]) })),
  );

/** For each string, the tones that it and those above it can give, as far as a fret. */
function tonesAhead(strings: Note[][], upTo: number): number[] {
  const ahead = Array<number>(strings.length + 1).fill(0);
  for (let row = strings.length - 1; row >= 0; row--)
    ahead[row] = strings[row].reduce(
      (tones, { fret, tone }) => (fret <= upTo ? tones | tone : tones),
      ahead[row + 1],
    );
  return ahead;
}

/**
 * The cheapest shape with all of the tones, within four frets and four fingers, on three strings or more with at most
 * one muted between them. It has the root in the bass if any has. A chord of four tones or more may drop a perfect fifth.
 */
export function cheapestShape(pitchClasses: number[], opens: number[], area: Area): Frets | undefined {
  const [root] = pitchClasses;
  const all = pitchSet(pitchClasses);
  const needed = pitchClasses.length > 3 ? all & ~pitchSet([root + 7]) : all;
  const notes = notesIn(pitchClasses, opens, area);
  const rings = notes.map((string) => string[0]?.fret === 0);
  const lostBelow = range(opens.length + 1).map(
    (row) => rings.slice(0, row).filter(Boolean).length * COST.lostOpen,
  );
  /** The cost of not letting the strings from one row up to another ring. */
  const lost = (from: number, to: number) => lostBelow[to] - lostBelow[from];
  const extra = Math.max(0, opens.length - GUITAR_STRINGS);
  const frets: Frets = opens.map(() => null);
  let best: Frets | undefined;
  let least = Infinity;

  /** Tries the shapes whose lowest fretted note is at `low`, and whose bass is one of a set. */
  function tryHand(low: number, basses: number): void {
    const choices = notes.map((string) =>
      string.filter(({ fret }) => fret === 0 || (fret >= low && fret < low + HAND_FRETS)),
    );
    const ahead = tonesAhead(choices, Infinity);
    if (!holds(ahead[0], needed)) return;
    const [openAhead, barredAhead] = [tonesAhead(choices, 0), tonesAhead(choices, low)];
    const lastLow = choices.findLastIndex((string) => string.some(({ fret }) => fret === low));

    /** Ends the shape here, and keeps it if it is the best so far. */
    function finish(
      row: number,
      { cost, strings, tones, high, atLow, aboveLow }: Progress,
      bound: number,
    ): void {
      const heard = thinness(strings) + lost(row + 1, opens.length) + (tones === all ? 0 : COST.droppedFifth);
      const hand = bound + heard < least && (atLow > 0 || aboveLow === 0) && handFor(frets);
      if (!hand) return;
      const total = cost + heard + COST.span[high - low] + handCost(hand);
      if (total >= least) return;
      least = total;
      best = [...frets];
    }

    /** Tries each note of a string, going on to the next string, or past it if none is muted yet. */
    function play(row: number, before: Progress): void {
      if (row >= opens.length || !holds(before.tones | ahead[row], needed)) return;
      const strings = before.strings + 1;
      const leastThinness = thinness(before.strings + opens.length - row);
      for (let i = 0; i < choices[row].length; i++) {
        const { fret, midi, tone } = choices[row][i];
        const atLow = before.atLow + (fret === low ? 1 : 0);
        const aboveLow = before.aboveLow + (fret > low ? 1 : 0);
        const noBarre = before.noBarre || (fret === 0 && atLow > 0);
        const tones = before.tones | tone;
        // The fewest that it can end with: a missing tone takes one more, unless it is open or under the barre.
        const toFinger = sizeOf(needed & ~tones & ~(noBarre ? openAhead : barredAhead)[row + 1]);
        const fingers = aboveLow + toFinger + (noBarre ? atLow : atLow + aboveLow + toFinger > 0 ? 1 : 0);
        const missesLow = atLow === 0 && aboveLow > 0 && row >= lastLow;
        if (missesLow || fingers > FINGERS || (strings === 1 && !holds(basses, tone))) continue;
        const high = fret > before.high ? fret : before.high;
        const cost =
          before.cost +
          (fret > 0 ? lost(row, row + 1) : 0) +
          clashCost(before.lastMidi, midi) +
          (strings === 1 && row < extra && fret > 0 ? (extra - row) * COST.extraString : 0);
        const bound = cost + COST.span[high - low] + fingers * COST.finger;
        if (bound + leastThinness >= least) continue;
        const { hasMuted } = before;
        const progress = { cost, strings, tones, lastMidi: midi, high, atLow, aboveLow, noBarre, hasMuted };
        frets[row] = fret;
        play(row + 1, progress);
        if (strings >= FEWEST_STRINGS && holds(tones, needed)) finish(row, progress, bound);
        if (hasMuted || row + 2 >= opens.length) continue;
        const muting = mutingCost(fret, strings === 1) + lost(row + 1, row + 2);
        if (bound + muting < least) play(row + 2, { ...progress, cost: cost + muting, hasMuted: true });
      }
      frets[row] = null;
    }

    // A guitar's six strings come first, since the best shape is most often there.
    for (const row of [...range(extra, opens.length), ...range(extra).reverse()])
      play(row, { ...START, high: low, cost: (low - area.fretMin) * COST.fret + lost(0, row) });
  }

  for (const basses of [pitchSet([root]), pitchSet(pitchClasses.slice(1))]) {
    for (let low = Math.max(1, area.fretMin); low <= Math.max(1, area.fretMax); low++) tryHand(low, basses);
    if (best) break;
  }
  return best;
}
