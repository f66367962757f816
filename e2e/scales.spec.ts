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

// The fixture fails a test on any uncaught error, which on a phone would close the app.
test('typing fast on a slow device throws nothing while the list shrinks', async ({ page, open }) => {
  await open();
  await press(page, /^Scale: /);
  const search = field(page, 'Search scales');
  await (await page.context().newCDPSession(page)).send('Emulation.setCPUThrottlingRate', { rate: 4 });
  for (let round = 0; round < 12; round++) {
    await search.fill('');
    await search.pressSequentially('harmonic minor', { delay: 5 * (round % 4) });
    await expect(choice(page, /^Harmonic minor, /)).toBeInViewport();
  }
});
