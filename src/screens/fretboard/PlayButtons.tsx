import { AppButton } from '@/components/ui/AppButton';
import { playAll, playPosition } from '@/stores/runs';
import { useSetup } from '@/stores/setupStore';
import { stopSound, usePlayer } from '@/stores/playerStore';

const BUTTONS = [
  {
    activity: 'position',
    label: 'Play position',
    icon: 'play',
    tone: 'main',
    onPress: playPosition,
    width: 144,
  },
  { activity: 'all', label: 'Play all', icon: 'playAll', tone: 'quiet', onPress: playAll, width: 108 },
] as const;

const ICON_WIDTH = 28;
const STOP = { label: 'Stop', icon: 'stop', tone: 'warning', onPress: stopSound } as const;

/** The one that is playing becomes Stop, and keeps its size under the finger. */
export function PlayButtons({ grow, compact }: { grow?: boolean; compact?: boolean }) {
  const playing = usePlayer(({ activity }) => activity);
  const unplayable = useSetup(({ positions }) => positions.length === 0);
  return BUTTONS.map(({ activity, width, ...button }) => (
    <AppButton
      key={activity}
      {...(playing === activity ? STOP : button)}
      {...(compact && { icon: undefined })}
      disabled={unplayable}
      style={{ minWidth: compact ? width - ICON_WIDTH : width, flexGrow: grow ? 1 : 0 }}
    />
  ));
}
