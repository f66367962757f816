import { launch } from '@test/app';

const A_PENTATONIC = { keyName: 'A', scaleId: 'minor-pentatonic', playBpm: 120 };

/** The app, with the stores that its controls call. */
async function open(settings = {}) {
  const app = await launch({ settings: { ...A_PENTATONIC, ...settings } });
  const { changeSettings } = jest.requireActual('./settingsStore');
  return { ...app, change: (change) => app.run(() => changeSettings(change)) };
}

test('Play position follows a change of tempo from the next beat', async () => {
  const app = await open();
  await app.press('Play position');
  await app.wait(0.2);
  await app.change({ playBpm: 60 });
  await app.wait(1.5);
  expect(
    app.engine
      .heard()
      .map(({ midi, when }) => `${midi}@${when.toFixed(2)}`)
      .join(' '),
  ).toBe('45@0.05 48@0.30 50@0.55 52@1.05 55@1.55');
});

test('a setting that it does not use leaves the sound alone', async () => {
  const app = await open({ playBpm: 30 });
  await app.press('Play position');
  await app.wait(0.2);
  const scheduled = [...app.engine.heard(99)];
  await app.change({ labelMode: 'degree', metronomeBpm: 200 });
  await app.wait(0.3);
  expect(app.engine.heard(99)).toEqual(scheduled);
});
