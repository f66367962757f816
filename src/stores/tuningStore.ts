/** The user's own tunings. */
import { instrumentById } from '@/data/instruments';
import type { Tuning } from '@/data/tunings';
import { changeWhere, removeById } from '@/repositories/records';
import { tuningsFormat } from '@/repositories/tuningsFormat';

import { chooseTuning } from './instrument';
import { presetRecords } from './presetStore';
import { createRecordStore } from './recordStore';
import { editSettings } from './settingsStore';

type TuningFields = Pick<Tuning, 'name' | 'strings'>;

export const tuningRecords = createRecordStore(tuningsFormat);
export const useCustomTunings = tuningRecords.useItems;

/** Saves it and chooses it. False if there is no room. */
export function createTuning(instrumentId: string, fields: TuningFields): boolean {
  const tuning = tuningRecords.add({ ...fields, instrumentId, builtIn: false });
  if (tuning) chooseTuning(tuning);
  return tuning !== undefined;
}

export const editTuning = (id: string, fields: Partial<TuningFields>) =>
  tuningRecords.edit(changeWhere('id', id, fields));

/**
 * One write decides it, since a reference to a tuning that is gone already means the instrument's default.
 * Only once that write has worked are the references rewritten to say so.
 */
export function deleteTuning({ id, instrumentId }: Tuning): Promise<void> {
  const fallback = { tuningId: instrumentById(instrumentId).defaultTuningId };
  return tuningRecords.edit(removeById(id), () => {
    void presetRecords.edit(changeWhere('tuningId', id, fallback));
    editSettings(({ tuningId }) => (tuningId === id ? fallback : {}));
  });
}
