/**
 * Gives expo-audio's two kinds of player one interface. Android always gets a playlist, which has no media session for
 * a headset's Play button to reach. iOS gets one only for links, since its playlist cannot loop without a gap.
 */
import { attempt } from 'es-toolkit/util/attempt';
import { createAudioPlayer, createAudioPlaylist, type AudioPlayer } from 'expo-audio';
import { Platform } from 'react-native';

import type { Clip } from '@/lib/sound/clip';
import { SEAM_SILENCE } from '@/lib/sound/sound';

import { PATIENCE, wallTime } from './time';

const ASK_EVERY_MS = 200;

type Listener = (status: { isLoaded: boolean; error?: unknown }) => void;

interface NativePlayer {
  loaded: Promise<void>;
  controls: Pick<AudioPlayer, 'play' | 'pause' | 'volume'>;
  /** `position` counts from the start of the first link. */
  status(): { position: number; playing: boolean; isBuffering: boolean };
  seekTo(seconds: number): Promise<void>;
  append?(uri: string, seconds: number): void;
  /** In both kinds, taking a player off the module's list does not release it. */
  release(): void;
}

/**
 * Asks as well as listens, since Android drops an event that comes before JavaScript has been given the player.
 * A playlist on iOS reports no errors, so waiting too long is one.
 */
function whenLoaded(
  player: { isLoaded: boolean },
  listen: (listener: Listener) => { remove(): void },
): Promise<void> {
  return new Promise((resolve, reject) => {
    const deadline = wallTime() + PATIENCE;
    const timer = setInterval(() => {
      // A player that has been released throws.
      const [error, isLoaded] = attempt(() => player.isLoaded);
      onStatus({ isLoaded: !!isLoaded, error: error ?? (wallTime() > deadline && 'Timed out') });
    }, ASK_EVERY_MS);
    const onStatus: Listener = ({ isLoaded, error }) => {
      if (!isLoaded && !error) return;
      clearInterval(timer);
      subscription.remove();
      if (isLoaded) resolve();
      else reject(new Error('The clip did not load', { cause: error }));
    };
    const subscription = listen(onStatus);
  });
}

function singlePlayer(uri: string, { kind }: Clip): NativePlayer {
  // Without keepAudioSessionActive, iOS closes the session whenever any one player pauses or ends.
  const player = createAudioPlayer({ uri }, { keepAudioSessionActive: true });
  player.loop = kind === 'loop';
  return {
    loaded: whenLoaded(player, (listener) => player.addListener('playbackStatusUpdate', listener)),
    controls: player,
    status() {
      const { currentTime, playing, isBuffering } = player.currentStatus;
      return { position: currentTime, playing, isBuffering };
    },
    seekTo: (seconds) => player.seekTo(seconds, 0, 0),
    release() {
      player.remove();
      player.release();
    },
  };
}

function playlistPlayer(uri: string, { kind, seconds }: Clip): NativePlayer {
  const playlist = createAudioPlaylist({ sources: [{ uri }], loop: kind === 'loop' ? 'single' : 'none' });
  /** Where each link in the playlist starts, and where the last one ends. */
  const starts = [0, seconds];
  return {
    loaded: whenLoaded(playlist, (listener) => playlist.addListener('playlistStatusUpdate', listener)),
    controls: playlist,
    status() {
      const { currentIndex, currentTime, playing, isBuffering } = playlist.currentStatus;
      return { position: starts[currentIndex] + currentTime, playing, isBuffering };
    },
    seekTo: (position) => playlist.seekTo(position),
    append(link, linkSeconds) {
      playlist.add({ uri: link });
      starts.push(starts.at(-1)! + linkSeconds);
      // Played links hold memory, but iOS rebuilds its queue, with a gap, when one is removed.
      if (Platform.OS === 'ios') return;
      const played = starts.splice(0, playlist.currentStatus.currentIndex);
      played.forEach(() => playlist.remove(0));
    },
    release() {
      playlist.destroy();
      playlist.release();
    },
  };
}

/** Android reads a WAV file in pieces of 100 ms, and a seek drops the piece that it falls in, with its click. */
export const seeksExactly = () => Platform.OS !== 'android';

/** Seconds over which a start is faded in. */
export const fadeIn = () => (Platform.OS === 'android' ? SEAM_SILENCE : 0);

/** Seconds. iOS holds every link that a queue has been given, 3.8 MB a minute. */
export const longestQueue = () => (Platform.OS === 'ios' ? 240 : Infinity);

export const openNativePlayer = (uri: string, clip: Clip): NativePlayer =>
  (Platform.OS === 'ios' && clip.kind !== 'link' ? singlePlayer : playlistPlayer)(uri, clip);
