/** The metronome's settings, one panel each. */
import { Choices } from '@/components/ui/Choices';
import { Accordion } from '@/components/ui/Accordion';
import { Panel } from '@/components/ui/Panel';
import { SlidingStepper } from '@/components/ui/SlidingStepper';
import { Stepper } from '@/components/ui/Stepper';
import { Toggle } from '@/components/ui/Toggle';
import { AppText } from '@/components/ui/AppText';
import { LIMITS, PER_BEAT } from '@/constants/limits';
import { useSetting } from '@/hooks/useSetting';
import { levelsOf, withLevel } from '@/lib/rhythm/beatLevels';
import { CLICK_SOUNDS } from '@/lib/sound/sound';
import { changeTrainer, chooseClickSound } from '@/stores/metronomeStore';
import { changeSettings, useSettings, type Settings } from '@/stores/settingsStore';

const SOUND_NAMES = { click: 'Click', wood: 'Wood', beep: 'Beep' };

const bars = (count: number) => (count === 1 ? 'bar' : `${count} bars`);

export function BarOptions() {
  const sound = useSettings(({ metronomeSound }) => metronomeSound);
  const accented = useSettings((settings) => levelsOf(settings, 1)[0] === 'accent');
  const switchAccent = (on: boolean) =>
    changeSettings(withLevel(useSettings.getState(), 0, on ? 'accent' : 'normal'));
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
      <Toggle label="Accent the first beat" value={accented} onChange={switchAccent} />
      <Choices joined label="Clicks a beat" options={PER_BEAT} {...useSetting('clicksPerBeat')} />
    </Panel>
  );
}

function useTrainerSetting<Field extends keyof Settings>(field: Field) {
  return { ...useSetting(field), onChange: (value: Settings[Field]) => changeTrainer({ [field]: value }) };
}

export function TrainerOptions() {
  const [on, target] = [useTrainerSetting('trainerOn'), useTrainerSetting('trainerTarget')];
  const [step, every] = [useTrainerSetting('trainerStep'), useTrainerSetting('trainerBars')];
  const from = useSettings(({ metronomeBpm }) => on.value && metronomeBpm);
  const summary = `${from} to ${target.value} BPM, by ${step.value} every ${bars(every.value)}`;
  return (
    <Accordion title="Speed trainer" summary={on.value ? summary : undefined}>
      <Toggle label="Use the speed trainer" {...on} />
      <Stepper label="Target" unit="BPM" range={LIMITS.bpm} {...target} />
      <Stepper label="Step" unit="BPM" range={LIMITS.trainerStep} {...step} />
      <Stepper label="Bars between steps" range={LIMITS.trainerBars} {...every} />
    </Accordion>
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
