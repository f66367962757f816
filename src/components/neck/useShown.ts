import type { Focus } from '@/lib/neck/markings';
import { playingPosition } from '@/lib/rhythm/score';
import { useSetup } from '@/stores/setupStore';
import { usePlayer } from '@/stores/playerStore';

/** What stands out: the screen's own focus, the position that is playing, or the one chosen. */
export function useShown(fixed?: Focus): Focus | undefined {
  const playing = usePlayer(({ cue }) => playingPosition(cue));
  const chosen = useSetup(({ position }) => position);
  return fixed ?? playing ?? chosen;
}
