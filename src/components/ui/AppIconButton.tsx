import type { StyleProp, ViewStyle } from 'react-native';
import { TouchableRipple, type TouchableRippleProps } from 'react-native-paper';

import type { IconName } from '@/constants/icons';
import { themedStyles, useColors } from '@/theme/appTheme';
import { CORNER, DISABLED, MIN_TOUCH } from '@/theme/sizes';

import { AppIcon } from './AppIcon';

interface Props extends Omit<TouchableRippleProps, 'children' | 'style'> {
  icon: IconName;
  label: string;
  filled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Paper's IconButton wraps this same touchable in an animated surface, which costs more than all the rest. */
export function AppIconButton({ icon, label, filled, style, ...rest }: Props) {
  const styles = useStyles();
  const faintInk = `${useColors().text}1F`;
  return (
    <TouchableRipple
      {...rest}
      borderless
      centered
      accessibilityRole="button"
      accessibilityLabel={label}
      rippleColor={faintInk}
      underlayColor={faintInk}
      style={[styles.box, filled && styles.filled, rest.disabled && DISABLED, style]}
    >
      <AppIcon name={icon} />
    </TouchableRipple>
  );
}

const useStyles = themedStyles((colors) => ({
  box: {
    width: MIN_TOUCH,
    height: MIN_TOUCH,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.control,
  },
  filled: { backgroundColor: colors.raised },
}));
