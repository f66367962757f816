import { memo } from 'react';
import { G, Path, Text } from 'react-native-svg';

import { baseline, boxAroundPen, dotFor } from '@/lib/neck/dots';
import type { Geometry } from '@/lib/neck/geometry';
import type { Marking } from '@/lib/neck/markings';
import type { Spot } from '@/lib/positions/position';
import { useInks } from '@/theme/look';

import { Canvas } from './Canvas';

const ROOT_CORNER = 4;
const placeOf = ({ string, fret }: Spot) => `[${string} ${fret}]`;

type PitchProps = Omit<Marking, 'bright'> & { geometry: Geometry; bright?: string };

/** Every dot of one pitch class. Its props are plain values, so a note that two keys share is not drawn again. */
const PitchDots = memo(function PitchDots({ geometry, pitchClass, label, isRoot, bright }: PitchProps) {
  const inks = useInks();
  const { x, y, dotSize } = geometry;
  const { fontSize, width } = dotFor(label, geometry);
  const outline = boxAroundPen(width, dotSize, isRoot ? ROOT_CORNER : dotSize / 2);
  return [true, false].map((isBright) => {
    const spots = geometry.spots.filter(
      (spot) => spot.midi % 12 === pitchClass && (bright?.includes(placeOf(spot)) ?? true) === isBright,
    );
    return (
      spots.length > 0 && (
        <G
          key={String(isBright)}
          testID={isBright ? 'bright' : 'dim'}
          fill={isBright ? inks.onFill : inks.dimInk}
          fontSize={fontSize}
        >
          <Path
            d={spots.map(({ string, fret }) => `M${x(fret)} ${y(string)}${outline}`).join('')}
            fill={isBright ? (isRoot ? inks.mint : inks.action) : inks.dimDot}
          />
          {spots.map(({ string, fret }, i) => (
            <Text key={i} x={x(fret)} y={baseline(y(string), fontSize)}>
              {label}
            </Text>
          ))}
        </G>
      )
    );
  });
});

/** The scale on the neck. Roots are square as well as mint. */
export const Dots = ({ geometry, markings }: { geometry: Geometry; markings: Marking[] }) => (
  <Canvas testID="dots" width={geometry.width} height={geometry.boardHeight}>
    {markings.map(({ bright, ...marking }) => (
      <PitchDots
        key={marking.pitchClass}
        geometry={geometry}
        {...marking}
        bright={bright?.map(placeOf).join('')}
      />
    ))}
  </Canvas>
);
