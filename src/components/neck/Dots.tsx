/** The markers on the neck. The dots of one colour are one path, and their labels another. */
import { Fragment } from 'react';
import { Path } from 'react-native-svg';

import { drawDots, PAINTS, ringWidth, type Paint } from '@/lib/neck/dots';
import type { Geometry } from '@/lib/neck/geometry';
import type { MarkerAt } from '@/lib/neck/markers';
import type { Spot } from '@/lib/positions/position';
import type { Shape } from '@/lib/shapes/shapes';
import { useColors } from '@/theme/appTheme';
import type { ColorName } from '@/theme/colors';

const COLORS: Record<Paint, [dot: ColorName, label: ColorName]> = {
  dim: ['dimDot', 'dimText'],
  soft: ['actionTint', 'action'],
  round: ['action', 'onFill'],
  square: ['mint', 'onFill'],
  pointed: ['violet', 'onFill'],
  lit: ['glow', 'onFill'],
  hollow: ['wood', 'text'],
  badge: ['text', 'page'],
};

interface Props {
  geometry: Geometry;
  spots: Spot[];
  markerAt: MarkerAt;
  barre?: Shape['barre'];
}

export function Dots({ geometry, spots, markerAt, barre }: Props) {
  const colors = useColors();
  const { layers, rings } = drawDots(geometry, spots, markerAt);
  const { x, y, dotSize } = geometry;
  return (
    <>
      {barre && (
        <Path
          testID="barre"
          d={`M${x(barre.fret)} ${y(barre.fromString)}V${y(barre.toString)}`}
          stroke={colors.text}
          strokeWidth={0.7 * dotSize}
        />
      )}
      {rings !== '' && (
        <>
          <Path testID="outline" d={rings} stroke={colors.text} strokeWidth={ringWidth(geometry)} />
          <Path d={rings} stroke={colors.wood} strokeWidth={0.3 * ringWidth(geometry)} />
        </>
      )}
      {PAINTS.map(
        (paint) =>
          layers[paint] && (
            <Fragment key={paint}>
              <Path testID={`${paint}-dots`} d={layers[paint].dots} fill={colors[COLORS[paint][0]]} />
              <Path testID={`${paint}-labels`} d={layers[paint].labels} fill={colors[COLORS[paint][1]]} />
            </Fragment>
          ),
      )}
    </>
  );
}
