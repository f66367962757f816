/** Patterns that keep the hand in one place: CAGED, the plain positions of other tunings, and the open position. */
import { range } from 'es-toolkit/math/range';

import { gapsOf, wrap } from '@/lib/numbers';

import { easiestPattern, type PlayablePattern } from './easiestPattern';
import { HAND_FRETS, type Layout } from './position';
import { cheapestRing, type Candidate } from './ring';
import { dropOf, FOURTH, scaleFrets, type Pattern } from './pattern';

const _ = undefined;
/** In frets from the root on string 5: the middle of each pattern, and its chord's roots on strings 6 to 1. */
const CAGED = [
  { middle: -1.5, roots: [_, 0, _, _, -2, _] },
  { middle: 1, roots: [_, 0, _, 2, _, _] },
  { middle: 3.5, roots: [5, _, _, 2, _, 5] },
  { middle: 6, roots: [5, _, 7, _, _, 5] },
  { middle: 8.5, roots: [_, _, 7, _, 10, _] },
];

/** The middle of each plain box, in frets from the root on the lowest string. */
const BOX_MIDDLES = [1, 3.4, 5.8, 8.2, 10.6];

/** Against the effort of playing a pattern: a fifth fret, and each fret between it and where it belongs. */
const COST = { fifthFret: 50, chordStray: 3, straySquared: 12 };

const STRETCHED_HAND = HAND_FRETS + 1;

const rootFretOn = ({ root, opens }: Layout, row: number) => wrap(root - opens[row], 12);

/** A drop tuning plays the pitches that it would play undropped; only the lowest string's frets move. */
function allowingDrop(patternsOf: (layout: Layout) => Pattern[]) {
  return (layout: Layout): Pattern[] => {
    const drop = dropOf(layout.opens);
    const opens = layout.opens.map((open, row) => (row === 0 ? open + drop : open));
    return patternsOf({ ...layout, opens }).map(([lowest, ...upper]) => [
      lowest.map((fret) => fret + drop),
      ...upper,
    ]);
  };
}

/** Standard tuning's intervals, with or without a dropped lowest string. */
export function hasChordShapes(opens: number[]): boolean {
  const [lowestGap, ...upperGaps] = gapsOf(opens);
  return lowestGap >= FOURTH && upperGaps.join() === '5,5,4,5';
}

/** The easiest pattern in each window of four or five frets that holds the chord's roots. */
function aroundChord(layout: Layout, { middle, roots }: (typeof CAGED)[number]): Candidate[] {
  const rootFret = rootFretOn(layout, 1);
  const pins = roots.map((fret) => (fret === undefined ? undefined : rootFret + fret));
  const pinned = pins.filter((fret) => fret !== undefined);
  const candidates = [];
  for (const width of [HAND_FRETS, STRETCHED_HAND]) {
    for (let low = Math.max(...pinned) - width + 1; low <= Math.min(...pinned); low++) {
      const playable = easiestPattern(layout, low, low + width - 1, pins);
      if (!playable) continue;
      const stray = Math.abs(low + (width - 1) / 2 - rootFret - middle);
      const cost = playable.effort + stray * COST.chordStray + (width - HAND_FRETS) * COST.fifthFret;
      candidates.push({ pattern: playable.pattern, fretMin: playable.fretMin, cost });
    }
  }
  return candidates;
}

export const cagedPatterns = allowingDrop((layout) =>
  cheapestRing(CAGED.map((chord) => aroundChord(layout, chord))),
);

/** The easiest pattern with a root that starts on this fret, in the narrowest window that has one. */
function startingOn(layout: Layout, fret: number, widest: number): PlayablePattern | undefined {
  const holdsRoot = (frets: number[], row: number) =>
    frets.some((each) => wrap(each, 12) === rootFretOn(layout, row));
  for (let width = HAND_FRETS; width <= widest; width++) {
    const playable = easiestPattern(layout, fret, fret + width - 1);
    if (playable?.pattern.some(holdsRoot)) return playable.fretMin === fret ? playable : undefined;
  }
  return undefined;
}

/** A pattern near each of `middles`, counted from the root on string `row`; or all that there are, if fewer. */
function spread(layout: Layout, row: number, middles: number[]): Pattern[] {
  const rootFret = rootFretOn(layout, row);
  const widest = Math.max(STRETCHED_HAND, ...gapsOf(layout.opens));
  const first = rootFret + Math.floor(middles[0]) - 2;
  const found = range(first, first + 12).flatMap((fret) => startingOn(layout, fret, widest) ?? []);
  if (found.length < middles.length) return found.map(({ pattern }) => pattern);
  return cheapestRing(
    middles.map((middle) =>
      found.map(({ pattern, effort, fretMin, fretMax }) => {
        const stray = wrap((fretMin + fretMax) / 2 - rootFret - middle + 6, 12) - 6;
        return { pattern, fretMin, cost: effort + stray ** 2 * COST.straySquared };
      }),
    ),
  );
}

/** For six strings without chord shapes: hand positions about where CAGED's would be. */
export const positionPatterns = allowingDrop((layout) =>
  spread(
    layout,
    1,
    CAGED.map(({ middle }) => middle),
  ),
);

export const boxPatterns = allowingDrop((layout) => spread(layout, 0, BOX_MIDDLES));

/** Each string plays up to the pitch of the next open string, and the top one up to fret 4. */
export function openPatterns(layout: Layout): Pattern[] {
  const lastFrets = [...gapsOf(layout.opens).map((gap) => gap - 1), HAND_FRETS];
  return [lastFrets.map((last, row) => scaleFrets(layout, row, 0, last))];
}
