import { launch } from '@test/app';

const SPOT = { pageX: 300, pageY: 700 };

async function start() {
  const app = await launch();
  return {
    ...app,
    /** Whether the guard of the window on top takes a touch for itself. */
    swallows: (nativeEvent) =>
      app.getAllByTestId('tap-guard').at(-1).props.onStartShouldSetResponderCapture({ nativeEvent }),
    shields: () => app.queryAllByTestId('tap-shield'),
    waitMs: (ms) => app.run(() => jest.advanceTimersByTime(ms)),
  };
}

test.each([
  ['a screen opens', [], 'Settings'],
  ['a screen closes', ['Settings'], 'Back'],
  ['Play becomes Stop', [], 'Play all'],
  ['Stop becomes Start', ['Metronome', 'Start'], 'Stop'],
  ['a sheet opens', ['Presets'], 'Save current setup'],
  ['a sheet closes', ['Presets', 'Save current setup'], 'Cancel'],
])('when %s, only the spot that was tapped is dead, for 600 ms', async (_, before, tapped) => {
  const app = await start();
  await app.press(...before);
  expect(app.swallows(SPOT)).toBe(false);
  await app.press(tapped);
  await app.waitMs(590);
  expect(app.swallows({ pageX: 310, pageY: 685 })).toBe(true);
  expect(app.swallows({ pageX: 300, pageY: 660 })).toBe(false);
  // A slider or a text field takes its touches natively, so a view lies over the spot in every window.
  expect(app.shields()).toHaveLength(app.getAllByTestId('tap-guard').length);
  expect(Object.assign({}, ...app.shields().at(-1).props.style)).toMatchObject({
    left: 276,
    top: 676,
    width: 48,
    height: 48,
  });
  await app.waitMs(20);
  expect([app.swallows(SPOT), app.shields()]).toEqual([false, []]);
});

test('taps that open nothing can come as fast as they like', async () => {
  const app = await start();
  await app.press('Metronome');
  for (let tap = 0; tap < 3; tap++) {
    expect(app.swallows(SPOT)).toBe(false);
    await app.press('Increase tempo');
  }
});
