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

/** What the screen shows at one moment. */
export interface Cue {
  /** The note that is sounding, and its position. */
  spot?: Spot;
  position?: Position;
  /** Which of a drill's notes is sounding, or comes next. */
  step?: number;
  /** Bars and beats count from 0. */
  bar?: number;
  beatInBar?: number;
  /** In the first half of the beat. */
  onBeat?: boolean;
  bpm?: number;
  /** Which edit of the tempo the speed trainer is counting from. */
  tempoEdits?: number;
  /** In a count-in or a silent bar. */
  waiting?: boolean;
}

/** The note to light. */
export const litSpot = (cue?: Cue): Spot | undefined => cue?.spot;

/** The position that is playing, or about to. */
export const playingPosition = (cue?: Cue): Position | undefined => cue?.position;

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

export const secondsPerBeat = (bpm: number): number => 60 / bpm;
