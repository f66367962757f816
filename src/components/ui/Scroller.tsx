import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';

import { COLUMN, GAP } from '@/theme/measures';

/** What every scrolling body shares, lists included: a readable width, and fields that stay above the keyboard. */
export const SCROLLING = {
  keyboardShouldPersistTaps: 'handled',
  automaticallyAdjustKeyboardInsets: true,
} satisfies ScrollViewProps;

export const columnStyles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: COLUMN, marginHorizontal: 'auto' },
  padded: { padding: GAP.snug },
  spaced: { padding: GAP.snug, gap: GAP.snug },
});

export const Scroller = (props: ScrollViewProps) => (
  <ScrollView
    {...SCROLLING}
    style={columnStyles.column}
    contentContainerStyle={columnStyles.spaced}
    {...props}
  />
);
