/** The neck with its two arrows: either side of it on a wide screen, and else in a row under it. */
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/shallow';

import { openStringsWidth } from '@/components/neck/OpenStrings';
import { ScaleNeck } from '@/components/ScaleNeck';
import { StepButton } from '@/components/StepButton';
import { FILL, HStack } from '@/components/ui/HStack';
import { FRET_WIDTH } from '@/lib/neck/geometry';
import { waysToGo } from '@/lib/neck/walk';
import { useShownChord } from '@/stores/chord';
import { useSettings } from '@/stores/settingsStore';
import {
  setFretsInView,
  stepPosition,
  stopsOf,
  togglePosition,
  useReveals,
  useShownPosition,
} from '@/stores/positionStore';
import { useSetup } from '@/stores/setupStore';
import { MIN_TOUCH, SPACE, TOOLBAR_HEIGHT } from '@/theme/sizes';

import { useLitNote } from './ScaleNotes';

const COLUMN = MIN_TOUCH + SPACE.md;

interface Props {
  width: number;
  height: number;
  wide: boolean;
  /** Tiles that go with the arrows: over each in its column, or between them in their row. */
  left?: ReactNode;
  right?: ReactNode;
}

export function NeckArea({ width, height, wide, left, right }: Props) {
  const position = useShownPosition();
  const chord = useShownChord((shown) => shown);
  const fretCount = useSettings((settings) => settings.fretCount);
  const between = width - 2 * (COLUMN + SPACE.sm);
  const isCramped = between < openStringsWidth() + (fretCount + 1) * FRET_WIDTH.readable;
  // The whole neck shows every bracket, so it can do without the arrows.
  const hasColumns = wide && (!isCramped || !!position || !!right);
  const ways = useSetup(useShallow((setup) => waysToGo(position ? stopsOf(setup) : setup.places, position)));
  const arrow = (side: 'left' | 'right') => (
    <StepButton side={side} noun="position" {...ways} style={FILL} onStep={stepPosition} />
  );
  const column = (side: 'left' | 'right', tile: ReactNode) =>
    hasColumns && (
      <View style={styles.column}>
        {tile}
        {arrow(side)}
      </View>
    );
  return (
    <>
      <View style={styles.beside}>
        {column('left', left)}
        <View style={FILL}>
          <ScaleNeck
            width={hasColumns ? between : width}
            height={wide ? height : height - TOOLBAR_HEIGHT - SPACE.xs}
            position={position}
            chord={chord}
            litNote={useLitNote()}
            revealKey={useReveals((count) => (position ?? chord?.shape) && count)}
            onView={setFretsInView}
            onPressBracket={togglePosition}
          />
        </View>
        {column('right', right)}
      </View>
      {!wide && (
        <HStack style={styles.row}>
          {arrow('left')}
          {right}
          {arrow('right')}
        </HStack>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  beside: { flexDirection: 'row' },
  column: { width: COLUMN, marginHorizontal: SPACE.xs, gap: SPACE.xs },
  row: { height: TOOLBAR_HEIGHT, alignItems: 'stretch', marginTop: SPACE.xs, paddingHorizontal: SPACE.sm },
});
