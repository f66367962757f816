import { StyleSheet, View } from 'react-native';

import { Page } from '@/components/Page';
import { Later } from '@/components/ui/Later';
import { Scroller } from '@/components/ui/Scroller';
import { useHotkey } from '@/hooks/useHotkey';
import { useRoom } from '@/hooks/useRoom';
import { confine } from '@/lib/numbers';
import { toggleMetronome } from '@/stores/metronome';
import { GAP, TOUCH } from '@/theme/measures';

import { BarOptions, DelayOptions, SilenceOptions, TrainerOptions } from './options';
import { Pulse } from './Pulse';

/** At least two rows that a finger can hit. */
const LIGHTS_HEIGHT = { min: 2 * TOUCH + GAP.hair, max: 6 * TOUCH };

export function MetronomeScreen() {
  const { height, wide } = useRoom();
  useHotkey('Space', toggleMetronome);
  const pulse = <Pulse lightsHeight={confine(height * (wide ? 0.25 : 0.16), LIGHTS_HEIGHT)} />;
  return (
    <Page title="Metronome" glyph="metronome">
      <View style={styles.columns}>
        {wide && <Scroller>{pulse}</Scroller>}
        <Scroller>
          {!wide && pulse}
          <Later>
            <BarOptions />
            <TrainerOptions />
            <SilenceOptions />
            <DelayOptions />
          </Later>
        </Scroller>
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({ columns: { flex: 1, flexDirection: 'row' } });
