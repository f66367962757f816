import { launch } from '@test/app';

test('the sheet rolls afresh each time it opens, and Use gives the drill its own notes a beat', async () => {
  const app = await launch({ settings: { drillNotesPerBeat: 1 } });
  const fall = jest.spyOn(Math, 'random').mockReturnValue(0);
  await app.press('Dice', 'Cancel', 'Dice', 'Use');
  fall.mockRestore();
  expect(app.storage.json('settings')).toMatchObject({
    scaleId: 'harmonic-major',
    drillType: 'sequence3',
    drillNotesPerBeat: null,
  });
});
