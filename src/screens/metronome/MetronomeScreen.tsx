import { clamp } from 'es-toolkit/math/clamp';
import { StyleSheet, View } from 'react-native';

import { LEAST_LIGHTS_HEIGHT } from '@/components/BeatLights';
import { Page, PAGE_HEAD } from '@/components/Page';
import { RampPanel } from '@/components/RampPanel';
import { AppText } from '@/components/ui/AppText';
import { FILL } from '@/components/ui/HStack';
import { Panel } from '@/components/ui/Panel';
import { columnStyles, Scroller } from '@/components/ui/Scroller';
import { useHotkey } from '@/hooks/useHotkey';
import { useSafeSize } from '@/hooks/useSafeSize';
import { metronomeTempo, toggleMetronome } from '@/stores/metronome';
import { MIN_TOUCH, SPACE } from '@/theme/sizes';

import { BarOptions, DelayOptions, SilenceOptions } from './options';
import { Pulse, TempoSlider, UNDER_LIGHTS } from './Pulse';

const TALLEST_LIGHTS = 6 * MIN_TOUCH;
/** The share of the height that the lights take when the options are under them. */
const LIGHTS_SHARE = 0.16;

export function MetronomeScreen() {
  const { width, height } = useSafeSize();
  useHotkey('Space', toggleMetronome);
  const sideways = width > height;
  const room = sideways ? height - PAGE_HEAD - UNDER_LIGHTS - SPACE.sm : LIGHTS_SHARE * height + MIN_TOUCH;
  // Where it is the slider or Start, the slider moves in with the options.
  const withSlider = !sideways || room - MIN_TOUCH >= LEAST_LIGHTS_HEIGHT;
  const lightsHeight = clamp(room - (withSlider ? MIN_TOUCH : 0), LEAST_LIGHTS_HEIGHT, TALLEST_LIGHTS);
  const pulse = <Pulse lightsHeight={lightsHeight} withSlider={withSlider} />;
  return (
    <Page title="Metronome" icon="metronome">
      <View style={styles.columns}>
        {sideways && <Scroller contentContainerStyle={styles.pulse}>{pulse}</Scroller>}
        <Scroller contentContainerStyle={[columnStyles.spaced, styles.options]}>
          {!sideways && pulse}
          {!withSlider && (
            <Panel style={styles.slider}>
              <AppText>Tempo</AppText>
              <View style={FILL}>
                <TempoSlider />
              </View>
            </Panel>
          )}
          <BarOptions />
          <RampPanel tempo={metronomeTempo} />
          <SilenceOptions />
          <DelayOptions />
        </Scroller>
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  options: { paddingTop: SPACE.xs },
  slider: { flexDirection: 'row', alignItems: 'center', paddingVertical: 0 },
  pulse: { paddingLeft: SPACE.md, paddingVertical: SPACE.xs },
});
