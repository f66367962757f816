import * as fc from 'fast-check';

import { SCALES } from '@/data/scales';
import { BUILT_IN_TUNINGS } from '@/data/tunings';
import { markScale } from '@/lib/neck/markings';
import { SYSTEMS } from '@/lib/positions/position';
import { anyNeckScale, neckScale } from '@test/music';

import { DRILL_TYPES, DRILLS, offerDrill, readyDrill } from './drills';

const FIGURES = { sequence3: [0, 1, 2], sequence4: [0, 1, 2, 3], thirds: [0, 2], triads: [0, 2, 4] };
const place = ({ string, fret, midi }) => `${string}:${fret}:${midi}`;

function expectedPlaces(type, { cells, fretMin }, { opens, scale }) {
  const figure = FIGURES[type];
  if (figure) {
    const up = [];
    for (let from = 0; from + figure.at(-1) < cells.length; from++)
      up.push(...figure.map((step) => from + step));
    return [...up, ...up.map((i) => cells.length - 1 - i)].map((i) => place(cells[i]));
  }
  const blue = { 'minor-blues': 'b5', 'major-blues': 'b3' }[scale.id];
  const perString = { penta2nps: 2, nps3: 3, chromatic: 4 }[type];
  const usable = cells.filter(({ degree }) => scale.degreeNames[degree - 1] !== blue);
  const up = Array.from({ length: perString * opens.length }, (_, i) => {
    const row = Math.floor(i / perString);
    const fret = type === 'chromatic' ? fretMin + (i % 4) : usable[i].fret;
    return place({ string: opens.length - row, fret, midi: opens[row] + fret });
  });
  return [...up, ...up.slice(0, -1).reverse()];
}

const faultsOf = (setup) =>
  DRILL_TYPES.flatMap((type) =>
    [...new Set(SYSTEMS.flatMap((system) => offerDrill(type, setup, system).positions))]
      .filter((position) => {
        const notes = DRILLS[type].notes(position, setup);
        const offNeck = notes.some(({ fret }) => fret < 0 || fret > 24);
        return (
          offNeck ||
          notes.length === 0 ||
          notes.map(place).join() !== expectedPlaces(type, position, setup).join()
        );
      })
      .map(({ system, index }) => `${setup.key} ${setup.scale.id} ${type} ${system} ${index}`),
  );

test.each(BUILT_IN_TUNINGS.map(({ id }) => id))(
  'every drill in every scale and position keeps to its pattern in %s',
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
