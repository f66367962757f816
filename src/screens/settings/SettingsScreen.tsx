import { Page } from '@/components/Page';
import { Choices } from '@/components/ui/Choices';
import { GroupName, Panel } from '@/components/ui/Panel';
import { Scroller } from '@/components/ui/Scroller';
import { SlidingStepper } from '@/components/ui/SlidingStepper';
import { Stepper } from '@/components/ui/Stepper';
import { Toggle } from '@/components/ui/Toggle';
import { LIMITS } from '@/constants/limits';
import { useSetting } from '@/hooks/useSetting';
import { LABEL_MODE_NAMES, LABEL_MODES, SOLFEGE_MODES } from '@/lib/theory/labels';

const PERCENT = { min: 0, max: 100 };
const SOLFEGE_NAMES = { movable: 'Movable do', fixed: 'Fixed do' };

function NoteVolume() {
  const { value, onChange } = useSetting('volume');
  return (
    <SlidingStepper
      label="Note volume"
      unit="%"
      step={5}
      range={PERCENT}
      value={Math.round(100 * value)}
      onChange={(percent) => onChange(percent / 100)}
    />
  );
}

export function SettingsScreen() {
  return (
    <Page title="Settings" icon="settings">
      <Scroller>
        <GroupName>Neck</GroupName>
        <Panel>
          <Toggle label="Left-handed mode" {...useSetting('leftHanded')} />
          <Stepper label="Fret count" range={LIMITS.frets} {...useSetting('fretCount')} />
          <Choices
            label="Default label mode"
            options={LABEL_MODES}
            nameOf={(mode) => LABEL_MODE_NAMES[mode]}
            {...useSetting('labelMode')}
          />
          <Choices
            joined
            label="Solfège mode"
            options={SOLFEGE_MODES}
            nameOf={(mode) => SOLFEGE_NAMES[mode]}
            {...useSetting('solfegeMode')}
          />
        </Panel>
        <GroupName>Practice</GroupName>
        <Panel>
          <Toggle label="Keep the screen awake" {...useSetting('keepAwake')} />
          <Toggle label="Stay awake on the fretboard and Chords" {...useSetting('keepAwakeOnNeck')} />
          <NoteVolume />
        </Panel>
      </Scroller>
    </Page>
  );
}
