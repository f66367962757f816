import { differenceBy } from 'es-toolkit/array/differenceBy';
import { memoize } from 'es-toolkit/function/memoize';
import { Fragment, memo, useCallback, useMemo, useState } from 'react';
import { View } from 'react-native';

import { NeckPage } from '@/components/NeckPage';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { GroupName } from '@/components/ui/Panel';
import { useAwakeInView } from '@/hooks/useAwakeInView';
import { shapeFor } from '@/lib/shapes/shapes';
import { nearestPlace } from '@/lib/positions/places';
import { tonesIn } from '@/lib/neck/chordOver';
import type { FretRange, Position } from '@/lib/positions/position';
import { harmonise, type Chord } from '@/lib/theory/chords';
import { playedOver } from '@/lib/theory/playedOver';
import type { SpelledScale } from '@/lib/theory/spelling';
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

/** The list's headings and their chords. No chord is listed twice. */
function groupsOf(spelled: SpelledScale): [string, Chord[]][] {
  const { triads, sevenths } = harmonise(spelled);
  const others = differenceBy(playedOver(spelled), [...triads, ...sevenths], ({ id }) => id);
  return Object.entries({ 'Played over': others, Triads: triads, Sevenths: sevenths }).filter(
    ([, chords]) => chords.length > 0,
  );
}

export function ChordsScreen() {
  useAwakeInView();
  const { neckScale, places, position: atHome } = useSetup();
  // The hand starts on the fretboard's position, and changes nothing there. If the setup changes, it keeps its frets.
  const [hand, setHand] = useState<FretRange | undefined>(atHome);
  const position = hand && (places.find((place) => place === hand) ?? nearestPlace(places, hand));
  const groups = useMemo(() => groupsOf(neckScale), [neckScale]);
  const [chosenId, setChosenId] = useState<string>();
  const chosen = groups.flatMap(([, chords]) => chords).find(({ id }) => id === chosenId);
  const shapeOf = useMemo(
    () => memoize((chord: Chord) => shapeFor(chord, neckScale.opens, position)),
    [neckScale, position],
  );
  const shape = chosen && shapeOf(chosen);

  const choose = useCallback(
    (chord: Chord) => {
      playChord(chord, position, position ? undefined : shapeOf(chord)?.spots);
      setChosenId(chord.id);
    },
    [shapeOf, position],
  );
  function move(place?: Position): void {
    stopNotes();
    setHand(place);
  }
  function clear(): void {
    stopNotes();
    setChosenId(undefined);
  }

  return (
    <NeckPage
      title="Chords"
      icon="chords"
      neck={{
        position,
        chord: chosen && {
          chord: chosen,
          shape,
          alone: true,
          arpeggio: tonesIn(chosen, neckScale, position),
        },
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
              <ChordRow key={chord.id} chord={chord} chosen={chord === chosen} onChoose={choose} />
            ))}
          </View>
        </Fragment>
      ))}
    </NeckPage>
  );
}
