import { useRef } from 'react';
import type { GestureResponderEvent } from 'react-native';

/** A browser reports the press a moment after the finger has lifted. */
const PRESS_FOLLOWS_MS = 300;

/** Props for a button that acts when the finger lands. A screen reader's press has no landing, so it acts as it comes. */
export function useLanding(act: (landing?: GestureResponderEvent) => void) {
  /** Until when a press is the end of a touch that has acted already. A cancelled touch never brings its press. */
  const touchUntil = useRef(-Infinity);
  return {
    // Android would add a click of its own when the finger lifts.
    android_disableSound: true,
    onPressIn(event: GestureResponderEvent) {
      touchUntil.current = Infinity;
      act(event);
    },
    onPressOut() {
      touchUntil.current = Math.min(touchUntil.current, Date.now() + PRESS_FOLLOWS_MS);
    },
    onPress() {
      if (Date.now() > touchUntil.current) act();
      touchUntil.current = -Infinity;
    },
  };
}
