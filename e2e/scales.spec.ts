/** The scale picker's scrolling, which needs a real layout. */
import { choice, field, press } from '@e2e/controls';
import { expect, test } from '@e2e/fixtures';

test('the list opens at the current scale, and a search starts at its best result', async ({
  page,
  open,
}) => {
  await open({ settings: { scaleId: 'iwato' } });
  await press(page, /^Scale: /);
  await expect(choice(page, /^Iwato, /)).toBeInViewport();
  await field(page, 'Search scales').fill('a');
  await expect(choice(page, /^A major, /)).toBeInViewport();
  await field(page, 'Search scales').fill('');
  await expect(choice(page, /^Iwato, /)).toBeInViewport();
});
