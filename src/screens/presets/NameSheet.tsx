import { useState } from 'react';

import { Action } from '@/components/ui/Action';
import { Field } from '@/components/ui/Field';
import { FILL, Line } from '@/components/ui/Line';
import { Sheet } from '@/components/ui/Sheet';
import { nameField } from '@/lib/forms/name';

interface Props {
  title: string;
  initial: string;
  onSave: (name: string) => void;
  onClose: () => void;
}

const NAME = nameField();

export function NameSheet({ title, initial, onSave, onClose }: Props) {
  const [typed, setTyped] = useState(initial);
  const { data, error } = NAME.safeParse(typed);
  const save = () => {
    if (data === undefined) return;
    onSave(data);
    onClose();
  };
  return (
    <Sheet typing title={title} onClose={onClose}>
      <Field
        label="Name"
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        value={typed}
        error={error?.issues[0].message}
        onChangeText={setTyped}
        onSubmitEditing={save}
      />
      <Line>
        <Action label="Cancel" tone="quiet" style={FILL} onPress={onClose} />
        <Action label="Save" style={FILL} onPress={save} />
      </Line>
    </Sheet>
  );
}
