/** The clips that are playing or due, and the handover from one to the next. */
import { clipOf, lapOf, type Passage } from '@/lib/rhythm/passage';
import { delayed, soundsBetween, type Clip, type ClipKind } from '@/lib/sound/clip';
import { SEAM_SILENCE, type Sound } from '@/lib/sound/sound';

import { createClock, type Finding, type PlayingClip } from './clock';
import { wallTime } from './time';
import type { ClipPlayer, Output } from './types';

/** Times are on the engine's clock. */
interface ScheduledClip extends PlayingClip {
  end: number;
  /** Its position is not read this long before the end, when it may already have stopped. */
  ending: number;
  /** The time that its sounds count from. */
  origin: number;
  sounds: Sound[];
}

const NATURAL_ENDING = 0.1;
/** The least time that a change is given to load. */
const LEAST_LOADING = 0.03;

const startOf = (passage: Passage) => passage.start - SEAM_SILENCE;

export function createSchedule(output: Output, noteVolume: () => number, report: (finding: Finding) => void) {
  let clips: ScheduledClip[] = [];
  let replacement: ClipPlayer | undefined;
  let loadingTime = LEAST_LOADING;

  const now = createClock(
    (time) => clips.find(({ start, end, ending }) => start <= time && time < end - ending),
    report,
  );

  /** For an output that cannot skip, a loop is built to begin where it is joined. */
  function open(passage: Passage): ClipPlayer {
    const from = output.canSkip ? 0 : passage.skip;
    return output.open(clipOf(passage, noteVolume(), from), passage.skip - from, now);
  }

  function excerpt({ sounds, origin, lap }: ScheduledClip, kind: ClipKind, from: number, to: number): Clip {
    return {
      kind,
      seconds: to - from,
      sounds: soundsBetween(sounds, from - origin, to - origin, lap),
      noteVolume: noteVolume(),
    };
  }

  function drop(shouldGo: (clip: ScheduledClip) => boolean): void {
    const going = clips.filter(shouldGo);
    clips = clips.filter((clip) => !going.includes(clip));
    for (const { player } of going) player.stop();
  }

  const dropEnded = (time: number) => drop((clip) => clip.end < time && clip !== clips.at(-1));

  function play(passage: Passage, player: ClipPlayer): void {
    const [start, lap] = [startOf(passage), lapOf(passage)];
    const end = lap ? Infinity : start + passage.seconds;
    const origin = passage.start - passage.skip;
    clips.push({ player, start, end, ending: NATURAL_ENDING, lap, origin, sounds: passage.sounds });
    player.playAt(start);
  }

  /** A note that is still ringing goes on in the new link, even if that begins a new queue. */
  function append(passage: Passage, queue: ScheduledClip): void {
    const time = now();
    // Reading the clock may have found an interruption.
    if (queue !== clips.at(-1)) return;
    dropEnded(time);
    const toCome = soundsBetween(queue.sounds, time - queue.origin, Infinity);
    queue.sounds = [...toCome, ...delayed(passage.sounds, passage.start - time)];
    queue.origin = time;
    const link = excerpt(queue, 'link', queue.end, queue.end + passage.seconds);
    if (queue.end - queue.start >= output.longestQueue)
      return play({ ...passage, sounds: delayed(link.sounds, -SEAM_SILENCE) }, output.open(link, 0, now));
    queue.player.append(link);
    queue.end += passage.seconds;
  }

  function cut(clip: ScheduledClip, end: number): void {
    Object.assign(clip, { end, ending: output.notice() });
    clip.player.stopAt(end, (from) => excerpt(clip, 'once', Math.max(from, clip.start), end));
  }

  /** A loop that was late is loaded by now, and can skip to a later beat. Anything else is built again. */
  function nextLoadingTime({ kind }: Passage, took: number, inTime: boolean): number {
    if (inTime) return Math.max(LEAST_LOADING, 1.5 * took);
    return 2 * loadingTime + (kind === 'loop' && output.canSkip ? 0 : took);
  }

  return {
    now,
    earliestStart: () => now() + SEAM_SILENCE + (clips.length > 0 ? output.notice() + loadingTime : 0),

    add(passage: Passage): void {
      const last = clips.at(-1);
      if (last && passage.kind === 'link') append(passage, last);
      else play(passage, open(passage));
    },

    replace(passage: Passage, onLoaded: (inTime: boolean) => void): void {
      const began = wallTime();
      const player = (replacement = open(passage));
      dropEnded(now());
      player.whenLoaded(() => {
        const time = now();
        // It was cleared meanwhile. If that is because the output died, the passage takes over in silence.
        if (replacement !== player) return onLoaded(true);
        replacement = undefined;
        const start = startOf(passage);
        const inTime = start >= time + output.notice();
        loadingTime = nextLoadingTime(passage, wallTime() - began, inTime);
        if (inTime) {
          drop((clip) => clip.start > start - 1e-6);
          const playing = clips.find(({ end }) => end > start + 1e-6);
          play(passage, player);
          if (playing) cut(playing, start);
        } else player.stop();
        onLoaded(inTime);
      });
    },

    clear(): void {
      replacement?.stop();
      replacement = undefined;
      loadingTime = LEAST_LOADING;
      drop(() => true);
    },
  };
}
