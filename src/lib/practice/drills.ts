/** The seven drills, and the notes of each. They follow the pattern of a position, not its pitches. */
import { clamp } from 'es-toolkit/math/clamp';
import { range } from 'es-toolkit/math/range';

import { LIMITS } from '@/constants/limits';
import type { NeckScale } from '@/lib/neckScale';
import { fingersOf, type FingeredCell } from '@/lib/positions/fingers';
import { HAND_FRETS, spotAt, type Position, type PositionSystem } from '@/lib/positions/position';

export type DrillNote = Omit<FingeredCell, 'degree'>;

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
  summary: string;
  /** As many as put each of its groups on a beat. */
  notesPerBeat: number;
  /** The only system that it can be played in. */
  system?: PositionSystem;
  /** It skips scale notes, which makes no thirds in the chromatic scale. */
  skips?: boolean;
  /** The notes that it uses, from the lowest string up, where those are not the position's. */
  cells?(position: Position, neckScale: NeckScale): DrillNote[];
  /** Played from each note going up, then mirrored from each coming down. 0 is the note itself. */
  figure: number[];
}

/** One finger a fret, so never on an open string. */
function warmUpCells({ fretMin }: Position, { opens }: NeckScale): DrillNote[] {
  const first = clamp(fretMin, 1, LIMITS.frets.max + 1 - HAND_FRETS);
  return opens.flatMap((_, row) =>
    range(HAND_FRETS).map((i) => ({ ...spotAt(opens, row, first + i), finger: i + 1, slide: false })),
  );
}

export const DRILLS: Record<DrillType, Drill> = {
  sequence3: { name: 'Sequence of 3', summary: '123 234 345 …', notesPerBeat: 3, figure: [0, 1, 2] },
  sequence4: { name: 'Sequence of 4', summary: '1234 2345 …', notesPerBeat: 4, figure: [0, 1, 2, 3] },
  thirds: { name: 'Thirds', summary: '13 24 35 …', notesPerBeat: 2, skips: true, figure: [0, 2] },
  triads: { name: 'Triads', summary: '135 246 …', notesPerBeat: 3, skips: true, figure: [0, 2, 4] },
  penta2nps: {
    name: 'Pentatonic run',
    summary: 'Two notes a string',
    notesPerBeat: 2,
    system: 'penta',
    cells: (position, { scale }) =>
      fingersOf({ ...position, cells: position.cells.filter(({ degree }) => degree - 1 !== scale.blueNote) }),
    figure: [0],
  },
  nps3: { name: '3NPS run', summary: 'Three notes a string', notesPerBeat: 3, system: '3nps', figure: [0] },
  chromatic: {
    name: 'Chromatic warm-up',
    summary: 'Four frets a string',
    notesPerBeat: 4,
    cells: warmUpCells,
    figure: [0],
  },
};

/** The cells that a drill uses, and the frets that they take. */
export function drillCells(type: DrillType, position: Position, neckScale: NeckScale) {
  const cells: DrillNote[] = (DRILLS[type].cells ?? fingersOf)(position, neckScale);
  const frets = cells.map(({ fret }) => fret);
  return { cells, fretMin: Math.min(...frets), fretMax: Math.max(...frets) };
}

/** A drill's cells, and its notes in the order played, each a new object. */
export function drillNotes(type: DrillType, position: Position, neckScale: NeckScale) {
  const { figure } = DRILLS[type];
  const { cells, ...frets } = drillCells(type, position, neckScale);
  const along = (notes: DrillNote[]) =>
    notes.slice(Math.max(...figure)).flatMap((_, from) => figure.map((step) => ({ ...notes[from + step] })));
  return { cells, ...frets, spots: [...along(cells), ...along([...cells].reverse())] };
}

/** What to tell the player where the drill's name is not true of the scale. */
export const drillCaveat = (type: DrillType, { notes }: NeckScale): string | undefined =>
  DRILLS[type].skips && notes.length !== 7
    ? `With ${notes.length} notes in the scale, this skips a note each time, which is not always a third.`
    : undefined;
