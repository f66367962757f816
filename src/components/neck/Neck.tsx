import { useMemo } from 'react';
import { ScrollView, View } from 'react-native';

import { fitNeck, neckGeometry, NUMBERS_HEIGHT } from '@/lib/neck/geometry';
import type { Focus } from '@/lib/neck/markings';
import type { Chord } from '@/lib/theory/chords';
import { useSettings } from '@/stores/settingsStore';
import { useSetup } from '@/stores/setupStore';

import { Board } from './Board';
import { Brackets } from './Brackets';
import { Dots } from './Dots';
import { Flip } from './Flip';
import { Frets } from './Frets';
import { Highlight } from './Highlight';
import { OPEN_STRINGS_WIDTH, OpenStrings } from './OpenStrings';
import { useNeckScroll } from './useNeckScroll';
import { useShown } from './useShown';

interface Props {
  /** The room that it may fill. */
  width: number;
  height: number;
  /** Shown in place of the chosen position, and without brackets. */
  focus?: Focus;
  chord?: Chord;
}

/** The current scale on the current tuning: the one neck that every screen shows. */
export function Neck({ width, height, focus, chord }: Props) {
  // The layers watch the scale themselves, so that a change of key redraws only them.
  const tuning = useSetup((setup) => setup.tuning);
  const opens = useSetup(({ neckScale }) => neckScale.opens);
  const withBrackets = useSetup(({ positions }) => !focus && positions.length > 0);
  const shown = useShown(focus);
  const fretCount = useSettings((settings) => settings.fretCount);
  const mirrored = useSettings((settings) => settings.leftHanded);

  const viewWidth = width - OPEN_STRINGS_WIDTH;
  const { fretWidth, rowHeight, bracketsHeight } = fitNeck(
    { width: viewWidth, height },
    opens.length,
    fretCount,
    withBrackets,
  );
  // A position is never clipped: the neck grows to hold it.
  const frets = Math.max(fretCount, shown?.fretMax ?? 0);
  const geometry = useMemo(
    () => neckGeometry({ opens, frets, fretWidth, rowHeight, mirrored }),
    [opens, frets, fretWidth, rowHeight, mirrored],
  );
  const scrolling = useNeckScroll(geometry, viewWidth, shown);

  return (
    <Flip mirrored={mirrored}>
      <OpenStrings tuning={tuning} rowHeight={rowHeight} />
      <ScrollView horizontal showsHorizontalScrollIndicator={false} style={{ flexGrow: 0 }} {...scrolling}>
        <View style={{ width: geometry.width }}>
          <View style={{ height: geometry.boardHeight + NUMBERS_HEIGHT }}>
            <Board geometry={geometry} />
            <Dots geometry={geometry} focus={shown} chord={chord} />
            <Frets geometry={geometry} />
            <Highlight geometry={geometry} />
          </View>
          {withBrackets && <Brackets geometry={geometry} shown={shown} height={bracketsHeight} />}
        </View>
      </ScrollView>
    </Flip>
  );
}
