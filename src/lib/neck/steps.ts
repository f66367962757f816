import type { FretRange, Position } from '@/lib/positions/position';

/**
 * The places on either side of the hand, each nearest first. The hand is on one of them, on other frets, or
 * off the neck, from where either end is a step away.
 */
export function placesAround(places: Position[], hand?: FretRange) {
  const at = places.findIndex((place) => place === hand);
  const isBelow = (place: Position, i: number) => !hand || (at < 0 ? place.fretMax < hand.fretMax : i < at);
  const isAbove = (place: Position, i: number) => !hand || (at < 0 ? place.fretMin > hand.fretMin : i > at);
  return { below: places.filter(isBelow).reverse(), above: places.filter(isAbove) };
}
