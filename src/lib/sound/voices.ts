/** Synthesises each voice once and remembers the most recent ones. */
import { CLICK_SECONDS, synthesiseClick } from './clicks';
import { synthesisePluck } from './pluck';
import type { Sound } from './sound';

/** Enough for every note of "Play all" on eight strings; 6 MB at most. */
const MOST_VOICES = 64;

const remembered = new Map<string, Int16Array>();

/** The same for two sounds exactly when their samples are. */
export const voiceKey = (sound: Sound, noteVolume: number): string =>
  sound.kind === 'note' ? `${sound.midi} ${sound.duration} ${noteVolume}` : `${sound.sound} ${sound.accent}`;

export const secondsOf = (sound: Sound): number => (sound.kind === 'note' ? sound.duration : CLICK_SECONDS);

export function voiceOf(sound: Sound, noteVolume: number): Int16Array {
  const key = voiceKey(sound, noteVolume);
  let samples = remembered.get(key);
  if (!samples) {
    samples =
      sound.kind === 'note'
        ? synthesisePluck(sound.midi, sound.duration, noteVolume)
        : synthesiseClick(sound.sound, sound.accent);
    remembered.set(key, samples);
    if (remembered.size > MOST_VOICES) remembered.delete(remembered.keys().next().value!);
  }
  return samples;
}
