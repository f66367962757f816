import * as fc from 'fast-check';

import { scaleById } from '@/data/scales';
import { neckScaleOf } from '@/lib/neckScale';
import { seededNoise } from '@/lib/sound/sound';
import { anyNeckScale, opensOf } from '@test/music';

import { rollDice } from './dice';
import { offerDrill } from './readyDrill';

test('even dice that always fall the same way never repeat a result, and the drill suits the scale and the tuning', () => {
  const loaded = fc.double({ min: 0, max: 0.999, noNaN: true });
  fc.assert(
    fc.property(anyNeckScale, loaded, ({ opens }, fall) => {
      const first = rollDice(opens, undefined, () => fall);
      fc.pre(first !== undefined);
      expect(rollDice(opens, first, () => fall)).not.toEqual(first);
      expect(
        offerDrill(first.drillType, neckScaleOf(first.keyName, scaleById(first.scaleId), opens)).reason,
      ).toBeUndefined();
    }),
    { seed: 11, numRuns: 40 },
  );
});

test.each([
  ['Nashville', [52, 57, 62, 67, 59, 64]],
  ['semitones', [40, 41, 42, 43, 44, 45, 46, 47]],
])('in a tuning of %s, every roll finds a drill', (_, opens) => {
  const noise = seededNoise(9);
  const rolls = Array.from({ length: 30 }, () => rollDice(opens, undefined, () => Math.abs(noise())));
  expect(rolls).not.toContain(undefined);
});

test('every other roll is an everyday scale, and between them they reach every scale', () => {
  const noise = seededNoise(4);
  let roll;
  const scales = Array.from(
    { length: 600 },
    () => (roll = rollDice(opensOf('guitar-standard'), roll, () => Math.abs(noise()))).scaleId,
  );
  const [even, odd] = [0, 1].map((turn) => [...new Set(scales.filter((_, i) => i % 2 === turn))].sort());
  expect(even.join(' ')).toBe(
    'dorian harmonic-minor locrian lydian major major-blues major-pentatonic melodic-minor ' +
      'minor-blues minor-pentatonic mixolydian natural-minor phrygian',
  );
  expect([odd.length, odd.filter((id) => even.includes(id))]).toEqual([69 - 13, []]);
});
