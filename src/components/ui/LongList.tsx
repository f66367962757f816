import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { Ref } from 'react';
import { View } from 'react-native';

import { columnStyles, SCROLLING } from './Scroller';

const TOP_STAYS_PUT = { disabled: true };

/** A list that renders only the rows in view. */
export function LongList<Item>(props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> }) {
  return (
    <View style={columnStyles.column}>
      <FlashList
        {...SCROLLING}
        contentContainerStyle={columnStyles.padded}
        maintainVisibleContentPosition={TOP_STAYS_PUT}
        {...props}
      />
    </View>
  );
}
