/** What the scores that play notes on the neck share. */
import { range } from 'es-toolkit/math/range';

import type { Spot } from '@/lib/positions/position';
import { SEAM_SILENCE, type Sound } from '@/lib/sound/sound';

import { secondsPerBeat } from './score';

/** Seconds that a note rings when nothing follows it. */
export const NOTE_RING = 1.2;

export interface Pace {
  bpm: number;
  notesPerBeat: number;
}

export const noteGap = ({ bpm, notesPerBeat }: Pace) => secondsPerBeat(bpm) / notesPerBeat;

export function notesOnBeat(pace: Pace, spotOn: (part: number) => Spot | undefined): Sound[] {
  const gap = noteGap(pace);
  const duration = Math.min(NOTE_RING, gap - SEAM_SILENCE);
  return range(pace.notesPerBeat).flatMap((part) => {
    const spot = spotOn(part);
    return spot ? [{ kind: 'note' as const, midi: spot.midi, when: part * gap, duration }] : [];
  });
}
