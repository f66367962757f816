import { Text, TSpan } from 'react-native-svg';

export interface Label {
  text: string;
  /** Its middle. */
  x: number;
  y: number;
}

interface Props {
  labels: Label[];
  size: number;
  color: string;
  weight?: string;
}

/** Labels of one size and color. As spans of one text, they take half the views on a phone. */
export const Labels = ({ labels, size, color, weight }: Props) => (
  <Text fontSize={size} fontWeight={weight} fill={color}>
    {labels.map(({ text, x, y }, i) => (
      <TSpan key={i} x={x} y={y + Math.round(0.35 * size)}>
        {text}
      </TSpan>
    ))}
  </Text>
);
