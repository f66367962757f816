/**
 * Lays the positions' brackets out under the fret numbers, stacked where they overlap. Where that would make
 * them too thin to read or to tap, neighbours share a lane and are cut short where they meet.
 */
import { assignLanes } from '@/lib/positions/lanes';
import type { FretRange, Position } from '@/lib/positions/position';
import { MIN_TOUCH } from '@/theme/sizes';

import { NUMBERS_HEIGHT, type Box, type Geometry } from './geometry';

export interface Bracket {
  position: Position;
  box: Box;
  /** The position goes on past an end of the box. */
  isCut: boolean;
}

const LANE_HEIGHT = { min: 18, max: MIN_TOUCH };

interface Band extends FretRange {
  position: Position;
}

const middleOf = ({ fretMin, fretMax }: FretRange) => (fretMin + fretMax) / 2;

/** The chosen bracket has a lane to itself, so it is always whole. */
function lanesOf(bands: Band[], most: number, chosen?: FretRange): number[] {
  const beside = bands.map(({ position }) => (position === chosen ? 0 : 1));
  if (beside.includes(0)) return beside;
  const stacked = assignLanes(bands);
  return Math.max(...stacked) < most ? stacked : bands.map((_, i) => i % most);
}

/** A band's frets, less what its neighbours in the lane are nearer to. */
function cutShort(band: Band, lane: Band[]): [from: number, to: number] {
  const [below, above] = [-1, 1].map((side) => lane[lane.indexOf(band) + side]);
  const meeting = (other: Band) => (middleOf(other) + middleOf(band)) / 2;
  return [
    below?.fretMax >= band.fretMin ? Math.max(band.fretMin, meeting(below) + 0.5) : band.fretMin,
    above?.fretMin <= band.fretMax ? Math.min(band.fretMax, meeting(above) - 0.5) : band.fretMax,
  ];
}

export function bracketsOf(
  places: Position[],
  geometry: Geometry,
  height: number,
  chosen?: FretRange,
): Bracket[] {
  const bands = places
    .map((position) => ({
      position,
      fretMin: position.fretMin,
      fretMax: Math.min(position.fretMax, geometry.frets),
    }))
    .sort((a, b) => middleOf(a) - middleOf(b));
  const lanes = lanesOf(bands, Math.floor(height / LANE_HEIGHT.min), chosen);
  const laneHeight = Math.min(LANE_HEIGHT.max, height / (Math.max(...lanes) + 1));
  return bands.map((band, i) => {
    const frets = cutShort(
      band,
      bands.filter((_, other) => lanes[other] === lanes[i]),
    );
    const top = geometry.boardHeight + NUMBERS_HEIGHT + lanes[i] * laneHeight;
    const isCut = frets[0] > band.fretMin || frets[1] < band.position.fretMax;
    return { position: band.position, isCut, box: { ...geometry.across(...frets), top, height: laneHeight } };
  });
}
