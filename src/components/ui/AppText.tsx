import { mapValues } from 'es-toolkit/object/mapValues';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { ColorName } from '@/theme/colors';
import { themedStyles } from '@/theme/appTheme';
import { TEXT_STYLES, SINGLE_LINE_SCALE, SPACE } from '@/theme/sizes';

interface Props extends TextProps {
  variant?: keyof typeof TEXT_STYLES;
  color?: ColorName;
  /** Inside something of fixed height: one line, and large text grows only a little. */
  singleLine?: boolean;
}

const SINGLE_LINE = { numberOfLines: 1, maxFontSizeMultiplier: SINGLE_LINE_SCALE };

export function AppText({ variant = 'body', color = 'text', singleLine, style, ...rest }: Props) {
  return (
    <Text {...(singleLine && SINGLE_LINE)} {...rest} style={[styles[variant], useInks()[color], style]} />
  );
}

/** What is wrong with a field, or in amber what is odd about it: set beside it, and spoken. */
export function FieldError({ color = 'red', children }: { color?: ColorName; children?: string }) {
  useAnnouncement(children);
  return children ? (
    <AppText role="alert" variant="small" color={color} style={styles.error}>
      {children}
    </AppText>
  ) : null;
}

// A style from a sheet is worked out once. Any other is worked out again for each element.
const styles = StyleSheet.create({ ...TEXT_STYLES, error: { paddingVertical: SPACE.xs } });

/** A text style for each colour. */
export const useInks = themedStyles((colors) => mapValues(colors, (color) => ({ color })));
