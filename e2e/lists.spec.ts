/** What matters is brought into view: a list's chosen row, and a form's wrong field. */
import { button, choice, enter, field, press } from '@e2e/controls';
import { expect, test } from '@e2e/fixtures';

import v1 from '@test/stored-v1.json';

const WHOLE = { ratio: 1 };

test('the tunings open at the chosen one, or at the top if it shows there', async ({ page, open }) => {
  await open({ tunings: v1.tunings, settings: { tuningId: v1.tunings[0].id } });
  await press(page, 'Instrument');
  await expect(choice(page, /^Open D minor/)).toBeInViewport(WHOLE);
  await page.mouse.move(400, 200);
  await page.mouse.wheel(0, -2000);
  await press(page, /^Half step down/, 'Back', 'Instrument');
  await expect(choice(page, /^Half step down/)).toBeInViewport(WHOLE);
  await expect(choice(page, 'Guitar')).toBeInViewport(WHOLE);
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
