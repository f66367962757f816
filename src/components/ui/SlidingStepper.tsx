import { StyleSheet, View } from 'react-native';

import { AppSlider } from './AppSlider';
import { AppText } from './AppText';
import { Stepper, type StepperProps } from './Stepper';

/** A stepper with a slider under it for long moves, and a caption between them. */
export const SlidingStepper = ({ caption, ...stepper }: StepperProps & { caption?: string }) => (
  <View>
    <Stepper {...stepper}>
      {caption && (
        <AppText variant="strong" color="muted" style={styles.caption}>
          {caption}
        </AppText>
      )}
    </Stepper>
    <AppSlider {...stepper} />
  </View>
);

const styles = StyleSheet.create({ caption: { textAlign: 'center' } });
