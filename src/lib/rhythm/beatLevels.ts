/**
 * How strong each beat of the bar is. The first beat's accent is stored once, as `accent`, and its entry in
 * `beatLevels` says only whether it is silent. Read the two through `levelsOf`.
 */
import { range } from 'es-toolkit/math/range';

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

/** The fields that give one beat this level. The other beats' entries stay as they are, even unknown ones. */
export function withLevel({ beatLevels }: { beatLevels?: unknown }, beat: number, level: BeatLevel) {
  const before: BeatLevel[] = Array.isArray(beatLevels) ? beatLevels : [];
  const levels = range(Math.max(before.length, beat + 1)).map((i) =>
    i < before.length ? before[i] : 'normal',
  );
  levels[beat] = beat === 0 && level === 'accent' ? 'normal' : level;
  return { beatLevels: levels, ...(beat === 0 && { accent: level === 'accent' }) };
}

export const levelAfter = (level: BeatLevel): BeatLevel =>
  BEAT_LEVELS[(BEAT_LEVELS.indexOf(level) + 1) % BEAT_LEVELS.length];
