/** A band under the neck for each position, and its button. */
import { Fragment } from 'react';
import { Path } from 'react-native-svg';

import type { Bracket } from '@/lib/neck/brackets';
import { textAroundPen, widthOf } from '@/lib/neck/lettering';
import { boxAroundPen, pointsAroundPen } from '@/lib/neck/outlines';
import type { Position } from '@/lib/positions/position';
import { useColors } from '@/theme/appTheme';
import { SPACE, TEXT_STYLES } from '@/theme/sizes';

import { SpokenButton } from './SpokenButton';

const TALLEST_BAND = 32;

/** As much as fits. A band that is cut short says which frets it stands for. */
function titleOf({ position: { name, index, fretMin, fretMax }, box, isCut }: Bracket, size: number): string {
  const titles = isCut ? [`${name} · ${fretMin}–${fretMax}`, name] : [name];
  return titles.find((title) => widthOf(title) * size < box.width - SPACE.md) ?? String(index);
}

function outlineOf({ box, isCut }: Bracket, height: number): string {
  const width = box.width - SPACE.xs;
  return isCut ? pointsAroundPen(width, height) : boxAroundPen(width, height, Math.min(SPACE.sm, height / 2));
}

interface Props {
  brackets: Bracket[];
  chosen?: Position;
}

export function Bands({ brackets, chosen }: Props) {
  const colors = useColors();
  return [false, true].map((isChosen) => {
    const alike = brackets.filter(({ position }) => (position === chosen) === isChosen);
    if (alike.length === 0) return null;
    const height = Math.min(TALLEST_BAND, alike[0].box.height - 2);
    const { fontSize } = height > SPACE.xl ? TEXT_STYLES.strong : TEXT_STYLES.small;
    const pathOf = (draw: (bracket: Bracket) => string) =>
      alike
        .map(
          (each) =>
            `M${each.box.left + each.box.width / 2} ${each.box.top + each.box.height / 2}${draw(each)}`,
        )
        .join('');
    return (
      <Fragment key={String(isChosen)}>
        <Path
          d={pathOf((each) => outlineOf(each, height))}
          fill={isChosen ? colors.action : colors.actionTint}
        />
        <Path
          testID="titles"
          d={pathOf((each) => textAroundPen(titleOf(each, fontSize), fontSize))}
          fill={isChosen ? colors.onFill : colors.action}
        />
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
    <SpokenButton
      key={i}
      label={`${position.name}, frets ${position.fretMin} to ${position.fretMax}`}
      chosen={position === chosen}
      style={{ position: 'absolute', ...box }}
      onPress={() => onPress(position)}
    />
  ));
