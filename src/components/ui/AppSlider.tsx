import Slider from '@react-native-community/slider';
import { Keyboard, StyleSheet } from 'react-native';

import { useColors } from '@/theme/appTheme';
import { MIN_TOUCH } from '@/theme/sizes';

import type { StepperProps } from './Stepper';

type Props = Pick<StepperProps, 'label' | 'range' | 'step' | 'value' | 'onChange'>;

/** For long moves of a whole number. It has no keys in a browser, so it goes with a Stepper. */
export function AppSlider({ label, range, step = 1, value, onChange }: Props) {
  const colors = useColors();
  return (
    <Slider
      accessibilityLabel={`${label} slider`}
      aria-valuemin={range.min}
      aria-valuemax={range.max}
      aria-valuenow={value}
      minimumValue={range.min}
      maximumValue={range.max}
      step={step}
      value={value}
      onSlidingStart={() => Keyboard.dismiss()}
      onValueChange={(slid) => Math.round(slid) !== value && onChange(Math.round(slid))}
      tapToSeek
      minimumTrackTintColor={colors.action}
      maximumTrackTintColor={colors.outline}
      thumbTintColor={colors.action}
      style={styles.slider}
    />
  );
}

const styles = StyleSheet.create({ slider: { height: MIN_TOUCH, flexGrow: 0, flexBasis: MIN_TOUCH } });
