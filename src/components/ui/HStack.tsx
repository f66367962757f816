import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACE } from '@/theme/sizes';

/** Things side by side. */
export const HStack = ({ wraps, style, ...rest }: ViewProps & { wraps?: boolean }) => (
  <View {...rest} style={[styles.row, wraps && styles.wraps, style]} />
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  wraps: { flexWrap: 'wrap' },
  fill: { flex: 1 },
});

/** Takes the rest of a row or a column. */
export const FILL = styles.fill;
