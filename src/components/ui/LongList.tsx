/**
 * A list that renders only the rows in view.
 *
 * FlashList throws when it looks up a row past the end of data that has shrunk. It does so when a row's size arrives
 * late, so that is dropped. Its recycler can also keep such a row if rows have keys, so they go by their indexes.
 */
import { useIsFocused } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import {
  Activity,
  createContext,
  use,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ComponentPropsWithRef,
  type RefObject,
} from 'react';
import { Platform, useWindowDimensions, View } from 'react-native';

import { MIN_TOUCH } from '@/theme/sizes';

import { columnStyles, SCROLLING } from './Scroller';

interface Props<Item> extends Omit<FlashListProps<Item>, 'keyExtractor'> {
  /** The list opens with this row in view. */
  chosenIndex?: number;
  /** When this changes, the chosen row is brought into view again. */
  revealKey?: unknown;
}

const ListContext = createContext<RefObject<Pick<FlashListRef<unknown>, 'getLayout'> | null>>(null!);

function Row({ index, onLayout, ...rest }: ComponentPropsWithRef<typeof View> & { index: number }) {
  const list = use(ListContext);
  return <View {...rest} onLayout={(event) => list.current?.getLayout(index) && onLayout?.(event)} />;
}

const TOP_STAYS_PUT = { disabled: true };
/** FlashList would fill the screen two rows at a time, laying it out after each. */
const ALL_AT_ONCE = { initialDrawBatchSize: 20 };
/** Points drawn beyond each end of the view: a row for a screen reader to go on to, and more to stay ahead of a fling. */
const SPARE = { still: 60, dragged: 250 };

export function LongList<Item>({ chosenIndex = -1, revealKey, ...rest }: Props<Item>) {
  const list = useRef<FlashListRef<Item>>(null);
  const [spare, setSpare] = useState(SPARE.still);
  // A row that must be off the screen is opened at, without drawing the top first.
  const { height } = useWindowDimensions();
  const [opening] = useState({
    revealKey,
    index: chosenIndex * MIN_TOUCH > height ? chosenIndex - 1 : undefined,
  });
  // A browser gives a covered screen no size, and a list that heard of it would lose its place.
  const isCovered = !useIsFocused() && Platform.OS === 'web';

  function reveal(): void {
    const row = list.current?.getLayout(chosenIndex);
    if (!list.current || !row) return;
    const top = list.current.getFirstItemOffset() + row.y - list.current.getAbsoluteLastScrollOffset();
    if (top < 0 || top + row.height > list.current.getWindowSize().height)
      void list.current.scrollToIndex({ index: chosenIndex, viewPosition: 0.5, animated: false });
  }
  const revealed = useRef(revealKey);
  const revealAgain = useEffectEvent(reveal);
  useEffect(() => {
    if (isCovered || revealed.current === revealKey) return;
    revealed.current = revealKey;
    revealAgain();
  }, [isCovered, revealKey]);

  return (
    <View style={columnStyles.column}>
      <Activity mode={isCovered ? 'hidden' : 'visible'}>
        <ListContext value={list}>
          <FlashList
            {...SCROLLING}
            ref={list}
            contentContainerStyle={columnStyles.padded}
            maintainVisibleContentPosition={TOP_STAYS_PUT}
            overrideProps={ALL_AT_ONCE}
            drawDistance={spare}
            onScrollBeginDrag={() => setSpare(SPARE.dragged)}
            initialScrollIndex={revealKey === opening.revealKey ? opening.index : undefined}
            CellRendererComponent={Row}
            onLoad={reveal}
            {...rest}
          />
        </ListContext>
      </Activity>
    </View>
  );
}
