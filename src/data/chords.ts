/** The chords that have names. */
import { semitonesOf } from './scales';

/** One chord a line: id | formula | after a numeral | after the root, short | and in full, where that differs. */
const STACKS = `
  | 1 3 5 | | | major
  m | 1 b3 5 | | m | minor
  dim | 1 b3 b5 | ° | ° | diminished
  aug | 1 3 #5 | + | + | augmented
  sus2 | 1 2 5 | sus2 | sus2 | sus2
  sus4 | 1 4 5 | sus4 | sus4 | sus4
  maj7 | 1 3 5 7 | maj7 | maj7
  7 | 1 3 5 b7 | 7 | 7
  m7 | 1 b3 5 b7 | 7 | m7
  m7b5 | 1 b3 b5 b7 | ø7 | m7♭5
  dim7 | 1 b3 b5 bb7 | °7 | dim7
  mMaj7 | 1 b3 5 7 | Maj7 | mMaj7
  maj7#5 | 1 3 #5 7 | +maj7 | maj7♯5
  7#5 | 1 3 #5 b7 | +7 | 7♯5
  7b5 | 1 3 b5 b7 | 7♭5 | 7♭5`;

/** Scales are played over these too, but a stack is never named after one. An altered chord is held as 7♯5. */
const OTHERS = `
  6 | 1 3 5 6 | 6 | 6
  m6 | 1 b3 5 6 | 6 | m6
  7sus4 | 1 4 5 b7 | 7sus4 | 7sus4
  7b9 | 1 3 5 b7 b9 | 7♭9 | 7♭9
  7#9 | 1 3 5 b7 #9 | 7♯9 | 7♯9
  7#11 | 1 3 5 b7 #11 | 7♯11 | 7♯11
  maj7#11 | 1 3 5 7 #11 | maj7♯11 | maj7♯11
  7alt | 1 3 #5 b7 | 7alt | 7alt`;

export interface Quality {
  /** The symbol as it is typed: m7b5. A major triad's is empty. Users' settings refer to it. */
  id: string;
  degreeNames: string[];
  /** Semitones from the root, within the octave. */
  intervals: number[];
  /** What follows the numeral. */
  sign: string;
  /** What follows the root in the short name. */
  symbol: string;
  /** What follows the root in the full name. */
  name: string;
  /** Whether a stack with its intervals is called by it. */
  namesStack: boolean;
}

const readQualities = (lines: string, namesStack: boolean): Quality[] =>
  lines
    .trim()
    .split('\n')
    .map((line) => {
      const [id, formula, sign, symbol, word] = line.split('|').map((column) => column.trim());
      const degreeNames = formula.split(' ');
      const name = word ? ` ${word}` : symbol;
      return { id, degreeNames, intervals: degreeNames.map(semitonesOf), sign, symbol, name, namesStack };
    });

export const QUALITIES = [...readQualities(STACKS, true), ...readQualities(OTHERS, false)];

export const qualityById = (id: string): Quality => QUALITIES.find((quality) => quality.id === id)!;

/** A chord as the scale table writes it: `5:7` is the 7 chord on degree 5, and `b3` the major triad on b3. */
export function readChord(id: string): { degree: string; quality: Quality } {
  const [degree, qualityId = ''] = id.split(':');
  return { degree, quality: qualityById(qualityId) };
}

/** What `blues` stands for in the scale table. */
export const BLUES = ['1:7', '4:7', '5:7'];
