/**
 * Holds every player on a phone, which has few to give. A spare one is kept while there is room: it sounds sooner
 * than a new one, and iOS writes a temporary file for every clip that it is handed, and never deletes it.
 */
import { sumBy } from 'es-toolkit/math/sumBy';

import { clipKey, type Clip } from '@/lib/sound/clip';
import { allAtOnce } from '@/lib/sound/slices';
import { wavDataUri } from '@/lib/sound/wav';

import { createPlayers, type Player } from './players';
import { wallTime } from './time';

/** Phones are reported to run out at 15 to 40. */
const MOST_PLAYERS = 12;
/** Enough for a ramp and its loop. */
const MOST_SPARE_SECONDS = 120;

export type Pool = ReturnType<typeof createPool>;

export function createPool() {
  const openPlayer = createPlayers();
  const all = new Set<Player>();
  /** Oldest first. */
  const spare = new Set<Player>();
  let lastLoad = 0;

  const closeSpareWhile = (isNeeded: () => boolean) => spare.forEach(({ close }) => isNeeded() && close());
  /** After any failure, since the phone may have run out. */
  const closeSpare = () => closeSpareWhile(() => true);
  const isFull = () => all.size >= MOST_PLAYERS;
  const find = (key: string) => [...spare].find((player) => player.key === key);

  async function open(clip: Clip, uri: string): Promise<Player> {
    closeSpareWhile(isFull);
    if (isFull()) throw new Error('Every player is in use');
    const began = wallTime();
    const player = openPlayer(uri, clip, {
      closed: () => [all, spare].forEach((set) => set.delete(player)),
      failed: closeSpare,
    });
    all.add(player);
    await player.loaded;
    lastLoad = wallTime() - began;
    return player;
  }

  return {
    /** Seconds that the last player took to load. */
    lastLoad: () => lastLoad,
    has: (clip: Clip) => find(clipKey(clip)) !== undefined,

    /** The spare player of a clip, if there is one. */
    take(clip: Clip): Player | undefined {
      const player = find(clipKey(clip));
      if (player) spare.delete(player);
      return player;
    },

    /** A new player. If it cannot be made, it is tried once more without the spare ones. */
    load(clip: Clip, uri = allAtOnce(wavDataUri(clip))): Promise<Player> {
      const hadSpare = spare.size > 0;
      return open(clip, uri).catch((error) => {
        if (!hadSpare) throw error;
        closeSpare();
        return open(clip, uri);
      });
    },

    /** From now on it may be taken or closed, even while it sounds. */
    keep(player: Player): void {
      if (all.has(player)) spare.add(player);
      closeSpareWhile(() => sumBy([...spare], ({ seconds }) => seconds) > MOST_SPARE_SECONDS);
    },
  };
}
