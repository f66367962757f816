import type { ReactNode } from 'react';
import { Modal as NativeModal, Pressable, ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTapGuard } from '@/hooks/useTapGuard';
import { useColors } from '@/theme/appTheme';
import { MAX_WIDTH, SPACE } from '@/theme/sizes';

import { Panel } from './Panel';
import { TapGuard } from './TapGuard';
import { AppText } from './AppText';

interface Props {
  title: string;
  onClose: () => void;
  /** For a sheet with a text field: it sits clear of the keyboard, and a stray tap outside does not close it. */
  typing?: boolean;
  children: ReactNode;
}

const ENTRANCE_MS = 160;

/** A modal sheet, shown for as long as it is rendered. */
export function Sheet({ title, onClose, typing, children }: Props) {
  const { top, bottom } = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  useTapGuard();
  const entrance = useReducedMotion() ? 1 : ENTRANCE_MS;
  const place = {
    justifyContent: typing ? 'flex-start' : 'flex-end',
    paddingTop: top,
    paddingBottom: bottom,
  } as const;
  // The library's own backdrop logs an error under React 19 in a browser.
  const backdrop = (
    <Pressable
      accessible={false}
      tabIndex={-1}
      style={{ flex: 1, backgroundColor: useColors().scrim }}
      onPress={typing ? undefined : onClose}
    />
  );
  return (
    // The window is ours, so that the guard holds the backdrop too and stays still while the sheet slides in.
    <NativeModal
      transparent
      aria-label={title}
      statusBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <TapGuard>
        <Modal
          isVisible
          coverScreen={false}
          deviceWidth={width}
          deviceHeight={height}
          animationIn={typing ? 'fadeIn' : 'fadeInUp'}
          animationInTiming={entrance}
          backdropTransitionInTiming={entrance}
          customBackdrop={backdrop}
          backdropOpacity={1}
          style={[styles.modal, place]}
        >
          <ScrollView style={styles.sheet} keyboardShouldPersistTaps="handled" bounces={false}>
            <Panel style={styles.panel}>
              <AppText role="heading" aria-level={2} variant="heading">
                {title}
              </AppText>
              {children}
            </Panel>
          </ScrollView>
        </Modal>
      </TapGuard>
    </NativeModal>
  );
}

const styles = StyleSheet.create({
  modal: { margin: SPACE.sm, alignItems: 'center' },
  sheet: { flexGrow: 0, width: '100%', maxWidth: 0.75 * MAX_WIDTH },
  panel: { padding: SPACE.lg },
});
