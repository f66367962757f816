/** A pattern is a position before it is put on the neck: only frets, which may be negative or far too high. */
import { gapsOf, wrap } from '@/lib/numbers';

import type { Cell, FretRange, Layout } from './position';

/** The rising frets of each string, lowest string first. */
export type Pattern = number[][];

/** Patterns ignore octaves: each string counts as lying within an octave above the one before it. */
export function foldOctaves(opens: number[]): number[] {
  const folded = [opens[0]];
  gapsOf(opens).forEach((gap, row) => folded.push(folded[row] + wrap(gap - 1, 12) + 1));
  return folded;
}

export const FOURTH = 5;

/** How many frets the lowest string is dropped by, in a tuning whose other strings are at most a fourth apart. */
export function dropOf(opens: number[]): number {
  const [lowestGap, ...upperGaps] = gapsOf(opens);
  return Math.max(...upperGaps) > FOURTH ? 0 : Math.max(0, lowestGap - FOURTH);
}

/** The frets from `low` to `high` at which a string sounds a note of the scale. */
export function scaleFrets({ root, scale, opens }: Layout, row: number, low: number, high: number): number[] {
  const frets = [];
  const lowAboveRoot = wrap(opens[row] + low - root, 12);
  for (let fret = low; fret <= high; fret++) {
    if (scale.intervals.includes((lowAboveRoot + fret - low) % 12)) frets.push(fret);
  }
  return frets;
}

export function fretRange(pattern: Pattern): FretRange {
  const frets = pattern.flat();
  return { fretMin: Math.min(...frets), fretMax: Math.max(...frets) };
}

/** Moves a pattern by octaves to the lowest place where no fret is negative. */
export function layPattern({ root, scale, opens }: Layout, pattern: Pattern): FretRange & { cells: Cell[] } {
  const { fretMin, fretMax } = fretRange(pattern);
  const shift = wrap(fretMin, 12) - fretMin;
  const cells: Cell[] = [];
  pattern.forEach((frets, row) =>
    frets.forEach((fret) => {
      const midi = opens[row] + fret + shift;
      const degree = scale.intervals.indexOf(wrap(midi - root, 12)) + 1;
      cells.push({ string: opens.length - row, fret: fret + shift, midi, degree });
    }),
  );
  return { fretMin: fretMin + shift, fretMax: fretMax + shift, cells };
}
