/** Five practice sessions, as a new user would have them. */
import { button, choice, enter, field, pickScale, press } from '@e2e/controls';
import { distinct, dots, expect, test, watchHighlight } from '@e2e/fixtures';

const fret = (page, string, number) => button(page, new RegExp(`^String ${string}, fret ${number},`));

async function setPlayTempo(page, bpm) {
  await press(page, /^Play options: /);
  await enter(page, 'Tempo', bpm);
  await page.keyboard.press('Escape');
}

test.describe('upright', () => {
  test.use({ viewport: { width: 390, height: 844 } });

  test('learn the five A minor pentatonic boxes, then run one as a drill', async ({ page, open }) => {
    await open();
    await pickScale(page, 'A', 'Minor pentatonic');
    for (const [box, low, high] of [
      [1, 5, 8],
      [2, 7, 10],
      [3, 9, 13],
      [4, 0, 3],
      [5, 2, 5],
    ]) {
      await press(page, /^Position: /, `Box ${box}`);
      expect(await dots(page, 'bright')).toHaveLength(12);
      for (const number of [low, high]) await expect(fret(page, 3, number)).toBeInViewport({ ratio: 0.9 });
    }
    await press(page, /^Position: /, 'Box 3', 'Settings', 'Back');
    await expect(fret(page, 2, 13)).toBeInViewport();
    await press(page, 'Drills', /^Drill: /, 'Pentatonic run', /^Position: /);
    await expect(choice(page, 'Box 3')).toBeChecked();
    const visits = await watchHighlight(page);
    await press(page, 'Start');
    await expect
      .poll(async () => (await visits()).slice(0, 5), { timeout: 20_000 })
      .toEqual(['6:10', '6:12', '5:10', '5:12', '4:10']);
  });

  test('make a tuning and a preset, restart, and find everything as it was', async ({ page, open }) => {
    await open();
    await pickScale(page, 'B♭', 'Lydian');
    await press(page, /^Labels: /, 'Intervals', 'Instrument', 'New tuning');
    await enter(page, 'Name', 'Nick’s <b>C</b> 🎸');
    await enter(page, 'String 6', ' c2');
    await press(page, 'Lower string 5', 'Lower string 5', 'Save', 'Back', 'Presets', 'Save current setup');
    await field(page, 'Name').fill('Утро');
    await page.keyboard.press('Enter');
    await expect(page.getByText('Утро')).toBeVisible();

    await page.reload();
    for (const name of ['Key: B♭', 'Scale: Lydian', 'Labels: Intervals'])
      await expect(button(page, name)).toBeVisible();
    await expect(page.getByTestId('open-strings')).toHaveText('E4B3G3D3G2C2');
    await press(page, /^Key: /, 'D', 'Presets', 'Утро, B♭ Lydian · Guitar · Nick’s <b>C</b> 🎸 · Intervals');
    await expect(button(page, 'Key: B♭')).toBeVisible();
  });
});

test('left-handed on an 8-string in drop E, play through F♯ Phrygian dominant and read its chords', async ({
  page,
  open,
}) => {
  await open();
  await press(page, 'Settings');
  await page.getByText('Left-handed mode').click();
  await press(page, 'Back', 'Instrument', '8-string', /^Drop E/, 'Back');
  await pickScale(page, 'F♯', 'Phrygian dominant');
  expect(distinct(await dots(page))).toBe('A♯ B C♯ D E F♯ G');
  await setPlayTempo(page, '240');
  const visits = await watchHighlight(page);
  await press(page, 'Play position');
  await expect(button(page, 'Stop')).toBeVisible();
  await expect(button(page, 'Play position')).toBeVisible({ timeout: 20_000 });
  expect(new Set((await visits()).map((spot) => spot[0])).size).toBe(8);
  await press(page, 'Chords', /^II, G major/);
  expect(distinct(await dots(page, 'bright'))).toBe('B D G');
  await expect(choice(page, 'I7, F♯7, F♯ A♯ C♯ E · 1–3–5–b7')).toBeVisible();
});

test('on a 12-fret neck in DADGAD, play all of E♭ Dorian', async ({ page, open }) => {
  await open();
  await press(page, 'Settings');
  await enter(page, 'Fret count', '12');
  await press(page, 'Back', 'Instrument');
  await choice(page, /^Standard/).hover();
  await page.mouse.wheel(0, 600);
  await press(page, /DADGAD/, 'Back');
  await pickScale(page, 'E♭', 'Dorian');
  await setPlayTempo(page, '300');
  await press(page, 'Play all');
  await expect(fret(page, 6, 15)).toBeInViewport({ timeout: 20_000 });
  await expect(button(page, 'Play all')).toBeVisible({ timeout: 20_000 });
  await expect(fret(page, 6, 13)).toHaveCount(0);
});

test('take a tempo by tapping, ramp from 80 to 120, and read the neck meanwhile', async ({ page, open }) => {
  await open();
  await press(page, 'Metronome');
  await button(page, 'Tap tempo').evaluate(async (pad) => {
    const start = performance.now();
    for (let tap = 0; tap < 7; tap++) {
      await new Promise((done) => setTimeout(done, start + 750 * tap - performance.now()));
      pad.click();
    }
  });
  await expect(field(page, 'Tempo')).toHaveValue(/^(79|80|81)$/);
  await press(page, /^Tempo ramp/);
  await page.getByRole('switch', { name: 'Use the ramp' }).click();
  for (const [name, value] of [
    ['Target', '120'],
    ['Step', '20'],
    ['Bars between steps', '1'],
  ])
    await enter(page, name, value);
  await press(page, 'Start', 'Back', /^Key: /, 'E', 'String 6, fret 4, G♯2');
  await expect(button(page, 'Stop metronome, 120 BPM')).toBeVisible({ timeout: 20_000 });
  await press(page, 'Stop metronome, 120 BPM');
  await expect(button(page, /^Stop/)).toHaveCount(0);
});
