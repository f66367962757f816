/** The order in which a position or a chord is played. */
import { minBy } from 'es-toolkit/array/minBy';

import { LIMITS } from '@/constants/limits';
import { wrap } from '@/lib/numbers';
import { spotAt, type Position, type Spot } from '@/lib/positions/position';
import type { Run } from '@/lib/rhythm/noteScores';
import type { NeckScale } from '@/lib/neckScale';
import type { Chord } from '@/lib/theory/chords';

/** Up, then down, without repeating the top note. */
export const upAndDown = <T>(notes: T[]): T[] => [...notes, ...notes.slice(0, -1).reverse()];

export const positionRun = (position: Position): Run => ({ position, spots: upAndDown(position.cells) });

/** One octave of the chord from its root on the lowest string, each tone as near to that fret as it can be. */
function closeVoicing({ root, scale, opens }: NeckScale, chord: Chord): Spot[] {
  const pitchClasses = chord.toneDegrees.map((degree) => root + scale.intervals[degree - 1]);
  const rootFret = wrap(pitchClasses[0] - opens[0], 12);
  return [...pitchClasses.map((pitch) => wrap(pitch - pitchClasses[0], 12)), 12].map((above) => {
    const midi = opens[0] + rootFret + above;
    const spots = opens.map((open, row) => spotAt(opens, row, midi - open)).filter(({ fret }) => fret >= 0);
    return minBy(spots, ({ fret }) => Math.abs(fret - rootFret) + (fret > LIMITS.frets.min ? 100 : 0))!;
  });
}

/** In a position it starts on the lowest root, takes in every tone above and below, and ends where it began. */
export function arpeggio(neckScale: NeckScale, chord: Chord, position?: Position): Run {
  const tones = position?.cells.filter(({ degree }) => chord.toneDegrees.includes(degree)) ?? [];
  if (tones.length === 0) return { spots: upAndDown(closeVoicing(neckScale, chord)) };
  const root = Math.max(
    0,
    tones.findIndex(({ degree }) => degree === chord.degree),
  );
  return { spots: [...upAndDown(tones).slice(root), ...tones.slice(1, root + 1)] };
}
