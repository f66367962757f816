import { useEffect, useEffectEvent } from 'react';

import { usePlayer, type TimedCue } from '@/stores/playerStore';

/** Follows the audio clock without rendering: the listener is meant to set a shared value. */
export function useCue(listener: (cue?: TimedCue) => void): void {
  const hear = useEffectEvent(listener);
  useEffect(() => {
    hear(usePlayer.getState().cue);
    return usePlayer.subscribe(({ cue }, before) => {
      if (cue !== before.cue) hear(cue);
    });
  }, []);
}
