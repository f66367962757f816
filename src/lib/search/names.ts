/** Matches words against the scales' names and other names. */
import UFuzzy from '@leeoniya/ufuzzy';
import { minBy } from 'es-toolkit/array/minBy';
import { once } from 'es-toolkit/function/once';

import { SCALES, type Scale } from '@/data/scales';

import { wordsOf } from './query';

export interface Hit {
  scale: Scale;
  otherName?: string;
  /** 0 is exact, and higher is looser. */
  rank: number;
}

const NAMES = SCALES.flatMap((scale) => {
  const tags = ` ${scale.family} ${scale.degreeNames.join(' ')}`;
  return [scale.name, ...scale.otherNames].map((name, i) => {
    const words = wordsOf(name);
    return { scale, otherName: i > 0 ? name : undefined, words, joined: words.join(''), tags };
  });
});

const FILLERS =
  'scale scales mode modes raga raag rag maqam guitar the key of on an over for chord play what'.split(' ');
const SHORT_FORMS = new Map([
  ['hw', ['half', 'whole']],
  ['dbl', ['double']],
]);

const KNOWN_WORDS = [
  ...new Set([...NAMES.flatMap(({ scale, words, joined }) => [...words, joined, scale.family]), ...FILLERS]),
];
const KNOWN_TEXT = KNOWN_WORDS.join(' ');

/** Forgives one wrong, missing, extra or swapped letter. It only filters, so `compare` spares it a collator. */
const typos = once(() => new UFuzzy({ intraMode: 1, intraSlice: [0, Infinity], compare: () => 0 }));

function correct(word: string): string {
  if (KNOWN_TEXT.includes(word) || !/^[a-z]{3,24}$/.test(word)) return word;
  const near = (typos().filter(KNOWN_WORDS, word) ?? []).map((index) => KNOWN_WORDS[index]);
  return minBy(near, ({ length }) => Math.abs(length - word.length)) ?? word;
}

/** After the first word, so are "in", "a" and "to" (which start names) and a half-typed "scale" or "mode". */
const isFiller = (word: string, index: number) =>
  FILLERS.includes(word) ||
  (index > 0 && (['in', 'a', 'to'].includes(word) || 'scale'.startsWith(word) || 'mode'.startsWith(word)));

/** The words that say something about a scale, spelled as its names spell them. */
export const meantWords = (words: string[]): string[] =>
  words.flatMap((word) => SHORT_FORMS.get(word) ?? correct(word)).filter((word, i) => !isFiller(word, i));

/** How well a name answers, best first. Words out of order come just after the same words in order. */
const RANK = { exact: 0, shortForm: 1, partOfName: 3, partOfOtherName: 5, insideWords: 7, withTags: 8 };

function rankName({ words, joined, otherName }: (typeof NAMES)[number], typed: string[]): number {
  if (joined === typed.join('')) return RANK.exact;
  if (!typed.every((part) => joined.includes(part))) return RANK.withTags;
  if (!typed.every((part) => words.some((word) => word.startsWith(part)))) return RANK.insideWords;
  const disorder = typed.every((part, i) => words[i]?.startsWith(part)) ? 0 : 1;
  if (typed.length >= words.length) return RANK.shortForm + disorder;
  return (otherName ? RANK.partOfOtherName : RANK.partOfName) + disorder;
}

/** Every name that has all of the words, in itself or in its tags: its scale's family and degrees. */
export function matchNames(typed: string[]): Hit[] {
  let names = NAMES;
  for (const part of typed) {
    const tagStart = ` ${part}`;
    names = names.filter((name) => name.joined.includes(part) || name.tags.includes(tagStart));
  }
  return names.map((name) => ({ scale: name.scale, otherName: name.otherName, rank: rankName(name, typed) }));
}
