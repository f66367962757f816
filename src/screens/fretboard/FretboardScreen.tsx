/** Home. Wide, everything fits round the neck without scrolling; upright, the middle scrolls. */
import { ScrollView, View } from 'react-native';

import { Neck } from '@/components/neck/Neck';
import { Stage } from '@/components/Page';
import { RunningMetronome } from '@/components/RunningMetronome';
import { FILL, Line } from '@/components/ui/Line';
import { Words } from '@/components/ui/Words';
import { useRoom } from '@/hooks/useRoom';
import { inkedStyles } from '@/theme/look';
import { BAR, GAP } from '@/theme/measures';

import { Overlays } from './Overlays';
import { PlayButtons } from './PlayButtons';
import { ScaleCard } from './ScaleCard';
import { Shortcuts } from './Shortcuts';
import { STATUS_HEIGHT, StatusLine } from './StatusLine';
import { KeyTile, LabelsTile, PositionTile, ScaleTile, TempoTile } from './tiles';

interface Room {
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

function WideLayout({ width, height }: Room) {
  const styles = useStyles();
  const tall = height >= TALL;
  return (
    <>
      <Line style={[styles.bar, styles.top]}>
        <KeyTile />
        <ScaleTile />
        <LabelsTile />
        <PositionTile />
        <Shortcuts group="setup" />
      </Line>
      <View style={[FILL, tall && styles.centred]}>
        <StatusLine withNotes={!tall} />
        <Neck width={width} height={height - 2 * BAR - STATUS_HEIGHT - (tall ? CARD_HEIGHT : GAP.hair)} />
        {tall && <ScaleCard />}
      </View>
      <Line style={[styles.bar, styles.bottom]}>
        <PlayButtons />
        <TempoTile />
        <View style={FILL} />
        <RunningMetronome />
        <Shortcuts group="practice" />
      </Line>
    </>
  );
}

function UprightLayout({ width, height }: Room) {
  const styles = useStyles();
  return (
    <>
      <Line style={[styles.bar, styles.top]}>
        <Words
          role="heading"
          aria-level={1}
          face={width < NARROW ? 'heading' : 'title'}
          snug
          style={styles.title}
        >
          Fretboard
        </Words>
        <Shortcuts group="setup" />
      </Line>
      <ScrollView contentContainerStyle={styles.middle}>
        <Line style={styles.row}>
          <KeyTile />
          <ScaleTile />
        </Line>
        <Line style={styles.row}>
          <LabelsTile />
          <PositionTile fills />
          <TempoTile />
        </Line>
        <StatusLine />
        <Neck width={width} height={Math.max(LEAST_NECK, NECK_SHARE * height)} />
        <ScaleCard />
      </ScrollView>
      <View style={styles.dock}>
        <Line style={styles.row}>
          <PlayButtons grow />
        </Line>
        <Line style={[styles.bar, styles.packed]}>
          <Shortcuts group="practice" spread />
          <RunningMetronome />
        </Line>
      </View>
    </>
  );
}

export function FretboardScreen() {
  const { wide, ...room } = useRoom();
  return (
    <Stage>
      {wide ? <WideLayout {...room} /> : <UprightLayout {...room} />}
      <Overlays />
    </Stage>
  );
}

const useStyles = inkedStyles((inks) => ({
  bar: { height: BAR, paddingHorizontal: GAP.tight },
  top: { paddingTop: GAP.hair },
  bottom: { paddingBottom: GAP.hair },
  packed: { gap: 0, paddingBottom: GAP.hair },
  centred: { justifyContent: 'center', gap: GAP.tight },
  title: { flex: 1, paddingLeft: GAP.hair },
  middle: { gap: GAP.tight, paddingVertical: GAP.tight },
  row: { paddingHorizontal: GAP.tight },
  dock: { gap: GAP.hair, paddingTop: GAP.tight, borderTopWidth: 1, borderTopColor: inks.line },
}));
