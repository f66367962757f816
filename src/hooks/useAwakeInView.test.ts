import { launch } from '@test/app';

test('when asked, the screen stays on with the fretboard or Chords in view, and nowhere else', async () => {
  const app = await launch({ settings: { keepAwakeOnNeck: true } });
  const awake = [app.isAwake()];
  for (const control of ['Chords', 'Back', 'Drills', 'Start', 'Stop', 'Back', 'Presets']) {
    await app.press(control);
    awake.push(app.isAwake());
  }
  expect(awake).toEqual([true, true, true, false, true, false, true, false]);
});

test('by default it sleeps on the fretboard', async () => {
  expect((await launch()).isAwake()).toBe(false);
});
