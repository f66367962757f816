/** The remainder, never negative. */
export const wrap = (value: number, size: number): number => ((value % size) + size) % size;

/** From each value to the next. */
export const gapsOf = (values: number[]): number[] => values.slice(1).map((value, i) => value - values[i]);
