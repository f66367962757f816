import { Keyboard, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Button } from 'react-native-paper';

import type { IconName } from '@/constants/icons';
import { guardLastTouch } from '@/stores/tapGuardStore';
import { useColors } from '@/theme/appTheme';
import { CORNER, TEXT_STYLES, SPACE, SINGLE_LINE_SCALE, MIN_TOUCH } from '@/theme/sizes';

import { AppIcon } from './AppIcon';
import { finishTyping } from './useNumberDraft';

interface Props {
  label: string;
  icon?: IconName;
  tone?: keyof typeof FILLS;
  disabled?: boolean;
  /** For one that is meant to be pressed again at once, and does the same each time. */
  quick?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress?: () => void;
}

const FILLS = { main: 'action', quiet: 'raised', warning: 'red' } as const;

/** A button with words on it. Most change their meaning or go away when pressed, so a double tap counts once. */
export function AppButton({ label, icon, tone = 'main', quick, style, onPress, ...rest }: Props) {
  const colors = useColors();
  const color = tone === 'quiet' ? 'text' : 'onFill';
  return (
    <Button
      {...rest}
      mode="contained"
      accessibilityLabel={label}
      buttonColor={colors[FILLS[tone]]}
      textColor={colors[color]}
      icon={icon && (() => <AppIcon name={icon} color={rest.disabled ? 'outline' : color} size={20} />)}
      maxFontSizeMultiplier={SINGLE_LINE_SCALE}
      style={[styles.button, style]}
      contentStyle={styles.content}
      labelStyle={[styles.label, icon && styles.besideIcon]}
      onPress={() => {
        if (!quick) guardLastTouch();
        finishTyping();
        Keyboard.dismiss();
        onPress?.();
      }}
    >
      {label}
    </Button>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: CORNER.control },
  content: { minHeight: MIN_TOUCH },
  label: { ...TEXT_STYLES.strong, marginHorizontal: SPACE.md, marginVertical: 0 },
  besideIcon: { marginLeft: SPACE.lg + SPACE.xs },
});
