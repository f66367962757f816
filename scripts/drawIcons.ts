/** Draws the icon, its Android foreground (also the splash) and the favicon: a corner of the neck with three notes. */
import { chromium } from '@playwright/test';

import { DARK } from '@/theme/colors';
import { chromiumOptions } from '@e2e/chromium';

const strings = [-24, 0, 24].map(
  (y, i) => `<path d="M-40 ${y}H40" stroke="${DARK.stringWire}" stroke-width="${1.4 + i * 0.7}"/>`,
);
const frets = [-12, 14].map((x) => `<path d="M${x} -34V34" stroke="${DARK.outline}" stroke-width="2"/>`);
const MARK = `<g stroke-linecap="round">${frets.join('')}${strings.join('')}</g>
  <path d="M-38 -34V34" stroke="${DARK.nut}" stroke-width="5" stroke-linecap="round"/>
  <rect x="-34" y="14.5" width="19" height="19" rx="4" fill="${DARK.mint}"/>
  <circle cx="1" cy="0" r="10" fill="${DARK.action}"/><circle cx="27" cy="-24" r="10" fill="${DARK.action}"/>`;

/** `field` is the picture's width in the mark's units; Android crops its foreground to the middle. */
const PICTURES = [
  { file: 'icon', pixels: 1024, field: 116, ground: DARK.page },
  { file: 'icon-foreground', pixels: 1024, field: 180, ground: 'none' },
  { file: 'favicon', pixels: 64, field: 96, ground: DARK.page },
];

async function draw() {
  const browser = await chromium.launch(chromiumOptions());
  for (const { file, pixels, field, ground } of PICTURES) {
    const page = await browser.newPage({ viewport: { width: pixels, height: pixels } });
    const box = `${-field / 2} ${-field / 2} ${field} ${field}`;
    await page.setContent(
      `<body style="margin:0"><svg viewBox="${box}" style="display:block;background:${ground}">${MARK}</svg>`,
    );
    await page.screenshot({ path: `assets/${file}.png`, omitBackground: true });
  }
  await browser.close();
}

void draw();
