/** The chords that have names. */
import { semitonesOf } from '@/data/scales';
import { wrap } from '@/lib/numbers';

export interface Quality {
  degreeNames: string[];
  /** Semitones from the root. */
  intervals: number[];
  /** What follows the root in the full name. */
  name: string;
  /** What follows the root in the short name. */
  symbol: string;
  /** What follows the numeral. */
  sign: string;
}

function quality(formula: string, sign: string, symbol: string, name = symbol): Quality {
  const degreeNames = formula.split(' ');
  return { degreeNames, intervals: degreeNames.map(semitonesOf), name, symbol, sign };
}

/** The triads whose inversions are named with a slash. */
export const INVERTIBLE = [
  quality('1 3 5', '', '', ' major'),
  quality('1 b3 5', '', 'm', ' minor'),
  quality('1 b3 b5', '°', '°', ' diminished'),
];

/** Every triad, in the order of preference for a scale's tonic chord. */
export const TRIADS = [
  ...INVERTIBLE,
  quality('1 3 #5', '+', '+', ' augmented'),
  quality('1 4 5', 'sus4', 'sus4', ' sus4'),
  quality('1 2 5', 'sus2', 'sus2', ' sus2'),
];

const SEVENTHS = [
  quality('1 3 5 7', 'maj7', 'maj7'),
  quality('1 3 5 b7', '7', '7'),
  quality('1 b3 5 b7', '7', 'm7'),
  quality('1 b3 b5 b7', 'ø7', 'm7♭5'),
  quality('1 b3 b5 bb7', '°7', 'dim7'),
  quality('1 b3 5 7', 'Maj7', 'mMaj7'),
  quality('1 3 #5 7', '+maj7', 'maj7♯5'),
  quality('1 3 #5 b7', '+7', '7♯5'),
  quality('1 3 b5 b7', '7♭5', '7♭5'),
];

const BY_INTERVALS = new Map([...TRIADS, ...SEVENTHS].map((known) => [known.intervals.join(), known]));

/** The quality of a stack, given root first. */
export const qualityOf = (pitchClasses: number[]): Quality | undefined =>
  BY_INTERVALS.get(pitchClasses.map((pitch) => wrap(pitch - pitchClasses[0], 12)).join());
