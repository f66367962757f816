/**
 * A position is an unbroken run of the scale, dealt out to the strings from the lowest up. The systems
 * differ only in where the run starts and how many notes each string takes.
 */
import type { Scale } from '@/data/scales';

export const SYSTEMS = ['penta', 'caged', '3nps', 'box', 'open'] as const;
export type PositionSystem = (typeof SYSTEMS)[number];

/** One finger a fret. */
export const HAND_FRETS = 4;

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

export interface FretRange {
  fretMin: number;
  fretMax: number;
}

export const fretsIn = ({ fretMin, fretMax }: FretRange) => fretMax - fretMin + 1;

export interface Position extends FretRange {
  system: PositionSystem;
  index: number;
  /** As the screen shows it: "CAGED 2 (A)", "Box 1". */
  name: string;
  /** The CAGED chord shape that it holds, in the tunings that have those. */
  letter?: string;
  /** Twelve frets above its lowest place. */
  upper: boolean;
  /** From the lowest string up. The pitches are the true ones, so they need not rise in a re-entrant tuning. */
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

/** A fret on a string, the string counted from the lowest as 0. */
export const spotAt = (opens: number[], row: number, fret: number): Spot => ({
  string: opens.length - row,
  fret,
  midi: opens[row] + fret,
});
