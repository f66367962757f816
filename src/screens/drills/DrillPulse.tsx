/** What a player watches and reaches for during a drill: the count, the lights and the tempo. */
import { clamp } from 'es-toolkit/math/clamp';
import { StyleSheet, View } from 'react-native';

import { BeatLights } from '@/components/BeatLights';
import { AppText } from '@/components/ui/AppText';
import { FILL, HStack } from '@/components/ui/HStack';
import { Stepper } from '@/components/ui/Stepper';
import { Toggle } from '@/components/ui/Toggle';
import { LIMITS } from '@/constants/limits';
import { useSafeSize } from '@/hooks/useSafeSize';
import { useSetting } from '@/hooks/useSetting';
import { DRILLS } from '@/lib/practice/drills';
import type { ReadyDrill } from '@/lib/practice/readyDrill';
import { drillTempo } from '@/stores/drillStore';
import { usePlayer } from '@/stores/playerStore';
import { useSettings } from '@/stores/settingsStore';
import { MIN_TOUCH, SPACE } from '@/theme/sizes';

const LIGHTS_SHARE = 0.2;

function Count() {
  const text = usePlayer(({ cue }) => {
    if (cue?.kind !== 'drill' || cue.beatInBar === undefined) return 'Count-in';
    return `${cue.waiting ? 'Count-in' : 'Beat'} ${cue.beatInBar + 1}`;
  });
  return (
    <AppText variant="title" color="mint" singleLine style={FILL}>
      {text}
    </AppText>
  );
}

function Tempo() {
  const target = useSettings(({ drillSpeedsUp, drillTarget }) => (drillSpeedsUp ? drillTarget : 0));
  const pass = usePlayer(({ cue }) => (cue?.kind === 'drill' ? cue.pass : 0));
  const bpm = drillTempo.useShown();
  return (
    <Stepper
      giant
      changesByItself={target > 0}
      label="Tempo"
      range={LIMITS.bpm}
      value={bpm}
      onChange={drillTempo.set}
    >
      <AppText variant="small" color="muted" singleLine style={styles.caption}>
        {`BPM · Pass ${pass + 1}${bpm < target ? ` · Ramp to ${target}` : ''}`}
      </AppText>
    </Stepper>
  );
}

export const PlayNotesToggle = () => <Toggle label="Play the notes" {...useSetting('drillPlaysNotes')} />;

export function DrillPulse({ drill }: { drill: ReadyDrill }) {
  const { height } = useSafeSize();
  return (
    <View style={styles.pulse}>
      <HStack>
        <Count />
        <AppText variant="small" color="muted" singleLine>
          {DRILLS[drill.type].name}
        </AppText>
      </HStack>
      <BeatLights height={clamp(LIGHTS_SHARE * height, MIN_TOUCH, 4 * MIN_TOUCH)} />
      <Tempo />
      <PlayNotesToggle />
    </View>
  );
}

const styles = StyleSheet.create({ pulse: { gap: SPACE.sm }, caption: { textAlign: 'center' } });
