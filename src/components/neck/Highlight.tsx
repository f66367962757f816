import { memo } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { useCue } from '@/hooks/useCue';
import type { Geometry } from '@/lib/neck/geometry';
import { litSpot } from '@/lib/rhythm/score';
import { themedStyles } from '@/theme/appTheme';
import { CORNER, SPACE } from '@/theme/sizes';

const POP = 1.25;
const SETTLE_MS = 140;

/** A ring round the note that is sounding. Shared values move it, so a note renders nothing. */
export const Highlight = memo(function Highlight({ geometry }: { geometry: Geometry }) {
  const width = Math.min(geometry.fretWidth, geometry.dotSize + SPACE.xl);
  const height = geometry.dotSize + SPACE.md;
  const place = useSharedValue({ left: 0, top: 0, opacity: 0 });
  const scale = useSharedValue(1);

  useCue((cue, before) => {
    const spot = litSpot(cue);
    if (before && spot === litSpot(before)) return;
    if (!spot) return place.set({ left: 0, top: 0, opacity: 0 });
    place.set({
      left: geometry.x(spot.fret) - width / 2,
      top: geometry.y(spot.string) - height / 2,
      opacity: 1,
    });
    scale.set(withSequence(withTiming(POP, { duration: 0 }), withTiming(1, { duration: SETTLE_MS })));
  }, geometry);

  const moving = useAnimatedStyle(() => {
    const { left, top, opacity } = place.get();
    return { opacity, transform: [{ translateX: left }, { translateY: top }, { scale: scale.get() }] };
  });
  return <Animated.View testID="highlight" style={[useStyles().ring, { width, height }, moving]} />;
});

const useStyles = themedStyles((colors) => ({
  ring: {
    position: 'absolute',
    pointerEvents: 'none',
    borderRadius: CORNER.round,
    borderWidth: SPACE.xs + 1,
    borderColor: colors.glow,
  },
}));
