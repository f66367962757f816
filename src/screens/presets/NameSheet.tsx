import { useState } from 'react';

import { AppButton } from '@/components/ui/AppButton';
import { Field } from '@/components/ui/Field';
import { FILL, HStack } from '@/components/ui/HStack';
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
      <HStack>
        <AppButton label="Cancel" tone="quiet" style={FILL} onPress={onClose} />
        <AppButton label="Save" style={FILL} onPress={save} />
      </HStack>
    </Sheet>
  );
}
