import { View } from 'react-native';
import { SegmentedButtons } from 'react-native-paper';

import { themedStyles } from '@/theme/appTheme';
import { CORNER, MIN_TOUCH, SINGLE_LINE_SCALE, SPACE, TEXT_STYLES } from '@/theme/sizes';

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
      <HStack role="radiogroup" aria-label={label} wraps={!joined}>
        {joined ? (
          <SegmentedButtons
            theme={SEGMENT_THEME}
            style={styles.bar}
            value={String(value)}
            onValueChange={(chosen) => choose(options.find((option) => String(option) === chosen)!)}
            buttons={options.map((option) => ({
              value: String(option),
              label: nameOf(option),
              accessibilityLabel: spokenNameOf(option),
              disabled: isDisabled?.(option),
              style: styles.segment,
              labelStyle: styles.segmentLabel,
              labelMaxFontSizeMultiplier: SINGLE_LINE_SCALE,
            }))}
          />
        ) : (
          options.map((option) => (
            <Pill
              key={option}
              text={nameOf(option)}
              aria-label={spokenNameOf(option)}
              chosen={option === value}
              disabled={isDisabled?.(option)}
              onPress={() => choose(option)}
            />
          ))
        )}
      </HStack>
    </View>
  );
}

/** Paper rounds a bar five times as much as its theme says, and pads a label by 9 points. */
const SEGMENT_THEME = { roundness: CORNER.control / 5 };

const useStyles = themedStyles((colors) => ({
  field: { gap: SPACE.sm },
  bar: { flex: 1, borderRadius: CORNER.control, backgroundColor: colors.raised },
  segment: { minWidth: MIN_TOUCH, borderWidth: 0 },
  segmentLabel: { ...TEXT_STYLES.strong, lineHeight: MIN_TOUCH - 2 * 9, marginHorizontal: -SPACE.md },
}));
