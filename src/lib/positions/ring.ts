/**
 * A system's hand positions go once round the octave, so they form a ring. Each place in it has a few shapes to
 * choose from, and they are chosen together, because the easiest two may be nearly the same notes.
 */
import { sortBy } from 'es-toolkit/array/sortBy';

import { wrap } from '@/lib/numbers';

import type { Shape } from './shape';

export interface Candidate {
  shape: Shape;
  fretMin: number;
  cost: number;
}

const MOST_SHARED = 4 / 5;
const LOOKALIKE_COST = 100;

function lookAlike(a: Shape, b: Shape): boolean {
  let [inA, inB, shared] = [0, 0, 0];
  a.forEach((frets, row) => {
    inA += frets.length;
    inB += b[row].length;
    for (const fret of frets) for (const other of b[row]) if ((fret - other) % 12 === 0) shared++;
  });
  return shared > MOST_SHARED * Math.min(inA, inB);
}

const pairCost = (a: Candidate, b: Candidate) => (lookAlike(a.shape, b.shape) ? LOOKALIKE_COST : 0);

/** One shape from each slot, each starting higher than the last, at the least cost in all. */
export function cheapestRing(slots: Candidate[][]): Shape[] {
  const sorted = slots.map((candidates) => sortBy(candidates, ['cost']));
  let best = { cost: Infinity, ring: [] as Candidate[] };

  /** `cost` counts only what the ring so far costs above each slot's cheapest, so it bounds the whole ring's. */
  function extend(ring: Candidate[], cost: number, climbed: number): void {
    const last = ring[ring.length - 1];
    if (ring.length === slots.length) {
      const closed = cost + pairCost(last, ring[0]);
      if (closed < best.cost) best = { cost: closed, ring };
      return;
    }
    const candidates = sorted[ring.length];
    for (const next of candidates) {
      const total = cost + next.cost - candidates[0].cost;
      if (total >= best.cost) return;
      if (!last) extend([next], total, 0);
      else {
        const step = wrap(next.fretMin - last.fretMin - 1, 12) + 1;
        if (climbed + step < 12) extend([...ring, next], total + pairCost(last, next), climbed + step);
      }
    }
  }

  extend([], 0, 0);
  return best.ring.map(({ shape }) => shape);
}
