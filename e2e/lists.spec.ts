/** What matters is brought into view: a list's chosen row, and a form's wrong field. */
import { button, choice, enter, field, press } from '@e2e/controls';
import { expect, test } from '@e2e/fixtures';

import v1 from '@test/stored-v1.json';

const WHOLE = { ratio: 1 };

const MANY = Array.from({ length: 40 }, (_, i) => ({ ...v1.tunings[0], id: `${i}`, name: `Mine ${i}` }));

for (const [width, height] of [
  [390, 844],
  [750, 369],
  [592, 336],
]) {
  test(`at ${width}×${height} Instrument opens with Layout, New tuning and the chosen one in view, and keeps its place after an edit`, async ({
    page,
    open,
  }) => {
    await page.setViewportSize({ width, height });
    await open({ tunings: MANY, settings: { tuningId: '39' } });
    await press(page, 'Instrument');
    for (const name of [/^Mine 39, /, 'Guitar', 'Baritone'])
      await expect(choice(page, name)).toBeInViewport(WHOLE);
    await expect(button(page, 'New tuning')).toBeInViewport(WHOLE);

    await choice(page, /^Mine 39, /).hover();
    await page.mouse.wheel(0, -20 * 60);
    await expect(choice(page, /^Mine 39, /)).not.toBeInViewport();
    const pencil = button(page, 'Edit Mine 18');
    await pencil.scrollIntoViewIfNeeded();
    const before = await pencil.boundingBox();
    await press(page, 'Edit Mine 18', 'Raise string 6', 'Save');
    await expect(choice(page, /^Mine 18, D♯2/)).toBeInViewport();
    expect(await pencil.boundingBox()).toEqual(before);
  });
}

test('the tunings open at the top if the chosen one shows there', async ({ page, open }) => {
  await open();
  await press(page, 'Instrument', /^Half step down/, 'Back', 'Instrument');
  for (const name of [/^Half step down/, /^Standard/]) await expect(choice(page, name)).toBeInViewport(WHOLE);
});

test('a preset that has just been saved is in view', async ({ page, open }) => {
  await open({ presets: MANY.map(({ id, name }) => ({ id, name })) });
  await press(page, 'Presets');
  await button(page, /^Mine 39, /).hover();
  await page.mouse.wheel(0, 1000);
  await expect(button(page, /^Mine 39, /)).not.toBeInViewport();
  await press(page, 'Save current setup', 'Save');
  await expect(button(page, /^C major, /)).toBeInViewport(WHOLE);
});

test('a refused tuning scrolls to the wrong field, and a saved one is in view', async ({ page, open }) => {
  await page.setViewportSize({ width: 592, height: 336 });
  await open({ settings: { instrumentId: 'guitar' } });
  await press(page, 'Instrument', 'New tuning');
  await expect(button(page, 'Save')).toBeInViewport(WHOLE);
  await enter(page, 'String 2', 'B');
  await press(page, 'Save');
  await expect(field(page, 'Name')).toBeInViewport(WHOLE);
  await enter(page, 'Name', 'Mine');
  await press(page, 'Save');
  await expect(page.getByText('Not saved yet. Check string 2.')).toBeInViewport(WHOLE);
  await expect(field(page, 'String 2')).toBeInViewport(WHOLE);
  await expect(page.getByText(/^Type a note and its octave/)).toBeInViewport(WHOLE);
  await enter(page, 'String 2', 'A3');
  await press(page, 'Save');
  await expect(choice(page, /^Mine, /)).toBeInViewport(WHOLE);
});
