import { useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Page } from '@/components/Page';
import { AppButton } from '@/components/ui/AppButton';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { Choices } from '@/components/ui/Choices';
import { AppIconButton } from '@/components/ui/AppIconButton';
import { HStack } from '@/components/ui/HStack';
import { LongList } from '@/components/ui/LongList';
import { GroupName, Panel } from '@/components/ui/Panel';
import { UnreadNotice } from '@/components/UnreadNotice';
import { instrumentById, INSTRUMENTS } from '@/data/instruments';
import type { Tuning } from '@/data/tunings';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useRecords } from '@/hooks/useRecords';
import { pitchName } from '@/lib/theory/notes';
import { tuningsFor } from '@/lib/tunings';
import { chooseInstrument, chooseTuning } from '@/stores/instrument';
import { useSetup } from '@/stores/setupStore';
import { tuningRecords, useCustomTunings } from '@/stores/tuningStore';
import { SPACE } from '@/theme/sizes';

import { DeleteTuningSheet } from './DeleteTuningSheet';

export function InstrumentScreen() {
  const navigation = useAppNavigation();
  const current = useSetup(({ tuning }) => tuning);
  const { instrumentId } = current;
  const { items: custom, status } = useRecords(tuningRecords);
  const tunings = useMemo(() => tuningsFor(instrumentId, custom), [instrumentId, custom]);
  const [deleting, setDeleting] = useState<Tuning>();
  // A tuning that the form has just saved is shown on the way back, when the list has its size again.
  const [newestId, setNewestId] = useState(custom.at(-1)?.id);
  useEffect(
    () => navigation.addListener('focus', () => setNewestId(useCustomTunings.getState().items.at(-1)?.id)),
    [navigation],
  );

  const head = (
    <View style={styles.head}>
      <Panel>
        <Choices
          label="Layout"
          options={INSTRUMENTS.map(({ id }) => id)}
          nameOf={(id) => instrumentById(id).name}
          value={instrumentId}
          onChange={chooseInstrument}
        />
      </Panel>
      <HStack style={styles.between}>
        <GroupName>{`Tunings for ${current.strings.length} strings`}</GroupName>
        <AppButton
          label="New tuning"
          icon="add"
          onPress={() => tuningRecords.checkRoom() && navigation.navigate('TuningForm', {})}
        />
      </HStack>
      <UnreadNotice what="tunings" status={status} onRetry={tuningRecords.sync} />
    </View>
  );

  return (
    <Page title="Instrument" icon="instrument">
      <LongList
        data={tunings}
        keyExtractor={({ id }) => id}
        chosenIndex={tunings.indexOf(current)}
        revealKey={newestId}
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
      {deleting && <DeleteTuningSheet tuning={deleting} onClose={() => setDeleting(undefined)} />}
    </Page>
  );
}

const styles = StyleSheet.create({
  head: { gap: SPACE.md, paddingBottom: SPACE.md },
  between: { justifyContent: 'space-between', flexWrap: 'wrap' },
});
