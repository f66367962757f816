/** Photographs the web build into .cache/screenshots: every scene, or those named, at each size, dark, light and in large text. */
import { chromium } from '@playwright/test';

import { SINGLE_LINE_SCALE } from '@/theme/sizes';
import { chromiumOptions } from '@e2e/chromium';
import { enlargeText, reachScene, SCENES, SIZES } from '@e2e/scenes';
import { serveBuild } from '@e2e/site';

const LARGE_TEXT = 1.6;

async function photograph(names: string[]) {
  const site = await serveBuild();
  const browser = await chromium.launch(chromiumOptions());
  for (const name of names) {
    const shots = SIZES.map(async (viewport) => {
      const page = await browser.newPage({ viewport, colorScheme: 'dark', deviceScaleFactor: 2 });
      const save = (look: string) =>
        page.screenshot({ path: `.cache/screenshots/${name}-${viewport.width}-${look}.png` });
      await site.open(page, SCENES[name].stored);
      await reachScene(page, SCENES[name]);
      await save('dark');
      await page.emulateMedia({ colorScheme: 'light' });
      await reachScene(page, { presses: [] });
      await save('light');
      await enlargeText(page, LARGE_TEXT, SINGLE_LINE_SCALE);
      await reachScene(page, { presses: [] });
      await save('large');
      await page.close();
    });
    await Promise.all(shots);
  }
  await browser.close();
  site.close();
}

void photograph(process.argv.length > 2 ? process.argv.slice(2) : Object.keys(SCENES));
