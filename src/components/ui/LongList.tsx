import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { View } from 'react-native';

import { columnStyles, SCROLLING } from './Scroller';

interface Props<Item> extends FlashListProps<Item> {
  /** The list opens with this row in view. */
  chosenIndex?: number;
  /** When this changes, the chosen row is brought into view again. */
  revealKey?: unknown;
}

const TOP_STAYS_PUT = { disabled: true };

/** A list that renders only the rows in view. */
export function LongList<Item>({ chosenIndex = -1, revealKey, ...rest }: Props<Item>) {
  const list = useRef<FlashListRef<Item>>(null);
  const [isLaidOut, setLaidOut] = useState(false);
  const reveal = useEffectEvent(() => {
    const row = list.current?.getLayout(chosenIndex);
    if (!list.current || !row) return;
    const top = list.current.getFirstItemOffset() + row.y - list.current.getAbsoluteLastScrollOffset();
    if (top < 0 || top + row.height > list.current.getWindowSize().height)
      void list.current.scrollToIndex({ index: chosenIndex, viewPosition: 0.5, animated: false });
  });
  useEffect(() => {
    if (isLaidOut) reveal();
  }, [isLaidOut, revealKey]);
  return (
    <View style={columnStyles.column}>
      <FlashList
        {...SCROLLING}
        ref={list}
        contentContainerStyle={columnStyles.padded}
        maintainVisibleContentPosition={TOP_STAYS_PUT}
        onLoad={() => setLaidOut(true)}
        {...rest}
      />
    </View>
  );
}
