import { memo } from 'react';
import { View } from 'react-native';

import { Line } from '@/components/ui/Line';
import { Panel } from '@/components/ui/Panel';
import { Words } from '@/components/ui/Words';
import { engrave, writeFormula } from '@/lib/theory/notes';
import { useSetup } from '@/stores/setupStore';
import { inkedStyles } from '@/theme/look';
import { CORNER, GAP } from '@/theme/measures';

const Note = memo(function Note({ name, isRoot }: { name: string; isRoot: boolean }) {
  const styles = useStyles();
  return (
    <Words face="heading" ink={isRoot ? 'onFill' : 'ink'} style={[styles.note, isRoot && styles.root]}>
      {name}
    </Words>
  );
});

/** The scale's notes and formula, where there is room under the neck. */
export function ScaleCard() {
  const { notes, scale } = useSetup(({ study }) => study);
  const styles = useStyles();
  return (
    <Panel style={styles.card}>
      <Line wraps style={styles.notes}>
        {notes.map((note, i) => (
          <Note key={i} name={engrave(note)} isRoot={i === 0} />
        ))}
      </Line>
      <View>
        <Words face="strong">{writeFormula(scale.degreeNames)}</Words>
        {scale.otherNames.length > 0 && (
          <Words face="small" ink="inkSoft">
            Also called {scale.otherNames.join(', ')}
          </Words>
        )}
      </View>
    </Panel>
  );
}

const useStyles = inkedStyles((inks) => ({
  card: { marginHorizontal: GAP.tight, gap: GAP.tight },
  notes: { gap: GAP.hair },
  note: {
    minWidth: GAP.wide + GAP.snug,
    paddingHorizontal: GAP.hair,
    paddingVertical: GAP.tight,
    textAlign: 'center',
    overflow: 'hidden',
    borderRadius: CORNER.round,
    backgroundColor: inks.raised,
  },
  root: { borderRadius: GAP.hair, backgroundColor: inks.mint },
}));
