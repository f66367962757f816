import { freshDevice } from '@test/app';
import { createMemoryStorage } from '@test/memoryStorage';

test('the screen stays on while anything holds it, and is held again after the background', async () => {
  const { keepAwake } = freshDevice(createMemoryStorage({}));
  const { holdScreenAwake, suspendScreenAwake } = jest.requireActual('./keepAwake');
  const calls = [];
  keepAwake.activateKeepAwakeAsync.mockImplementation(async () => calls.push('on'));
  keepAwake.deactivateKeepAwake.mockImplementation(async () => calls.push('off'));
  const after = async (change) => {
    change();
    await jest.advanceTimersByTimeAsync(0);
    return calls.splice(0).join();
  };
  expect(await after(() => holdScreenAwake('neck', true))).toBe('on');
  expect(await after(() => holdScreenAwake('player', true))).toBe('');
  expect(await after(() => holdScreenAwake('player', false))).toBe('');
  expect(await after(() => suspendScreenAwake(true))).toBe('off');
  expect(await after(() => suspendScreenAwake(false))).toBe('on');
  expect(await after(() => holdScreenAwake('neck', false))).toBe('off');
});
