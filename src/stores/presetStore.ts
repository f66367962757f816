/** Saved setups. */
import { pick } from 'es-toolkit/object/pick';

import { presetsFormat, type Preset } from '@/repositories/presetsFormat';
import { changeWhere, removeById } from '@/repositories/records';

import { switchingTo } from './instrument';
import { createRecordStore } from './recordStore';
import { editSettings, useSettings, type Settings } from './settingsStore';

export type { Preset };

export const presetRecords = createRecordStore(presetsFormat);

const setupOf = (source: Preset | Settings) =>
  pick(source, ['keyName', 'scaleId', 'instrumentId', 'tuningId', 'labelMode']);

export const saveSetupAs = (name: string) => presetRecords.add({ name, ...setupOf(useSettings.getState()) });

export const applyPreset = (preset: Preset) =>
  editSettings(switchingTo({ ...setupOf(preset), positionSystem: null, positionIndex: 0 }));

export const renamePreset = (id: string, name: string) => presetRecords.edit(changeWhere('id', id, { name }));

export const deletePreset = (id: string) => presetRecords.edit(removeById(id));
