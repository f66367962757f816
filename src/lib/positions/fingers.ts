/**
 * Which finger plays each note. Every step from one note to the next has a cost, and the fingering is the
 * cheapest path through the notes, with four fingers to choose from at each.
 */
import { countBy } from 'es-toolkit/array/countBy';
import { minBy } from 'es-toolkit/array/minBy';

import { HAND_FRETS, type Cell, type Position } from './position';

export interface FingeredCell extends Cell {
  /** 0 is an open string, 1 to 4 the index to the little finger. */
  finger: number;
  /** The hand gets here from the note before by shifting along the string. */
  slide: boolean;
}

const FINGERS = [1, 2, 3, 4];

/** How many frets each finger can lie from the index. Between any two fingers it is the difference. */
export const REACH = [NaN, 0, 2, 3, 5];

/** With this many fretted notes on a string, the hand slides rather than stretches. */
const CROWDED = 4;

/** Each outweighs all that follow it. */
const COST = { uncrowdedSlide: 1e9, stretch: 1e7, slide: 1e5, shift: 1e3, innerSlide: 10, weakerFinger: 1 };

/** The cost of going from one finger to another `frets` higher on the same string. */
function alongString(from: number, to: number, frets: number, crowded: boolean): number {
  const extra = frets - (to - from);
  if (to > from) return extra < 0 || frets > REACH[to] - REACH[from] ? Infinity : extra * COST.stretch;
  // The hand slides on the finger that is down, or moves up to start again with the index.
  if (to !== from && to !== 1) return Infinity;
  const inner = to === 2 || to === 3;
  return (crowded ? COST.slide : COST.uncrowdedSlide) + extra * COST.shift + (inner ? COST.innerSlide : 0);
}

const acrossStrings = (from: number, to: number, frets: number) => Math.abs(frets - (to - from)) * COST.shift;

interface Path {
  finger: number;
  cost: number;
  before?: Path;
}

function easiestFingers(fretted: Cell[]): number[] {
  const notesOn = countBy(fretted, ({ string }) => string);
  let paths = FINGERS.map((finger): Path => ({ finger, cost: finger * COST.weakerFinger }));
  for (let i = 1; i < fretted.length; i++) {
    const { string, fret } = fretted[i];
    const frets = fret - fretted[i - 1].fret;
    const step = string === fretted[i - 1].string ? alongString : acrossStrings;
    const crowded = notesOn[string] >= CROWDED;
    const extended: Path[] = [];
    for (let finger = 1; finger <= FINGERS.length; finger++) {
      let least = Infinity;
      let before;
      for (let each = 0; each < paths.length; each++) {
        const cost = paths[each].cost + step(paths[each].finger, finger, frets, crowded);
        if (cost < least) {
          least = cost;
          before = paths[each];
        }
      }
      if (before) extended.push({ finger, cost: least + finger * COST.weakerFinger, before });
    }
    paths = extended;
  }
  const fingers = [];
  for (let path = minBy(paths, ({ cost }) => cost); path; path = path.before) fingers.push(path.finger);
  return fingers.reverse();
}

export function fingersOf({ cells, fretMin, fretMax }: Position): FingeredCell[] {
  const fretted = cells.filter(({ fret }) => fret > 0);
  const indexFret = Math.max(1, fretMin);
  const fingers =
    fretMax < indexFret + HAND_FRETS
      ? fretted.map(({ fret }) => fret - indexFret + 1)
      : easiestFingers(fretted);
  let i = -1;
  return cells.map(({ string, fret, midi, degree }) => {
    if (fret === 0) return { string, fret, midi, degree, finger: 0, slide: false };
    i++;
    const slide = i > 0 && fretted[i - 1].string === string && fingers[i] <= fingers[i - 1];
    return { string, fret, midi, degree, finger: fingers[i], slide };
  });
}
