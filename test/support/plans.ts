import type { MetronomePlan } from '@/lib/rhythm/metronome';
import { renderClip, type Clip } from '@/lib/sound/clip';
import { allAtOnce } from '@/lib/sound/slices';

/** A bar written as letters: A accent, n normal, - silent. */
export const bar = (letters: string) =>
  [...letters].map(
    (letter) => ({ A: 'accent', n: 'normal', '-': 'silent' })[letter],
  ) as MetronomePlan['levels'];

export const plan = (change: Partial<MetronomePlan> = {}): MetronomePlan => ({
  bpm: 120,
  sound: 'click',
  levels: bar('Annn'),
  clicksPerBeat: 1,
  ...change,
});

export const samplesOf = (clip: Pick<Clip, 'seconds' | 'sounds'>) =>
  allAtOnce(renderClip({ kind: 'once', noteVolume: 1, ...clip }));
