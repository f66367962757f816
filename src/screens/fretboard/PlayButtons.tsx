import { Action } from '@/components/ui/Action';
import { playAll, playPosition } from '@/stores/playback';
import { useSetup } from '@/stores/setupStore';
import { stopSound, useSound } from '@/stores/soundStore';

const BUTTONS = [
  {
    activity: 'position',
    label: 'Play position',
    glyph: 'play',
    tone: 'main',
    onPress: playPosition,
    width: 144,
  },
  { activity: 'all', label: 'Play all', glyph: 'playAll', tone: 'quiet', onPress: playAll, width: 108 },
] as const;

const STOP = { label: 'Stop', glyph: 'stop', tone: 'warning', onPress: stopSound } as const;

/** The one that is playing becomes Stop, and keeps its size under the finger. */
export function PlayButtons({ grow }: { grow?: boolean }) {
  const playing = useSound(({ activity }) => activity);
  const unplayable = useSetup(({ positions }) => positions.length === 0);
  return BUTTONS.map(({ activity, width, ...button }) => (
    <Action
      key={activity}
      {...(playing === activity ? STOP : button)}
      disabled={unplayable}
      style={{ minWidth: width, flexGrow: grow ? 1 : 0 }}
    />
  ));
}
