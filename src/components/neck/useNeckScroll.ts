import { clamp } from 'es-toolkit/math/clamp';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent, ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { Geometry } from '@/lib/neck/geometry';
import type { FretRange, Spot } from '@/lib/positions/position';

import type { WatchSpot } from './Highlight';

export interface ScrollOptions {
  /** The frets to enlarge and bring into view. */
  focus?: FretRange;
  /** Without a focus, the frets to bring into view. */
  target?: FretRange;
  /** When it changes, the focus or the target is brought into view again. */
  revealKey?: unknown;
  /** It goes to a new focus at once, rather than gliding. */
  jumps?: boolean;
  watchSpot: WatchSpot;
  /** Told which frets are in view. */
  onView?(frets: FretRange): void;
}

const OCTAVE = { fretMin: 0, fretMax: 12 };

/**
 * Scrolls the neck to its focus and follows the playing note. Without a focus, the frets last seen stay in view.
 * An enlarged neck is drawn only where it is in view and where a glide passes, and in a swipe half a screenful
 * either side too, so that the finger seldom outruns the picture.
 */
export function useNeckScroll(geometry: Geometry, viewWidth: number, options: ScrollOptions) {
  const { focus, target, revealKey, jumps, watchSpot, onView } = options;
  const ref = useRef<ScrollView>(null);
  const offset = useRef(0);
  const seen = useRef<FretRange>(OCTAVE);
  const laidOutWidth = useRef(0);
  const smooth = !useReducedMotion();
  const furthest = Math.max(0, geometry.width - viewWidth);

  function offsetFor({ fretMin, fretMax }: FretRange): number {
    const { left, width } = geometry.across(fretMin, fretMax);
    return clamp(left + (width - viewWidth) / 2, 0, furthest);
  }
  function fretsBetween(from: number, to: number): FretRange {
    const ends = [geometry.fretAt(from), geometry.fretAt(to)];
    return { fretMin: Math.min(...ends), fretMax: Math.max(...ends) };
  }
  const fretsAt = (x: number) =>
    fretsBetween(x + geometry.fretWidth / 2, x + viewWidth - geometry.fretWidth / 2);
  const home = focus && offsetFor(focus);

  /** What is drawn: every view that starts within `margin` of `at`. */
  const [area, setArea] = useState({ geometry, home, at: home ?? 0, margin: 0 });
  const isDrawn = (x: number) => home === undefined || Math.abs(x - area.at) <= area.margin + 1;
  if (home !== undefined && (area.geometry !== geometry || area.home !== home)) {
    const isNear = area.geometry === geometry && Math.abs(home - area.home!) < viewWidth;
    const from = isNear ? area.home! : home;
    setArea({ geometry, home, at: (from + home) / 2, margin: Math.abs(from - home) / 2 });
  }
  const reach = home === undefined ? Infinity : area.margin + geometry.fretWidth / 2;
  const drawn = fretsBetween(area.at - reach, area.at + viewWidth + reach);

  function moveTo(x: number): void {
    offset.current = clamp(x, 0, furthest);
    onView?.(fretsAt(offset.current));
  }
  function scrollTo(x: number, animated: boolean): void {
    moveTo(x);
    ref.current?.scrollTo({ x: offset.current, animated });
  }
  const resting = () => home ?? offsetFor(seen.current.fretMax > OCTAVE.fretMax ? seen.current : OCTAVE);

  // A glide across a change of size, or over frets that are not drawn, would show nothing useful.
  const settle = useEffectEvent(() => {
    seen.current = focus ?? target ?? seen.current;
    scrollTo(resting(), smooth && !jumps && !!focus && area.margin > 0 && isDrawn(offset.current));
  });
  useEffect(() => settle(), [home, geometry, revealKey, jumps]);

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
      laidOutWidth.current = width;
      if (width === 0) return;
      const x = resting();
      scrollTo(x, false);
      // Android scrolls before it resizes the content, and stops at the old end.
      requestAnimationFrame(() => scrollTo(x, false));
    },
    onScroll({ nativeEvent: { contentOffset, layoutMeasurement } }: NativeSyntheticEvent<NativeScrollEvent>) {
      if (layoutMeasurement.width === 0 || furthest === 0) return;
      moveTo(contentOffset.x);
      // A neck that has just shrunk is scrolled by the system, and not by the user.
      if (!focus && Math.abs(laidOutWidth.current - geometry.width) <= 1)
        seen.current = fretsAt(offset.current);
      if (!isDrawn(offset.current)) setArea({ geometry, home, at: offset.current, margin: viewWidth / 2 });
    },
  };
  return { drawn, scrolling };
}
