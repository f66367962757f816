import { upperFirst } from 'es-toolkit/string/upperFirst';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Page } from '@/components/Page';
import { AppText } from '@/components/ui/AppText';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { Field } from '@/components/ui/Field';
import { LongList } from '@/components/ui/LongList';
import { GroupName } from '@/components/ui/Panel';
import { columnStyles } from '@/components/ui/Scroller';
import { LIMITS } from '@/constants/limits';
import { SCALES } from '@/data/scales';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { findScales, type ScaleMatch } from '@/lib/search/findScales';
import { writeFormula } from '@/lib/theory/notes';
import { scaleTitle } from '@/lib/theory/spelling';
import { useSettings } from '@/stores/settingsStore';
import { changeScale } from '@/stores/positionStore';
import { SPACE } from '@/theme/sizes';

/** A scale, or the name of the family that follows. */
type Row = ScaleMatch | string;

const BY_FAMILY = SCALES.flatMap((scale, i): Row[] =>
  scale.family === SCALES[i - 1]?.family ? [{ scale }] : [upperFirst(scale.family), { scale }],
);

const EXAMPLES = 'A blues, G7, 1 b3 4 5 b7';

export function ScalePickerScreen() {
  const navigation = useAppNavigation();
  const currentKey = useSettings((settings) => settings.keyName);
  const currentScaleId = useSettings((settings) => settings.scaleId);
  const [query, setQuery] = useState('');
  const rows = useMemo(() => (query.trim() ? findScales(query) : BY_FAMILY), [query]);
  const isCurrent = (row: Row) =>
    typeof row !== 'string' && row.scale.id === currentScaleId && (row.keyName ?? currentKey) === currentKey;
  const choose = ({ scale, keyName = currentKey }: ScaleMatch) => {
    changeScale({ keyName, scaleId: scale.id });
    navigation.goBack();
  };
  return (
    <Page title="Scales" icon="scales">
      <Field
        label="Search scales"
        caption="Search"
        placeholder={EXAMPLES}
        maxLength={LIMITS.searchLength.max}
        returnKeyType="search"
        autoCapitalize="none"
        value={query}
        onChangeText={setQuery}
        style={[columnStyles.width, styles.search]}
      />
      <LongList
        data={rows}
        // The library opens at the current scale, and results at the best.
        chosenIndex={rows === BY_FAMILY ? rows.findIndex(isCurrent) : 0}
        revealKey={rows}
        getItemType={(row) => typeof row}
        ListEmptyComponent={
          <>
            <AppText variant="strong">No scales match</AppText>
            <AppText color="muted">Try a name, a chord or a formula: {EXAMPLES}</AppText>
          </>
        }
        renderItem={({ item }) =>
          typeof item === 'string' ? (
            <View style={styles.family}>
              <GroupName>{item}</GroupName>
            </View>
          ) : (
            <ChoiceRow {...describe(item)} chosen={isCurrent(item)} onPress={() => choose(item)} />
          )
        }
      />
    </Page>
  );
}

const describe = ({ scale, keyName, otherName, chord }: ScaleMatch) => ({
  title: keyName ? scaleTitle(keyName, scale) : scale.name,
  detail: [
    writeFormula(scale.degreeNames),
    otherName && `also called ${otherName}`,
    chord && `played over ${chord}`,
  ]
    .filter(Boolean)
    .join(' · '),
});

const styles = StyleSheet.create({
  search: {
    paddingHorizontal: SPACE.md,
    paddingBottom: SPACE.xs,
  },
  family: { paddingTop: SPACE.xs, paddingBottom: SPACE.sm },
});
