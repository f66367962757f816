import { bracketsOf } from '@/lib/neck/brackets';
import { NUMBERS_HEIGHT } from '@/lib/neck/geometry';
import type { MarkerAt } from '@/lib/neck/markers';
import type { Position, Spot } from '@/lib/positions/position';
import type { Shape } from '@/lib/shapes/shapes';

import { Bands } from './Brackets';
import { Buttons } from './Buttons';
import { Dots } from './Dots';
import type { Stretch } from './Neck';
import { Picture } from './Picture';

interface Props extends Stretch {
  markerAt: MarkerAt;
  barre?: Shape['barre'];
  /** A name for each pitch class. */
  noteNames: string[];
  /** Each gets a bracket. */
  places: Position[];
  chosen?: Position;
  onPressFret(spot: Spot): void;
  onPressBracket(position: Position): void;
}

/** What a scale lays on the neck: its dots and brackets, and their buttons. */
export function Marks({ geometry, drawn, bracketsHeight, markerAt, barre, places, ...rest }: Props) {
  const spots = geometry.spotsOf(drawn);
  const brackets = bracketsOf(places, geometry, bracketsHeight, rest.chosen);
  const { left, width } = geometry.across(drawn.fretMin, drawn.fretMax);
  const seen = brackets.filter(({ box }) => box.left < left + width && box.left + box.width > left);
  return (
    <>
      <Picture left={left} width={width} height={geometry.boardHeight + NUMBERS_HEIGHT + bracketsHeight}>
        <Dots geometry={geometry} spots={spots} markerAt={markerAt} barre={barre} />
        <Bands brackets={seen} chosen={rest.chosen} />
      </Picture>
      <Buttons {...rest} geometry={geometry} spots={spots} brackets={brackets} />
    </>
  );
}
