import { memo, useId } from 'react';
import { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { boxAroundPen } from '@/lib/neck/dots';
import { NUMBERS_HEIGHT, type Geometry } from '@/lib/neck/geometry';
import { useColors } from '@/theme/appTheme';
import { SPACE, TEXT_STYLES } from '@/theme/sizes';

import { Labels } from './Labels';

const NUT_WIDTH = 6;
const isMarked = (fret: number) => fret > 0 && [0, 3, 5, 7, 9].includes(fret % 12);

/** The bare neck: wood, nut, frets, inlays, strings and fret numbers. A change of key never redraws it. */
export const Board = memo(function Board({ geometry, drawn }: { geometry: Geometry; drawn: number[] }) {
  const colors = useColors();
  const { opens, frets, width, boardHeight, fretWidth, across, x, y } = geometry;
  const wood = across(1, frets);
  // Faint blocks, which cannot be taken for notes. The octave has two.
  const inlays = drawn
    .filter(isMarked)
    .flatMap((fret) =>
      (fret % 12 === 0 ? [0.27, 0.73] : [0.5]).map(
        (middle, _, { length }) =>
          `M${x(fret)} ${middle * boardHeight}${boxAroundPen(0.56 * fretWidth, (0.72 * boardHeight) / length, SPACE.xs)}`,
      ),
    );
  const paint = `wood-${useId().replace(/\W/g, '')}`;
  return (
    <>
      <Defs>
        <LinearGradient id={paint} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colors.woodEdge} />
          <Stop offset="0.5" stopColor={colors.wood} />
          <Stop offset="1" stopColor={colors.woodEdge} />
        </LinearGradient>
      </Defs>
      <Rect x={wood.left} width={wood.width} height={boardHeight} fill={`url(#${paint})`} />
      <Path d={inlays.join('')} fill={colors.inlay} />
      <Path
        d={drawn.map((fret) => `M${x(fret + 0.5)} 0v${boardHeight}`).join('')}
        stroke={colors.fretWire}
        strokeWidth={2}
      />
      <Rect
        testID="nut"
        x={x(0.5) - NUT_WIDTH / 2}
        width={NUT_WIDTH}
        height={boardHeight}
        rx={2}
        fill={colors.nut}
      />
      {opens.map((_, i) => (
        <Path
          key={i}
          d={`M0 ${y(i + 1)}h${width}`}
          stroke={colors.stringWire}
          strokeWidth={0.8 + (2 * i) / (opens.length - 1)}
        />
      ))}
      {[false, true].map((marked) => (
        <Labels
          key={String(marked)}
          labels={drawn
            .filter((fret) => isMarked(fret) === marked)
            .map((fret) => ({ text: String(fret), x: x(fret), y: boardHeight + NUMBERS_HEIGHT / 2 }))}
          size={TEXT_STYLES.strong.fontSize}
          color={marked ? colors.text : colors.muted}
          weight={marked ? '800' : '500'}
        />
      ))}
    </>
  );
});
