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
