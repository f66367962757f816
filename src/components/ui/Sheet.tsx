import { useEffect, useState, type ReactNode, type RefObject } from 'react';
import {
  Modal as NativeModal,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  type TextInput,
} from 'react-native';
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
  /** A text field to give the keyboard to. The sheet then sits clear of it, and a stray tap does not close it. */
  field?: RefObject<TextInput | null>;
  children: ReactNode;
}

const ENTRANCE_MS = 160;

/** A modal sheet, shown for as long as it is rendered. */
export function Sheet({ title, onClose, field, children }: Props) {
  const { top, bottom } = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  useTapGuard();
  // On Android a field that takes the focus before its window has it gets no keyboard, so `autoFocus` is too soon.
  const [isShown, setShown] = useState(false);
  useEffect(() => {
    if (!isShown || !field) return;
    const timer = setTimeout(() => field.current?.focus(), ENTRANCE_MS);
    return () => clearTimeout(timer);
  }, [isShown, field]);
  const entrance = useReducedMotion() ? 1 : ENTRANCE_MS;
  const where = {
    justifyContent: field ? 'flex-start' : 'flex-end',
    paddingTop: top,
    paddingBottom: bottom,
  } as const;
  // The library's own backdrop logs an error under React 19 in a browser.
  const backdrop = (
    <Pressable
      accessible={false}
      tabIndex={-1}
      style={{ flex: 1, backgroundColor: useColors().scrim }}
      onPress={field ? undefined : onClose}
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
      onShow={field && (() => setShown(true))}
    >
      <TapGuard>
        <Modal
          isVisible
          coverScreen={false}
          deviceWidth={width}
          deviceHeight={height}
          animationIn={field ? 'fadeIn' : 'fadeInUp'}
          animationInTiming={entrance}
          backdropTransitionInTiming={entrance}
          customBackdrop={backdrop}
          backdropOpacity={1}
          style={[styles.modal, where]}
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
