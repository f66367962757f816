import { Text } from 'react-native-svg';

export interface StampsProps {
  text: string;
  /** The middle of each copy's baseline. */
  points: [x: number, y: number][];
}

/** The same text in many places. */
export const Stamps = ({ text, points }: StampsProps) =>
  points.map(([x, y], i) => (
    <Text key={i} x={x} y={y}>
      {text}
    </Text>
  ));
