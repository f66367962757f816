import { StyleSheet, View, type ViewProps } from 'react-native';

import { GAP } from '@/theme/measures';

/** Things side by side. */
export const Line = ({ wraps, style, ...rest }: ViewProps & { wraps?: boolean }) => (
  <View {...rest} style={[styles.line, wraps && styles.wraps, style]} />
);

/** Takes the rest of a line or a column. */
export const FILL = { flex: 1 };

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: GAP.tight },
  wraps: { flexWrap: 'wrap' },
});
