/** The `tunings` key: the user's own tunings. One without a pitch for each string is kept but not shown. */
import * as z from 'zod/mini';

import { INSTRUMENTS } from '@/data/instruments';
import type { Tuning } from '@/data/tunings';
import { stringPitch } from '@/lib/forms/tuningForm';

import { createdAtField, recordsFormat, storedName } from './records';

const tuning = z
  .object({
    id: z.string(),
    name: storedName,
    instrumentId: z.string(),
    strings: z.array(stringPitch),
    builtIn: z.catch(z.literal(false), false),
    createdAt: createdAtField,
  })
  .check(
    z.refine(({ instrumentId, strings }) =>
      INSTRUMENTS.some(({ id, stringCount }) => id === instrumentId && stringCount === strings.length),
    ),
  );

export const tuningsFormat = recordsFormat<Tuning>('tunings', 500, tuning);
