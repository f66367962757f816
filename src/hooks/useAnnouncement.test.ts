import { launch } from '@test/app';
import { createMemoryStorage } from '@test/memoryStorage';

/** Returns a reader of what the screen reader has been told since. */
function listen() {
  const { AccessibilityInfo } = jest.requireActual('react-native');
  const { calls } = AccessibilityInfo.announceForAccessibilityWithOptions.mockClear().mock;
  return () => calls.map(([message]) => message);
}

test('a toast is spoken', async () => {
  const storage = createMemoryStorage();
  storage.failOnce('read presets');
  const spoken = listen();
  await launch({}, storage);
  expect(spoken()).toEqual(['Couldn’t read or save your presets. You can keep playing.']);
});

test('“Sound is off” is spoken once, however many screens show it', async () => {
  const app = await launch();
  await app.press('Instrument');
  const spoken = listen();
  await app.run(() => jest.requireActual('@/stores/playerStore').usePlayer.setState({ soundOff: true }));
  await app.press('New tuning');
  expect(spoken()).toEqual(['Sound is off']);
});

test('a field’s error is spoken when it appears, and not again at each key', async () => {
  const app = await launch();
  await app.press('Instrument', 'New tuning');
  const spoken = listen();
  await app.enter('Name', 'x'.repeat(41));
  await app.enter('Name', 'x'.repeat(42));
  await app.enter('String 2', 'B2');
  expect(spoken()).toEqual(['Use 40 characters or fewer', 'Lower than string 3 (G3). Check the octave.']);
});
