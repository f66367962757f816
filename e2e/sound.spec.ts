/** What really leaves the browser. Exact timing under load is the benchmark's job; these take medians. */
import { button, enter, field, press } from '@e2e/controls';
import { expect, listeningTest as test, watchHighlight } from '@e2e/fixtures';
import { RATE } from '@e2e/speaker';
import { centsOff, gapsOf, onsets, roughPitch } from '@test/hearing';
import { positionsOf } from '@test/music';

const medianGap = (sounds) => gapsOf(sounds.map(({ at }) => at)).sort((a, b) => a - b)[sounds.length >> 1];

async function expectPitchOf(page, speaker, fret, hertz) {
  const levels = await speaker.record(async () => {
    await press(page, fret);
    await page.waitForTimeout(1800);
  });
  const from = Math.round((onsets(levels, RATE)[0].at + 0.15) * RATE);
  expect(roughPitch(levels.subarray(from, from + 4000), RATE) / hertz).toBeCloseTo(1, 1);
  // The median of three stretches, since a busy machine can drop a moment of the recording.
  const cents = [0, 1, 2].map((i) =>
    centsOff(levels.subarray(from + i * 12_000, from + (i + 1) * 12_000), RATE, hertz),
  );
  expect(cents.map(Math.abs).sort((a, b) => a - b)[1]).toBeLessThan(2);
}

test('3. Tap a note', async ({ page, open, speaker }) => {
  await open();
  await expectPitchOf(page, speaker, 'String 6, fret 5, A2', 110);
  await expect(page.getByText('Sound is off')).toHaveCount(0);
});

test('5. Play all positions', async ({ page, open, speaker }) => {
  await open({ settings: { playBpm: 150 } });
  await press(page, /^Key: /, 'G', /^Position: /, '3NPS');
  const visits = await watchHighlight(page);
  let stoppedAt;
  const levels = await speaker.record(async (elapsed) => {
    await press(page, 'Play all');
    for (let index = 1; index <= 7; index++) {
      await expect(button(page, new RegExp(`^Position: 3NPS ${index}`))).toBeVisible({ timeout: 15_000 });
    }
    await press(page, 'Stop');
    stoppedAt = elapsed();
    await page.waitForTimeout(1500);
  });
  const notes = onsets(levels, RATE, { quiet: 0.012 });
  expect(notes.length).toBeGreaterThan(6 * 35 - 5);
  expect(medianGap(notes)).toBeCloseTo(0.2, 2);
  expect(notes.at(-1).at).toBeLessThan(stoppedAt + 0.25);

  // It climbs the neck, so the two positions that lie lowest are played an octave up.
  const played = positionsOf('3nps', 'G', 'major').flatMap(({ cells }, i) =>
    [...cells, ...cells.slice(0, -1).reverse()].map(
      ({ string, fret }) => `${string}:${i < 5 ? fret : fret + 12}`,
    ),
  );
  const lit = await visits();
  let next = 0;
  for (const spot of played) if (lit[next] === spot) next++;
  expect([next, lit.length > 200]).toEqual([lit.length, true]);
});

test('6. Left-handed mode', async ({ page, open, speaker }) => {
  await open();
  await press(page, 'Settings');
  await page.getByRole('switch', { name: 'Left-handed mode' }).click();
  await press(page, 'Back');
  await expect.poll(async () => (await page.getByTestId('nut').boundingBox()).x).toBeGreaterThan(650);
  await expect(page.getByTestId('nut')).toBeInViewport();
  await expectPitchOf(page, speaker, 'String 1, fret 5, A4', 440);
});

test('8. Metronome', async ({ page, open, speaker }) => {
  await open({ settings: { metronomeSound: 'wood' } });
  await press(page, 'Metronome');
  const levels = await speaker.record(async () => {
    await page.keyboard.press('Space');
    await expect(page.getByText(/^Bar 4 /)).toBeVisible();
    await page.keyboard.press('Space');
  });
  await expect(button(page, 'Start')).toBeVisible();
  const clicks = onsets(levels, RATE).slice(0, 12);
  expect(medianGap(clicks)).toBeCloseTo(0.5, 3);
  const loudest = Math.max(...clicks.map(({ energy }) => energy));
  expect(clicks.map(({ energy }) => energy > 0.8 * loudest)).toEqual(clicks.map((_, i) => i % 4 === 0));
});

test('a drill at 300 BPM and 4 notes a beat keeps its beat', async ({ page, open, speaker }) => {
  await open({ settings: { drillBpm: 300, drillNotesPerBeat: 4 } });
  await press(page, 'Drills');
  const levels = await speaker.record(async () => {
    await press(page, 'Start');
    await page.waitForTimeout(5000);
  });
  expect(medianGap(onsets(levels, RATE, { quiet: 0.012 }))).toBeCloseTo(0.05, 2);
});

test('a typed tempo is heard, and Space works after a button or a switch was clicked', async ({
  page,
  open,
  speaker,
}) => {
  await open();
  await press(page, 'Metronome', 'Increase tempo');
  await page.keyboard.press('Space');
  await expect(field(page, 'Tempo')).toHaveValue('121');
  await enter(page, 'Tempo', ' 200 ');
  const levels = await speaker.record(() => page.waitForTimeout(3000));
  expect(medianGap(onsets(levels, RATE))).toBeCloseTo(0.3, 3);
  await page.getByRole('switch', { name: 'Accent the first beat' }).click();
  await page.keyboard.press('Space');
  await expect(button(page, 'Start')).toBeVisible();
  await expect(button(page, 'Beat 1, normal')).toBeVisible();
});

test('without an audio device the hint shows and the lights run on', async ({ page, open }) => {
  await page.addInitScript(() => delete window.AudioContext);
  await open();
  await press(page, 'Metronome', 'Start');
  await expect(page.getByRole('alert')).toContainText('Sound is off');
  await expect(page.getByText(/^Bar 2 /)).toBeVisible();
});
