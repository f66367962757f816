import * as fc from 'fast-check';

import { SCALES } from '@/data/scales';
import { BUILT_IN_TUNINGS } from '@/data/tunings';
import { markScale } from '@/lib/neck/markers';
import { SYSTEMS } from '@/lib/positions/position';
import { anyNeckScale, neckScale, tab } from '@test/music';

import { DRILL_TYPES, DRILLS, offerDrill, readyDrill } from './drills';

/** "5 8/5 7": a slash at each change of string. */
const tabOf = (type, system, index, ...setup) => {
  const { positions } = offerDrill(type, neckScale(...setup), system);
  return tab({ cells: DRILLS[type].notes(positions[index - 1], neckScale(...setup)) });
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
  ['penta2nps', ['penta', 1, 'A', 'minor-blues'], '5 8/5 7/5 7/5 7/5 8/5 8 5/8 5/7 5/7 5/7 5/8 5'],
  ['nps3', ['3nps', 1, 'G', 'major', 'bass-standard'], '3 5 7/3 5 7/4 5 7/4 5 7 5 4/7 5 4/7 5 3/7 5 3'],
  ['chromatic', A_MINOR_ON_BASS, '5 6 7 8/5 6 7 8/5 6 7 8/5 6 7 8 7 6 5/8 7 6 5/8 7 6 5/8 7 6 5'],
])('%s in %j', (type, where, written) => expect(tabOf(type, ...where)).toBe(written));

const faultsOf = (setup) =>
  DRILL_TYPES.flatMap((type) =>
    [...new Set(SYSTEMS.flatMap((system) => offerDrill(type, setup, system).positions))]
      .filter((position) => {
        const notes = DRILLS[type].notes(position, setup);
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
  const notes = DRILLS.thirds.notes(offerDrill('thirds', setup, '3nps').positions[0], setup);
  expect(notes.slice(0, 6).map(({ midi }) => midi)).toEqual([43, 47, 45, 48, 47, 50]);
});

test.each([
  ['major', 'penta2nps'],
  ['minor-blues', 'nps3'],
  ['whole-tone', 'penta2nps nps3'],
  ['chromatic', 'thirds triads penta2nps nps3'],
])('%s rules out %s', (scaleId, types) => {
  expect(DRILL_TYPES.filter((type) => offerDrill(type, neckScale('C', scaleId), null).reason).join(' ')).toBe(
    types,
  );
});

test('a drill is played near the chosen position, and the neck shows its own notes', () => {
  const major = neckScale('A', 'major');
  const eShape = offerDrill('thirds', major, 'caged').positions[3];
  expect(readyDrill('thirds', major, 'caged', eShape).position).toBe(eShape);
  expect(readyDrill('nps3', major, 'caged', eShape).position).toMatchObject({ system: '3nps', fretMin: 4 });

  const blues = neckScale('A', 'minor-blues');
  const lit = (type) =>
    markScale(blues, { labelMode: 'note', focus: readyDrill(type, blues, null).focus }).filter(
      ({ bright }) => bright.length > 0,
    );
  expect(
    lit('penta2nps')
      .map(({ label }) => label)
      .join(' '),
  ).toBe('C D E G A');
  expect(lit('chromatic')).toHaveLength(12);
});
