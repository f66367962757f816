import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Page } from '@/components/Page';
import { Action } from '@/components/ui/Action';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { Choices } from '@/components/ui/Choices';
import { GlyphButton } from '@/components/ui/GlyphButton';
import { Line } from '@/components/ui/Line';
import { LongList } from '@/components/ui/LongList';
import { GroupName, Panel } from '@/components/ui/Panel';
import { instrumentById, INSTRUMENTS } from '@/data/instruments';
import type { Tuning } from '@/data/tunings';
import { useGo } from '@/hooks/useGo';
import { pitchName } from '@/lib/theory/notes';
import { tuningsFor } from '@/lib/tunings';
import { useSetup } from '@/stores/setupStore';
import { chooseTuning, useCustomTunings } from '@/stores/tuningStore';
import { GAP } from '@/theme/measures';

import { DiscardTuningSheet } from './DiscardTuningSheet';

export function InstrumentScreen() {
  const go = useGo();
  const current = useSetup(({ tuning }) => tuning);
  const { instrumentId } = current;
  const custom = useCustomTunings(({ items }) => items);
  const tunings = useMemo(() => tuningsFor(instrumentId, custom), [instrumentId, custom]);
  const [discarding, setDiscarding] = useState<Tuning>();

  const head = (
    <View style={styles.head}>
      <Panel>
        <Choices
          label="Layout"
          options={INSTRUMENTS.map(({ id }) => id)}
          nameOf={(id) => instrumentById(id).name}
          value={instrumentId}
          onChange={(id) =>
            id !== instrumentId && chooseTuning({ instrumentId: id, id: instrumentById(id).defaultTuningId })
          }
        />
      </Panel>
      <Line style={styles.between}>
        <GroupName>{`Tunings for ${current.strings.length} strings`}</GroupName>
        <Action label="New tuning" glyph="add" onPress={() => go.navigate('TuningForm', {})} />
      </Line>
    </View>
  );

  return (
    <Page title="Instrument" glyph="instrument">
      <LongList
        data={tunings}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={head}
        renderItem={({ item }) => (
          <ChoiceRow
            title={item.name}
            detail={item.strings.map(pitchName).join(' ')}
            chosen={item.id === current.id}
            onPress={() => chooseTuning(item)}
          >
            {!item.builtIn && (
              <>
                <GlyphButton
                  glyph="edit"
                  label={`Edit ${item.name}`}
                  onPress={() => go.navigate('TuningForm', { tuningId: item.id })}
                />
                <GlyphButton
                  glyph="discard"
                  label={`Delete ${item.name}`}
                  onPress={() => setDiscarding(item)}
                />
              </>
            )}
          </ChoiceRow>
        )}
      />
      {discarding && <DiscardTuningSheet tuning={discarding} onClose={() => setDiscarding(undefined)} />}
    </Page>
  );
}

const styles = StyleSheet.create({
  head: { gap: GAP.snug, paddingBottom: GAP.snug },
  between: { justifyContent: 'space-between', flexWrap: 'wrap' },
});
