import { useEffect, useEffectEvent, useState } from 'react';

const HOLD_MS = 350;
const REPEAT_MS = 60;

/** Props for a button that acts once when pressed, and again and again while held. */
export function useHoldRepeat(act: () => void) {
  const [held, setHeld] = useState(false);
  const repeat = useEffectEvent(act);
  useEffect(() => {
    if (!held) return;
    repeat();
    const timer = setInterval(() => repeat(), REPEAT_MS);
    return () => clearInterval(timer);
  }, [held]);
  return {
    onPress: act,
    delayLongPress: HOLD_MS,
    onLongPress: () => setHeld(true),
    onPressOut: () => setHeld(false),
  };
}
