import { clamp } from 'es-toolkit/math/clamp';
import { useEffect, useEffectEvent, useRef } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent, ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useCue } from '@/hooks/useCue';
import type { Geometry } from '@/lib/neck/geometry';
import type { Focus } from '@/lib/neck/markings';
import { litSpot } from '@/lib/rhythm/score';

/** Props for the neck's scroll view: it goes to the position shown, or the nut, and follows the playing note. */
export function useNeckScroll(geometry: Geometry, viewWidth: number, shown?: Focus) {
  const ref = useRef<ScrollView>(null);
  const offset = useRef(0);
  const contentWidth = useRef(0);
  const smooth = !useReducedMotion();
  const { fretMin = 0, fretMax = 0 } = shown ?? {};

  function scrollTo(x: number, animated: boolean): void {
    offset.current = clamp(x, 0, Math.max(0, geometry.width - viewWidth));
    ref.current?.scrollTo({ x: offset.current, animated });
  }

  function centre(animated: boolean): void {
    const { left, width } = geometry.across(fretMin, fretMax);
    scrollTo(left + (width - viewWidth) / 2, animated);
  }

  const glide = useEffectEvent(() => centre(smooth));
  useEffect(() => glide(), [fretMin, fretMax, geometry]);

  useCue((cue, before) => {
    const spot = litSpot(cue);
    if (!spot || spot === litSpot(before)) return;
    const { left, width } = geometry.across(spot.fret, spot.fret);
    if (left >= offset.current && left + width <= offset.current + viewWidth) return;
    scrollTo(left < offset.current ? left - width / 2 : left + 1.5 * width - viewWidth, smooth);
  });

  return {
    ref,
    scrollEventThrottle: 100,
    // The first scroll has to wait for something to scroll. A browser also reports a screen being hidden and shown.
    onContentSizeChange(width: number) {
      if (width === 0) return;
      if (width === contentWidth.current && !shown) scrollTo(offset.current, false);
      else centre(false);
      contentWidth.current = width;
    },
    onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
      if (nativeEvent.layoutMeasurement.width > 0) offset.current = nativeEvent.contentOffset.x;
    },
  };
}
