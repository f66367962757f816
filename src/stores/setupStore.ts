/** What follows from the settings: the tuning, the spelled scale and its positions. Worked out once a change. */
import { create } from 'zustand';
import { shallow } from 'zustand/shallow';

import { scaleById } from '@/data/scales';
import type { Tuning } from '@/data/tunings';
import { placesAhead, type Direction } from '@/lib/neck/walk';
import { neckScaleOf, type NeckScale } from '@/lib/neckScale';
import { nearestPlace, placesOf } from '@/lib/positions/places';
import type { Position, PositionSystem } from '@/lib/positions/position';
import { positionsFor } from '@/lib/positions/systems';
import { playingPosition } from '@/lib/rhythm/score';
import { pitchMidi } from '@/lib/theory/notes';
import { resolveTuning } from '@/lib/tunings';

import { stopNotes, usePlayer } from './playerStore';
import { changeSettings, useSettings, type Settings } from './settingsStore';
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
  'positionIndex',
  'positionUpper',
];

let latest: NeckScale | undefined;

/** The same object for as long as its key, scale and tuning stay the same. */
function neckScaleFor(
  { keyName, scaleId }: Pick<Settings, 'keyName' | 'scaleId'>,
  tuning: Tuning,
): NeckScale {
  const opens = tuning.strings.map(pitchMidi);
  if (latest?.key !== keyName || latest.scale.id !== scaleId || latest.opens.join() !== opens.join())
    latest = neckScaleOf(keyName, scaleById(scaleId), opens);
  return latest;
}

/** What has not changed keeps its identity, so that it is not drawn again. */
function derive(before?: Setup): Setup {
  const settings = useSettings.getState();
  const { fretCount, positionSystem, positionIndex, positionUpper } = settings;
  const tuning = resolveTuning(settings, useCustomTunings.getState().items);
  const neckScale = neckScaleFor(settings, tuning);
  const positions = positionsFor(neckScale.offers, positionSystem);
  // From the open position, the way up the neck is through the usual ones.
  const onward = positionSystem === 'open' ? positionsFor(neckScale.offers, null) : [];
  const places = [
    ...placesOf(positions, fretCount),
    ...placesOf(onward, fretCount).filter(({ fretMin }) => fretMin > 0),
  ];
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

const settingsFor = ({ system, index, upper }: Position) => ({
  positionSystem: system,
  positionIndex: index,
  positionUpper: upper,
});

/** The position that is playing, or else the one chosen. */
export const shownPosition = () => playingPosition(usePlayer.getState().cue) ?? useSetup.getState().position;

export function useShownPosition() {
  useSetup(shownPosition);
  return usePlayer(shownPosition);
}

export function choosePosition(position: Position): void {
  // Play all may be showing another position than the chosen one, so choosing that again ends it too.
  stopNotes();
  changeSettings(settingsFor(position));
}

export const stepPosition = (direction: Direction) =>
  choosePosition(placesAhead(useSetup.getState().places, shownPosition(), direction)[0]);

/** Tapping the chosen bracket again goes back to the whole neck. */
export const togglePosition = (place: Position) =>
  place === shownPosition() && place === useSetup.getState().position
    ? showWholeNeck()
    : choosePosition(place);

/** The whole neck, with one system's brackets. */
export const chooseSystem = (positionSystem: PositionSystem | null) =>
  changeSettings({ positionSystem, positionIndex: 0 });

export function showWholeNeck(): void {
  if (useSettings.getState().positionSystem === 'open') chooseSystem(null);
  else changeSettings({ positionIndex: 0 });
}

/**
 * Changes the key, the scale or both, and keeps the hand on its frets. A system that was merely the old scale's
 * usual one gives way to the new scale's, so a pentatonic scale comes up in boxes.
 */
export function changeScale(change: Partial<Pick<Settings, 'keyName' | 'scaleId'>>): void {
  const settings = useSettings.getState();
  const { tuning, neckScale, position } = useSetup.getState();
  const wasUsual = settings.positionSystem === positionsFor(neckScale.offers, null)[0]?.system;
  const system = wasUsual ? null : settings.positionSystem;
  const { offers } = neckScaleFor({ ...settings, ...change }, tuning);
  const place =
    position && nearestPlace(placesOf(positionsFor(offers, system), settings.fretCount), position);
  // Nothing is written about the position unless it moves: after a failed read, what is stored may differ.
  const moved = system !== settings.positionSystem && { positionSystem: system, positionIndex: 0 };
  changeSettings({ ...change, ...(place ? settingsFor(place) : moved) });
}
