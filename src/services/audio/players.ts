/** A phone's players: each holds one clip, can play it again and again, and closes if it fails. */
import { delay } from 'es-toolkit/promise/delay';

import { clipKey, type Clip } from '@/lib/sound/clip';
import { fileSeconds } from '@/lib/sound/wav';

import { openNativePlayer } from './nativePlayer';
import { PATIENCE, wallTime } from './time';

/** The system adds its players up with no limiter, so a tap and a passage that sound together are turned down. */
const SHARED_VOLUME = 0.6;
const WATCH_EVERY_MS = 50;
/** Seconds. Positions and seeks come in whole milliseconds. */
const POSITION_ERROR = 0.002;

export type Player = ReturnType<ReturnType<typeof createPlayers>>;

export function createPlayers() {
  const sounding = new Set<{ voice: string; volume: number; controls: { volume: number } }>();

  function balance(): void {
    const share = new Set([...sounding].map(({ voice }) => voice)).size > 1 ? SHARED_VOLUME : 1;
    for (const { controls, volume } of sounding) controls.volume = volume * share;
  }

  return function openPlayer(uri: string, clip: Clip, tell: { closed(): void; failed(): void }) {
    const native = openNativePlayer(uri, clip);
    const seconds = fileSeconds(clip);
    const channel = { voice: 'passage', volume: 1, controls: native.controls };
    /** Counts plays, seeks and the closing, each of which ends the wait for the one before. */
    let turns = 0;
    let from = 0;
    let [isReady, isClosed] = [true, false];
    let playedAt = Infinity;

    /** A position before the starting point is a loop that has come round or, on iOS, a player that is starting. */
    function playedUpTo(position: number): number {
      if (position > from + POSITION_ERROR) return position - from;
      const wrapped = position - from + seconds;
      const hasComeRound = position < from - POSITION_ERROR && wrapped < wallTime() - playedAt;
      return clip.kind === 'loop' && hasComeRound ? wrapped : 0;
    }

    function read() {
      const { position, playing, isBuffering } = native.status();
      const hasEnded = clip.kind === 'once' && position > seconds - POSITION_ERROR;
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
      await native.seekTo(position);
      if (turn === turns) [from, isReady] = [position, true];
    }

    async function play(volume: number, voice: string): Promise<number | undefined> {
      const turn = ++turns;
      isReady = false;
      sounding.add(Object.assign(channel, { voice }));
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
    }

    function close(): void {
      if (isClosed) return;
      isClosed = true;
      tell.closed();
      pause();
      native.release();
    }

    function fail(error: unknown): never {
      close();
      tell.failed();
      throw error;
    }

    return {
      key: clipKey(clip),
      seconds,
      loaded: native.loaded.catch(fail),
      append: native.append,
      read,
      setVolume,
      seek: (position: number) => seek(position).catch(fail),
      close,
      /** It can play without a seek. */
      isReady: () => isReady,
      /** Resolves with the seconds that the sound took to reach the speaker, or with none if it is over already. */
      play: (volume: number, voice: 'passage' | 'tap' = 'passage') => play(volume, voice).catch(fail),

      /** What the system has paused, it later resumes, so that is closed instead. */
      rewind(): void {
        if (isClosed || read().isHeld) close();
        // A seek that fails is tried again before the next play.
        else seek(0).catch(() => {});
      },
    };
  };
}
