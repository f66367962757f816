import Slider from '@react-native-community/slider';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/theme/appTheme';
import { MIN_TOUCH } from '@/theme/sizes';

import { Stepper, type StepperProps } from './Stepper';
import { AppText } from './AppText';

/** A stepper with a slider under it for long moves, and a caption between them. */
export function SlidingStepper({ caption, ...stepper }: StepperProps & { caption?: string }) {
  const { label, range, step = 1, value, onChange } = stepper;
  const colors = useColors();
  return (
    <View>
      <Stepper {...stepper} />
      {caption && (
        <AppText variant="strong" color="muted" style={styles.caption}>
          {caption}
        </AppText>
      )}
      <Slider
        accessibilityLabel={`${label} slider`}
        aria-valuemin={range.min}
        aria-valuemax={range.max}
        aria-valuenow={value}
        minimumValue={range.min}
        maximumValue={range.max}
        step={step}
        value={value}
        onValueChange={(slid) => Math.round(slid) !== value && onChange(Math.round(slid))}
        tapToSeek
        minimumTrackTintColor={colors.action}
        maximumTrackTintColor={colors.outline}
        thumbTintColor={colors.action}
        style={styles.slider}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { textAlign: 'center' },
  slider: { height: MIN_TOUCH, flexGrow: 0, flexBasis: MIN_TOUCH },
});
