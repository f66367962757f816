/** Where everything on the neck is, in points. Left-handed play mirrors these numbers and nothing else. */
import { clamp } from 'es-toolkit/math/clamp';
import { range } from 'es-toolkit/math/range';

import { spotAt, type Spot } from '@/lib/positions/position';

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
  /** The left edge and the width of a run of whole frets. */
  across(from: number, to: number): { left: number; width: number };
  cell(spot: Spot): Box;
  /** Every place on the neck, string by string. */
  spots: Spot[];
}

/** The strip of fret numbers under the board. */
export const NUMBERS_HEIGHT = 18;

const FRET_WIDTH = { min: 45, max: 96 };
const ROW_HEIGHT = { min: 20, max: 56 };
const BRACKETS_HEIGHT = { min: 56, max: 132 };

/** Shares out the room. The brackets get a fixed band, so that the strings stay put from key to key. */
export function fitNeck(
  room: { width: number; height: number },
  strings: number,
  frets: number,
  withBrackets: boolean,
) {
  const usable = room.height - NUMBERS_HEIGHT;
  const wanted = withBrackets
    ? clamp((usable * 2.4) / (strings + 2.4), BRACKETS_HEIGHT.min, BRACKETS_HEIGHT.max)
    : 0;
  const rowHeight = Math.floor(clamp((usable - wanted) / strings, ROW_HEIGHT.min, ROW_HEIGHT.max));
  return {
    fretWidth: Math.floor(clamp(room.width / (frets + 1), FRET_WIDTH.min, FRET_WIDTH.max)),
    rowHeight,
    bracketsHeight: withBrackets
      ? clamp(usable - strings * rowHeight, BRACKETS_HEIGHT.min, BRACKETS_HEIGHT.max)
      : 0,
  };
}

export function neckGeometry(size: NeckSize): Geometry {
  const { opens, frets, fretWidth, rowHeight, mirrored } = size;
  const width = (frets + 1) * fretWidth;
  const x = (fret: number) => (mirrored ? frets - fret + 0.5 : fret + 0.5) * fretWidth;
  const across = (from: number, to: number) => ({
    left: Math.min(x(from), x(to)) - fretWidth / 2,
    width: (to - from + 1) * fretWidth,
  });
  const spots = opens.flatMap((_, row) => range(frets + 1).map((fret) => spotAt(opens, row, fret)));
  return {
    ...size,
    width,
    boardHeight: opens.length * rowHeight,
    dotSize: Math.min(rowHeight - (rowHeight > 30 ? 6 : 2), fretWidth - 12),
    x,
    y: (string) => (string - 0.5) * rowHeight,
    across,
    cell: ({ string, fret }) => ({ ...across(fret, fret), top: (string - 1) * rowHeight, height: rowHeight }),
    spots,
  };
}
