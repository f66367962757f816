/** The size and outline of a note's dot, which widens to hold its label. */
import type { Geometry } from './geometry';

/** Rough widths of a bold sans-serif's characters, in ems, erring wide. */
const emsOf = (character: string): number =>
  /[Mm]/.test(character) ? 0.92 : /[il]/.test(character) ? 0.32 : /[A-Z]/.test(character) ? 0.7 : 0.6;

export function dotFor(label: string, { dotSize, fretWidth }: Geometry): { fontSize: number; width: number } {
  const ems = Array.from(label, emsOf).reduce((sum, width) => sum + width);
  const fontSize = dotSize >= 30 && label.length <= 2 ? 16 : 13;
  return { fontSize, width: Math.min(fretWidth - 2, Math.max(dotSize, Math.ceil(ems * fontSize) + 6)) };
}

/** A rounded box as SVG path commands, drawn around wherever the pen is. */
export function boxAroundPen(width: number, height: number, corner: number): string {
  const [across, down] = [width - 2 * corner, height - 2 * corner];
  const turn = (dx: number, dy: number) => `a${corner} ${corner} 0 0 1 ${dx * corner} ${dy * corner}`;
  return `m${-across / 2} ${-height / 2}h${across}${turn(1, 1)}v${down}${turn(-1, 1)}h${-across}${turn(-1, -1)}v${-down}${turn(1, -1)}z`;
}

/** The baseline that centres text on a height. */
export const baseline = (middle: number, fontSize: number): number => middle + Math.round(0.35 * fontSize);
