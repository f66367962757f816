import { centsOff, roughPitch, strengthAt, toLevels } from '@test/hearing';

import { frequencyOf } from '@/lib/theory/notes';

import { synthesisePluck } from './pluck';
import { SAMPLE_RATE } from './sound';

test('every note from MIDI 16 to 112 is within 2 cents, is loud enough, does not clip, and ends without a pop', () => {
  for (let midi = 16; midi <= 112; midi++) {
    const levels = toLevels(synthesisePluck(midi, 1.2, 1));
    const hertz = frequencyOf(midi);
    const heard = levels.subarray(0, Math.min(24_000, Math.max(4000, (40 * SAMPLE_RATE) / hertz)));
    const peak = Math.max(...levels.map(Math.abs));
    expect({
      midi,
      inTune: Math.abs(centsOff(heard, SAMPLE_RATE, hertz)) < 2,
      level: peak > 0.3 && peak < 0.85,
    }).toEqual({ midi, inTune: true, level: true });
    expect(Math.max(...levels.subarray(-12).map(Math.abs))).toBeLessThan(0.005);
  }
});

test('A2 repeats at 110 Hz, not at an octave of it', () => {
  expect(roughPitch(toLevels(synthesisePluck(45, 1, 1)).subarray(1200, 3600), SAMPLE_RATE)).toBeCloseTo(
    110,
    0,
  );
});

test("a bass's low E has harmonics that a phone speaker can play", () => {
  const levels = toLevels(synthesisePluck(28, 0.5, 1));
  const power = (from, to) =>
    Array.from(
      { length: to - from + 1 },
      (_, i) => strengthAt(levels, SAMPLE_RATE, (from + i) * frequencyOf(28)) ** 2,
    ).reduce((a, b) => a + b);
  // Harmonics 12 to 70 lie between 500 Hz and 3 kHz.
  expect(10 * Math.log10(power(12, 70) / power(1, 70))).toBeGreaterThan(-15);
});
