import { Pressable, StyleSheet } from 'react-native';
import { Switch } from 'react-native-paper';

import { useColors } from '@/theme/appTheme';
import { MIN_TOUCH } from '@/theme/sizes';

import { HStack } from './HStack';
import { AppText } from './AppText';
import { afterTyping } from './useNumberDraft';

interface Props {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A switch whose whole row can be tapped. */
export function Toggle({ label, value, onChange }: Props) {
  const change = afterTyping(onChange);
  return (
    <HStack>
      <Pressable accessible={false} tabIndex={-1} style={styles.label} onPress={() => change(!value)}>
        <AppText>{label}</AppText>
      </Pressable>
      <Switch accessibilityLabel={label} color={useColors().action} value={value} onValueChange={change} />
    </HStack>
  );
}

const styles = StyleSheet.create({ label: { flex: 1, minHeight: MIN_TOUCH, justifyContent: 'center' } });
