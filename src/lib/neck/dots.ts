/** Turns markers into paths: a dot, which widens to hold its label, the label, and a finger's badge. */
import { memoize } from 'es-toolkit/function/memoize';
import { clamp } from 'es-toolkit/math/clamp';

import type { Spot } from '@/lib/positions/position';

import type { Geometry } from './geometry';
import { textAroundPen, widthOf } from './lettering';
import type { Marker, MarkerAt } from './markers';
import { boxAroundPen, POINT, pointsAroundPen } from './outlines';

const SMALLEST_LABEL = 13;
/** Unless it is too long for its fret. */
const SMALLEST_BRIGHT_LABEL = 15;
/** A label is condensed this far before it is made smaller, and further only at its smallest. */
const CONDENSED = 0.88;
const LARGE_DOT = 40;
const SMALLEST_BADGE = 17;
const SQUARE_CORNER = 4;
/** A small dot's size, against the others'. */
const SMALL_SIZE = 0.72;

/** A label grows with its dot, and takes more of a very small or a very large one. */
function labelSizeFor(height: number, small?: boolean): number {
  if (height > LARGE_DOT) return 0.75 * height;
  return Math.max(4 + 0.58 * height, small ? 0 : Math.min(height - 2, SMALLEST_BRIGHT_LABEL));
}

/** The stroke round an outlined dot. Half of it lies under the dot. */
export const ringWidth = ({ dotSize }: Geometry) => Math.max(6, 0.22 * dotSize);

function dotFor({ label, form, small }: Marker, { dotSize, fretWidth }: Geometry) {
  const height = small ? clamp(Math.round(SMALL_SIZE * dotSize), SMALLEST_LABEL + 5, dotSize) : dotSize;
  const widest = fretWidth - 1;
  const padding = form === 'pointed' ? POINT * height : 0.2 * height;
  const [ems, room] = [widthOf(label), widest - padding];
  const fitting = Math.min(labelSizeFor(height, small), room / (CONDENSED * ems));
  const size = Math.floor(Math.max(SMALLEST_LABEL, fitting));
  const least = form === 'pointed' ? Math.round(1.2 * height) : height;
  const width = clamp(Math.ceil(ems * size + padding), least, widest);
  const outline =
    form === 'pointed'
      ? pointsAroundPen(width, height)
      : boxAroundPen(width, height, form === 'square' ? SQUARE_CORNER : height / 2);
  return { width, outline, text: textAroundPen(label, size, room) };
}

export const PAINTS = ['dim', 'soft', 'round', 'square', 'pointed', 'lit', 'hollow', 'badge'] as const;
export type Paint = (typeof PAINTS)[number];

/** For each paint, one path of its dots and one of their labels. `rings` has the outlined dots again. */
export function drawDots(geometry: Geometry, spots: Spot[], markerAt: MarkerAt) {
  const { x, y, dotSize, fretWidth, rowHeight } = geometry;
  const dotOf = memoize((marker: Marker) => dotFor(marker, geometry));
  const layers: Partial<Record<Paint, { dots: string; labels: string }>> = {};
  let rings = '';

  function add(paint: Paint, pen: string, outline: string, text: string): void {
    const layer = (layers[paint] ??= { dots: '', labels: '' });
    layer.dots += pen + outline;
    if (text) layer.labels += pen + text;
  }

  /** Beside the dot if the fret has room; else on its corner, clear of the next label. */
  function addBadge(finger: string, { fret, string }: Spot, width: number): void {
    const size = Math.max(SMALLEST_BADGE, Math.round(0.56 * dotSize));
    const isRoomy = fretWidth - width > 1.5 * size;
    const aside = width / 2 + (isRoomy ? size / 2 : 0.3 * size);
    const pen = `M${x(fret) + aside} ${y(string) - (isRoomy ? 0 : (rowHeight - size) / 2)}`;
    add('badge', pen, boxAroundPen(size, size, size / 2), textAroundPen(finger, Math.round(0.78 * size)));
  }

  for (const spot of spots) {
    const marker = markerAt(spot);
    if (!marker) continue;
    const { width, outline, text } = dotOf(marker);
    const pen = `M${x(spot.fret)} ${y(spot.string)}`;
    add(marker.emphasis === 'bright' ? marker.form : marker.emphasis, pen, outline, text);
    if (marker.outlined) rings += pen + outline;
    if (marker.badge) addBadge(marker.badge, spot, width);
  }
  return { layers, rings };
}
