/**
 * The metronome's nine voices. Each is drawn at any level and then scaled to a set energy, which is what
 * the ear hears as loudness in sounds this short. All have died away 30 ms after they start, so the fastest
 * subdivisions, 50 ms apart, stay distinct and clear of a seam.
 */
import { FULL_SCALE, SAMPLE_RATE, seededNoise, toSamples, type Accent, type ClickSound } from './sound';

export const CLICK_SECONDS = 0.03;

/** Pitch against the normal beat's, and loudness in decibels against the accent's. */
const ROLES = {
  accent: { pitch: 1.4, decibels: 0 },
  normal: { pitch: 1, decibels: -3 },
  subdivision: { pitch: 0.85, decibels: -10 },
};

/** The accent's squared samples summed over time, in full-scale seconds. */
const ACCENT_ENERGY = 0.0011;

const sine = (hertz: number, t: number) => Math.sin(2 * Math.PI * hertz * t);

/** Rises smoothly from 0 to 1 as x does. */
const ease = (x: number) => (1 - Math.cos(Math.PI * Math.min(1, Math.max(0, x)))) / 2;

type Wave = (t: number) => number;

/** A burst of noise through a wide band-pass, too wide to have a pitch. It is squashed to be loud for its peak. */
function tick(pitch: number): Wave {
  const noise = seededNoise(20_231);
  const tuning = 2 * Math.sin((Math.PI * 1600 * pitch) / SAMPLE_RATE);
  let [low, band, smooth, smoother] = [0, 0, 0, 0];
  return (t) => {
    low += tuning * band;
    band += tuning * (noise() - low - 0.7 * band);
    smooth += 0.75 * (Math.tanh(5 * band) - smooth);
    smoother += 0.7 * (smooth - smoother);
    return smoother * ease(t / 0.0002) * Math.exp(-t / 0.02 - (t / 0.0075) ** 2);
  };
}

/** A struck block: frequency against the lowest mode, strength, and seconds to fall by 1/e. */
const BLOCK_MODES = [
  [1, 1, 0.0085],
  [1.58, 0.3, 0.005],
  [2.71, 0.22, 0.003],
  [3.83, 0.1, 0.0015],
];

const block =
  (pitch: number): Wave =>
  (t) =>
    ease(t / 0.0001) *
    BLOCK_MODES.reduce(
      (sum, [ratio, strength, decay]) => sum + strength * sine(880 * pitch * ratio, t) * Math.exp(-t / decay),
      0,
    );

const tone =
  (pitch: number): Wave =>
  (t) =>
    sine(1320 * pitch, t) * ease(t / 0.0012) * Math.exp(-t / 0.06);

const WAVES: Record<ClickSound, (pitch: number) => Wave> = { click: tick, wood: block, beep: tone };

export function synthesiseClick(sound: ClickSound, accent: Accent): Int16Array {
  const { pitch, decibels } = ROLES[accent === 'subdivision' ? accent : accent ? 'accent' : 'normal'];
  const wave = WAVES[sound](pitch);
  const drawn = Array.from({ length: toSamples(CLICK_SECONDS) }, (_, i) => {
    const t = i / SAMPLE_RATE;
    return wave(t) * ease((CLICK_SECONDS - t) / 0.008);
  });
  const energy = drawn.reduce((sum, value) => sum + value * value, 0) / SAMPLE_RATE;
  const gain = FULL_SCALE * Math.sqrt(ACCENT_ENERGY / energy) * 10 ** (decibels / 20);
  return Int16Array.from(drawn, (value) => Math.round(value * gain));
}
