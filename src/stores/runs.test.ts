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
  expect(heard(app)).toBe('45@0.05 48@0.30 50@0.55 52@1.05 55@1.55');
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

const heard = (app) =>
  app.engine
    .heard()
    .map(({ midi, sound, accent, when }) => `${midi ?? sound}${accent ? '>' : ''}@${when.toFixed(2)}`)
    .join(' ');

test('with Click on, it counts in and plays along in the metronome’s bar, sound and swing', async () => {
  const app = await open({
    playClick: true,
    metronomeSound: 'wood',
    beatsPerBar: 2,
    clicksPerBeat: 2,
    swing: 60,
  });
  await app.press('Play position');
  await app.wait(1.7);
  await app.change({ playClick: false });
  await app.wait(0.7);
  expect(heard(app)).toBe(
    'wood>@0.05 wood@0.55 wood>@1.05 45@1.05 48@1.35 wood@1.55 50@1.55 52@1.85 55@2.05 57@2.35',
  );
});

test('Play position plays other notes of the position when it is given them', async () => {
  const app = await open();
  const roots = ({ cells }) => ({ spots: cells.filter(({ degree }) => degree === 1) });
  await app.run(() => jest.requireActual('./runs').playPosition(roots));
  await app.wait(0.6);
  expect([app.notesHeard(), shownPosition().name]).toEqual([[45, 57, 69], 'Box 1']);
});

const shownPosition = () => jest.requireActual('./playerStore').usePlayer.getState().cue?.position;

test('repeat, the root and the drone each take effect while it plays', async () => {
  const app = await open({ instrumentId: 'bass', positionSystem: 'penta', positionIndex: 2 });
  await app.press('Play position');
  await app.wait(0.7);
  await app.change({ playRepeat: true });
  await app.wait(4);
  await app.change({ playFromRoot: true, playDrone: true });
  await app.wait(3);
  await app.change({ playRepeat: false });
  await app.wait(5);
  expect(app.notesHeard().join(' ')).toBe(
    '36 38 40 43 45 48 50 52 50 48 45 43 40 38 36 36 38 40 43 ' +
      '33 45 48 50 52 50 48 45 43 33 40 38 36 38 40 43 45',
  );
  expect(app.queryByLabelText('Stop')).toBeNull();
});

test('Play all shows its first position from the press, and climbs the neck', async () => {
  const app = await open({ playBpm: 300 });
  await app.press('Play all');
  const frets = [];
  for (let position = shownPosition(); position; position = shownPosition()) {
    if (position.fretMin !== frets.at(-1)) frets.push(position.fretMin);
    await app.wait(0.5);
  }
  expect(frets).toEqual([5, 7, 9, 12, 14]);
});

test('the chosen position’s notes are made ready for tapping', async () => {
  const app = await open({ instrumentId: 'bass', positionSystem: 'penta', positionIndex: 1 });
  expect(app.engine.prepareNotes.mock.lastCall[0]).toEqual([33, 36, 38, 40, 43, 45, 48, 50]);
  await app.change({ positionIndex: 0 });
  expect(app.engine.prepareNotes.mock.lastCall[0]).toEqual([]);
});
