/** The neck: the board, the ring on the playing note, the dots and the buttons, one over another. It reads no store. */
import { useMemo } from 'react';
import { ScrollView, View } from 'react-native';

import type { StringPitch } from '@/data/tunings';
import { bracketsOf, type Bracket } from '@/lib/neck/brackets';
import { fitNeck, neckGeometry, NUMBERS_HEIGHT } from '@/lib/neck/geometry';
import type { MarkerAt } from '@/lib/neck/markers';
import type { FretRange, Position, Spot } from '@/lib/positions/position';
import type { Shape } from '@/lib/shapes/shapes';
import { pitchMidi } from '@/lib/theory/notes';

import { Board } from './Board';
import { Bands } from './Brackets';
import { Buttons } from './Buttons';
import { Dots } from './Dots';
import { Flip } from './Flip';
import { Highlight } from './Highlight';
import { OpenStrings, openStringsWidth } from './OpenStrings';
import { OVERHANG, Picture } from './Picture';
import { useNeckScroll, type ScrollOptions } from './useNeckScroll';

interface Props extends ScrollOptions {
  /** The room that it may fill. */
  width: number;
  height: number;
  /** Lowest string first. */
  strings: StringPitch[];
  fretCount: number;
  mirrored: boolean;
  markerAt: MarkerAt;
  /** A name for each pitch class. */
  noteNames: string[];
  /** Each gets a bracket. */
  places: Position[];
  chosen?: Position;
  /** A chord's shape, for its barre and the strings that it leaves out. */
  shape?: Shape;
  onPressFret(spot: Spot): void;
  onPressBracket(position: Position): void;
}

const SCROLLER = { flexGrow: 0, marginTop: -OVERHANG };

const fretsIn = ({ fretMin, fretMax }: FretRange) => fretMax - fretMin + 1;

export function Neck(props: Props) {
  const { width, height, strings, fretCount, mirrored, places, chosen, focus, shape } = props;
  const viewWidth = width - openStringsWidth(shape?.frets);
  // Sized for the widest position, so that the neck keeps its scale from one to the next.
  const span = focus && Math.max(...[chosen ?? focus, ...places].map(fretsIn));
  const { fretWidth, rowHeight, bracketsHeight } = fitNeck(
    { width: viewWidth, height },
    {
      strings: strings.length,
      frets: fretCount,
      withBrackets: places.length > 0,
      span,
      reach: focus && fretsIn(focus),
    },
  );
  // A position is never clipped: the neck grows to hold it.
  const frets = Math.max(fretCount, focus?.fretMax ?? 0);
  const geometry = useMemo(
    () => neckGeometry({ opens: strings.map(pitchMidi), frets, fretWidth, rowHeight, mirrored }),
    [strings, frets, fretWidth, rowHeight, mirrored],
  );
  const { drawn, scrolling } = useNeckScroll(geometry, viewWidth, props);
  const spots = geometry.spotsOf(drawn);
  const brackets = bracketsOf(places, geometry, bracketsHeight, chosen);
  const fullHeight = geometry.boardHeight + NUMBERS_HEIGHT + bracketsHeight;
  const picture = geometry.across(drawn.fretMin, drawn.fretMax);
  const isInPicture = ({ box }: Bracket) =>
    box.left < picture.left + picture.width && box.left + box.width > picture.left;

  return (
    <Flip mirrored={mirrored}>
      <OpenStrings strings={strings} held={shape?.frets} rowHeight={rowHeight} />
      <ScrollView horizontal showsHorizontalScrollIndicator={false} style={SCROLLER} {...scrolling}>
        <View testID="board" style={{ width: geometry.width, height: fullHeight, marginTop: OVERHANG }}>
          <Board geometry={geometry} {...drawn} />
          <Highlight geometry={geometry} watchSpot={props.watchSpot} />
          <Picture {...picture} height={fullHeight}>
            <Dots geometry={geometry} spots={spots} markerAt={props.markerAt} barre={shape?.barre} />
            <Bands brackets={brackets.filter(isInPicture)} chosen={chosen} />
          </Picture>
          <Buttons {...props} geometry={geometry} spots={spots} brackets={brackets} />
        </View>
      </ScrollView>
    </Flip>
  );
}
