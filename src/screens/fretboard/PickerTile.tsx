import { memo } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { Glyph } from '@/components/ui/Glyph';
import { Touch } from '@/components/ui/Touch';
import { Words } from '@/components/ui/Words';
import { inkedStyles } from '@/theme/look';
import { CORNER, GAP, TOUCH } from '@/theme/measures';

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
    <Touch aria-label={`${label}: ${value}`} style={[styles.tile, style]} onPress={onPress}>
      <View style={styles.words}>
        <Words face="tiny" ink="inkSoft" snug>
          {label}
        </Words>
        <Words face="strong" snug>
          {value}
        </Words>
      </View>
      <Glyph name="unfold" ink="inkSoft" size={16} />
    </Touch>
  );
});

const useStyles = inkedStyles((inks) => ({
  tile: {
    height: TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP.hair,
    paddingLeft: GAP.snug,
    paddingRight: GAP.hair,
    borderRadius: CORNER.control,
    borderWidth: 1,
    borderColor: inks.line,
    backgroundColor: inks.panel,
  },
  words: { flexGrow: 1, flexShrink: 1 },
}));
