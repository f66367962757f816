import { memo } from 'react';
import { G, Path } from 'react-native-svg';
import { shallow } from 'zustand/shallow';

import { boxAroundPen, dotFor } from '@/lib/neck/dots';
import type { Geometry } from '@/lib/neck/geometry';
import type { Marker, MarkerAt } from '@/lib/neck/markers';
import type { Spot } from '@/lib/positions/position';
import { useColors } from '@/theme/appTheme';

import { Labels } from './Labels';

const FILLS = { round: 'action', square: 'mint', pointed: 'violet', dim: 'dimDot', lit: 'glow' } as const;
const SMALLEST_BADGE = 17;

interface GroupProps extends Marker {
  geometry: Geometry;
  spots: Spot[];
}

/** Dots that look alike, as one path. Those that two keys share are not drawn again. */
const DotGroup = memo(
  function DotGroup({ geometry, spots, ...marker }: GroupProps) {
    const colors = useColors();
    const { label, shape, emphasis, outlined, badge } = marker;
    const { fontSize, width, outline } = dotFor(marker, geometry);
    const points = spots.map(({ string, fret }) => [geometry.x(fret), geometry.y(string)]);
    const pathOf = (around: string, at = points) => at.map(([x, y]) => `M${x} ${y}${around}`).join('');
    const copiesOf = (text: string, at = points) => at.map(([x, y]) => ({ text, x, y }));
    const ring = Math.max(6, 0.22 * geometry.dotSize);
    const badgeSize = Math.max(SMALLEST_BADGE, Math.round(0.56 * geometry.dotSize));
    // Beside the dot, clear of the playing ring, if the fret has room; else on its corner, clear of the next label.
    const isRoomy = geometry.fretWidth - width > 1.5 * badgeSize;
    const badges = points.map(([x, y]) =>
      isRoomy
        ? [x + width / 2 + ring + badgeSize / 2, y]
        : [x + width / 2 + 0.2 * badgeSize, y - (geometry.rowHeight - badgeSize) / 2],
    );
    return (
      <>
        {outlined && (
          <G testID="outline">
            <Path d={pathOf(outline)} stroke={colors.text} strokeWidth={ring} />
            <Path d={pathOf(outline)} stroke={colors.panel} strokeWidth={0.4 * ring} />
          </G>
        )}
        <G testID={emphasis}>
          <Path d={pathOf(outline)} fill={colors[FILLS[emphasis === 'bright' ? shape : emphasis]]} />
          {label !== '' && (
            <Labels
              labels={copiesOf(label)}
              size={fontSize}
              color={emphasis === 'dim' ? colors.dimText : colors.onFill}
            />
          )}
        </G>
        {badge && (
          <G testID="badge">
            <Path d={pathOf(boxAroundPen(badgeSize, badgeSize, badgeSize / 2), badges)} fill={colors.text} />
            <Labels
              labels={copiesOf(badge, badges)}
              size={Math.round(0.78 * badgeSize)}
              color={colors.page}
            />
          </G>
        )}
      </>
    );
  },
  (before, now) => before.geometry === now.geometry && shallow(before.spots, now.spots),
);

interface Props {
  geometry: Geometry;
  drawn: number[];
  markerAt: MarkerAt;
}

export function Dots({ geometry, drawn, markerAt }: Props) {
  const [first, last] = [drawn[0], drawn[drawn.length - 1]];
  const groups = new Map<string, { marker: Marker; spots: Spot[] }>();
  for (const spot of geometry.spots) {
    const marker = spot.fret >= first && spot.fret <= last && markerAt(spot);
    if (!marker) continue;
    const look = Object.values(marker).join();
    if (!groups.has(look)) groups.set(look, { marker, spots: [] });
    groups.get(look)!.spots.push(spot);
  }
  // A badge reaches into the next fret, so it is drawn last.
  const ordered = [...groups].sort(([, a], [, b]) => Number(!!a.marker.badge) - Number(!!b.marker.badge));
  return (
    <G testID="dots">
      {ordered.map(([look, { marker, spots }]) => (
        <DotGroup key={look} geometry={geometry} spots={spots} {...marker} />
      ))}
    </G>
  );
}
