import type { Position } from '@/lib/positions/position';
import { useSetup } from '@/stores/setupStore';
import { useSound } from '@/stores/soundStore';

/** The position that stands out: the screen's own, the one that is playing, or the one chosen. */
export function useShown(fixed?: Position): Position | undefined {
  const playing = useSound(({ cue }) => cue?.position);
  const chosen = useSetup(({ position }) => position);
  return fixed ?? playing ?? chosen;
}
