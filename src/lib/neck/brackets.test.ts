import * as fc from 'fast-check';

import { anyNeckScale, positionsOf } from '@test/music';

import { placesOf } from '@/lib/positions/places';

import { bracketsOf } from './brackets';
import { neckGeometry, NUMBERS_HEIGHT } from './geometry';

const geometryOf = (opens, mirrored = false, frets = 24) =>
  neckGeometry({ opens, frets, fretWidth: 50, rowHeight: 30, mirrored });

test('with room, each bracket spans its own frets', () => {
  const places = placesOf(positionsOf('penta', 'A', 'minor-pentatonic'), 12);
  const spans = bracketsOf(places, geometryOf([40, 45, 50, 55, 59, 64]), 60).map(({ box }) => [
    box.left / 50,
    box.width / 50,
  ]);
  expect(spans.join(' ')).toBe('0,4 2,4 5,4 7,4 9,5');
});

test('brackets never overlap, stay inside their band and their frets, and are big enough to tap', () => {
  const check = ({ offers, opens }, height, pick, mirrored, fretCount) => {
    for (const { positions } of offers) {
      const places = placesOf(positions, fretCount);
      const geometry = geometryOf(opens, mirrored, Math.max(fretCount, places[pick]?.fretMax ?? 0));
      const brackets = bracketsOf(places, geometry, height, places[pick]);
      expect(brackets).toHaveLength(places.length);
      for (const [i, { position, box }] of brackets.entries()) {
        const whole = geometry.across(position.fretMin, position.fretMax);
        if (position === places[pick]) expect(box).toMatchObject(whole);
        expect(box.left).toBeGreaterThanOrEqual(whole.left);
        expect(box.left + box.width).toBeLessThanOrEqual(whole.left + whole.width);
        expect(box.top + box.height).toBeLessThan(geometry.boardHeight + NUMBERS_HEIGHT + height + 0.01);
        expect([box.width >= 24, box.height >= 18]).toEqual([true, true]);
        const overlapping = brackets
          .slice(i + 1)
          .filter(
            ({ box: other }) =>
              other.top === box.top &&
              other.left < box.left + box.width &&
              box.left < other.left + other.width,
          );
        expect(overlapping).toEqual([]);
      }
    }
  };
  fc.assert(
    fc.property(
      anyNeckScale,
      fc.integer({ min: 36, max: 132 }),
      fc.nat(20),
      fc.boolean(),
      fc.integer({ min: 12, max: 24 }),
      check,
    ),
    {
      seed: 7,
      numRuns: 400,
    },
  );
});
