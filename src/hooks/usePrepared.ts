import { useEffect } from 'react';

import type { Score } from '@/lib/rhythm/score';
import { engine } from '@/services/audio/engine';
import { usePlayer, type Activity } from '@/stores/playerStore';
import { useSettings } from '@/stores/settingsStore';

/** Has the engine build what Start would play while the user is still choosing. `readScore` keeps its identity. */
export function usePrepared(activity: Activity, readScore: () => Score): void {
  const waiting = usePlayer((player) => player.activity !== activity);
  useEffect(() => {
    if (!waiting) return;
    const prepare = () => engine.prepare(readScore());
    prepare();
    const endings = [
      useSettings.subscribe(prepare),
      usePlayer.subscribe((now, before) => {
        if (!now.activity && (now.paused !== before.paused || now.rampStart !== before.rampStart)) prepare();
      }),
    ];
    return () => endings.forEach((end) => end());
  }, [waiting, readScore]);
}
