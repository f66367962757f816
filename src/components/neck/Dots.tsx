import { memo } from 'react';
import { G, Path } from 'react-native-svg';

import { baseline, boxAroundPen, dotFor } from '@/lib/neck/dots';
import type { Geometry } from '@/lib/neck/geometry';
import { markScale, type Focus, type Marking } from '@/lib/neck/markings';
import type { Spot } from '@/lib/positions/position';
import type { Chord } from '@/lib/theory/chords';
import { useSettings } from '@/stores/settingsStore';
import { useSetup } from '@/stores/setupStore';
import { useColors } from '@/theme/appTheme';

import { Canvas } from './Canvas';
import { Stamps } from './Stamps';

const ROOT_CORNER = 4;
const placeOf = ({ string, fret }: Spot) => `[${string} ${fret}]`;

type PitchProps = Omit<Marking, 'bright'> & { geometry: Geometry; bright?: string };

/** Every dot of one pitch class. Its props are plain values, so a note that two keys share is not drawn again. */
const PitchDots = memo(function PitchDots({ geometry, pitchClass, label, isRoot, bright }: PitchProps) {
  const colors = useColors();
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
          fill={isBright ? colors.onFill : colors.dimText}
          fontSize={fontSize}
        >
          <Path
            d={spots.map(({ string, fret }) => `M${x(fret)} ${y(string)}${outline}`).join('')}
            fill={isBright ? (isRoot ? colors.mint : colors.action) : colors.dimDot}
          />
          <Stamps
            text={label}
            points={spots.map(({ string, fret }) => [x(fret), baseline(y(string), fontSize)])}
          />
        </G>
      )
    );
  });
});

interface Props {
  geometry: Geometry;
  focus?: Focus;
  chord?: Chord;
}

function ScaleDots({ geometry, focus, chord }: Props) {
  const neckScale = useSetup((setup) => setup.neckScale);
  const labelMode = useSettings((settings) => settings.labelMode);
  const solfegeMode = useSettings((settings) => settings.solfegeMode);
  return markScale(neckScale, { labelMode, solfegeMode, focus, chord }).map(({ bright, ...marking }) => (
    <PitchDots
      key={marking.pitchClass}
      geometry={geometry}
      {...marking}
      bright={bright?.map(placeOf).join('')}
    />
  ));
}

/** The scale on the neck. Roots are square as well as mint. */
export const Dots = (props: Props) => (
  <Canvas testID="dots" width={props.geometry.width} height={props.geometry.boardHeight}>
    <ScaleDots {...props} />
  </Canvas>
);
