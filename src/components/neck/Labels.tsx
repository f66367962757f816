import { memo } from 'react';
import { Text, TSpan } from 'react-native-svg';

interface Label {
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

/** A label that two keys share is not rendered again. */
const Span = memo(function Span({ text, x, y }: Label) {
  return (
    <TSpan x={x} y={y}>
      {text}
    </TSpan>
  );
});

/** Labels of one size and color. As spans of one text, they take half the views on a phone. */
export const Labels = ({ labels, size, color, weight }: Props) => (
  <Text fontSize={size} fontWeight={weight} fill={color}>
    {labels.map(({ text, x, y }) => (
      <Span key={`${x} ${y}`} text={text} x={x} y={y + Math.round(0.35 * size)} />
    ))}
  </Text>
);
