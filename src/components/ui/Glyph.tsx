import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { memo } from 'react';

import { GLYPHS, type GlyphName } from '@/constants/glyphs';
import type { InkName } from '@/theme/inks';
import { useInks } from '@/theme/look';

interface Props {
  name: GlyphName;
  ink?: InkName;
  size?: number;
}

export const Glyph = memo(function Glyph({ name, ink = 'ink', size = 22 }: Props) {
  // Its box is fixed, so that nothing moves when the font arrives.
  const box = { width: size, height: size, lineHeight: size };
  return (
    <MaterialCommunityIcons aria-hidden name={GLYPHS[name]} size={size} color={useInks()[ink]} style={box} />
  );
});
