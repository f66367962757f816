/** The ramp's settings, for the metronome and for drills. */
import { Accordion } from '@/components/ui/Accordion';
import { Stepper, type StepperProps } from '@/components/ui/Stepper';
import { Toggle } from '@/components/ui/Toggle';
import { LIMITS } from '@/constants/limits';
import { useSetting } from '@/hooks/useSetting';
import type { RampedTempo } from '@/stores/ramp';
import { useSettings, type Settings } from '@/stores/settingsStore';

interface Props {
  tempo: RampedTempo;
}

function summaryOf({ fields, unit, onlyRises }: RampedTempo, settings: Settings): string | undefined {
  if (!settings[fields.on]) return undefined;
  const [bpm, target] = [settings[fields.bpm], settings[fields.target]];
  if (onlyRises && bpm >= target) return `Stays at ${bpm} BPM until the target is higher`;
  const every = fields.every ? settings[fields.every] : 1;
  return `${bpm} to ${target} BPM, by ${settings[fields.step]} every ${every === 1 ? unit : `${every} ${unit}s`}`;
}

type NumberProps = Props &
  Omit<StepperProps, 'value' | 'onChange'> & { field: RampedTempo['fields']['step'] };

const RampNumber = ({ tempo, field, ...stepper }: NumberProps) => (
  <Stepper {...stepper} {...useSetting(field, tempo.changeRamp)} />
);

export function RampPanel({ tempo }: Props) {
  const { on, target, step, every } = tempo.fields;
  return (
    <Accordion title="Tempo ramp" summary={useSettings((settings) => summaryOf(tempo, settings))}>
      <Toggle label="Use the ramp" {...useSetting(on, tempo.changeRamp)} />
      <RampNumber tempo={tempo} field={target} label="Target" unit="BPM" range={LIMITS.bpm} />
      <RampNumber tempo={tempo} field={step} label="Step" unit="BPM" range={LIMITS.rampStep} />
      {every && <RampNumber tempo={tempo} field={every} label="Bars between steps" range={LIMITS.rampBars} />}
    </Accordion>
  );
}
