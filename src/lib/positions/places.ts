/** A position stands at its lowest place, and again twelve frets higher where the neck is long enough. */
import { minBy } from 'es-toolkit/array/minBy';

import { wrap } from '@/lib/numbers';

import type { FretRange, Layout, Position } from './position';

/** Kept, so that an upper place is the same object whenever it is asked for. */
const upperPlaces = new WeakMap<Position, Position>();

function upperPlace(lowest: Position, fretCount: number): Position | undefined {
  if (lowest.system === 'open' || lowest.fretMax + 12 > fretCount) return undefined;
  if (!upperPlaces.has(lowest)) {
    upperPlaces.set(lowest, {
      ...lowest,
      upper: true,
      fretMin: lowest.fretMin + 12,
      fretMax: lowest.fretMax + 12,
      cells: lowest.cells.map((cell) => ({ ...cell, fret: cell.fret + 12, midi: cell.midi + 12 })),
    });
  }
  return upperPlaces.get(lowest);
}

/** Every place of a system's positions, in order up the neck. */
export const placesOf = (positions: Position[], fretCount: number): Position[] =>
  [...positions, ...positions.flatMap((position) => upperPlace(position, fretCount) ?? [])].sort(
    (a, b) => a.fretMin - b.fretMin || a.fretMax - b.fretMax,
  );

/** A position's place in the wanted octave, or its lowest if it has no other. */
export const placeIn = (lowest: Position, upper: boolean, fretCount: number): Position =>
  (upper && upperPlace(lowest, fretCount)) || lowest;

/** The place to which the hand has least far to move. */
export const nearestPlace = (places: Position[], hand: FretRange): Position | undefined =>
  minBy(
    places,
    ({ fretMin, fretMax }) => Math.abs(fretMin - hand.fretMin) + Math.abs(fretMax - hand.fretMax),
  );

/**
 * A place's frets under a scale of the same notes, as a stand-in for that scale's nearest place. A mode's positions
 * lie round its own roots, so some are a fret from its parent's.
 */
export const carriedOver = (
  { cells, fretMin, fretMax }: Position,
  nearest: Position,
  { root, scale }: Layout,
): Position => ({
  ...nearest,
  name: `Frets ${fretMin}–${fretMax}`,
  letter: undefined,
  fretMin,
  fretMax,
  cells: cells.map((cell) => ({ ...cell, degree: scale.intervals.indexOf(wrap(cell.midi - root, 12)) + 1 })),
});

/** One place for each position, in index order: the upper one wherever the lowest would be a step back. */
export function climb(positions: Position[], fretCount: number): Position[] {
  let reached = 0;
  return positions.map((lowest) => {
    const place = placeIn(lowest, lowest.fretMin < reached, fretCount);
    reached = place.fretMin;
    return place;
  });
}
