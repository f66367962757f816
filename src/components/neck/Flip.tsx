import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, type ReactNode } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

const FLIP_MS = 350;

/**
 * Sets its children in a row, the other way round when mirrored. After a change it swings open from edge-on,
 * once the screen is in view; it never passes through a mirror image, which would reverse the text.
 */
export function Flip({ mirrored, children }: { mirrored: boolean; children: ReactNode }) {
  const inView = useIsFocused();
  const seen = useRef(mirrored);
  const opening = useSharedValue(1);
  useEffect(() => {
    if (!inView || seen.current === mirrored) return;
    seen.current = mirrored;
    opening.set(withSequence(withTiming(0.02, { duration: 0 }), withTiming(1, { duration: FLIP_MS })));
  }, [inView, mirrored, opening]);
  const swinging = useAnimatedStyle(() => ({ transform: [{ scaleX: opening.get() }] }));
  return (
    <Animated.View testID="neck" style={[{ flexDirection: mirrored ? 'row-reverse' : 'row' }, swinging]}>
      {children}
    </Animated.View>
  );
}
