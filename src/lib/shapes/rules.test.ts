/** The rules of a chord shape, held against a sample. rules.sweep.ts has every key and scale. */
import * as fc from 'fast-check';

import { KEYS } from '@/data/keys';
import { SCALES } from '@/data/scales';
import { BUILT_IN_TUNINGS } from '@/data/tunings';
import { neckScaleOf } from '@/lib/neckScale';
import { spellScale } from '@/lib/theory/spelling';
import { anyNeckScale, opensOf } from '@test/music';
import { bassOf, everyChordOf, fretFaults, notesOf, setupShapeFaults, shapeFaults } from '@test/shapeRules';

import { shapeIn, shapeNearNut } from './shapes';

test.each(BUILT_IN_TUNINGS.map(({ id }, seed) => [id, seed]))(
  '%s: every chord in every place keeps the rules',
  (id, seed) =>
    fc.assert(
      fc.property(fc.constantFrom(...KEYS), fc.constantFrom(...SCALES), (key, scale) => {
        expect(setupShapeFaults(key, scale, id)).toEqual([]);
      }),
      { seed, numRuns: 3 },
    ),
);

test('in any tuning, every stack near the nut keeps the rules', () => {
  fc.assert(
    fc.property(anyNeckScale, (neckScale) => {
      for (const chord of everyChordOf(neckScale)) {
        const shape = shapeNearNut(chord, neckScale.opens);
        if (shape)
          expect(shapeFaults(shape, chord, neckScale.opens, { fretMin: 0, fretMax: 15 })).toEqual([]);
      }
    }),
    { seed: 11, numRuns: 100 },
  );
});

test('whatever lies under five standard strings, a shape in a position has the right tones', () => {
  const lowStrings = fc.array(fc.integer({ min: 28, max: 47 }), { minLength: 1, maxLength: 3 });
  fc.assert(
    fc.property(fc.constantFrom(...KEYS), fc.constantFrom(...SCALES), lowStrings, (key, scale, low) => {
      const setup = neckScaleOf(key, scale, [...low, 45, 50, 55, 59, 64]);
      for (const position of setup.offers.flatMap(({ positions }) => positions)) {
        for (const chord of everyChordOf(setup).filter(({ degree }) => degree === 1)) {
          const shape = shapeIn(chord, setup.opens, position);
          if (shape) expect(shapeFaults(shape, chord, setup.opens, { fretMin: 0, fretMax: 24 })).toEqual([]);
        }
      }
    }),
    { seed: 11, numRuns: 100 },
  );
});

function fitsWithoutBarre(frets) {
  const [first, second, third, fourth, fifth] = frets.filter(Boolean).sort((a, b) => a - b);
  return !fourth || (!fifth && second - first <= 2 && third - second <= 1 && fourth - third <= 2);
}

test('no shape is missed, and the root is in the bass whenever four fingers can put it there', () => {
  const anyCase = fc.tuple(
    fc.constantFrom(...SCALES.flatMap((scale) => everyChordOf(spellScale('C', scale)))),
    fc.constantFrom('guitar-standard', 'guitar-drop-d', 'guitar-open-g', 'guitar-dadgad').map(opensOf),
    fc.nat(11),
    fc.nat(4),
  );
  fc.assert(
    fc.property(anyCase, ([chord, opens, fretMin, width]) => {
      const position = { fretMin, fretMax: fretMin + width, cells: [] };
      const onString = (open) =>
        [null, ...Array(16).keys()].filter(
          (fret) =>
            fret === null ||
            (fret >= fretMin && fret <= position.fretMax && chord.pitchClasses.includes((open + fret) % 12)),
        );
      const holdable = opens
        .reduce(
          (shapes, open) => shapes.flatMap((frets) => onString(open).map((fret) => [...frets, fret])),
          [[]],
        )
        .filter((frets) => fitsWithoutBarre(frets) && fretFaults(frets, chord, opens, position).length === 0);
      const onRoot = (frets) => bassOf(notesOf(frets, opens)) === chord.pitchClasses[0];
      const shape = shapeIn(chord, opens, position);
      if (holdable.length > 0) expect(shape).toBeDefined();
      if (holdable.some(onRoot)) expect(onRoot(shape.frets)).toBe(true);
    }),
    { seed: 11, numRuns: 600 },
  );
});
