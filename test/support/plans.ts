import type { MetronomePlan } from '@/lib/rhythm/metronome';
import type { Passage } from '@/lib/rhythm/passage';
import { renderClip } from '@/lib/sound/clip';
import { SEAM_SILENCE } from '@/lib/sound/sound';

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

/** The clip that the engine makes of a passage. */
export const clipOf = ({ sounds, loop, seconds }: Passage) =>
  renderClip(
    sounds.map((sound) => ({ ...sound, when: sound.when + SEAM_SILENCE })),
    1,
    loop ? seconds : undefined,
  );
