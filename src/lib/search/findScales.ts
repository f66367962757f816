/** Finds the scales that a player means by some text, best first. */
import { uniqBy } from 'es-toolkit/array/uniqBy';

import { LIMITS } from '@/constants/limits';
import { byFame, SCALES, scaleById, type Scale } from '@/data/scales';
import { formatNote } from '@/lib/theory/notes';
import { plainText } from '@/lib/typedText';

import { matchChord } from './chords';
import { matchFormula } from './formulas';
import { matchNames, meantWords, type Hit } from './names';
import { readingsOf, wordsOf, type Reading } from './query';

export interface ScaleMatch {
  scale: Scale;
  /** The key that was typed with it, one of `KEYS`. */
  keyName?: string;
  /** The other name that matched, where that matched better than its own. */
  otherName?: string;
  /** The chord that was typed, which it is played over. */
  chord?: string;
}

const MAJOR_AND_MINOR = ['major', 'natural-minor'].map(scaleById);

function matchWords(words: string[]): Hit[] {
  const byFormula = matchFormula(words);
  return byFormula.length > 0 ? byFormula : matchNames(words);
}

function matchesFor({ keyName, quality, words }: Reading): ScaleMatch[] {
  if (words.length === 0 && !quality)
    return (keyName ? MAJOR_AND_MINOR : SCALES).map((scale) => ({ scale, keyName }));
  const over = quality && matchChord(quality);
  const hits =
    over && words.length === 0
      ? over
      : matchWords(words).filter(({ scale }) => over?.some((hit) => hit.scale === scale) ?? true);
  const chord = quality && formatNote(keyName ?? '') + quality.symbol;
  return hits
    .sort((a, b) => a.rank - b.rank || byFame(a.scale, b.scale))
    .map(({ scale, otherName }) => ({ scale, keyName, otherName, chord }));
}

/** With no query, the whole library in its own order. Past the limit of length, nothing. */
export function findScales(query: string): ScaleMatch[] {
  if (query.length > LIMITS.searchLength.max) return [];
  const text = plainText(query);
  if (text && wordsOf(text).length === 0) return [];
  const matches: ScaleMatch[] = [];
  for (const reading of readingsOf(text)) {
    const words = meantWords(reading.words);
    matches.push(...matchesFor({ ...reading, words }));
    // A key by itself may also be the first letter of a name, so that reading is listed after it.
    const isBareKey = reading.keyName && !reading.quality && words.length === 0;
    if (matches.length > 0 && !isBareKey) break;
  }
  return uniqBy(matches, ({ scale }) => scale);
}
