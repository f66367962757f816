/** The second half of a double tap does nothing to what has just appeared under the finger. */
import { button, field, press } from '@e2e/controls';
import { expect, test } from '@e2e/fixtures';

import v1 from '@test/stored-v1.json';

test.use({ viewport: { width: 390, height: 844 }, hasTouch: true });

// The page's timers move only when told to, so that a busy machine cannot stretch the gap between two taps.
async function stopClock(page) {
  await page.waitForTimeout(700);
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 60_000);
}

async function centreOf(control) {
  const { x, y, width, height } = await control.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** A finger never lands on quite the same point twice. */
async function tapTwice(page, { x, y }, gapMs = 450) {
  await page.touchscreen.tap(x, y);
  await page.clock.runFor(gapMs);
  await page.touchscreen.tap(x + 6, y + 2);
  await page.clock.runFor(100);
}

const stored = (page, key) => page.evaluate((name) => JSON.parse(localStorage.getItem(name)), key);

const isAt = (control, { x, y }) =>
  control.evaluate((element, point) => document.elementsFromPoint(point.x, point.y).includes(element), {
    x,
    y,
  });

for (const [width, height, gapMs] of [
  [390, 844, 40],
  [390, 844, 800],
  [592, 336, 800],
  [1180, 820, 800],
]) {
  test(`at ${width}×${height} Delete opens clear of every bin, and a second tap ${gapMs} ms later deletes nothing`, async ({
    page,
    open,
  }) => {
    await page.setViewportSize({ width, height });
    await open({ ...v1, settings: { tuningId: v1.tunings[0].id } });
    for (const [screen, bin] of [
      ['Presets', 'Delete Bass blues'],
      ['Instrument', 'Delete Open D minor'],
    ]) {
      await press(page, screen, bin);
      const destroy = await button(page, 'Delete').boundingBox();
      await press(page, 'Cancel');
      // A list scrolls, so a bin can be at any height.
      expect(destroy.x + destroy.width).toBeLessThan((await button(page, bin).boundingBox()).x);
      if (screen === 'Presets') await press(page, 'Back');
    }
    await stopClock(page);
    await tapTwice(page, await centreOf(button(page, 'Delete Open D minor')), gapMs);
    expect([await stored(page, 'tunings'), await stored(page, 'presets')]).toEqual([v1.tunings, v1.presets]);
  });
}

for (const [screen, name, next] of [
  [[], 'Play all', 'Stop'],
  [['Play all'], 'Stop', 'Play all'],
  [['Metronome', 'Start'], 'Stop', 'Start'],
  [['Drills'], 'Start', 'Pause'],
  [['Drills', 'Start'], 'Pause', 'Resume'],
]) {
  test(`two taps on ${[...screen, name].join(' > ')}, 150 ms apart, count once`, async ({ page, open }) => {
    await open();
    await press(page, ...screen);
    const point = await centreOf(button(page, name));
    await stopClock(page);
    await tapTwice(page, point, 150);
    expect(await isAt(button(page, next), point)).toBe(true);
  });
}

for (const tile of ['Play options', 'Labels']) {
  test(`two taps on the ${tile} tile, high or low, only open its picker`, async ({ page, open }) => {
    await open({ settings: { labelMode: 'degree' } });
    const { x, y, width, height } = await button(page, new RegExp(`^${tile}: `)).boundingBox();
    await stopClock(page);
    for (const down of [0.1, 0.5, 0.9]) {
      await tapTwice(page, { x: x + width / 2, y: y + down * height });
      await expect(page.getByRole('dialog', { name: `${tile} picker` })).toBeVisible();
      expect(await stored(page, 'settings')).toEqual({ labelMode: 'degree' });
      await page.keyboard.press('Escape');
      await page.clock.runFor(1000);
    }
  });
}

test('two taps on a key only choose it', async ({ page, open }) => {
  await open();
  await press(page, /^Key: /);
  await stopClock(page);
  await tapTwice(page, await centreOf(page.getByRole('radio', { name: 'D', exact: true })));
  await expect(button(page, 'Key: D')).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(page.getByRole('heading', { name: 'Scales' })).toHaveCount(0);
});

test('a second click leaves the keyboard with the field that took it', async ({ page, open }) => {
  await open();
  await press(page, 'Presets');
  const { x, y } = await centreOf(button(page, 'Save current setup'));
  await stopClock(page);
  await page.mouse.click(x, y);
  await page.clock.runFor(300);
  await page.mouse.click(x, y);
  await page.keyboard.type('Mine');
  await expect(field(page, 'Name')).toHaveValue('Mine');
});

test('a tap elsewhere, or a key, answers at once', async ({ page, open }) => {
  await open();
  const metronome = await centreOf(button(page, 'Metronome'));
  await stopClock(page);
  await page.touchscreen.tap(metronome.x, metronome.y);
  const faster = await centreOf(button(page, 'Increase tempo'));
  await page.touchscreen.tap(faster.x, faster.y);
  await page.keyboard.press('Enter');
  await expect(field(page, 'Tempo')).toHaveValue('122');
  await expect(page.getByTestId('tap-shield')).toBeAttached();
});

for (const [name, expected] of [
  [/^CAGED 3 \(G\), frets 7/, { scaleId: 'dorian', positionIndex: 3 }],
  ['E Phrygian', { keyName: 'E', scaleId: 'phrygian' }],
]) {
  test(`two taps on ${name} choose it once, though something else moves under the finger`, async ({
    page,
    open,
  }) => {
    await open({ settings: { keyName: 'D', scaleId: 'dorian', positionSystem: 'caged', positionIndex: 2 } });
    if (typeof name === 'string') await button(page, name).scrollIntoViewIfNeeded();
    const { x, y, height } = await button(page, name).boundingBox();
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await stopClock(page);
    await tapTwice(page, { x: x + 40, y: y + height / 2 });
    expect(await stored(page, 'settings')).toMatchObject(expected);
  });
}
