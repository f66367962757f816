/** The second voice on a phone: a few players, each holding one sound, reused when that sound is tapped again. */
import { openPlayer, type OpenPlayer } from './players';
import type { Output } from './types';

/** Android is reported to stall near 40 players. */
const MOST_PLAYERS = 12;

interface Pooled extends OpenPlayer {
  sounding: boolean;
}

export function createTapPool(): Pick<Output, 'tap' | 'stopTaps'> {
  /** Least recently tapped first. */
  const pool = new Map<string, Pooled>();

  function evict(key: string): void {
    pool.get(key)?.close();
    pool.delete(key);
  }

  return {
    tap(key, render, onSounding) {
      const known = pool.get(key);
      if (known) {
        pool.delete(key);
        pool.set(key, known);
        known.sounding = true;
        const stillPooled = () => pool.get(key) === known;
        known.player
          .seekTo(0, 0, 0)
          .then(() => stillPooled() && known.player.play())
          .catch(() => stillPooled() && evict(key));
        return;
      }
      if (pool.size === MOST_PLAYERS) evict(pool.keys().next().value!);
      let wasPlaying = false;
      const opened = openPlayer(render(), ({ playing, didJustFinish, error, currentTime, duration }) => {
        const cutShort = wasPlaying && !playing && currentTime > 0 && currentTime < duration - 0.05;
        wasPlaying = playing;
        // A note that a call has paused would be resumed afterwards.
        if (error || cutShort) return evict(key);
        if (playing || didJustFinish) onSounding();
        if (didJustFinish) pooled.sounding = false;
      });
      const pooled = { ...opened, sounding: true };
      pool.set(key, pooled);
      pooled.player.play();
    },

    stopTaps() {
      for (const [key, { sounding }] of pool) if (sounding) evict(key);
    },
  };
}
