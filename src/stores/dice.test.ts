import { freshDevice } from '@test/app';
import { createMemoryStorage } from '@test/memoryStorage';

test('the dice remember their last roll, so the same fall twice gives two results', () => {
  freshDevice(createMemoryStorage({}));
  const { nextRoll } = jest.requireActual('./dice');
  const fall = jest.spyOn(Math, 'random').mockReturnValue(0);
  const rolls = [nextRoll(), nextRoll()];
  fall.mockRestore();
  expect(rolls).toEqual([
    { keyName: 'C', scaleId: 'major', drillType: 'sequence3' },
    { keyName: 'C', scaleId: 'major', drillType: 'sequence4' },
  ]);
});
