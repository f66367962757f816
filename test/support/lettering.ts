/** Reads what the neck's paths draw, as an eye would: each figure's box, and each label's text and size from its outline. */
import glyphs from '../../src/data/glyphs/glyphs.json';

type Point = [number, number];

const BRIGHT = ['round', 'square', 'pointed'];
export const LAYERS = {
  dots: [...BRIGHT, 'dim', 'soft', 'hollow', 'lit', 'badge'],
  bright: BRIGHT,
  dim: ['dim'],
  soft: ['soft'],
  hollow: ['hollow'],
  lit: ['lit'],
  badge: ['badge'],
};
export type Layer = keyof typeof LAYERS;

/** Each command's letter, and the point where it ends. */
function trace(path: string): { letters: string; points: Point[] } {
  let [pen, start]: Point[] = [
    [0, 0],
    [0, 0],
  ];
  const commands = [...path.matchAll(/([a-z])([^a-z]*)/gi)];
  const points = commands.map(([, letter, rest]) => {
    const numbers = rest.split(' ').map(Number).slice(-2);
    const [x, y] = letter === 'h' ? [numbers[0], 0] : letter === 'v' ? [0, numbers[0]] : numbers;
    pen = /z/i.test(letter) ? start : /[A-Z]/.test(letter) ? [x, y] : [pen[0] + x, pen[1] + y];
    if (/m/i.test(letter)) start = pen;
    return pen;
  });
  return { letters: commands.map(([, letter]) => letter.toLowerCase()).join(''), points };
}

function boxOf(points: Point[]) {
  const [xs, ys] = [0, 1].map((axis) => points.map((point) => point[axis]));
  const [left, top] = [Math.min(...xs), Math.min(...ys)];
  const [width, height] = [Math.max(...xs) - left, Math.max(...ys) - top];
  return { left, top, width, height, x: left + width / 2, y: top + height / 2 };
}

// A capital I is a small l made shorter, and no label has one.
const KNOWN = Object.entries(glyphs)
  .filter(([letter, { path }]) => path && letter !== 'I')
  .map(([letter, { path }]) => ({ letter, ...trace(path) }))
  .sort((a, b) => b.letters.length - a.letters.length);

/** Whether one outline is another, stretched and moved, to within what rounding allows. */
function isAlike(drawn: Point[], known: Point[]): boolean {
  const [a, b] = [boxOf(drawn), boxOf(known)];
  return drawn.every(
    ([x, y], i) =>
      Math.abs(x - a.left - ((known[i][0] - b.left) * a.width) / b.width) < 0.16 &&
      Math.abs(y - a.top - ((known[i][1] - b.top) * a.height) / b.height) < 0.16,
  );
}

/** Each figure begins with the only absolute move in it, which draws nothing. */
const figuresOf = (path: string) =>
  (path.match(/M[^M]*/g) ?? [])
    .map(trace)
    .map(({ letters, points }) => ({ letters: letters.slice(1), points: points.slice(1) }));

export const readFigures = (path: string) => figuresOf(path).map(({ points }) => boxOf(points));

/** Spaces draw nothing, so the texts have none. */
export const readLabels = (path: string) =>
  figuresOf(path).map(({ letters, points }) => {
    let [text, size] = ['', 0];
    for (let at = 0; at < letters.length;) {
      const next = (glyph: (typeof KNOWN)[number]) => points.slice(at, at + glyph.points.length);
      const glyph = KNOWN.find(
        (each) => letters.startsWith(each.letters, at) && isAlike(next(each), each.points),
      );
      if (!glyph) throw new Error(`After "${text}" comes an outline that is no letter.`);
      size ||= Math.round((1000 * boxOf(next(glyph)).height) / boxOf(glyph.points).height);
      text += glyph.letter;
      at += glyph.letters.length;
    }
    return { text, size, ...boxOf(points) };
  });
