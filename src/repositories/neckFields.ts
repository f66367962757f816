/** The settings that say what the neck shows. */
import * as z from 'zod/mini';

import { LIMITS } from '@/constants/limits';
import { SYSTEMS } from '@/lib/positions/position';
import { SOLFEGE_MODES } from '@/lib/theory/labels';

import { flag, oneOf, whole } from './fields';

export const neckFields = {
  positionSystem: z.catch(z.nullable(z.enum(SYSTEMS)), null),
  /** 0 is the whole neck. */
  positionIndex: whole({ min: 0, max: 7 }, 0),
  /** The position's place twelve frets higher. */
  positionUpper: flag(false),
  /** Outlines the tonic chord's shape in the position. */
  showChord: flag(true),
  leftHanded: flag(false),
  fretCount: whole(LIMITS.frets, 24),
  solfegeMode: oneOf(SOLFEGE_MODES),
};
