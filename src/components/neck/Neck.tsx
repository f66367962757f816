/** The bare neck, sized and scrolled, with the glow of the playing note. It reads no store. */
import { useMemo, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { StringPitch } from '@/data/tunings';
import { fitNeck, neckGeometry, NUMBERS_HEIGHT, type Geometry } from '@/lib/neck/geometry';
import { fretsIn, type FretRange } from '@/lib/positions/position';
import type { Shape } from '@/lib/shapes/shapes';
import { pitchMidi } from '@/lib/theory/notes';

import { Board } from './Board';
import { Flip } from './Flip';
import { Highlight } from './Highlight';
import { OpenStrings, openStringsWidth } from './OpenStrings';
import { OVERHANG } from './Picture';
import { useNeckScroll, type ScrollOptions } from './useNeckScroll';

/** What a neck tells whatever is laid on it. */
export interface Stretch {
  geometry: Geometry;
  drawn: FretRange;
  bracketsHeight: number;
}

interface Props extends ScrollOptions {
  /** The room that it may fill. */
  width: number;
  height: number;
  /** Lowest string first. */
  strings: StringPitch[];
  fretCount: number;
  mirrored: boolean;
  withBrackets: boolean;
  /** With a focus, how many frets to enlarge to the width of the view. */
  span?: number;
  /** A chord's shape, for the strings that it leaves out. */
  shape?: Shape;
  /** Its marks. They can change without the neck being rendered again. */
  children(stretch: Stretch): ReactNode;
}

export function Neck({
  width,
  height,
  strings,
  fretCount,
  mirrored,
  withBrackets,
  span,
  shape,
  children,
  ...scroll
}: Props) {
  const { focus, watchSpot } = scroll;
  const viewWidth = width - openStringsWidth(shape?.frets);
  const { fretWidth, rowHeight, bracketsHeight } = fitNeck(
    { width: viewWidth, height },
    { strings: strings.length, frets: fretCount, withBrackets, span, reach: focus && fretsIn(focus) },
  );
  // A position is never clipped: the neck grows to hold it.
  const frets = Math.max(fretCount, focus?.fretMax ?? 0);
  const geometry = useMemo(
    () => neckGeometry({ opens: strings.map(pitchMidi), frets, fretWidth, rowHeight, mirrored }),
    [strings, frets, fretWidth, rowHeight, mirrored],
  );
  const { drawn, scrolling } = useNeckScroll(geometry, viewWidth, scroll);
  const size = { width: geometry.width, height: geometry.boardHeight + NUMBERS_HEIGHT + bracketsHeight };
  return (
    <Flip mirrored={mirrored}>
      <OpenStrings strings={strings} held={shape?.frets} rowHeight={rowHeight} />
      <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.scroller} {...scrolling}>
        <View testID="board" style={[styles.board, size]}>
          <Board geometry={geometry} {...drawn} />
          <Highlight geometry={geometry} watchSpot={watchSpot} />
          {children({ geometry, drawn, bracketsHeight })}
        </View>
      </ScrollView>
    </Flip>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginTop: -OVERHANG },
  board: { marginTop: OVERHANG },
});
