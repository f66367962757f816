import { Path } from 'react-native-svg';

import type { Shape } from '@/lib/shapes/shapes';
import type { Geometry } from '@/lib/neck/geometry';
import { useColors } from '@/theme/appTheme';

type Props = NonNullable<Shape['barre']> & { geometry: Geometry };

/** The first finger lying across strings, behind the dots. */
export function Barre({ geometry: { x, y, dotSize }, fret, fromString, toString }: Props) {
  return (
    <Path
      testID="barre"
      d={`M${x(fret)} ${y(fromString)}V${y(toString)}`}
      stroke={useColors().text}
      strokeWidth={dotSize / 2}
    />
  );
}
