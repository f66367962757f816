import { clamp } from 'es-toolkit/math/clamp';
import { range } from 'es-toolkit/math/range';
import { memo, useId } from 'react';
import { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { NUMBERS_HEIGHT, type Geometry } from '@/lib/neck/geometry';
import { textAroundPen } from '@/lib/neck/lettering';
import { pointsAroundPen } from '@/lib/neck/outlines';
import type { FretRange } from '@/lib/positions/position';
import { useColors } from '@/theme/appTheme';
import { TEXT_STYLES } from '@/theme/sizes';

import { Picture } from './Picture';

const NUT_WIDTH = 6;
const isMarked = (fret: number) => fret > 0 && [0, 3, 5, 7, 9].includes(fret % 12);

/** The bare neck: wood, nut, frets, inlays, strings and fret numbers. */
export const Board = memo(function Board({ geometry, fretMin, fretMax }: FretRange & { geometry: Geometry }) {
  const colors = useColors();
  const { opens, frets, width, boardHeight, rowHeight, dotSize, across, x, y } = geometry;
  const drawn = range(fretMin, fretMax + 1);
  const wood = across(1, frets);
  // Small diamonds between the strings, which cannot be taken for notes. The octave has two.
  const [middle, size] = [Math.floor(opens.length / 2), 2 * Math.round(0.24 * dotSize)];
  const inlays = drawn
    .filter(isMarked)
    .flatMap((fret) =>
      (fret % 12 === 0 ? [middle - 1, opens.length - middle + 1] : [middle]).map(
        (gap) => `M${x(fret)} ${gap * rowHeight}${pointsAroundPen(size, size, size / 2)}`,
      ),
    );
  const { fontSize } = geometry.fretWidth < 2 * NUMBERS_HEIGHT ? TEXT_STYLES.small : TEXT_STYLES.strong;
  const numbers = (marked: boolean) =>
    drawn
      .filter((fret) => isMarked(fret) === marked)
      .map((fret) => `M${x(fret)} ${boardHeight + NUMBERS_HEIGHT / 2}${textAroundPen(`${fret}`, fontSize)}`)
      .join('');
  const paint = `wood-${useId().replace(/\W/g, '')}`;
  return (
    <Picture {...across(fretMin, fretMax)} height={boardHeight + NUMBERS_HEIGHT}>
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
        strokeWidth={clamp(geometry.fretWidth / 24, 1, 2)}
      />
      <Rect
        testID="nut"
        x={x(0.5) - NUT_WIDTH / 2}
        width={NUT_WIDTH}
        height={boardHeight}
        rx={2}
        fill={colors.nut}
      />
      <Path
        d={opens
          .map((_, i) => [y(i + 1), 0.8 + (2 * i) / (opens.length - 1)])
          .map(([at, gauge]) => `M0 ${at - gauge / 2}h${width}v${gauge}H0z`)
          .join('')}
        fill={colors.stringWire}
      />
      <Path testID="numbers" d={numbers(false)} fill={colors.muted} />
      <Path testID="numbers" d={numbers(true)} fill={colors.text} />
    </Picture>
  );
});
