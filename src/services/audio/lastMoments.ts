/**
 * Ends a clip on time on a phone. Sound that is on its way to the speaker cannot be recalled, and nothing tells how
 * much there is: anything from none to the whole latency. So the clip is stopped early enough for the worst case,
 * and swapped for a copy of its last moments, which has been running muted alongside it and ends by itself.
 */
import type { Clip } from '@/lib/sound/clip';

import type { Player } from './players';
import type { Pool } from './pool';
import { whenDue } from './time';

/** Seconds by which a start or a swap may miss its time. */
const SLACK = 0.03;

/** How long before the end the copy has to be loaded. */
export const noticeToEnd = (latency: number) => 2 * (latency + SLACK);

interface Ending {
  time: number;
  latency: number;
  now(): number;
  lastMoments(from: number): Clip;
  /** Must mute the clip before it stops it: two changes of volume take equally long to reach the speaker. */
  onSwap(): void;
}

/** Returns a function that calls the swap off, and closes the copy. */
export function endOnTime(pool: Pool, { time, latency, now, lastMoments, onSwap }: Ending) {
  const swapAt = time - latency - SLACK;
  const clip = lastMoments(swapAt - SLACK);
  let copy: Player | undefined;
  let isWanted = true;

  async function startCopy(): Promise<void> {
    const player = (copy = await pool.load(clip));
    if (!isWanted) return player.close();
    const remaining = () => time - clip.seconds - latency - now();
    whenDue(
      remaining,
      () => isWanted && remaining() > -SLACK,
      () => player.play(0).catch(() => {}),
    );
  }

  function swap(): void {
    copy?.setVolume(1);
    onSwap();
  }

  // A copy that is late or fails is left out, and the clip ends early.
  if (clip.sounds.length > 0) startCopy().catch(() => {});
  whenDue(
    () => swapAt - now(),
    () => isWanted,
    swap,
  );

  return () => {
    isWanted = false;
    copy?.close();
  };
}
