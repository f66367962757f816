/** Looks a chord up in the book. Its shapes lie on the top six strings, and need those that they play a standard interval apart. */
import { minBy } from 'es-toolkit/array/minBy';

import { MOVABLE_SHAPES, OPEN_CHORDS, type BookShape, type Frets } from '@/data/bookShapes';
import { qualityById } from '@/data/chords';
import { LIMITS } from '@/constants/limits';
import { gapsOf, wrap } from '@/lib/numbers';
import type { FretRange } from '@/lib/positions/position';
import type { Chord } from '@/lib/theory/chords';
import { pitchSet } from '@/lib/theory/pitchSet';

const STANDARD = [40, 45, 50, 55, 59, 64];
const UPPER_GAPS = gapsOf(STANDARD.slice(1)).join();

/** The shapes with the root under the first or second finger, which a book moves up from the nut. */
const BARRE_LETTERS = 'EAD';

/** How far the tuning is above standard, if its top five strings have the standard intervals. */
const shiftOf = (opens: number[]) =>
  opens.length >= STANDARD.length && gapsOf(opens.slice(-5)).join() === UPPER_GAPS
    ? opens.at(-1)! - STANDARD.at(-1)!
    : undefined;

/** By its pitches, so that 7alt has the shapes of 7♯5. */
const isShapeOf = ({ pitchClasses }: Chord) => {
  const wanted = pitchSet(pitchClasses, pitchClasses[0]);
  return ({ qualityId }: BookShape) => pitchSet(qualityById(qualityId).intervals) === wanted;
};

const bassRowOf = (frets: Frets) => frets.findIndex((fret) => fret !== null);

/** The chord's movable shapes wherever they lie on the neck, as if string 6 were not dropped. */
function movedShapes(chord: Chord, opens: number[]) {
  const shift = shiftOf(opens);
  if (shift === undefined) return [];
  const steps = wrap(chord.pitchClasses[0] - shift, 12);
  return MOVABLE_SHAPES.filter(isShapeOf(chord))
    .flatMap((shape) =>
      [steps - 12, steps, steps + 12].map((by) => {
        const frets = shape.frets.map((fret) => (fret === null ? null : fret + by));
        const played = frets.filter((fret) => fret !== null);
        return { ...shape, frets, fretMin: Math.min(...played), fretMax: Math.max(...played) };
      }),
    )
    .filter(({ fretMin, fretMax }) => fretMin >= 0 && fretMax <= LIMITS.frets.max);
}

/** The shape on all of the tuning's strings, unless it needs string 6 and that is dropped. */
function onStrings(frets: Frets, opens: number[]): Frets | undefined {
  const extra = opens.length - STANDARD.length;
  const isDropped = opens[extra + 1] - opens[extra] !== STANDARD[1] - STANDARD[0];
  return isDropped && frets[0] !== null ? undefined : [...Array<null>(extra).fill(null), ...frets];
}

const fretsPast = (shape: FretRange, { fretMin, fretMax }: FretRange) =>
  Math.max(0, fretMin - shape.fretMin, shape.fretMax - fretMax);

const shapesAround = (chord: Chord, opens: number[], position: FretRange) =>
  movedShapes(chord, opens).filter((shape) => fretsPast(shape, position) <= shape.leeway);

/** The shape that keeps best to a position's frets. Between equals, one with open strings, and then the more usual. */
export function bookShapeIn(chord: Chord, opens: number[], position: FretRange): Frets | undefined {
  const playable = shapesAround(chord, opens, position).filter(({ frets }) => onStrings(frets, opens));
  const best = minBy(playable, (shape) => fretsPast(shape, position) + (shape.fretMin === 0 ? 0 : 0.5));
  return best && onStrings(best.frets, opens);
}

/** The shape that a CAGED position is named after, with the fret that string 6 has when it is not dropped. */
export const cagedShape = (chord: Chord, opens: number[], position: FretRange & { letter?: string }) =>
  shapesAround(chord, opens, position).find(({ letter }) => letter === position.letter)?.frets;

/** The open chord if there is one, or else the barre chord nearest the nut. */
export function bookShapeNearNut(chord: Chord, opens: number[], lastFret: number): Frets | undefined {
  const shift = shiftOf(opens);
  if (shift === undefined) return undefined;
  const bassOf = (frets: Frets) => STANDARD[bassRowOf(frets)] + shift + frets[bassRowOf(frets)]!;
  const barres = movedShapes(chord, opens).filter(
    ({ letter, fretMax }) => BARRE_LETTERS.includes(letter) && fretMax <= lastFret,
  );
  const best =
    OPEN_CHORDS.filter(isShapeOf(chord)).find(({ frets }) => bassOf(frets) % 12 === chord.pitchClasses[0]) ??
    minBy(barres, ({ frets }) => frets[bassRowOf(frets)]!);
  return best && onStrings(best.frets, opens);
}
