import { memo } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { AppIcon } from '@/components/ui/AppIcon';
import { Tappable } from '@/components/ui/Tappable';
import { AppText } from '@/components/ui/AppText';
import { themedStyles } from '@/theme/appTheme';
import { CORNER, SPACE, MIN_TOUCH } from '@/theme/sizes';

interface Props {
  label: string;
  value: string;
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
}

/** Shows a choice, and opens its picker. */
export const PickerTile = memo(function PickerTile({ label, value, style, onPress }: Props) {
  const styles = useStyles();
  return (
    <Tappable aria-label={`${label}: ${value}`} style={[styles.tile, style]} onPress={onPress}>
      <View style={styles.words}>
        <AppText variant="tiny" color="muted" singleLine>
          {label}
        </AppText>
        <AppText variant="strong" singleLine>
          {value}
        </AppText>
      </View>
      <AppIcon name="unfold" color="muted" size={16} />
    </Tappable>
  );
});

const useStyles = themedStyles((colors) => ({
  tile: {
    height: MIN_TOUCH,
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
  words: { flexGrow: 1, flexShrink: 1 },
}));
