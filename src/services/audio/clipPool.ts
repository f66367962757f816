/**
 * Loads passages' clips on a phone. Their players are kept for a while after use, since iOS writes a temporary
 * file for every clip that it is handed, and never deletes it.
 */
import { clipKey, type Clip } from '@/lib/sound/clip';
import { wavDataUri } from '@/lib/sound/wav';

import type { OpenPlayer, Player } from './players';
import { inSlices, wallTime } from './time';

/** Enough for a ramp and its loop, a drill and a position. */
const MOST_IDLE = 4;
/** Seconds on top of the last load's time, for building a short clip and for a timer's frame. */
const LOADING_MARGIN = 0.05;

export function createClipPool(openPlayer: OpenPlayer) {
  /** Oldest first. */
  const idle: { key: string; player: Player }[] = [];
  let prepared: { key: string; uri: Promise<string> } | undefined;
  let lastLoad = 0;

  async function open(clip: Clip, key: string, isWanted: () => boolean): Promise<Player> {
    const uri = await (prepared?.key === key ? prepared.uri : inSlices(wavDataUri(clip), isWanted));
    const began = wallTime();
    const player = openPlayer(uri, clip, 'passage');
    player.loaded.then(
      () => (lastLoad = wallTime() - began),
      () => {},
    );
    return player;
  }

  return {
    /** How long to allow for a short clip to load. */
    loadingTime: () => lastLoad + LOADING_MARGIN,

    prepare(clip: Clip): void {
      const key = clipKey(clip);
      const isKnown = prepared?.key === key || idle.some((kept) => kept.key === key);
      if (!isKnown) prepared = { key, uri: inSlices(wavDataUri(clip)) };
    },

    /** A player that is ready to play the clip from `skip` seconds in. */
    async take(clip: Clip, skip: number, isWanted: () => boolean): Promise<Player> {
      const key = clipKey(clip);
      const index = idle.findIndex((kept) => kept.key === key);
      const player = index >= 0 ? idle.splice(index, 1)[0].player : await open(clip, key, isWanted);
      try {
        await player.loaded;
        await player.seek(skip);
        return player;
      } catch (error) {
        player.close();
        throw error;
      }
    },

    /** A queue of links cannot be rewound without writing them all again. */
    giveBack(clip: Clip, player: Player): void {
      if (clip.kind === 'link') player.close();
      else if (player.rewind()) idle.push({ key: clipKey(clip), player });
      if (idle.length > MOST_IDLE) idle.shift()!.player.close();
    },
  };
}
