/** The Metronome and Drills screens, as a player with a guitar in hand meets them. */
import { button, choice, enter, field, press } from '@e2e/controls';
import { expect, test } from '@e2e/fixtures';

const SIZES = [
  { width: 844, height: 390 },
  { width: 800, height: 312 },
  { width: 592, height: 336 },
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];

async function expectInView(...controls) {
  for (const control of controls) await expect(control).toBeInViewport({ ratio: 0.99 });
}

const tempoControls = (page) => [
  button(page, 'Decrease tempo'),
  field(page, 'Tempo'),
  button(page, 'Increase tempo'),
];

test('the metronome’s lights, tempo, aids and Start fit at every size', async ({ page, open }) => {
  await open({
    settings: { beatsPerBar: 12, clicksPerBeat: 2, swing: 67, trainerOn: true, silenceOn: true },
  });
  await press(page, 'Metronome');
  const aids = page.getByText('Ramp to 160 · Swing 67% · Silent bars');
  for (const size of SIZES) {
    await page.setViewportSize(size);
    await expectInView(button(page, /^Beat 1,/), button(page, /^Beat 12,/), ...tempoControls(page));
    await expectInView(aids, button(page, 'Start'), button(page, 'Tap tempo'));
    expect(await aids.evaluate((text) => text.scrollWidth <= text.clientWidth)).toBe(true);
    await expect(page.getByLabel('Tempo slider')).toHaveCount(1);
  }
});

test('a refused tempo leaves Start where it was, and no feel’s name is cut', async ({ page, open }) => {
  await open({ settings: { clicksPerBeat: 2 } });
  await press(page, 'Metronome');
  for (const size of SIZES) {
    await page.setViewportSize(size);
    await enter(page, 'Tempo', String((size.height % 200) + 40));
    await expectInView(button(page, 'Start'));
    const before = await button(page, 'Start').boundingBox();
    await enter(page, 'Tempo', '999');
    await expectInView(page.getByRole('alert'));
    expect(await button(page, 'Start').boundingBox()).toEqual(before);
    const name = choice(page, 'Straight').getByText('Straight');
    expect(await name.evaluate((text) => text.scrollWidth <= text.clientWidth)).toBe(true);
  }
});

test('the drill, its position, its tempo and Start are in view together at every size', async ({
  page,
  open,
}) => {
  await open();
  await press(page, 'Drills');
  for (const size of SIZES) {
    await page.setViewportSize(size);
    await expectInView(
      button(page, /^Drill: /),
      button(page, /^Position: /),
      ...tempoControls(page),
      button(page, 'Start'),
    );
  }
});

test('turning the phone keeps the roll of the dice', async ({ page, open }) => {
  await open();
  await press(page, 'Dice', 'Reroll');
  const roll = await page.getByTestId('roll').textContent();
  await page.setViewportSize({ width: 390, height: 844 });
  await press(page, 'Use');
  await expect(button(page, /^Drill: /)).toBeVisible();
  const [scale, drill] = await Promise.all([
    page.getByRole('heading', { name: 'Drills' }).locator('+ *').textContent(),
    button(page, /^Drill: /).getAttribute('aria-label'),
  ]);
  expect(scale + drill.replace('Drill: ', '')).toBe(roll);
});

test('a running drill shows every string, the beat, the tempo and its position at every size', async ({
  page,
  open,
}) => {
  await open({ settings: { keyName: 'G', positionSystem: 'caged', positionIndex: 4 } });
  await press(page, 'Drills', /^Tempo ramp/);
  for (const size of SIZES) {
    await page.setViewportSize(size);
    // Started with the options scrolled to their end.
    await page
      .getByRole('switch', { name: 'Use the ramp' })
      .or(button(page, /^Tempo ramp/))
      .last()
      .scrollIntoViewIfNeeded();
    await press(page, 'Start');
    await expectInView(button(page, /^String 6, fret 3,/), button(page, /^String 1, fret 5,/));
    await expectInView(page.getByRole('img', { name: /^Beat 4,/ }), page.getByText(/^(Count-in|Beat \d)/));
    await expectInView(...tempoControls(page), button(page, 'Pause'), button(page, 'Stop'));
    await expectInView(page.getByText('CAGED 4 (E)', { exact: true }).filter({ visible: true }));
    await press(page, 'Stop');
  }
});

test('tap tempo goes by when the finger landed, however late the page hears of it', async ({
  page,
  open,
}) => {
  await open();
  await press(page, 'Metronome');
  const { x, y } = await button(page, 'Tap tempo').boundingBox();
  const input = await page.context().newCDPSession(page);
  await page.waitForFunction(() => performance.now() > 2000);
  const first = Date.now() / 1000 - 1;
  // Two taps made 0.75 s apart, which the page hears of together.
  for (const timestamp of [first, first + 0.75]) {
    for (const type of ['mousePressed', 'mouseReleased'] as const)
      await input.send('Input.dispatchMouseEvent', {
        type,
        x: x + 20,
        y: y + 20,
        button: 'left',
        clickCount: 1,
        timestamp,
      });
  }
  await expect(field(page, 'Tempo')).toHaveValue('80');
});

test.describe('two taps, 150 ms apart,', () => {
  test.use({ viewport: { width: 390, height: 844 }, hasTouch: true });

  // The page's timers move only when told to, so that a busy machine cannot stretch the gap.
  async function tapTwice(page, name) {
    await page.waitForTimeout(700);
    const { x, y, width, height } = await button(page, name).boundingBox();
    await page.clock.pauseAt(Date.now() + 2000);
    for (const stray of [0, 5]) {
      await page.touchscreen.tap(x + width / 2 + stray, y + height / 2);
      await page.clock.runFor(150);
    }
  }

  for (const [before, name, after] of [
    [['Metronome'], 'Start', 'Stop'],
    [['Drills', 'Start', 'Pause'], 'Resume', 'Pause'],
    [['Drills', 'Start'], 'Stop', 'Start'],
    [['Drills'], /^Drill: /, 'Thirds'],
  ]) {
    test(`count once on ${[...before, name].join(' > ')}`, async ({ page, open }) => {
      await open();
      await press(page, ...before);
      await tapTwice(page, name);
      await expect(button(page, after).or(choice(page, after))).toBeVisible();
    });
  }

  test('only stop the running metronome, though Dice takes its room', async ({ page, open }) => {
    await open();
    await press(page, 'Metronome', 'Start', 'Back');
    await tapTwice(page, /^Stop metronome/);
    await expect(button(page, /^Stop/).or(page.getByRole('dialog')).or(button(page, 'Back'))).toHaveCount(0);
  });

  for (const [name, tempo] of [
    ['Increase tempo', '122'],
    ['Decrease tempo', '118'],
  ]) {
    test(`both count on ${name}`, async ({ page, open }) => {
      await open();
      await press(page, 'Metronome');
      await tapTwice(page, name);
      await expect(field(page, 'Tempo')).toHaveValue(tempo);
    });
  }
});
