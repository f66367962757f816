import { AppIcon } from '@/components/ui/AppIcon';
import { Tappable } from '@/components/ui/Tappable';
import { AppText } from '@/components/ui/AppText';
import { useLanding } from '@/hooks/useLanding';
import { tapTempo } from '@/stores/metronome';
import { themedStyles } from '@/theme/appTheme';
import { CORNER, SPACE } from '@/theme/sizes';

/** react-native-web holds a press back by 50 ms unless told otherwise. */
const AT_ONCE = { delayPressIn: 0 };

export function TapButton() {
  // The touch's own time: the handler may run late. A key press has none.
  const landing = useLanding((event) => tapTempo(event?.nativeEvent.timestamp ?? performance.now()));
  return (
    <Tappable aria-label="Tap tempo" style={useStyles().pad} {...AT_ONCE} {...landing}>
      <AppIcon name="tap" size={20} />
      <AppText variant="strong" singleLine>
        Tap tempo
      </AppText>
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  pad: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    borderRadius: CORNER.control,
    backgroundColor: colors.raised,
  },
}));
