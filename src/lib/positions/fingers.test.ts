import * as fc from 'fast-check';

import { anyNeckScale, fingering, positionsOf } from '@test/music';
import { byString, holdsOf } from '@test/positionRules';

import { fingersOf } from './fingers';
import { placesOf } from './places';

/** A position with these frets, lowest string first. */
function written(tab) {
  const cells = tab
    .split('/')
    .flatMap((frets, row) => frets.split(' ').map((fret) => ({ string: 6 - row, fret: +fret })));
  const frets = cells.map(({ fret }) => fret);
  return { cells, fretMin: Math.min(...frets), fretMax: Math.max(...frets) };
}

test.each([
  ['three frets start with the index', '5 7/5 6', '13/12'],
  ['at the nut the finger is the fret', '0 2 4/0 2', '024/02'],
  ['past fret 4 the hand leaves the nut', '0 2 4 5/0 2 4', '0134/013'],
  ['two tones stretch the index', '5 7 9', '124'],
  ['a semitone and a minor third stretch without a slide', '5 6 9/5 8 9', '124/134'],
  ['four notes in four frets need no slide', '5 6 7 8/4 5 7', '1234/124'],
  ['four notes in five frets slide an outer finger', '5 6 8 9/5 7 8 9', '1-134/134-4'],
  ['the chromatic scale slides the index', '4 5 6 7 8', '1-1234'],
  ['four notes a tone apart are two pairs', '5 7 9 11', '13-13'],
  ['three notes out of reach slide', '5 9 10', '1-12'],
])('%s: %s is %s', (_, tab, fingers) => {
  expect(fingering(written(tab))).toBe(fingers);
});

test('the upper place of a pattern with open strings has its own fingers', () => {
  const places = placesOf(positionsOf('penta', 'E', 'minor-pentatonic').slice(0, 1), 24);
  expect(places.map(fingering)).toEqual(['03/02/02/02/03/03', '14/13/13/13/14/14']);
});

test('no other fingering stretches less, or as little with less shifting', () => {
  const handAt = ({ fret, finger }) => fret - finger;
  const stretch = (strings) =>
    strings.reduce((sum, notes) => sum + handAt(notes.at(-1)) - handAt(notes[0]), 0);
  const shifting = (strings) =>
    strings
      .slice(1)
      .reduce((sum, notes, i) => sum + Math.abs(handAt(notes[0]) - handAt(strings[i].at(-1))), 0);
  const effort = (strings) => 1000 * stretch(strings) + shifting(strings);

  fc.assert(
    fc.property(anyNeckScale, fc.nat(), ({ offers }, pick) => {
      const positions = offers.flatMap((offer) => offer.positions);
      const position = positions[pick % positions.length];
      const chosen = fingersOf(position);
      const strings = byString(chosen);
      fc.pre(position.fretMin > 0 && strings.length <= 6 && !chosen.some(({ slide }) => slide));
      const every = strings.reduce(
        (ways, notes) => holdsOf(notes).flatMap((hold) => ways.map((way) => [...way, hold])),
        [[]],
      );
      expect(effort(strings)).toBe(Math.min(...every.map(effort)));
    }),
    { seed: 11, numRuns: 100 },
  );
});
