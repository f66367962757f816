/** A phone's players: each holds one clip, and can play it again and again. */
import { delay } from 'es-toolkit/promise/delay';

import type { Clip } from '@/lib/sound/clip';

import { openNativePlayer } from './nativePlayer';
import { PATIENCE, wallTime } from './time';

/** The system adds its players up with no limiter, so a tap and a passage that sound together are turned down. */
const SHARED_VOLUME = 0.6;
const WATCH_EVERY_MS = 50;
/** Seconds. Positions and seeks come in whole milliseconds. */
const POSITION_ERROR = 0.002;

export type OpenPlayer = ReturnType<typeof createPlayers>;
export type Player = ReturnType<OpenPlayer>;

export function createPlayers() {
  const sounding = new Set<{ voice: string; volume: number; controls: { volume: number } }>();

  function balance(): void {
    const share = new Set([...sounding].map(({ voice }) => voice)).size > 1 ? SHARED_VOLUME : 1;
    for (const { controls, volume } of sounding) controls.volume = volume * share;
  }

  return function openPlayer(uri: string, clip: Clip, voice: 'passage' | 'tap') {
    const native = openNativePlayer(uri, clip);
    const channel = { voice, volume: 1, controls: native.controls };
    /** Counts plays, seeks and the closing, each of which ends the wait for the one before. */
    let turns = 0;
    let from = 0;
    let isReady = true;
    let playedAt = Infinity;

    /** A position before the starting point is a loop that has come round or, on iOS, a player that is starting. */
    function playedUpTo(position: number): number {
      if (position > from + POSITION_ERROR) return position - from;
      const wrapped = position - from + clip.seconds;
      const hasComeRound = position < from - POSITION_ERROR && wrapped < wallTime() - playedAt;
      return clip.kind === 'loop' && hasComeRound ? wrapped : 0;
    }

    function read() {
      const { position, playing, isBuffering } = native.status();
      const hasEnded = clip.kind === 'once' && position > clip.seconds - POSITION_ERROR;
      return {
        position: playedUpTo(position),
        hasEnded,
        isHeld: sounding.has(channel) && !playing && !isBuffering && !hasEnded,
      };
    }

    function pause(): number {
      native.controls.pause();
      isReady = false;
      if (sounding.delete(channel)) balance();
      return ++turns;
    }

    function setVolume(volume: number): void {
      channel.volume = volume;
      balance();
    }

    async function seek(position: number): Promise<void> {
      if (isReady && from === position) return;
      const turn = pause();
      // iOS cannot seek in a clip that is still loading.
      await native.loaded;
      if (turn === turns) await native.seekTo(position);
      if (turn === turns) [from, isReady] = [position, true];
    }

    function close(): void {
      pause();
      native.release();
    }

    return {
      loaded: native.loaded,
      append: native.append,
      read,
      setVolume,
      seek,
      close,
      /** It can play without a seek. */
      isReady: () => isReady,

      /** Resolves with the seconds that the sound took to reach the speaker, or with none if it is over already. */
      async play(volume: number): Promise<number | undefined> {
        const turn = ++turns;
        isReady = false;
        sounding.add(channel);
        setVolume(volume);
        playedAt = wallTime();
        native.controls.play();
        do {
          await delay(WATCH_EVERY_MS);
          if (turn !== turns) return undefined;
          const { position, hasEnded } = read();
          if (position > 0) return hasEnded ? undefined : wallTime() - playedAt - position;
        } while (wallTime() - playedAt < PATIENCE);
        throw new Error('The player did not start');
      },

      /** Rewinds for another play. Returns false if it closes instead: what the system has paused, it later resumes. */
      rewind(): boolean {
        const { isHeld } = read();
        if (isHeld) close();
        // A seek that fails is tried again before the next play.
        else seek(0).catch(() => {});
        return !isHeld;
      },
    };
  };
}
