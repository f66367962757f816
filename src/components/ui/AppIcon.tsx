import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { memo } from 'react';

import { ICON_NAMES, type IconName } from '@/constants/icons';
import type { ColorName } from '@/theme/colors';
import { useColors } from '@/theme/appTheme';

interface Props {
  name: IconName;
  color?: ColorName;
  size?: number;
}

export const AppIcon = memo(function AppIcon({ name, color = 'text', size = 22 }: Props) {
  // Its box is fixed, so that nothing moves when the font arrives.
  const box = { width: size, height: size, lineHeight: size };
  return (
    <MaterialCommunityIcons
      aria-hidden
      name={ICON_NAMES[name]}
      size={size}
      color={useColors()[color]}
      style={box}
    />
  );
});
