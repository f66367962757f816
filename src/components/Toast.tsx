/** A short message. It sits under the top row, clear of Back above it and of Start, Pause and Stop below. */
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { guardLastTouch } from '@/stores/tapGuardStore';
import { showToast, useToast } from '@/stores/toastStore';
import { MAX_WIDTH, MIN_TOUCH, SINGLE_LINE_SCALE, TOOLBAR_HEIGHT } from '@/theme/sizes';

const SHOWN_MS = 6000;
const OK = { label: 'OK', contentStyle: { minHeight: MIN_TOUCH }, onPress: guardLastTouch };

export function Toast() {
  const { message } = useToast();
  const { top } = useSafeAreaInsets();
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Snackbar
      // Each message gets its own time on screen.
      key={message}
      testID="toast"
      visible
      duration={SHOWN_MS}
      maxFontSizeMultiplier={SINGLE_LINE_SCALE}
      wrapperStyle={[styles.wrapper, { top: top + TOOLBAR_HEIGHT }]}
      action={OK}
      onDismiss={() => showToast(undefined)}
    >
      {message}
    </Snackbar>
  );
}

const styles = StyleSheet.create({ wrapper: { bottom: 'auto', alignSelf: 'center', maxWidth: MAX_WIDTH } });
