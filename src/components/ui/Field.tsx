import { View, type StyleProp, type ViewStyle } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';

import { FieldError } from './AppText';

interface Props extends Omit<TextInputProps, 'error' | 'style'> {
  label: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
}

/** A labelled text field with its error beside it. */
export function Field({ label, error, style, ...rest }: Props) {
  return (
    <View style={style}>
      <TextInput
        mode="outlined"
        label={label}
        aria-label={label}
        error={error !== undefined}
        autoCorrect={false}
        disableFullscreenUI
        {...rest}
      />
      <FieldError>{error}</FieldError>
    </View>
  );
}
