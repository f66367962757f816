import { View } from 'react-native';
import { G, Rect, Text } from 'react-native-svg';

import { baseline } from '@/lib/neck/dots';
import type { Geometry } from '@/lib/neck/geometry';
import { assignLanes } from '@/lib/positions/lanes';
import type { Position } from '@/lib/positions/position';
import { positionName } from '@/lib/positions/systems';
import { choosePosition, useSetup } from '@/stores/setupStore';
import { useInks } from '@/theme/look';
import { FACES, GAP, TOUCH } from '@/theme/measures';

import { Canvas } from './Canvas';
import { Target } from './Target';

interface Props {
  geometry: Geometry;
  shown?: Position;
  height: number;
}

const TALLEST_BAND = 28;

/** Tapping the chosen bracket again goes back to the whole neck. */
const toggle = (position: Position) =>
  choosePosition(useSetup.getState().position === position ? { ...position, index: 0 } : position);

/** A band under the neck for each position, stacked where they overlap. */
export function Brackets({ geometry, shown, height }: Props) {
  const inks = useInks();
  const positions = useSetup((setup) => setup.positions);
  const lanes = assignLanes(positions);
  const laneHeight = Math.min(TOUCH, height / (Math.max(...lanes) + 1));
  const bandHeight = Math.min(TALLEST_BAND, laneHeight - 2);
  const { fontSize } = bandHeight > GAP.roomy ? FACES.small : FACES.tiny;
  const bands = positions.map((position, i) => ({
    position,
    box: {
      ...geometry.across(position.fretMin, Math.min(position.fretMax, geometry.frets)),
      top: lanes[i] * laneHeight,
      height: laneHeight,
    },
  }));
  return (
    <View style={{ height }}>
      <Canvas width={geometry.width} height={height}>
        {bands.map(({ position, box }) => (
          <G key={position.index}>
            <Rect
              x={box.left + 2}
              y={box.top + (laneHeight - bandHeight) / 2}
              width={box.width - GAP.hair}
              height={bandHeight}
              rx={Math.min(GAP.tight, bandHeight / 2)}
              fill={position === shown ? inks.action : inks.actionTint}
            />
            <Text
              x={box.left + box.width / 2}
              y={baseline(box.top + laneHeight / 2, fontSize)}
              fontSize={fontSize}
              fill={position === shown ? inks.onFill : inks.action}
            >
              {positionName(position)}
            </Text>
          </G>
        ))}
      </Canvas>
      {bands.map(({ position, box }) => (
        <Target
          key={position.index}
          label={`${positionName(position)}, frets ${position.fretMin} to ${position.fretMax}`}
          box={box}
          selected={position === shown}
          onPress={() => toggle(position)}
        />
      ))}
    </View>
  );
}
