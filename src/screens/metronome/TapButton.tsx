import { useRef } from 'react';
import type { GestureResponderEvent } from 'react-native';

import { AppIcon } from '@/components/ui/AppIcon';
import { Tappable } from '@/components/ui/Tappable';
import { AppText } from '@/components/ui/AppText';
import { tapTempo } from '@/stores/metronomeStore';
import { themedStyles } from '@/theme/appTheme';
import { CORNER, SPACE } from '@/theme/sizes';

/** react-native-web holds a press back by 50 ms unless told otherwise. */
const AT_ONCE = { delayPressIn: 0 };

/** The beat is when the finger lands. A screen reader's press has no landing, so it counts as it comes. */
export function TapButton() {
  const landed = useRef(false);
  const onPressIn = (event: GestureResponderEvent) => {
    landed.current = true;
    // The touch's own time: the handler may run late. A key press has none.
    tapTempo(event.nativeEvent.timestamp ?? performance.now());
  };
  const onPress = () => {
    if (!landed.current) tapTempo(performance.now());
    landed.current = false;
  };
  return (
    <Tappable
      aria-label="Tap tempo"
      style={useStyles().pad}
      {...AT_ONCE}
      onPressIn={onPressIn}
      onPress={onPress}
    >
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
