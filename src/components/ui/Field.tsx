import type { Ref } from 'react';
import { StyleSheet, TextInput as NativeInput, View, type StyleProp, type ViewStyle } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';

import { useColors } from '@/theme/appTheme';
import { MIN_TOUCH, SPACE } from '@/theme/sizes';

import { AppText, FieldError } from './AppText';
import { HStack } from './HStack';

interface Props extends Omit<TextInputProps, 'error' | 'style' | 'ref'> {
  label: string;
  /** What is shown for the label, where that can be shorter. */
  caption?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<NativeInput>;
}

/** Paper would animate a floating label, even with none. */
const STILL = { animation: { scale: 0 } };

/** A text field with its label before it and its error under it. */
export function Field({ label, caption = label, placeholder, error, style, ...rest }: Props) {
  const { muted } = useColors();
  return (
    <View style={style}>
      <HStack>
        <AppText aria-hidden style={styles.caption}>
          {caption}
        </AppText>
        <TextInput
          mode="outlined"
          theme={STILL}
          aria-label={label}
          error={error !== undefined}
          autoCorrect={false}
          disableFullscreenUI
          style={styles.input}
          // Paper measures the field and delays the placeholder for a floating label, drawing it all again for each.
          render={(props) => (
            <NativeInput
              {...props}
              onLayout={undefined}
              placeholder={placeholder}
              placeholderTextColor={muted}
            />
          )}
          {...rest}
        />
      </HStack>
      <FieldError>{error}</FieldError>
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { minWidth: MIN_TOUCH + SPACE.md, maxWidth: '50%' },
  input: { flex: 1, height: MIN_TOUCH },
});
