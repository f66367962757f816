/** The user's own tunings. */
import { instrumentById } from '@/data/instruments';
import type { Tuning } from '@/data/tunings';
import { changeWhere, removeById } from '@/repositories/records';
import { tuningsFormat } from '@/repositories/tuningsFormat';

import { presetRecords } from './presetStore';
import { createRecordStore } from './recordStore';
import { changeSettings, storedSettings, useSettings } from './settingsStore';

type TuningFields = Pick<Tuning, 'name' | 'strings'>;

export const tuningRecords = createRecordStore(tuningsFormat);
export const useCustomTunings = tuningRecords.useItems;

export const chooseTuning = ({ id, instrumentId }: Pick<Tuning, 'id' | 'instrumentId'>) =>
  changeSettings({ instrumentId, tuningId: id });

export const createTuning = (instrumentId: string, fields: TuningFields) =>
  chooseTuning(tuningRecords.add({ ...fields, instrumentId, builtIn: false }));

export const editTuning = (id: string, fields: TuningFields) =>
  tuningRecords.edit(changeWhere('id', id, fields));

/** The tuning goes last, and only once nothing stored refers to it. */
export async function deleteTuning({ id, instrumentId }: Tuning): Promise<void> {
  const fallback = { tuningId: instrumentById(instrumentId).defaultTuningId };
  if (!(await presetRecords.edit(changeWhere('tuningId', id, fallback)))) return;
  if (useSettings.getState().tuningId === id) changeSettings(fallback);
  if (await storedSettings.sync()) await tuningRecords.edit(removeById(id));
}
