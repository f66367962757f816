import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

export type Hotkey = 'Space' | 'Escape';

/** On a phone, Android's back button is Escape and there is no Space. */
export function useHotkey(key: Hotkey, act: () => void): void {
  const onKey = useEffectEvent(act);
  useEffect(() => {
    if (key !== 'Escape') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onKey();
      return true;
    });
    return () => subscription.remove();
  }, [key]);
}
