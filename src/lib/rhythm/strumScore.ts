/** A strummed chord as a score: one long beat, in which the strings are struck in turn and ring together. */
import type { Spot } from '@/lib/positions/position';
import { SEAM_SILENCE } from '@/lib/sound/sound';

import type { PlannedScore } from './score';

/** In seconds. */
const RING = 2;
const STRING_GAP = 0.05;

export function strumScore(spots: Spot[]): PlannedScore<Spot[]> {
  const sounds = [...spots]
    .sort((a, b) => b.string - a.string)
    .map(({ midi }, i) => ({ kind: 'note' as const, midi, when: i * STRING_GAP }))
    .map((note) => ({ ...note, duration: RING - note.when - SEAM_SILENCE }));
  return {
    beatAt: (beat) => (beat === 0 ? { bpm: 60 / RING, parts: 1, sounds } : undefined),
    cueAt: () => ({ kind: 'run' }),
    changedAt: (_, next) => strumScore(next),
  };
}
