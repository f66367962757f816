import { clamp } from 'es-toolkit/math/clamp';
import { StyleSheet, View } from 'react-native';

import { Page } from '@/components/Page';
import { Scroller } from '@/components/ui/Scroller';
import { useHotkey } from '@/hooks/useHotkey';
import { useSafeSize } from '@/hooks/useSafeSize';
import { toggleMetronome } from '@/stores/metronomeStore';
import { SPACE, MIN_TOUCH } from '@/theme/sizes';

import { BarOptions, DelayOptions, SilenceOptions, TrainerOptions } from './options';
import { Pulse } from './Pulse';

/** At least two rows that a finger can hit. */
const LIGHTS_HEIGHT = { min: 2 * MIN_TOUCH + SPACE.xs, max: 6 * MIN_TOUCH };

export function MetronomeScreen() {
  const { height, wide } = useSafeSize();
  useHotkey('Space', toggleMetronome);
  const pulse = (
    <Pulse lightsHeight={clamp(height * (wide ? 0.25 : 0.16), LIGHTS_HEIGHT.min, LIGHTS_HEIGHT.max)} />
  );
  return (
    <Page title="Metronome" icon="metronome">
      <View style={styles.columns}>
        {wide && <Scroller>{pulse}</Scroller>}
        <Scroller>
          {!wide && pulse}
          <BarOptions />
          <TrainerOptions />
          <SilenceOptions />
          <DelayOptions />
        </Scroller>
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({ columns: { flex: 1, flexDirection: 'row' } });
