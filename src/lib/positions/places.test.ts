import { SCALES } from '@/data/scales';
import { BUILT_IN_TUNINGS } from '@/data/tunings';
import { neckScale, positionsOf, tab } from '@test/music';

import { climb, nearestPlace, placesOf } from './places';

const brief = (places) => places.map(({ index, fretMin }) => `${index}@${fretMin}`).join(' ');
const boxesOf = (key) => positionsOf('penta', key, 'minor-pentatonic');

test('E minor pentatonic box 1 stands at fret 12 too, an octave higher', () => {
  const [lowest, upper] = placesOf(boxesOf('E'), 24).filter(({ index }) => index === 1);
  expect(tab(upper)).toBe('12 15/12 14/12 14/12 14/12 15/12 15');
  expect(upper).toMatchObject({ name: 'Box 1', upper: true, fretMin: 12, fretMax: 15 });
  expect(upper.cells.map(({ midi }) => midi - 12)).toEqual(lowest.cells.map(({ midi }) => midi));
});

test.each([
  [24, '4@0 5@2 1@5 2@7 3@9 4@12 5@14 1@17 2@19'],
  [20, '4@0 5@2 1@5 2@7 3@9 4@12 5@14 1@17'],
  [19, '4@0 5@2 1@5 2@7 3@9 4@12 5@14'],
  [12, '4@0 5@2 1@5 2@7 3@9'],
])('on %i frets the places of A minor pentatonic are %s', (fretCount, places) => {
  expect(brief(placesOf(boxesOf('A'), fretCount))).toBe(places);
});

test('the open position has one place', () => {
  expect(placesOf(positionsOf('open', 'C', 'major'), 24)).toHaveLength(1);
});

test('a place is the same object however it is reached', () => {
  const boxes = boxesOf('A');
  const places = placesOf(boxes, 24);
  for (const place of [...boxes, ...placesOf(boxes, 22), ...climb(boxes, 24)])
    expect(places).toContain(place);
});

test.each([
  ['A', { fretMin: 5, fretMax: 8 }, '1@5'],
  ['E', { fretMin: 5, fretMax: 8 }, '3@4'],
  ['D', { fretMin: 12, fretMax: 15 }, '2@12'],
  ['G', { fretMin: 17, fretMax: 20 }, '2@17'],
])('in %s minor pentatonic the hand at %j goes to box %s', (key, hand, place) => {
  expect(brief([nearestPlace(placesOf(boxesOf(key), 24), hand)])).toBe(place);
});

test.each([
  [24, '1@5 2@7 3@9 4@12 5@14'],
  [15, '1@5 2@7 3@9 4@12 5@2'],
  [12, '1@5 2@7 3@9 4@0 5@2'],
])('on %i frets Play all takes A minor pentatonic through %s', (fretCount, places) => {
  expect(brief(climb(boxesOf('A'), fretCount))).toBe(places);
});

test('Play all goes in index order, by small steps, and back only where the neck ends', () => {
  const faults = BUILT_IN_TUNINGS.flatMap((tuning) =>
    SCALES.flatMap(({ id }, i) => neckScale(['C', 'F#', 'Eb', 'A'][i % 4], id, tuning.id).offers),
  )
    .map(({ positions }) => climb(positions, 24))
    .filter((places) =>
      places.some((place, i) => {
        const step = i === 0 ? 0 : place.fretMin - places[i - 1].fretMin;
        return place.index !== i + 1 || step > 5 || (step < 0 && place.fretMax + 12 <= 24);
      }),
    );
  expect(faults.map(brief)).toEqual([]);
});
