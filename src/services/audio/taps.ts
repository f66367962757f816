/** The second voice on a phone. Its players are spare even while they ring, so taps never crowd out a passage. */
import { delay } from 'es-toolkit/promise/delay';

import { clipKey, delayed, type Clip } from '@/lib/sound/clip';

import { fadeIn } from './nativePlayer';
import type { Player } from './players';
import type { Pool } from './pool';
import type { Output } from './types';

/** Leaves room in the pool for a ramp, its loop and a handover. */
const MOST_PREPARED = 8;

const afterFade = (clip: Clip): Clip => ({
  ...clip,
  seconds: fadeIn() + clip.seconds,
  sounds: delayed(clip.sounds, fadeIn()),
});

export function createTaps(pool: Pool): Pick<Output, 'prepareTaps' | 'tap' | 'stopTaps'> {
  /** The latest tap of each sound that is ringing. */
  const ringing = new Map<string, { player?: Player }>();
  let preparing: Clip[] | undefined;

  function silence(key: string): void {
    ringing.get(key)?.player?.rewind();
    ringing.delete(key);
  }

  return {
    /** One at a time, since opening a player holds up Android's UI thread. */
    async prepareTaps(clips) {
      preparing = clips;
      try {
        for (const clip of clips.slice(0, MOST_PREPARED).map(afterFade))
          if (preparing === clips) pool.keep(pool.take(clip) ?? (await pool.load(clip)));
      } catch {
        // A tap will try again, and say if sound is off.
      }
    },

    async tap(tapped, volume, onResult) {
      const clip = afterFade(tapped);
      const key = clipKey(clip);
      const tap: { player?: Player } = {};
      const isLatest = () => ringing.get(key) === tap;
      silence(key);
      ringing.set(key, tap);
      try {
        const player = pool.take(clip) ?? (await pool.load(clip));
        if (!player.isReady()) await player.seek(0);
        pool.keep((tap.player = player));
        if (!isLatest()) return;
        await player.play(volume, 'tap');
        if (isLatest()) onResult(true);
        await delay(1000 * clip.seconds);
      } catch {
        if (isLatest()) onResult(false);
      }
      if (isLatest()) silence(key);
    },

    stopTaps: () => [...ringing.keys()].forEach(silence),
  };
}
