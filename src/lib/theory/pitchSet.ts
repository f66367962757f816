/** A set of pitches is a number, one bit a semitone, so that two sets are compared in one step. */
import { wrap } from '@/lib/numbers';

/** The same for any order or octave of the pitches. Bit 0 is `from`. */
export const pitchSet = (pitches: number[], from = 0): number =>
  pitches.reduce((set, pitch) => set | (1 << wrap(pitch - from, 12)), 0);

/** Whether a set has every pitch of another. */
export const holds = (set: number, part: number): boolean => (set & part) === part;

/** How many pitches a set has. */
export const sizeOf = (set: number): number => (set === 0 ? 0 : 1 + sizeOf(set & (set - 1)));
