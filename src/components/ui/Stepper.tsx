import { clamp } from 'es-toolkit/math/clamp';
import type { ReactNode } from 'react';
import { TextInput, View } from 'react-native';

import { useHoldRepeat } from '@/hooks/useHoldRepeat';
import { themedStyles } from '@/theme/appTheme';
import { TEXT_STYLES, SPACE, SINGLE_LINE_SCALE, MIN_TOUCH } from '@/theme/sizes';

import { AppIconButton } from './AppIconButton';
import { FILL, HStack } from './HStack';
import { FieldError, AppText } from './AppText';
import { useNumberDraft, type NumberField } from './useNumberDraft';

export interface StepperProps extends NumberField {
  /** Shown after the label. */
  unit?: string;
  step?: number;
  /** The number alone, large enough to read from across a room. */
  giant?: boolean;
  /** Shown underneath, except while an error takes its room. */
  children?: ReactNode;
}

/** A whole number that can be typed, or stepped with − and +, which repeat when held. */
export function Stepper({ unit, step = 1, giant, children, ...field }: StepperProps) {
  const { label, range } = field;
  const styles = useStyles();
  const { current, commit, error, inputProps } = useNumberDraft(field);
  const down = useHoldRepeat(() => commit(clamp(current - step, range.min, range.max)));
  const up = useHoldRepeat(() => commit(clamp(current + step, range.min, range.max)));

  const buttonStyle = giant && styles.giantButton;
  return (
    <View>
      <HStack style={giant && styles.spread}>
        {!giant && <AppText style={FILL}>{unit ? `${label} (${unit})` : label}</AppText>}
        <AppIconButton
          filled
          icon="subtract"
          label={`Decrease ${label.toLowerCase()}`}
          style={buttonStyle}
          {...down}
        />
        <TextInput
          aria-label={label}
          inputMode="numeric"
          returnKeyType="done"
          selectTextOnFocus
          disableFullscreenUI
          maxFontSizeMultiplier={giant ? 1 : SINGLE_LINE_SCALE}
          style={[styles.number, giant && styles.giantNumber]}
          {...inputProps}
        />
        <AppIconButton
          filled
          icon="add"
          label={`Increase ${label.toLowerCase()}`}
          style={buttonStyle}
          {...up}
        />
      </HStack>
      <FieldError>{error}</FieldError>
      {!error && children}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  spread: { justifyContent: 'space-between' },
  number: {
    ...TEXT_STYLES.heading,
    width: MIN_TOUCH + SPACE.xs,
    height: MIN_TOUCH,
    padding: 0,
    textAlign: 'center',
    color: colors.text,
  },
  giantNumber: { ...TEXT_STYLES.giant, width: 3 * MIN_TOUCH, height: MIN_TOUCH + SPACE.xl },
  giantButton: { width: MIN_TOUCH + SPACE.md, height: MIN_TOUCH + SPACE.md },
}));
