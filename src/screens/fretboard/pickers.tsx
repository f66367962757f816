/** What opens over the fretboard. It has a store of its own, so that opening one redraws nothing beneath. */
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { create } from 'zustand';

import { Choices } from '@/components/ui/Choices';
import { Panel } from '@/components/ui/Panel';
import { SlidingStepper } from '@/components/ui/SlidingStepper';
import { LIMITS } from '@/constants/limits';
import { KEYS } from '@/data/keys';
import { useHotkey } from '@/hooks/useHotkey';
import { useSetting } from '@/hooks/useSetting';
import { LABEL_MODE_NAMES, LABEL_MODES } from '@/lib/theory/labels';
import { formatNote } from '@/lib/theory/notes';
import { changeSettings, useSettings, type Settings } from '@/stores/settingsStore';
import { themedStyles } from '@/theme/appTheme';
import { MAX_WIDTH, SPACE, TOOLBAR_HEIGHT } from '@/theme/sizes';

import { DiceSheet } from './DiceSheet';
import { PositionPicker } from './PositionPicker';

type PickerName = keyof typeof PICKERS;

const usePicker = create<{ open?: PickerName | 'Dice' }>(() => ({}));

export const openPicker = (open: PickerName | 'Dice') => usePicker.setState({ open });
const closePicker = () => usePicker.setState({ open: undefined });

/** A setting whose picker closes once it is chosen, and so has no need to watch it. */
const pickedOnce = <Field extends 'keyName' | 'labelMode'>(field: Field) => ({
  value: useSettings.getState()[field],
  onChange(picked: Settings[Field]) {
    closePicker();
    changeSettings({ [field]: picked });
  },
});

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

const PICKERS = {
  Key: () => <Choices label="Key" options={KEYS} nameOf={formatNote} {...pickedOnce('keyName')} />,
  Labels: () => (
    <Choices
      label="Labels"
      options={LABEL_MODES}
      nameOf={(mode) => LABEL_MODE_NAMES[mode]}
      {...pickedOnce('labelMode')}
    />
  ),
  Position: () => <PositionPicker onClose={closePicker} />,
  Tempo: TempoPicker,
};

/** A picker under the header. It has no animation, since it is opened all the time. */
function Dropdown({ name }: { name: PickerName }) {
  const styles = useStyles();
  const Picker = PICKERS[name];
  useHotkey('Escape', closePicker);
  return (
    <View role="dialog" aria-label={`${name} picker`} aria-modal style={styles.layer}>
      <Pressable role="button" aria-label="Close" style={StyleSheet.absoluteFill} onPress={closePicker} />
      <ScrollView style={styles.holder} keyboardShouldPersistTaps="handled" bounces={false}>
        <Panel style={styles.panel}>
          <Picker />
        </Panel>
      </ScrollView>
    </View>
  );
}

export function OpenPicker() {
  const { open } = usePicker();
  return open === 'Dice' ? <DiceSheet onClose={closePicker} /> : open && <Dropdown name={open} />;
}

const useStyles = themedStyles((colors) => ({
  layer: {
    ...StyleSheet.absoluteFill,
    padding: SPACE.sm,
    paddingTop: TOOLBAR_HEIGHT + SPACE.xs,
    backgroundColor: colors.scrim,
  },
  holder: { flexGrow: 0, width: '100%', maxWidth: MAX_WIDTH },
  panel: { borderColor: colors.outline },
}));
