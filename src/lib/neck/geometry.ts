/** Where everything on the neck is, in points. Left-handed play mirrors these numbers and nothing else. */
import { clamp } from 'es-toolkit/math/clamp';
import { range } from 'es-toolkit/math/range';

import { spotAt, type FretRange, type Spot } from '@/lib/positions/position';
import { MIN_TOUCH } from '@/theme/sizes';

export interface Box {
  left: number;
  top: number;
  width: number;
  height: number;
}

export interface NeckSize {
  /** MIDI numbers of the open strings, lowest string first. */
  opens: number[];
  frets: number;
  fretWidth: number;
  rowHeight: number;
  mirrored: boolean;
}

export interface Geometry extends NeckSize {
  width: number;
  boardHeight: number;
  dotSize: number;
  /** The middle of a fret's cell. Half frets give the wires. */
  x(fret: number): number;
  y(string: number): number;
  /** The left edge and the width of a run of frets. */
  across(from: number, to: number): { left: number; width: number };
  cell(spot: Spot): Box;
  /** The fret under a point, or the nearest. */
  fretAt(x: number): number;
  /** The spots of these frets, from string 1 down. */
  spotsOf(frets: FretRange): Spot[];
  spotAt(x: number, y: number): Spot;
}

/** The strip of fret numbers under the board. */
export const NUMBERS_HEIGHT = 18;

/** Sizes for the whole neck, and for a position that is enlarged to be read from a stand. */
const WHOLE = { tallestRow: 56, bracketRows: 2.2, tallestBrackets: 132 };
const ENLARGED = { tallestRow: 76, bracketRows: 1.5, tallestBrackets: 88 };
/** The least that holds a label, the least that reads well, and the least for a position. */
export const FRET_WIDTH = { least: 22, readable: 27, enlarged: 32 };
/** Frets 0 to 12, and a glimpse of the next to show that there are more. */
const OCTAVE_FRETS = 13.25;
/** Frets, rows and brackets go under a finger's size only to keep what matters in view. */
const LOWEST = { row: 16, brackets: 36 };
/** They hold labels of 15 and 20 points. */
const DOT_SIZE = { whole: 20, enlarged: 28 };
/** A fret is no wider than this many rows, so that a pattern keeps its look. */
const WIDEST_FRET = 2.6;

interface Contents {
  strings: number;
  frets: number;
  withBrackets: boolean;
  /** How many frets to enlarge to the width of the view. */
  span?: number;
  /** How many have to be in view, where a chord reaches past those. */
  reach?: number;
}

function enlargedFret(width: number, span: number, rowHeight: number): number {
  const narrowest = width / span < FRET_WIDTH.enlarged ? MIN_TOUCH : Math.min(MIN_TOUCH, width / span);
  return Math.max(narrowest, Math.min(width / (span + 1), WIDEST_FRET * rowHeight));
}

/** Shares out the room. The brackets get a fixed band, so that the strings stay put from key to key. */
export function fitNeck(
  view: { width: number; height: number },
  { strings, frets, withBrackets, span, reach = 1 }: Contents,
) {
  const { tallestRow, bracketRows, tallestBrackets } = span ? ENLARGED : WHOLE;
  const usable = view.height - NUMBERS_HEIGHT;
  const wantedBrackets = clamp((usable * bracketRows) / (strings + bracketRows), MIN_TOUCH, tallestBrackets);
  const rowHeight = Math.floor(
    clamp((usable - (withBrackets ? wantedBrackets : 0)) / strings, LOWEST.row, tallestRow),
  );
  const whole = view.width / (frets + 1);
  const fretWidth = span
    ? Math.max(
        whole,
        Math.min(
          enlargedFret(view.width, span, rowHeight),
          Math.max(view.width / reach, FRET_WIDTH.enlarged),
        ),
      )
    : whole >= FRET_WIDTH.least
      ? whole
      : clamp(view.width / OCTAVE_FRETS, FRET_WIDTH.least, FRET_WIDTH.readable);
  return {
    fretWidth: Math.floor(2 * fretWidth) / 2,
    rowHeight,
    bracketsHeight: withBrackets
      ? clamp(Math.floor(usable - strings * rowHeight), LOWEST.brackets, tallestBrackets)
      : 0,
  };
}

/** A dot leaves some air in its cell, unless its label needs the room. */
function dotSizeFor({ rowHeight, fretWidth }: NeckSize): number {
  const needed = fretWidth < FRET_WIDTH.enlarged ? DOT_SIZE.whole : DOT_SIZE.enlarged;
  const high = Math.max(0.86 * rowHeight, Math.min(rowHeight - 1, needed));
  const wide = Math.max(0.78 * fretWidth, Math.min(fretWidth - 4, DOT_SIZE.enlarged));
  return Math.floor(Math.min(high, wide));
}

export function neckGeometry(size: NeckSize): Geometry {
  const { opens, frets, fretWidth, rowHeight, mirrored } = size;
  const width = (frets + 1) * fretWidth;
  const x = (fret: number) => (mirrored ? frets - fret + 0.5 : fret + 0.5) * fretWidth;
  const across = (from: number, to: number) => ({
    left: x(mirrored ? to : from) - fretWidth / 2,
    width: (to - from + 1) * fretWidth,
  });
  const rows = opens.map((_, row) => range(frets + 1).map((fret) => spotAt(opens, row, fret))).reverse();
  const fretAt = (at: number) => clamp(Math.floor((mirrored ? width - at : at) / fretWidth), 0, frets);
  return {
    ...size,
    width,
    boardHeight: opens.length * rowHeight,
    dotSize: dotSizeFor(size),
    x,
    y: (string) => (string - 0.5) * rowHeight,
    across,
    cell: ({ string, fret }) => ({ ...across(fret, fret), top: (string - 1) * rowHeight, height: rowHeight }),
    fretAt,
    spotsOf: ({ fretMin, fretMax }) => rows.flatMap((row) => row.slice(fretMin, fretMax + 1)),
    spotAt: (at, down) => rows[clamp(Math.floor(down / rowHeight), 0, rows.length - 1)][fretAt(at)],
  };
}
