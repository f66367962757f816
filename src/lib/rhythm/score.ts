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
  | {
      kind: 'run';
      spot?: Spot;
      position?: Position;
      /** The count, from 1, while the run waits for its bar. */
      countIn?: number;
    }
  | { kind: 'metronome'; bar: number; beatInBar: number; onBeat: boolean; waiting: boolean }
  | {
      kind: 'drill';
      spot?: Spot;
      step: number;
      pass: number;
      /** The pass has played its last note. */
      finished?: boolean;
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
  /** The score that goes on from `beat` with another plan, as far on as this one is. */
  changedAt(beat: number, plan: Plan): PlannedScore<Plan>;
  /** What to show from the press until the first beat. */
  readyCue?: Cue;
}

export const secondsPerBeat = (bpm: number): number => 60 / bpm;

export const STRAIGHT = 50;

export const canSwing = (parts: number) => parts % 2 === 0;

/** The swing that is heard with this many parts a beat, or undefined if they are straight. */
export const swingOf = (parts: number, swing = STRAIGHT) =>
  canSwing(parts) && swing > STRAIGHT ? swing : undefined;

/** How late swing makes a part, as a fraction of a straight one. */
export const lateness = (part: number, parts: number, swing?: number): number =>
  part % 2 === 1 ? (swingOf(parts, swing) ?? STRAIGHT) / STRAIGHT - 1 : 0;

/** Seconds from the start of a beat to one of its parts. */
export const partTime = ({ bpm, parts, swing }: Omit<Beat, 'sounds'>, part: number): number =>
  ((part + lateness(part, parts, swing)) * secondsPerBeat(bpm)) / parts;
