/** Chord shapes, found by search in any tuning. */
import { minBy } from 'es-toolkit/array/minBy';

import { spotAt, type Position, type Spot } from '@/lib/positions/position';
import { dropOf, foldOctaves } from '@/lib/positions/pattern';
import type { Chord } from '@/lib/theory/chords';

import { cheapestShape, type Area } from './cheapest';
import { COST } from './costs';
import type { Frets, Hand } from './hand';

export interface Shape {
  /** With a slash when the bass is not the root. */
  name: string;
  /** Lowest string first, null for an unplayed string. */
  frets: Frets;
  /** Likewise. 0 is an open string. */
  fingers: (number | null)[];
  /** The played strings, lowest first. */
  spots: (Spot & { finger: number })[];
  /** The first finger lying across strings. `fromString` is the thicker one, so the higher number. */
  barre?: { fret: number; fromString: number; toString: number };
  /** Of the played strings, open ones included. */
  fretMin: number;
  fretMax: number;
}

const NEAR_NUT = 6;
/** Past this fret, shapes only repeat an octave higher. */
const ANYWHERE = 15;

function shapeOf(chord: Chord, opens: number[], frets: Frets, { presses, barreTo }: Hand): Shape {
  // A fretted string with no finger of its own is under the barre.
  const fingers = frets.map((fret, row) => fret && (presses.find((press) => press.row === row)?.finger ?? 1));
  const spots = frets.flatMap((fret, row) =>
    fret === null ? [] : [{ ...spotAt(opens, row, fret), finger: fingers[row]! }],
  );
  const bass = minBy(spots, ({ midi }) => midi)!;
  const played = spots.map(({ fret }) => fret);
  return {
    name: chord.namesByBass[chord.pitchClasses.indexOf(bass.midi % 12)],
    frets,
    fingers,
    spots,
    barre:
      barreTo === undefined
        ? undefined
        : {
            fret: presses[0].fret,
            fromString: opens.length - presses[0].row,
            toString: opens.length - barreTo,
          },
    fretMin: Math.min(...played),
    fretMax: Math.max(...played),
  };
}

const E3 = 52;

/** A bass has none: its chords are too low to strum, so they are only arpeggios. */
export const hasShapes = (opens: number[]): boolean => Math.max(...opens) >= E3;

function bestShape(chord: Chord, opens: number[], area: Area): Shape | undefined {
  if (!hasShapes(opens)) return undefined;
  const best = cheapestShape(chord.pitchClasses, foldOctaves(opens), area);
  return best && shapeOf(chord, opens, best.frets, best.hand);
}

/** What a CAGED position would hold if its lowest string were not dropped by `drop` frets. */
function undroppedFrets(chord: Chord, opens: number[], position: Position, drop: number): Frets | undefined {
  const cells = position.cells.map((cell) =>
    cell.string === opens.length ? { ...cell, fret: cell.fret - drop } : cell,
  );
  const frets = cells.map(({ fret }) => Math.max(0, fret));
  const standard = { ...position, cells, fretMin: Math.min(...frets), fretMax: Math.max(...frets) };
  return shapeIn(chord, [opens[0] + drop, ...opens.slice(1)], standard)?.frets;
}

/**
 * The best shape within a position's frets. Between equals, the one on the position's own notes. In a drop tuning's
 * CAGED position, the upper strings keep the frets that they have in standard tuning.
 */
export function shapeIn(chord: Chord, opens: number[], position: Position): Shape | undefined {
  const { fretMin, fretMax, cells, letter } = position;
  const drop = letter ? dropOf(foldOctaves(opens)) : 0;
  const usual = drop > 0 ? undroppedFrets(chord, opens, position, drop) : undefined;
  function costAt(row: number, fret: number): number {
    if (row > 0 && (usual?.[row] ?? fret) !== fret) return COST.outsideCagedShape;
    const isOwn = cells.some((cell) => cell.fret === fret && cell.string === opens.length - row);
    return isOwn ? 0 : COST.outsidePosition;
  }
  return bestShape(chord, opens, { fretMin, fretMax, costAt });
}

/** The easiest shape near the nut, or further up if the tuning has none there. */
export function shapeNearNut(chord: Chord, opens: number[]): Shape | undefined {
  const upTo = (fretMax: number) =>
    bestShape(chord, opens, { fretMin: 0, fretMax, costAt: (_, fret) => fret * COST.fretFromNut });
  return upTo(NEAR_NUT) ?? upTo(ANYWHERE);
}
