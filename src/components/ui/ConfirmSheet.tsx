import { Action } from './Action';
import { FILL, Line } from './Line';
import { Sheet } from './Sheet';
import { Words } from './Words';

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
      <Words ink="inkSoft">{message}</Words>
      <Line>
        <Action label="Cancel" tone="quiet" style={FILL} onPress={onClose} />
        <Action label={confirmLabel} tone="warning" style={FILL} onPress={confirm} />
      </Line>
    </Sheet>
  );
}
