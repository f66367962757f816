import { useEffect, useEffectEvent, useState } from 'react';
import { TextInput, View } from 'react-native';

import type { Range } from '@/constants/limits';
import { useHoldRepeat } from '@/hooks/useHoldRepeat';
import { readWholeNumber } from '@/lib/forms/wholeNumber';
import { confine } from '@/lib/numbers';
import { inkedStyles } from '@/theme/look';
import { FACES, GAP, SNUG_TEXT_SCALE, TOUCH } from '@/theme/measures';

import { GlyphButton } from './GlyphButton';
import { FILL, Line } from './Line';
import { Complaint, Words } from './Words';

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
  const down = useHoldRepeat(() => settle(confine((typed ?? value) - step, range)));
  const up = useHoldRepeat(() => settle(confine((typed ?? value) + step, range)));

  // On a phone, a field that is closed while it has the keyboard never hears that it lost it.
  const keepTyped = useEffectEvent(() => typed !== undefined && onChange(typed));
  useEffect(() => () => void keepTyped(), []);

  const buttonStyle = giant && styles.giantButton;
  return (
    <View>
      <Line style={giant && styles.spread}>
        {!giant && <Words style={FILL}>{unit ? `${label} (${unit})` : label}</Words>}
        <GlyphButton
          filled
          glyph="subtract"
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
          maxFontSizeMultiplier={giant ? 1 : SNUG_TEXT_SCALE}
          style={[styles.number, giant && styles.giantNumber]}
          value={draft ?? String(value)}
          onChangeText={(text) => setTyping({ text, over: value })}
          onSubmitEditing={finishTyping}
          onBlur={finishTyping}
        />
        <GlyphButton
          filled
          glyph="add"
          label={`Increase ${label.toLowerCase()}`}
          style={buttonStyle}
          {...up}
        />
      </Line>
      {keptValue === value && (
        <Complaint>{`Enter a whole number from ${range.min} to ${range.max}`}</Complaint>
      )}
    </View>
  );
}

const useStyles = inkedStyles((inks) => ({
  spread: { justifyContent: 'space-between' },
  number: {
    ...FACES.heading,
    width: TOUCH + GAP.hair,
    height: TOUCH,
    padding: 0,
    textAlign: 'center',
    color: inks.ink,
  },
  giantNumber: { ...FACES.giant, width: 3 * TOUCH, height: TOUCH + GAP.wide },
  giantButton: { width: TOUCH + GAP.snug, height: TOUCH + GAP.snug },
}));
