import Slider from '@react-native-community/slider';
import { StyleSheet, View } from 'react-native';

import { useInks } from '@/theme/look';
import { TOUCH } from '@/theme/measures';

import { Stepper, type StepperProps } from './Stepper';
import { Words } from './Words';

/** A stepper with a slider under it for long moves, and a caption between them. */
export function SlidingStepper({ caption, ...stepper }: StepperProps & { caption?: string }) {
  const { label, range, step = 1, value, onChange } = stepper;
  const inks = useInks();
  return (
    <View>
      <Stepper {...stepper} />
      {caption && (
        <Words face="strong" ink="inkSoft" style={styles.caption}>
          {caption}
        </Words>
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
        minimumTrackTintColor={inks.action}
        maximumTrackTintColor={inks.outline}
        thumbTintColor={inks.action}
        style={styles.slider}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { textAlign: 'center' },
  slider: { height: TOUCH, flexGrow: 0, flexBasis: TOUCH },
});
