/** Shapes with a fixed number of notes on each string: three-notes-per-string and the pentatonic boxes. */
import { minBy } from 'es-toolkit/array/minBy';
import { range } from 'es-toolkit/math/range';

import { wrap } from '@/lib/numbers';

import { fretRange, pitchOnRung, type Layout, type Shape } from './position';

const dealEvenly = ({ root, opens }: Layout, intervals: number[], perString: number): Shape[] =>
  intervals.map((_, start) =>
    opens.map((_, string) =>
      range(perString).map((note) => pitchOnRung(root, intervals, start + string * perString + note)),
    ),
  );

export const threeNoteShapes = (layout: Layout): Shape[] => dealEvenly(layout, layout.scale.intervals, 3);

/** A blue note between two strings can end the lower one or begin the upper one; the narrowest box wins. */
function addBlueNote(box: Shape, bluePitchClass: number, opens: number[]): Shape {
  const blueBetween = (below: number, above: number) => {
    const pitch = below + wrap(bluePitchClass - below, 12);
    return pitch < above ? [pitch] : [];
  };
  let options = [box.map(([first, second]) => [first, ...blueBetween(first, second), second])];
  for (let upper = 1; upper < box.length; upper++) {
    const blue = blueBetween(box[upper - 1][1], box[upper][0]);
    if (blue.length === 0) continue;
    options = options.flatMap((shape) => [
      shape.map((pitches, string) => (string === upper - 1 ? [...pitches, ...blue] : pitches)),
      shape.map((pitches, string) => (string === upper ? [...blue, ...pitches] : pitches)),
    ]);
  }
  return minBy(options, (shape) => {
    const { low, high } = fretRange(shape, opens);
    return high - low;
  })!;
}

export function pentatonicShapes(layout: Layout): Shape[] {
  const { intervals, blueNote } = layout.scale;
  const boxes = dealEvenly(
    layout,
    intervals.filter((_, index) => index !== blueNote),
    2,
  );
  if (blueNote === undefined) return boxes;
  return boxes.map((box) => addBlueNote(box, layout.root + intervals[blueNote], layout.opens));
}
