/** Where a chord's tones are played one at a time. */
import { minBy } from 'es-toolkit/array/minBy';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { range } from 'es-toolkit/math/range';

import { LIMITS } from '@/constants/limits';
import { readDegree, semitonesOf } from '@/data/scales';
import { wrap } from '@/lib/numbers';
import { foldOctaves } from '@/lib/positions/pattern';
import { spotAt, type FretRange, type Spot } from '@/lib/positions/position';
import type { Chord } from '@/lib/theory/chords';

/** Every spot that sounds a pitch, from the lowest string up. */
const spotsOf = (midi: number, opens: number[]) =>
  opens.map((open, row) => spotAt(opens, row, midi - open)).filter(({ fret }) => fret >= 0);

/**
 * Every tone from a position's lowest note to its highest, by rising pitch. A tone of the scale is where the position
 * has it. Any other is on the string that has it nearest, and the first finger reaches back sooner than the fourth on.
 */
export function arpeggioIn(
  { pitchClasses }: Chord,
  opens: number[],
  { cells, fretMin, fretMax }: FretRange & { cells: Spot[] },
): Spot[] {
  const folded = foldOctaves(opens);
  const rowOf = ({ string }: Spot) => opens.length - string;
  const pitches = cells.map((cell) => folded[rowOf(cell)] + cell.fret);
  const reach = ({ fret }: Spot) => Math.max(0, fretMin - fret, fret - fretMax + 0.5);
  const spots = range(Math.min(...pitches), Math.max(...pitches) + 1)
    .filter((pitch) => pitchClasses.includes(pitch % 12))
    .map((pitch) => cells[pitches.indexOf(pitch)] ?? minBy(spotsOf(pitch, folded), reach))
    .map((spot) => spotAt(opens, rowOf(spot), spot.fret));
  return uniqBy(spots, ({ midi }) => midi).sort((a, b) => a.midi - b.midi);
}

/** One octave of the chord and any tone above it, from its root on the lowest string, each as near to that fret as it can be. */
export function closeVoicing({ pitchClasses, degreeNames }: Chord, opens: number[]): Spot[] {
  const rootFret = wrap(pitchClasses[0] - opens[0], 12);
  const reach = ({ fret }: Spot) => Math.abs(fret - rootFret) + (fret > LIMITS.frets.min ? 100 : 0);
  const heights = degreeNames.map((degree) => semitonesOf(degree) + (readDegree(degree).number > 7 ? 12 : 0));
  return [...heights, 12].map((above) => minBy(spotsOf(opens[0] + rootFret + above, opens), reach)!);
}
