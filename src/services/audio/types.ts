/** The two seams of the sound system: the engine that callers see, and the outputs under it. Times are seconds. */
import type { Passage } from '@/lib/rhythm/passage';
import type { Score } from '@/lib/rhythm/score';
import type { Clip } from '@/lib/sound/clip';
import type { Accent, ClickSound } from '@/lib/sound/sound';

export type EngineEvent = 'interrupted' | 'availability';

export interface AudioEngine {
  /** These two are taps: they sound on a second voice, over whatever else is playing. */
  playNote(midi: number, when: number, duration: number): void;
  playClick(sound: ClickSound, accent: Accent, when: number): void;
  /** The output's own clock. It never runs backwards, and waits for a passage that is late to start. */
  now(): number;
  stopAll(): void;
  isAvailable(): boolean;

  /** Plays the first passage of a score, or the one that follows the last. */
  schedule(passage: Passage): void;
  /** Loads a passage. If that is done in time, it replaces everything that was due from its start on. */
  replace(passage: Passage, onLoaded: (inTime: boolean) => void): void;
  /** The soonest that a passage is likely to start on time. */
  earliestStart(): number;
  /** These two get ready what may be played next. Of a burst of calls, only the last counts. */
  prepare(score: Score): void;
  prepareNotes(midis: number[], duration: number): void;
  /** Silences the second voice alone. */
  stopTaps(): void;
  setNoteVolume(volume: number): void;
  /** Returns a function that stops listening. */
  listen(listener: (event: EngineEvent) => void): () => void;
}

export interface Reading {
  /** How much has been played. In a loop it may wrap round; before the start it is 0 or less, or NaN. */
  position: number;
  /** `held` is paused by something outside the app, such as a call. */
  state: 'loading' | 'ready' | 'held' | 'failed';
}

/** Plays one clip, or one queue of links. Times are on the engine's clock. */
export interface ClipPlayer {
  /** Calls back once the clip has loaded or failed to, which may be at once. */
  whenLoaded(act: () => void): void;
  /** Starts at this time, or as soon after as it can. */
  playAt(time: number): void;
  /** Queues a link, to follow the last without a gap. */
  append(link: Clip): void;
  read(): Reading;
  /** `lastMoments` is a clip of what is still to be heard, from an earlier time until this one. */
  stopAt(time: number, lastMoments: (from: number) => Clip): void;
  stop(): void;
}

export interface Output {
  /** How long a loaded clip needs to take over from another on time. */
  notice(): number;
  /** It can start a clip part-way through. */
  canSkip: boolean;
  /** How long a queue may grow before a new one takes over. */
  longestQueue: number;
  /** Builds a clip that may be opened next. */
  prepare(clip: Clip): void;
  /** Loads a clip, to be played from `skip` seconds in. `now` is the engine's clock. */
  open(clip: Clip, skip: number, now: () => number): ClipPlayer;

  prepareTaps(clips: Clip[]): void;
  /** Plays a clip at once on the second voice. */
  tap(clip: Clip, volume: number, onResult: (sounded: boolean) => void): void;
  stopTaps(): void;
}
