/**
 * Text as outlines, so that all the labels of one colour are one path, and every phone draws them alike.
 * The glyphs are a thousand units to the em, with the baseline at 0.
 */
import { sumBy } from 'es-toolkit/math/sumBy';

import glyphs from '@/data/glyphs/glyphs.json';

const GLYPHS: Record<string, { width: number; path: string }> = glyphs;
const EM = 1000;
const CAPITAL_HEIGHT = 711;

/** In ems. */
export const widthOf = (text: string): number => sumBy([...text], (letter) => GLYPHS[letter].width) / EM;

function trace(text: string, size: number, width: number): string {
  // Points are rounded to tenths where they lie, so that the steps between them add up to no drift.
  const [across, down] = [(10 * width) / widthOf(text) / EM, (10 * size) / EM];
  let [left, pen, start] = [(-widthOf(text) * EM) / 2, [0, 0], [0, 0]];
  let outline = '';
  for (const letter of text) {
    for (const step of GLYPHS[letter].path.match(/[MLQZ][^MLQZ]*/g) ?? []) {
      const numbers = step === 'Z' ? [] : step.slice(1).split(' ');
      const points = numbers.map((n, i) =>
        Math.round(i % 2 ? (+n + CAPITAL_HEIGHT / 2) * down : (+n + left) * across),
      );
      outline += step[0].toLowerCase() + points.map((point, i) => (point - pen[i % 2]) / 10).join(' ');
      pen = step === 'Z' ? start : points.slice(-2);
      if (step[0] === 'M') start = pen;
    }
    left += GLYPHS[letter].width;
  }
  return outline;
}

const traced = new Map<string, string>();

/** Path commands for a text centred wherever the pen is, condensed if it is wider than `room`. */
export function textAroundPen(text: string, size: number, room = Infinity): string {
  const width = Math.min(widthOf(text) * size, room);
  const key = `${size} ${width} ${text}`;
  if (!traced.has(key)) traced.set(key, trace(text, size, width));
  return traced.get(key)!;
}
