/** The seven drills: which scales and positions each suits, and its notes. */
import { minBy } from 'es-toolkit/array/minBy';
import { range } from 'es-toolkit/math/range';

import { scaleById } from '@/data/scales';
import type { Focus } from '@/lib/neck/markers';
import { spotAt, type Position, type PositionSystem, type Spot } from '@/lib/positions/position';
import { NO_FIT, positionsFor } from '@/lib/positions/systems';
import type { NeckScale } from '@/lib/neckScale';
import { spellScale } from '@/lib/theory/spelling';

import { upAndDown } from './runs';

export const DRILL_TYPES = [
  'sequence3',
  'sequence4',
  'thirds',
  'triads',
  'penta2nps',
  'nps3',
  'chromatic',
] as const;
export type DrillType = (typeof DRILL_TYPES)[number];

interface Drill {
  name: string;
  pattern: string;
  /** The only system that it can be played in. */
  system?: PositionSystem;
  /** It skips scale notes, which makes no thirds in the chromatic scale. */
  skips?: boolean;
  notes(position: Position, neckScale: NeckScale): Spot[];
}

/** Plays a figure from each note going up, then its mirror image from each note coming down. */
function figure(...steps: number[]): Drill['notes'] {
  const along = (cells: Spot[]) =>
    cells.slice(Math.max(...steps)).flatMap((_, from) => steps.map((step) => cells[from + step]));
  return ({ cells }) => [...along(cells), ...along([...cells].reverse())];
}

export const DRILLS: Record<DrillType, Drill> = {
  sequence3: { name: 'Sequence of 3', pattern: '123 234 345 …', notes: figure(0, 1, 2) },
  sequence4: { name: 'Sequence of 4', pattern: '1234 2345 …', notes: figure(0, 1, 2, 3) },
  thirds: { name: 'Thirds', pattern: '13 24 35 …', skips: true, notes: figure(0, 2) },
  triads: { name: 'Triads', pattern: '135 246 …', skips: true, notes: figure(0, 2, 4) },
  penta2nps: {
    name: 'Pentatonic run',
    pattern: 'Two notes a string',
    system: 'penta',
    notes: ({ cells }, { scale }) => upAndDown(cells.filter(({ degree }) => degree - 1 !== scale.blueNote)),
  },
  nps3: {
    name: '3NPS run',
    pattern: 'Three notes a string',
    system: '3nps',
    notes: ({ cells }) => upAndDown(cells),
  },
  chromatic: {
    name: 'Chromatic warm-up',
    pattern: 'Four frets a string',
    notes: ({ fretMin }, { opens }) =>
      upAndDown(opens.flatMap((_, row) => range(4).map((finger) => spotAt(opens, row, fretMin + finger)))),
  },
};

/** The positions that a drill can be played in, or the reason why there are none. */
export function offerDrill(
  type: DrillType,
  neckScale: NeckScale,
  wanted: PositionSystem | null,
): { positions: Position[]; reason?: string } {
  const { system, skips, notes } = DRILLS[type];
  if (skips && neckScale.notes.length === 12) return { positions: [], reason: 'Not for the chromatic scale' };
  if (system) return neckScale.offers.find((offer) => offer.system === system)!;
  const positions = positionsFor(neckScale.offers, wanted);
  if (positions.length === 0) return { positions, reason: NO_FIT };
  if (positions.some((position) => notes(position, neckScale).length === 0)) {
    return { positions: [], reason: 'Needs more notes than this tuning’s positions have' };
  }
  return { positions };
}

export interface ReadyDrill {
  type: DrillType;
  positions: Position[];
  position: Position;
  /** Its cells are the drill's notes, in the order that they are played. */
  focus: Focus;
}

/**
 * The wanted drill, or the first that suits the scale, in the position nearest to the one chosen on the
 * fretboard. Undefined when the tuning allows none.
 */
export function readyDrill(
  wanted: DrillType,
  neckScale: NeckScale,
  system: PositionSystem | null,
  chosen?: Position,
): ReadyDrill | undefined {
  const type = [wanted, ...DRILL_TYPES].find((each) => !offerDrill(each, neckScale, system).reason);
  if (!type) return undefined;
  const { positions } = offerDrill(type, neckScale, system);
  const position = minBy(positions, (each) =>
    !chosen ? 0 : each === chosen ? -1 : Math.abs(each.fretMin - chosen.fretMin),
  )!;
  const spots = DRILLS[type].notes(position, neckScale);
  const frets = spots.map(({ fret }) => fret);
  const spelled = type === 'chromatic' ? spellScale(neckScale.tonic, scaleById('chromatic')) : undefined;
  const focus = { cells: spots, fretMin: Math.min(...frets), fretMax: Math.max(...frets), spelled };
  return { type, positions, position, focus };
}
