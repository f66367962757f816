import { useEffect, useRef, type ReactNode } from 'react';
import { Platform, StyleSheet, View, type GestureResponderEvent, type NativeTouchEvent } from 'react-native';

/** Just long enough for a swipe along the neck to show itself. */
const LANDING_MS = 50;
/** A finger that moves further than this, in points, is swiping. */
const SWIPE = 8;

interface Props {
  /** The finger has landed and stayed. */
  onLand(x: number, y: number): void;
  /** It has lifted where it landed. */
  onLift(x: number, y: number): void;
  children: ReactNode;
}

/** Takes every touch on its parent, and says where. A swipe says nothing. */
export function TouchSurface({ onLand, onLift, children }: Props) {
  const start = useRef<Pick<NativeTouchEvent, 'locationX' | 'locationY' | 'pageX' | 'pageY'>>(undefined);
  const landing = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(landing.current), []);

  function land(): void {
    clearTimeout(landing.current);
    landing.current = undefined;
    if (start.current) onLand(start.current.locationX, start.current.locationY);
  }
  function forget(): void {
    clearTimeout(landing.current);
    start.current = undefined;
  }
  function follow({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
    if (start.current && Math.hypot(pageX - start.current.pageX, pageY - start.current.pageY) > SWIPE)
      forget();
  }
  return (
    <View
      testID="surface"
      style={StyleSheet.absoluteFill}
      onStartShouldSetResponder={() => true}
      onResponderGrant={({ nativeEvent: { locationX, locationY, pageX, pageY } }) => {
        start.current = { locationX, locationY, pageX, pageY };
        landing.current = setTimeout(land, LANDING_MS);
      }}
      onResponderMove={follow}
      onResponderTerminate={forget}
      onResponderRelease={() => {
        if (landing.current) land();
        if (start.current) onLift(start.current.locationX, start.current.locationY);
        forget();
      }}
    >
      {children}
      {/* A phone measures a touch from the view that it hits, so one view covers the rest. A browser measures from the surface. */}
      {Platform.OS !== 'web' && <View testID="cover" collapsable={false} style={StyleSheet.absoluteFill} />}
    </View>
  );
}
