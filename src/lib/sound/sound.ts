/** What can be played, and the format that it is rendered in: mono, 16-bit. */

/** Carries everything a phone speaker can, at half the cost of 48 kHz to mix and encode. */
export const SAMPLE_RATE = 24_000;

export const FULL_SCALE = 32_767;

export const CLICK_SOUNDS = ['click', 'wood', 'beep'] as const;
export type ClickSound = (typeof CLICK_SOUNDS)[number];

/** True for an accented beat, false for a normal one. */
export type Accent = boolean | 'subdivision';

export type Sound =
  | { kind: 'note'; midi: number; when: number; duration: number }
  | { kind: 'click'; sound: ClickSound; accent: Accent; when: number };

/**
 * Seconds of silence before a clip's first beat, and between one note and the next. Loop seams and
 * handovers fall here, and Android's fade-in has finished by the first click.
 */
export const SEAM_SILENCE = 0.02;

export const toSamples = (seconds: number): number => Math.round(seconds * SAMPLE_RATE);

/** White noise that is the same every time. */
export function seededNoise(seed: number): () => number {
  let state = seed;
  return () => {
    state = (state * 48_271) % 2_147_483_647;
    return state / 1_073_741_823.5 - 1;
  };
}
