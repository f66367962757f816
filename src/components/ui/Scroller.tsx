import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';

import { MAX_WIDTH, SPACE } from '@/theme/sizes';

/** What every scrolling body shares, lists included: a readable width, and fields that stay above the keyboard. */
export const SCROLLING = {
  keyboardShouldPersistTaps: 'handled',
  automaticallyAdjustKeyboardInsets: true,
} satisfies ScrollViewProps;

export const columnStyles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: MAX_WIDTH, marginHorizontal: 'auto' },
  padded: { padding: SPACE.md },
  spaced: { padding: SPACE.md, gap: SPACE.md },
});

export const Scroller = (props: ScrollViewProps) => (
  <ScrollView
    {...SCROLLING}
    style={columnStyles.column}
    contentContainerStyle={columnStyles.spaced}
    {...props}
  />
);
