/** Home. Wide, everything fits round the neck without scrolling; upright, the middle scrolls. */
import { useRef, type ComponentProps } from 'react';
import { ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { ScreenFrame } from '@/components/Page';
import { RunningMetronome } from '@/components/RunningMetronome';
import { AppText } from '@/components/ui/AppText';
import { FILL, HStack } from '@/components/ui/HStack';
import { Panel } from '@/components/ui/Panel';
import { useAwakeInView } from '@/hooks/useAwakeInView';
import { useSafeSize } from '@/hooks/useSafeSize';
import { usePlayer } from '@/stores/playerStore';
import { themedStyles } from '@/theme/appTheme';
import { SPACE, TOOLBAR_HEIGHT } from '@/theme/sizes';

import { NeckArea } from './NeckArea';
import { UnderPickers } from './pickers';
import { PlayButtons } from './PlayButtons';
import { ScaleCard } from './ScaleCard';
import { Shortcuts } from './Shortcuts';
import { STATUS_HEIGHT, StatusLine, useNotice } from './StatusLine';
import { KeyTile, LabelsTile, NotesTile, PositionTile, ScaleTile, TempoTile } from './tiles';

interface Size {
  width: number;
  height: number;
}

/** From this height on, a wide layout has room for the scale's card too. */
const TALL = 700;
/** Under this width, a wide layout has no room for the row of notes, nor for every icon. */
const COMPACT = 740;
const NARROW = 380;
const CARD_HEIGHT = 200;
/** Upright, the share of the height for the neck and its arrows, and the least that they are given. */
const NECK_SHARE = 0.5;
const LEAST_NECK = 300;

function Card(props: ComponentProps<typeof ScaleCard>) {
  return (
    <Panel style={useStyles().card}>
      <ScaleCard {...props} />
    </Panel>
  );
}

/** A short screen gives the status line room only when it has news. */
function ShortMiddle({ width, height }: Size) {
  const soundOff = usePlayer((player) => player.soundOff);
  const withStatus = useNotice() !== undefined || soundOff;
  return (
    <>
      {withStatus && <StatusLine />}
      <NeckArea
        wide
        withNotesButton={width < COMPACT}
        width={width}
        height={height - (withStatus ? STATUS_HEIGHT : 0)}
      />
    </>
  );
}

function WideLayout({ width, height }: Size) {
  const styles = useStyles();
  const [tall, compact] = [height >= TALL, width < COMPACT];
  const bar = [styles.bar, compact && styles.compact];
  const middle = height - 2 * TOOLBAR_HEIGHT - SPACE.sm;
  return (
    <>
      <UnderPickers>
        <HStack style={[bar, styles.top]}>
          <KeyTile compact={compact} />
          <ScaleTile compact={compact} />
          {!tall && !compact && <NotesTile />}
          <LabelsTile compact={compact} />
          <PositionTile compact={compact} />
          <Shortcuts group="setup" />
        </HStack>
        <View style={styles.centred}>
          {tall ? (
            <>
              <StatusLine />
              <NeckArea wide width={width} height={middle - STATUS_HEIGHT - CARD_HEIGHT} />
              <ScrollView style={styles.cardHolder}>
                <Card />
              </ScrollView>
            </>
          ) : (
            <ShortMiddle width={width} height={middle} />
          )}
        </View>
      </UnderPickers>
      <HStack style={[bar, styles.bottom]}>
        <PlayButtons compact={compact} />
        <TempoTile compact={compact} />
        <View style={FILL} />
        <RunningMetronome />
        <Shortcuts group="practice" />
      </HStack>
    </>
  );
}

function UprightLayout({ width, height }: Size) {
  const styles = useStyles();
  const middle = useRef<ScrollView>(null);
  const animated = !useReducedMotion();
  const narrow = width < NARROW;
  return (
    <>
      <UnderPickers>
        <HStack style={[styles.bar, styles.top]}>
          <AppText
            role="heading"
            aria-level={1}
            variant={narrow ? 'heading' : 'title'}
            singleLine
            style={styles.title}
          >
            Fretboard
          </AppText>
          <Shortcuts group="setup" />
        </HStack>
        <ScrollView ref={middle} contentContainerStyle={styles.middle}>
          <HStack style={styles.row}>
            <KeyTile />
            <ScaleTile />
          </HStack>
          <HStack style={styles.row}>
            <LabelsTile compact={narrow} />
            <PositionTile fills compact={narrow} />
            <TempoTile compact={narrow} />
          </HStack>
          <StatusLine lines={3} />
          <NeckArea width={width} height={Math.max(LEAST_NECK, NECK_SHARE * height)} />
          <Card onPicked={() => middle.current?.scrollTo({ y: 0, animated })} />
        </ScrollView>
      </UnderPickers>
      <View style={styles.dock}>
        <HStack style={styles.row}>
          <PlayButtons grow />
        </HStack>
        <HStack style={[styles.bar, styles.packed]}>
          <Shortcuts group="practice" spread />
          <RunningMetronome />
        </HStack>
      </View>
    </>
  );
}

export function FretboardScreen() {
  const { wide, ...size } = useSafeSize();
  useAwakeInView();
  return <ScreenFrame>{wide ? <WideLayout {...size} /> : <UprightLayout {...size} />}</ScreenFrame>;
}

const useStyles = themedStyles((colors) => ({
  bar: { height: TOOLBAR_HEIGHT, paddingHorizontal: SPACE.sm },
  compact: { gap: SPACE.xs, paddingHorizontal: SPACE.xs },
  top: { paddingTop: SPACE.xs },
  bottom: { paddingBottom: SPACE.xs },
  packed: { gap: 0, paddingBottom: SPACE.xs },
  centred: { flex: 1, justifyContent: 'center' },
  title: { flex: 1, paddingLeft: SPACE.xs },
  middle: { gap: SPACE.sm, paddingVertical: SPACE.sm },
  row: { paddingHorizontal: SPACE.sm },
  card: { marginHorizontal: SPACE.sm },
  cardHolder: { flexGrow: 0, height: CARD_HEIGHT - SPACE.sm, marginTop: SPACE.sm },
  dock: { gap: SPACE.xs, paddingTop: SPACE.sm, borderTopWidth: 1, borderTopColor: colors.line },
}));
