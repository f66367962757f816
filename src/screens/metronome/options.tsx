/** The metronome's settings, one panel each. */
import { View } from 'react-native';

import { Choices } from '@/components/ui/Choices';
import { Accordion } from '@/components/ui/Accordion';
import { Panel } from '@/components/ui/Panel';
import { SlidingStepper } from '@/components/ui/SlidingStepper';
import { Stepper } from '@/components/ui/Stepper';
import { Toggle } from '@/components/ui/Toggle';
import { AppText } from '@/components/ui/AppText';
import { LIMITS, PER_BEAT } from '@/constants/limits';
import { useSetting } from '@/hooks/useSetting';
import { levelsOf } from '@/lib/rhythm/beatLevels';
import { canSwing, STRAIGHT } from '@/lib/rhythm/score';
import { CLICK_SOUNDS } from '@/lib/sound/sound';
import { setBeatLevel } from '@/stores/beatLevels';
import { chooseClickSound } from '@/stores/metronome';
import { useSettings } from '@/stores/settingsStore';

const SOUND_NAMES = { click: 'Click', wood: 'Wood', beep: 'Beep' };

const FEELS: Record<number, string> = { [STRAIGHT]: 'Straight', 67: 'Shuffle', 75: 'Dotted' };

function Swing() {
  const swing = useSetting('swing');
  return (
    <>
      <Stepper label="Swing" unit="%" range={LIMITS.swing} {...swing} />
      <Choices
        joined
        label="Feel"
        options={Object.keys(FEELS).map(Number)}
        nameOf={(percent) => FEELS[percent]}
        {...swing}
      />
    </>
  );
}

export function BarOptions() {
  const sound = useSettings(({ metronomeSound }) => metronomeSound);
  const accented = useSettings((settings) => levelsOf(settings, 1)[0] === 'accent');
  const switchAccent = (on: boolean) => setBeatLevel(0, on ? 'accent' : 'normal');
  const clicks = useSetting('clicksPerBeat');
  return (
    <Panel>
      <Choices
        joined
        label="Sound"
        options={CLICK_SOUNDS}
        nameOf={(option) => SOUND_NAMES[option]}
        value={sound}
        onChange={chooseClickSound}
      />
      <Stepper label="Beats per bar" range={LIMITS.beatsPerBar} {...useSetting('beatsPerBar')} />
      <View>
        <Toggle label="Accent the first beat" value={accented} onChange={switchAccent} />
        <AppText variant="small" color="muted">
          Tap a light: accent, normal or silent
        </AppText>
      </View>
      <Choices joined label="Clicks a beat" options={PER_BEAT} {...clicks} />
      {canSwing(clicks.value) ? (
        <Swing />
      ) : (
        <AppText variant="small" color="muted">
          Two or four clicks a beat can swing
        </AppText>
      )}
    </Panel>
  );
}

export function SilenceOptions() {
  const [on, play, rest] = [useSetting('silenceOn'), useSetting('silencePlay'), useSetting('silenceRest')];
  return (
    <Accordion title="Silent bars" summary={on.value ? `Play ${play.value}, rest ${rest.value}` : undefined}>
      <Toggle label="Use silent bars" {...on} />
      <Stepper label="Bars to play" range={LIMITS.silentBars} {...play} />
      <Stepper label="Bars to rest" range={LIMITS.silentBars} {...rest} />
    </Accordion>
  );
}

export function DelayOptions() {
  const delay = useSetting('lightDelayMs');
  return (
    <Accordion title="Light delay" summary={delay.value > 0 ? `${delay.value} ms` : undefined}>
      <AppText variant="small" color="muted">
        Bluetooth speakers sound late. Raise this until the lights and the clicks land together. The neck uses
        it too.
      </AppText>
      <SlidingStepper label="Delay" unit="ms" step={10} range={LIMITS.lightDelayMs} {...delay} />
    </Accordion>
  );
}
