/** Saved setups. */
import { pick } from 'es-toolkit/object/pick';

import { presetFields, presetsFormat, type Preset } from '@/repositories/presetsFormat';
import { removeById, renameUniquely } from '@/repositories/records';

import { createRecordStore } from './recordStore';
import { useSettings, type Settings } from './settingsStore';

export type { Preset };

export const presetRecords = createRecordStore(presetsFormat);

const FIELDS = Object.keys(presetFields) as (keyof typeof presetFields)[];

/** The settings that a preset stands for. */
export const setupOf = (source: Preset | Settings) => pick(source, FIELDS);

export const renamePreset = (id: string, name: string) => presetRecords.edit(renameUniquely(id, name));

export function saveSetupAs(name: string): Preset | undefined {
  const preset = presetRecords.add({ name, ...setupOf(useSettings.getState()) });
  // The name could not be checked against a list that is unread.
  if (preset && presetRecords.useItems.getState().status === 'unread') void renamePreset(preset.id, name);
  return preset;
}

export const deletePreset = (id: string) => presetRecords.edit(removeById(id));
