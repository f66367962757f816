import type { ComponentPropsWithRef } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';

import { MAX_WIDTH, SPACE } from '@/theme/sizes';

/** What every scrolling body shares, lists included: a readable width, and fields that stay above the keyboard. */
export const SCROLLING = {
  keyboardShouldPersistTaps: 'handled',
  automaticallyAdjustKeyboardInsets: true,
} satisfies ScrollViewProps;

const READABLE = { width: '100%', maxWidth: MAX_WIDTH, marginHorizontal: 'auto' } as const;

export const columnStyles = StyleSheet.create({
  width: READABLE,
  column: { flex: 1, ...READABLE },
  padded: { padding: SPACE.md },
  spaced: { padding: SPACE.md, gap: SPACE.md },
});

export const Scroller = (props: ComponentPropsWithRef<typeof ScrollView>) => (
  <ScrollView
    {...SCROLLING}
    style={columnStyles.column}
    contentContainerStyle={columnStyles.spaced}
    {...props}
  />
);
