import { useDeferredValue, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Choices } from '@/components/ui/Choices';
import { SlidingStepper } from '@/components/ui/SlidingStepper';
import { LIMITS } from '@/constants/limits';
import { KEYS } from '@/data/keys';
import { useSetting } from '@/hooks/useSetting';
import { LABEL_MODE_NAMES, LABEL_MODES } from '@/lib/theory/labels';
import { formatNote } from '@/lib/theory/notes';
import { changeSettings, useSettings, type Settings } from '@/stores/settingsStore';

import { DiceSheet } from './DiceSheet';
import { Dropdown } from './Dropdown';
import { closeOverlay, useOverlay } from './overlay';
import { PositionPicker } from './PositionPicker';

/** A setting whose picker closes once it is chosen, and so has no need to watch it. */
const pickedOnce = <Field extends 'keyName' | 'labelMode'>(field: Field) => ({
  value: useSettings.getState()[field],
  onChange(picked: Settings[Field]) {
    closeOverlay();
    changeSettings({ [field]: picked });
  },
});

function KeyPicker() {
  return <Choices label="Key" options={KEYS} nameOf={formatNote} {...pickedOnce('keyName')} />;
}

function LabelsPicker() {
  return (
    <Choices
      label="Labels"
      options={LABEL_MODES}
      nameOf={(mode) => LABEL_MODE_NAMES[mode]}
      {...pickedOnce('labelMode')}
    />
  );
}

function TempoPicker() {
  return (
    <SlidingStepper
      label="Tempo"
      unit="BPM"
      caption="Two notes a beat"
      range={LIMITS.bpm}
      {...useSetting('playBpm')}
    />
  );
}

const PICKERS = { Key: KeyPicker, Labels: LabelsPicker, Position: PositionPicker, Tempo: TempoPicker };

export function Overlays() {
  const { open } = useOverlay();
  // A picker that closes is hidden at once, and taken apart after the neck has been drawn.
  const lingering = useDeferredValue(open);
  const name = open ?? lingering;
  const picker = useMemo(() => {
    if (!name || name === 'Dice') return null;
    const Picker = PICKERS[name];
    return (
      <Dropdown label={name}>
        <Picker />
      </Dropdown>
    );
  }, [name]);
  if (open === 'Dice') return <DiceSheet />;
  return picker && <View style={[StyleSheet.absoluteFill, !open && styles.hidden]}>{picker}</View>;
}

const styles = StyleSheet.create({ hidden: { display: 'none' } });
