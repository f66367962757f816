/** Chord shapes, found by search in any tuning. A shape is a `Grip`, since a position's is a `Shape`. */
import { minBy } from 'es-toolkit/array/minBy';

import { spotAt, type Position, type Spot } from '@/lib/positions/position';
import type { Chord } from '@/lib/theory/chords';

import { COST, handCost, soundCost } from './costs';
import { handFor, type Hand } from './hand';
import { eachVoicing, type Frets } from './voicings';

export interface Grip {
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

type FretRange = Pick<Position, 'fretMin' | 'fretMax'>;

const NEAR_NUT = { fretMin: 0, fretMax: 6 };
/** Holds every shape that the neck has, give or take an octave. */
const ANYWHERE = { fretMin: 0, fretMax: 15 };

function gripOf(chord: Chord, opens: number[], frets: Frets, { presses, barreTo }: Hand): Grip {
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

function bestGrip(chord: Chord, opens: number[], within: FretRange, placeCost: (frets: Frets) => number) {
  let best: { frets: Frets; hand: Hand } | undefined;
  let least = Infinity;
  eachVoicing(chord.pitchClasses, opens, within, (voicing) => {
    const sound = soundCost(voicing);
    const hand = sound < least && handFor(voicing.frets);
    if (!hand) return;
    const cost = sound + handCost(voicing, hand) + placeCost(voicing.frets);
    if (cost >= least) return;
    least = cost;
    best = { frets: [...voicing.frets], hand };
  });
  return best && gripOf(chord, opens, best.frets, best.hand);
}

/** The best shape within a position's frets. Between equals, the one on the position's own notes. */
export function gripIn(
  chord: Chord,
  opens: number[],
  position: FretRange & { cells: Spot[] },
): Grip | undefined {
  const own = opens.map((): number[] => []);
  for (const { string, fret } of position.cells) own[opens.length - string].push(fret);
  const outside = (frets: Frets) => frets.filter((fret, row) => fret !== null && !own[row].includes(fret));
  return bestGrip(chord, opens, position, (frets) => outside(frets).length * COST.outsidePosition);
}

/** The easiest shape near the nut, or further up if the tuning has none there. */
export function gripNearNut(chord: Chord, opens: number[]): Grip | undefined {
  const distance = (frets: Frets) => Math.max(...frets.map(Number)) * COST.fretFromNut;
  return bestGrip(chord, opens, NEAR_NUT, distance) ?? bestGrip(chord, opens, ANYWHERE, distance);
}
