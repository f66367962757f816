/** The rules for a name that a user types. Apart from spaces at its ends, it is kept as typed. */
import * as z from 'zod/mini';

import { LIMITS } from '@/constants/limits';
import { plainText } from '@/lib/typedText';

const MAX_LENGTH = LIMITS.nameLength.max;

/** Two names that read alike are the same name. */
const comparable = (name: string) => plainText(name).toLowerCase();

/** Counted in characters, so that an emoji is not two. */
const lengthOf = (name: string) => Array.from(name).length;

export const isBlank = (name: string): boolean => plainText(name) === '';

export function nameField(taken: string[] = []) {
  const names = new Set(taken.map(comparable));
  return z.string().check(
    z.trim(),
    z.overwrite((name) => (isBlank(name) ? '' : name)),
    z.minLength(LIMITS.nameLength.min, 'Enter a name'),
    z.refine((name) => lengthOf(name) <= MAX_LENGTH, `Use ${MAX_LENGTH} characters or fewer`),
    z.refine((name) => !names.has(comparable(name)), 'That name is already in use'),
  );
}

/** `wanted`, or the first of "wanted 2", "wanted 3" … that is not taken, shortened to fit. */
export function unusedName(wanted: string, taken: string[]): string {
  const names = new Set(taken.map(comparable));
  for (let number = 1; ; number++) {
    const ending = number === 1 ? '' : ` ${number}`;
    const name =
      Array.from(wanted)
        .slice(0, MAX_LENGTH - ending.length)
        .join('') + ending;
    if (!names.has(comparable(name))) return name;
  }
}
