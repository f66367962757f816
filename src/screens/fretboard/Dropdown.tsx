import type { ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';

import { Panel } from '@/components/ui/Panel';
import { useHotkey } from '@/hooks/useHotkey';
import { themedStyles } from '@/theme/appTheme';
import { TOOLBAR_HEIGHT, MAX_WIDTH, SPACE } from '@/theme/sizes';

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
