/** Which position systems a scale has on a tuning, and why the others are disabled. */
import { LIMITS } from '@/constants/limits';

import { pentatonicShapes, threeNoteShapes } from './countedShapes';
import { boxShapes, cagedShapes } from './handShapes';
import { placeShape, type Layout, type Position, type PositionSystem, type Shape } from './position';

export interface SystemOffer {
  system: PositionSystem;
  /** All of the system's positions, or none. */
  positions: Position[];
  /** Why there are none. */
  reason?: string;
}

export const SYSTEM_NAMES: Record<PositionSystem, string> = {
  penta: 'Pentatonic boxes',
  caged: 'CAGED',
  '3nps': '3NPS',
  box: 'Boxes',
};

export const NO_FIT = `Does not fit this tuning within ${LIMITS.frets.max} frets`;

const disabled = (system: PositionSystem, reason: string): SystemOffer => ({ system, positions: [], reason });

function offer(layout: Layout, system: PositionSystem, shapes: Shape[]): SystemOffer {
  const positions = shapes.map((shape, i) => placeShape(layout, shape, system, i + 1));
  const fits = positions.length > 0 && positions.every(({ fretMax }) => fretMax <= LIMITS.frets.max);
  return fits ? { system, positions } : disabled(system, NO_FIT);
}

/** In order of preference: the first one with positions is the default. */
export function offerSystems(layout: Layout): SystemOffer[] {
  const { scale, opens } = layout;
  const offers = [
    scale.pentatonicBoxes
      ? offer(layout, 'penta', pentatonicShapes(layout))
      : disabled('penta', 'Needs a pentatonic, minor blues or major blues scale'),
    ...(opens.length === 6 ? [offer(layout, 'caged', cagedShapes(layout))] : []),
    scale.intervals.length === 7
      ? offer(layout, '3nps', threeNoteShapes(layout))
      : disabled('3nps', 'Needs a 7-note scale'),
  ];
  if (offers.every(({ reason }) => reason)) offers.push(offer(layout, 'box', boxShapes(layout)));
  return offers;
}

export const cagedLetter = (index: number): string => 'CAGED'[index - 1];

export function positionName({ system, index }: Position): string {
  if (system === 'caged') return `CAGED ${index} (${cagedLetter(index)})`;
  return `${system === '3nps' ? '3NPS' : 'Box'} ${index}`;
}

/** The positions of the wanted system, or of the default one when the wanted one has none. */
export function positionsFor(offers: SystemOffer[], wanted: PositionSystem | null): Position[] {
  const playable = offers.filter(({ reason }) => !reason);
  return (playable.find(({ system }) => system === wanted) ?? playable[0])?.positions ?? [];
}
