import type { FretRange } from './position';

/** A lane for each position's bracket, such that brackets sharing a fret never share a lane. */
export function assignLanes(positions: FretRange[]): number[] {
  const lastFrets: number[] = [];
  const lanes = new Map<FretRange, number>();
  for (const position of [...positions].sort((a, b) => a.fretMin - b.fretMin)) {
    const free = lastFrets.findIndex((fret) => fret < position.fretMin);
    const lane = free < 0 ? lastFrets.length : free;
    lastFrets[lane] = position.fretMax;
    lanes.set(position, lane);
  }
  return positions.map((position) => lanes.get(position)!);
}
