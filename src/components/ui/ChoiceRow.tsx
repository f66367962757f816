import type { ReactNode } from 'react';
import { View } from 'react-native';

import { inkedStyles } from '@/theme/look';
import { CORNER, GAP } from '@/theme/measures';

import { Glyph } from './Glyph';
import { FILL } from './Line';
import { Touch } from './Touch';
import { Words } from './Words';

interface Props {
  title: string;
  detail: string;
  /** Set before the title, such as a chord's numeral. */
  badge?: string;
  chosen?: boolean;
  onPress: () => void;
  /** Buttons at the end of the row. */
  children?: ReactNode;
}

/** A row in a list of things to choose from. Without `chosen`, it is a plain button. */
export function ChoiceRow({ title, detail, badge, chosen, onPress, children }: Props) {
  const styles = useStyles();
  return (
    <View style={[styles.row, chosen && styles.chosen]}>
      <Touch
        role={chosen === undefined ? 'button' : 'radio'}
        aria-checked={chosen}
        aria-label={[badge, title, detail].filter(Boolean).join(', ')}
        style={styles.body}
        onPress={onPress}
      >
        {badge !== undefined && (
          <Words face="strong" ink="action" style={styles.badge}>
            {badge}
          </Words>
        )}
        <View style={FILL}>
          <Words face="strong">{title}</Words>
          <Words face="small" ink="inkSoft">
            {detail}
          </Words>
        </View>
        {chosen && <Glyph name="chosen" ink="action" />}
      </Touch>
      {children}
    </View>
  );
}

const useStyles = inkedStyles((inks) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: GAP.tight,
    borderRadius: CORNER.panel,
    borderWidth: 1,
    borderColor: inks.line,
    backgroundColor: inks.panel,
  },
  chosen: { borderColor: inks.action, backgroundColor: inks.actionTint },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP.tight,
    paddingHorizontal: GAP.snug,
    paddingVertical: GAP.tight,
  },
  badge: { minWidth: 2.5 * GAP.wide },
}));
