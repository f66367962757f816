import { memo, useEffect } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import type { Geometry } from '@/lib/neck/geometry';
import type { Spot } from '@/lib/positions/position';
import { themedStyles } from '@/theme/appTheme';
import { CORNER, SPACE } from '@/theme/sizes';

const POP = 1.25;
const SETTLE_MS = 140;

/** Calls a listener with the note that is sounding, at once and at every change. Returns a function that stops it. */
export type WatchSpot = (listener: (spot?: Spot) => void) => () => void;

/** A glow under the note that is sounding, so that it hides nothing. Shared values move it, so a note renders nothing. */
export const Highlight = memo(function Highlight({
  geometry,
  watchSpot,
}: {
  geometry: Geometry;
  watchSpot: WatchSpot;
}) {
  const width = Math.min(geometry.fretWidth + SPACE.md, 1.25 * geometry.dotSize + SPACE.xl);
  const height = geometry.dotSize + SPACE.lg;
  const at = useSharedValue({ left: 0, top: 0, opacity: 0 });
  const scale = useSharedValue(1);

  useEffect(
    () =>
      watchSpot((spot) => {
        if (!spot) return at.set({ left: 0, top: 0, opacity: 0 });
        at.set({
          left: geometry.x(spot.fret) - width / 2,
          top: geometry.y(spot.string) - height / 2,
          opacity: 1,
        });
        scale.set(withSequence(withTiming(POP, { duration: 0 }), withTiming(1, { duration: SETTLE_MS })));
      }),
    [watchSpot, geometry, width, height, at, scale],
  );

  const moving = useAnimatedStyle(() => {
    const { left, top, opacity } = at.get();
    return { opacity, transform: [{ translateX: left }, { translateY: top }, { scale: scale.get() }] };
  });
  return <Animated.View testID="highlight" style={[useStyles().ring, { width, height }, moving]} />;
});

const useStyles = themedStyles((colors) => ({
  ring: {
    position: 'absolute',
    pointerEvents: 'none',
    borderRadius: CORNER.round,
    backgroundColor: colors.glow,
  },
}));
