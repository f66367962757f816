/** What opens over the fretboard. It has a store of its own, so that opening one redraws nothing beneath. */
import type { ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { create } from 'zustand';

import { AppIconButton } from '@/components/ui/AppIconButton';
import { Choices } from '@/components/ui/Choices';
import { FILL, HStack } from '@/components/ui/HStack';
import { Panel } from '@/components/ui/Panel';
import { KEYS } from '@/data/keys';
import { useHotkey } from '@/hooks/useHotkey';
import { useTapGuard } from '@/hooks/useTapGuard';
import { LABEL_MODE_NAMES, LABEL_MODES, type LabelMode } from '@/lib/theory/labels';
import { formatNote } from '@/lib/theory/notes';
import { changeSettings, useSettings } from '@/stores/settingsStore';
import { changeScale, shownPosition } from '@/stores/setupStore';
import { themedStyles } from '@/theme/appTheme';
import { MAX_WIDTH, SPACE } from '@/theme/sizes';

import { ChordPicker } from './ChordPicker';
import { DiceSheet } from './DiceSheet';
import { PlayOptions } from './PlayOptions';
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
    if (labelMode === 'finger' && !shownPosition()) openPicker('Position');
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
  Chord: () => <ChordPicker onClose={closePicker} />,
  'Play options': PlayOptions,
  Notes: NotesPicker,
};

/** A picker that starts at `top`, so that nothing opens under its tile. It has no animation, since it is opened all the time. */
function Dropdown({ name, top }: { name: PickerName; top: number }) {
  const styles = useStyles();
  const Picker = PICKERS[name];
  useHotkey('Escape', closePicker);
  useTapGuard();
  return (
    <View role="dialog" aria-label={`${name} picker`} style={styles.layer}>
      <Pressable role="button" aria-label="Close" style={StyleSheet.absoluteFill} onPress={closePicker} />
      <View style={[styles.header, { height: top - SPACE.xs }]} />
      <ScrollView style={styles.holder} keyboardShouldPersistTaps="handled" bounces={false}>
        <Panel style={styles.panel}>
          <Picker />
        </Panel>
      </ScrollView>
    </View>
  );
}

/** Covers its children with the picker that is open. What lies outside it, such as Stop, stays within reach. */
export function UnderPickers({ top, children }: { top: number; children: ReactNode }) {
  const { open } = usePicker();
  const dropdown = open === 'Dice' ? undefined : open;
  return (
    <View style={FILL}>
      <View aria-hidden={dropdown !== undefined} collapsable={false} style={FILL}>
        {children}
      </View>
      {dropdown && <Dropdown key={dropdown} name={dropdown} top={top} />}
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
  header: { flexShrink: 1000, pointerEvents: 'none' },
  top: { alignItems: 'flex-start' },
  holder: { flexGrow: 0, width: '100%', maxWidth: MAX_WIDTH },
  panel: { borderColor: colors.outline },
}));
