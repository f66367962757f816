/** The shapes that chord books print, for strings tuned by standard intervals. */

/**
 * One chord a line: its id in chords.ts, then its shapes on C, from string 6 to string 1, the more usual first.
 * Each moves to any root, and is lettered by the CAGED shape that it comes from.
 */
const EVERYDAY = `
  | E 8 10 10 9 8 8 | A x 3 5 5 5 3 | D x x 10 12 13 12 | C x 3 2 0 1 0 | G 8 7 5 5 5 8
  m | E 8 10 10 8 8 8 | A x 3 5 5 4 3 | D x x 10 12 13 11 | C x 3 1 0 1 x | G 8 6 5 5 x x
  maj7 | A x 3 5 4 5 3 | E x x 10 9 8 7 | E 8 x 9 9 8 x | D x x 10 12 12 12
  7 | E 8 10 8 9 8 8 | A x 3 5 3 5 3 | E 8 x 8 9 8 x | D x x 10 12 11 12 | C x 3 2 3 1 x
  m7 | E 8 10 8 8 8 8 | A x 3 5 3 4 3 | E 8 x 8 8 8 x | D x x 10 12 11 11
  m7b5 | A x 3 4 3 4 x | E 8 x 8 8 7 x | D x x 10 11 11 11
  dim7 | D x x 10 11 10 11 | A x 3 4 2 4 x | E 8 x 7 8 7 x
  mMaj7 | A x 3 5 4 4 3 | E 8 x 9 8 8 x | D x x 10 12 12 11`;

/** Likewise, but not worth leaving a position for. */
const RARER = `
  dim | A x 3 4 5 4 x | E x x 10 8 7 8 | D x x 10 11 13 11
  aug | E x x 10 9 9 8 | A x 3 2 1 1 x
  sus2 | A x 3 5 5 3 3 | D x x 10 12 13 10
  sus4 | E 8 10 10 10 8 8 | A x 3 5 5 6 3 | D x x 10 12 13 13
  6 | E 8 x 7 9 8 x | D x x 10 12 10 12 | C x 3 2 2 1 x
  m6 | E 8 x 7 8 8 x | A x 3 x 2 4 3 | D x x 10 12 10 11
  7sus4 | E 8 10 8 10 8 8 | A x 3 5 3 6 3 | D x x 10 12 11 13
  7#5 | E 8 x 8 9 9 x | A x 3 x 3 5 4
  7b5 | E 8 x 8 9 7 x | A x 3 4 3 5 x | D x x 10 11 11 12
  7b9 | A x 3 2 3 2 x | E x x 10 9 11 9
  7#9 | A x 3 2 3 4 x | E x x 10 9 11 11
  7#11 | E 8 x 8 9 7 x | A x 3 4 3 5 x | D x x 10 11 11 12
  maj7#11 | E 8 x 9 9 7 x | A x 3 4 4 5 x | D x x 10 11 12 12`;

/** A beginner's open chords, but for those that are a shape above at fret 0, such as E, Am7 and Dsus4. */
const OPEN = `
  C | x 3 2 0 1 0
  G | 3 2 0 0 0 3
  C maj7 | x 3 2 0 0 0
  E maj7 | 0 2 1 1 0 0
  F maj7 | x x 3 2 1 0
  G maj7 | 3 2 0 0 0 2
  B 7 | x 2 1 2 0 2
  C 7 | x 3 2 3 1 0
  G 7 | 3 2 0 0 0 1
  E mMaj7 | 0 2 1 0 0 0
  C sus2 | x 3 0 0 1 3
  C sus4 | x 3 3 0 1 1
  G sus4 | 3 x 0 0 1 3
  C 6 | x 3 2 2 1 0
  E 6 | 0 2 2 1 2 0
  G 6 | 3 2 0 0 0 0
  A 6 | x 0 2 2 2 2
  E m6 | 0 2 2 0 2 0
  A m6 | x 0 2 2 1 2`;

/** The fret of each string, lowest string first. An unplayed string is null. */
export type Frets = (number | null)[];

export interface BookShape {
  qualityId: string;
  frets: Frets;
}

export interface MovableShape extends BookShape {
  letter: string;
  /** How many frets it may lie past either end of a position. */
  leeway: number;
}

const rowsOf = (table: string) =>
  table
    .trim()
    .split('\n')
    .map((line) => line.split('|').map((column) => column.trim().split(' ')));

const readFrets = (frets: string[]): Frets => frets.map((fret) => (fret === 'x' ? null : Number(fret)));

const readMovable = (table: string, leeway: number): MovableShape[] =>
  rowsOf(table).flatMap(([[qualityId], ...shapes]) =>
    shapes.map(([letter, ...frets]) => ({ qualityId, letter, frets: readFrets(frets), leeway })),
  );

export const MOVABLE_SHAPES = [...readMovable(EVERYDAY, 1), ...readMovable(RARER, 0)];

export const OPEN_CHORDS: BookShape[] = rowsOf(OPEN).map(([[, qualityId = ''], frets]) => ({
  qualityId,
  frets: readFrets(frets),
}));
