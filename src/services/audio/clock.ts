/**
 * The engine's clock. It reads the position of the clip that is playing a few times a second, since a
 * read blocks on Android, and runs on wall time in between and when nothing plays.
 */
import type { Sound } from '@/lib/sound/sound';

import type { ClipPlayer } from './types';

export interface ScheduledClip {
  player: ClipPlayer;
  /** In order. Times count from `start`. */
  sounds: Sound[];
  /** The first sound that is no longer wanted. */
  nextSound: number;
  /** On this clock. A loop's `end` is Infinity until something replaces it. */
  start: number;
  end: number;
  /** The clip's length, if it loops. */
  lap?: number;
}

export type Finding = 'sounding' | 'interrupted' | 'dead';

const READ_EVERY = 0.25;
const READ_EVERY_WHILE_WAITING = 0.012;
/** How long an output may stand still before it is given up on. */
export const PATIENCE = 1.2;

const wallTime = () => performance.now() / 1000;

export function createClock(
  clipAt: (time: number) => ScheduledClip | undefined,
  report: (finding: Finding) => void,
) {
  /** This clock's time minus wall time. */
  let offset = -wallTime();
  let latest = 0;
  let watched: { clip: ScheduledClip; readAt: number; movedAt: number; position: number } | undefined;

  function read(watch: NonNullable<typeof watched>, wall: number): void {
    const { player, start, lap } = watch.clip;
    const position = player.position();
    const started = watch.position > 0;
    watch.readAt = wall;
    if (position > 0 && position !== watch.position) {
      const laps = lap && started ? Math.round((wall + offset - start - position) / lap) : 0;
      offset = start + position + laps * (lap ?? 0) - wall;
      Object.assign(watch, { position, movedAt: wall });
      if (!started) report('sounding');
    } else if (player.hasFailed()) report('dead');
    else if (started && position > 0 && player.isHeld()) report('interrupted');
    else if (wall - watch.movedAt > PATIENCE) report('dead');
  }

  return function now(): number {
    const wall = wallTime();
    const clip = clipAt(Math.max(latest, wall + offset));
    if (clip) {
      if (watched?.clip !== clip) watched = { clip, readAt: -Infinity, movedAt: wall, position: 0 };
      const watch = watched;
      if (wall - watch.readAt >= (watch.position > 0 ? READ_EVERY : READ_EVERY_WHILE_WAITING))
        read(watch, wall);
      if (watch.position === 0) offset = clip.start - wall;
    }
    latest = Math.max(latest, wall + offset);
    return latest;
  };
}
