import { memo, useDeferredValue } from 'react';
import { View } from 'react-native';
import { G, Path } from 'react-native-svg';

import { baseline, boxAroundPen } from '@/lib/neck/dots';
import type { Geometry } from '@/lib/neck/geometry';
import type { Focus } from '@/lib/neck/markings';
import { assignLanes } from '@/lib/positions/lanes';
import type { Position } from '@/lib/positions/position';
import { positionName } from '@/lib/positions/systems';
import { choosePosition, useSetup } from '@/stores/setupStore';
import { useColors } from '@/theme/appTheme';
import { TEXT_STYLES, SPACE, MIN_TOUCH } from '@/theme/sizes';

import { Canvas } from './Canvas';
import { Stamps } from './Stamps';
import { Target } from './Target';

interface Props {
  geometry: Geometry;
  shown?: Focus;
  height: number;
}

const TALLEST_BAND = 28;

/** Tapping the chosen bracket again goes back to the whole neck. */
const toggle = (position: Position) =>
  choosePosition(useSetup.getState().position === position ? { ...position, index: 0 } : position);

function bandsOf(positions: Position[], { geometry, height }: Props) {
  const lanes = assignLanes(positions);
  const laneHeight = Math.min(MIN_TOUCH, height / (Math.max(...lanes) + 1));
  return positions.map((position, i) => ({
    position,
    box: {
      ...geometry.across(position.fretMin, Math.min(position.fretMax, geometry.frets)),
      top: lanes[i] * laneHeight,
      height: laneHeight,
    },
  }));
}

function Bands(props: Props) {
  const colors = useColors();
  const bands = bandsOf(
    useSetup(({ positions }) => positions),
    props,
  );
  return [false, true].map((isShown) => {
    const alike = bands.filter(({ position }) => (position === props.shown) === isShown);
    if (alike.length === 0) return null;
    const height = Math.min(TALLEST_BAND, alike[0].box.height - 2);
    const { fontSize } = height > SPACE.lg ? TEXT_STYLES.small : TEXT_STYLES.tiny;
    const middles = alike.map(({ box }) => [box.left + box.width / 2, box.top + box.height / 2]);
    const outlines = alike.map(
      ({ box }, i) =>
        `M${middles[i].join(' ')}${boxAroundPen(box.width - SPACE.xs, height, Math.min(SPACE.sm, height / 2))}`,
    );
    return (
      <G key={String(isShown)} fontSize={fontSize} fill={isShown ? colors.onFill : colors.action}>
        <Path d={outlines.join('')} fill={isShown ? colors.action : colors.actionTint} />
        {alike.map(({ position }, i) => (
          <Stamps
            key={position.index}
            text={positionName(position)}
            points={[[middles[i][0], baseline(middles[i][1], fontSize)]]}
          />
        ))}
      </G>
    );
  });
}

const BandTargets = memo(function BandTargets({ positions, ...props }: Props & { positions: Position[] }) {
  return bandsOf(positions, props).map(({ position, box }) => (
    <Target
      key={position.index}
      label={`${positionName(position)}, frets ${position.fretMin} to ${position.fretMax}`}
      box={box}
      selected={position === props.shown}
      onPress={() => toggle(position)}
    />
  ));
});

/** The buttons cannot be seen, so they move just after the bands have been drawn. */
function LaterBandTargets(props: Props) {
  return <BandTargets {...props} positions={useDeferredValue(useSetup(({ positions }) => positions))} />;
}

/** A band under the neck for each position, stacked where they overlap. */
export function Brackets({ geometry, shown, height }: Props) {
  return (
    <View style={{ height }}>
      <Canvas width={geometry.width} height={height}>
        <Bands geometry={geometry} shown={shown} height={height} />
      </Canvas>
      <LaterBandTargets geometry={geometry} shown={shown} height={height} />
    </View>
  );
}
