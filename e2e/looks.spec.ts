/** Access and layout, on every screen and sheet. */
import { AxeBuilder } from '@axe-core/playwright';

import { button, press } from '@e2e/controls';
import { expect, test } from '@e2e/fixtures';
import { reachScene, SCENES, SIZES } from '@e2e/scenes';

/** Controls that are too small for a finger, or stick out sideways. The neck scrolls, and has its own rule. */
const misfits = (page) =>
  page.evaluate(() =>
    [...document.querySelectorAll('[role=button], [role=radio], input:not([type=checkbox])')]
      .filter((control) => control.checkVisibility() && !control.closest('[data-testid=neck]'))
      .filter((control) => {
        const { left, right, width, height } = control.getBoundingClientRect();
        return left < 0 || right > innerWidth + 0.5 || Math.min(width, height) < 43.5;
      })
      .map((control) => `${control.ariaLabel} at ${innerWidth}`),
  );

for (const [name, scene] of Object.entries(SCENES)) {
  test(`${name}: axe finds nothing serious, dark or light, and controls fit at every size`, async ({
    page,
    open,
  }) => {
    await open(scene.stored);
    await reachScene(page, scene);
    for (const [i, size] of SIZES.entries()) {
      await page.setViewportSize(size);
      await page.emulateMedia({ colorScheme: i % 2 ? 'light' : 'dark' });
      await reachScene(page, { presses: [] });
      expect(await misfits(page)).toEqual([]);
      if (i > 1) continue;
      const { violations } = await new AxeBuilder({ page }).analyze();
      const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
      expect(serious.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`)).toEqual([]);
    }
  });
}

test('on its side, eight strings, their brackets and the play buttons all fit without scrolling', async ({
  page,
  open,
}) => {
  await open({ settings: { instrumentId: 'eight-string', tuningId: 'eight-string-drop-e' } });
  const boxes = await Promise.all(
    [/^Key: /, /^String 1, fret 0,/, /^String 8, fret 0,/].map((name) => button(page, name).boundingBox()),
  );
  const brackets = await Promise.all(
    (await button(page, /^3NPS \d, frets/).all()).map((bracket) => bracket.boundingBox()),
  );
  const play = await button(page, 'Play all').boundingBox();
  expect(boxes[0].y + boxes[0].height).toBeLessThan(boxes[1].y);
  expect(brackets).toHaveLength(12);
  for (const { y, height } of brackets)
    expect([y > boxes[2].y + boxes[2].height, y + height <= play.y]).toEqual([true, true]);
  expect(play.y + play.height).toBeLessThanOrEqual(390);
});

for (const reducedMotion of ['reduce', 'no-preference']) {
  test(`with motion set to ${reducedMotion}, the neck ${reducedMotion === 'reduce' ? 'flips at once' : 'swings open'}`, async ({
    page,
    open,
  }) => {
    await page.emulateMedia({ reducedMotion });
    await open();
    await press(page, 'Settings');
    await page.getByText('Left-handed mode').click();
    const scales = await page.getByTestId('neck').evaluateHandle((neck) => {
      const seen = new Set();
      new MutationObserver(() => seen.add(neck.style.transform)).observe(neck, { attributes: true });
      return seen;
    });
    await reachScene(page, { presses: ['Back'] });
    expect(await scales.evaluate((seen) => seen.size > 2)).toBe(reducedMotion !== 'reduce');
  });
}
