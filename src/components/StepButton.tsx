import type { StyleProp, ViewStyle } from 'react-native';

import { AppIcon } from '@/components/ui/AppIcon';
import { Tappable } from '@/components/ui/Tappable';
import type { Position } from '@/lib/positions/position';
import { useSettings } from '@/stores/settingsStore';
import { themedStyles } from '@/theme/appTheme';
import { CORNER } from '@/theme/sizes';

interface Props {
  side: 'left' | 'right';
  /** What it moves, for its name: "Next position". */
  noun: string;
  /** The places towards the nut and towards the bridge, each nearest first. */
  around: { below: Position[]; above: Position[] };
  style?: StyleProp<ViewStyle>;
  onPress(ahead: Position[]): void;
}

/** An arrow that moves along the neck the way it points, for either hand. */
export function StepButton({ side, noun, around, style, onPress }: Props) {
  const goesUp = useSettings(({ leftHanded }) => leftHanded === (side === 'left'));
  const ahead = goesUp ? around.above : around.below;
  return (
    <Tappable
      aria-label={`${goesUp ? 'Next' : 'Previous'} ${noun}`}
      disabled={ahead.length === 0}
      style={[useStyles().button, style]}
      onPress={() => onPress(ahead)}
    >
      <AppIcon name={side} color={ahead.length === 0 ? 'outline' : 'text'} size={36} />
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.control,
    backgroundColor: colors.raised,
  },
}));
