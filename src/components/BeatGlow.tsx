import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { useCue } from '@/hooks/useCue';

interface Props {
  /** Without one, it glows on every beat. */
  beat?: number;
  style: StyleProp<ViewStyle>;
}

const AFTERGLOW = 0.45;

/** Fills its parent with light on a beat of the audio clock, without rendering. Silent bars stay dark. */
export function BeatGlow({ beat, style }: Props) {
  const glow = useSharedValue(0);
  useCue((cue) => {
    const beating = cue?.kind === 'drill' || (cue?.kind === 'metronome' && !cue.waiting);
    const isMine = beating && (beat ?? cue.beatInBar) === cue.beatInBar;
    glow.set(isMine ? (cue.onBeat ? 1 : AFTERGLOW) : 0);
  });
  const lit = useAnimatedStyle(() => ({ opacity: glow.get() }));
  return <Animated.View testID={`glow-${beat ?? 'any'}`} style={[StyleSheet.absoluteFill, style, lit]} />;
}
