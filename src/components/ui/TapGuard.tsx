/**
 * Stops the second half of a double tap (see tapGuardStore). It fills a window: the app's, or a sheet's.
 *
 * Claiming the touch stops whatever JavaScript handles, even if it landed before the shield was drawn. The
 * shield is for sliders, switches and text fields, which take touches natively. Keys and screen readers'
 * actions go straight to their control.
 */
import type { ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent, type ViewProps } from 'react-native';

import { GUARD_RADIUS, noteTouch, useGuardedSpot } from '@/stores/tapGuardStore';

import { FILL } from './HStack';

const claimIfGuarded = ({ nativeEvent: { pageX, pageY } }: GestureResponderEvent) =>
  noteTouch({ x: pageX, y: pageY });

/** In a browser, a click would take the focus from a field that has just been given it. */
const KEEP_FOCUS = { onMouseDown: (event: Event) => event.preventDefault() } as ViewProps;

function Shield() {
  const { spot } = useGuardedSpot();
  if (!spot) return null;
  const corner = { left: spot.x - GUARD_RADIUS, top: spot.y - GUARD_RADIUS };
  return (
    <View style={styles.layer}>
      <View {...KEEP_FOCUS} testID="tap-shield" collapsable={false} style={[styles.shield, corner]} />
    </View>
  );
}

export const TapGuard = ({ children }: { children: ReactNode }) => (
  <View testID="tap-guard" style={FILL} onStartShouldSetResponderCapture={claimIfGuarded}>
    {children}
    <Shield />
  </View>
);

const styles = StyleSheet.create({
  // Above a sheet's own layer, and clipped, so that a spot at the edge does not make a page scroll.
  layer: { ...StyleSheet.absoluteFill, zIndex: 3, overflow: 'hidden', pointerEvents: 'box-none' },
  shield: { position: 'absolute', width: 2 * GUARD_RADIUS, height: 2 * GUARD_RADIUS },
});
