/** What a player watches and reaches for: the lights, the count, the tempo, Start and Tap. */
import { StyleSheet, View } from 'react-native';

import { AppButton } from '@/components/ui/AppButton';
import { FILL, HStack } from '@/components/ui/HStack';
import { SlidingStepper } from '@/components/ui/SlidingStepper';
import { AppText } from '@/components/ui/AppText';
import { LIMITS } from '@/constants/limits';
import { clockText, tempoMarking } from '@/lib/rhythm/tempo';
import { setTempo, toggleMetronome, useShownTempo } from '@/stores/metronomeStore';
import { usePlayer } from '@/stores/playerStore';
import { useSettings } from '@/stores/settingsStore';
import { SPACE } from '@/theme/sizes';

import { BeatLights } from './BeatLights';
import { TapButton } from './TapButton';

function Count() {
  const text = usePlayer(({ cue }) =>
    cue?.kind !== 'metronome'
      ? undefined
      : `Bar ${cue.bar + 1} · ${clockText(cue.seconds)}${cue.waiting ? ' · Silent bar' : ''}`,
  );
  return (
    <AppText variant="strong" color={text ? 'text' : 'muted'} style={styles.count}>
      {text ?? 'Tap a light: accent, normal or silent'}
    </AppText>
  );
}

function Tempo() {
  const bpm = useShownTempo();
  const trainerOn = useSettings((settings) => settings.trainerOn);
  const training = usePlayer(({ activity }) => trainerOn && activity === 'metronome');
  return (
    <SlidingStepper
      giant
      changesByItself={training}
      label="Tempo"
      caption={`BPM · ${tempoMarking(bpm)}`}
      range={LIMITS.bpm}
      value={bpm}
      onChange={setTempo}
    />
  );
}

function StartButton() {
  const running = usePlayer(({ activity }) => activity === 'metronome');
  return (
    <AppButton
      label={running ? 'Stop' : 'Start'}
      icon={running ? 'stop' : 'play'}
      tone={running ? 'warning' : 'main'}
      style={FILL}
      onPress={toggleMetronome}
    />
  );
}

export const Pulse = ({ lightsHeight }: { lightsHeight: number }) => (
  <View style={styles.pulse}>
    <BeatLights height={lightsHeight} />
    <Count />
    <Tempo />
    <HStack>
      <StartButton />
      <TapButton />
    </HStack>
  </View>
);

const styles = StyleSheet.create({ pulse: { gap: SPACE.xs }, count: { textAlign: 'center' } });
