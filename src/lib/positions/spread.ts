/**
 * Spreads hand positions over the octave in any tuning: find the easiest shape that starts on each of the
 * twelve frets, then choose among them, in order up the neck, those nearest to where they belong.
 */
import { minBy } from 'es-toolkit/array/minBy';
import { range } from 'es-toolkit/math/range';

import { gapsOf, wrap } from '@/lib/numbers';

import { easiestShape, STRETCHED_HAND, type PlayableShape } from './easiestShape';
import type { Layout } from './position';
import { fretRange, type Shape } from './shape';

interface Candidate extends PlayableShape {
  middle: number;
}

/** What it costs to sit one fret from where a shape belongs, against the effort of playing it. */
const STRAY_EFFORT = 12;

/** The easiest shape with a root in the narrowest window that starts on this fret. */
function startingOn(layout: Layout, fret: number, widest: number): Candidate[] {
  const { root, opens } = layout;
  const isRoot = (pitch: number) => wrap(pitch - root, 12) === 0;
  const furthest = fret + widest - 1;
  // Leaps between strings allow many widths, and one try at the widest can rule them all out.
  if (widest > 2 * STRETCHED_HAND && !easiestShape(layout, fret, furthest, [])) return [];
  for (let last = fret + STRETCHED_HAND - 1; last <= furthest; last++) {
    const playable = easiestShape(layout, fret, last, []);
    if (!playable?.shape.some((frets, row) => frets.some((each) => isRoot(opens[row] + each)))) continue;
    const { fretMin: low, fretMax: high } = fretRange(playable.shape);
    return low === fret ? [{ ...playable, middle: (low + high) / 2 }] : [];
  }
  return [];
}

/** One shape for each of the rising `middles`, or none when the tuning has too few. */
export function spreadShapes(layout: Layout, middles: number[]): Shape[] {
  const widest = Math.max(STRETCHED_HAND, ...gapsOf(layout.opens));
  const ring = range(12).flatMap((fret) => startingOn(layout, fret, widest));
  const spare = ring.length - middles.length;
  if (spare < 0) return ring.map(({ shape }) => shape);
  const costs = middles.map((wanted) =>
    ring.map(({ effort, middle }) => effort + STRAY_EFFORT * (wrap(middle - wanted + 6, 12) - 6) ** 2),
  );

  const choices = ring.map((_, start) => {
    /** The cheapest picks so far, by how many candidates they may have passed over. */
    const best = Array(spare + 1).fill({ cost: costs[0][start], picks: [start] }) as {
      cost: number;
      picks: number[];
    }[];
    for (let slot = 1; slot < middles.length; slot++) {
      for (let passed = 0; passed <= spare; passed++) {
        const pick = (start + slot + passed) % ring.length;
        const cost = best[passed].cost + costs[slot][pick];
        const fewerPassed = best[passed - 1];
        best[passed] =
          fewerPassed?.cost <= cost ? fewerPassed : { cost, picks: [...best[passed].picks, pick] };
      }
    }
    return best[spare];
  });
  return minBy(choices, ({ cost }) => cost)!.picks.map((pick) => ring[pick].shape);
}
