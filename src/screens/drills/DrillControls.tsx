import { StyleSheet } from 'react-native';

import { Action } from '@/components/ui/Action';
import { FILL, Line } from '@/components/ui/Line';
import { Words } from '@/components/ui/Words';
import type { ReadyDrill } from '@/lib/practice/drills';
import { startDrill } from '@/stores/drill';
import { useSettings } from '@/stores/settingsStore';
import { pauseSound, stopSound, useSound } from '@/stores/soundStore';
import { BAR, GAP } from '@/theme/measures';

function Progress() {
  const bpm = useSettings(({ drillBpm }) => drillBpm);
  const text = useSound(({ activity, cue, pausedStep }) => {
    if (activity !== 'drill') return pausedStep === undefined ? `${bpm} BPM` : 'Paused';
    return cue ? `${cue.waiting ? 'Count-in' : 'Beat'} ${cue.beatInBar! + 1}` : '';
  });
  return (
    <Words face="heading" ink="mint" snug style={FILL}>
      {text}
    </Words>
  );
}

export function DrillControls({ drill }: { drill: ReadyDrill }) {
  const running = useSound(({ activity }) => activity === 'drill');
  const paused = useSound(({ pausedStep }) => pausedStep !== undefined);
  return (
    <Line style={styles.bar}>
      {running ? (
        <Action label="Pause" glyph="pause" style={styles.main} onPress={pauseSound} />
      ) : (
        <Action
          label={paused ? 'Resume' : 'Start'}
          glyph="play"
          style={styles.main}
          onPress={() => startDrill(drill.focus.cells)}
        />
      )}
      <Action label="Stop" tone="quiet" disabled={!running && !paused} onPress={stopSound} />
      <Progress />
    </Line>
  );
}

const styles = StyleSheet.create({
  bar: { height: BAR, paddingHorizontal: GAP.snug },
  main: { minWidth: 2.25 * BAR },
});
