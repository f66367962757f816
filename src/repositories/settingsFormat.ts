/** The `settings` key. */
import * as z from 'zod/mini';

import { INSTRUMENTS } from '@/data/instruments';
import { KEYS } from '@/data/keys';
import { SCALES } from '@/data/scales';
import { LABEL_MODES } from '@/lib/theory/labels';
import { tidyNote } from '@/lib/theory/notes';

import { renumberOldBox } from './boxNumbers';
import { oneOf } from './fields';
import { neckFields } from './neckFields';
import { practiceFields } from './practiceFields';
import type { StoredFormat } from './storedJson';

/** What is on the neck, and how it is labelled. */
export const setupFields = {
  keyName: z.catch(z.pipe(z.string().check(z.overwrite(tidyNote)), z.enum(KEYS)), KEYS[0]),
  scaleId: oneOf(SCALES.map(({ id }) => id)),
  instrumentId: oneOf(INSTRUMENTS.map(({ id }) => id)),
  tuningId: z.catch(z.string(), INSTRUMENTS[0].defaultTuningId),
  labelMode: oneOf(LABEL_MODES),
};

const settings = z.object({
  ...setupFields,
  /** By instrument, the tuning that it had when it was put down. */
  lastTunings: z.catch(z.record(z.string(), z.catch(z.optional(z.string()), undefined)), {}),
  ...neckFields,
  ...practiceFields,
});

export type Settings = z.infer<typeof settings>;

/** As it is stored, with whatever this version cannot read. */
export type StoredSettings = Record<string, unknown>;

export const settingsFormat: StoredFormat<StoredSettings, Settings> = {
  key: 'settings',
  empty: {},
  isRaw: (json): json is StoredSettings => typeof json === 'object' && !Array.isArray(json),
  upgrade: renumberOldBox,
  decode: (stored) => settings.parse(stored),
};
