import assert from 'node:assert/strict';

import * as fc from 'fast-check';

import { scaleById } from '@/data/scales';
import { BUILT_IN_TUNINGS } from '@/data/tunings';
import { neckScaleOf } from '@/lib/neckScale';
import { anyNeckScale, EVERY_KEY_AND_SCALE, opensOf, positionsOf, neckScale, tab } from '@test/music';

import { assignLanes } from './lanes';
import { NO_FIT } from './systems';

const ROOT_STRINGS = [
  [5, 2],
  [5, 3],
  [6, 3, 1],
  [6, 4, 1],
  [4, 2],
];

/** The names of the rules that a position breaks. */
function brokenRules({ root, scale, opens }, { system, index, cells, fretMin, fretMax }) {
  const degreeOf = (midi) => scale.intervals.indexOf((midi - root) % 12) + 1;
  const frets = cells.map(({ fret }) => fret);
  const run = [];
  for (let midi = cells[0].midi; midi <= cells.at(-1).midi; midi++) if (degreeOf(midi)) run.push(midi);
  const gaps = opens.slice(1).map((open, i) => open - opens[i]);
  const counted = cells.filter(({ degree }) => degree - 1 !== scale.blueNote);
  const eachStringHas = (count) =>
    opens.every((_, i) => counted.filter(({ string }) => string === i + 1).length === count);
  const rootStrings = cells.filter(({ degree }) => degree === 1).map(({ string }) => string);
  const isHand = system === 'caged' || system === 'box';
  const rules = {
    'unbroken run': run.join() === cells.map(({ midi }) => midi).join(),
    'every string, lowest first':
      [...new Set(cells.map(({ string }) => string))].join() ===
        opens.map((_, i) => opens.length - i).join() &&
      cells.every((cell, i) => i === 0 || cell.string <= cells[i - 1].string),
    'pitches and degrees': cells.every(
      (c) => c.midi === opens[opens.length - c.string] + c.fret && c.degree === degreeOf(c.midi),
    ),
    'fret range': fretMin === Math.min(...frets) && fretMax === Math.max(...frets),
    'lowest place on the neck': fretMin >= 0 && fretMin < 12 && fretMax <= 24,
    'three a string from degree n': system !== '3nps' || (eachStringHas(3) && cells[0].degree === index),
    'two a string from note n':
      system !== 'penta' ||
      (eachStringHas(2) && cells[0].degree === index + (index > scale.blueNote ? 1 : 0)),
    'holds a root': !isHand || rootStrings.length > 0,
    'within reach': !isHand || fretMax - fretMin < Math.max(5, ...gaps.map(Math.abs)),
    'chord roots':
      system !== 'caged' ||
      gaps.join() !== '5,5,5,4,5' ||
      ROOT_STRINGS[index - 1].every((s) => rootStrings.includes(s)),
  };
  return Object.keys(rules).filter((rule) => !rules[rule]);
}

function faultsOf(setup) {
  return setup.offers.flatMap(({ system, positions, reason }) => {
    const wanted = reason ? 0 : system === '3nps' ? 7 : 5;
    const faults = positions.flatMap((position) =>
      brokenRules(setup, position).map((rule) => `${tab(position)}: ${rule}`),
    );
    if (new Set(positions.map(tab)).size !== wanted) faults.push('wrong number of different positions');
    const lanes = assignLanes(positions);
    const collide = (a, i) =>
      positions.some(
        (b, j) => j < i && lanes[i] === lanes[j] && a.fretMin <= b.fretMax && b.fretMin <= a.fretMax,
      );
    if (positions.some(collide)) faults.push('brackets overlap');
    return faults.map((fault) => `${setup.key} ${setup.scale.id} ${system} ${fault}`);
  });
}

/** Going round the octave, each box shares a fret with the next. */
const boxesOverlap = (boxes) =>
  boxes.every((box, i) => (boxes[(i + 1) % 5].fretMin - box.fretMin + 12) % 12 <= box.fretMax - box.fretMin);

test.each(BUILT_IN_TUNINGS.map(({ id }) => id))(
  'every position of every scale and key is whole in %s',
  (tuningId) => {
    const faults = EVERY_KEY_AND_SCALE.flatMap(({ key, scale }) => {
      const setup = neckScale(key, scale.id, tuningId);
      const missing = setup.offers.filter(
        ({ system, positions, reason }) =>
          reason === NO_FIT || (system === 'box' && !boxesOverlap(positions)),
      );
      return [
        ...faultsOf(setup),
        ...missing.map(({ system, positions }) => `${key} ${scale.id} lacks ${system} ${positions.map(tab)}`),
      ];
    });
    expect(faults.slice(0, 10)).toEqual([]);
  },
);

test('in drop D the upper five strings keep the standard CAGED shapes', () => {
  const upper = ({ cells }) =>
    cells
      .filter(({ string }) => string < 6)
      .map(({ string, fret }) => [string, fret % 12])
      .join();
  for (const { key, scale } of EVERY_KEY_AND_SCALE) {
    expect(positionsOf('caged', key, scale.id, 'guitar-drop-d').map(upper)).toEqual(
      positionsOf('caged', key, scale.id).map(upper),
    );
  }
});

test('the blue note goes where it widens the box least', () => {
  for (const [blues, pentatonic] of [
    ['minor-blues', 'minor-pentatonic'],
    ['major-blues', 'major-pentatonic'],
  ]) {
    const spans = (scaleId) =>
      positionsOf('penta', 'A', scaleId).map(({ fretMin, fretMax }) => fretMax - fretMin);
    spans(blues).forEach((span, i) => expect(span).toBe(Math.max(spans(pentatonic)[i], span > 3 ? 4 : 3)));
  }
  expect(tab(positionsOf('penta', 'A', 'minor-blues')[2])).toBe(
    '10 11 12/10 12/10 12 13/9 12/10 13/10 11 12',
  );
});

test('any legal tuning gives whole positions or a reason', () => {
  fc.assert(
    fc.property(anyNeckScale, (setup) => assert.deepEqual(faultsOf(setup).join('\n'), '')),
    { seed: 20270106, numRuns: 2000 },
  );
});

test('a tuning with no playable position says why', () => {
  const { offers } = neckScaleOf('C', scaleById('major'), [16, 88, ...opensOf('bass-standard')]);
  expect(offers.filter(({ system }) => system !== 'penta').map(({ reason }) => reason)).toEqual([
    NO_FIT,
    NO_FIT,
    NO_FIT,
  ]);
});
