import { View } from 'react-native';

import { Field } from '@/components/ui/Field';
import { GlyphButton } from '@/components/ui/GlyphButton';
import { FILL, Line } from '@/components/ui/Line';
import { Complaint } from '@/components/ui/Words';
import { nudgePitch, pitchField } from '@/lib/forms/tuningForm';
import { pitchMidi } from '@/lib/theory/notes';
import { tapNote } from '@/stores/soundStore';

interface Props {
  string: number;
  value: string;
  error?: string;
  onChange: (value: string) => void;
}

/** One string's pitch: typed, or moved a semitone at a time, and heard. */
export function StringField({ string, value, error, onChange }: Props) {
  const pitch = pitchField.safeParse(value).data;
  const hear = (text: string) => tapNote(pitchMidi(pitchField.parse(text)));
  const nudge = (semitones: number) => {
    const next = nudgePitch(pitch!, semitones);
    hear(next);
    onChange(next);
  };
  return (
    <View>
      <Line>
        <Field
          label={`String ${string}`}
          autoCapitalize="none"
          style={FILL}
          value={value}
          onChangeText={onChange}
        />
        <GlyphButton
          filled
          glyph="subtract"
          label={`Lower string ${string}`}
          disabled={!pitch}
          onPress={() => nudge(-1)}
        />
        <GlyphButton
          filled
          glyph="add"
          label={`Raise string ${string}`}
          disabled={!pitch}
          onPress={() => nudge(1)}
        />
        <GlyphButton
          filled
          glyph="hear"
          label={`Hear string ${string}`}
          disabled={!pitch}
          onPress={() => hear(value)}
        />
      </Line>
      <Complaint>{error}</Complaint>
    </View>
  );
}
