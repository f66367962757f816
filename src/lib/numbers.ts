import type { Range } from '@/constants/limits';

/** The remainder, never negative. */
export const wrap = (value: number, size: number): number => ((value % size) + size) % size;

export const confine = (value: number, { min, max }: Range): number => Math.min(max, Math.max(min, value));

/** 0, 1 … count − 1. */
export const countTo = (count: number): number[] => Array.from({ length: count }, (_, index) => index);

/** From each value to the next. */
export const gapsOf = (values: number[]): number[] => values.slice(1).map((value, i) => value - values[i]);

/** The item with the least cost; the earliest wins a tie. */
export function cheapest<T>(items: T[], costOf: (item: T) => number): T {
  const costs = items.map(costOf);
  return items[costs.indexOf(Math.min(...costs))];
}
