/** Patterns with a fixed number of notes on each string: three-notes-per-string and the pentatonic boxes. */
import { minBy } from 'es-toolkit/array/minBy';
import { range } from 'es-toolkit/math/range';

import { wrap } from '@/lib/numbers';

import type { Layout } from './position';
import { fretRange, scaleFrets, type Pattern } from './pattern';

/** A pattern for each note of `intervals`, which starts the string `firstRow`. */
function dealEvenly(
  { root, opens }: Layout,
  intervals: number[],
  perString: number,
  firstRow = 0,
): Pattern[] {
  const pitchOf = (step: number) =>
    root + 12 * Math.floor(step / intervals.length) + intervals[wrap(step, intervals.length)];
  const notes = range(perString);
  return intervals.map((_, start) =>
    opens.map((open, row) =>
      notes.map((note) => pitchOf(start + (row - firstRow) * perString + note) - open),
    ),
  );
}

export const threeNotePatterns = (layout: Layout): Pattern[] => dealEvenly(layout, layout.scale.intervals, 3);

function width(pattern: Pattern): number {
  const { fretMin, fretMax } = fretRange(pattern);
  return fretMax - fretMin;
}

/** A blue note lies a fret from both its neighbours, so it is the only scale note next to a box's string. */
function addBlueNotes(layout: Layout, box: Pattern): Pattern {
  const top = box.length - 1;
  const before = box.map(([first], row) => scaleFrets(layout, row, first - 1, first - 1));
  const after = box.map(([, last], row) => scaleFrets(layout, row, last + 1, last + 1));

  // Between two strings it can end the lower one or begin the upper one.
  let options = [box.map(([first, last], row) => scaleFrets(layout, row, first, last))];
  for (let row = 0; row < top; row++) {
    if (after[row].length === 0) continue;
    options = options.flatMap((pattern) => [
      pattern.map((frets, i) => (i === row ? [...frets, ...after[i]] : frets)),
      pattern.map((frets, i) => (i === row + 1 ? [...before[i], ...frets] : frets)),
    ]);
  }
  const narrowest = minBy(options, width)!;

  const { fretMin, fretMax } = fretRange(narrowest);
  narrowest[0].unshift(...before[0].filter((fret) => fret >= fretMin));
  narrowest[top].push(...after[top].filter((fret) => fret <= fretMax));
  return narrowest;
}

/** Numbered from string 6, so that extra low strings leave a guitarist's boxes their numbers. */
export function pentatonicPatterns(layout: Layout): Pattern[] {
  const { intervals, blueNote } = layout.scale;
  const pentatonic = intervals.filter((_, index) => index !== blueNote);
  const boxes = dealEvenly(layout, pentatonic, 2, Math.max(0, layout.opens.length - 6));
  return blueNote === undefined ? boxes : boxes.map((box) => addBlueNotes(layout, box));
}
