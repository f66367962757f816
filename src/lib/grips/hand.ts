/** Puts the fingers on a chord shape. */

/** The fret of each string, lowest string first. An unplayed string is null. */
export type Frets = (number | null)[];

/** A finger that is down. `row` counts strings from the lowest as 0; a barre gives the lowest that it covers. */
export interface Press {
  finger: number;
  row: number;
  fret: number;
}

export interface Hand {
  /** From the first finger to the fourth. */
  presses: Press[];
  /** The last row under the first finger, if it lies across strings. */
  barreTo?: number;
}

export const FINGERS = 4;

/** Numbers the presses in order, a finger a fret as long as enough are left for the rest. */
function numberFingers(presses: Press[], first: number): void {
  presses.forEach((press, i) => {
    const before = presses[i - 1];
    const natural = before ? before.finger + Math.max(1, press.fret - before.fret) : first;
    press.finger = Math.min(natural, FINGERS - (presses.length - 1 - i));
  });
}

/**
 * Fingers go down in order of fret, and along one fret from the low strings to the high. Undefined if the
 * shape needs more than four.
 */
export function handFor(frets: Frets): Hand | undefined {
  const notes: Press[] = [];
  frets.forEach((fret, row) => fret && notes.push({ finger: 0, row, fret }));
  if (notes.length === 0) return { presses: [] };
  notes.sort((a, b) => a.fret - b.fret || a.row - b.row);
  const { fret: low, row: from } = notes[0];
  const to = frets.lastIndexOf(low);

  // A barre would stop an open string anywhere under the finger, and would sound a muted one.
  const canBarre = to > from && !frets.includes(0, from) && !frets.slice(from, to).includes(null);
  // Players barre by choice when it takes the top string with its neighbour (xx0211) or with the bass (2342xx).
  const suitsBarre = !frets[to + 1] && (frets[to - 1] === low || (frets[from - 1] ?? null) === null);
  if (canBarre && (suitsBarre || notes.length > FINGERS)) {
    const presses = notes.filter(({ fret, row }) => fret > low || row === from);
    if (presses.length > FINGERS) return undefined;
    numberFingers(presses, 1);
    return { presses, barreTo: to };
  }
  if (notes.length > FINGERS) return undefined;

  // A bass on a higher fret slants the hand, so the first finger falls on the far side: Gmaj7 is 3 2 0 0 0 1.
  if (frets[from - 1] && notes[1].row === to && to - from > 3) [notes[0], notes[1]] = [notes[1], notes[0]];
  // With fingers to spare, an open chord keeps the first for fret 1: Em is 0 2 3 0 0 0.
  numberFingers(notes, frets.includes(0) && low === 2 && notes.length < 3 ? 2 : 1);
  return { presses: notes };
}
