/**
 * Searches the ways to hold a chord, a string at a time from the bass up. A shape's cost only grows as strings
 * are added, so a branch is dropped as soon as it must cost more than the best so far.
 */
import { range } from 'es-toolkit/math/range';

import { HAND_FRETS, type FretRange } from '@/lib/positions/position';

import { COST, handCost } from './costs';
import { FINGERS, handFor, type Frets, type Hand } from './hand';

/** Where to look, and what the caller holds against each fret of each string there. */
export interface Area extends FretRange {
  costAt(row: number, fret: number): number;
}

/** A shape as far as it has got. */
interface Progress {
  cost: number;
  strings: number;
  /** One bit for each of the chord's tones that it has, the root lowest. */
  tones: number;
  bassMidi: number;
  lastMidi: number;
  /** The frets that the fingers reach between. */
  low: number;
  high: number;
  /** How many notes are fretted, and how many of those are above `low`, each needing a finger of its own. */
  fretted: number;
  aboveLow: number;
}

const FEWEST_STRINGS = 3;
const GUITAR_STRINGS = 6;
const [ROOT, FIFTH] = [0b1, 0b100];
const START = {
  strings: 0,
  tones: 0,
  bassMidi: Infinity,
  lastMidi: 0,
  low: Infinity,
  high: 0,
  fretted: 0,
  aboveLow: 0,
};

/** The cost of sounding only this many strings. */
const thinness = (strings: number) =>
  strings < GUITAR_STRINGS ? (GUITAR_STRINGS - strings) * COST.unplayedString : 0;

/**
 * The cheapest shape with all of the tones, within four frets and four fingers, on three strings or more with
 * at most one muted between them. A seventh chord may drop a perfect fifth.
 */
export function cheapestShape(pitchClasses: number[], opens: number[], area: Area) {
  const all = 2 ** pitchClasses.length - 1;
  const optional = pitchClasses.length >= 4 && pitchClasses[2] === (pitchClasses[0] + 7) % 12 ? FIFTH : 0;
  const choices = opens.map((open, row) =>
    range(area.fretMin, area.fretMax + 1)
      .filter((fret) => pitchClasses.includes((open + fret) % 12))
      .map((fret) => ({
        fret,
        midi: open + fret,
        tone: 1 << pitchClasses.indexOf((open + fret) % 12),
        placeCost: area.costAt(row, fret),
      })),
  );
  const frets: Frets = opens.map(() => null);
  let best: { frets: Frets; hand: Hand } | undefined;
  let least = Infinity;

  /** Ends the shape here, and keeps it if it is the best so far. */
  function finish({ cost, strings, tones }: Progress, mutedInside: boolean): void {
    if (strings < FEWEST_STRINGS || (tones | optional) !== all) return;
    const heard = cost + thinness(strings) + (tones === all ? 0 : COST.droppedFifth);
    const hand = heard < least && handFor(frets);
    if (!hand) return;
    const total = heard + handCost(frets, hand, mutedInside);
    if (total >= least) return;
    least = total;
    best = { frets: [...frets], hand };
  }

  /** Tries each note of a string, going on to the next string, or past it if none is muted yet. */
  function play(row: number, before: Progress, mutedInside: boolean): void {
    if (row >= opens.length) return;
    const leastThinness = thinness(before.strings + opens.length - row);
    for (const { fret, midi, tone, placeCost } of choices[row]) {
      const low = fret > 0 && fret < before.low ? fret : before.low;
      const high = fret > before.high ? fret : before.high;
      const aboveLow = low < before.low ? before.fretted : before.aboveLow + (fret > low ? 1 : 0);
      const cost =
        before.cost +
        placeCost +
        (midi < before.bassMidi && tone !== ROOT ? COST.otherBass : 0) +
        (midi === before.lastMidi ? COST.unison : 0);
      if (high - low >= HAND_FRETS || aboveLow >= FINGERS || cost + leastThinness >= least) continue;
      const progress = {
        cost,
        strings: before.strings + 1,
        tones: before.tones | tone,
        bassMidi: midi < before.bassMidi ? midi : before.bassMidi,
        lastMidi: midi,
        low,
        high,
        fretted: before.fretted + (fret > 0 ? 1 : 0),
        aboveLow,
      };
      frets[row] = fret;
      play(row + 1, progress, mutedInside);
      finish(progress, mutedInside);
      if (!mutedInside) play(row + 2, { ...progress, cost: cost + COST.mutedInside }, true);
    }
    frets[row] = null;
  }

  // A guitar's six strings come first, since the best shape is most often there.
  const extra = Math.max(0, opens.length - GUITAR_STRINGS);
  for (const row of [...range(extra, opens.length), ...range(extra).reverse()]) {
    play(row, { ...START, cost: Math.max(0, extra - row) * COST.extraString }, false);
  }
  return best;
}
