import Slider from '@react-native-community/slider';
import { clamp } from 'es-toolkit/math/clamp';
import type { ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useColors } from '@/theme/appTheme';
import { MIN_TOUCH } from '@/theme/sizes';

import type { StepperProps } from './Stepper';

interface AdjustableProps extends Pick<StepperProps, 'label' | 'range' | 'value'> {
  step: number;
  onValueChange: (value: number) => void;
  children: ReactNode;
}

const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** The slider as a screen reader meets it. On iOS the library's own takes no name, and reads out a percentage. */
const Adjustable = ({ label, range, step, value, onValueChange, children }: AdjustableProps) => (
  <View
    accessible
    accessibilityRole="adjustable"
    aria-label={`${label} slider`}
    aria-valuemin={range.min}
    aria-valuemax={range.max}
    aria-valuenow={value}
    aria-valuetext={String(value)}
    accessibilityActions={ACTIONS}
    onAccessibilityAction={({ nativeEvent: { actionName } }) =>
      onValueChange(clamp(value + (actionName === 'increment' ? step : -step), range.min, range.max))
    }
  >
    <View aria-hidden>{children}</View>
  </View>
);

type Props = Pick<StepperProps, 'label' | 'range' | 'step' | 'value' | 'onChange'>;

/** For long moves of a whole number. It has no keys in a browser, so it goes with a Stepper. */
export function AppSlider({ label, range, step = 1, value, onChange }: Props) {
  const colors = useColors();
  const moving = {
    step,
    value,
    onValueChange: (slid: number) => Math.round(slid) !== value && onChange(Math.round(slid)),
  };
  return (
    <Adjustable label={label} range={range} {...moving}>
      <Slider
        {...moving}
        minimumValue={range.min}
        maximumValue={range.max}
        onSlidingStart={() => Keyboard.dismiss()}
        tapToSeek
        minimumTrackTintColor={colors.action}
        maximumTrackTintColor={colors.outline}
        thumbTintColor={colors.action}
        style={styles.slider}
      />
    </Adjustable>
  );
}

const styles = StyleSheet.create({ slider: { height: MIN_TOUCH, flexGrow: 0, flexBasis: MIN_TOUCH } });
