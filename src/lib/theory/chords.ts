/** Harmonises a scale by stacking every other note. A stack is named by its semitones. */
import { enharmonic, get as readNote } from '@tonaljs/note';
import { range } from 'es-toolkit/math/range';

import { QUALITIES, qualityById, type Quality } from '@/data/chords';
import { MAJOR_STEPS } from '@/data/scales';
import { wrap } from '@/lib/numbers';

import { formatNote, noteOnDegree, signsFor, writeFormula } from './notes';
import type { SpelledScale } from './spelling';

export interface Chord {
  /** As the scale table writes it, so the same in every key: 1, b3:m, 5:7. A stack with no name is 2:triad or 2:seventh. */
  id: string;
  /** Which note of the scale a stack is on, from 1. For a chord that the scale is played over, its numeral's number. */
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
  pitchClasses: number[];
  /** Counted from the chord's root: 1, b3, 5. */
  degreeNames: string[];
  /** What the chord is called with each tone in the bass: Am, Am/C, Am/E. */
  namesByBass: string[];
}

const NUMERALS = 'I II III IV V VI VII'.split(' ');

const STACKS = new Map(
  QUALITIES.filter(({ namesStack }) => namesStack).map((known) => [known.intervals.join(), known]),
);

/** The triads whose inversions are named with a slash. */
const INVERTIBLE = ['', 'm', 'dim'].map(qualityById);

/** The quality of a stack, given root first. */
const qualityOf = (pitchClasses: number[]) =>
  STACKS.get(pitchClasses.map((pitch) => wrap(pitch - pitchClasses[0], 12)).join());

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

/** A degree as a numeral, in lower case over a minor third: b3 is ♭III or ♭iii. */
function numeralOf(degree: string, [root, second]: number[]): string {
  const numeral = NUMERALS[Number(degree.slice(-1)) - 1];
  return formatNote(degree.slice(0, -1)) + (wrap(second - root, 12) === 3 ? numeral.toLowerCase() : numeral);
}

export const chordId = (degree: string, { id }: { id: string }) => (id ? `${degree}:${id}` : degree);

interface Parts extends Pick<Chord, 'id' | 'degree' | 'tones' | 'degreeNames'> {
  /** The degree that the numeral writes. */
  on: string;
  quality?: Quality;
}

/** `tones` are written as tonal writes them. */
export function chordOf({ id, degree, on, tones, degreeNames, quality }: Parts): Chord {
  const pitchClasses = tones.map((tone) => readNote(tone).chroma);
  const formula = writeFormula(degreeNames);
  const name = formatNote(tones[0]) + (quality?.name ?? ` ${formula}`);
  const symbol = quality && formatNote(tones[0]) + quality.symbol;
  const inversions = quality ? undefined : inversionNames(tones, pitchClasses);
  return {
    id,
    degree,
    numeral: numeralOf(on, pitchClasses) + (quality?.sign ?? ''),
    name,
    symbol,
    inversionOf: inversions?.[0],
    formula,
    tones: tones.map(formatNote),
    pitchClasses,
    degreeNames,
    namesByBass: inversions ?? withEachBass(symbol ?? name, tones),
  };
}

function stackOn(spelled: SpelledScale, index: number, size: number): Chord {
  const { tonic, scale, notes } = spelled;
  const members = range(size).map((step) => (index + 2 * step) % notes.length);
  const quality = qualityOf(members.map((member) => scale.intervals[member]));
  const hasSeven = notes.length === 7;
  const tones =
    quality && !hasSeven
      ? spellChord(notes[index], quality, hasNoDoubles)
      : members.map((member) => notes[member]);
  return chordOf({
    id: chordId(scale.degreeNames[index], quality ?? { id: size === 3 ? 'triad' : 'seventh' }),
    degree: index + 1,
    // With seven notes, numerals count the degrees. Otherwise they follow the root as it is shown.
    on: hasSeven ? `${index + 1}` : degreeAbove(tonic, tones[0]),
    tones,
    degreeNames: tones.map((tone) => degreeAbove(tones[0], tone)),
    quality,
  });
}

export function harmonise(spelled: SpelledScale): { triads: Chord[]; sevenths: Chord[] } {
  const stacks = (size: number) => spelled.notes.map((_, index) => stackOn(spelled, index, size));
  return { triads: stacks(3), sevenths: spelled.notes.length === 7 ? stacks(4) : [] };
}
