import { renderHook } from '@testing-library/react-native';

import { useLanding } from './useLanding';

test.each([
  ['a tap', 'onPressIn onPressOut onPress', 1],
  ['a short tap, whose lift is reported late', 'onPressIn onPress onPressOut', 1],
  ['a tap in a browser', 'onPressIn onPressOut 50 onPress', 1],
  ['a long hold', 'onPressIn 2000 onPressOut onPress', 1],
  ['a screen reader’s presses', 'onPress onPress', 2],
  ['a tap, then a screen reader’s press', 'onPressIn onPress onPressOut onPress', 2],
  ['a cancelled touch, then a screen reader’s press', 'onPressIn onPressOut 500 onPress', 2],
])('%s (%s) acts %i times', (_, events, times) => {
  const act = jest.fn();
  const { result } = renderHook(() => useLanding(act));
  for (const event of events.split(' ')) {
    if (Number(event)) jest.advanceTimersByTime(Number(event));
    else result.current[event]({});
  }
  expect(act).toHaveBeenCalledTimes(times);
});
