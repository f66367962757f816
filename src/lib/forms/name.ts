/** The rules for a name that a user types. Apart from spaces at its ends, it is kept as typed. */
import * as z from 'zod/mini';

import { LIMITS } from '@/constants/limits';

const MAX_LENGTH = LIMITS.nameLength.max;

const comparable = (name: string) => name.trim().normalize().toLowerCase();

export const nameField = (taken: string[] = []) =>
  z.string().check(
    z.trim(),
    z.minLength(LIMITS.nameLength.min, 'Enter a name'),
    // Counted in characters, so that an emoji is not two.
    z.refine((name) => Array.from(name).length <= MAX_LENGTH, `Use ${MAX_LENGTH} characters or fewer`),
    z.refine((name) => !taken.map(comparable).includes(comparable(name)), 'That name is already in use'),
  );
