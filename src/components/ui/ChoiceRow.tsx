import type { ReactNode } from 'react';
import { View } from 'react-native';

import { themedStyles } from '@/theme/appTheme';
import { CORNER, SPACE } from '@/theme/sizes';

import { AppIcon } from './AppIcon';
import { FILL } from './HStack';
import { Tappable } from './Tappable';
import { AppText } from './AppText';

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
      <Tappable
        role={chosen === undefined ? 'button' : 'radio'}
        aria-checked={chosen}
        aria-label={[badge, title, detail].filter(Boolean).join(', ')}
        style={styles.body}
        onPress={onPress}
      >
        {badge !== undefined && (
          <AppText variant="strong" color="action" style={styles.badge}>
            {badge}
          </AppText>
        )}
        <View style={FILL}>
          <AppText variant="strong" style={styles.title}>
            {title}
          </AppText>
          <AppText variant="small" color="muted">
            {detail}
          </AppText>
        </View>
        {chosen && (
          <View style={styles.tick}>
            <AppIcon name="chosen" color="action" size={SPACE.xl - SPACE.xs} />
          </View>
        )}
      </Tappable>
      {children}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: SPACE.sm,
    borderRadius: CORNER.panel,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.panel,
  },
  chosen: { borderColor: colors.action, backgroundColor: colors.actionTint },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
  },
  // The tick lies beside the title, so that choosing a row never rewraps it.
  title: { paddingRight: SPACE.lg },
  tick: { position: 'absolute', top: SPACE.sm, right: SPACE.sm },
  badge: { minWidth: 2.5 * SPACE.xl },
}));
