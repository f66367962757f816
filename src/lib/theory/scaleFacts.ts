/** What a scale's formula says about its sound: the notes that colour it, and the chord that it goes with. */
import { scaleById, semitonesOf, type Scale } from '@/data/scales';

import { formatNote } from './notes';
import type { SpelledScale } from './spelling';

/**
 * Indexes of the notes that give a scale its character. With seven notes, those that differ from major, or
 * from natural minor if the third is flat. Otherwise its blue or passing notes.
 */
export function colorNotes({ degreeNames, addedNotes }: Scale): number[] {
  if (degreeNames.length !== 7) return addedNotes;
  const plain = scaleById(degreeNames[2] === '3' ? 'major' : 'natural-minor').degreeNames;
  return degreeNames.flatMap((degree, i) => (degree === plain[i] ? [] : [i]));
}

/** A scale is played over the first of these whose tones it holds, by pitch. */
const CHORDS = [
  ['7alt', 'b2 #2 3 b5 #5 b7'],
  ['7♭9', 'b2 3 5 b7'],
  ['maj7', '3 5 7'],
  ['7', '3 5 b7'],
  ['m7', 'b3 5 b7'],
  ['mMaj7', 'b3 5 7'],
  ['m7♭5', 'b3 b5 b7'],
  ['m6', 'b3 5 6'],
  ['dim7', 'b3 b5 bb7'],
  ['maj7♯5', '3 #5 7'],
  ['7♯5', '3 #5 b7'],
  ['7♭5', '3 b5 b7'],
  ['6', '3 5 6'],
  ['7sus4', '4 5 b7'],
  ['m7♯5', 'b3 #5 b7'],
  ['m', 'b3 5'],
  ['sus4', '4 5'],
].map(([symbol, formula]) => ({ symbol, intervals: formula.split(' ').map(semitonesOf) }));

/** Such as Dm7. Blue and passing notes are not chord tones, and the chromatic scale suits no chord above another. */
export function chordToPlayOver({ tonic, scale }: SpelledScale): string | undefined {
  if (scale.intervals.length === 12) return undefined;
  const held = scale.intervals.filter((_, i) => !scale.addedNotes.includes(i));
  const chord = CHORDS.find(({ intervals }) => intervals.every((step) => held.includes(step)));
  return chord && formatNote(tonic) + chord.symbol;
}
