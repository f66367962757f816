/** The settings that say what the neck shows. */
import * as z from 'zod/mini';

import { LIMITS } from '@/constants/limits';
import { CHORD_VIEWS } from '@/lib/neck/chordOver';
import { SYSTEMS } from '@/lib/positions/position';
import { SOLFEGE_MODES } from '@/lib/theory/labels';

import { flag, oneOf, whole } from './fields';

const system = z.catch(z.nullable(z.enum(SYSTEMS)), null);

export const neckFields = {
  positionSystem: system,
  /** The system to go back to, after the open position or a scale that lacks it. */
  keptSystem: system,
  /** 0 is the whole neck. */
  positionIndex: whole({ min: 0, max: 7 }, 0),
  /** The position's place twelve frets higher. */
  positionUpper: flag(false),
  showChord: flag(true),
  /** A scale's id and a chord's, such as "dorian 4:7". In any other scale, its own chord is shown. */
  chordChoice: z.catch(z.nullable(z.string()), null),
  chordView: oneOf(CHORD_VIEWS),
  leftHanded: flag(false),
  fretCount: whole(LIMITS.frets, 24),
  solfegeMode: oneOf(SOLFEGE_MODES),
};
