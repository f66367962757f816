import { Fragment, useMemo, useState } from 'react';
import { View } from 'react-native';

import { NeckPage } from '@/components/NeckPage';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { GroupName } from '@/components/ui/Panel';
import { harmonise, type Chord } from '@/lib/theory/chords';
import { playChord } from '@/stores/playbackStore';
import { useSetup } from '@/stores/setupStore';

export function ChordsScreen() {
  const neckScale = useSetup((setup) => setup.neckScale);
  const { triads, sevenths } = useMemo(() => harmonise(neckScale), [neckScale]);
  const [chosen, setChosen] = useState<Chord>();
  const choose = (chord: Chord) => {
    playChord(chord);
    setChosen(chord);
  };
  const groups = Object.entries({ Triads: triads, Sevenths: sevenths }).filter(
    ([, chords]) => chords.length > 0,
  );
  return (
    <NeckPage title="Chords" icon="chords" chord={chosen}>
      {groups.map(([name, chords]) => (
        <Fragment key={name}>
          <GroupName>{name}</GroupName>
          <View>
            {chords.map((chord) => (
              <ChoiceRow
                key={chord.degree}
                badge={chord.numeral}
                title={chord.name}
                detail={`${chord.tones.join(' ')} · ${chord.formula}`}
                chosen={chord === chosen}
                onPress={() => choose(chord)}
              />
            ))}
          </View>
        </Fragment>
      ))}
    </NeckPage>
  );
}
