/** What stands above and below the neck: one row each on a wide screen, and two upright. */
import { View } from 'react-native';

import { RunningMetronome } from '@/components/RunningMetronome';
import { FILL, HStack } from '@/components/ui/HStack';
import { usePlayer } from '@/stores/playerStore';
import { themedStyles } from '@/theme/appTheme';
import { SPACE, TOOLBAR_HEIGHT } from '@/theme/sizes';

import type { Layout } from './layout';
import { PlayButtons } from './PlayButtons';
import { Shortcuts } from './Shortcuts';
import { ChordTile, KeyTile, LabelsTile, NotesTile, PlayOptionsTile, PositionTile, ScaleTile } from './tiles';

export function TopBar({ wide, small, compact, hasCard }: Layout) {
  const styles = useStyles();
  const bar = [styles.bar, styles.top, compact && styles.compact];
  if (!wide) {
    return (
      <>
        <HStack style={bar}>
          <KeyTile />
          <ScaleTile style={FILL} />
        </HStack>
        <HStack style={bar}>
          <LabelsTile compact={compact} />
          <PositionTile compact={compact} style={FILL} />
          <PlayOptionsTile compact={compact} />
        </HStack>
      </>
    );
  }
  return (
    <HStack style={bar}>
      <KeyTile compact={compact} />
      {/* The scale's name takes what it needs first. */}
      <ScaleTile compact={compact} style={styles.scale} />
      {!hasCard && !small && <NotesTile compact={compact} style={styles.notes} />}
      <LabelsTile compact={compact} />
      <PositionTile compact={compact} style={styles.shrinks} />
      <Shortcuts group="setup" />
    </HStack>
  );
}

export function BottomBar({ wide, small, compact }: Layout) {
  const styles = useStyles();
  const isCrowded = usePlayer(({ activity }) => compact && activity === 'metronome');
  const bar = [styles.bar, styles.bottom, compact && styles.compact];
  if (!wide) {
    return (
      <View style={styles.dock}>
        <HStack style={bar}>
          <PlayButtons grow compact={small || isCrowded} />
          <RunningMetronome />
        </HStack>
        <HStack wraps style={styles.shortcuts}>
          {(['practice', 'setup'] as const).map((group) => (
            <View key={group} style={styles.group}>
              <Shortcuts group={group} spread />
            </View>
          ))}
        </HStack>
      </View>
    );
  }
  return (
    <HStack style={bar}>
      <PlayButtons compact={small || isCrowded} />
      <PlayOptionsTile compact={compact} tight={small && isCrowded} style={styles.shrinks} />
      {!small && <ChordTile style={styles.chord} />}
      <View style={FILL} />
      <RunningMetronome />
      <Shortcuts group="practice" />
    </HStack>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { height: TOOLBAR_HEIGHT, paddingHorizontal: SPACE.sm },
  compact: { gap: SPACE.xs, paddingHorizontal: SPACE.xs },
  top: { paddingTop: SPACE.xs },
  bottom: { paddingBottom: SPACE.xs },
  scale: { flexGrow: 1 },
  notes: { flex: 3 },
  shrinks: { flexShrink: 1 },
  chord: { paddingHorizontal: SPACE.sm },
  dock: { paddingTop: SPACE.sm - 1, borderTopWidth: 1, borderTopColor: colors.line },
  group: { flexGrow: 1, flexDirection: 'row' },
  shortcuts: { gap: 0, paddingBottom: SPACE.xs },
}));
