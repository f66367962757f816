import { playingPosition } from '@/lib/rhythm/score';
import { usePlayer } from '@/stores/playerStore';
import { useSetup } from '@/stores/setupStore';

/** The position that is playing, or else the one chosen. */
export function useShownPosition() {
  const chosen = useSetup(({ position }) => position);
  return usePlayer(({ cue }) => playingPosition(cue)) ?? chosen;
}
