import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { DISABLED, PRESSED, MIN_TOUCH } from '@/theme/sizes';

export interface TappableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** Anything tappable: a button by default, big enough for a finger, and dimmed while pressed. */
export function Tappable({ style, disabled, ...rest }: TappableProps) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      {...rest}
      style={({ pressed }) => [styles.reachable, style, pressed && PRESSED, disabled && DISABLED]}
    />
  );
}

const styles = StyleSheet.create({ reachable: { minWidth: MIN_TOUCH, minHeight: MIN_TOUCH } });
