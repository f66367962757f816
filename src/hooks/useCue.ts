import { useEffect, useRef } from 'react';

import { usePlayer, type TimedCue } from '@/stores/playerStore';

/**
 * Follows the audio clock without rendering: the listener is meant to set a shared value or to scroll. When
 * `context` changes, it hears the current cue again.
 */
export function useCue(
  listener: (cue: TimedCue | undefined, before: TimedCue | undefined) => void,
  context?: unknown,
): void {
  // Not useEffectEvent: inside memo(), React 19.2 keeps calling the first render's listener.
  const latest = useRef(listener);
  useEffect(() => {
    latest.current = listener;
  });
  useEffect(() => {
    latest.current(usePlayer.getState().cue, undefined);
    return usePlayer.subscribe(({ cue }, before) => {
      if (cue !== before.cue) latest.current(cue, before.cue);
    });
  }, [context]);
}
