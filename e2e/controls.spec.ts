/** Controls whose browser form differs from the one that Jest sees. */
import { button, enter, field, press } from '@e2e/controls';
import { expect, test } from '@e2e/fixtures';

test('the tempo slider drags end to end, and + repeats while held', async ({ page, open }) => {
  await open();
  await press(page, 'Metronome');
  await page.getByRole('slider').hover();
  const { x, y, width, height } = await page.getByRole('slider', { name: 'Tempo slider' }).boundingBox();
  await page.mouse.move(x + width / 3, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width, y + height / 2, { steps: 10 });
  await expect(field(page, 'Tempo')).toHaveValue('300');
  await page.mouse.move(x, y + height / 2, { steps: 10 });
  await page.mouse.up();
  await expect(field(page, 'Tempo')).toHaveValue('30');

  await button(page, 'Increase tempo').hover();
  await page.mouse.down();
  await expect(field(page, 'Tempo')).toHaveValue(/^[4-9]\d$/);
  await page.mouse.up();
  await page.waitForTimeout(200);
  const reached = await field(page, 'Tempo').inputValue();
  await page.waitForTimeout(400);
  await expect(field(page, 'Tempo')).toHaveValue(reached);
});

test('a typed value between the slider’s steps is kept, and a refused one is explained', async ({
  page,
  open,
}) => {
  await open();
  await press(page, 'Settings');
  await enter(page, 'Note volume', '33');
  await field(page, 'Fret count').fill('99');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('alert')).toHaveText('Enter a whole number from 12 to 24');
  await expect(field(page, 'Fret count')).toHaveValue('24');
  await expect(field(page, 'Note volume')).toHaveValue('33');
});

test('the last of 1,000 presets can be reached and applied', async ({ page, open }) => {
  await open({
    presets: Array.from({ length: 1000 }, (_, i) => ({
      id: `${i}`,
      name: `Number ${i}`,
      keyName: i ? 'C' : 'Ab',
    })),
  });
  await press(page, 'Presets');
  await page.mouse.move(400, 300);
  await expect(async () => {
    await page.mouse.wheel(0, 100_000);
    await expect(page.getByText('Number 0', { exact: true })).toBeInViewport({ timeout: 500 });
  }).toPass();
  await press(page, /^Number 0, /);
  await expect(button(page, 'Key: A♭')).toBeVisible();
});

test('a tap outside closes a sheet, unless a name is being typed in it', async ({ page, open }) => {
  await open();
  await press(page, 'Dice', 'Reroll');
  await page.mouse.click(20, 200);
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await press(page, 'Presets', 'Save current setup');
  await field(page, 'Name').click();
  await field(page, 'Name').fill('Half typed');
  await page.mouse.click(20, 200);
  await expect(field(page, 'Name')).toHaveValue('Half typed');
});

test.describe('upright', () => {
  test.use({ viewport: { width: 390, height: 844 } });

  test('the second half of a double tap does nothing to what appears under it', async ({ page, open }) => {
    await open();
    await press(page, 'Instrument', 'New tuning');
    await enter(page, 'Name', 'Mine');
    await button(page, 'Save').dblclick({ delay: 30 });
    await press(page, 'Back');
    await button(page, 'Dice').dblclick({ delay: 30 });
    await press(page, 'Cancel');
    await expect(page.getByText('Guitar · Mine')).toBeVisible();
  });

  test('the neck stays where it was scrolled to, and a sheet’s backdrop follows a rotation', async ({
    page,
    open,
  }) => {
    await open();
    const high = button(page, /^String 3, fret 17,/);
    await high.click();
    await press(page, 'Metronome', 'Back', 'Dice', 'Reroll');
    await expect(page.getByLabel(/^String 3, fret 17,/)).toBeInViewport();
    await page.setViewportSize({ width: 844, height: 390 });
    await press(page, 'Reroll');
    await page.mouse.click(820, 100);
    await expect(page.getByRole('dialog')).toHaveCount(0);
  });
});

test('a screen reader hears which segment is chosen, and whether a panel is open', async ({ page, open }) => {
  await open();
  await press(page, 'Metronome', 'Wood', /^Silent bars/);
  await expect(page.getByRole('radio', { checked: true })).toHaveText(['Wood', '1']);
  await expect(page.getByRole('button', { expanded: true })).toHaveAccessibleName('Silent bars: Off');
});

test('a ramp’s step does not spoil a tempo that is about to be typed', async ({ page, open }) => {
  await open({ settings: { metronomeBpm: 200, trainerOn: true, trainerBars: 1, trainerTarget: 300 } });
  await press(page, 'Metronome', 'Start');
  await expect(field(page, 'Tempo')).not.toHaveValue('200');
  await field(page, 'Tempo').click();
  await page.waitForTimeout(2000);
  await page.keyboard.type('90');
  await expect(field(page, 'Tempo')).toHaveValue('90');
});
