import type { Ref } from 'react';
import { View } from 'react-native';

import { Field } from '@/components/ui/Field';
import { AppIconButton } from '@/components/ui/AppIconButton';
import { FILL, HStack } from '@/components/ui/HStack';
import { FieldError } from '@/components/ui/AppText';
import type { IconName } from '@/constants/icons';
import { nudgePitch, pitchField } from '@/lib/forms/tuningForm';
import { pitchMidi } from '@/lib/theory/notes';
import { tapNote } from '@/stores/playerStore';

interface Props {
  string: number;
  value: string;
  error?: string;
  /** Something unusual, which can still be saved. */
  notice?: string;
  ref: Ref<View>;
  onChange: (value: string) => void;
}

/** One string's pitch: typed, or moved a semitone at a time, and heard. */
export function StringField({ string, value, error, notice, ref, onChange }: Props) {
  const pitch = pitchField.safeParse(value).data;
  const hear = (text: string) => tapNote(pitchMidi(pitchField.parse(text)));
  const nudge = (semitones: number) => {
    const next = nudgePitch(pitch!, semitones);
    hear(next);
    onChange(next);
  };
  const button = (icon: IconName, verb: string, onPress: () => void) => (
    <AppIconButton
      filled
      icon={icon}
      label={`${verb} string ${string}`}
      disabled={!pitch}
      onPress={onPress}
    />
  );
  return (
    <View ref={ref}>
      <HStack>
        <Field
          label={`String ${string}`}
          autoCapitalize="none"
          style={FILL}
          value={value}
          onChangeText={onChange}
        />
        {button('subtract', 'Lower', () => nudge(-1))}
        {button('add', 'Raise', () => nudge(1))}
        {button('hear', 'Hear', () => hear(value))}
      </HStack>
      <FieldError>{error}</FieldError>
      <FieldError color="amber">{notice}</FieldError>
    </View>
  );
}
