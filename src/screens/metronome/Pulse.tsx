/** What a player watches and reaches for: the lights, the count, the tempo, Start and Tap. */
import { StyleSheet, View } from 'react-native';

import { Action } from '@/components/ui/Action';
import { FILL, Line } from '@/components/ui/Line';
import { SlidingStepper } from '@/components/ui/SlidingStepper';
import { Words } from '@/components/ui/Words';
import { LIMITS } from '@/constants/limits';
import { clockText, tempoMarking } from '@/lib/rhythm/tempo';
import { setTempo, toggleMetronome, useShownTempo } from '@/stores/metronome';
import { useSound } from '@/stores/soundStore';
import { GAP } from '@/theme/measures';

import { BeatLights } from './BeatLights';
import { TapButton } from './TapButton';

function Count() {
  const text = useSound(({ cue }) =>
    cue?.bar === undefined
      ? undefined
      : `Bar ${cue.bar + 1} · ${clockText(cue.seconds)}${cue.waiting ? ' · Silent bar' : ''}`,
  );
  return (
    <Words face="strong" ink={text ? 'ink' : 'inkSoft'} style={styles.count}>
      {text ?? 'Tap a light: accent, normal or silent'}
    </Words>
  );
}

function Tempo() {
  const bpm = useShownTempo();
  const training = useSound(({ cue }) => cue?.tempoEdits !== undefined);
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
  const running = useSound(({ activity }) => activity === 'metronome');
  return (
    <Action
      label={running ? 'Stop' : 'Start'}
      glyph={running ? 'stop' : 'play'}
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
    <Line>
      <StartButton />
      <TapButton />
    </Line>
  </View>
);

const styles = StyleSheet.create({ pulse: { gap: GAP.hair }, count: { textAlign: 'center' } });
