/** The whole neck at a glance, what is in view, and real fingers on it. */
import { button, press } from '@e2e/controls';
import { expect, labels, test } from '@e2e/fixtures';

const WHOLE = { ratio: 0.99 };
const UPRIGHT = { width: 390, height: 844 };
const SIDEWAYS = { width: 750, height: 369 };
const BOX_1 = { keyName: 'A', scaleId: 'minor-pentatonic', positionSystem: 'penta', positionIndex: 1 };

const fret = (page, number, string = 3) => button(page, new RegExp(`^String ${string}, fret ${number},`));
async function swipe(page, by) {
  await page.getByTestId('neck').hover();
  await page.mouse.wheel(by, 0);
}

for (const [viewport, last] of [
  [SIDEWAYS, 24],
  [{ width: 844, height: 390 }, 24],
  [{ width: 360, height: 640 }, 12],
  [{ width: 592, height: 336 }, 12],
]) {
  for (const leftHanded of [false, true]) {
    test(`All shows frets 0 to ${last} at ${viewport.width} points (left-handed: ${leftHanded})`, async ({
      page,
      open,
    }) => {
      await page.setViewportSize(viewport);
      await open({
        settings: { leftHanded, instrumentId: 'eight-string', keyName: 'B', labelMode: 'sargam' },
      });
      for (const control of [fret(page, 0, 1), fret(page, last, 8), button(page, /^3NPS \d, frets/).first()])
        await expect(control).toBeInViewport(WHOLE);
      expect(Math.min(...(await labels(page)).map(({ size }) => size))).toBeGreaterThanOrEqual(13);
    });
  }
}

/** Texts in view that are cut short, or cut through by the edge of what holds them. */
const cutTexts = (page) =>
  page.evaluate(() =>
    [...document.querySelectorAll('div[dir=auto], h2')]
      .filter((text) => text.checkVisibility() && !text.closest('[data-testid=neck]'))
      .filter((text) => {
        const box = text.getBoundingClientRect();
        let holder = text.parentElement;
        while (getComputedStyle(holder).overflowY === 'visible') holder = holder.parentElement;
        const { bottom, right } = holder.getBoundingClientRect();
        if (box.top >= bottom - 1 || box.left >= right - 1) return false;
        return (
          box.bottom > bottom + 1 ||
          text.scrollWidth > text.clientWidth ||
          text.scrollHeight > text.clientHeight + 3
        );
      })
      .map((text) => text.textContent),
  );

for (const [scaleId, more] of [
  ['harmonic-minor', {}],
  ['minor-pentatonic', BOX_1],
  ['phrygian-dominant', { labelMode: 'solfege' }],
  ['half-whole-diminished', { keyName: 'F#' }],
  ['suspended-pentatonic', { positionSystem: 'open', positionIndex: 1 }],
  [
    'double-harmonic-major',
    { labelMode: 'interval', positionSystem: 'caged', positionIndex: 2, positionUpper: true },
  ],
]) {
  test(`no text on the fretboard is cut, for ${scaleId}`, async ({ page, open }) => {
    await open({ settings: { scaleId, ...more } });
    for (const size of [
      SIDEWAYS,
      UPRIGHT,
      { width: 390, height: 763 },
      { width: 360, height: 640 },
      { width: 592, height: 336 },
    ]) {
      await page.setViewportSize(size);
      await page.waitForTimeout(300);
      await expect.poll(() => cutTexts(page), { message: `at ${size.width}×${size.height}` }).toEqual([]);
    }
  });
}

test('beside a running metronome, the play options are whole at every size', async ({ page, open }) => {
  await open({ settings: { playRepeat: true, playClick: true, clicksPerBeat: 2, swing: 67 } });
  await press(page, 'Metronome', 'Start', 'Back');
  for (const size of [SIDEWAYS, UPRIGHT, { width: 592, height: 336 }]) {
    await page.setViewportSize(size);
    await page.waitForTimeout(300);
    expect(await cutTexts(page)).toEqual([]);
  }
});

test.describe('upright', () => {
  test.use({ viewport: UPRIGHT, hasTouch: true });

  test('choosing the chosen position again, or playing, brings it back into view', async ({ page, open }) => {
    await open({ settings: BOX_1 });
    for (const presses of [
      [/^Position: /, 'Box 1'],
      [/^Labels: /, 'Degrees'],
      [/^Key: /, 'A'],
      ['Play position'],
    ]) {
      await swipe(page, 700);
      await expect(fret(page, 15)).toBeInViewport();
      await page.getByText(/Play it over/).hover();
      await page.mouse.wheel(0, 400);
      await expect(page.getByText('E4', { exact: true })).not.toBeInViewport();
      await press(page, ...presses);
      for (const number of [5, 8]) await expect(fret(page, number, 1)).toBeInViewport(WHOLE);
      // A wheel that turns during a glide is lost.
      await page.waitForTimeout(600);
    }
  });

  test('the arrows start from the frets in view, which outlast turning the phone', async ({ page, open }) => {
    await open({ settings: { ...BOX_1, positionIndex: 0 } });
    await press(page, 'Previous position');
    await expect(button(page, 'Box 2, frets 7 to 10')).toHaveAttribute('aria-pressed', 'true');
    await press(page, /^Position: /, 'All');
    await swipe(page, 700);
    await expect(fret(page, 24)).toBeInViewport(WHOLE);
    await page.setViewportSize(SIDEWAYS);
    await expect(fret(page, 0)).toBeInViewport(WHOLE);
    await page.setViewportSize(UPRIGHT);
    await expect(fret(page, 2)).not.toBeInViewport();
    await expect(fret(page, 23)).toBeInViewport(WHOLE);
    await press(page, 'Next position');
    await expect(button(page, 'Box 4, frets 12 to 15')).toHaveAttribute('aria-pressed', 'true');
  });

  test('a chord on the whole neck brings the nut into view, and a preset keeps the first octave there', async ({
    page,
    open,
  }) => {
    await open({ presets: [{ id: 'a', name: 'Plain', keyName: 'G' }] });
    await swipe(page, 700);
    await expect(fret(page, 24)).toBeInViewport(WHOLE);
    await press(page, /^Chord: /, 'Dm');
    await expect(fret(page, 0)).toBeInViewport(WHOLE);
    await press(page, /^Position: /, 'CAGED 4 (E)', 'Presets', /^Plain, /);
    await page.waitForTimeout(300);
    await expect(fret(page, 0)).toBeInViewport(WHOLE);
  });

  test('a second tap on Play options only closes it', async ({ page, open }) => {
    await open();
    const { x, y, width, height } = await button(page, /^Play options/).boundingBox();
    for (let tap = 0; tap < 2; tap++) {
      await page.touchscreen.tap(x + width / 2, y + height - 2);
      await page.waitForTimeout(800);
    }
    await expect(button(page, 'Play options: 100 BPM')).toBeVisible();
  });

  for (const leftHanded of [false, true]) {
    test(`a finger at a fret's edge plays that fret, a key does too, and a swipe plays nothing (left-handed: ${leftHanded})`, async ({
      page,
      open,
    }) => {
      await open({ settings: { leftHanded, positionSystem: 'caged', positionIndex: 5 } });
      const neck = page.getByTestId('board');
      const { x, y, width, height } = await fret(page, 10).boundingBox();
      const touch = await page.context().newCDPSession(page);
      const send = (type, ...touchPoints) => touch.send('Input.dispatchTouchEvent', { type, touchPoints });
      await page.touchscreen.tap(x + 1, y + 1);
      await expect(neck).toHaveText('F4');
      await page.touchscreen.tap(x + width + 1, y + height - 1);
      await expect(neck).toHaveText(leftHanded ? 'E4' : 'F♯4');
      await fret(page, 12).press('Enter');
      await expect(neck).toHaveText('G4');
      await expect(neck).toHaveText('');
      await Promise.all([
        send('touchStart', { x, y }),
        send('touchMove', { x: x + 40, y }),
        send('touchEnd'),
      ]);
      await page.waitForTimeout(200);
      expect(await neck.textContent()).toBe('');
    });
  }
});
