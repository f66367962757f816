import { View } from 'react-native';

import { AppIcon } from '@/components/ui/AppIcon';
import { Tappable } from '@/components/ui/Tappable';
import { AppText } from '@/components/ui/AppText';
import { metronomeTempo } from '@/stores/metronome';
import { stopSound, usePlayer } from '@/stores/playerStore';
import { guardLastTouch } from '@/stores/tapGuardStore';
import { themedStyles } from '@/theme/appTheme';
import { CORNER, SPACE } from '@/theme/sizes';

import { BeatGlow } from './BeatGlow';

function stop(): void {
  // Another button takes its room.
  guardLastTouch();
  stopSound();
}

/** While the metronome runs behind another screen: its beat, its tempo, and a way to stop it. */
export function RunningMetronome() {
  const styles = useStyles();
  const bpm = metronomeTempo.useShown();
  if (!usePlayer(({ activity }) => activity === 'metronome')) return null;
  return (
    <Tappable aria-label={`Stop metronome, ${bpm} BPM`} style={styles.control} onPress={stop}>
      <View style={styles.light}>
        <BeatGlow style={styles.glow} />
      </View>
      <AppText variant="strong" singleLine>
        {bpm}
      </AppText>
      <AppIcon name="stop" size={18} />
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  control: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.sm,
    borderRadius: CORNER.control,
    borderWidth: 1,
    borderColor: colors.mint,
  },
  light: { width: SPACE.md, height: SPACE.md },
  glow: { borderRadius: CORNER.round, backgroundColor: colors.mint },
}));
