import { launch } from '@test/app';

test('a chord lights and plays its tones within the chosen position', async () => {
  const app = await launch({ settings: { keyName: 'G', positionSystem: 'caged', positionIndex: 4 } });
  await app.press('Chords', 'V7, D7, D F♯ A C · 1–3–5–b7');
  expect(app.dots('bright').slice(-10).sort().join(' ')).toBe('A A A C C D D F♯ F♯ F♯');
  await app.wait(6);
  expect(app.notesHeard().join(' ')).toBe('50 54 57 60 62 66 69 66 62 60 57 54 50 48 45 42 45 48 50');
});

test('a scale without seven notes has triads only', async () => {
  const app = await launch({ settings: { scaleId: 'whole-tone' } });
  await app.press('Chords');
  expect([app.getAllByText(/augmented$/).length, app.queryByText('Sevenths')]).toEqual([6, null]);
});
