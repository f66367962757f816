/** Opens and closes expo-audio players. */
import { createAudioPlayer, type AudioPlayer, type AudioStatus } from 'expo-audio';

import type { Clip } from '@/lib/sound/clip';
import { wavDataUri } from '@/lib/sound/wav';

export interface OpenPlayer {
  player: AudioPlayer;
  close(): void;
}

export function openPlayer(clip: Clip, onStatus: (status: AudioStatus) => void): OpenPlayer {
  // Without keepAudioSessionActive, iOS closes the session whenever any one player pauses or ends.
  const player = createAudioPlayer({ uri: wavDataUri(clip.samples) }, { keepAudioSessionActive: true });
  player.loop = clip.loop;
  const subscription = player.addListener('playbackStatusUpdate', onStatus);
  return {
    player,
    // A player that is only paused may be resumed by the system; remove() only unregisters it.
    close() {
      subscription.remove();
      player.pause();
      player.remove();
      player.release();
    },
  };
}
