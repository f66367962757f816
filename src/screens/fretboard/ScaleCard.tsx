/** What the scale is: its notes, its facts, and the scales next to it. */
import { StyleSheet, View, type ViewProps } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { describeFormula, describeScale } from '@/lib/theory/describeScale';
import { oneNoteAway, sameNotes, sameRoot } from '@/lib/theory/relatedScales';
import { useSetup } from '@/stores/setupStore';
import { MIN_TOUCH, SPACE } from '@/theme/sizes';

import { ScaleLinks } from './ScaleLinks';
import { ScaleNotes, useNoteLabels } from './ScaleNotes';

const LINKS = { 'Same root': sameRoot, 'Same notes': sameNotes, 'One note away': oneNoteAway };

/** The notes and three lines, so that the neck keeps its size through most changes of scale. */
export const LEAST_FACTS = 104;

interface Props {
  /** Called when a note or a scale has been tapped. */
  onPicked?: () => void;
  /** For the notes and facts, without the links. */
  onFactsLayout?: ViewProps['onLayout'];
}

export function ScaleCard({ onPicked, onFactsLayout }: Props) {
  const neckScale = useSetup((setup) => setup.neckScale);
  const labels = useNoteLabels();
  const facts = describeScale(neckScale);
  return (
    <View style={styles.sections}>
      <View style={[styles.facts, onFactsLayout && styles.steady]} onLayout={onFactsLayout}>
        <ScaleNotes onPicked={onPicked} />
        <View>
          {facts && <AppText variant="strong">{facts}</AppText>}
          <AppText variant="small" color="muted">
            {describeFormula(neckScale.scale, labels)}
          </AppText>
        </View>
      </View>
      {Object.entries(LINKS).map(([title, scalesFor]) => (
        <ScaleLinks key={title} title={title} scales={scalesFor(neckScale)} onPicked={onPicked} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  sections: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.md },
  // Wide enough for seven notes in a row.
  facts: { flexGrow: 1, flexShrink: 1, flexBasis: 7.7 * MIN_TOUCH, gap: SPACE.sm },
  steady: { minHeight: LEAST_FACTS },
});
