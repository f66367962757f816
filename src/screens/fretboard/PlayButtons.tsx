import { AppButton } from '@/components/ui/AppButton';
import { playShown, useShownChord } from '@/stores/chord';
import { stopSound, usePlayer } from '@/stores/playerStore';
import { playAll } from '@/stores/runs';
import { revealPosition } from '@/stores/positionStore';
import { useSetup } from '@/stores/setupStore';

const BUTTONS = [
  { activity: 'position', label: 'Play position', icon: 'play', tone: 'main', play: playShown, width: 148 },
  { activity: 'all', label: 'Play all', icon: 'playAll', tone: 'quiet', play: playAll, width: 108 },
] as const;

const ICON_WIDTH = 28;
const STOP = { label: 'Stop', icon: 'stop', tone: 'warning', onPress: stopSound } as const;

/** The one that is playing becomes Stop, and keeps its size under the finger. */
export function PlayButtons({ grow, compact }: { grow?: boolean; compact?: boolean }) {
  const playing = usePlayer(({ activity }) => activity);
  const unplayable = useSetup(({ positions }) => positions.length === 0);
  const isArpeggio = useShownChord((shown) => shown?.arpeggio !== undefined);
  return BUTTONS.map(({ activity, width, play, ...button }) => (
    <AppButton
      key={activity}
      {...button}
      {...(isArpeggio && activity === 'position' && { label: 'Play arpeggio' })}
      onPress={() => {
        play();
        revealPosition();
      }}
      {...(playing === activity && STOP)}
      {...(compact && { icon: undefined })}
      disabled={unplayable}
      style={{ minWidth: compact ? width - ICON_WIDTH : width, flexGrow: grow ? 1 : 0 }}
    />
  ));
}
