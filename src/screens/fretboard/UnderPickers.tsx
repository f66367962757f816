import { memo, type ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';

import { FILL } from '@/components/ui/HStack';
import { Panel } from '@/components/ui/Panel';
import { useHotkey } from '@/hooks/useHotkey';
import { useTapGuard } from '@/hooks/useTapGuard';
import { themedStyles } from '@/theme/appTheme';
import { MAX_WIDTH, SPACE } from '@/theme/sizes';

import { DiceSheet } from './DiceSheet';
import { PICKERS } from './pickers';
import { closePicker, usePicker, type PickerName } from './pickerStore';

interface DropdownProps {
  name: PickerName;
  /** Where it starts: under the tiles, so that nothing opens beneath the one that was tapped. */
  top: number;
  isOpen: boolean;
}

function WhileOpen() {
  useHotkey('Escape', closePicker);
  useTapGuard();
  return null;
}

/** It is rendered as it opens, and left as it is when it closes. */
const Contents = memo(
  function Contents({ name, top }: DropdownProps) {
    const styles = useStyles();
    const Picker = PICKERS[name];
    return (
      <>
        <Pressable role="button" aria-label="Close" style={StyleSheet.absoluteFill} onPress={closePicker} />
        <View style={[styles.header, { height: top - SPACE.xs }]} />
        <ScrollView style={styles.holder} keyboardShouldPersistTaps="handled" bounces={false}>
          <Panel style={styles.panel}>
            <Picker />
          </Panel>
        </ScrollView>
      </>
    );
  },
  (_, { isOpen }) => !isOpen,
);

/** It has no animation, since it is opened all the time. */
function Dropdown(props: DropdownProps) {
  const styles = useStyles();
  return (
    <View
      role="dialog"
      aria-label={`${props.name} picker`}
      style={props.isOpen ? styles.layer : styles.closed}
    >
      {props.isOpen && <WhileOpen />}
      <Contents {...props} />
    </View>
  );
}

/** Covers its children with the picker that is open. What lies outside it, such as Stop, stays within reach. */
export function UnderPickers({ top, children }: { top: number; children: ReactNode }) {
  const { open, last } = usePicker();
  const isOpen = open !== undefined && open !== 'Dice';
  return (
    <View style={FILL}>
      <View aria-hidden={isOpen} collapsable={false} style={FILL}>
        {children}
      </View>
      {/* The keys are hidden and kept, since taking 17 buttons down would be a sixth of a change of key. */}
      {last !== 'Dice' && (isOpen || last === 'Key') && (
        <Dropdown key={last} name={last!} top={top} isOpen={isOpen} />
      )}
      {open === 'Dice' && <DiceSheet onClose={closePicker} />}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  closed: { display: 'none' },
  layer: {
    ...StyleSheet.absoluteFill,
    padding: SPACE.sm,
    backgroundColor: colors.scrim,
  },
  // A tall picker on a short screen takes the header's room too.
  header: { flexShrink: 1000, pointerEvents: 'none' },
  holder: { flexGrow: 0, width: '100%', maxWidth: MAX_WIDTH },
  panel: { borderColor: colors.outline },
}));
