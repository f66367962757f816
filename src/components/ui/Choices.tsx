import { View } from 'react-native';

import { themedStyles } from '@/theme/appTheme';
import { CORNER, SPACE } from '@/theme/sizes';

import { HStack } from './HStack';
import { Pill } from './Pill';
import { AppText } from './AppText';
import { afterTyping } from './useNumberDraft';

interface Props<Value> {
  label: string;
  options: readonly Value[];
  nameOf?: (option: Value) => string;
  /** For a screen reader, when the name shown is too short to stand alone. */
  spokenNameOf?: (option: Value) => string;
  isDisabled?: (option: Value) => boolean;
  value: Value;
  onChange: (value: Value) => void;
  /** A few short options joined in one bar, rather than pills that wrap. */
  joined?: boolean;
}

export function Choices<Value extends string | number>({
  label,
  options,
  nameOf = String,
  spokenNameOf = nameOf,
  isDisabled,
  value,
  onChange,
  joined,
}: Props<Value>) {
  const styles = useStyles();
  const choose = afterTyping(onChange);
  return (
    <View style={styles.field}>
      <AppText>{label}</AppText>
      <HStack role="radiogroup" aria-label={label} wraps={!joined} style={joined && styles.bar}>
        {options.map((option) => (
          <Pill
            key={option}
            text={nameOf(option)}
            aria-label={spokenNameOf(option)}
            chosen={option === value}
            disabled={isDisabled?.(option)}
            style={joined && styles.segment}
            onPress={() => choose(option)}
          />
        ))}
      </HStack>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  field: { gap: SPACE.sm },
  bar: { gap: 0, borderRadius: CORNER.control, backgroundColor: colors.raised },
  segment: { flex: 1, paddingHorizontal: 0, borderRadius: CORNER.control },
}));
