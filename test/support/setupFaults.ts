/** Holds every position of a key, scale and tuning to the rules of positionRules.ts. */
import { KEYS } from '@/data/keys';
import { neckScaleOf } from '@/lib/neckScale';
import { fingersOf } from '@/lib/positions/fingers';
import { placesOf } from '@/lib/positions/places';
import { NO_FIT } from '@/lib/positions/systems';

import { opensOf, tab } from './music';
import { fingerFaults, foldedTuning, laneFaults, neighbourFaults, positionFaults } from './positionRules';

/** One name for each pitch. A test shows that a key's twin has the same positions. */
export const TWELVE_KEYS = KEYS.filter((key) => !key.endsWith('#'));

/** Fingers go by the frets alone, and modes and tunings share most of their tabs. */
const fingeredTabs = new Set();
function newFingerFaults(place) {
  const frets = tab(place);
  if (fingeredTabs.has(frets)) return [];
  fingeredTabs.add(frets);
  return fingerFaults(place, fingersOf(place)).map((rule) => `${frets}: ${rule}`);
}

export function faultsOf(setup, moreRules = (_offer) => []) {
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

export const isHand = (system) => system === 'caged' || system === 'box';

/** What a tuning that people play must have, beyond whole positions. */
const fiveDifferent = ({ system, positions }) =>
  !isHand(system) ? [] : positions.length === 5 ? neighbourFaults(positions) : ['not five positions'];

export const builtInFaults = (key, scale, tuningId) =>
  faultsOf(neckScaleOf(key, scale, opensOf(tuningId)), (offer) =>
    offer.reason === NO_FIT ? [NO_FIT] : fiveDifferent(offer),
  );
