import { useEffect, useMemo, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Page } from '@/components/Page';
import { AppButton } from '@/components/ui/AppButton';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { Choices } from '@/components/ui/Choices';
import { AppIconButton } from '@/components/ui/AppIconButton';
import { LongList } from '@/components/ui/LongList';
import { GroupName, Panel } from '@/components/ui/Panel';
import { columnStyles } from '@/components/ui/Scroller';
import { UnreadNotice } from '@/components/UnreadNotice';
import { instrumentById, INSTRUMENTS } from '@/data/instruments';
import type { Tuning } from '@/data/tunings';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useRecords } from '@/hooks/useRecords';
import { useSafeSize } from '@/hooks/useSafeSize';
import { pitchName } from '@/lib/theory/notes';
import { tuningsFor } from '@/lib/tunings';
import { chooseTuning } from '@/stores/instrument';
import { changeInstrument } from '@/stores/positionStore';
import { useSetup } from '@/stores/setupStore';
import { tuningRecords, useCustomTunings } from '@/stores/tuningStore';
import { MAX_WIDTH, SPACE } from '@/theme/sizes';

import { DeleteTuningSheet } from './DeleteTuningSheet';

export function InstrumentScreen() {
  const navigation = useAppNavigation();
  const current = useSetup(({ tuning }) => tuning);
  const { instrumentId } = current;
  const { items: custom, status } = useRecords(tuningRecords);
  const tunings = useMemo(() => tuningsFor(instrumentId, custom), [instrumentId, custom]);
  const [deleting, setDeleting] = useState<Tuning>();
  // A tuning that the form has just added is chosen, and is shown on the way back.
  const [addedId, setAddedId] = useState<string>();
  useEffect(
    () =>
      useCustomTunings.subscribe(({ items }, before) => {
        if (items.length > before.items.length) setAddedId(items.at(-1)!.id);
      }),
    [],
  );
  const { wide } = useSafeSize();

  return (
    <Page title="Instrument" icon="instrument">
      <View style={[columnStyles.column, wide && styles.sideBySide]}>
        <ScrollView style={wide ? styles.beside : styles.above} contentContainerStyle={styles.controls}>
          <Panel>
            <Choices
              label="Layout"
              options={INSTRUMENTS.map(({ id }) => id)}
              nameOf={(id) => instrumentById(id).name}
              value={instrumentId}
              onChange={changeInstrument}
            />
          </Panel>
          <AppButton
            label="New tuning"
            icon="add"
            onPress={() => tuningRecords.checkRoom() && navigation.navigate('TuningForm', {})}
          />
        </ScrollView>
        <LongList
          data={tunings}
          chosenIndex={tunings.indexOf(current)}
          revealKey={`${instrumentId} ${addedId}`}
          ListHeaderComponent={
            <View style={styles.head}>
              <UnreadNotice what="tunings" status={status} onRetry={tuningRecords.sync} />
              <GroupName>{`Tunings for ${current.strings.length} strings`}</GroupName>
            </View>
          }
          renderItem={({ item }) => (
            <ChoiceRow
              title={item.name}
              detail={item.strings.map(pitchName).join(' ')}
              chosen={item.id === current.id}
              onPress={() => chooseTuning(item)}
            >
              {!item.builtIn && (
                <>
                  <AppIconButton
                    icon="edit"
                    label={`Edit ${item.name}`}
                    onPress={() => navigation.navigate('TuningForm', { tuningId: item.id })}
                  />
                  <AppIconButton
                    icon="delete"
                    label={`Delete ${item.name}`}
                    onPress={() => setDeleting(item)}
                  />
                </>
              )}
            </ChoiceRow>
          )}
        />
      </View>
      {deleting && <DeleteTuningSheet tuning={deleting} onClose={() => setDeleting(undefined)} />}
    </Page>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row', maxWidth: 1.5 * MAX_WIDTH },
  beside: { flexGrow: 0, width: '40%', marginRight: -SPACE.md },
  above: { flexGrow: 0, marginBottom: SPACE.xs, maxHeight: '50%' },
  controls: { padding: SPACE.md, paddingBottom: SPACE.xs, gap: SPACE.md },
  head: { gap: SPACE.md, paddingBottom: SPACE.sm },
});
