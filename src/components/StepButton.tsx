import { memo } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { AppIcon } from '@/components/ui/AppIcon';
import { Tappable } from '@/components/ui/Tappable';
import type { Direction } from '@/lib/neck/walk';
import { useSettings } from '@/stores/settingsStore';
import { themedStyles } from '@/theme/appTheme';
import { CORNER } from '@/theme/sizes';

interface Props {
  side: 'left' | 'right';
  /** What it moves, for its name: "Next position". */
  noun: string;
  canGoUp: boolean;
  canGoDown: boolean;
  style?: StyleProp<ViewStyle>;
  onStep(direction: Direction): void;
}

/** An arrow that moves along the neck the way it points, for either hand. */
export const StepButton = memo(function StepButton({ side, noun, canGoUp, canGoDown, style, onStep }: Props) {
  const goesUp = useSettings(({ leftHanded }) => leftHanded === (side === 'left'));
  const disabled = !(goesUp ? canGoUp : canGoDown);
  return (
    <Tappable
      aria-label={`${goesUp ? 'Next' : 'Previous'} ${noun}`}
      disabled={disabled}
      style={[useStyles().button, style]}
      onPress={() => onStep(goesUp ? 'up' : 'down')}
    >
      <AppIcon name={side} color={disabled ? 'outline' : 'text'} size={36} />
    </Tappable>
  );
});

const useStyles = themedStyles((colors) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.control,
    backgroundColor: colors.raised,
  },
}));
