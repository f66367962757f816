import { useEffect, useEffectEvent, useRef } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent, ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useCue } from '@/hooks/useCue';
import type { Geometry } from '@/lib/neck/geometry';
import { confine } from '@/lib/numbers';
import type { Position } from '@/lib/positions/position';

/** Props for the neck's scroll view: it goes to the position shown, or the nut, and follows the playing note. */
export function useNeckScroll(geometry: Geometry, viewWidth: number, shown?: Position) {
  const ref = useRef<ScrollView>(null);
  const offset = useRef(0);
  const smooth = !useReducedMotion();
  const { fretMin = 0, fretMax = 0 } = shown ?? {};

  function scrollTo(x: number, animated: boolean): void {
    offset.current = confine(x, { min: 0, max: Math.max(0, geometry.width - viewWidth) });
    ref.current?.scrollTo({ x: offset.current, animated });
  }

  function centre(animated: boolean): void {
    const { left, width } = geometry.across(fretMin, fretMax);
    scrollTo(left + (width - viewWidth) / 2, animated);
  }

  const glide = useEffectEvent(() => centre(smooth));
  useEffect(() => glide(), [fretMin, fretMax, geometry]);

  useCue((cue, before) => {
    if (!cue?.spot || cue.spot === before?.spot) return;
    const { left, width } = geometry.across(cue.spot.fret, cue.spot.fret);
    if (left >= offset.current && left + width <= offset.current + viewWidth) return;
    scrollTo(left < offset.current ? left - width / 2 : left + 1.5 * width - viewWidth, smooth);
  });

  return {
    ref,
    scrollEventThrottle: 100,
    // The first scroll has to wait until there is something to scroll.
    onContentSizeChange: () => centre(false),
    onScroll: ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) =>
      void (offset.current = nativeEvent.contentOffset.x),
  };
}
