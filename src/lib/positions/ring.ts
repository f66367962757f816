/**
 * A system's hand positions go once round the octave, so they form a ring. Each slot in it has a few patterns to
 * choose from, and they are chosen together, because the easiest two may be nearly the same notes.
 */
import { memoize } from 'es-toolkit/function/memoize';

import { wrap } from '@/lib/numbers';

import type { Pattern } from './pattern';

export interface Candidate {
  pattern: Pattern;
  fretMin: number;
  cost: number;
}

const MOST_SHARED = 4 / 5;
const LOOKALIKE_COST = 100;

function lookAlike(a: Pattern, b: Pattern): boolean {
  const shared = a.flatMap((frets, row) =>
    frets.filter((fret) => b[row].some((other) => (fret - other) % 12 === 0)),
  );
  return shared.length > MOST_SHARED * Math.min(a.flat().length, b.flat().length);
}

/** One pattern from each slot, each starting higher than the last, at the least cost in all. */
export function cheapestRing(slots: Candidate[][]): Pattern[] {
  const sorted = slots.map((candidates) => [...candidates].sort((a, b) => a.cost - b.cost));
  const pairCost = memoize((a: Pattern) => memoize((b: Pattern) => (lookAlike(a, b) ? LOOKALIKE_COST : 0)));
  let best = { cost: Infinity, ring: [] as Candidate[] };

  /** `cost` counts only what each choice adds to its slot's cheapest, so hopeless rings are dropped early. */
  function extend(ring: Candidate[], cost: number): void {
    const [first, last] = [ring[0], ring[ring.length - 1]];
    if (ring.length === slots.length) {
      const closed = cost + pairCost(last.pattern)(first.pattern);
      if (closed < best.cost) best = { cost: closed, ring };
      return;
    }
    const candidates = sorted[ring.length];
    for (const next of candidates) {
      const total = cost + next.cost - candidates[0].cost;
      if (total >= best.cost) return;
      if (!last) extend([next], total);
      else if (wrap(next.fretMin - first.fretMin, 12) > wrap(last.fretMin - first.fretMin, 12)) {
        extend([...ring, next], total + pairCost(last.pattern)(next.pattern));
      }
    }
  }

  extend([], 0);
  return best.ring.map(({ pattern }) => pattern);
}
