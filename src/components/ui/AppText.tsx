import { Text, type TextProps } from 'react-native';
import { HelperText } from 'react-native-paper';

import type { ColorName } from '@/theme/colors';
import { useColors } from '@/theme/appTheme';
import { TEXT_STYLES, SINGLE_LINE_SCALE } from '@/theme/sizes';

interface Props extends TextProps {
  variant?: keyof typeof TEXT_STYLES;
  color?: ColorName;
  /** Inside something of fixed height: one line, and large text grows only a little. */
  singleLine?: boolean;
}

const SINGLE_LINE = { numberOfLines: 1, maxFontSizeMultiplier: SINGLE_LINE_SCALE };

export function AppText({ variant = 'body', color = 'text', singleLine, style, ...rest }: Props) {
  return (
    <Text
      {...(singleLine && SINGLE_LINE)}
      {...rest}
      style={[TEXT_STYLES[variant], { color: useColors()[color] }, style]}
    />
  );
}

/** What is wrong with a field, set beside it. */
export const FieldError = ({ children }: { children?: string }) =>
  children ? (
    <HelperText role="alert" type="error" padding="none" maxFontSizeMultiplier={0} style={TEXT_STYLES.small}>
      {children}
    </HelperText>
  ) : null;
