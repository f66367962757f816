/** Harmonises a scale by stacking every other note. A stack is named by its semitones. */
import { get as readNote, simplify } from '@tonaljs/note';
import { range } from 'es-toolkit/math/range';

import { MAJOR_STEPS } from '@/data/scales';
import { wrap } from '@/lib/numbers';

import { formatNote, noteOnDegree, signsFor, writeFormula } from './notes';
import type { SpelledScale } from './spelling';

export interface Chord {
  degree: number;
  numeral: string;
  name: string;
  tones: string[];
  formula: string;
  /** The scale degree of each tone, from 1. */
  toneDegrees: number[];
}

/** Semitones above the root → formula, what follows the root in the name, what follows the numeral. */
const QUALITIES: Record<string, [formula: string, name: string, sign: string]> = {
  '0 4 7': ['1 3 5', ' major', ''],
  '0 3 7': ['1 b3 5', ' minor', ''],
  '0 3 6': ['1 b3 b5', ' diminished', '°'],
  '0 4 8': ['1 3 #5', ' augmented', '+'],
  '0 2 7': ['1 2 5', ' sus2', 'sus2'],
  '0 5 7': ['1 4 5', ' sus4', 'sus4'],
  '0 4 7 11': ['1 3 5 7', 'maj7', 'maj7'],
  '0 4 7 10': ['1 3 5 b7', '7', '7'],
  '0 3 7 10': ['1 b3 5 b7', 'm7', '7'],
  '0 3 6 10': ['1 b3 b5 b7', 'm7♭5', 'ø7'],
  '0 3 6 9': ['1 b3 b5 bb7', 'dim7', '°7'],
  '0 3 7 11': ['1 b3 5 7', 'mMaj7', 'Maj7'],
  '0 4 8 11': ['1 3 #5 7', 'maj7♯5', '+maj7'],
  '0 4 8 10': ['1 3 #5 b7', '7♯5', '+7'],
  '0 4 6 10': ['1 3 b5 b7', '7♭5', '7♭5'],
};

const NUMERALS = 'I II III IV V VI VII VIII IX X XI XII'.split(' ');

/** The degree that a tone is above a root, by its letter and its pitch. */
function degreeAbove(root: string, tone: string): string {
  const [from, to] = [readNote(root), readNote(tone)];
  const letters = wrap(to.step - from.step, 7);
  const shift = wrap(to.chroma - from.chroma - MAJOR_STEPS[letters] + 6, 12) - 6;
  return `${signsFor(shift)}${letters + 1}`;
}

/** Nobody writes a triple accidental, so B♯ augmented is spelled from C. */
function spellFromRoot(root: string, formula: string): string[] {
  const from = (note: string) => formula.split(' ').map((degree) => noteOnDegree(note, degree));
  const tones = from(root);
  return tones.some((tone) => Math.abs(readNote(tone).alt) > 2) ? from(simplify(root)) : tones;
}

function stackOn({ scale, notes }: SpelledScale, index: number, size: number): Chord {
  const members = range(size).map((place) => (index + 2 * place) % notes.length);
  const semitones = members.map((member) => wrap(scale.intervals[member] - scale.intervals[index], 12));
  const [knownFormula, knownName, sign = ''] = QUALITIES[semitones.join(' ')] ?? [];
  const tones =
    knownFormula && notes.length !== 7
      ? spellFromRoot(notes[index], knownFormula)
      : members.map((member) => notes[member]);
  const formula = writeFormula(tones.map((tone) => degreeAbove(tones[0], tone)));
  return {
    degree: index + 1,
    numeral: (semitones[1] === 3 ? NUMERALS[index].toLowerCase() : NUMERALS[index]) + sign,
    name: formatNote(tones[0]) + (knownName ?? ` ${formula}`),
    tones: tones.map(formatNote),
    formula,
    toneDegrees: members.map((member) => member + 1),
  };
}

export function harmonise(spelled: SpelledScale): { triads: Chord[]; sevenths: Chord[] } {
  const stacks = (size: number) => spelled.notes.map((_, index) => stackOn(spelled, index, size));
  return { triads: stacks(3), sevenths: spelled.notes.length === 7 ? stacks(4) : [] };
}
