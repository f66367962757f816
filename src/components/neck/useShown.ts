import type { Focus } from '@/lib/neck/markings';
import { useSetup } from '@/stores/setupStore';
import { useSound } from '@/stores/soundStore';

/** What stands out: the screen's own focus, the position that is playing, or the one chosen. */
export function useShown(fixed?: Focus): Focus | undefined {
  const playing = useSound(({ cue }) => cue?.position);
  const chosen = useSetup(({ position }) => position);
  return fixed ?? playing ?? chosen;
}
