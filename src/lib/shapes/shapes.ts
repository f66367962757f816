/** Chord shapes in any tuning: the book's where it has one, and otherwise found by search. */
import { minBy } from 'es-toolkit/array/minBy';

import type { Frets } from '@/data/bookShapes';
import { spotAt, type Position, type Spot } from '@/lib/positions/position';
import { dropOf, foldOctaves } from '@/lib/positions/pattern';
import type { Chord } from '@/lib/theory/chords';

import { bookShapeIn, bookShapeNearNut, cagedShape } from './book';
import { cheapestShape } from './cheapest';
import { handFor } from './hand';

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

function shapeOf(chord: Chord, opens: number[], frets: Frets): Shape {
  const { presses, barreTo } = handFor(frets)!;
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

/** `find` is given the strings with their octaves ignored. */
function shapeBy(
  chord: Chord,
  opens: number[],
  find: (folded: number[]) => Frets | undefined,
): Shape | undefined {
  const frets = hasShapes(opens) ? find(foldOctaves(opens)) : undefined;
  return frets && shapeOf(chord, opens, frets);
}

/** A book has no use for a dropped string, so a chord on that string's note is searched for, and rings. */
function fretsNearNut(chord: Chord, opens: number[]): Frets | undefined {
  const ringsLow = dropOf(opens) > 0 && opens[0] % 12 === chord.pitchClasses[0];
  const printed = ringsLow ? undefined : bookShapeNearNut(chord, opens, NEAR_NUT);
  return printed ?? cheapestShape(chord.pitchClasses, opens, { fretMin: 0, fretMax: NEAR_NUT });
}

/** The tonic's shape that gives a CAGED position its letter. With a dropped string, as much of it as a hand can hold. */
function cagedFrets(chord: Chord, opens: number[], position: Position): Frets | undefined {
  const isTonic = chord.degree === 1 && chord.tones.length === 3;
  const usual = isTonic ? cagedShape(chord, opens, position) : undefined;
  if (!usual || usual[0] === null || dropOf(opens) === 0) return usual;
  const allows = (row: number, fret: number) => row === 0 || fret === usual[row];
  return cheapestShape(chord.pitchClasses, opens, { ...position, allows });
}

/** Within a position's frets, or one past them for a book's shape. The open position has the shapes near the nut. */
export const shapeIn = (chord: Chord, opens: number[], position: Position): Shape | undefined =>
  shapeBy(chord, opens, (folded) =>
    position.system === 'open'
      ? fretsNearNut(chord, folded)
      : (cagedFrets(chord, folded, position) ??
        bookShapeIn(chord, folded, position) ??
        cheapestShape(chord.pitchClasses, folded, position)),
  );

/** What a beginner learns first, or a shape further up if the tuning has none near the nut. */
export const shapeNearNut = (chord: Chord, opens: number[]): Shape | undefined =>
  shapeBy(
    chord,
    opens,
    (folded) =>
      fretsNearNut(chord, folded) ??
      cheapestShape(chord.pitchClasses, folded, { fretMin: 0, fretMax: ANYWHERE }),
  );

/** In a position, or with none near the nut. */
export const shapeFor = (chord: Chord, opens: number[], position?: Position): Shape | undefined =>
  position ? shapeIn(chord, opens, position) : shapeNearNut(chord, opens);
