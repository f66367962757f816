import { onsets, strengthAt, toLevels } from '@test/hearing';
import { samplesOf } from '@test/plans';

import { synthesiseClick } from './clicks';
import { CLICK_SOUNDS, SAMPLE_RATE } from './sound';

const ACCENTS = [true, false, 'subdivision'];
const VOICES = CLICK_SOUNDS.flatMap((sound) => ACCENTS.map((accent) => [sound, accent]));
const sum = (values) => values.reduce((total, value) => total + value, 0);

function measure(sound, accent) {
  const levels = toLevels(synthesiseClick(sound, accent));
  const peak = Math.max(...levels.map(Math.abs));
  const spectrum = Array.from({ length: 600 }, (_, i) => ({
    hertz: 20 * i,
    power: strengthAt(levels, SAMPLE_RATE, 20 * i, false) ** 2,
  }));
  const total = sum(spectrum.map(({ power }) => power));
  const shareOf = (low, high) =>
    sum(spectrum.filter(({ hertz }) => hertz >= low && hertz <= high).map(({ power }) => power)) / total;
  return {
    levels,
    peak,
    peakMs: (1000 * levels.findIndex((level) => Math.abs(level) === peak)) / SAMPLE_RATE,
    decibels: 10 * Math.log10(sum(levels.map((level) => level * level))),
    centre: sum(spectrum.map(({ hertz, power }) => hertz * power)) / total,
    inSpeakerBand: shareOf(700, 5000),
    inOneSemitone: Math.max(...spectrum.map(({ hertz }) => shareOf(hertz, hertz * 1.06))),
  };
}

test.each(VOICES)(
  '%s (accent: %s) peaks within 2 ms, suits a phone speaker, and starts and ends in silence',
  (sound, accent) => {
    const { levels, peak, peakMs, inSpeakerBand } = measure(sound, accent);
    expect(peakMs).toBeLessThan(2);
    expect(peak).toBeLessThan(0.95);
    expect(inSpeakerBand).toBeGreaterThan(0.85);
    expect(Math.abs(levels[0]) + Math.abs(levels.at(-1))).toBeLessThan(0.001);
  },
);

test.each(ACCENTS)('the three sounds match in loudness within 2 dB (accent: %s)', (accent) => {
  const loudness = CLICK_SOUNDS.map((sound) => measure(sound, accent).decibels);
  expect(Math.max(...loudness) - Math.min(...loudness)).toBeLessThan(2);
});

test.each(CLICK_SOUNDS)(
  'the %s accent is higher and louder, normal beats stay strong, and subdivisions are softer',
  (sound) => {
    const [accent, normal, subdivision] = ACCENTS.map((each) => measure(sound, each));
    expect(accent.centre / normal.centre).toBeGreaterThan(1.2);
    expect(accent.decibels - normal.decibels).toBeCloseTo(3, 0);
    expect(normal.decibels - subdivision.decibels).toBeGreaterThan(5);
  },
);

test('the click has no pitch, and the beep has one', () => {
  for (const accent of ACCENTS) expect(measure('click', accent).inOneSemitone).toBeLessThan(0.3);
  expect(measure('beep', false).inOneSemitone).toBeGreaterThan(0.85);
});

test.each(VOICES)('%s (accent: %s) stays distinct 50 ms apart', (sound, accent) => {
  const sounds = [0, 1, 2, 3].map((i) => ({ kind: 'click', sound, accent, when: i * 0.05 }));
  const samples = samplesOf({ sounds, seconds: 0.2 });
  expect(onsets(toLevels(samples), SAMPLE_RATE)).toHaveLength(4);
});
