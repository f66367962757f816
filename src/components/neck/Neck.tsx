/** The neck, given what to draw: one picture, with a button over each fret and each bracket. */
import { useMemo } from 'react';
import { Platform, ScrollView, View } from 'react-native';
import Svg, { G } from 'react-native-svg';

import type { StringPitch } from '@/data/tunings';
import type { Shape } from '@/lib/shapes/shapes';
import { bracketsOf, type Bracket } from '@/lib/neck/brackets';
import { fitNeck, neckGeometry, NUMBERS_HEIGHT } from '@/lib/neck/geometry';
import type { MarkerAt } from '@/lib/neck/markers';
import type { FretRange, Position, Spot } from '@/lib/positions/position';
import { pitchMidi } from '@/lib/theory/notes';

import { Barre } from './Barre';
import { Board } from './Board';
import { Bands, BracketButtons } from './Brackets';
import { Dots } from './Dots';
import { Flip } from './Flip';
import { Frets } from './Frets';
import { Highlight, type WatchSpot } from './Highlight';
import { OpenStrings, openStringsWidth } from './OpenStrings';
import { useNeckScroll } from './useNeckScroll';

interface Props {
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
  /** The frets to enlarge and bring into view. If it is one of `places`, its bracket is the chosen one. */
  focus?: FretRange;
  /** A chord's shape, for its barre and the strings that it leaves out. */
  shape?: Shape;
  /** It goes to a new focus at once, rather than gliding. */
  jumps?: boolean;
  watchSpot: WatchSpot;
  onPressFret(spot: Spot): void;
  onPressBracket(position: Position): void;
}

/** Phones use their system font unasked; a browser would use a serif. */
const FONT = Platform.select({ web: '-apple-system, "Segoe UI", Roboto, Arial, sans-serif' });

export function Neck(props: Props) {
  const { width, height, strings, fretCount, mirrored, places, focus, shape, watchSpot } = props;
  const viewWidth = width - openStringsWidth(shape?.frets);
  // Sized for the widest position, so that the neck keeps its scale from one to the next.
  const span = focus && Math.max(...[focus, ...places].map(({ fretMin, fretMax }) => fretMax - fretMin + 1));
  const { fretWidth, rowHeight, bracketsHeight } = fitNeck(
    { width: viewWidth, height },
    { strings: strings.length, frets: fretCount, withBrackets: places.length > 0, span },
  );
  // A position is never clipped: the neck grows to hold it.
  const frets = Math.max(fretCount, focus?.fretMax ?? 0);
  const geometry = useMemo(
    () => neckGeometry({ opens: strings.map(pitchMidi), frets, fretWidth, rowHeight, mirrored }),
    [strings, frets, fretWidth, rowHeight, mirrored],
  );
  const { drawn, scrolling } = useNeckScroll({ geometry, viewWidth, watchSpot, focus, jumps: props.jumps });
  const brackets = bracketsOf(places, geometry, bracketsHeight, focus);
  const fullHeight = geometry.boardHeight + NUMBERS_HEIGHT + bracketsHeight;
  // Android draws the picture into a bitmap of its own size.
  const picture = geometry.across(drawn[0], drawn[drawn.length - 1]);
  const isInPicture = ({ box }: Bracket) =>
    box.left < picture.left + picture.width && box.left + box.width > picture.left;

  return (
    <Flip mirrored={mirrored}>
      <OpenStrings strings={strings} held={shape?.frets} rowHeight={rowHeight} />
      <ScrollView horizontal showsHorizontalScrollIndicator={false} style={{ flexGrow: 0 }} {...scrolling}>
        <View testID="board" style={{ width: geometry.width, height: fullHeight }}>
          <View aria-hidden style={{ position: 'absolute', pointerEvents: 'none', left: picture.left }}>
            <Svg
              width={picture.width}
              height={fullHeight}
              viewBox={`${picture.left} 0 ${picture.width} ${fullHeight}`}
            >
              <G fontFamily={FONT} fontWeight="700" textAnchor="middle">
                <Board geometry={geometry} drawn={drawn} />
                {shape?.barre && <Barre geometry={geometry} {...shape.barre} />}
                <Dots geometry={geometry} drawn={drawn} markerAt={props.markerAt} />
                <Bands brackets={brackets.filter(isInPicture)} chosen={focus} />
              </G>
            </Svg>
          </View>
          <Frets geometry={geometry} noteNames={props.noteNames} onPress={props.onPressFret} />
          <BracketButtons brackets={brackets} chosen={focus} onPress={props.onPressBracket} />
          <Highlight geometry={geometry} watchSpot={watchSpot} />
        </View>
      </ScrollView>
    </Flip>
  );
}
