/** Reads typed text as words, a key and a chord, however its signs, accents, capitals and spaces are written. */
import { simplify } from '@tonaljs/note';

import type { Quality } from '@/data/chords';
import { tidyNote } from '@/lib/theory/notes';

import { findChord } from './chords';
import { readNotations } from './notations';

/** With no accents, b and # for signs, and spaces for whatever parts a list. Capitals stay. */
const tidy = (text: string) =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/♭/g, 'b')
    .replace(/♯/g, '#')
    .replace(/[ ,;/|–—?-]+/g, ' ')
    .trim();

/** "Dorian ♭9", "dorian flat 2" and "dorian-b2" all become dorian, b2. */
export function wordsOf(text: string): string[] {
  const words = tidy(text)
    .toLowerCase()
    .replace(/flat/g, 'b')
    .replace(/sharp/g, '#')
    .replace(/♮(?= ?\d)/g, ' natural ')
    .replace(/[^a-z\d#]+/g, ' ')
    .replace(/\bdouble b(?= ?\d)/g, 'bb')
    // A sign belongs to the degree after it, or else to the key's letter before it.
    .replace(/(^| )(bb?|#) (?=[2-9]|1[13])/g, '$1$2')
    .replace(/(^| )([a-g]) ([b#])(?= |$)/g, '$1$2$3')
    // A sharp ends a key, as in "c#dorian", and an m belongs to the key before it.
    .replace(/^([a-g]#)(?=[a-z]{2})/, '$1 ')
    .replace(/(^| )([a-g][b#]?) m(?= |$)/, '$1$2m')
    .split(' ')
    .filter(Boolean);
  // Chord extensions are degrees an octave up. After a 0, numbers are semitones.
  if (words.includes('0')) return words;
  return words.map((word) =>
    word.replace(/(^|\D)(8|9|11|13)$/, (_, before, degree) => before + (degree - 7)),
  );
}

export interface Reading {
  /** One of `KEYS`. */
  keyName?: string;
  /** Only the scales that are played over this chord are meant. */
  quality?: Quality;
  words: string[];
}

const keyOf = (note: string) => simplify(tidyNote(note));

/** A note, with a chord's "m" or "maj" if that is joined to it. */
const KEY = /^([a-g][b#]?)(m|min|minor|maj|major)?$/;

/** With the word that names a key as the key, and then with none. */
function keyReadings(typed: string[]): Reading[] {
  // In a bare formula, a last "b" is a flat on its way.
  const isKey = (word: string, i: number) =>
    KEY.test(word) &&
    !(/^bb?$/.test(word) && /\d/.test(typed[i - 1] ?? '') && !/[a-z]{3}/.test(typed.join()));
  const keys = typed.filter(isKey);
  // Beside another key, "a" is only the article.
  const words = keys.length > 1 && keys[0] === 'a' ? typed.filter((_, i) => i !== typed.indexOf('a')) : typed;
  const key = keys[words === typed ? 0 : 1];
  if (!key) return [{ words }];
  const [, note, third] = KEY.exec(key)!;
  const at = words.indexOf(key);
  const rest = words.flatMap((word, i) => (i !== at ? word : third === 'm' ? 'minor' : (third ?? [])));
  return [{ keyName: keyOf(note), words: rest }, { words }];
}

/** The ways to take some text, the likelier first. */
export function readingsOf(typed: string): Reading[] {
  // A capital B that ends a formula is no flat.
  const text = readNotations(tidy(typed)).replace(/(\d) (?=Bb?$)/, '$1 in ');
  const plain = keyReadings(wordsOf(text));
  const chord = findChord(text);
  if (!chord || /\d/.test(chord.rest)) return plain;
  const { root, quality, rest } = chord;
  const [named] = root ? [{ keyName: keyOf(root), words: wordsOf(rest) }] : keyReadings(wordsOf(rest));
  return [{ ...named, quality }, ...plain, named];
}
