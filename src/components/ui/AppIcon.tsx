import Icons from '@expo/vector-icons/MaterialCommunityIcons';
import { memoize } from 'es-toolkit/function/memoize';
import { memo } from 'react';
import { StyleSheet, Text } from 'react-native';
import { create } from 'zustand';

import { ICON_NAMES, type IconName } from '@/constants/icons';
import type { ColorName } from '@/theme/colors';

import { useInks } from './AppText';

interface Props {
  name: IconName;
  color?: ColorName;
  size?: number;
}

const useFontLoaded = create(() => false);

export const loadIconFont = () => Icons.loadFont().then(() => useFontLoaded.setState(true));

// Its box is fixed, so that nothing moves when the font arrives.
const stylesFor = memoize((size: number) =>
  StyleSheet.create({
    box: { width: size, height: size, lineHeight: size, fontSize: size, userSelect: 'none' },
    font: { fontFamily: Icons.getFontFamily() },
  }),
);

/** One glyph of the icon font. The library's own component is three, and looks for the font each time. */
export const AppIcon = memo(function AppIcon({ name, color = 'text', size = 22 }: Props) {
  const isLoaded = useFontLoaded();
  const { box, font } = stylesFor(size);
  return (
    <Text aria-hidden allowFontScaling={false} style={[box, isLoaded && font, useInks()[color]]}>
      {isLoaded && String.fromCodePoint(Icons.glyphMap[ICON_NAMES[name]] as number)}
    </Text>
  );
});
