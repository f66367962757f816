/** Reads typed text as words and a key, however its signs, capitals and spaces are written. */
import { simplify } from '@tonaljs/note';

import { tidyNote } from '@/lib/theory/notes';

/** "Dorian ♭9", "dorian flat 2" and "dorian-b2" all become dorian, b2. */
export function wordsOf(text: string): string[] {
  return (
    text
      .toLowerCase()
      .replace(/♭|flat/g, 'b')
      .replace(/♯|sharp/g, '#')
      .replace(/♮(?= ?\d)/g, ' natural ')
      .replace(/[^a-z\d#]+/g, ' ')
      .replace(/\bdouble b(?= ?\d)/g, 'bb')
      // A sign belongs to the degree after it, or else to the key's letter before it.
      .replace(/(^| )(bb?|#) (?=[2-9]|1[13])/g, '$1$2')
      .replace(/(^| )([a-g]) ([b#])(?= |$)/g, '$1$2$3')
      // A sharp ends a key, as in "c#dorian".
      .replace(/^([a-g]#)(?=[a-z]{2})/, '$1 ')
      // Chord extensions are degrees an octave up.
      .replace(/(^|\D)(8|9|11|13)(?= |$)/g, (_, before, degree) => before + (degree - 7))
      .split(' ')
      .filter(Boolean)
  );
}

export interface Reading {
  /** One of `KEYS`. */
  keyName?: string;
  words: string[];
}

/** A note, with a chord's "m" or "maj" if that is joined to it. */
const KEY = /^([a-g][b#]?)(m|min|minor|maj|major)?$/;

/**
 * The ways to take some words, the likelier first: with the first that names a key as the key, and with none.
 * The "b" that follows a degree is a flat on its way, not a key.
 */
export function readingsOf(words: string[]): Reading[] {
  const at = words.findIndex(
    (word, i) => KEY.test(word) && !(word[0] === 'b' && /\d/.test(words[i - 1] ?? '')),
  );
  if (at < 0) return [{ words }];
  const [, note, third] = KEY.exec(words[at])!;
  const rest = [
    ...words.slice(0, at),
    ...(third ? [third === 'm' ? 'minor' : third] : []),
    ...words.slice(at + 1),
  ];
  return [{ keyName: simplify(tidyNote(note)), words: rest }, { words }];
}
