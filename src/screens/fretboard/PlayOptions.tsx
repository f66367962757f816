import { StyleSheet, View } from 'react-native';

import { SlidingStepper } from '@/components/ui/SlidingStepper';
import { Toggle } from '@/components/ui/Toggle';
import { LIMITS } from '@/constants/limits';
import { useSetting } from '@/hooks/useSetting';
import { metronomeSwing } from '@/stores/metronome';
import { useSettings } from '@/stores/settingsStore';
import { MAX_WIDTH, SPACE } from '@/theme/sizes';

/** How Play position and Play all play. The slider comes last, furthest from the tile that opens it. */
export function PlayOptions() {
  const swing = useSettings(metronomeSwing);
  return (
    <View style={styles.columns}>
      <View style={styles.column}>
        <Toggle label="Repeat until stopped" {...useSetting('playRepeat')} />
        <Toggle label="Click, with a count-in" {...useSetting('playClick')} />
        <Toggle label="Start and end on the root" {...useSetting('playFromRoot')} />
        <Toggle label="Low root under each bar" {...useSetting('playDrone')} />
      </View>
      <View style={styles.column}>
        <SlidingStepper
          label="Tempo"
          unit="BPM"
          caption={`Two notes a beat${swing ? `, with the metronome’s ${swing}% swing` : ''}`}
          range={LIMITS.bpm}
          {...useSetting('playBpm')}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.xl },
  column: { flexGrow: 1, flexBasis: 0.38 * MAX_WIDTH, justifyContent: 'center' },
});
