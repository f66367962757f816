/**
 * Plays clips on a phone through expo-audio, which cannot start a sound at a given time. So each clip is
 * loaded early and started ahead of its time by the delay that earlier starts have shown.
 */
import { clamp } from 'es-toolkit/math/clamp';
import { setAudioModeAsync } from 'expo-audio';

import { openPlayer } from './players';
import { createTapPool } from './tapPool';
import type { Output } from './types';

/** Seconds to render, encode and load a usual clip. */
const LOADING = 0.15;
/** Seconds by which a stop can be late: timers fire on display frames, and Android pauses on its UI thread. */
const STOPPING = 0.04;
const FIRST_GUESS = 0.1;
/** Seconds. A start that took longer was held up by something else, and counts as this long. */
const PLAUSIBLE_LATENCY = { min: 0, max: 0.5 };
const REMEMBERED_STARTS = 5;

/** Calls `act` when `remaining` runs out, asking again on the way since the audio clock can wait. */
function whenDue(remaining: () => number, act: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let cancelled = false;
  const check = () => {
    const seconds = remaining();
    if (cancelled) return;
    if (seconds < 0.004) act();
    else timer = setTimeout(check, 1000 * Math.min(seconds, 0.5));
  };
  timer = setTimeout(check, 0);
  return () => {
    cancelled = true;
    clearTimeout(timer);
  };
}

export function createOutput(): Output {
  // Refused, the system's default mode still plays.
  setAudioModeAsync({
    playsInSilentMode: true,
    interruptionMode: 'mixWithOthers',
    shouldPlayInBackground: false,
  }).catch(() => {});

  let latencies: number[] = [];
  const latency = () => [...latencies].sort((a, b) => a - b)[latencies.length >> 1] ?? FIRST_GUESS;

  return {
    ...createTapPool(),
    notice: () => LOADING + latency(),

    play(clip, start, now) {
      let [failed, closed] = [false, false];
      /** When play() was called, until the delay of this start has been measured. */
      let calledAt: number | undefined;
      let cancelStart: (() => void) | undefined;
      let cancelStop: (() => void) | undefined;

      function startOnTime(): void {
        cancelStart ??= whenDue(
          () => start - latency() - now(),
          () => {
            calledAt = performance.now();
            try {
              player.play();
            } catch {
              failed = true;
            }
          },
        );
      }

      const { player, close } = openPlayer(clip, ({ isLoaded, error }) => {
        if (error) failed = true;
        else if (isLoaded) startOnTime();
      });
      if (player.isLoaded) startOnTime();

      function stop(): void {
        if (closed) return;
        closed = true;
        cancelStart?.();
        cancelStop?.();
        close();
      }

      return {
        position() {
          const position = closed ? NaN : player.currentTime;
          if (position > 0 && calledAt !== undefined) {
            const measured = (performance.now() - calledAt) / 1000 - position;
            latencies = [...latencies, clamp(measured, PLAUSIBLE_LATENCY.min, PLAUSIBLE_LATENCY.max)].slice(
              -REMEMBERED_STARTS,
            );
            calledAt = undefined;
          }
          return position;
        },
        isHeld: () => player.paused && !player.isBuffering,
        hasFailed: () => failed,
        stopAt(time, nextSound) {
          cancelStop?.();
          const remaining = () => Math.min(time, nextSound - STOPPING) - now();
          // The next clip is about to be rendered, and no timer can fire meanwhile.
          if (remaining() <= 0) stop();
          if (!closed) cancelStop = whenDue(remaining, stop);
        },
        stop,
      };
    },
  };
}
