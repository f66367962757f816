/** How strong each beat of the bar is. The first beat's light and the accent switch are one setting. */
import { range } from 'es-toolkit/math/range';

import { LIMITS } from '@/constants/limits';

export const BEAT_LEVELS = ['accent', 'normal', 'silent'] as const;
export type BeatLevel = (typeof BEAT_LEVELS)[number];

export interface Accents {
  accent: boolean;
  /** Kept for beats beyond the bar too, so that a longer bar gets its pattern back. */
  beatLevels: BeatLevel[];
}

export const levelsOf = ({ accent, beatLevels }: Accents, beats: number): BeatLevel[] =>
  range(beats).map((beat) => {
    const level = beatLevels[beat] ?? 'normal';
    if (beat > 0 || level === 'silent') return level;
    return accent ? 'accent' : 'normal';
  });

export function withLevel(accents: Accents, beat: number, level: BeatLevel): Accents {
  const beatLevels = levelsOf(accents, LIMITS.beatsPerBar.max);
  beatLevels[beat] = level;
  return { accent: beatLevels[0] === 'accent', beatLevels };
}

export const levelAfter = (level: BeatLevel): BeatLevel =>
  BEAT_LEVELS[(BEAT_LEVELS.indexOf(level) + 1) % BEAT_LEVELS.length];
