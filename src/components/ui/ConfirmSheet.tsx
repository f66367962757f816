import { AppButton } from './AppButton';
import { FILL, HStack } from './HStack';
import { Sheet } from './Sheet';
import { AppText } from './AppText';

interface Props {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  onClose: () => void;
}

/**
 * Asks before something that cannot be undone. Every bin is at the right end of its row, so the button that
 * destroys is on the left, where it cannot open under one.
 */
export function ConfirmSheet({ title, message, confirmLabel, onConfirm, onClose }: Props) {
  const confirm = () => {
    onClose();
    onConfirm();
  };
  return (
    <Sheet title={title} onClose={onClose}>
      <AppText color="muted">{message}</AppText>
      <HStack>
        <AppButton label={confirmLabel} tone="warning" style={FILL} onPress={confirm} />
        <AppButton label="Cancel" tone="quiet" style={FILL} onPress={onClose} />
      </HStack>
    </Sheet>
  );
}
