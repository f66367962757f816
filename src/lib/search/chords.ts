/** Finds a chord's symbol in typed text, and the scales that are played over that chord. */
import { BLUES, QUALITIES, type Quality } from '@/data/chords';
import { SCALES } from '@/data/scales';

import type { Hit } from './names';

/** The other ways to write a symbol. A ninth, an eleventh or a thirteenth takes the scales of its seventh. */
const plainSymbol = (typed: string) =>
  typed
    .replace(/^M(?=\d)|Δ/, 'maj')
    .toLowerCase()
    .replace(/^min/, 'm')
    .replace(/^dom/, '')
    .replace(/^ø7?/, 'm7b5')
    .replace(/^(°7?|o7|dim)$/, 'dim7')
    .replace(/^(\+|aug)7|^7\+/, '7#5')
    .replace(/^\+$/, 'aug')
    .replace(/^(m|maj|)(9|11|13)/, (_, third) => `${third}7`)
    .replace(/^(alt|7altered)$/, '7alt')
    .replace(/sus$/, 'sus4');

/** "Am" and "C" are keys. */
const NAMED = QUALITIES.filter(({ id }) => id.length > 1 || /\d/.test(id));

/** A small b before a number is a flat, so b7 is a degree and B7 a chord. */
const ROOT = /^(?!bb?\d)[a-gA-G][b#]?/;

/** With no root, a symbol needs a number and more than signs, since 7 and 7b9 are degrees. */
const STANDS_ALONE = /^(?=.*\d).*[ac-z]/i;

const qualityOf = (symbol: string) => NAMED.find(({ id }) => id.toLowerCase() === plainSymbol(symbol));

/** "over G7alt" has the root G and the quality 7alt, and the rest is "over". */
export function findChord(text: string): { root?: string; quality: Quality; rest: string } | undefined {
  const words = text
    .replace(/(maj|min|dom)(?:or|inant)? ?7/i, (_, third) => `${third}7`)
    .replace(/(\d) ?(?:\((.*?)\)|(alt|sus4?)\b)/gi, '$1$2$3')
    .split(' ');
  for (const [at, word] of words.entries()) {
    const alone = STANDS_ALONE.test(word) && qualityOf(word);
    const root = alone ? undefined : ROOT.exec(word)?.[0];
    const quality = alone || (root && qualityOf(word.slice(root.length)));
    if (quality) return { root, quality, rest: words.filter((_, i) => i !== at).join(' ') };
  }
  return undefined;
}

/** Those that are played over it. Pentatonic and blues scales suit many chords, so they come after the chord's own. */
export function matchChord({ id }: Quality): Hit[] {
  const chord = `1:${id}`;
  return SCALES.flatMap((scale) => {
    if (scale.playedOver.includes(chord))
      return { scale, rank: scale.pentatonicBoxes || scale.family === 'blues' ? 1 : 0 };
    return scale.playedOver.includes('blues') && BLUES.includes(chord) ? { scale, rank: 1 } : [];
  });
}
