/**
 * Lays the positions' brackets out under the fret numbers, stacked where they overlap. Where that would make
 * them too thin to read or to tap, neighbours share a lane and are cut short where they meet.
 */
import { assignLanes } from '@/lib/positions/lanes';
import type { FretRange, Position } from '@/lib/positions/position';

import { NUMBERS_HEIGHT, type Box, type Geometry } from './geometry';

export interface Bracket {
  position: Position;
  box: Box;
}

const LANE_HEIGHT = { min: 18, max: 44 };

const middleOf = ({ fretMin, fretMax }: FretRange) => (fretMin + fretMax) / 2;

/** The chosen bracket has a lane to itself, so it is always whole. */
function lanesOf(places: Position[], most: number, chosen?: FretRange): number[] {
  if (places.some((place) => place === chosen)) return places.map((place) => (place === chosen ? 0 : 1));
  const stacked = assignLanes(places);
  return Math.max(...stacked) < most ? stacked : places.map((_, i) => i % most);
}

export function bracketsOf(
  places: Position[],
  geometry: Geometry,
  height: number,
  chosen?: FretRange,
): Bracket[] {
  const ordered = [...places].sort((a, b) => middleOf(a) - middleOf(b));
  const lanes = lanesOf(ordered, Math.floor(height / LANE_HEIGHT.min), chosen);
  const laneHeight = Math.min(LANE_HEIGHT.max, height / (Math.max(...lanes) + 1));
  return ordered.map((position, i) => {
    const lane = ordered.filter((_, other) => lanes[other] === lanes[i]);
    const [below, above] = [-1, 1].map((side) => lane[lane.indexOf(position) + side]);
    const meeting = (other: Position) => (middleOf(other) + middleOf(position)) / 2;
    const from =
      below?.fretMax >= position.fretMin
        ? Math.max(position.fretMin, meeting(below) + 0.5)
        : position.fretMin;
    const to =
      above?.fretMin <= position.fretMax
        ? Math.min(position.fretMax, meeting(above) - 0.5)
        : position.fretMax;
    const top = geometry.boardHeight + NUMBERS_HEIGHT + lanes[i] * laneHeight;
    return {
      position,
      box: { ...geometry.across(from, Math.min(to, geometry.frets)), top, height: laneHeight },
    };
  });
}
