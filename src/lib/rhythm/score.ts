/**
 * A score says, for any beat, what sounds and what the screen shows. The metronome, positions, chords and
 * drills are all scores, which lets one player serve them all.
 */
import type { Position, Spot } from '@/lib/positions/position';
import type { Sound } from '@/lib/sound/sound';

export interface Beat {
  bpm: number;
  /** How many parts the beat has. */
  parts: number;
  /** The percentage of each pair of parts that the first takes. Without it they are equal. */
  swing?: number;
  /** Times are seconds from the start of the beat. */
  sounds: Sound[];
}

/** What the screen shows at one moment. Bars and beats count from 0; `waiting` is a count-in or a silent bar. */
export type Cue =
  | { kind: 'run'; spot?: Spot; position?: Position }
  | { kind: 'metronome'; bar: number; beatInBar: number; onBeat: boolean; waiting: boolean }
  | {
      kind: 'drill';
      spot?: Spot;
      step: number;
      pass: number;
      beatInBar?: number;
      onBeat?: boolean;
      waiting: boolean;
    };

/** The note to light. A note that is played again is a new object. */
export const litSpot = (cue?: Cue) => (cue?.kind === 'metronome' ? undefined : cue?.spot);

/** The position that is playing, or about to. */
export const playingPosition = (cue?: Cue) => (cue?.kind === 'run' ? cue.position : undefined);

export interface Score {
  /** Undefined after the last beat. */
  beatAt(beat: number): Beat | undefined;
  /** `beat` has a fraction. */
  cueAt(beat: number): Cue;
  /** From beat `from` on, the same `beats` beats come round for ever, at one tempo. */
  repeat?: { from: number; beats: number };
}

export interface PlannedScore<Plan> extends Score {
  /** The score that goes on from `beat` with another plan, keeping its place. */
  changedAt(beat: number, plan: Plan): PlannedScore<Plan>;
  /** What to show from the press until the first beat. */
  readyCue?: Cue;
}

export const secondsPerBeat = (bpm: number): number => 60 / bpm;

export const STRAIGHT = 50;

/** Seconds from the start of a beat to one of its parts. */
export function partTime({ bpm, parts, swing = STRAIGHT }: Omit<Beat, 'sounds'>, part: number): number {
  const late = canSwing(parts) && part % 2 === 1 ? swing / STRAIGHT - 1 : 0;
  return ((part + late) * secondsPerBeat(bpm)) / parts;
}

export const canSwing = (parts: number) => parts % 2 === 0;
