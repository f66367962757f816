import { launch } from '@test/app';

test('settings reach the neck and the engine', async () => {
  const app = await launch({ settings: { keyName: 'F' } });
  await app.press('Settings', 'Solfège', 'Fixed do');
  await app.enter('Fret count', '15');
  await app.enter('Note volume', '35');
  await app.press('Back');
  expect(app.dots()).toContain('Si♭');
  expect(app.getAllByLabelText(/^String 1, fret/)).toHaveLength(16);
  expect(app.engine.setNoteVolume).toHaveBeenLastCalledWith(0.35);
});

test('a screen reader meets the slider by name, and moves it a step at a time within its range', async () => {
  const app = await launch({ settings: { volume: 0.93 } });
  await app.press('Settings');
  const slider = () => app.getByRole('adjustable', { name: 'Note volume slider' });
  const volumes = [];
  for (const actionName of ['increment', 'increment', 'decrement']) {
    await app.run(() => app.fireEvent(slider(), 'accessibilityAction', { nativeEvent: { actionName } }));
    volumes.push(slider().props['aria-valuetext']);
  }
  expect([volumes, app.storage.json('settings').volume]).toEqual([['98', '100', '95'], 0.95]);
});

test('a number that is still being typed is taken before a choice or a switch acts', async () => {
  const app = await launch();
  await app.press('Settings');
  for (const [fretCount, act] of [
    [15, () => app.press('Degrees')],
    [17, () => app.press('Fixed do')],
    [19, () => app.flip('Left-handed mode')],
  ]) {
    await app.run(() => app.fireEvent.changeText(app.getByLabelText('Fret count'), `${fretCount}`));
    await act();
    expect(app.storage.json('settings').fretCount).toBe(fretCount);
  }
});
