/**
 * A position is an unbroken run of the scale, dealt out to the strings from the lowest up. The systems
 * differ only in where the run starts and how many notes each string takes.
 */
import type { Scale } from '@/data/scales';
import { wrap } from '@/lib/numbers';

export const SYSTEMS = ['penta', 'caged', '3nps', 'box'] as const;
export type PositionSystem = (typeof SYSTEMS)[number];

export interface Spot {
  /** As guitarists count: 1 is the thinnest. */
  string: number;
  fret: number;
  midi: number;
}

export interface Cell extends Spot {
  /** Which note of the scale, from 1. */
  degree: number;
}

export interface Position {
  system: PositionSystem;
  index: number;
  fretMin: number;
  fretMax: number;
  /** In rising pitch. */
  cells: Cell[];
}

/** A scale laid on a neck. */
export interface Layout {
  /** The tonic's pitch class. */
  root: number;
  scale: Scale;
  /** MIDI numbers of the open strings, lowest string first. */
  opens: number[];
}

/** The pitches that each string plays, lowest string first, in any octave. */
export type Shape = number[][];

/** The scale as an endless ladder: rung 0 is a root, and each rung is the next note. */
export const pitchOnRung = (root: number, intervals: number[], rung: number): number =>
  root + 12 * Math.floor(rung / intervals.length) + intervals[wrap(rung, intervals.length)];

/** A fret on a string, the string counted from the lowest as 0. */
export const spotAt = (opens: number[], row: number, fret: number): Spot => ({
  string: opens.length - row,
  fret,
  midi: opens[row] + fret,
});

export function fretRange(shape: Shape, opens: number[]): { low: number; high: number } {
  return {
    low: Math.min(...shape.map((pitches, i) => pitches[0] - opens[i])),
    high: Math.max(...shape.map((pitches, i) => pitches[pitches.length - 1] - opens[i])),
  };
}

/** Moves a shape by octaves to the lowest place where no fret is negative. */
export function placeShape(
  { root, scale, opens }: Layout,
  shape: Shape,
  system: PositionSystem,
  index: number,
): Position {
  const { low, high } = fretRange(shape, opens);
  const shift = wrap(low, 12) - low;
  const cells: Cell[] = [];
  shape.forEach((pitches, i) => {
    for (const pitch of pitches) {
      const midi = pitch + shift;
      const degree = scale.intervals.indexOf(wrap(midi - root, 12)) + 1;
      cells.push({ string: opens.length - i, fret: midi - opens[i], midi, degree });
    }
  });
  return { system, index, fretMin: low + shift, fretMax: high + shift, cells };
}
