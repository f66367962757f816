import { useMemo, useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import { AppButton } from '@/components/ui/AppButton';
import { Field } from '@/components/ui/Field';
import { FILL, HStack } from '@/components/ui/HStack';
import { Sheet } from '@/components/ui/Sheet';
import { nameField } from '@/lib/forms/name';

interface Props {
  title: string;
  initial: string;
  /** The other presets' names. */
  taken: string[];
  onSave: (name: string) => void;
  onClose: () => void;
}

export function NameSheet({ title, initial, taken, onSave, onClose }: Props) {
  const [typed, setTyped] = useState(initial);
  const field = useRef<TextInput>(null);
  const rules = useMemo(() => nameField(taken), [taken]);
  const { data, error } = rules.safeParse(typed);
  const save = () => {
    if (data === undefined) return;
    onSave(data);
    onClose();
  };
  return (
    <Sheet field={field} title={title} onClose={onClose}>
      <Field
        label="Name"
        ref={field}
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
