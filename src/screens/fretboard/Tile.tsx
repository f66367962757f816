import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { AppIcon } from '@/components/ui/AppIcon';
import { AppText } from '@/components/ui/AppText';
import { Tappable } from '@/components/ui/Tappable';
import { themedStyles } from '@/theme/appTheme';
import { CORNER, MIN_TOUCH, SPACE } from '@/theme/sizes';

export interface TileProps {
  /** Leaves out the arrow, where a row is short of room. */
  compact?: boolean;
  style?: StyleProp<ViewStyle>;
}

interface Props extends TileProps {
  label: string;
  value: string;
  /** Shown in place of the label. */
  caption?: string;
  /** Said in place of the value. */
  spoken?: string;
  /** Set after the value. */
  marks?: ReactNode;
  /** The value may take two small lines. The caption is then left out whole, as it is when too long itself. */
  wraps?: boolean;
  onPress: () => void;
}

/** Shows a choice, and opens its picker. */
export function Tile({ label, value, caption, spoken, marks, wraps, compact, style, onPress }: Props) {
  const styles = useStyles();
  const lines = wraps ? 2 : 1;
  return (
    <Tappable
      aria-label={`${label}: ${spoken ?? value}`}
      style={[styles.tile, compact && styles.compact, style]}
      onPress={onPress}
    >
      <View style={[styles.text, wraps && styles.wrapping]}>
        <View style={[styles.value, wraps && styles.whole]}>
          <AppText
            variant={wraps ? 'small' : 'strong'}
            singleLine
            numberOfLines={lines}
            style={styles.shrinks}
          >
            {value}
          </AppText>
          {marks}
        </View>
        <AppText variant="tiny" color="muted" singleLine numberOfLines={lines} style={wraps && styles.whole}>
          {caption ?? label}
        </AppText>
      </View>
      {!compact && <AppIcon name="unfold" color="muted" size={16} />}
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  tile: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingLeft: SPACE.md,
    paddingRight: SPACE.xs,
    borderRadius: CORNER.control,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.panel,
  },
  compact: { paddingLeft: SPACE.sm, paddingRight: SPACE.sm },
  text: { flexGrow: 1, flexShrink: 1, flexDirection: 'column-reverse', justifyContent: 'center' },
  wrapping: { height: MIN_TOUCH - SPACE.sm, flexWrap: 'wrap', overflow: 'hidden' },
  value: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs / 2 },
  whole: { width: '100%' },
  shrinks: { flexShrink: 1 },
}));
