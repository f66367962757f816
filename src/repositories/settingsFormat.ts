/** The `settings` key. Each field is checked alone, and falls back to its default alone. */
import * as z from 'zod/mini';

import { LIMITS, type Range } from '@/constants/limits';
import { INSTRUMENTS } from '@/data/instruments';
import { KEYS } from '@/data/keys';
import { SCALES } from '@/data/scales';
import { SYSTEMS } from '@/lib/positions/position';
import { DRILL_TYPES } from '@/lib/practice/drills';
import { BEAT_LEVELS } from '@/lib/rhythm/beatLevels';
import { CLICK_SOUNDS } from '@/lib/sound/sound';
import { LABEL_MODES, SOLFEGE_MODES } from '@/lib/theory/labels';
import { tidyNote } from '@/lib/theory/notes';

import type { ShelfFormat } from './shelf';

const flag = (fallback: boolean) => z.catch(z.boolean(), fallback);
const whole = ({ min, max }: Range, fallback: number) =>
  z.catch(z.int().check(z.gte(min), z.lte(max)), fallback);
const oneOf = <const Option extends string>(options: readonly Option[]) =>
  z.catch(z.enum(options), options[0]);

/** The part of the settings that a preset holds. */
export const setupFields = {
  keyName: z.catch(z.pipe(z.string().check(z.overwrite(tidyNote)), z.enum(KEYS)), KEYS[0]),
  scaleId: oneOf(SCALES.map(({ id }) => id)),
  instrumentId: oneOf(INSTRUMENTS.map(({ id }) => id)),
  tuningId: z.catch(z.string(), INSTRUMENTS[0].defaultTuningId),
  labelMode: oneOf(LABEL_MODES),
};

const settings = z.object({
  ...setupFields,
  positionSystem: z.catch(z.nullable(z.enum(SYSTEMS)), null),
  /** 0 is the whole neck. */
  positionIndex: whole({ min: 0, max: 7 }, 0),
  playBpm: whole(LIMITS.bpm, 100),

  leftHanded: flag(false),
  keepAwake: flag(true),
  volume: z.catch(z.number().check(z.gte(0), z.lte(1)), 0.8),
  fretCount: whole(LIMITS.frets, 24),
  solfegeMode: oneOf(SOLFEGE_MODES),

  metronomeBpm: whole(LIMITS.bpm, 120),
  metronomeSound: oneOf(CLICK_SOUNDS),
  beatsPerBar: whole(LIMITS.beatsPerBar, 4),
  accent: flag(true),
  beatLevels: z.catch(z.array(z.catch(z.enum(BEAT_LEVELS), 'normal')), []),
  clicksPerBeat: whole(LIMITS.perBeat, 1),
  trainerOn: flag(false),
  trainerStep: whole(LIMITS.trainerStep, 5),
  trainerBars: whole(LIMITS.trainerBars, 4),
  trainerTarget: whole(LIMITS.bpm, 160),
  silenceOn: flag(false),
  silencePlay: whole(LIMITS.silentBars, 2),
  silenceRest: whole(LIMITS.silentBars, 2),
  lightDelayMs: whole(LIMITS.lightDelayMs, 0),

  drillType: oneOf(DRILL_TYPES),
  drillBpm: whole(LIMITS.bpm, 80),
  drillNotesPerBeat: whole(LIMITS.perBeat, 2),
  drillPlaysNotes: flag(true),
});

export type Settings = z.infer<typeof settings>;

export const settingsFormat: ShelfFormat<object, Settings> = {
  key: 'settings',
  empty: {},
  isRaw: (json): json is object => typeof json === 'object' && !Array.isArray(json),
  decode: (stored) => settings.parse(stored),
};
