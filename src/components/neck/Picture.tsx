import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

/** Room above the board for the outline of a dot on string 1. */
export const OVERHANG = 3;

interface Props {
  left: number;
  width: number;
  height: number;
  children: ReactNode;
}

/** One stretch of a layer of the neck. It is no longer than need be, since Android keeps it as a bitmap. */
export const Picture = ({ left, width, height, children }: Props) => (
  <View aria-hidden style={{ position: 'absolute', pointerEvents: 'none', left, top: -OVERHANG }}>
    <Svg
      width={width}
      height={height + OVERHANG}
      viewBox={`${left} ${-OVERHANG} ${width} ${height + OVERHANG}`}
    >
      {children}
    </Svg>
  </View>
);
