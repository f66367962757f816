/**
 * Finds the easiest way to play an unbroken run inside a window of frets. Where two strings both reach a
 * note there is a choice, so this is a shortest path over "which note does the next string start on".
 */
import { HAND_FRETS, type FretRange, type Layout } from './position';
import { fretRange, scaleFrets, type Pattern } from './pattern';

export interface PlayablePattern extends FretRange {
  pattern: Pattern;
  effort: number;
}

const EFFORT = { stretchedFret: 10, skippedNote: 4, notesSquared: 0.25, offCentre: 0.5 };

/** No scale leaps further from one note to the next. */
const WIDEST_STEP = 4;

/** A string plays `frets` from index `first` to index `last`. */
interface Path {
  effort: number;
  frets: number[];
  first: number;
  last: number;
  below?: Path;
}

/** `pins` gives, by string, a fret that the string has to play. */
export function easiestPattern(
  layout: Layout,
  low: number,
  high: number,
  pins: (number | undefined)[] = [],
): PlayablePattern | undefined {
  const { opens } = layout;
  /** The easiest path over the strings so far, by the pitch that it leaves for the next string. */
  let paths = new Map<number, Path>();

  for (let row = 0; row < opens.length; row++) {
    const frets = scaleFrets(layout, row, low, high + WIDEST_STEP);
    const count = frets.findIndex((fret) => fret > high);
    const pin = pins[row];
    const isTop = row === opens.length - 1;
    const extended = new Map<number, Path>();

    for (let first = 0; first < count; first++) {
      const below = paths.get(opens[row] + frets[first]);
      if (row > 0 && !below) continue;
      for (let last = first; last < count; last++) {
        if (pin !== undefined && (pin < frets[first] || pin > frets[last])) continue;
        const effort =
          (below ? below.effort : first * EFFORT.skippedNote) +
          (isTop ? (count - 1 - last) * EFFORT.skippedNote : 0) +
          Math.max(0, frets[last] - frets[first] + 1 - HAND_FRETS) * EFFORT.stretchedFret +
          (last - first + 1) ** 2 * EFFORT.notesSquared +
          Math.abs(frets[first] + frets[last] - low - high) * EFFORT.offCentre;
        // Nothing follows the top string, so all its endings compete for one entry.
        const next = isTop ? 0 : opens[row] + frets[last + 1];
        if (effort < (extended.get(next)?.effort ?? Infinity)) {
          extended.set(next, { effort, frets, first, last, below });
        }
      }
    }
    if (extended.size === 0) return undefined;
    paths = extended;
  }

  const [best] = paths.values();
  const pattern: Pattern = [];
  for (let path: Path | undefined = best; path; path = path.below) {
    pattern.unshift(path.frets.slice(path.first, path.last + 1));
  }
  const { fretMin, fretMax } = fretRange(pattern);
  return { pattern, effort: best.effort, fretMin, fretMax };
}
