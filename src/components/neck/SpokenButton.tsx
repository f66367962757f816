import { View, type ViewProps } from 'react-native';

interface Props {
  label: string;
  chosen?: boolean;
  style: ViewProps['style'];
  onPress(): void;
}

/** A button for screen readers and keys. Fingers go to the neck's touch surface, so a plain view will do. */
export function SpokenButton({ label, chosen, style, onPress }: Props) {
  // Android and browsers send a click. One that counts taps came from a pointer.
  const onClick = ({ nativeEvent }: { nativeEvent: { detail?: number } }) => !nativeEvent.detail && onPress();
  return (
    <View
      accessible
      focusable
      role="button"
      aria-label={label}
      // Phones read the first, and browsers the second.
      accessibilityState={chosen === undefined ? undefined : { selected: chosen }}
      aria-pressed={chosen}
      style={style}
      onAccessibilityTap={onPress}
      {...{ onClick }}
    />
  );
}
