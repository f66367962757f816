/** The size and outline of a note's dot, which widens to hold its label. Outlines are SVG path commands. */
import { memoize } from 'es-toolkit/function/memoize';
import { clamp } from 'es-toolkit/math/clamp';

import type { Geometry } from './geometry';
import type { Marker, MarkerAt } from './markers';

const SMALLEST_LABEL = 13;
/** Unless it is too long for its fret. */
const SMALLEST_BRIGHT_LABEL = 15;
const LARGE_DOT = 40;
const SMALLEST_BADGE = 17;
const SQUARE_CORNER = 4;
/** A dim dot's size, against a bright one's. */
const DIM_SIZE = 0.72;
/** Each point of a pointed dot, against its height. */
const POINT = 0.3;

/** Rough widths of a bold sans-serif's characters, in ems, erring wide. */
const emsOf = (character: string): number =>
  /[Mm]/.test(character) ? 0.92 : /[il/]/.test(character) ? 0.36 : /[A-Z]/.test(character) ? 0.7 : 0.6;

/** A rounded box, drawn around wherever the pen is. */
export function boxAroundPen(width: number, height: number, corner: number): string {
  const [across, down] = [width - 2 * corner, height - 2 * corner];
  const turn = (dx: number, dy: number) => `a${corner} ${corner} 0 0 1 ${dx * corner} ${dy * corner}`;
  return `m${-across / 2} ${-height / 2}h${across}${turn(1, 1)}v${down}${turn(-1, 1)}h${-across}${turn(-1, -1)}v${-down}${turn(1, -1)}z`;
}

/** A box with a point at either side. */
export function pointsAroundPen(width: number, height: number): string {
  const [point, half] = [Math.round(POINT * height), height / 2];
  const across = width - 2 * point;
  return `m${-across / 2} ${-half}h${across}l${point} ${half}l${-point} ${half}h${-across}l${-point} ${-half}z`;
}

/** A label grows with its dot, and takes more of a very small or a very large one. */
function labelSizeFor(height: number, emphasis: Marker['emphasis']): number {
  if (height > LARGE_DOT) return 0.75 * height;
  const least = emphasis === 'dim' ? 0 : Math.min(height - 2, SMALLEST_BRIGHT_LABEL);
  return Math.max(4 + 0.58 * height, least);
}

export function dotFor({ label, form, emphasis }: Marker, { dotSize, fretWidth }: Geometry) {
  const height =
    emphasis === 'dim'
      ? Math.min(dotSize, Math.max(SMALLEST_LABEL + 5, Math.round(DIM_SIZE * dotSize)))
      : dotSize;
  const widest = fretWidth - 2;
  const padding = form === 'pointed' ? POINT * height + 2 : 0.2 * height;
  const ems = Array.from(label, emsOf).reduce((sum, width) => sum + width, 0);
  const wanted = labelSizeFor(height, emphasis);
  const fontSize = Math.floor(Math.max(SMALLEST_LABEL, Math.min(wanted, (widest - padding) / ems)));
  const width = clamp(
    Math.ceil(ems * fontSize + padding),
    form === 'pointed' ? Math.round(1.2 * height) : height,
    widest,
  );
  const outline =
    form === 'pointed'
      ? pointsAroundPen(width, height)
      : boxAroundPen(width, height, form === 'square' ? SQUARE_CORNER : height / 2);
  return { fontSize, width, outline };
}

export interface Dot extends ReturnType<typeof dotFor> {
  marker: Marker;
  text: string;
  x: number;
  y: number;
}

/** A dot for each of these frets' markers. */
export function dotsOf(geometry: Geometry, frets: number[], markerAt: MarkerAt): Dot[] {
  const sizeOf = memoize((marker: Marker) => dotFor(marker, geometry), {
    getCacheKey: ({ label, form, emphasis }) => label + form + emphasis,
  });
  return geometry.spots.flatMap((spot) => {
    const marker = frets.includes(spot.fret) && markerAt(spot);
    return marker
      ? {
          ...sizeOf(marker),
          marker,
          text: marker.label,
          x: geometry.x(spot.fret),
          y: geometry.y(spot.string),
        }
      : [];
  });
}

/** The stroke round a dot that is part of a chord's shape. Half of it lies under the dot. */
export const ringWidth = ({ dotSize }: Geometry) => Math.max(6, 0.22 * dotSize);

/** Beside the dot, clear of the playing ring, if the fret has room; else on its corner, clear of the next label. */
export function badgeFor({ marker, x, y, width }: Dot, geometry: Geometry) {
  const size = Math.max(SMALLEST_BADGE, Math.round(0.56 * geometry.dotSize));
  const isRoomy = geometry.fretWidth - width > 1.5 * size;
  return {
    text: marker.badge!,
    x: x + width / 2 + (isRoomy ? ringWidth(geometry) + size / 2 : 0.2 * size),
    y: isRoomy ? y : y - (geometry.rowHeight - size) / 2,
    fontSize: Math.round(0.78 * size),
    outline: boxAroundPen(size, size, size / 2),
  };
}
