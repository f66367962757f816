/** Harmonises a scale by stacking every other note. A stack is named by its semitones. */
import { enharmonic, get as readNote } from '@tonaljs/note';
import { range } from 'es-toolkit/math/range';

import { MAJOR_STEPS } from '@/data/scales';
import { wrap } from '@/lib/numbers';

import { INVERTIBLE, qualityOf, TRIADS, type Quality } from './chordQualities';
import { formatNote, noteOnDegree, signsFor, writeFormula } from './notes';
import type { SpelledScale } from './spelling';

export interface Chord {
  degree: number;
  numeral: string;
  name: string;
  /** The short name, such as Am, G7 or B°. A stack with no name has none. */
  symbol?: string;
  /** For a stack with no name, the triad that it inverts, such as Am/C. */
  inversionOf?: string;
  formula: string;
  /** The root first. Each list below has one entry for each tone. */
  tones: string[];
  /** The scale degree of each tone, from 1. */
  toneDegrees: number[];
  pitchClasses: number[];
  /** Counted from the chord's root: 1, b3, 5. */
  degreeNames: string[];
  /** What the chord is called with each tone in the bass: Am, Am/C, Am/E. */
  namesByBass: string[];
}

const NUMERALS = 'I II III IV V VI VII'.split(' ');

/** The degree that a tone is above a root, by its letter and its pitch. */
function degreeAbove(root: string, tone: string): string {
  const [from, to] = [readNote(root), readNote(tone)];
  const letters = wrap(to.step - from.step, 7);
  const shift = wrap(to.chroma - from.chroma - MAJOR_STEPS[letters] + 6, 12) - 6;
  return `${signsFor(shift)}${letters + 1}`;
}

/** A chord's tones from its root, or from the root's twin if only those pass the test. */
function spellChord(root: string, { degreeNames }: Quality, passes: (tones: string[]) => boolean): string[] {
  const from = (note: string) => degreeNames.map((degree) => noteOnDegree(note, degree));
  const tones = from(root);
  if (passes(tones)) return tones;
  const twin = from(enharmonic(root));
  return passes(twin) ? twin : tones;
}

/** So that it is E♭ G B, not D♯ F♯♯ A♯♯. */
const hasNoDoubles = (tones: string[]) => tones.every((tone) => Math.abs(readNote(tone).alt) < 2);

const withEachBass = (name: string, tones: string[]) =>
  tones.map((tone, i) => (i === 0 ? name : `${name}/${formatNote(tone)}`));

/** If the tones invert a triad, its name with each of them in the bass: C E A gives Am/C, Am/E, Am. */
function inversionNames(tones: string[], pitchClasses: number[]): string[] | undefined {
  for (const turn of [1, 2]) {
    const quality = qualityOf([...pitchClasses.slice(turn), ...pitchClasses.slice(0, turn)]);
    if (!quality || !INVERTIBLE.includes(quality)) continue;
    const triad = spellChord(tones[turn], quality, (spelling) => spelling.includes(tones[0]));
    const names = withEachBass(formatNote(triad[0]) + quality.symbol, triad);
    return [...names.slice(-turn), ...names.slice(0, -turn)];
  }
  return undefined;
}

/** With seven notes, numerals count the degrees. Otherwise they follow the formula, so b5 is ♭V. */
function numeralOn({ scale }: SpelledScale, index: number, isMinor: boolean): string {
  const degree = scale.degreeNames.length === 7 ? `${index + 1}` : scale.degreeNames[index];
  const numeral = NUMERALS[Number(degree.slice(-1)) - 1];
  return formatNote(degree.slice(0, -1)) + (isMinor ? numeral.toLowerCase() : numeral);
}

/** `members` are indexes into the scale's notes, the root first. */
function chordOf(spelled: SpelledScale, members: number[]): Chord {
  const { root, scale, notes } = spelled;
  const pitchClasses = members.map((member) => (root + scale.intervals[member]) % 12);
  const quality = qualityOf(pitchClasses);
  const tones =
    quality && notes.length !== 7
      ? spellChord(notes[members[0]], quality, hasNoDoubles)
      : members.map((member) => notes[member]);
  const degreeNames = tones.map((tone) => degreeAbove(tones[0], tone));
  const formula = writeFormula(degreeNames);
  const name = formatNote(tones[0]) + (quality?.name ?? ` ${formula}`);
  const symbol = quality && formatNote(tones[0]) + quality.symbol;
  const inversions = quality ? undefined : inversionNames(tones, pitchClasses);
  const isMinor = wrap(pitchClasses[1] - pitchClasses[0], 12) === 3;
  return {
    degree: members[0] + 1,
    numeral: numeralOn(spelled, members[0], isMinor) + (quality?.sign ?? ''),
    name,
    symbol,
    inversionOf: inversions?.[0],
    formula,
    tones: tones.map(formatNote),
    toneDegrees: members.map((member) => member + 1),
    pitchClasses,
    degreeNames,
    namesByBass: inversions ?? withEachBass(symbol ?? name, tones),
  };
}

const stackOn = (spelled: SpelledScale, index: number, size: number) =>
  chordOf(
    spelled,
    range(size).map((place) => (index + 2 * place) % spelled.notes.length),
  );

export function harmonise(spelled: SpelledScale): { triads: Chord[]; sevenths: Chord[] } {
  const stacks = (size: number) => spelled.notes.map((_, index) => stackOn(spelled, index, size));
  return { triads: stacks(3), sevenths: spelled.notes.length === 7 ? stacks(4) : [] };
}

/** The first triad of a seven-note scale. In other scales, the first common triad that it holds on its root. */
export function tonicChord(spelled: SpelledScale): Chord | undefined {
  const { intervals } = spelled.scale;
  if (intervals.length === 7) return stackOn(spelled, 0, 3);
  const members = TRIADS.map((quality) => quality.intervals.map((step) => intervals.indexOf(step))).find(
    (indexes) => !indexes.includes(-1),
  );
  return members && chordOf(spelled, members);
}
