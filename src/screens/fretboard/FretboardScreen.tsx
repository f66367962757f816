/**
 * Home. The neck has all the room that the bars and the head of the scale's card leave. Every layout has the neck
 * at the same point in its tree, so that turning the phone keeps what is in view and what is open.
 */
import { useEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { ScreenFrame } from '@/components/Page';
import { FILL } from '@/components/ui/HStack';
import { Panel } from '@/components/ui/Panel';
import { useAwakeInView } from '@/hooks/useAwakeInView';
import { useSafeSize } from '@/hooks/useSafeSize';
import { usePlayer } from '@/stores/playerStore';
import { revealPosition, useReveals } from '@/stores/positionStore';
import { useSetup } from '@/stores/setupStore';
import { SPACE, TOOLBAR_HEIGHT } from '@/theme/sizes';

import { BottomBar, TopBar } from './bars';
import { cardHead, layoutFor, type Layout } from './layout';
import { NeckArea } from './NeckArea';
import { UnderPickers } from './UnderPickers';
import { LEAST_FACTS, ScaleCard } from './ScaleCard';
import { STATUS_HEIGHT, StatusLine, useNotice } from './StatusLine';
import { ChordTile, NotesButton } from './tiles';

const CARD = { marginHorizontal: SPACE.sm, marginBottom: SPACE.sm, paddingHorizontal: SPACE.sm };

function Middle({ width, height, wide, small, hasCard }: Layout & { width: number; height: number }) {
  const scroller = useRef<ScrollView>(null);
  const animated = !useReducedMotion();
  const isScrolled = useRef(false);
  useEffect(
    () => useReveals.subscribe(() => isScrolled.current && scroller.current?.scrollTo({ y: 0, animated })),
    [animated],
  );
  const [facts, setFacts] = useState(LEAST_FACTS);
  // A short screen gives the status line room only when it has news.
  const hasNews = [usePlayer(({ soundOff }) => soundOff), useNotice()].some(Boolean);
  const room = height - (hasCard || hasNews ? STATUS_HEIGHT : 0);
  const notes = useSetup(({ neckScale }) => neckScale.notes.length);
  const head = hasCard ? cardHead({ width, height: room }, facts, notes) : 0;
  return (
    <ScrollView
      ref={scroller}
      scrollEnabled={hasCard}
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) => (isScrolled.current = nativeEvent.contentOffset.y > 0)}
    >
      {(hasCard || hasNews) && <StatusLine />}
      <View style={{ height: room - head, justifyContent: 'center' }}>
        <NeckArea
          wide={wide}
          width={width}
          height={room - head - SPACE.sm}
          left={wide && small && <NotesButton />}
          right={(!wide || small) && <ChordTile style={!wide && FILL} />}
        />
      </View>
      {hasCard && (
        <Panel style={CARD}>
          <ScaleCard
            onPicked={revealPosition}
            onFactsLayout={({ nativeEvent }) =>
              setFacts(Math.max(LEAST_FACTS, Math.round(nativeEvent.layout.height)))
            }
          />
        </Panel>
      )}
    </ScrollView>
  );
}

export function FretboardScreen() {
  const { width, height, wide } = useSafeSize();
  const layout = layoutFor({ width, height, wide });
  useAwakeInView();
  const top = (wide ? 1 : 2) * TOOLBAR_HEIGHT;
  const bottom = wide ? top : top + SPACE.sm + (layout.small ? TOOLBAR_HEIGHT - SPACE.xs : 0);
  return (
    <ScreenFrame>
      <UnderPickers top={top}>
        <TopBar {...layout} />
        <Middle {...layout} width={width} height={height - top - bottom} />
      </UnderPickers>
      <BottomBar {...layout} />
    </ScreenFrame>
  );
}
