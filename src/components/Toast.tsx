import { Snackbar } from 'react-native-paper';

import { showToast, useToast } from '@/stores/toastStore';
import { TOOLBAR_HEIGHT, MAX_WIDTH } from '@/theme/sizes';

const SHOWN_MS = 6000;
const ABOVE_TOOLBAR = { bottom: TOOLBAR_HEIGHT, alignSelf: 'center', maxWidth: MAX_WIDTH } as const;
const dismiss = () => showToast(undefined);

export function Toast() {
  const { message } = useToast();
  if (!message) return null;
  return (
    <Snackbar
      visible
      duration={SHOWN_MS}
      wrapperStyle={ABOVE_TOOLBAR}
      action={{ label: 'OK', onPress: dismiss }}
      onDismiss={dismiss}
    >
      {message}
    </Snackbar>
  );
}
