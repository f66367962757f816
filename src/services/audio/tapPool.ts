/** The second voice on a phone: players that each hold one sound, reused when that sound is tapped again. */
import { delay } from 'es-toolkit/promise/delay';

import { clipKey, type Clip } from '@/lib/sound/clip';
import { allAtOnce } from '@/lib/sound/slices';
import { wavDataUri } from '@/lib/sound/wav';

import type { OpenPlayer, Player } from './players';
import type { Output } from './types';

/** Enough for three notes on each of eight strings. Android is reported to stall near 40 players. */
const MOST_PLAYERS = 24;

export function createTapPool(openPlayer: OpenPlayer): Pick<Output, 'prepareTaps' | 'tap' | 'stopTaps'> {
  /** Least recently wanted first. */
  const pool = new Map<string, Player>();
  /** The latest tap of each sound that is ringing. */
  const ringing = new Map<string, symbol>();
  let preparing: Clip[] | undefined;

  function playerOf(clip: Clip): Player {
    const key = clipKey(clip);
    const player = pool.get(key) ?? openPlayer(allAtOnce(wavDataUri(clip)), clip, 'tap');
    pool.delete(key);
    pool.set(key, player);
    return player;
  }

  function evict(key: string): void {
    pool.get(key)?.close();
    pool.delete(key);
    ringing.delete(key);
  }

  const trim = () => [...pool.keys()].slice(0, -MOST_PLAYERS).forEach(evict);

  function silence(key: string): void {
    ringing.delete(key);
    if (!pool.get(key)?.rewind()) pool.delete(key);
  }

  return {
    /** One at a time, since opening a player holds up Android's UI thread. */
    async prepareTaps(clips) {
      preparing = clips;
      for (const clip of clips.slice(0, MOST_PLAYERS)) {
        if (preparing !== clips) return;
        try {
          await playerOf(clip).loaded;
          trim();
        } catch {
          return evict(clipKey(clip));
        }
      }
    },

    async tap(clip, volume, onResult) {
      const [key, tap] = [clipKey(clip), Symbol()];
      ringing.set(key, tap);
      const isLatest = () => ringing.get(key) === tap;
      try {
        const player = playerOf(clip);
        if (!player.isReady()) await player.seek(0);
        if (!isLatest()) return;
        const started = Promise.all([player.loaded, player.play(volume)]);
        trim();
        await started;
        if (isLatest()) onResult(true);
        await delay(1000 * clip.seconds);
        if (isLatest()) silence(key);
      } catch {
        if (!isLatest()) return;
        evict(key);
        onResult(false);
      }
    },

    stopTaps: () => [...ringing.keys()].forEach(silence),
  };
}
