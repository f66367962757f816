import { Choices } from '@/components/ui/Choices';
import { SlidingStepper } from '@/components/ui/SlidingStepper';
import { LIMITS } from '@/constants/limits';
import { KEYS } from '@/data/keys';
import { useSetting } from '@/hooks/useSetting';
import { LABEL_MODE_NAMES, LABEL_MODES } from '@/lib/theory/labels';
import { engrave } from '@/lib/theory/notes';

import { DiceSheet } from './DiceSheet';
import { Dropdown } from './Dropdown';
import { closeOverlay, useOverlay } from './overlay';
import { PositionPicker } from './PositionPicker';

/** A setting whose picker closes once it is chosen. */
function usePickedOnce<Field extends 'keyName' | 'labelMode'>(field: Field) {
  const { value, onChange } = useSetting(field);
  return {
    value,
    onChange(picked: typeof value) {
      closeOverlay();
      onChange(picked);
    },
  };
}

function KeyPicker() {
  return <Choices label="Key" options={KEYS} nameOf={engrave} {...usePickedOnce('keyName')} />;
}

function LabelsPicker() {
  return (
    <Choices
      label="Labels"
      options={LABEL_MODES}
      nameOf={(mode) => LABEL_MODE_NAMES[mode]}
      {...usePickedOnce('labelMode')}
    />
  );
}

function TempoPicker() {
  return (
    <SlidingStepper
      label="Tempo"
      unit="BPM, two notes a beat"
      range={LIMITS.bpm}
      {...useSetting('playBpm')}
    />
  );
}

const PICKERS = { Key: KeyPicker, Labels: LabelsPicker, Position: PositionPicker, Tempo: TempoPicker };

export function Overlays() {
  const { open } = useOverlay();
  if (!open) return null;
  if (open === 'Dice') return <DiceSheet />;
  const Picker = PICKERS[open];
  return (
    <Dropdown label={open}>
      <Picker />
    </Dropdown>
  );
}
