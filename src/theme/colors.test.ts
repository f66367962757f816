import { LIGHT, DARK } from './colors';

const luminance = (hex) =>
  [0.2126, 0.7152, 0.0722].reduce((sum, weight, i) => {
    const value = parseInt(hex.slice(1 + 2 * i, 3 + 2 * i), 16) / 255;
    return sum + weight * (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4);
  }, 0.05);

const PAIRS = [
  ...['text', 'muted', 'action', 'mint', 'amber', 'red'].flatMap((text) =>
    ['page', 'panel', 'raised', 'actionTint'].map((ground) => [text, ground]),
  ),
  ...['action', 'mint', 'violet', 'glow', 'red'].map((ground) => ['onFill', ground]),
  ['dimText', 'dimDot'],
];

test.each([
  ['dark', DARK],
  ['light', LIGHT],
])('text has a contrast of 4.5 on every ground in the %s look', (_, colors) => {
  const weak = PAIRS.filter((pair) => {
    const [a, b] = pair.map((name) => luminance(colors[name]));
    return Math.max(a / b, b / a) < 4.5;
  });
  expect(weak).toEqual([]);
});
