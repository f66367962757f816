import { View } from 'react-native';

import { Glyph } from '@/components/ui/Glyph';
import { Touch } from '@/components/ui/Touch';
import { Words } from '@/components/ui/Words';
import { useShownTempo } from '@/stores/metronome';
import { stopSound, useSound } from '@/stores/soundStore';
import { inkedStyles } from '@/theme/look';
import { CORNER, GAP } from '@/theme/measures';

import { BeatGlow } from './BeatGlow';

/** While the metronome runs behind another screen: its beat, its tempo, and a way to stop it. */
export function RunningMetronome() {
  const styles = useStyles();
  const bpm = useShownTempo();
  if (!useSound(({ activity }) => activity === 'metronome')) return null;
  return (
    <Touch aria-label={`Stop metronome, ${bpm} BPM`} style={styles.control} onPress={stopSound}>
      <View style={styles.light}>
        <BeatGlow style={styles.glow} />
      </View>
      <Words face="strong" snug>
        {bpm}
      </Words>
      <Glyph name="stop" size={18} />
    </Touch>
  );
}

const useStyles = inkedStyles((inks) => ({
  control: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP.hair,
    paddingHorizontal: GAP.tight,
    borderRadius: CORNER.control,
    borderWidth: 1,
    borderColor: inks.mint,
  },
  light: { width: GAP.snug, height: GAP.snug },
  glow: { borderRadius: CORNER.round, backgroundColor: inks.mint },
}));
