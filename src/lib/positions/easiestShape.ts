/**
 * Finds the easiest way to play an unbroken run inside a window of frets. Where two strings both reach a
 * note there is a choice, so this is a shortest path over "which note does the next string start on".
 */
import type { Layout } from './position';
import { scaleFrets, type Shape } from './shape';

export interface PlayableShape {
  shape: Shape;
  effort: number;
}

/** One finger a fret. */
export const HAND_FRETS = 4;
export const STRETCHED_HAND = 5;

const EFFORT = { stretchedFret: 10, skippedNote: 4, notesSquared: 0.25, offCentre: 0.5 };

/** `pins` gives, by string, a fret that the string has to play. */
export function easiestShape(
  layout: Layout,
  low: number,
  high: number,
  pins: (number | undefined)[],
): PlayableShape | undefined {
  const { opens } = layout;
  /** The easiest shape on the strings so far, by the pitch that it leaves for the next string. */
  let paths = new Map<number, PlayableShape>();

  for (let row = 0; row < opens.length; row++) {
    const frets = scaleFrets(layout, row, low, high + 4);
    const count = frets.filter((fret) => fret <= high).length;
    const pin = pins[row];
    const isTop = row === opens.length - 1;
    const extended = new Map<number, PlayableShape>();

    for (let i = 0; i < count; i++) {
      const below =
        row === 0 ? { shape: [], effort: i * EFFORT.skippedNote } : paths.get(opens[row] + frets[i]);
      if (!below) continue;
      for (let j = i; j < count; j++) {
        if (pin !== undefined && (pin < frets[i] || pin > frets[j])) continue;
        const effort =
          below.effort +
          (isTop ? (count - 1 - j) * EFFORT.skippedNote : 0) +
          Math.max(0, frets[j] - frets[i] + 1 - HAND_FRETS) * EFFORT.stretchedFret +
          (j - i + 1) ** 2 * EFFORT.notesSquared +
          Math.abs(frets[i] + frets[j] - low - high) * EFFORT.offCentre;
        // Nothing follows the top string, so all its endings compete for one place.
        const next = isTop ? 0 : opens[row] + frets[j + 1];
        if (effort < (extended.get(next)?.effort ?? Infinity)) {
          extended.set(next, { effort, shape: [...below.shape, frets.slice(i, j + 1)] });
        }
      }
    }
    if (extended.size === 0) return undefined;
    paths = extended;
  }
  return paths.get(0);
}
