import { StyleSheet, View } from 'react-native';

import { Glyph } from '@/components/ui/Glyph';
import { Words } from '@/components/ui/Words';
import { useSound } from '@/stores/soundStore';
import { GAP } from '@/theme/measures';

export function SoundOffHint({ stacked }: { stacked?: boolean }) {
  if (!useSound(({ soundOff }) => soundOff)) return null;
  return (
    <View role="alert" style={[styles.hint, !stacked && styles.inLine]}>
      <Glyph name="soundOff" ink="amber" size={16} />
      <Words face={stacked ? 'tiny' : 'small'} ink="amber" snug>
        Sound is off
      </Words>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { alignItems: 'center' },
  inLine: { flexDirection: 'row', gap: GAP.hair },
});
