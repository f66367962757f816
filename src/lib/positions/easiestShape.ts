/**
 * Finds the easiest way to play an unbroken run inside a window of frets. Where two strings both reach a
 * note there is a choice, so this is a shortest path over "which rung does the next string start on".
 */
import { pitchOnRung, type Layout, type Shape } from './position';

export interface PlayableShape {
  shape: Shape;
  effort: number;
}

/** One finger a fret. */
export const HAND_FRETS = 4;
export const STRETCHED_HAND = 5;

const EFFORT = { stretchedFret: 10, skippedNote: 4, notesSquared: 0.25, offCentre: 0.5 };

/** The first rung at or above a pitch. */
function rungFrom({ root, scale: { intervals } }: Layout, pitch: number): number {
  const octave = Math.floor((pitch - root) / 12);
  const above = pitch - root - 12 * octave;
  let rung = 0;
  while (rung < intervals.length && intervals[rung] < above) rung++;
  return octave * intervals.length + rung;
}

interface Path {
  effort: number;
  first: number;
  last: number;
  below?: Path;
}

/** `pins` gives, by string, a fret that the string has to play. */
export function easiestShape(
  layout: Layout,
  low: number,
  high: number,
  pins: (number | undefined)[],
): PlayableShape | undefined {
  const { root, scale, opens } = layout;
  const pitchOf = (rung: number) => pitchOnRung(root, scale.intervals, rung);
  /** The easiest path over the strings so far, by the rung that it leaves for the next string. */
  let paths = new Map<number, Path>();

  for (let string = 0; string < opens.length; string++) {
    const open = opens[string];
    const from = rungFrom(layout, open + low);
    const frets: number[] = [];
    for (let rung = from; pitchOf(rung) <= open + high; rung++) frets.push(pitchOf(rung) - open);
    const pin = pins[string];
    const isTop = string === opens.length - 1;
    const extended = new Map<number, Path>();

    for (let i = 0; i < frets.length; i++) {
      const below = paths.get(from + i);
      if (string > 0 && !below) continue;
      for (let j = i; j < frets.length; j++) {
        if (pin !== undefined && (pin < frets[i] || pin > frets[j])) continue;
        const effort =
          (below ? below.effort : i * EFFORT.skippedNote) +
          (isTop ? (frets.length - 1 - j) * EFFORT.skippedNote : 0) +
          Math.max(0, frets[j] - frets[i] + 1 - HAND_FRETS) * EFFORT.stretchedFret +
          (j - i + 1) ** 2 * EFFORT.notesSquared +
          Math.abs(frets[i] + frets[j] - low - high) * EFFORT.offCentre;
        // Nothing follows the top string, so all its endings compete for one place.
        const next = isTop ? 0 : from + j + 1;
        if (effort < (extended.get(next)?.effort ?? Infinity)) {
          extended.set(next, { effort, first: from + i, last: from + j, below });
        }
      }
    }
    if (extended.size === 0) return undefined;
    paths = extended;
  }

  const [best] = paths.values();
  const shape: Shape = [];
  for (let path: Path | undefined = best; path; path = path.below) {
    const pitches: number[] = [];
    for (let rung = path.first; rung <= path.last; rung++) pitches.push(pitchOf(rung));
    shape.unshift(pitches);
  }
  return { shape, effort: best.effort };
}
