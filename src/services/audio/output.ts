/**
 * Plays clips on a phone through expo-audio, which cannot start a sound at a given time. So a clip is loaded
 * early, and started ahead of its time by the latency that has been measured.
 */
import { setAudioModeAsync } from 'expo-audio';

import { clipKey, type Clip } from '@/lib/sound/clip';
import { wavDataUri } from '@/lib/sound/wav';

import { endOnTime, noticeToEnd } from './lastMoments';
import { createLatency } from './latency';
import { longestQueue, seeksExactly } from './nativePlayer';
import type { Player } from './players';
import { createPool } from './pool';
import { createTaps } from './taps';
import { inSlices, whenDue } from './time';
import type { ClipPlayer, Output } from './types';

/** Seconds on top of the last load's time, for building a short clip and for a timer's frame. */
const LOADING_MARGIN = 0.05;

export function createOutput(): Output {
  // Refused, the system's default mode still plays.
  setAudioModeAsync({
    playsInSilentMode: true,
    interruptionMode: 'mixWithOthers',
    shouldPlayInBackground: false,
  }).catch(() => {});

  const pool = createPool();
  const latency = createLatency(pool);
  let prepared: { key: string; uri: Promise<string> } | undefined;
  let openClips = 0;

  function open(clip: Clip, skip: number, now: () => number): ClipPlayer {
    const fromSilence = openClips++ === 0;
    let player: Player | undefined;
    let cancelEnding: (() => void) | undefined;
    let [failed, stopped] = [false, false];
    const fail = () => void (failed = true);

    async function load(): Promise<void> {
      const built = prepared?.key === clipKey(clip) ? prepared.uri : undefined;
      prepared = undefined;
      const taken =
        pool.take(clip) ??
        (await pool.load(clip, await (built ?? inSlices(wavDataUri(clip), () => !stopped))));
      await taken.seek(skip);
      if (!fromSilence) await latency.measured();
      player = taken;
      if (stopped) giveBack();
    }

    function giveBack(): void {
      if (!player) return;
      player.setVolume(0);
      // A queue of links cannot be rewound without writing them all again.
      if (clip.kind === 'link') player.close();
      player.rewind();
      pool.keep(player);
      player = undefined;
    }

    function finish(): void {
      stopped = true;
      giveBack();
    }

    function start(): void {
      const started = player!.play(1);
      started.catch(fail);
      latency.learnFrom(started, fromSilence);
    }

    const loaded = load().catch(fail);
    let queued = loaded;

    return {
      whenLoaded: (act) => void loaded.then(act),
      playAt(time) {
        void loaded.then(() =>
          whenDue(
            () => time - latency.seconds() - now(),
            () => player !== undefined,
            start,
          ),
        );
      },
      append(link) {
        queued = queued
          .then(() => inSlices(wavDataUri(link)))
          .then((uri) => player?.append?.(uri, link.seconds))
          .catch(fail);
      },
      read() {
        if (failed || !player) return { position: 0, state: failed ? 'failed' : 'loading' };
        const { position, isHeld } = player.read();
        return { position, state: isHeld ? 'held' : 'ready' };
      },
      stopAt(time, lastMoments) {
        if (stopped) return;
        cancelEnding?.();
        cancelEnding = endOnTime(pool, {
          time,
          latency: latency.seconds(),
          now,
          lastMoments,
          onSwap: finish,
        });
      },
      stop() {
        openClips--;
        finish();
        cancelEnding?.();
      },
    };
  }

  return {
    ...createTaps(pool),
    notice: () => pool.lastLoad() + LOADING_MARGIN + noticeToEnd(latency.seconds()),
    canSkip: seeksExactly(),
    longestQueue: longestQueue(),
    prepare(clip) {
      const key = clipKey(clip);
      if (prepared?.key !== key && !pool.has(clip)) prepared = { key, uri: inSlices(wavDataUri(clip)) };
    },
    open,
  };
}
