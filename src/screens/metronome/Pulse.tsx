/** What a player watches and reaches for: the lights, the count, the tempo, Start and Tap. */
import { StyleSheet, View } from 'react-native';

import { BeatLights } from '@/components/BeatLights';
import { AppButton } from '@/components/ui/AppButton';
import { AppSlider } from '@/components/ui/AppSlider';
import { AppText } from '@/components/ui/AppText';
import { FILL, HStack } from '@/components/ui/HStack';
import { Stepper } from '@/components/ui/Stepper';
import { LIMITS } from '@/constants/limits';
import { usePrepared } from '@/hooks/usePrepared';
import { levelAfter, type BeatLevel } from '@/lib/rhythm/beatLevels';
import { clockText, tempoMarking } from '@/lib/rhythm/tempo';
import { setBeatLevel } from '@/stores/beatLevels';
import { metronomeSwing, metronomeTempo, nextMetronomeScore, toggleMetronome } from '@/stores/metronome';
import { usePlayer } from '@/stores/playerStore';
import { useSettings, type Settings } from '@/stores/settingsStore';
import { MIN_TOUCH, SPACE } from '@/theme/sizes';

import { TapButton } from './TapButton';

const LINE_HEIGHT = SPACE.lg + 2;

/** The number and two lines of text. */
const TEMPO_HEIGHT = MIN_TOUCH + SPACE.xl + 2 * LINE_HEIGHT;

/** The height of everything but the lights and the slider: the tempo and the buttons. */
export const UNDER_LIGHTS = TEMPO_HEIGHT + MIN_TOUCH + 3 * SPACE.xs;

const cycleLevel = (beat: number, level: BeatLevel) => setBeatLevel(beat, levelAfter(level));

const useTempo = () => ({
  label: 'Tempo',
  range: LIMITS.bpm,
  value: metronomeTempo.useShown(),
  onChange: metronomeTempo.set,
});

export const TempoSlider = () => <AppSlider {...useTempo()} />;

function Count() {
  const text = usePlayer(({ cue }) =>
    cue?.kind === 'metronome'
      ? `Bar ${cue.bar + 1} · ${clockText(cue.seconds)}${cue.waiting ? ' · Silent bar' : ''}`
      : '',
  );
  return (
    text !== '' && (
      <AppText variant="small" singleLine>
        {text}
      </AppText>
    )
  );
}

/** What is switched on that makes the clicks other than plain. */
const aidsOn = (settings: Settings) =>
  [
    settings.trainerOn && `Ramp to ${settings.trainerTarget}`,
    metronomeSwing(settings) && `Swing ${settings.swing}%`,
    settings.silenceOn && 'Silent bars',
  ]
    .filter(Boolean)
    .join(' · ');

function Tempo() {
  const tempo = useTempo();
  const rampOn = useSettings(({ trainerOn }) => trainerOn);
  const ramping = usePlayer(({ activity }) => rampOn && activity === 'metronome');
  return (
    <View style={styles.tempo}>
      <Stepper giant changesByItself={ramping} {...tempo}>
        <HStack style={styles.line}>
          <AppText variant="small" color="muted" singleLine>
            {`BPM · ${tempoMarking(tempo.value)}`}
          </AppText>
          <Count />
        </HStack>
        <HStack style={styles.line}>
          <AppText variant="small" color="amber" singleLine>
            {useSettings(aidsOn)}
          </AppText>
        </HStack>
      </Stepper>
    </View>
  );
}

function StartButton() {
  usePrepared('metronome', nextMetronomeScore);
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

export const Pulse = ({ lightsHeight, withSlider }: { lightsHeight: number; withSlider: boolean }) => (
  <View style={styles.pulse}>
    <BeatLights height={lightsHeight} onPress={cycleLevel} />
    <Tempo />
    {withSlider && <TempoSlider />}
    <HStack>
      <StartButton />
      <TapButton />
    </HStack>
  </View>
);

const styles = StyleSheet.create({
  pulse: { gap: SPACE.xs },
  tempo: { minHeight: TEMPO_HEIGHT },
  line: { minHeight: LINE_HEIGHT, justifyContent: 'center', gap: SPACE.md },
});
