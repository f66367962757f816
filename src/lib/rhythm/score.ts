/**
 * A score says, for any beat, what sounds and what the screen shows. The metronome, positions, chords and
 * drills are all scores, which lets one player serve them all.
 */
import type { Position, Spot } from '@/lib/positions/position';
import type { Sound } from '@/lib/sound/sound';

export interface Beat {
  bpm: number;
  /** How many equal parts the beat has. */
  parts: number;
  /** Times are seconds from the start of the beat. */
  sounds: Sound[];
  /** A good place for a new clip to begin. */
  opensSection?: boolean;
}

/** What the screen shows at one moment. Bars and beats count from 0; `waiting` is a count-in or a silent bar. */
export type Cue =
  | { kind: 'run'; spot?: Spot; position?: Position }
  | { kind: 'metronome'; bar: number; beatInBar: number; onBeat: boolean; waiting: boolean }
  | { kind: 'drill'; spot?: Spot; step: number; beatInBar: number; waiting: boolean };

/** The note to light. */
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
  /** Seconds: the longest clip that can be rendered while the user waits for the first sound. */
  longestOpening: number;
}

export interface PlannedScore<Plan> extends Score {
  /** The score that goes on from `beat` with another plan, keeping its place. */
  changedAt(beat: number, plan: Plan): PlannedScore<Plan>;
}

export const secondsPerBeat = (bpm: number): number => 60 / bpm;
