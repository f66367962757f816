import * as fc from 'fast-check';

import { KEYS } from '@/data/keys';
import { SCALES } from '@/data/scales';
import { BUILT_IN_TUNINGS } from '@/data/tunings';
import { neckScaleOf } from '@/lib/neckScale';
import { anyNeckScale, neckScale, pitchClassOf, REAL_TUNINGS, tab } from '@test/music';
import { builtInFaults, faultsOf, isHand, TWELVE_KEYS } from '@test/setupFaults';

// rules.sweep.ts has all twelve keys.
test.each(BUILT_IN_TUNINGS.map(({ id }, seed) => [id, seed]))(
  'every rule holds for every scale in %s, each in a key drawn by lot',
  (tuningId, seed) => {
    const keys = fc.sample(fc.constantFrom(...TWELVE_KEYS), { seed, numRuns: SCALES.length, unbiased: true });
    expect(SCALES.flatMap((scale, i) => builtInFaults(keys[i], scale, tuningId)).slice(0, 10)).toEqual([]);
  },
);

test('a sharp key has the positions of its flat twin', () => {
  const tabs = (key, { id }) => neckScale(key, id).offers.map(({ positions }) => positions.map(tab));
  for (const sharp of KEYS.filter((key) => key.endsWith('#'))) {
    const flat = TWELVE_KEYS.find((key) => pitchClassOf(key) === pitchClassOf(sharp));
    for (const scale of SCALES) expect(tabs(sharp, scale)).toEqual(tabs(flat, scale));
  }
});

test.each(Object.keys(REAL_TUNINGS))('every scale has five hand positions or boxes in %s', (name) => {
  const faults = SCALES.flatMap((scale, i) =>
    faultsOf(neckScaleOf(KEYS[i % KEYS.length], scale, REAL_TUNINGS[name]), ({ system, positions }) =>
      isHand(system) && positions.length !== 5 ? ['not five positions'] : [],
    ),
  );
  expect(faults.slice(0, 10)).toEqual([]);
});

test('any legal tuning gives whole positions or a reason', () => {
  fc.assert(
    fc.property(anyNeckScale, (setup) => expect(faultsOf(setup)).toEqual([])),
    { seed: 20270106, numRuns: 600 },
  );
});
