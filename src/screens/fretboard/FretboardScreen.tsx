/** Home. Wide, everything fits round the neck without scrolling; upright, the middle scrolls. */
import { ScrollView, View } from 'react-native';

import { ScaleNeck } from '@/components/ScaleNeck';
import { ScreenFrame } from '@/components/Page';
import { RunningMetronome } from '@/components/RunningMetronome';
import { FILL, HStack } from '@/components/ui/HStack';
import { AppText } from '@/components/ui/AppText';
import { useSafeSize } from '@/hooks/useSafeSize';
import { themedStyles } from '@/theme/appTheme';
import { TOOLBAR_HEIGHT, SPACE } from '@/theme/sizes';

import { OpenPicker } from './pickers';
import { PlayButtons } from './PlayButtons';
import { ScaleCard } from './ScaleCard';
import { Shortcuts } from './Shortcuts';
import { STATUS_HEIGHT, StatusLine } from './StatusLine';
import { KeyTile, LabelsTile, PositionTile, ScaleTile, TempoTile } from './tiles';

interface Size {
  width: number;
  height: number;
}

/** From this height on, a wide layout has room for the scale's card too. */
const TALL = 640;
const NARROW = 380;
const CARD_HEIGHT = 132;
/** Upright, the neck's share of the height, and the least that it is given. */
const NECK_SHARE = 0.47;
const LEAST_NECK = 264;

function WideLayout({ width, height }: Size) {
  const styles = useStyles();
  const tall = height >= TALL;
  return (
    <>
      <HStack style={[styles.bar, styles.top]}>
        <KeyTile />
        <ScaleTile />
        <LabelsTile />
        <PositionTile />
        <Shortcuts group="setup" />
      </HStack>
      <View style={[FILL, tall && styles.centred]}>
        <StatusLine withNotes={!tall} />
        <ScaleNeck
          width={width}
          height={height - 2 * TOOLBAR_HEIGHT - STATUS_HEIGHT - (tall ? CARD_HEIGHT : SPACE.xs)}
        />
        {tall && <ScaleCard />}
      </View>
      <HStack style={[styles.bar, styles.bottom]}>
        <PlayButtons />
        <TempoTile />
        <View style={FILL} />
        <RunningMetronome />
        <Shortcuts group="practice" />
      </HStack>
    </>
  );
}

function UprightLayout({ width, height }: Size) {
  const styles = useStyles();
  return (
    <>
      <HStack style={[styles.bar, styles.top]}>
        <AppText
          role="heading"
          aria-level={1}
          variant={width < NARROW ? 'heading' : 'title'}
          singleLine
          style={styles.title}
        >
          Fretboard
        </AppText>
        <Shortcuts group="setup" />
      </HStack>
      <ScrollView contentContainerStyle={styles.middle}>
        <HStack style={styles.row}>
          <KeyTile />
          <ScaleTile />
        </HStack>
        <HStack style={styles.row}>
          <LabelsTile />
          <PositionTile fills />
          <TempoTile />
        </HStack>
        <StatusLine />
        <ScaleNeck width={width} height={Math.max(LEAST_NECK, NECK_SHARE * height)} />
        <ScaleCard />
      </ScrollView>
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
  const { wide, ...room } = useSafeSize();
  return (
    <ScreenFrame>
      {wide ? <WideLayout {...room} /> : <UprightLayout {...room} />}
      <OpenPicker />
    </ScreenFrame>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { height: TOOLBAR_HEIGHT, paddingHorizontal: SPACE.sm },
  top: { paddingTop: SPACE.xs },
  bottom: { paddingBottom: SPACE.xs },
  packed: { gap: 0, paddingBottom: SPACE.xs },
  centred: { justifyContent: 'center', gap: SPACE.sm },
  title: { flex: 1, paddingLeft: SPACE.xs },
  middle: { gap: SPACE.sm, paddingVertical: SPACE.sm },
  row: { paddingHorizontal: SPACE.sm },
  dock: { gap: SPACE.xs, paddingTop: SPACE.sm, borderTopWidth: 1, borderTopColor: colors.line },
}));
