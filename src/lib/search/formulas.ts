/** Matches typed degrees, or semitones from 0, against the scales' formulas. */
import { SCALES, semitonesOf, type Scale } from '@/data/scales';
import { holds, pitchSet } from '@/lib/theory/pitchSet';

import type { Hit } from './names';

/** Degrees, with R for the root. The last may be only a sign so far. */
const DEGREES = /^(r|(bb?|#)?[1-7])+[b#]*$/;
const OCTAVE = 12;

const FORMULAS = SCALES.map((scale) => ({ scale, pitches: pitchSet(scale.intervals) }));

/** The scale with just these notes, however they are spelled, then those with them in a row, then any that has them. */
function rankScales(
  semitones: number[],
  has: (scale: Scale) => boolean,
  inRow: (scale: Scale) => boolean,
): Hit[] {
  const wanted = pitchSet([0, ...semitones]);
  return FORMULAS.filter(
    ({ scale, pitches }) => pitches === wanted || (holds(pitches, wanted) && has(scale)),
  ).map(({ scale, pitches }) => ({ scale, rank: pitches === wanted ? 0 : inRow(scale) ? 1 : 2 }));
}

function matchSemitones(semitones: number[]): Hit[] {
  if (!semitones.every((next, i) => next <= OCTAVE && (i === 0 || next > semitones[i - 1]))) return [];
  // Steps that reach the octave leave no room for other notes.
  const isPart = !semitones.includes(OCTAVE);
  return rankScales(
    semitones,
    () => isPart,
    ({ intervals }) => semitones.every((next, i) => next === intervals[i]),
  );
}

export function matchFormula(words: string[]): Hit[] {
  if (words[0] === '0') return matchSemitones(words.map(Number));
  const typed = words.join('');
  if (!DEGREES.test(typed) || !/\d/.test(typed)) return [];
  const degrees = typed.replace(/r/g, '1').match(/[b#]*\d/g)!;
  const run = ` ${degrees.join(' ')}`;
  return rankScales(
    degrees.map(semitonesOf),
    ({ degreeNames }) => degrees.every((degree) => degreeNames.includes(degree)),
    ({ degreeNames }) => ` ${degreeNames.join(' ')}`.includes(run),
  );
}
