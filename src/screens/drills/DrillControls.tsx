import { StyleSheet } from 'react-native';

import { AppButton } from '@/components/ui/AppButton';
import { FILL, HStack } from '@/components/ui/HStack';
import { AppText } from '@/components/ui/AppText';
import type { ReadyDrill } from '@/lib/practice/drills';
import { startDrill } from '@/stores/drillStore';
import { useSettings } from '@/stores/settingsStore';
import { pauseSound, stopSound, usePlayer } from '@/stores/playerStore';
import { TOOLBAR_HEIGHT, SPACE } from '@/theme/sizes';

function Progress() {
  const bpm = useSettings(({ drillBpm }) => drillBpm);
  const text = usePlayer(({ activity, cue, pausedStep }) => {
    if (activity !== 'drill') return pausedStep === undefined ? `${bpm} BPM` : 'Paused';
    return cue?.kind === 'drill' ? `${cue.waiting ? 'Count-in' : 'Beat'} ${cue.beatInBar + 1}` : '';
  });
  return (
    <AppText variant="heading" color="mint" singleLine style={FILL}>
      {text}
    </AppText>
  );
}

export function DrillControls({ drill }: { drill: ReadyDrill }) {
  const running = usePlayer(({ activity }) => activity === 'drill');
  const paused = usePlayer(({ pausedStep }) => pausedStep !== undefined);
  return (
    <HStack style={styles.bar}>
      {running ? (
        <AppButton label="Pause" icon="pause" style={styles.main} onPress={pauseSound} />
      ) : (
        <AppButton
          label={paused ? 'Resume' : 'Start'}
          icon="play"
          style={styles.main}
          onPress={() => startDrill(drill.focus.cells)}
        />
      )}
      <AppButton label="Stop" tone="quiet" disabled={!running && !paused} onPress={stopSound} />
      <Progress />
    </HStack>
  );
}

const styles = StyleSheet.create({
  bar: { height: TOOLBAR_HEIGHT, paddingHorizontal: SPACE.md },
  main: { minWidth: 2.25 * TOOLBAR_HEIGHT },
});
