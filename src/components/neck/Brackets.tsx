/** A band under the neck for each position, and a button over it. */
import { Pressable } from 'react-native';
import { G, Path, Text } from 'react-native-svg';

import type { Bracket } from '@/lib/neck/brackets';
import { baseline, boxAroundPen } from '@/lib/neck/dots';
import type { FretRange, Position } from '@/lib/positions/position';
import { useColors } from '@/theme/appTheme';
import { SPACE, TEXT_STYLES } from '@/theme/sizes';

const TALLEST_BAND = 32;
/** A narrower band has room for its number alone. */
const NARROWEST_NAMED = 80;

interface Props {
  brackets: Bracket[];
  chosen?: FretRange;
}

export function Bands({ brackets, chosen }: Props) {
  const colors = useColors();
  return [false, true].map((isChosen) => {
    const alike = brackets.filter(({ position }) => (position === chosen) === isChosen);
    if (alike.length === 0) return null;
    const height = Math.min(TALLEST_BAND, alike[0].box.height - 2);
    const { fontSize } = height > SPACE.xl ? TEXT_STYLES.strong : TEXT_STYLES.small;
    const middles = alike.map(({ box }) => [box.left + box.width / 2, box.top + box.height / 2]);
    const outlines = alike.map(
      ({ box }, i) =>
        `M${middles[i].join(' ')}${boxAroundPen(box.width - SPACE.xs, height, Math.min(SPACE.sm, height / 2))}`,
    );
    return (
      <G key={String(isChosen)} fontSize={fontSize} fill={isChosen ? colors.onFill : colors.action}>
        <Path d={outlines.join('')} fill={isChosen ? colors.action : colors.actionTint} />
        {alike.map(({ position, box }, i) => (
          <Text key={i} x={middles[i][0]} y={baseline(middles[i][1], fontSize)}>
            {box.width > NARROWEST_NAMED ? position.name : String(position.index)}
          </Text>
        ))}
      </G>
    );
  });
}

export const BracketButtons = ({
  brackets,
  chosen,
  onPress,
}: Props & { onPress(position: Position): void }) =>
  brackets.map(({ position, box }, i) => (
    <Pressable
      key={i}
      role="button"
      aria-label={`${position.name}, frets ${position.fretMin} to ${position.fretMax}`}
      // Phones read the first, and browsers the second.
      accessibilityState={{ selected: position === chosen }}
      aria-pressed={position === chosen}
      style={{ position: 'absolute', ...box }}
      onPress={() => onPress(position)}
    />
  ));
