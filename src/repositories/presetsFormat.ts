/** The `presets` key. A preset needs only its id; any other field falls back alone. */
import * as z from 'zod/mini';

import { createdAtField, recordsFormat, storedName } from './records';
import { setupFields } from './settingsFormat';

const preset = z.object({ id: z.string(), name: storedName, ...setupFields, createdAt: createdAtField });

export type Preset = z.infer<typeof preset>;

export const presetsFormat = recordsFormat('presets', 2000, preset);
