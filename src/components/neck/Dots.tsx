import { memo } from 'react';
import { G, Path, Text } from 'react-native-svg';
import { shallow } from 'zustand/shallow';

import { baseline, boxAroundPen, dotFor } from '@/lib/neck/dots';
import type { Geometry } from '@/lib/neck/geometry';
import type { Marker, MarkerAt } from '@/lib/neck/markers';
import type { Spot } from '@/lib/positions/position';
import { useColors } from '@/theme/appTheme';

const SQUARE_CORNER = 4;

interface GroupProps extends Marker {
  geometry: Geometry;
  spots: Spot[];
}

/** Dots that look alike, as one path. Those that two keys share are not drawn again. */
const DotGroup = memo(
  function DotGroup({ geometry, spots, label, shape, emphasis }: GroupProps) {
    const colors = useColors();
    const { x, y, dotSize } = geometry;
    const { fontSize, width } = dotFor(label, geometry);
    const outline = boxAroundPen(width, dotSize, shape === 'square' ? SQUARE_CORNER : dotSize / 2);
    const bright = emphasis === 'bright';
    return (
      <G testID={emphasis} fill={bright ? colors.onFill : colors.dimText} fontSize={fontSize}>
        <Path
          d={spots.map(({ string, fret }) => `M${x(fret)} ${y(string)}${outline}`).join('')}
          fill={bright ? (shape === 'square' ? colors.mint : colors.action) : colors.dimDot}
        />
        {spots.map(({ string, fret }) => (
          <Text key={`${string} ${fret}`} x={x(fret)} y={baseline(y(string), fontSize)}>
            {label}
          </Text>
        ))}
      </G>
    );
  },
  (before, now) => shallow(before.spots, now.spots) && shallow({ ...before, spots: now.spots }, now),
);

interface Props {
  geometry: Geometry;
  drawn: number[];
  markerAt: MarkerAt;
}

export function Dots({ geometry, drawn, markerAt }: Props) {
  const groups = new Map<Marker, Spot[]>();
  for (const spot of geometry.spots) {
    const marker = drawn.includes(spot.fret) && markerAt(spot);
    if (marker) groups.set(marker, [...(groups.get(marker) ?? []), spot]);
  }
  return (
    <G testID="dots">
      {Array.from(groups, ([marker, spots]) => (
        <DotGroup key={`${spots[0].string} ${spots[0].fret}`} geometry={geometry} spots={spots} {...marker} />
      ))}
    </G>
  );
}
