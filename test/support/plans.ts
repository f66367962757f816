import type { MetronomePlan } from '@/lib/rhythm/metronome';
import type { Score } from '@/lib/rhythm/score';
import { renderClip, type Clip } from '@/lib/sound/clip';
import { allAtOnce } from '@/lib/sound/slices';

/** A bar written as letters: A accent, n normal, - silent. */
export const bar = (letters: string) =>
  [...letters].map(
    (letter) => ({ A: 'accent', n: 'normal', '-': 'silent' })[letter],
  ) as MetronomePlan['levels'];

/** Each beat's sounds: A accent, n normal, a note's pitch; - is a rest and | is past the end. */
export const writtenBeats = (score: Score, from: number, count: number) =>
  Array.from({ length: count }, (_, i) => score.beatAt(from + i)?.sounds)
    .map((sounds) => sounds?.map((sound) => (sound.kind === 'note' ? sound.midi : sound.accent ? 'A' : 'n')))
    .map((signs) => (signs ? signs.join('') || '-' : '|'))
    .join(' ');

export const plan = (change: Partial<MetronomePlan> = {}): MetronomePlan => ({
  bpm: 120,
  sound: 'click',
  levels: bar('Annn'),
  clicksPerBeat: 1,
  ...change,
});

export const samplesOf = (clip: Pick<Clip, 'seconds' | 'sounds'>) =>
  allAtOnce(renderClip({ kind: 'once', noteVolume: 1, ...clip }));
