/** Mixes sounds into a clip, each on the sample nearest to its own time, so that no rounding adds up. */
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { range } from 'es-toolkit/math/range';
import { sumBy } from 'es-toolkit/math/sumBy';

import { FULL_SCALE, toSamples, type Sound } from './sound';
import type { Slices } from './slices';
import { secondsOf, voiceKey, voiceOf } from './voices';

/** A clip loops, plays once, or is a link in a queue that grows while it plays. */
export type ClipKind = 'loop' | 'once' | 'link';

export interface Clip {
  kind: ClipKind;
  seconds: number;
  /** Times count from the clip's start. A sound that began earlier is heard from there on. */
  sounds: Sound[];
  noteVolume: number;
}

/** The same for two clips only when their samples are. */
export const clipKey = (clip: Clip): string => JSON.stringify(clip);

export const delayed = (sounds: Sound[], seconds: number): Sound[] =>
  sounds.map((sound) => ({ ...sound, when: sound.when + seconds }));

/** What can be heard from one time to another, counted from the first. With `lap`, the sounds come round that often. */
export function soundsBetween(sounds: Sound[], from: number, to: number, lap?: number): Sound[] {
  const shifts = lap ? range(Math.floor(from / lap) - 1, Math.ceil(to / lap)).map((laps) => laps * lap) : [0];
  return shifts.flatMap((shift) =>
    delayed(
      sounds.filter((sound) => sound.when + shift < to && sound.when + shift + secondsOf(sound) > from),
      shift - from,
    ),
  );
}

/**
 * Roughly what a clip takes to build, in seconds of plain clip. Each different note has to be synthesised, and
 * notes that overlap have to be mixed.
 */
export function workOf({ seconds, sounds }: Pick<Clip, 'seconds' | 'sounds'>): number {
  const notes = sounds.filter(({ kind }) => kind === 'note');
  const different = uniqBy(notes, (note) => voiceKey(note, 1));
  return seconds + 4 * (sumBy(different, secondsOf) + Math.max(0, sumBy(notes, secondsOf) - seconds));
}

const KNEE = 0.85;
const HEADROOM = 0.99 - KNEE;

/** Leaves a level (full scale is 1) alone up to the knee, and bends it above so that it never clips. */
export function soften(level: number): number {
  const over = Math.abs(level) - KNEE;
  return over <= 0 ? level : Math.sign(level) * (KNEE + HEADROOM * Math.tanh(over / HEADROOM));
}

function mixInto(samples: Int16Array, voice: Int16Array, at: number): void {
  const knee = KNEE * FULL_SCALE;
  for (let i = 0, count = voice.length; i < count; i++) {
    const sum = samples[at + i] + voice[i];
    samples[at + i] = sum < knee && sum > -knee ? sum : soften(sum / FULL_SCALE) * FULL_SCALE;
  }
}

export function* renderClip({ seconds, sounds, noteVolume }: Clip): Slices<Int16Array> {
  const samples = new Int16Array(toSamples(seconds));
  // Copying is about a hundred times faster than mixing without a JIT, so only overlaps are mixed.
  let filled = 0;
  for (const sound of [...sounds].sort((a, b) => a.when - b.when)) {
    const begins = toSamples(sound.when);
    const at = Math.max(0, begins);
    const voice = voiceOf(sound, noteVolume).subarray(at - begins, samples.length - begins);
    const overlap = Math.min(voice.length, Math.max(0, filled - at));
    mixInto(samples, voice.subarray(0, overlap), at);
    samples.set(voice.subarray(overlap), at + overlap);
    filled = Math.max(filled, at + voice.length);
    yield;
  }
  return samples;
}
