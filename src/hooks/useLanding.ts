import { useRef } from 'react';
import type { GestureResponderEvent } from 'react-native';

/** Props for a button that acts when the finger lands. A screen reader's press has no landing, so it acts as it comes. */
export function useLanding(act: (landing?: GestureResponderEvent) => void) {
  const landed = useRef(false);
  return {
    // Android would add a click of its own when the finger lifts.
    android_disableSound: true,
    onPressIn(event: GestureResponderEvent) {
      landed.current = true;
      act(event);
    },
    onPress() {
      if (!landed.current) act();
      landed.current = false;
    },
  };
}
