/** Takes the outlines of the neck's letters from two fonts, and writes them with their licences to src/data/glyphs. */
import { copyFileSync, writeFileSync } from 'node:fs';

import { loadSync, type PathCommand } from 'opentype.js';

const FOLDER = 'src/data/glyphs';
const EM = 1000;
const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789 #/()·–';
/** Their font sets ♭ and ♯ small, low and wide. Here they are a little taller than a capital, and level with it. */
const SIGN = { top: -745, height: 780, margin: 20 };

function open(family: string, subset: string) {
  const from = `node_modules/@fontsource/${family}`;
  copyFileSync(`${from}/LICENSE`, `${FOLDER}/${family}-licence.txt`);
  return loadSync(`${from}/files/${family}-${subset}-700-normal.woff`);
}

function write(commands: PathCommand[]): string {
  const steps = commands.map((command) => {
    if (command.type === 'C') throw new Error('Only quadratic outlines are read.');
    if (command.type === 'Z') return 'Z';
    const points = [...(command.type === 'Q' ? [command.x1, command.y1] : []), command.x, command.y];
    return command.type + points.map(Math.round).join(' ');
  });
  // The library adds a line of no length at most joins.
  return steps.filter((step, i) => step[0] !== 'L' || !steps[i - 1].endsWith(step.slice(1))).join('');
}

const [roboto, symbols] = [open('roboto', 'latin'), open('noto-sans-symbols', 'symbols')];

const letters = Array.from(LETTERS, (letter) => [
  letter,
  {
    width: Math.round(roboto.getAdvanceWidth(letter, EM)),
    path: write(roboto.getPath(letter, 0, 0, EM).commands),
  },
]);

const signs = Array.from('♭♯', (sign) => {
  const { x1, x2, y1, y2 } = symbols.getPath(sign, 0, 0, 1).getBoundingBox();
  const size = SIGN.height / (y2 - y1);
  const { commands } = symbols.getPath(sign, SIGN.margin - x1 * size, SIGN.top - y1 * size, size);
  return [sign, { width: Math.round((x2 - x1) * size + 2 * SIGN.margin), path: write(commands) }];
});

writeFileSync(
  `${FOLDER}/glyphs.json`,
  `${JSON.stringify(Object.fromEntries([...letters, ...signs]), null, 2)}\n`,
);
