/** What follows from the settings: the tuning, the spelled scale and its positions. Worked out once a change. */
import { create } from 'zustand';

import { scaleById } from '@/data/scales';
import type { Tuning } from '@/data/tunings';
import type { Position, PositionSystem } from '@/lib/positions/position';
import { positionsFor } from '@/lib/positions/systems';
import { neckScaleOf, type NeckScale } from '@/lib/neckScale';
import { pitchMidi } from '@/lib/theory/notes';
import { resolveTuning } from '@/lib/tunings';

import { changeSettings, useSettings, type Settings } from './settingsStore';
import { useCustomTunings } from './tuningStore';

export interface Setup {
  tuning: Tuning;
  neckScale: NeckScale;
  /** The chosen system's positions. */
  positions: Position[];
  /** Undefined for the whole neck. */
  position?: Position;
}

/** What has not changed keeps its identity, so that it is not drawn again. */
function derive(before?: Setup): Setup {
  const settings = useSettings.getState();
  const { keyName, scaleId, positionSystem, positionIndex } = settings;
  const tuning = resolveTuning(settings, useCustomTunings.getState().items);
  const kept = before?.tuning === tuning ? before.neckScale : undefined;
  const neckScale =
    kept?.key === keyName && kept.scale.id === scaleId
      ? kept
      : neckScaleOf(keyName, scaleById(scaleId), kept?.opens ?? tuning.strings.map(pitchMidi));
  const positions = positionsFor(neckScale.offers, positionSystem);
  const position = positions.find(
    ({ system, index }) => system === positionSystem && index === positionIndex,
  );
  return { tuning, neckScale, positions, position };
}

export const useSetup = create<Setup>(() => derive());

export const refreshSetup = () => useSetup.setState(derive);

/** The settings that the setup follows. */
export const SETUP_SETTINGS: (keyof Settings)[] = [
  'keyName',
  'scaleId',
  'instrumentId',
  'tuningId',
  'positionSystem',
  'positionIndex',
];

/** Index 0 shows the whole neck with that system's brackets. */
export const choosePosition = ({ system, index }: { system: PositionSystem | null; index: number }) =>
  changeSettings({ positionSystem: system, positionIndex: index });
