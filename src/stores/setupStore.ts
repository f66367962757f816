/** What follows from the settings: the tuning, the spelled scale and its positions. Worked out once a change. */
import { create } from 'zustand';
import { shallow } from 'zustand/shallow';

import { scaleById } from '@/data/scales';
import type { Tuning } from '@/data/tunings';
import { neckScaleOf, type NeckScale } from '@/lib/neckScale';
import { placesOf } from '@/lib/positions/places';
import type { Position } from '@/lib/positions/position';
import { positionsFor } from '@/lib/positions/systems';
import { pitchMidi } from '@/lib/theory/notes';
import { resolveTuning } from '@/lib/tunings';

import { useSettings, type Settings } from './settingsStore';
import { useCustomTunings } from './tuningStore';

export interface Setup {
  tuning: Tuning;
  neckScale: NeckScale;
  /** The chosen system's positions, at their lowest places. */
  positions: Position[];
  /** Every place that has a bracket, in order up the neck. */
  places: Position[];
  /** Undefined for the whole neck. */
  position?: Position;
}

/** The settings that the setup follows. */
export const SETUP_SETTINGS: (keyof Settings)[] = [
  'keyName',
  'scaleId',
  'instrumentId',
  'tuningId',
  'fretCount',
  'positionSystem',
  'keptSystem',
  'positionIndex',
  'positionUpper',
];

let latest: NeckScale | undefined;

/** The same object for as long as its key, scale and tuning stay the same. */
export function neckScaleFor(
  { keyName, scaleId }: Pick<Settings, 'keyName' | 'scaleId'>,
  tuning: Tuning,
): NeckScale {
  const opens = tuning.strings.map(pitchMidi);
  if (latest?.key !== keyName || latest.scale.id !== scaleId || latest.opens.join() !== opens.join())
    latest = neckScaleOf(keyName, scaleById(scaleId), opens);
  return latest;
}

/** The frets that the hand brought from a scale of the same notes, and the place that they stand in for. */
export const carried: { current?: { nearest: Position; place: Position } } = {};

/** What has not changed keeps its identity, so that it is not drawn again. */
function derive(before?: Setup): Setup {
  const settings = useSettings.getState();
  const { fretCount, positionSystem, keptSystem, positionIndex, positionUpper } = settings;
  const tuning = resolveTuning(settings, useCustomTunings.getState().items);
  const neckScale = neckScaleFor(settings, tuning);
  const positions = positionsFor(neckScale.offers, positionSystem);
  // From the open position, the way up the neck is through the others.
  const onward = positionSystem === 'open' ? positionsFor(neckScale.offers, keptSystem) : [];
  const places = [positions, onward]
    .flatMap((each) => placesOf(each, fretCount))
    .map((place) => (place === carried.current?.nearest ? carried.current.place : place));
  const chosen = places.filter(({ system, index }) => system === positionSystem && index === positionIndex);
  return {
    tuning,
    neckScale,
    positions,
    places: before && shallow(before.places, places) ? before.places : places,
    position: chosen.at(positionUpper ? -1 : 0),
  };
}

export const useSetup = create<Setup>(() => derive());

export const refreshSetup = () => useSetup.setState(derive);
