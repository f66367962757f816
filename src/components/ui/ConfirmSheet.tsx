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

/** Asks before something that cannot be undone. */
export function ConfirmSheet({ title, message, confirmLabel, onConfirm, onClose }: Props) {
  const confirm = () => {
    onClose();
    onConfirm();
  };
  return (
    <Sheet title={title} onClose={onClose}>
      <AppText color="muted">{message}</AppText>
      <HStack>
        <AppButton label="Cancel" tone="quiet" style={FILL} onPress={onClose} />
        <AppButton label={confirmLabel} tone="warning" style={FILL} onPress={confirm} />
      </HStack>
    </Sheet>
  );
}
