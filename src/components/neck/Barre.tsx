import { Path } from 'react-native-svg';

import type { Grip } from '@/lib/grips/grips';
import type { Geometry } from '@/lib/neck/geometry';
import { useColors } from '@/theme/appTheme';

type Props = NonNullable<Grip['barre']> & { geometry: Geometry };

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
