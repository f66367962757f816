/** Owns where the hand is on the fretboard. Every choice of position, key or scale is made here. */
import { union } from 'es-toolkit/array/union';
import { create } from 'zustand';

import { LIMITS } from '@/constants/limits';
import { placeInView, placesAhead, type Direction } from '@/lib/neck/walk';
import type { NeckScale } from '@/lib/neckScale';
import { carriedOver, nearestPlace, placesOf } from '@/lib/positions/places';
import type { FretRange, Position, PositionSystem } from '@/lib/positions/position';
import { positionsFor } from '@/lib/positions/systems';
import { playingPosition } from '@/lib/rhythm/score';
import { pitchSet } from '@/lib/theory/pitchSet';

import { chooseInstrument, switchingTo } from './instrument';
import { stopNotes, usePlayer } from './playerStore';
import { setupOf, type Preset } from './presetStore';
import { changeSettings, editSettings, useSettings, type Settings } from './settingsStore';
import { carried, neckScaleFor, refreshSetup, useSetup, type Setup } from './setupStore';

/** The position that is playing, or else the one chosen. Every action starts from this one. */
export const shownPosition = () => playingPosition(usePlayer.getState().cue) ?? useSetup.getState().position;

export function useShownPosition() {
  useSetup(shownPosition);
  return usePlayer(shownPosition);
}

/** Counts the times that the position has to be brought into view, though it may not have changed. */
export const useReveals = create(() => 0);
export const revealPosition = () => useReveals.setState((count) => count + 1, true);

let fretsInView: FretRange = { fretMin: 0, fretMax: LIMITS.frets.max };
export const setFretsInView = (frets: FretRange) => void (fretsInView = frets);

/**
 * The system that the user wants, or null where the scale's usual one will do. It outlasts the open position and a
 * scale that lacks it, and one that was merely usual gives way, so that a pentatonic scale comes up in boxes.
 */
function wantedSystem(): PositionSystem | null {
  const { positionSystem, keptSystem } = useSettings.getState();
  const systemFor = (wanted?: PositionSystem | null) =>
    positionsFor(useSetup.getState().neckScale.offers, wanted).at(0)?.system;
  if (positionSystem === 'open') return keptSystem;
  if (positionSystem && positionSystem !== systemFor()) return positionSystem;
  return keptSystem === systemFor(keptSystem) ? null : keptSystem;
}

/** Every choice ends here: a place, or the whole neck with a system's brackets. */
function show(
  choice: Position | PositionSystem | null,
  change?: Partial<Settings>,
  carries?: typeof carried.current,
): void {
  const settings = useSettings.getState();
  const [system, place] = choice === null || typeof choice === 'string' ? [choice] : [choice.system, choice];
  const position = {
    positionSystem: system,
    positionIndex: place?.index ?? 0,
    positionUpper: !!place?.upper,
  };
  const keptSystem = wantedSystem();
  // With a change of scale, what stays as it is is not written: after a failed read, what is stored may differ.
  const isSame = change && !place && system === settings.positionSystem && !settings.positionIndex;
  stopNotes();
  const wasCarried = carried.current;
  if (place !== wasCarried?.place) carried.current = carries;
  changeSettings({
    ...change,
    ...(!isSame && position),
    ...(keptSystem !== settings.keptSystem && { keptSystem }),
  });
  // The setup follows the settings by itself, but not the carried frets.
  if (carried.current !== wasCarried) refreshSetup();
  revealPosition();
}

export const choosePosition = (place: Position) => show(place);
export const chooseSystem = (system: PositionSystem) => show(system);

export function showWholeNeck(): void {
  const { positionSystem, keptSystem } = useSettings.getState();
  show(positionSystem === 'open' ? keptSystem : positionSystem);
}

/** Tapping the chosen bracket again goes back to the whole neck. */
export const togglePosition = (place: Position) =>
  place === shownPosition() && place === useSetup.getState().position ? showWholeNeck() : show(place);

/** The arrows' stops: the open position, then every place up the neck. */
export const stopsOf = ({ neckScale, places }: Setup) =>
  union(positionsFor(neckScale.offers, 'open').slice(0, 1), places);

export function stepPosition(direction: Direction): void {
  const [setup, hand] = [useSetup.getState(), shownPosition()];
  const place = hand
    ? placesAhead(stopsOf(setup), hand, direction)[0]
    : placeInView(setup.places, fretsInView, direction);
  if (place) show(place);
}

const nearestIn = ({ offers }: NeckScale, system: PositionSystem | null, hand: FretRange) =>
  nearestPlace(placesOf(positionsFor(offers, system), useSettings.getState().fretCount), hand);

const pitchesOf = ({ root, scale }: NeckScale) => pitchSet(scale.intervals, -root);

/** Changes the key, the scale or both, and keeps the hand on its frets. */
export function changeScale(change: Partial<Pick<Settings, 'keyName' | 'scaleId'>>): void {
  const settings = useSettings.getState();
  const { tuning, neckScale: before } = useSetup.getState();
  const hand = shownPosition();
  const system = hand?.system === 'open' ? 'open' : wantedSystem();
  const neckScale = neckScaleFor({ ...settings, ...change }, tuning);
  const nearest = hand && nearestIn(neckScale, system, hand);
  const strays =
    nearest?.system === hand?.system &&
    (nearest?.fretMin !== hand?.fretMin || nearest?.fretMax !== hand?.fretMax) &&
    pitchesOf(neckScale) === pitchesOf(before);
  const forgetsChord = neckScale.scale !== before.scale && settings.chordChoice !== null;
  show(
    nearest ?? system,
    { ...change, ...(forgetsChord && { chordChoice: null }) },
    strays ? { nearest: nearest!, place: carriedOver(hand!, nearest!, neckScale) } : undefined,
  );
}

/** Another instrument may lack the system, so the hand goes to the nearest place that it has. */
export function changeInstrument(instrumentId: string): void {
  const [hand, wanted, { tuning }] = [shownPosition(), wantedSystem(), useSetup.getState()];
  chooseInstrument(instrumentId);
  const { neckScale, position } = useSetup.getState();
  if (!hand || instrumentId === tuning.instrumentId || position?.system === 'open') return;
  show(nearestIn(neckScale, wanted, hand) ?? wanted);
}

/** A preset keeps nothing of where the hand has been. */
export function applyPreset(preset: Preset): void {
  carried.current = undefined;
  editSettings(switchingTo({ ...setupOf(preset), keptSystem: null, chordChoice: null }));
  refreshSetup();
  revealPosition();
}
