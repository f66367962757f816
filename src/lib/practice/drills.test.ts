import * as fc from 'fast-check';

import { scaleById, SCALES } from '@/data/scales';
import { BUILT_IN_TUNINGS } from '@/data/tunings';
import { neckScaleOf } from '@/lib/neckScale';
import { SYSTEMS } from '@/lib/positions/position';
import { anyNeckScale, neckScale, tab } from '@test/music';

import { DRILL_TYPES, drillCaveat, drillNotes } from './drills';
import { offerDrill, readyDrill } from './readyDrill';

/** "5 8/5 7": a slash at each change of string. */
const tabOf = (type, system, index, ...setup) => {
  const { positions } = offerDrill(type, neckScale(...setup), system);
  return tab({ cells: drillNotes(type, positions[index - 1], neckScale(...setup)).spots });
};

const A_MINOR_ON_BASS = ['penta', 1, 'A', 'minor-pentatonic', 'bass-standard'];

test.each([
  ['sequence3', A_MINOR_ON_BASS, '5 8/5/8/5 7 5 7/5/7/5 7 5 7/5/7/5 7 7 5/7/5/7 5 7 5/7/5/7 5 7 5/8/5/8 5'],
  [
    'sequence4',
    A_MINOR_ON_BASS,
    '5 8/5 7/8/5 7/5/5 7/5 7/7/5 7/5/5 7/5 7 7 5/7 5/5/7 5/7/7 5/7 5/5/7 5/8/7 5/8 5',
  ],
  ['thirds', A_MINOR_ON_BASS, '5/5/8/7 5/5/7/7 5/5/7/7 7/7/5/5 7/7/5/5 7/8/5/5'],
  ['triads', A_MINOR_ON_BASS, '5/5/5/8/7/7/5/5/5/7/7/7 7/7/7/5/5/5/7/7/8/5/5/5'],
  ['penta2nps', ['penta', 1, 'A', 'minor-blues'], '5 8/5 7/5 7/5 7/5 8/5 8 8 5/8 5/7 5/7 5/7 5/8 5'],
  ['nps3', ['3nps', 1, 'G', 'major', 'bass-standard'], '3 5 7/3 5 7/4 5 7/4 5 7 7 5 4/7 5 4/7 5 3/7 5 3'],
  ['chromatic', A_MINOR_ON_BASS, '5 6 7 8/5 6 7 8/5 6 7 8/5 6 7 8 8 7 6 5/8 7 6 5/8 7 6 5/8 7 6 5'],
  [
    'chromatic',
    ['open', 1, 'C', 'major', 'bass-standard'],
    '1 2 3 4/1 2 3 4/1 2 3 4/1 2 3 4 4 3 2 1/4 3 2 1/4 3 2 1/4 3 2 1',
  ],
])('%s in %j', (type, where, written) => expect(tabOf(type, ...where)).toBe(written));

const faultsOf = (setup) =>
  DRILL_TYPES.flatMap((type) =>
    [...new Set(SYSTEMS.flatMap((system) => offerDrill(type, setup, system).positions))]
      .filter((position) => {
        const notes = drillNotes(type, position, setup).spots;
        const isTrue = ({ string, fret, midi }) =>
          fret >= 0 && fret <= 24 && setup.opens.at(-string) + fret === midi;
        return notes.length === 0 || !notes.every(isTrue) || notes[0].midi !== notes.at(-1).midi;
      })
      .map(({ system, index }) => `${setup.key} ${setup.scale.id} ${type} ${system} ${index}`),
  );

test.each(BUILT_IN_TUNINGS.map(({ id }) => id))(
  'every drill in every scale and position stays on the neck and ends where it began in %s',
  (tuningId) => {
    expect(
      SCALES.flatMap(({ id }, i) => faultsOf(neckScale(['C', 'F#', 'Eb', 'A'][i % 4], id, tuningId))),
    ).toEqual([]);
  },
);

test('and in any legal tuning', () => {
  fc.assert(
    fc.property(anyNeckScale, (setup) => faultsOf(setup).length === 0),
    { seed: 7, numRuns: 300 },
  );
});

test('thirds in G major go G B, A C, B D', () => {
  const setup = neckScale('G', 'major');
  const notes = drillNotes('thirds', offerDrill('thirds', setup, '3nps').positions[0], setup).spots;
  expect(notes.slice(0, 6).map(({ midi }) => midi)).toEqual([43, 47, 45, 48, 47, 50]);
});

test.each([
  ['major', 'penta2nps'],
  ['minor-blues', 'nps3'],
  ['whole-tone', 'penta2nps nps3'],
  ['chromatic', 'thirds triads penta2nps nps3'],
])('%s rules out %s', (scaleId, types) => {
  expect(DRILL_TYPES.filter((type) => offerDrill(type, neckScale('C', scaleId)).reason).join(' ')).toBe(
    types,
  );
});

test('a drill is played nearest to the hand, in either octave', () => {
  const major = neckScale('A', 'major');
  const hand = offerDrill('thirds', major, 'caged').positions[4];
  const ready = (type, place, frets = 24) => readyDrill(type, major, { system: 'caged', ...place }, frets);
  expect(ready('thirds', { hand }).position).toBe(hand);
  expect(ready('thirds', {}).position).toMatchObject({ name: 'CAGED 1 (C)', upper: false });
  expect(ready('nps3', { hand }).position).toMatchObject({ name: '3NPS 1', fretMin: 5 });
  const high = { hand: { fretMin: 16, fretMax: 19 } };
  expect(ready('thirds', high).position).toMatchObject({ name: 'CAGED 4 (E)', upper: true });
  expect(ready('thirds', high, 12).position.upper).toBe(false);
});

test('the neck shows a drill’s own notes, with their fingers', () => {
  const blues = neckScale('A', 'minor-blues');
  const focusOf = (type) => readyDrill(type, blues, {}, 24).focus;
  const fingers = (type) =>
    focusOf(type)
      .cells.map(({ finger }) => finger)
      .join('');
  expect(fingers('penta2nps')).toBe('141313131414');
  expect(fingers('chromatic')).toBe('1234'.repeat(6));
  expect([focusOf('chromatic').spelled.notes.length, focusOf('thirds').spelled]).toEqual([12, undefined]);
});

test('in Nashville tuning a drill follows the pattern, and a repeated note is a new one', () => {
  const nashville = neckScaleOf('A', scaleById('minor-pentatonic'), [52, 57, 62, 67, 59, 64]);
  const { spots } = readyDrill('penta2nps', nashville, {}, 24);
  expect(tab({ cells: spots })).toBe('5 8/5 7/5 7/5 7/5 8/5 8 8 5/8 5/7 5/7 5/7 5/8 5');
  expect(new Set(spots).size).toBe(24);
});

test('only outside seven-note scales do Thirds and Triads need explaining', () => {
  const explained = (scaleId) => DRILL_TYPES.filter((type) => drillCaveat(type, neckScale('A', scaleId)));
  expect([explained('minor-pentatonic'), explained('dorian')]).toEqual([['thirds', 'triads'], []]);
});
