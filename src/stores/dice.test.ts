import { freshDevice, launch } from '@test/app';
import { createMemoryStorage } from '@test/memoryStorage';

test('the dice keep their roll until they are closed, and then the same fall gives another', () => {
  freshDevice(createMemoryStorage({}));
  const { openDice, closeDice } = jest.requireActual('./dice');
  const fall = jest.spyOn(Math, 'random').mockReturnValue(0);
  const rolls = [openDice(), openDice(), (closeDice(), openDice())];
  fall.mockRestore();
  expect(rolls.map(({ scaleId }) => scaleId)).toEqual(['major', 'major', 'harmonic-major']);
});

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
