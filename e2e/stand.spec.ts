/** What can be read and reached from a music stand. */
import { button, press } from '@e2e/controls';
import { expect, labels, test } from '@e2e/fixtures';

/** The least size of a label, on six strings and on eight. */
const LEAST = [
  [{ width: 844, height: 390 }, 20, 16],
  [{ width: 750, height: 369 }, 20, 16],
  [{ width: 390, height: 844 }, 20, 16],
  [{ width: 1180, height: 820 }, 32, 32],
  [{ width: 592, height: 336 }, 15, 15],
];

/** The smallest bright label, and those that are cut off or lie under something other than their fret. */
const readLabels = async (page) =>
  page.evaluate(
    (all) => ({
      smallest: Math.min(...all.map(({ size }) => size)),
      covered: all
        .filter(({ x, y, width }) =>
          [x - width / 2, x + width / 2].some(
            (at) => !document.elementFromPoint(at, y)?.ariaLabel?.startsWith('String'),
          ),
        )
        .map(({ text }) => text),
    }),
    await labels(page, 'bright'),
  );

for (const [viewport, ...least] of LEAST) {
  for (const [i, instrumentId] of ['guitar', 'eight-string'].entries()) {
    test(`${instrumentId} at ${viewport.width}×${viewport.height}: a position is whole and large on every screen`, async ({
      page,
      open,
    }) => {
      await page.setViewportSize(viewport);
      await open({
        settings: {
          instrumentId,
          keyName: 'Bb',
          scaleId: 'lydian',
          labelMode: 'interval',
          positionSystem: '3nps',
          positionIndex: 1,
        },
      });
      for (const presses of [[], ['Chords', /^IV?, /], ['Back', 'Drills'], ['Start']]) {
        await press(page, ...presses);
        await expect(async () => {
          const { smallest, covered } = await readLabels(page);
          expect(smallest).toBeGreaterThanOrEqual(least[i]);
          expect(smallest).toBeLessThan(Infinity);
          expect(covered).toEqual([]);
        }, `after ${presses}`).toPass({ timeout: 3000 });
      }
    });
  }
}

for (const viewport of [
  { width: 592, height: 336 },
  { width: 800, height: 312 },
]) {
  test(`at ${viewport.width}×${viewport.height}, eight strings and their brackets end above the buttons`, async ({
    page,
    open,
  }) => {
    await page.setViewportSize(viewport);
    await open({ settings: { instrumentId: 'eight-string', keyName: 'D#' } });
    const [key, play, neck] = await Promise.all(
      [button(page, /^Key: /), button(page, 'Play all'), page.getByTestId('neck')].map((part) =>
        part.boundingBox(),
      ),
    );
    expect([neck.y >= key.y + key.height, neck.y + neck.height <= play.y]).toEqual([true, true]);
  });
}

test('with a picker open, the first tap on Stop stops', async ({ page, open }) => {
  await open();
  await press(page, 'Play all', /^Key: /);
  const { x, y } = await button(page, 'Stop').boundingBox();
  await page.mouse.click(x + 20, y + 20);
  await expect(button(page, 'Play all')).toBeVisible();
});

test('in Play all, the neck has arrived before each note sounds', async ({ page, open }) => {
  await page.setViewportSize({ width: 390, height: 844 });
  await open({ settings: { keyName: 'D', scaleId: 'minor-pentatonic', fretCount: 15, playBpm: 300 } });
  const log = await page.getByTestId('highlight').evaluateHandle((ring) => {
    const seen = { notes: 0, outOfView: 0 };
    new MutationObserver(() => {
      const { x, width } = ring.getBoundingClientRect();
      if (ring.style.opacity !== '1') return;
      seen.notes++;
      if (x + width / 2 < 32 || x + width / 2 > innerWidth) seen.outOfView++;
    }).observe(ring, { attributes: true });
    return seen;
  });
  await press(page, 'Play all');
  await expect(button(page, 'Stop')).toBeVisible();
  await expect(button(page, 'Play all')).toBeVisible({ timeout: 30_000 });
  const { notes, outOfView } = await log.jsonValue();
  expect([notes > 100, outOfView]).toEqual([true, 0]);
});

test('on its side, the card opens from the row of notes', async ({ page, open }) => {
  await open({ settings: { keyName: 'D', scaleId: 'dorian' } });
  await press(page, 'Scale notes: D E F G A B C');
  await expect(page.getByText('2nd mode of C major · Play it over Dm7 or Dm6')).toBeVisible();
  await press(page, 'E Phrygian');
  await expect(button(page, 'Scale notes: E F G A B C D')).toBeVisible();
});
