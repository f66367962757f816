/** Note names. They are computed as tonal writes them (Bb, F##) and shown as musicians do (B♭, F♯♯). */
import { get as readNote, transpose } from '@tonaljs/note';

import { readDegree } from '@/data/scales';
import type { StringPitch } from '@/data/tunings';
import { plainText } from '@/lib/typedText';

export const formatNote = (note: string): string => note.replace(/#/g, '♯').replace(/b/g, '♭');

/** A typed note in the form that tonal reads: " b♭ 2" becomes "Bb2", and "E♮２" "E2". */
export function tidyNote(typed: string): string {
  const text = plainText(typed)
    .replace(/ /g, '')
    .toLowerCase()
    .replace(/^(.)♮/, '$1')
    .replace(/♯/g, '#')
    .replace(/♭/g, 'b');
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export const signsFor = (shift: number): string => (shift < 0 ? 'b' : '#').repeat(Math.abs(shift));

/** The interval from the root to a degree: b3 is a minor third, #4 an augmented fourth. */
export function intervalOf(degree: string): { number: number; quality: string } {
  const { number, shift } = readDegree(degree);
  const qualities = [1, 4, 5].includes(number % 7) ? ['dd', 'd', 'P', 'A', 'AA'] : ['d', 'm', 'M', 'A', 'AA'];
  return { number, quality: qualities[shift + 2] };
}

export function noteOnDegree(root: string, degree: string): string {
  const { number, quality } = intervalOf(degree);
  return transpose(root, `${number}${quality}`);
}

/** The octave belongs to the letter, so MIDI 59 is B3 but also C♭4. */
export const octaveOf = (note: string, midi: number): number =>
  Math.floor((midi - readNote(note).alt) / 12) - 1;

const spellPitch = ({ letter, accidental, octave }: StringPitch) =>
  `${letter}${signsFor(accidental)}${octave}`;

export const pitchName = (pitch: StringPitch): string => formatNote(spellPitch(pitch));

export const pitchMidi = (pitch: StringPitch): number => readNote(spellPitch(pitch)).height;

export const frequencyOf = (midi: number): number => 440 * 2 ** ((midi - 69) / 12);

export const writeFormula = (degrees: string[]): string => degrees.join('–');
