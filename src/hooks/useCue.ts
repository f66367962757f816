import { useEffect, useEffectEvent } from 'react';

import { useSound, type TimedCue } from '@/stores/soundStore';

/** Follows the audio clock without rendering: the listener is meant to set a shared value or to scroll. */
export function useCue(listener: (cue: TimedCue | undefined, before: TimedCue | undefined) => void): void {
  const hear = useEffectEvent(listener);
  useEffect(() => {
    hear(useSound.getState().cue, undefined);
    return useSound.subscribe(({ cue }, before) => {
      if (cue !== before.cue) hear(cue, before.cue);
    });
  }, []);
}
