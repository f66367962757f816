/** The spec's acceptance checks in a browser. Those that need an ear (3, 5, 6 and 8) are in sound.spec.ts. */
import { button, choice, enter, pickScale, press } from '@e2e/controls';
import { distinct, dots, expect, test } from '@e2e/fixtures';

test('1. Fresh install', async ({ page, open }) => {
  await open();
  expect(distinct(await dots(page))).toBe('A B C D E F G');
  await expect(page.getByTestId('open-strings')).toHaveText('E4B3G3D3A2E2');
  await press(page, 'Presets');
  await expect(page.getByText('No presets yet — save your current setup')).toBeVisible();
});

test('2. Key spelling', async ({ page, open }) => {
  await open({ settings: { labelMode: 'interval' } });
  await press(page, /^Key: /, 'F', /^Labels: /, 'Notes');
  expect(distinct(await dots(page))).toBe('A B♭ C D E F G');
  expect(await page.content()).not.toContain('A♯');
});

test('4. 3NPS availability', async ({ page, open }) => {
  await open();
  await pickScale(page, 'A', 'Minor pentatonic');
  await press(page, /^Position: /);
  await expect(choice(page, '3NPS')).toBeDisabled();
  await expect(page.getByText('Needs a 7-note scale')).toBeVisible();
  await expect(page.getByRole('radio', { name: /^Box [1-5]$/, disabled: false })).toHaveCount(5);
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('7. Harmonized chords', async ({ page, open }) => {
  await open({ settings: { scaleId: 'harmonic-minor' } });
  await press(page, 'Chords');
  await expect(choice(page, /^III\+, /)).toContainText(/E♭ augmented.*1–3–#5/);
});

test('9. Custom tuning', async ({ page, open }) => {
  await open({ settings: { tuningId: 'guitar-open-d' } });
  await press(page, 'Instrument', 'New tuning');
  await enter(page, 'Name', 'Open D');
  await press(page, 'Save', 'Back', 'Presets', 'Save current setup', 'Save');
  await expect(page.getByText('C major · Guitar · Open D · Notes')).toBeVisible();
  await press(page, 'Back', 'Instrument', 'Delete Open D');
  await expect(page.getByRole('dialog')).toContainText('“C major” will go back to Standard');
  await press(page, 'Delete', 'Back', 'Presets');
  await expect(page.getByText('C major · Guitar · Standard (EADGBE) · Notes')).toBeVisible();
});

test('10. Random generator', async ({ page, open }) => {
  await open();
  for (let roll = 0; roll < 20; roll++) {
    await press(page, 'Dice');
    const before = await page.getByTestId('roll').innerText();
    await press(page, 'Reroll');
    await expect(page.getByTestId('roll')).not.toHaveText(before, { useInnerText: true });
    await press(page, 'Use');
    await expect(button(page, 'Start')).toBeEnabled();
    await press(page, 'Back');
  }
});

test('11. Offline', async ({ page, open, context }) => {
  await open();
  await page.waitForLoadState('networkidle');
  await context.setOffline(true);
  await pickScale(page, 'E', 'Dorian');
  await press(
    page,
    'Play all',
    'Chords',
    /^IV, /,
    'Back',
    'Drills',
    'Start',
    'Back',
    'Metronome',
    'Wood',
    'Start',
    'Back',
  );
  await press(
    page,
    'Instrument',
    'Bass',
    'New tuning',
    'Hear string 4',
    'Back',
    'Back',
    'Presets',
    'Save current setup',
    'Save',
  );
  await expect(page.getByText(/^E Dorian · Bass/)).toBeVisible();
  await press(page, 'Back', 'Settings', 'Fixed do', 'Back', 'Dice', 'Use');
  await expect(button(page, 'Start')).toBeEnabled();
});

test('12. Keep awake', async ({ page, open }) => {
  // A headless browser has no screen to keep on, so this counts the wake locks that the app holds.
  await page.addInitScript(() => {
    window.locks = 0;
    navigator.wakeLock.request = async () => (window.locks++, { release: () => window.locks-- });
  });
  await open();
  await press(page, 'Drills');
  for (const [control, locks] of [
    ['Start', 1],
    ['Stop', 0],
    ['Start', 1],
    ['Pause', 0],
    ['Resume', 1],
    ['Back', 0],
  ]) {
    await press(page, control);
    await expect.poll(() => page.evaluate('locks')).toBe(locks);
  }
});
