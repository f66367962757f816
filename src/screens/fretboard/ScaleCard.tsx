import { memo } from 'react';
import { View } from 'react-native';

import { HStack } from '@/components/ui/HStack';
import { Panel } from '@/components/ui/Panel';
import { AppText } from '@/components/ui/AppText';
import { formatNote, writeFormula } from '@/lib/theory/notes';
import { useSetup } from '@/stores/setupStore';
import { themedStyles } from '@/theme/appTheme';
import { CORNER, SPACE } from '@/theme/sizes';

const Note = memo(function Note({ name, isRoot }: { name: string; isRoot: boolean }) {
  const styles = useStyles();
  return (
    <AppText
      variant="heading"
      color={isRoot ? 'onFill' : 'text'}
      style={[styles.note, isRoot && styles.root]}
    >
      {name}
    </AppText>
  );
});

/** The scale's notes and formula, where there is room under the neck. */
export function ScaleCard() {
  const { notes, scale } = useSetup(({ neckScale }) => neckScale);
  const styles = useStyles();
  return (
    <Panel style={styles.card}>
      <HStack wraps style={styles.notes}>
        {notes.map((note, i) => (
          <Note key={i} name={formatNote(note)} isRoot={i === 0} />
        ))}
      </HStack>
      <View>
        <AppText variant="strong">{writeFormula(scale.degreeNames)}</AppText>
        {scale.otherNames.length > 0 && (
          <AppText variant="small" color="muted">
            Also called {scale.otherNames.join(', ')}
          </AppText>
        )}
      </View>
    </Panel>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { marginHorizontal: SPACE.sm, gap: SPACE.sm },
  notes: { gap: SPACE.xs },
  note: {
    minWidth: SPACE.xl + SPACE.md,
    paddingHorizontal: SPACE.xs,
    paddingVertical: SPACE.sm,
    textAlign: 'center',
    overflow: 'hidden',
    borderRadius: CORNER.round,
    backgroundColor: colors.raised,
  },
  root: { borderRadius: SPACE.xs, backgroundColor: colors.mint },
}));
