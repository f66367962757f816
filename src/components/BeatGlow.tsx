import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { usePlayer } from '@/stores/playerStore';

interface Props {
  /** Without one, it glows on every beat. */
  beat?: number;
  style: StyleProp<ViewStyle>;
}

const AFTERGLOW = 0.45;

/** Fills its parent with light on a beat of the audio clock; nothing else renders for it. Silent bars stay dark. */
export function BeatGlow({ beat, style }: Props) {
  const opacity = usePlayer(({ cue }) => {
    const beating = cue?.kind === 'drill' || (cue?.kind === 'metronome' && !cue.waiting);
    const isMine = beating && (beat ?? cue.beatInBar) === cue.beatInBar;
    return isMine ? (cue.onBeat ? 1 : AFTERGLOW) : 0;
  });
  return <View testID={`glow-${beat ?? 'any'}`} style={[StyleSheet.absoluteFill, style, { opacity }]} />;
}
