import { button, field, press } from '@e2e/controls';
import { expect, test } from '@e2e/fixtures';
import { SIZES } from '@e2e/scenes';

const SHORT_SIZES = [
  { width: 592, height: 336 },
  { width: 800, height: 312 },
];

/** The names of the buttons that start, stop or leave, each with whether the toast overlaps it. */
const overlaps = (page) =>
  page.getByTestId('toast').evaluate((toast) => {
    const over = toast.getBoundingClientRect();
    return [...document.querySelectorAll('[role=button]')]
      .filter(
        (control) =>
          control.checkVisibility() &&
          /^(Stop|Start|Pause|Resume|Play (all|position)|Back)/.test(control.ariaLabel),
      )
      .map((control) => {
        const { left, right, top, bottom } = control.getBoundingClientRect();
        return [
          control.ariaLabel,
          left < over.right && right > over.left && top < over.bottom && bottom > over.top,
        ];
      });
  });

for (const presses of [
  ['Play all'],
  ['Metronome', 'Start'],
  ['Metronome', 'Start', 'Back'],
  ['Metronome', 'Start', 'Back', 'Chords'],
  ['Drills'],
  ['Drills', 'Start'],
]) {
  test(`after ${presses.join(', ')}, the longest toast covers no Start, Pause, Stop or Back`, async ({
    page,
    open,
  }) => {
    // The toast never times out.
    await page.addInitScript(() => {
      const { setTimeout: later } = window;
      window.setTimeout = (act, ms, ...rest) => (ms === 6000 ? 0 : later(act, ms, ...rest));
    });
    await open({ settings: 7, presets: 7, tunings: 7 });
    await press(page, ...presses);
    for (const size of [...SIZES, ...SHORT_SIZES]) {
      await page.setViewportSize(size);
      await page.waitForTimeout(250);
      await expect(page.getByText(/your tunings, presets and settings/)).toBeInViewport({ ratio: 1 });
      const controls = await overlaps(page);
      expect(controls.length).toBeGreaterThan(0);
      expect(
        controls.filter(([, covered]) => covered),
        `at ${size.width}×${size.height}`,
      ).toEqual([]);
    }
  });
}

test('a tempo that is refused as its picker closes is explained', async ({ page, open }) => {
  await open();
  await press(page, /^Play options: /);
  await field(page, 'Tempo').fill('96.5');
  await page.keyboard.press('Escape');
  await expect(page.getByText('Tempo stays at 100. Enter a whole number from 30 to 300.')).toBeVisible();
  await press(page, 'OK');
  await expect(button(page, 'OK')).toHaveCount(0);
});
