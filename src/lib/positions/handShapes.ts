/** Shapes that keep the hand in one place: CAGED on six strings, and plain boxes on anything else. */
import { minBy } from 'es-toolkit/array/minBy';

import { gapsOf, wrap } from '@/lib/numbers';

import { easiestShape, HAND_FRETS } from './easiestShape';
import type { Layout } from './position';
import { scaleFrets, type Shape } from './shape';
import { spreadShapes } from './spread';

const _ = undefined;
/** In frets from the root on string 5: the middle of each shape, and its chord's roots on strings 6 to 1. */
const CAGED = [
  { middle: -1.5, roots: [_, 0, _, _, -2, _] },
  { middle: 1, roots: [_, 0, _, 2, _, _] },
  { middle: 3.5, roots: [5, _, _, 2, _, 5] },
  { middle: 6, roots: [5, _, 7, _, _, 5] },
  { middle: 8.5, roots: [_, _, 7, _, 10, _] },
];

/** The middle of each plain box, in frets from the root on the lowest string. */
const BOX_MIDDLES = [1, 3.4, 5.8, 8.2, 10.6];

const FOURTH = 5;

/** The easiest shape that holds the chord's roots: in four frets if it can be, else in five. */
function aroundChord(
  layout: Layout,
  middle: number,
  pins: (number | undefined)[],
  width = HAND_FRETS,
): Shape {
  const rootFrets = pins.filter((fret) => fret !== undefined);
  const found = [];
  for (let low = Math.max(...rootFrets) - width + 1; low <= Math.min(...rootFrets); low++) {
    const playable = easiestShape(layout, low, low + width - 1, pins);
    if (playable) found.push({ ...playable, stray: Math.abs(low + (width - 1) / 2 - middle) });
  }
  if (found.length === 0) return aroundChord(layout, middle, pins, width + 1);
  return minBy(found, ({ effort, stray }) => effort + 3 * stray)!.shape;
}

/** Standard tuning's intervals, with or without a dropped lowest string. */
export function hasChordShapes(opens: number[]): boolean {
  const [lowestGap, ...upperGaps] = gapsOf(opens);
  return lowestGap >= FOURTH && upperGaps.join() === '5,5,4,5';
}

export function cagedShapes(layout: Layout): Shape[] {
  const { root, opens } = layout;
  const rootFret = wrap(root - opens[1], 12);
  if (!hasChordShapes(opens)) {
    return spreadShapes(
      layout,
      CAGED.map(({ middle }) => rootFret + middle),
    );
  }
  // A drop tuning plays the pitches of the standard shape; only the lowest string's frets move.
  const standard = { ...layout, opens: [opens[1] - FOURTH, ...opens.slice(1)] };
  return CAGED.map(({ middle, roots }) =>
    aroundChord(
      standard,
      rootFret + middle,
      roots.map((fret) => (fret === undefined ? undefined : rootFret + fret)),
    ),
  ).map(([lowest, ...upper]) => [lowest.map((fret) => fret + standard.opens[0] - opens[0]), ...upper]);
}

export function openShapes(layout: Layout): Shape[] {
  const gaps = gapsOf(layout.opens);
  return [
    layout.opens.map((_, row) => scaleFrets(layout, row, 0, row < gaps.length ? gaps[row] - 1 : HAND_FRETS)),
  ];
}

export function boxShapes(layout: Layout): Shape[] {
  const rootFret = wrap(layout.root - layout.opens[0], 12);
  return spreadShapes(
    layout,
    BOX_MIDDLES.map((middle) => rootFret + middle),
  );
}
