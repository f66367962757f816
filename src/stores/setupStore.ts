/** What follows from the settings: the tuning, the spelled scale and its positions. Worked out once a change. */
import { create } from 'zustand';

import { scaleById } from '@/data/scales';
import type { Tuning } from '@/data/tunings';
import type { Position, PositionSystem } from '@/lib/positions/position';
import { positionsFor } from '@/lib/positions/systems';
import { studyOf, type Study } from '@/lib/study';
import { pitchMidi } from '@/lib/theory/notes';
import { resolveTuning } from '@/lib/tunings';

import { changeSettings, useSettings, watchSettings } from './settingsStore';
import { useCustomTunings } from './tuningStore';

export interface Setup {
  tuning: Tuning;
  study: Study;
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
  const kept = before?.tuning === tuning ? before.study : undefined;
  const study =
    kept?.key === keyName && kept.scale.id === scaleId
      ? kept
      : studyOf(keyName, scaleById(scaleId), kept?.opens ?? tuning.strings.map(pitchMidi));
  const positions = positionsFor(study.offers, positionSystem);
  const position = positions.find(
    ({ system, index }) => system === positionSystem && index === positionIndex,
  );
  return { tuning, study, positions, position };
}

export const useSetup = create<Setup>(() => derive());

const refresh = () => useSetup.setState(derive);
watchSettings(['keyName', 'scaleId', 'instrumentId', 'tuningId', 'positionSystem', 'positionIndex'], refresh);
useCustomTunings.subscribe(refresh);

/** Index 0 shows the whole neck with that system's brackets. */
export const choosePosition = ({ system, index }: { system: PositionSystem | null; index: number }) =>
  changeSettings({ positionSystem: system, positionIndex: index });
