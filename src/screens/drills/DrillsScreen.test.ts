import { launch } from '@test/app';

async function open(settings = {}) {
  const app = await launch({
    settings: {
      keyName: 'A',
      scaleId: 'minor-pentatonic',
      drillType: 'penta2nps',
      drillBpm: 120,
      ...settings,
    },
  });
  await app.press('Drills');
  return app;
}

test('it counts in with the metronome’s sound, lights each note, and resumes at the same note', async () => {
  const app = await open({ metronomeSound: 'wood' });
  await app.press('Box 2', 'Start');
  await app.wait(1.9);
  expect(app.engine.heard().map(({ sound }) => sound)).toEqual(Array(4).fill('wood'));
  expect(app.getByText('Count-in 4')).toBeTruthy();
  await app.wait(1);
  expect([app.notesHeard(), app.isLit({ string: 5, fret: 10 })]).toEqual([[48, 50, 52, 55], true]);
  await app.press('Pause');
  await app.wait(5);
  expect(app.isLit({ string: 5, fret: 10 })).toBe(true);
  await app.press('Resume');
  await app.wait(1);
  expect(app.isLit({ string: 5, fret: 10 })).toBe(true);
  await app.wait(1.7);
  expect(app.notesHeard()).toEqual([48, 50, 52, 55, 55, 57]);
});

test('with note audio off only clicks sound, and a refused wake lock is ignored', async () => {
  const app = await open();
  app.keepAwake.activateKeepAwakeAsync.mockRejectedValue(new Error('No wake lock'));
  await app.flip('Play the notes');
  await app.press('Start');
  await app.wait(2.2);
  expect([app.notesHeard(), app.isLit({ string: 6, fret: 5 })]).toEqual([[], true]);
});

test('a call pauses it, and with keep-awake off the screen is never held', async () => {
  const app = await open({ keepAwake: false });
  await app.press('Start');
  await app.wait(3);
  await app.run(app.engine.interrupt);
  expect(app.getByLabelText('Resume')).toBeTruthy();
  expect(app.keepAwake.activateKeepAwakeAsync).not.toHaveBeenCalled();
});

test('a drill that does not suit the scale is disabled with the reason, and another stands in', async () => {
  const app = await open({ drillType: 'nps3' });
  expect(app.getByText('3NPS run: Needs a 7-note scale')).toBeTruthy();
  expect(app.getByLabelText('3NPS run').props.accessibilityState.disabled).toBe(true);
  expect(app.getByLabelText('Sequence of 3').props.accessibilityState.checked).toBe(true);
});

test('it follows a change of tempo, and goes on from the same note', async () => {
  const app = await open();
  await app.press('Start');
  await app.wait(2.2);
  await app.enter('Tempo', '60');
  await app.wait(2);
  const notes = app.engine.heard().filter(({ kind }) => kind === 'note');
  expect(notes.map(({ midi, when }) => `${midi}@${when.toFixed(2)}`).join(' ')).toBe(
    '45@2.05 48@2.30 50@2.55 52@3.05 55@3.55 57@4.05',
  );
});

test.each(['Sequence of 4', 'Box 3', '4'])('choosing “%s” stops it', async (choice) => {
  const app = await open();
  await app.press('Start');
  await app.wait(2.2);
  await app.press(choice);
  expect(app.engine.heard(99)).toEqual(app.engine.heard());
  expect(app.getByLabelText('Start')).toBeTruthy();
});
