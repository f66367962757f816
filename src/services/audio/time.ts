/** Wall time, and two ways to live with timers that fire only on display frames. */
import { delay } from 'es-toolkit/promise/delay';

import type { Slices } from '@/lib/sound/slices';

/** Seconds for which an output may stand still before it is given up on. AirPlay takes about two to start. */
export const PATIENCE = 3;

const FRAME = 0.017;
const SLICE = 0.008;

export const wallTime = () => performance.now() / 1000;

/**
 * Calls `act` when `remaining` runs out, asking again on the way since the audio clock can wait. A timer could
 * be a frame late, so the last frame is waited out here.
 */
export function whenDue(remaining: () => number, isWanted: () => boolean, act: () => void): void {
  const seconds = remaining();
  if (!isWanted()) return;
  if (seconds > FRAME)
    return void setTimeout(() => whenDue(remaining, isWanted, act), 1000 * Math.min(seconds - FRAME, 0.5));
  for (const due = wallTime() + seconds; wallTime() < due;);
  act();
}

/** Does long work in slices of half a frame. Rejects once it is no longer wanted. */
export async function inSlices<Result>(steps: Slices<Result>, isWanted = () => true): Promise<Result> {
  for (let sliceEnd = wallTime() + SLICE; ;) {
    const step = steps.next();
    if (step.done) return step.value;
    if (wallTime() < sliceEnd) continue;
    await delay(0);
    if (!isWanted()) throw new Error('No longer wanted');
    sliceEnd = wallTime() + SLICE;
  }
}
