/** Puts the fingers on a chord shape. */
import type { Frets } from '@/data/bookShapes';
import { REACH } from '@/lib/positions/fingers';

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

/** Numbers the presses in order, a finger a fret while enough are left for the rest. False if they are out of reach. */
function placeFingers(presses: Press[], first: number): boolean {
  return (
    presses.length <= FINGERS &&
    presses.every((press, i) => {
      const before = presses[i - 1];
      const natural = before ? before.finger + Math.max(1, press.fret - before.fret) : first;
      press.finger = Math.min(natural, FINGERS - (presses.length - 1 - i));
      return !before || press.fret - before.fret <= REACH[press.finger] - REACH[before.finger];
    })
  );
}

/**
 * Fingers go down in order of fret, and along one fret from the low strings to the high. Undefined if the
 * shape needs more than four, or more stretch than a hand has.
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
  const under = notes.filter(({ fret, row }) => fret > low || row === from);
  const barred = () => (canBarre && placeFingers(under, 1) ? { presses: under, barreTo: to } : undefined);
  if (canBarre && suitsBarre) return barred();

  // A bass on a higher fret slants the hand, so the first finger falls on the far side: Gmaj7 is 3 2 0 0 0 1.
  if (frets[from - 1] && to - from > 3 && notes[1].row === to) [notes[0], notes[1]] = [notes[1], notes[0]];
  // With fingers to spare, an open chord keeps the first for fret 1: Em is 0 2 3 0 0 0.
  const first = frets.includes(0) && low === 2 && notes.length < 3 && notes.at(-1)!.fret <= FINGERS ? 2 : 1;
  return placeFingers(notes, first) ? { presses: notes } : barred();
}
