import { IconButton, type IconButtonProps } from 'react-native-paper';

import type { IconName } from '@/constants/icons';
import { useColors } from '@/theme/appTheme';
import { CORNER, DISABLED, MIN_TOUCH } from '@/theme/sizes';

import { AppIcon } from './AppIcon';

type Props = Omit<IconButtonProps, 'icon'> & { icon: IconName; label: string; filled?: boolean };

const BOX = { width: MIN_TOUCH, height: MIN_TOUCH, margin: 0, borderRadius: CORNER.control };

export function AppIconButton({ icon, label, filled, style, ...rest }: Props) {
  const { raised } = useColors();
  return (
    <IconButton
      {...rest}
      icon={() => <AppIcon name={icon} />}
      accessibilityLabel={label}
      hitSlop={0}
      style={[BOX, filled && { backgroundColor: raised }, rest.disabled && DISABLED, style]}
    />
  );
}
