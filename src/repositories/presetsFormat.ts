/** The `presets` key. A preset needs only its id; any other field falls back alone. */
import * as z from 'zod/mini';

import { neckFields } from './neckFields';
import { createdAtField, recordsFormat, storedName } from './records';
import { setupFields } from './settingsFormat';

const { positionSystem, positionIndex, positionUpper } = neckFields;

/** The settings that a preset holds. Without a position, it opens on the whole neck. */
export const presetFields = { ...setupFields, positionSystem, positionIndex, positionUpper };

const preset = z.object({ id: z.string(), name: storedName, ...presetFields, createdAt: createdAtField });

export type Preset = z.infer<typeof preset>;

export const presetsFormat = recordsFormat('presets', 2000, preset);
