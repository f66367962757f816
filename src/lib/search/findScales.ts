/** Finds the scales that a player means by some text, best first. */
import { uniqBy } from 'es-toolkit/array/uniqBy';

import { SCALES, scaleById, type Scale } from '@/data/scales';
import { plainText } from '@/lib/typedText';

import { matchFormula } from './formulas';
import { matchNames, meantWords, type Hit } from './names';
import { readingsOf, wordsOf, type Reading } from './query';

export interface ScaleMatch {
  scale: Scale;
  /** The key that was typed with it, one of `KEYS`. */
  keyName?: string;
  /** The other name that matched, where that matched better than its own. */
  otherName?: string;
}

const MAJOR_AND_MINOR = ['major', 'natural-minor'].map(scaleById);

/** These win a tie, and then the library's order does: "harmonic" is harmonic minor before harmonic major. */
const BEST_KNOWN = [
  ...MAJOR_AND_MINOR,
  ...['minor-pentatonic', 'minor-blues', 'harmonic-minor'].map(scaleById),
];

const scoreOf = ({ rank, scale }: Hit) => rank + (BEST_KNOWN.includes(scale) ? 0 : 0.5);

function matchesFor({ keyName, words }: Reading): ScaleMatch[] {
  if (words.length === 0) return (keyName ? MAJOR_AND_MINOR : SCALES).map((scale) => ({ scale, keyName }));
  const byFormula = matchFormula(words);
  const hits = (byFormula.length > 0 ? byFormula : matchNames(words)).sort((a, b) => scoreOf(a) - scoreOf(b));
  return hits.map(({ scale, otherName }) => ({ scale, keyName, otherName }));
}

/** With no query, the whole library in its own order. */
export function findScales(query: string): ScaleMatch[] {
  const text = plainText(query);
  const typed = wordsOf(text);
  if (typed.length === 0 && text) return [];
  const matches: ScaleMatch[] = [];
  for (const { keyName, words } of readingsOf(typed)) {
    const meant = meantWords(words);
    matches.push(...matchesFor({ keyName, words: meant }));
    // A key by itself may also be the first letter of a name, so that reading is listed after it.
    if (matches.length > 0 && !(keyName && meant.length === 0)) break;
  }
  return uniqBy(matches, ({ scale }) => scale);
}
