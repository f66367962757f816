import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import Svg, { G } from 'react-native-svg';

/** Phones use their system font unasked; a browser would use a serif. */
const FONT = Platform.select({ web: '-apple-system, "Segoe UI", Roboto, Arial, sans-serif' });
const LAYER = { position: 'absolute', pointerEvents: 'none' } as const;

interface Props {
  width: number;
  height: number;
  testID?: string;
  children: ReactNode;
}

/** One layer of the neck's picture. Touches and screen readers go to the targets laid over it. */
export const Canvas = ({ width, height, testID, children }: Props) => (
  <View aria-hidden testID={testID} style={LAYER}>
    <Svg width={width} height={height}>
      <G fontFamily={FONT} fontWeight="700" textAnchor="middle">
        {children}
      </G>
    </Svg>
  </View>
);
