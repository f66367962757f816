/** Spells a scale in a key, moving to the key's enharmonic twin when it would need too many accidentals. */
import { enharmonic, fromMidi, fromMidiSharps, get as readNote, pitchClass, simplify } from '@tonaljs/note';
import { range } from 'es-toolkit/math/range';

import { SCALES, type Scale } from '@/data/scales';

import { formatNote, noteOnDegree } from './notes';

export interface SpelledScale {
  /** The key that was asked for. */
  key: string;
  /** The key as it is written: `key` or its twin. */
  tonic: string;
  /** The tonic's pitch class, with C as 0. */
  root: number;
  scale: Scale;
  notes: string[];
}

const MOST_ACCIDENTALS = 7;
const [MAJOR] = SCALES;

const byFormula = (tonic: string, scale: Scale) =>
  scale.degreeNames.map((degree) => noteOnDegree(tonic, degree));

function accidentalsNeeded(tonic: string, scale: Scale): number {
  const degrees = scale.degreeNames;
  if (degrees.length === 7) {
    return byFormula(tonic, scale).reduce((sum, note) => sum + Math.abs(readNote(note).alt), 0);
  }
  const isMinor = degrees.some((degree) => degree[0] === 'b') && !degrees.includes('3');
  return accidentalsNeeded(isMinor ? noteOnDegree(tonic, 'b3') : tonic, MAJOR);
}

/** The key, or its twin if the scale needs too many accidentals and the twin fewer. */
export function writtenTonic(key: string, scale: Scale): string {
  const needed = accidentalsNeeded(key, scale);
  if (needed <= MOST_ACCIDENTALS) return key;
  const twin = enharmonic(key);
  return accidentalsNeeded(twin, scale) < needed ? twin : key;
}

/** Scales without seven notes cannot keep one letter a degree, so they take the easier name. */
function easierName(note: string, tonic: string): string {
  const single = Math.abs(readNote(note).alt) > 1 ? simplify(note) : note;
  return readNote(tonic).alt < 0 && readNote(single).alt > 0 ? enharmonic(single) : single;
}

export function spellScale(key: string, scale: Scale): SpelledScale {
  const tonic = writtenTonic(key, scale);
  const strict = byFormula(tonic, scale);
  const notes = strict.length === 7 ? strict : strict.map((note) => easierName(note, tonic));
  return { key, tonic, root: readNote(tonic).chroma, scale, notes };
}

const [WITH_FLATS, WITH_SHARPS] = [fromMidi, fromMidiSharps].map((name) =>
  range(12).map((pitch) => pitchClass(name(60 + pitch))),
);

/** A name for each pitch class: the scale's own, and outside it flats or sharps as the scale leans. */
export function pitchClassNames({ notes }: SpelledScale): string[] {
  const parsed = notes.map((note) => readNote(note));
  const names = [...(parsed.reduce((sum, note) => sum + note.alt, 0) < 0 ? WITH_FLATS : WITH_SHARPS)];
  for (const note of parsed) names[note.chroma] = note.name;
  return names;
}

/** Scale names that are ordinary words, and so lose their capital after a key: "A minor blues", "A Dorian". */
const COMMON_WORD =
  /^(Major|Minor|Natural|Harmonic|Melodic|Double|Suspended|Dominant|Composite|Altered|Bebop|Whole|Half|Augmented|Tritone|Enigmatic|Chromatic)\b/;

export const scaleTitle = (key: string, scale: Scale): string =>
  `${formatNote(key)} ${scale.name.replace(COMMON_WORD, (word) => word.toLowerCase())}`;

/** In the key as the fretboard writes it: D♯ major is E♭ major. */
export const writtenTitle = (key: string, scale: Scale): string =>
  scaleTitle(writtenTonic(key, scale), scale);

/** Says so when the key is written as its twin. */
export const twinNotice = ({ key, tonic, scale }: SpelledScale): string | undefined =>
  key === tonic ? undefined : `${scaleTitle(key, scale)} is written as ${scaleTitle(tonic, scale)}`;
