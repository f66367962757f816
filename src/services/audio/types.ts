/** The two seams of the sound system: the engine that callers see, and the outputs under it. Times are seconds. */
import type { Passage } from '@/lib/rhythm/passage';
import type { Clip } from '@/lib/sound/clip';
import type { Accent, ClickSound } from '@/lib/sound/sound';

export type EngineEvent = 'interrupted' | 'availability';

export interface AudioEngine {
  /** These two sound on a second voice, over whatever else is playing. */
  playNote(midi: number, when: number, duration: number): void;
  playClick(sound: ClickSound, accent: Accent, when: number): void;
  /** The output's own clock. It never runs backwards, and waits for a passage that is late to start. */
  now(): number;
  stopAll(): void;
  isAvailable(): boolean;

  /** The passage becomes one clip, which replaces everything that was due from its start on. */
  schedule(passage: Passage): void;
  /** The soonest that a passage can start on time. */
  earliestStart(): number;
  /** Silences the second voice alone. */
  stopTaps(): void;
  setNoteVolume(volume: number): void;
  /** Returns a function that stops listening. */
  listen(listener: (event: EngineEvent) => void): () => void;
}

/** A clip that has been handed to an output. */
export interface ClipPlayer {
  /** How far into the clip the output is. It may wrap round; before the start it is 0 or less, or NaN. */
  position(): number;
  /** Paused by something outside the app, such as a call. */
  isHeld(): boolean;
  hasFailed(): boolean;
  /** Stops at a time on the engine's clock, and at all costs before `nextSound`, the first one that is no longer wanted. */
  stopAt(time: number, nextSound: number): void;
  stop(): void;
}

export interface Output {
  /** How much notice a clip needs to start on time. */
  notice(): number;
  /** Starts a clip at a time on the engine's clock, `now`, or as soon after as it can. */
  play(clip: Clip, start: number, now: () => number): ClipPlayer;
  /** Plays a clip at once on the second voice. Equal keys mean equal clips. */
  tap(key: string, render: () => Clip, onSounding: () => void): void;
  stopTaps(): void;
}
