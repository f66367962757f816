/** What opens over the fretboard. It has a store of its own, so that opening one redraws nothing beneath. */
import type { ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { create } from 'zustand';

import { AppIconButton } from '@/components/ui/AppIconButton';
import { Choices } from '@/components/ui/Choices';
import { FILL, HStack } from '@/components/ui/HStack';
import { Panel } from '@/components/ui/Panel';
import { SlidingStepper } from '@/components/ui/SlidingStepper';
import { Toggle } from '@/components/ui/Toggle';
import { LIMITS } from '@/constants/limits';
import { KEYS } from '@/data/keys';
import { useHotkey } from '@/hooks/useHotkey';
import { useSetting } from '@/hooks/useSetting';
import { useTapGuard } from '@/hooks/useTapGuard';
import { LABEL_MODE_NAMES, LABEL_MODES, type LabelMode } from '@/lib/theory/labels';
import { formatNote } from '@/lib/theory/notes';
import { changeSettings, useSettings } from '@/stores/settingsStore';
import { changeScale, useSetup } from '@/stores/setupStore';
import { themedStyles } from '@/theme/appTheme';
import { MAX_WIDTH, SPACE, TOOLBAR_HEIGHT } from '@/theme/sizes';

import { DiceSheet } from './DiceSheet';
import { PositionPicker } from './PositionPicker';
import { ScaleCard } from './ScaleCard';

type PickerName = keyof typeof PICKERS;

const usePicker = create<{ open?: PickerName | 'Dice' }>(() => ({}));

export const openPicker = (open: PickerName | 'Dice') => usePicker.setState({ open });
export const closePicker = () => usePicker.setState({ open: undefined });

function KeyPicker() {
  const pick = (keyName: string) => {
    closePicker();
    changeScale({ keyName });
  };
  return (
    <Choices
      label="Key"
      options={KEYS}
      nameOf={formatNote}
      value={useSettings.getState().keyName}
      onChange={pick}
    />
  );
}

function LabelsPicker() {
  const pick = (labelMode: LabelMode) => {
    // Fingers belong to a position, so the whole neck asks for one.
    if (labelMode === 'finger' && !useSetup.getState().position) openPicker('Position');
    else closePicker();
    changeSettings({ labelMode });
  };
  return (
    <Choices
      label="Labels"
      options={LABEL_MODES}
      nameOf={(mode) => LABEL_MODE_NAMES[mode]}
      value={useSettings.getState().labelMode}
      onChange={pick}
    />
  );
}

function TempoPicker() {
  const styles = useStyles();
  return (
    <View style={styles.columns}>
      <View style={styles.column}>
        <SlidingStepper
          label="Tempo"
          unit="BPM"
          caption="Two notes a beat"
          range={LIMITS.bpm}
          {...useSetting('playBpm')}
        />
      </View>
      <View style={styles.column}>
        <Toggle label="Repeat until stopped" {...useSetting('playRepeat')} />
        <Toggle label="Start and end on the root" {...useSetting('playFromRoot')} />
        <Toggle label="Low root under each bar" {...useSetting('playDrone')} />
      </View>
    </View>
  );
}

/** It can fill a small screen, which leaves nothing outside it to tap. */
function NotesPicker() {
  return (
    <HStack style={useStyles().top}>
      <View style={FILL}>
        <ScaleCard onPicked={closePicker} />
      </View>
      <AppIconButton icon="clear" label="Close the notes" onPress={closePicker} />
    </HStack>
  );
}

const PICKERS = {
  Key: KeyPicker,
  Labels: LabelsPicker,
  Position: () => <PositionPicker onClose={closePicker} />,
  Tempo: TempoPicker,
  Notes: NotesPicker,
};

/** A picker under the header. It has no animation, since it is opened all the time. */
function Dropdown({ name }: { name: PickerName }) {
  const styles = useStyles();
  const Picker = PICKERS[name];
  useHotkey('Escape', closePicker);
  useTapGuard();
  return (
    <View role="dialog" aria-label={`${name} picker`} style={styles.layer}>
      <Pressable role="button" aria-label="Close" style={StyleSheet.absoluteFill} onPress={closePicker} />
      <View style={styles.header} />
      <ScrollView style={styles.holder} keyboardShouldPersistTaps="handled" bounces={false}>
        <Panel style={styles.panel}>
          <Picker />
        </Panel>
      </ScrollView>
    </View>
  );
}

/** Covers its children with the picker that is open. What lies outside it, such as Stop, stays within reach. */
export function UnderPickers({ children }: { children: ReactNode }) {
  const { open } = usePicker();
  const dropdown = open === 'Dice' ? undefined : open;
  return (
    <View style={FILL}>
      <View aria-hidden={dropdown !== undefined} collapsable={false} style={FILL}>
        {children}
      </View>
      {dropdown && <Dropdown key={dropdown} name={dropdown} />}
      {open === 'Dice' && <DiceSheet onClose={closePicker} />}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  layer: {
    ...StyleSheet.absoluteFill,
    padding: SPACE.sm,
    backgroundColor: colors.scrim,
  },
  // A tall picker on a short screen takes the header's room too.
  header: { height: TOOLBAR_HEIGHT - SPACE.xs, flexShrink: 1000, pointerEvents: 'none' },
  top: { alignItems: 'flex-start' },
  columns: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.xl },
  column: { flexGrow: 1, flexBasis: 0.38 * MAX_WIDTH, justifyContent: 'center' },
  holder: { flexGrow: 0, width: '100%', maxWidth: MAX_WIDTH },
  panel: { borderColor: colors.outline },
}));
