/** A band under the neck for each position, and a button over it. */
import { Fragment } from 'react';
import { Pressable } from 'react-native';
import { Path } from 'react-native-svg';

import type { Bracket } from '@/lib/neck/brackets';
import { boxAroundPen, pointsAroundPen } from '@/lib/neck/dots';
import type { FretRange, Position } from '@/lib/positions/position';
import { useColors } from '@/theme/appTheme';
import { SPACE, TEXT_STYLES } from '@/theme/sizes';

import { Labels } from './Labels';

const TALLEST_BAND = 32;
/** Points a character, roughly. */
const LETTER_WIDTH = 9;

/** As much as fits. A band that is cut short says which frets it stands for. */
function titleOf({ position: { name, index, fretMin, fretMax }, box, isCut }: Bracket): string {
  const titles = isCut ? [`${name} · ${fretMin}–${fretMax}`, name] : [name];
  return titles.find(({ length }) => length * LETTER_WIDTH < box.width) ?? String(index);
}

function outlineOf({ box, isCut }: Bracket, height: number): string {
  const width = box.width - SPACE.xs;
  return isCut ? pointsAroundPen(width, height) : boxAroundPen(width, height, Math.min(SPACE.sm, height / 2));
}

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
    const labels = alike.map((bracket) => ({
      text: titleOf(bracket),
      x: bracket.box.left + bracket.box.width / 2,
      y: bracket.box.top + bracket.box.height / 2,
    }));
    const outlines = labels.map(({ x, y }, i) => `M${x} ${y}${outlineOf(alike[i], height)}`);
    return (
      <Fragment key={String(isChosen)}>
        <Path d={outlines.join('')} fill={isChosen ? colors.action : colors.actionTint} />
        <Labels labels={labels} size={fontSize} color={isChosen ? colors.onFill : colors.action} />
      </Fragment>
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
