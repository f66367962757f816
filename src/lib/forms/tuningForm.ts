/** The rules for a custom tuning: a name, and a typed pitch for each string. */
import { fromMidi, fromMidiSharps } from '@tonaljs/note';
import { clamp } from 'es-toolkit/math/clamp';
import * as z from 'zod/mini';

import { LIMITS } from '@/constants/limits';
import { readPitch, type StringPitch } from '@/data/tunings';
import { formatNote, pitchMidi, pitchName, tidyNote } from '@/lib/theory/notes';

import { nameField } from './name';

const { min, max } = LIMITS.stringMidi;

export const stringPitch = z
  .object({ letter: z.enum([...'ABCDEFG']), accidental: z.literal([-1, 0, 1]), octave: z.int() })
  .check(
    z.refine(
      (pitch) => pitchMidi(pitch) >= min && pitchMidi(pitch) <= max,
      `Use a pitch from ${fromMidi(min)} to ${fromMidi(max)} (MIDI ${min} to ${max})`,
    ),
  );

export const pitchField = z.pipe(
  z.pipe(
    z
      .string()
      .check(
        z.overwrite(tidyNote),
        z.regex(/^[A-G][b#]?-?\d{1,2}$/, 'Type a note and its octave, such as E2 or B♭1'),
      ),
    z.transform(readPitch),
  ),
  stringPitch,
);

export const tuningForm = (takenNames: string[]) =>
  z.object({ name: nameField(takenNames), strings: z.array(pitchField) });

/** A string below the one before it is usually a slip of the octave, but re-entrant tunings have them. */
export function lowerStringNotice(typed: string[], index: number): string | undefined {
  const [before, pitch] = [index - 1, index].map((row) => pitchField.safeParse(typed[row]).data);
  if (!before || !pitch || pitchMidi(pitch) >= pitchMidi(before)) return undefined;
  return `Lower than string ${typed.length - index + 1} (${pitchName(before)}). Check the octave.`;
}

/** The pitch some semitones away, in sharps going up and flats going down. */
export const nudgePitch = (pitch: StringPitch, semitones: number): string =>
  formatNote(
    (semitones > 0 ? fromMidiSharps : fromMidi)(
      clamp(pitchMidi(pitch) + semitones, LIMITS.stringMidi.min, LIMITS.stringMidi.max),
    ),
  );
