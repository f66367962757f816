/** Matches typed degrees against the scales' formulas. */
import { SCALES, semitonesOf } from '@/data/scales';

import type { Hit } from './names';

/** Degrees, with R for the root. The last may be only a sign so far. */
const FORMULA = /^(r|(bb?|#)?[1-7])+[b#]*$/;

/** The same for any spelling or order of some degrees, with the root or without. */
const pitchSet = (degrees: string[]) =>
  degrees.reduce((bits, degree) => bits | (1 << semitonesOf(degree)), 1);

const FORMULAS = SCALES.map((scale) => ({
  scale,
  pitches: pitchSet(scale.degreeNames),
  text: ` ${scale.degreeNames.join(' ')}`,
}));

/** The scale with just these notes, then those with them in a row, then any that has them. */
export function matchFormula(words: string[]): Hit[] {
  const typed = words.join('');
  if (!FORMULA.test(typed) || !/\d/.test(typed)) return [];
  const degrees = typed.replace(/r/g, '1').match(/[b#]*\d/g)!;
  const wanted = pitchSet(degrees);
  const run = ` ${degrees.join(' ')}`;
  return FORMULAS.filter(
    ({ scale, pitches }) =>
      pitches === wanted || degrees.every((degree) => scale.degreeNames.includes(degree)),
  ).map(({ scale, pitches, text }) => ({ scale, rank: pitches === wanted ? 0 : text.includes(run) ? 1 : 2 }));
}
