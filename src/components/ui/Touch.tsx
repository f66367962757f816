import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { DISABLED, PRESSED, TOUCH } from '@/theme/measures';

export interface TouchProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

const REACHABLE = { minWidth: TOUCH, minHeight: TOUCH };

/** Anything tappable: a button by default, big enough for a finger, and dimmed while pressed. */
export function Touch({ style, disabled, ...rest }: TouchProps) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      {...rest}
      style={({ pressed }) => [REACHABLE, style, pressed && PRESSED, disabled && DISABLED]}
    />
  );
}
