import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useId } from 'react';

import { holdScreenAwake } from '@/services/keepAwake';
import { useSettings } from '@/stores/settingsStore';

/** Keeps the device awake while this screen is in view, if the user has asked for that. */
export function useAwakeInView(): void {
  const screen = useId();
  const wanted = useSettings(({ keepAwakeOnNeck }) => keepAwakeOnNeck);
  useFocusEffect(
    useCallback(() => {
      holdScreenAwake(screen, wanted);
      return () => holdScreenAwake(screen, false);
    }, [screen, wanted]),
  );
}
