import { StyleSheet, View } from 'react-native';

import { AppIcon } from '@/components/ui/AppIcon';
import { AppText } from '@/components/ui/AppText';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { usePlayer } from '@/stores/playerStore';
import { SPACE } from '@/theme/sizes';

const HINT = 'Sound is off';

/** Once for the app, since every screen on the stack has a hint of its own. */
export const useSoundOffAnnouncement = () =>
  useAnnouncement(usePlayer(({ soundOff }) => (soundOff ? HINT : undefined)));

export function SoundOffHint({ stacked }: { stacked?: boolean }) {
  if (!usePlayer(({ soundOff }) => soundOff)) return null;
  return (
    <View role="alert" style={[styles.hint, !stacked && styles.inLine]}>
      <AppIcon name="soundOff" color="amber" size={16} />
      <AppText variant={stacked ? 'tiny' : 'small'} color="amber" singleLine>
        {HINT}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { alignItems: 'center' },
  inLine: { flexDirection: 'row', gap: SPACE.xs },
});
