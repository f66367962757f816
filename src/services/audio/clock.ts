/**
 * The engine's clock. It reads the position of the clip that is playing a few times a second, since a
 * read blocks on Android, and runs on wall time in between and when nothing plays.
 */
import { PATIENCE, wallTime } from './time';
import type { ClipPlayer } from './types';

export interface PlayingClip {
  player: ClipPlayer;
  /** On this clock. */
  start: number;
  /** The clip's length, if it loops. */
  lap?: number;
}

export type Finding = 'sounding' | 'interrupted' | 'dead';

const READ_EVERY = 0.25;
const READ_EVERY_WHILE_WAITING = 0.012;
/** A little longer than a player waits for itself to start, so that one that fails knows it. */
const LONGEST_STANDSTILL = PATIENCE + 0.25;

export function createClock(
  clipAt: (time: number) => PlayingClip | undefined,
  report: (finding: Finding) => void,
) {
  /** This clock's time minus wall time. */
  let offset = -wallTime();
  let latest = 0;
  let watched: { clip: PlayingClip; readAt: number; movedAt: number; position: number } | undefined;

  function read(watch: NonNullable<typeof watched>): void {
    const { player, start, lap } = watch.clip;
    const { position, state } = player.read();
    // A read that blocks gives the position at its end.
    const wall = (watch.readAt = wallTime());
    const started = watch.position > 0;
    // Between two links, iOS can pair the number of one with the time of the next, which looks like a step back.
    const moved = lap ? position > 0 && position !== watch.position : position > watch.position;
    if (state === 'failed') report('dead');
    else if (state === 'loading') watch.movedAt = wall;
    else if (moved) {
      const laps = lap && started ? Math.round((wall + offset - start - position) / lap) : 0;
      offset = start + position + laps * (lap ?? 0) - wall;
      Object.assign(watch, { position, movedAt: wall });
      if (!started) report('sounding');
    } else if (state === 'held' && started) report('interrupted');
    else if (wall - watch.movedAt > LONGEST_STANDSTILL) report('dead');
  }

  return function now(): number {
    const wall = wallTime();
    const clip = clipAt(Math.max(latest, wall + offset));
    if (clip) {
      if (watched?.clip !== clip) watched = { clip, readAt: -Infinity, movedAt: wall, position: 0 };
      const watch = watched;
      if (wall - watch.readAt >= (watch.position > 0 ? READ_EVERY : READ_EVERY_WHILE_WAITING)) read(watch);
      if (watch.position === 0) offset = clip.start - wallTime();
    }
    latest = Math.max(latest, wallTime() + offset);
    return latest;
  };
}
