import { Keyboard, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Button } from 'react-native-paper';

import type { GlyphName } from '@/constants/glyphs';
import { useInks } from '@/theme/look';
import { CORNER, FACES, GAP, SNUG_TEXT_SCALE, TOUCH } from '@/theme/measures';

import { Glyph } from './Glyph';

interface Props {
  label: string;
  glyph?: GlyphName;
  tone?: keyof typeof FILLS;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress?: () => void;
}

const FILLS = { main: 'action', quiet: 'raised', warning: 'red' } as const;

/** A button with words on it. */
export function Action({ label, glyph, tone = 'main', style, onPress, ...rest }: Props) {
  const inks = useInks();
  const ink = tone === 'quiet' ? 'ink' : 'onFill';
  return (
    <Button
      {...rest}
      mode="contained"
      accessibilityLabel={label}
      buttonColor={inks[FILLS[tone]]}
      textColor={inks[ink]}
      icon={glyph && (() => <Glyph name={glyph} ink={rest.disabled ? 'outline' : ink} size={20} />)}
      maxFontSizeMultiplier={SNUG_TEXT_SCALE}
      style={[styles.button, style]}
      contentStyle={styles.content}
      labelStyle={[styles.label, glyph && styles.besideGlyph]}
      onPress={() => {
        // A field that is still being typed in takes effect when it loses the keyboard.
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
  content: { minHeight: TOUCH },
  label: { ...FACES.strong, marginHorizontal: GAP.snug, marginVertical: 0 },
  besideGlyph: { marginLeft: GAP.roomy + GAP.hair },
});
