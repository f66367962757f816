/**
 * Plays clips on a phone through expo-audio, which cannot start a sound at a given time. So a clip is loaded
 * early, and started ahead of its time by the latency that has been measured.
 */
import { setAudioModeAsync } from 'expo-audio';

import type { Clip } from '@/lib/sound/clip';
import { wavDataUri } from '@/lib/sound/wav';

import { createClipPool } from './clipPool';
import { endOnTime, noticeToEnd } from './lastMoments';
import { createLatency } from './latency';
import { seeksExactly } from './nativePlayer';
import { createPlayers, type Player } from './players';
import { createTapPool } from './tapPool';
import { inSlices, whenDue } from './time';
import type { ClipPlayer, Output } from './types';

export function createOutput(): Output {
  // Refused, the system's default mode still plays.
  setAudioModeAsync({
    playsInSilentMode: true,
    interruptionMode: 'mixWithOthers',
    shouldPlayInBackground: false,
  }).catch(() => {});

  const openPlayer = createPlayers();
  const pool = createClipPool(openPlayer);
  const latency = createLatency(openPlayer);
  let openClips = 0;

  function open(clip: Clip, skip: number, now: () => number): ClipPlayer {
    const fromSilence = openClips++ === 0;
    let player: Player | undefined;
    let cancelEnding: (() => void) | undefined;
    let [failed, stopped] = [false, false];
    const fail = () => void (failed = true);

    async function load(): Promise<void> {
      const taken = await pool.take(clip, skip, () => !stopped);
      if (!fromSilence) await latency.measured();
      player = taken;
      if (stopped) giveBack();
    }

    function giveBack(): void {
      player?.setVolume(0);
      if (failed) player?.close();
      else if (player) pool.giveBack(clip, player);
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
        cancelEnding = endOnTime(openPlayer, {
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
    ...createTapPool(openPlayer),
    notice: () => pool.loadingTime() + noticeToEnd(latency.seconds()),
    canSkip: seeksExactly(),
    prepare: pool.prepare,
    open,
  };
}
