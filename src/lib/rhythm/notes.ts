/** What the scores that play notes on the neck share. */
import { range } from 'es-toolkit/math/range';

import type { Spot } from '@/lib/positions/position';
import { SEAM_SILENCE, type ClickSound, type Sound } from '@/lib/sound/sound';

import type { BeatLevel } from './beatLevels';
import { lateness, partTime, secondsPerBeat, type Beat } from './score';

/** Seconds that a note rings when nothing follows it. */
export const NOTE_RING = 1.2;

export interface Pace {
  bpm: number;
  notesPerBeat: number;
  swing?: number;
}

/** The metronome's bar and sound. */
export interface Click {
  /** One for each beat of the bar. */
  levels: BeatLevel[];
  sound: ClickSound;
}

/** Seconds from one straight note to the next. */
export const noteGap = ({ bpm, notesPerBeat }: Pace) => secondsPerBeat(bpm) / notesPerBeat;

/** Which note is sounding this many beats in. */
export function noteAt({ notesPerBeat, swing }: Pace, beats: number): number {
  const note = Math.floor(beats * notesPerBeat);
  return beats * notesPerBeat < note + lateness(note, notesPerBeat, swing) ? note - 1 : note;
}

/** A beat of notes, each ringing until the next, over the sounds that fall on the beat. */
export function beatOfNotes(pace: Pace, under: Sound[], spotOn: (part: number) => Spot | undefined): Beat {
  const { bpm, notesPerBeat: parts, swing } = pace;
  const notes = range(parts).flatMap((part): Sound[] => {
    const spot = spotOn(part);
    if (!spot) return [];
    // Not a difference of times, whose rounding would make notes of one length differ.
    const length = 1 + lateness(part + 1, parts, swing) - lateness(part, parts, swing);
    const duration = Math.min(NOTE_RING, length * noteGap(pace) - SEAM_SILENCE);
    return [{ kind: 'note', midi: spot.midi, when: partTime({ bpm, parts, swing }, part), duration }];
  });
  return { bpm, parts, swing, sounds: [...under, ...notes] };
}

/** A count-in clicks every beat, and marks a first beat that the bar leaves silent. */
export function clickOn({ levels, sound }: Click, beatInBar: number, countIn: boolean): Sound[] {
  const level = levels[beatInBar];
  if (level === 'silent' && !countIn) return [];
  return [
    { kind: 'click', sound, accent: level === 'silent' ? beatInBar === 0 : level === 'accent', when: 0 },
  ];
}
