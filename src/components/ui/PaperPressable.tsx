/** Paper's Pressable in a browser (see metro.config.js), where `accessibilityState` is otherwise dropped. */
import { Pressable as NativePressable, type PressableProps } from 'react-native';

export const Pressable = ({ accessibilityState: state, ...rest }: PressableProps) => (
  <NativePressable
    {...rest}
    {...(state?.checked !== undefined && { role: 'radio', 'aria-checked': state.checked })}
    aria-expanded={state?.expanded ?? rest['aria-expanded']}
  />
);
