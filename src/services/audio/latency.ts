/**
 * How long a phone takes from play() to the speaker while other sound is playing, which is what a handover needs.
 * A start from silence is slower, so after each one a silent clip is played alongside, and timed.
 */
import { median } from 'es-toolkit/math/median';

import type { Clip } from '@/lib/sound/clip';

import type { Pool } from './pool';

const SILENCE: Clip = { kind: 'once', seconds: 1, sounds: [], noteVolume: 0 };
const FIRST_GUESS = 0.1;
const REMEMBERED_STARTS = 5;

export function createLatency(pool: Pool) {
  let starts = [FIRST_GUESS];
  let measured: Promise<unknown> = Promise.resolve();

  async function measure(): Promise<void> {
    const player = pool.take(SILENCE) ?? (await pool.load(SILENCE));
    await player.seek(0);
    const seconds = await player.play(0);
    // The speaker may have changed since the last run, so earlier starts are forgotten.
    if (seconds !== undefined) starts = [seconds];
    player.rewind();
    pool.keep(player);
  }

  return {
    seconds: () => median(starts),
    /** Resolves when no measurement is under way. */
    measured: () => measured,
    /** Takes what a player's play() returns. */
    learnFrom(start: Promise<number | undefined>, fromSilence: boolean): void {
      measured = Promise.all([measured, start.catch(() => undefined)]).then(([, seconds]) => {
        if (seconds === undefined) return;
        if (fromSilence) return measure().catch(() => {});
        starts = [...starts, seconds].slice(-REMEMBERED_STARTS);
      });
    },
  };
}
