import * as fc from 'fast-check';

import { KEYS } from '@/data/keys';
import { SCALES } from '@/data/scales';
import { BUILT_IN_TUNINGS } from '@/data/tunings';
import { neckScaleOf } from '@/lib/neckScale';
import { anyNeckScale, neckScale, opensOf, pitchClassOf, REAL_TUNINGS, tab } from '@test/music';
import { fingerFaults, foldedTuning, laneFaults, neighbourFaults, positionFaults } from '@test/positionRules';

import { fingersOf } from './fingers';
import { placesOf } from './places';
import { NO_FIT } from './systems';

/** One name for each pitch. A test below shows that a key's twin has the same positions. */
const TWELVE_KEYS = KEYS.filter((key) => !key.endsWith('#'));

/** Fingers go by the frets alone, and modes and tunings share most of their tabs. */
const fingeredTabs = new Set();
function newFingerFaults(place) {
  const frets = tab(place);
  if (fingeredTabs.has(frets)) return [];
  fingeredTabs.add(frets);
  return fingerFaults(place, fingersOf(place)).map((rule) => `${frets}: ${rule}`);
}

function faultsOf(setup, moreRules = (_offer) => []) {
  const tuning = foldedTuning(setup.opens);
  return setup.offers.flatMap((offer) => {
    const { system, positions, reason } = offer;
    const places = placesOf(positions, 24);
    const full = { penta: 5, '3nps': 7, open: 1 }[system] ?? positions.length;
    return [
      ...(positions.length === (reason ? 0 : full) ? [] : ['wrong number of positions']),
      ...(positions.every(({ index }, i) => index === i + 1) ? [] : ['misnumbered']),
      ...(new Set(positions.map(tab)).size === positions.length ? [] : ['a position twice']),
      ...positions.flatMap((position) => positionFaults(setup, tuning, position)),
      ...places.flatMap(newFingerFaults),
      ...laneFaults(places),
      ...moreRules(offer),
    ].map((fault) => `${setup.key} ${setup.scale.id} ${system} ${fault}`);
  });
}

const isHand = (system) => system === 'caged' || system === 'box';

/** What a tuning that people play must have, beyond whole positions. */
const fiveDifferent = ({ system, positions }) =>
  !isHand(system) ? [] : positions.length === 5 ? neighbourFaults(positions) : ['not five positions'];

test.each(BUILT_IN_TUNINGS.map(({ id }) => id))(
  'every rule holds in every key and scale in %s',
  (tuningId) => {
    const opens = opensOf(tuningId);
    const complete = (offer) => (offer.reason === NO_FIT ? [NO_FIT] : fiveDifferent(offer));
    const faults = TWELVE_KEYS.flatMap((key) =>
      SCALES.flatMap((scale) => faultsOf(neckScaleOf(key, scale, opens), complete)),
    );
    expect(faults.slice(0, 10)).toEqual([]);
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
