import { Pressable, StyleSheet } from 'react-native';
import { Switch } from 'react-native-paper';

import { useColors } from '@/theme/appTheme';
import { MIN_TOUCH } from '@/theme/sizes';

import { HStack } from './HStack';
import { AppText } from './AppText';

interface Props {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A switch whose whole row can be tapped. */
export function Toggle({ label, value, onChange }: Props) {
  return (
    <HStack>
      <Pressable accessible={false} tabIndex={-1} style={styles.label} onPress={() => onChange(!value)}>
        <AppText>{label}</AppText>
      </Pressable>
      <Switch accessibilityLabel={label} color={useColors().action} value={value} onValueChange={onChange} />
    </HStack>
  );
}

const styles = StyleSheet.create({ label: { flex: 1, minHeight: MIN_TOUCH, justifyContent: 'center' } });
