/** Mixes sounds into a clip, each on the sample nearest to its own time, so that no rounding adds up. */
import { FULL_SCALE, toSamples, type Sound } from './sound';
import { voiceOf } from './voices';

export interface Clip {
  samples: Int16Array;
  loop: boolean;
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

/**
 * `when` counts from the clip's start. With `loopSeconds` the clip is that long and tails wrap round;
 * without, it lasts until its last sound ends.
 */
export function renderClip(sounds: Sound[], noteVolume: number, loopSeconds?: number): Clip {
  const placed = sounds
    .map((sound) => ({ at: toSamples(sound.when), voice: voiceOf(sound, noteVolume) }))
    .sort((a, b) => a.at - b.at);
  const loop = loopSeconds !== undefined;
  const length = loop
    ? toSamples(loopSeconds)
    : Math.max(0, ...placed.map(({ at, voice }) => at + voice.length));
  const samples = new Int16Array(length);

  // Copying is about a hundred times faster than mixing without a JIT, so only overlaps are mixed.
  let filled = 0;
  for (const { at, voice } of placed) {
    const fitting = Math.min(voice.length, length - at);
    const overlap = Math.min(fitting, Math.max(0, filled - at));
    mixInto(samples, voice.subarray(0, overlap), at);
    samples.set(voice.subarray(overlap, fitting), at + overlap);
    mixInto(samples, voice.subarray(fitting), 0);
    filled = Math.max(filled, at + fitting);
  }
  return { samples, loop };
}
