/** Where everything on the neck is, in points. Left-handed play mirrors these numbers and nothing else. */
import { clamp } from 'es-toolkit/math/clamp';
import { range } from 'es-toolkit/math/range';

import { spotAt, type Spot } from '@/lib/positions/position';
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
  /** Every place on the neck, string by string. */
  spots: Spot[];
}

/** The strip of fret numbers under the board. */
export const NUMBERS_HEIGHT = 18;

/** Sizes for the whole neck, and for a position that is enlarged to be read from a stand. */
const WHOLE = { narrowestFret: 40, tallestRow: 56, bracketRows: 2.2, tallestBrackets: 132 };
const ENLARGED = { narrowestFret: 32, tallestRow: 76, bracketRows: 1.5, tallestBrackets: 88 };
/** Frets, rows and brackets go under a finger's size only to keep what matters in view. */
const LOWEST = { row: 16, brackets: 36 };
/** It holds a 20-point label. */
const READABLE_DOT = 28;
/** A fret is no wider than this many rows, so that a shape keeps its look. */
const WIDEST_FRET = 2.6;

interface Contents {
  strings: number;
  frets: number;
  withBrackets: boolean;
  /** How many frets to enlarge to the width of the view. */
  span?: number;
}

/** Shares out the room. The brackets get a fixed band, so that the strings stay put from key to key. */
export function fitNeck(
  view: { width: number; height: number },
  { strings, frets, withBrackets, span }: Contents,
) {
  const { narrowestFret, tallestRow, bracketRows, tallestBrackets } = span ? ENLARGED : WHOLE;
  const usable = view.height - NUMBERS_HEIGHT;
  const wantedBrackets = clamp((usable * bracketRows) / (strings + bracketRows), MIN_TOUCH, tallestBrackets);
  const rowHeight = Math.floor(
    clamp((usable - (withBrackets ? wantedBrackets : 0)) / strings, LOWEST.row, tallestRow),
  );
  const fitting = view.width / (span ?? frets + 1);
  const roomy = span ? Math.min(view.width / (span + 1), WIDEST_FRET * rowHeight) : fitting;
  const narrowest = fitting < narrowestFret ? MIN_TOUCH : Math.min(MIN_TOUCH, fitting);
  return {
    fretWidth: Math.floor(Math.max(narrowest, roomy, view.width / (frets + 1))),
    rowHeight,
    bracketsHeight: withBrackets
      ? clamp(Math.floor(usable - strings * rowHeight), LOWEST.brackets, tallestBrackets)
      : 0,
  };
}

/** A dot leaves some air in its cell, unless the rows are so low that its label needs the room. */
function dotSizeFor({ rowHeight, fretWidth }: NeckSize): number {
  const needed = Math.min(rowHeight - 1, READABLE_DOT);
  return Math.floor(Math.min(Math.max(0.86 * rowHeight, needed), 0.78 * fretWidth));
}

export function neckGeometry(size: NeckSize): Geometry {
  const { opens, frets, fretWidth, rowHeight, mirrored } = size;
  const width = (frets + 1) * fretWidth;
  const x = (fret: number) => (mirrored ? frets - fret + 0.5 : fret + 0.5) * fretWidth;
  const across = (from: number, to: number) => ({
    left: x(mirrored ? to : from) - fretWidth / 2,
    width: (to - from + 1) * fretWidth,
  });
  const spots = opens.flatMap((_, row) => range(frets + 1).map((fret) => spotAt(opens, row, fret)));
  return {
    ...size,
    width,
    boardHeight: opens.length * rowHeight,
    dotSize: dotSizeFor(size),
    x,
    y: (string) => (string - 0.5) * rowHeight,
    across,
    cell: ({ string, fret }) => ({ ...across(fret, fret), top: (string - 1) * rowHeight, height: rowHeight }),
    spots,
  };
}
