/** Kinds of stored field. Each is checked alone, and falls back to its default alone. */
import * as z from 'zod/mini';

import type { Range } from '@/constants/limits';

export const flag = (fallback: boolean) => z.catch(z.boolean(), fallback);
export const whole = ({ min, max }: Range, fallback: number) =>
  z.catch(z.int().check(z.gte(min), z.lte(max)), fallback);
export const oneOf = <const Option extends string>(options: readonly Option[]) =>
  z.catch(z.enum(options), options[0]);
