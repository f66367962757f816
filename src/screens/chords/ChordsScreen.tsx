import { memoize } from 'es-toolkit/function/memoize';
import { Fragment, memo, useCallback, useMemo, useState } from 'react';
import { View } from 'react-native';

import { NeckPage } from '@/components/NeckPage';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { GroupName } from '@/components/ui/Panel';
import { useAwakeInView } from '@/hooks/useAwakeInView';
import { shapeIn, shapeNearNut } from '@/lib/shapes/shapes';
import type { Position } from '@/lib/positions/position';
import { harmonise, type Chord } from '@/lib/theory/chords';
import { playChord } from '@/stores/runs';
import { stopNotes } from '@/stores/playerStore';
import { useSetup } from '@/stores/setupStore';

import { ChordBar } from './ChordBar';

const LIST_WIDTH = 264;

interface RowProps {
  chord: Chord;
  chosen: boolean;
  onChoose(chord: Chord): void;
}

const ChordRow = memo(function ChordRow({ chord, chosen, onChoose }: RowProps) {
  return (
    <ChoiceRow
      badge={chord.numeral}
      title={chord.name}
      detail={[chord.tones.join(' '), chord.formula, chord.inversionOf].filter(Boolean).join(' · ')}
      chosen={chosen}
      onPress={() => onChoose(chord)}
    />
  );
});

export function ChordsScreen() {
  useAwakeInView();
  const { neckScale, position: atHome } = useSetup();
  // It starts from the fretboard's position, and changes nothing there.
  const [position, setPosition] = useState(atHome);
  const { triads, sevenths } = useMemo(() => harmonise(neckScale), [neckScale]);
  const [chosen, setChosen] = useState<Chord>();
  const shapeOf = useMemo(() => {
    const { opens } = neckScale;
    return memoize((chord: Chord) =>
      position ? shapeIn(chord, opens, position) : shapeNearNut(chord, opens),
    );
  }, [neckScale, position]);
  const shape = chosen && shapeOf(chosen);

  const choose = useCallback(
    (chord: Chord) => {
      playChord(chord, position, position ? undefined : shapeOf(chord)?.spots);
      setChosen(chord);
    },
    [shapeOf, position],
  );
  function move(place?: Position): void {
    stopNotes();
    setPosition(place);
  }
  function clear(): void {
    stopNotes();
    setChosen(undefined);
  }

  const groups = Object.entries({ Triads: triads, Sevenths: sevenths }).filter(
    ([, chords]) => chords.length > 0,
  );
  return (
    <NeckPage
      title="Chords"
      icon="chords"
      neck={{
        position,
        chord: chosen,
        shape,
        onPressBracket: (place) => move(place === position ? undefined : place),
      }}
      listWidth={LIST_WIDTH}
      bar={<ChordBar chord={chosen} shape={shape} position={position} onMove={move} onClear={clear} />}
    >
      {groups.map(([name, chords]) => (
        <Fragment key={name}>
          <GroupName>{name}</GroupName>
          <View>
            {chords.map((chord) => (
              <ChordRow key={chord.degree} chord={chord} chosen={chord === chosen} onChoose={choose} />
            ))}
          </View>
        </Fragment>
      ))}
    </NeckPage>
  );
}
