import type { FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Page } from '@/components/Page';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { Field } from '@/components/ui/Field';
import { LongList } from '@/components/ui/LongList';
import { GroupName } from '@/components/ui/Panel';
import { AppText } from '@/components/ui/AppText';
import type { Scale } from '@/data/scales';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useSetting } from '@/hooks/useSetting';
import { writeFormula } from '@/lib/theory/notes';
import { searchScales } from '@/lib/theory/scaleSearch';
import { MAX_WIDTH, SPACE } from '@/theme/sizes';

/** Each family's name, then its scales. */
const withFamilies = (scales: Scale[]): (Scale | string)[] =>
  scales.flatMap((scale, i) =>
    scale.family === scales[i - 1]?.family
      ? [scale]
      : [scale.family[0].toUpperCase() + scale.family.slice(1), scale],
  );

export function ScalePickerScreen() {
  const navigation = useAppNavigation();
  const scaleId = useSetting('scaleId');
  const [query, setQuery] = useState('');
  const rows = useMemo(() => withFamilies(searchScales(query)), [query]);
  const list = useRef<FlashListRef<Scale | string>>(null);
  const search = (typed: string) => {
    setQuery(typed);
    list.current?.scrollToOffset({ offset: 0, animated: false });
  };
  const choose = ({ id }: Scale) => {
    scaleId.onChange(id);
    navigation.goBack();
  };
  return (
    <Page title="Scales" icon="scales">
      <Field
        label="Search scales"
        returnKeyType="search"
        autoCapitalize="none"
        value={query}
        onChangeText={search}
        style={styles.search}
      />
      <LongList
        data={rows}
        ref={list}
        keyExtractor={(row) => (typeof row === 'string' ? row : row.id)}
        getItemType={(row) => typeof row}
        ListEmptyComponent={<AppText color="muted">No scales match</AppText>}
        renderItem={({ item }) =>
          typeof item === 'string' ? (
            <View style={styles.family}>
              <GroupName>{item}</GroupName>
            </View>
          ) : (
            <ChoiceRow
              title={item.name}
              detail={writeFormula(item.degreeNames)}
              chosen={item.id === scaleId.value}
              onPress={() => choose(item)}
            />
          )
        }
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  search: { width: '100%', maxWidth: MAX_WIDTH, alignSelf: 'center', paddingHorizontal: SPACE.md },
  family: { paddingTop: SPACE.xs, paddingBottom: SPACE.sm },
});
