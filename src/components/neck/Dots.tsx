/** The markers on the neck. Dots of one colour are one path, and their labels one text. */
import { groupBy } from 'es-toolkit/array/groupBy';
import { G, Path } from 'react-native-svg';

import { badgeFor, dotsOf, ringWidth, type Dot } from '@/lib/neck/dots';
import type { Geometry } from '@/lib/neck/geometry';
import type { MarkerAt } from '@/lib/neck/markers';
import { useColors } from '@/theme/appTheme';

import { Labels } from './Labels';

const FILLS = { round: 'action', square: 'mint', pointed: 'violet', dim: 'dimDot', lit: 'glow' } as const;

type Shape = Pick<Dot, 'x' | 'y' | 'outline' | 'text' | 'fontSize'>;

const pathOf = (shapes: Shape[]) => shapes.map(({ x, y, outline }) => `M${x} ${y}${outline}`).join('');

function Group({
  testID,
  shapes,
  fill,
  color,
}: {
  testID: string;
  shapes: Shape[];
  fill: string;
  color: string;
}) {
  const labels = shapes.filter(({ text }) => text !== '');
  return (
    <G testID={testID}>
      <Path d={pathOf(shapes)} fill={fill} />
      {labels.length > 0 && <Labels labels={labels} size={labels[0].fontSize} color={color} />}
    </G>
  );
}

interface Props {
  geometry: Geometry;
  drawn: number[];
  markerAt: MarkerAt;
}

export function Dots({ geometry, drawn, markerAt }: Props) {
  const colors = useColors();
  const dots = dotsOf(geometry, drawn, markerAt);
  const groups = groupBy(
    dots,
    ({ marker, fontSize }): string => `${marker.emphasis} ${marker.form} ${fontSize}`,
  );
  const outlined = pathOf(dots.filter(({ marker }) => marker.outlined));
  const badges = dots.filter(({ marker }) => marker.badge).map((dot) => badgeFor(dot, geometry));
  return (
    <G testID="dots">
      {outlined !== '' && (
        <G testID="outline">
          <Path d={outlined} stroke={colors.text} strokeWidth={ringWidth(geometry)} />
          <Path d={outlined} stroke={colors.panel} strokeWidth={0.4 * ringWidth(geometry)} />
        </G>
      )}
      {Object.keys(groups)
        .sort()
        .map((look) => {
          const { emphasis, form } = groups[look][0].marker;
          return (
            <Group
              key={look}
              testID={emphasis}
              shapes={groups[look]}
              fill={colors[FILLS[emphasis === 'bright' ? form : emphasis]]}
              color={emphasis === 'dim' ? colors.dimText : colors.onFill}
            />
          );
        })}
      {badges.length > 0 && <Group testID="badge" shapes={badges} fill={colors.text} color={colors.page} />}
    </G>
  );
}
