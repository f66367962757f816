import { Pressable, StyleSheet } from 'react-native';
import { Switch } from 'react-native-paper';

import { useInks } from '@/theme/look';
import { TOUCH } from '@/theme/measures';

import { Line } from './Line';
import { Words } from './Words';

interface Props {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A switch whose whole row can be tapped. */
export function Toggle({ label, value, onChange }: Props) {
  return (
    <Line>
      <Pressable accessible={false} tabIndex={-1} style={styles.label} onPress={() => onChange(!value)}>
        <Words>{label}</Words>
      </Pressable>
      <Switch accessibilityLabel={label} color={useInks().action} value={value} onValueChange={onChange} />
    </Line>
  );
}

const styles = StyleSheet.create({ label: { flex: 1, minHeight: TOUCH, justifyContent: 'center' } });
