import type { ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';

import { Panel } from '@/components/ui/Panel';
import { useHotkey } from '@/hooks/useHotkey';
import { inkedStyles } from '@/theme/look';
import { BAR, COLUMN, GAP } from '@/theme/measures';

import { closeOverlay } from './overlay';

/** A picker under the header. It has no animation, since it is opened all the time. */
export function Dropdown({ label, children }: { label: string; children: ReactNode }) {
  const styles = useStyles();
  useHotkey('Escape', closeOverlay);
  return (
    <View role="dialog" aria-label={`${label} picker`} aria-modal style={styles.layer}>
      <Pressable role="button" aria-label="Close" style={StyleSheet.absoluteFill} onPress={closeOverlay} />
      <ScrollView style={styles.holder} keyboardShouldPersistTaps="handled" bounces={false}>
        <Panel style={styles.panel}>{children}</Panel>
      </ScrollView>
    </View>
  );
}

const useStyles = inkedStyles((inks) => ({
  layer: {
    ...StyleSheet.absoluteFill,
    padding: GAP.tight,
    paddingTop: BAR + GAP.hair,
    backgroundColor: inks.scrim,
  },
  holder: { flexGrow: 0, width: '100%', maxWidth: COLUMN },
  panel: { borderColor: inks.outline },
}));
