/** The bar under the neck: Start, Pause and Stop, and what they will play. */
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppButton } from '@/components/ui/AppButton';
import { AppText } from '@/components/ui/AppText';
import { FILL, HStack } from '@/components/ui/HStack';
import { usePrepared } from '@/hooks/usePrepared';
import type { ReadyDrill } from '@/lib/practice/readyDrill';
import { drillSwing, drillTempo, nextDrillScore, startDrill } from '@/stores/drillStore';
import { pauseSound, stopSound, usePlayer } from '@/stores/playerStore';
import { useSettings } from '@/stores/settingsStore';
import { SPACE, TOOLBAR_HEIGHT } from '@/theme/sizes';

export function DrillControls({ drill }: { drill: ReadyDrill }) {
  const running = usePlayer(({ activity }) => activity === 'drill');
  const paused = usePlayer((player) => player.paused);
  const bpm = drillTempo.useShown();
  const swing = useSettings((settings) => drillSwing(settings, drill));
  usePrepared(
    'drill',
    useCallback(() => nextDrillScore(drill), [drill]),
  );
  return (
    <HStack style={styles.bar}>
      <AppButton
        label={running ? 'Pause' : paused ? 'Resume' : 'Start'}
        icon={running ? 'pause' : 'play'}
        style={styles.main}
        onPress={running ? pauseSound : () => startDrill(drill)}
      />
      <AppButton label="Stop" tone="quiet" disabled={!running && !paused} onPress={stopSound} />
      <View style={FILL}>
        <AppText variant="small" singleLine>
          {drill.position.name}
        </AppText>
        <AppText variant="small" color={paused ? 'mint' : swing ? 'amber' : 'muted'} singleLine>
          {paused ? 'Paused' : swing ? `Swing ${swing}%` : `${bpm} BPM`}
        </AppText>
      </View>
    </HStack>
  );
}

const styles = StyleSheet.create({
  bar: { height: TOOLBAR_HEIGHT, paddingHorizontal: SPACE.md },
  main: { minWidth: 2.25 * TOOLBAR_HEIGHT },
});
