/** Changes the bar's pattern of accents. Read it with `levelsOf`. */
import { withLevel, type BeatLevel } from '@/lib/rhythm/beatLevels';

import { editSettings } from './settingsStore';

/** For a beat's light, and for the accent switch, which is beat 0. */
export const setBeatLevel = (beat: number, level: BeatLevel) =>
  editSettings((_, stored) => withLevel(stored, beat, level));
