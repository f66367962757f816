/** Walking along the neck from one place to the next. */
import { nearestPlace } from '@/lib/positions/places';
import type { FretRange, Position } from '@/lib/positions/position';

/** Up is towards the bridge. */
export type Direction = 'up' | 'down';

/**
 * The places that lie one way from the hand, nearest first. The hand is on one of them, on other frets, or
 * off the neck, from where either end is a step away.
 */
export function placesAhead(
  places: Position[],
  hand: FretRange | undefined,
  direction: Direction,
): Position[] {
  const at = places.findIndex((place) => place === hand);
  const isBelow = (place: Position, i: number) => !hand || (at < 0 ? place.fretMax < hand.fretMax : i < at);
  const isAbove = (place: Position, i: number) => !hand || (at < 0 ? place.fretMin > hand.fretMin : i > at);
  return direction === 'up' ? places.filter(isAbove) : places.filter(isBelow).reverse();
}

/** From the whole neck, a step goes in at one end of the frets in view. */
export function placeInView(places: Position[], view: FretRange, direction: Direction): Position | undefined {
  const seen = places.filter(({ fretMin, fretMax }) => fretMin >= view.fretMin && fretMax <= view.fretMax);
  return seen.at(direction === 'up' ? 0 : -1) ?? nearestPlace(places, view);
}

export const waysToGo = (places: Position[], hand?: FretRange) => ({
  canGoUp: placesAhead(places, hand, 'up').length > 0,
  canGoDown: placesAhead(places, hand, 'down').length > 0,
});
