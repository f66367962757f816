import { clamp } from 'es-toolkit/math/clamp';
import { useEffect, useEffectEvent, useState } from 'react';
import { TextInput, View } from 'react-native';

import type { Range } from '@/constants/limits';
import { useHoldRepeat } from '@/hooks/useHoldRepeat';
import { readWholeNumber } from '@/lib/forms/wholeNumber';
import { themedStyles } from '@/theme/appTheme';
import { TEXT_STYLES, SPACE, SINGLE_LINE_SCALE, MIN_TOUCH } from '@/theme/sizes';

import { AppIconButton } from './AppIconButton';
import { FILL, HStack } from './HStack';
import { FieldError, AppText } from './AppText';

export interface StepperProps {
  label: string;
  /** Shown after the label. */
  unit?: string;
  range: Range;
  step?: number;
  value: number;
  onChange: (value: number) => void;
  /** The number alone, large enough to read from across a room. */
  giant?: boolean;
  /** The value moves without the user, which must not interrupt typing. */
  changesByItself?: boolean;
}

/** A whole number that can be typed, or stepped with − and +, which repeat when held. */
export function Stepper({
  label,
  unit,
  range,
  step = 1,
  value,
  onChange,
  giant,
  changesByItself,
}: StepperProps) {
  const styles = useStyles();
  /** What is being typed over a value. A slider or a tap that changes the value ends it. */
  const [typing, setTyping] = useState<{ text: string; over: number }>();
  const draft = typing && (typing.over === value || changesByItself) ? typing.text : undefined;
  const typed = draft === undefined ? undefined : readWholeNumber(draft, range);
  /** The value that was kept when typing was refused; the message stands until it changes. */
  const [keptValue, setKeptValue] = useState<number>();

  function settle(next: number | undefined): void {
    setTyping(undefined);
    setKeptValue(next === undefined ? value : undefined);
    if (next !== undefined) onChange(next);
  }
  const finishTyping = () => (draft === undefined ? setTyping(undefined) : settle(typed));
  const down = useHoldRepeat(() => settle(clamp((typed ?? value) - step, range.min, range.max)));
  const up = useHoldRepeat(() => settle(clamp((typed ?? value) + step, range.min, range.max)));

  // On a phone, a field that is closed while it has the keyboard never hears that it lost it.
  const keepTyped = useEffectEvent(() => typed !== undefined && onChange(typed));
  useEffect(() => () => void keepTyped(), []);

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
          value={draft ?? String(value)}
          onChangeText={(text) => setTyping({ text, over: value })}
          onSubmitEditing={finishTyping}
          onBlur={finishTyping}
        />
        <AppIconButton
          filled
          icon="add"
          label={`Increase ${label.toLowerCase()}`}
          style={buttonStyle}
          {...up}
        />
      </HStack>
      {keptValue === value && (
        <FieldError>{`Enter a whole number from ${range.min} to ${range.max}`}</FieldError>
      )}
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
