/** The settings of everything that plays: positions, the metronome and drills. */
import * as z from 'zod/mini';

import { LIMITS, PER_BEAT } from '@/constants/limits';
import { DRILL_TYPES } from '@/lib/practice/drills';
import { BEAT_LEVELS } from '@/lib/rhythm/beatLevels';
import { CLICK_SOUNDS } from '@/lib/sound/sound';

import { flag, oneOf, whole } from './fields';

export const practiceFields = {
  playBpm: whole(LIMITS.bpm, 100),
  playRepeat: flag(false),
  playFromRoot: flag(false),
  playDrone: flag(false),
  playClick: flag(false),
  keepAwake: flag(true),
  keepAwakeOnNeck: flag(false),
  volume: z.catch(z.number().check(z.gte(0), z.lte(1)), 0.8),

  metronomeBpm: whole(LIMITS.bpm, 120),
  metronomeSound: oneOf(CLICK_SOUNDS),
  beatsPerBar: whole(LIMITS.beatsPerBar, 4),
  accent: flag(true),
  beatLevels: z.catch(z.array(z.catch(z.enum(BEAT_LEVELS), 'normal')), []),
  clicksPerBeat: whole(LIMITS.perBeat, 1),
  swing: whole(LIMITS.swing, LIMITS.swing.min),
  trainerOn: flag(false),
  trainerStep: whole(LIMITS.rampStep, 5),
  trainerBars: whole(LIMITS.rampBars, 4),
  trainerTarget: whole(LIMITS.bpm, 160),
  silenceOn: flag(false),
  silencePlay: whole(LIMITS.silentBars, 2),
  silenceRest: whole(LIMITS.silentBars, 2),
  lightDelayMs: whole(LIMITS.lightDelayMs, 0),

  drillType: oneOf(DRILL_TYPES),
  drillBpm: whole(LIMITS.bpm, 80),
  /** Null is as many as suit the drill. */
  drillNotesPerBeat: z.catch(z.nullable(z.literal(PER_BEAT)), null),
  drillPlaysNotes: flag(true),
  drillSpeedsUp: flag(false),
  drillStep: whole(LIMITS.rampStep, 5),
  drillTarget: whole(LIMITS.bpm, 120),
};
