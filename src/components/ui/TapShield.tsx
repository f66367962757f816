import { StyleSheet, View } from 'react-native';

import { useScene } from '@/stores/sceneStore';

/** Catches the second half of a double tap, which would land on whatever has just appeared under the finger. */
export const TapShield = () =>
  useScene().justChanged ? (
    <View testID="tap-shield" collapsable={false} style={StyleSheet.absoluteFill} />
  ) : null;
