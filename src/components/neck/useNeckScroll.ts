import { clamp } from 'es-toolkit/math/clamp';
import { range } from 'es-toolkit/math/range';
import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent, ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { Geometry } from '@/lib/neck/geometry';
import type { FretRange, Spot } from '@/lib/positions/position';

import type { WatchSpot } from './Highlight';

interface Options {
  geometry: Geometry;
  viewWidth: number;
  watchSpot: WatchSpot;
  focus?: FretRange;
  jumps?: boolean;
}

const NUT = { fretMin: 0, fretMax: 0 };

/**
 * Scrolls the neck to its focus, or the nut, and follows the playing note. Only the frets in view are drawn, and
 * those that a glide passes. A swipe draws half a screenful either side too, so that it seldom outruns the picture.
 */
export function useNeckScroll({ geometry, viewWidth, watchSpot, focus, jumps }: Options) {
  const ref = useRef<ScrollView>(null);
  const offset = useRef(0);
  const contentWidth = useRef(0);
  const smooth = !useReducedMotion();
  const within = (x: number) => clamp(x, 0, Math.max(0, geometry.width - viewWidth));
  // Back on the whole neck, the last frets that were in focus stay in view.
  const [last, setLast] = useState(focus ?? NUT);
  if (focus && focus !== last) setLast(focus);
  const { fretMin, fretMax } = focus ?? last;
  const focused = geometry.across(fretMin, fretMax);
  const home = within(focused.left + (focused.width - viewWidth) / 2);

  /** What is drawn: every view that starts within `margin` of `at`. */
  const [area, setArea] = useState({ geometry, home, at: home, margin: 0 });
  const isDrawn = (x: number) => Math.abs(x - area.at) <= area.margin + 1;
  if (area.geometry !== geometry || area.home !== home) {
    const isNear = area.geometry === geometry && Math.abs(home - area.home) < viewWidth;
    const from = isNear ? area.home : home;
    setArea({ geometry, home, at: (from + home) / 2, margin: Math.abs(from - home) / 2 });
  }
  const drawn = useMemo(() => {
    const reach = viewWidth / 2 + area.margin + geometry.fretWidth;
    return range(geometry.frets + 1).filter(
      (fret) => Math.abs(geometry.x(fret) - area.at - viewWidth / 2) < reach,
    );
  }, [geometry, viewWidth, area.at, area.margin]);

  function scrollTo(x: number, animated: boolean): void {
    offset.current = within(x);
    ref.current?.scrollTo({ x: offset.current, animated });
  }

  // A glide across a change of size, or over frets that are not drawn, would show nothing useful.
  const glide = useEffectEvent(() =>
    scrollTo(home, smooth && !jumps && area.margin > 0 && isDrawn(offset.current)),
  );
  useEffect(() => glide(), [home, geometry]);

  const follow = useEffectEvent((spot: Spot) => {
    const { left, width } = geometry.cell(spot);
    if (left >= offset.current && left + width <= offset.current + viewWidth) return;
    scrollTo(left < offset.current ? left - width / 2 : left + 1.5 * width - viewWidth, smooth);
  });
  useEffect(() => watchSpot((spot) => spot && follow(spot)), [watchSpot]);

  const scrolling = {
    ref,
    scrollEventThrottle: 16,
    // The first scroll has to wait for something to scroll. A browser also reports a screen being hidden and shown.
    onContentSizeChange(width: number) {
      if (width === 0) return;
      const x = width === contentWidth.current && !focus ? offset.current : home;
      scrollTo(x, false);
      // Android scrolls before it resizes the content, and stops at the old end.
      requestAnimationFrame(() => scrollTo(x, false));
      contentWidth.current = width;
    },
    onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
      if (nativeEvent.layoutMeasurement.width === 0) return;
      offset.current = within(nativeEvent.contentOffset.x);
      if (!isDrawn(offset.current)) setArea({ geometry, home, at: offset.current, margin: viewWidth / 2 });
    },
  };
  return { drawn, scrolling };
}
