/** Which instrument and tuning are in use. An instrument that is put down remembers its tuning. */
import { isPlainObject } from 'es-toolkit/predicate/isPlainObject';

import { instrumentById } from '@/data/instruments';
import type { Tuning } from '@/data/tunings';

import { editSettings, type Settings, type SettingsEdit } from './settingsStore';

/** An edit that makes this change, noting the tuning of the instrument that it leaves. */
export const switchingTo =
  (change: Partial<Settings> & Pick<Settings, 'instrumentId' | 'tuningId'>): SettingsEdit =>
  ({ instrumentId, tuningId }, { lastTunings }) =>
    instrumentId === change.instrumentId
      ? change
      : {
          ...change,
          lastTunings: { ...(isPlainObject(lastTunings) && lastTunings), [instrumentId]: tuningId },
        };

export const chooseTuning = ({ id, instrumentId }: Pick<Tuning, 'id' | 'instrumentId'>) =>
  editSettings(switchingTo({ instrumentId, tuningId: id }));

export const chooseInstrument = (instrumentId: string) =>
  editSettings((settings, stored) => {
    if (instrumentId === settings.instrumentId) return {};
    const tuningId = settings.lastTunings[instrumentId] ?? instrumentById(instrumentId).defaultTuningId;
    return switchingTo({ instrumentId, tuningId })(settings, stored);
  });
