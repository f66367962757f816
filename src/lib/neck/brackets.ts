/** Lays the positions' brackets out under the fret numbers, stacked where they overlap. */
import { assignLanes } from '@/lib/positions/lanes';
import type { Position } from '@/lib/positions/position';

import { NUMBERS_HEIGHT, type Box, type Geometry } from './geometry';

export interface Bracket {
  position: Position;
  box: Box;
}

const TALLEST_LANE = 44;

export function bracketsOf(positions: Position[], geometry: Geometry, height: number): Bracket[] {
  const lanes = assignLanes(positions);
  const laneHeight = Math.min(TALLEST_LANE, height / (Math.max(...lanes) + 1));
  return positions.map((position, i) => ({
    position,
    box: {
      ...geometry.across(position.fretMin, Math.min(position.fretMax, geometry.frets)),
      top: geometry.boardHeight + NUMBERS_HEIGHT + lanes[i] * laneHeight,
      height: laneHeight,
    },
  }));
}
