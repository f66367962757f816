/** How much worse a shape sounds, and how much harder it is to hold. The search takes the cheapest. */
import type { Hand, Press } from './hand';

export const COST = {
  /** By how many strings sound, up to six. */
  thin: [70, 60, 50, 40, 20, 10, 0],
  /** Each string below a guitar's six, where a chord turns muddy, unless the bass rings open. */
  extraString: 25,
  droppedFifth: 6,
  /** Each string that would ring open as a tone of the chord, and is fretted or left out. */
  lostOpen: 4,
  /** Between neighbouring strings: the same pitch, a semitone, and less than a fourth low down. */
  unison: 12,
  semitone: 12,
  mud: 8,

  /** A muted string is damped by the finger on the string before it: easily by the one on the bass. */
  mutedAfterBass: 3,
  mutedAfterFinger: 20,
  mutedAfterOpen: 45,
  finger: 2,
  barre: 3,
  stretch: 8,
  /** By how many frets the highest finger is above the lowest. */
  span: [0, 1, 3, 12],
  /** Each fret that the hand is above the lowest that it may use. */
  fret: 1.5,
};

/** Below this pitch, A2, thirds blur. */
const MUDDY_BELOW = 45;

/** For the pitches of two neighbouring strings. */
export function clashCost(lower: number, upper: number): number {
  const gap = upper - lower;
  if (gap === 0) return COST.unison;
  if (gap > 4) return 0;
  return (Math.abs(gap) === 1 ? COST.semitone : 0) + (lower < MUDDY_BELOW ? COST.mud : 0);
}

/** For muting the string after one that is played at `fret`. */
export const mutingCost = (fret: number, isBass: boolean): number =>
  fret === 0 ? COST.mutedAfterOpen : isBass ? COST.mutedAfterBass : COST.mutedAfterFinger;

/** Whether two fingers are further apart than a finger a fret. */
const isStretch = (a: Press, b: Press) => b.fret - a.fret > b.finger - a.finger;

export const handCost = ({ presses, barreTo }: Hand): number =>
  presses.length * COST.finger +
  (barreTo === undefined ? 0 : COST.barre) +
  (presses.some((press, i) => i > 0 && isStretch(presses[i - 1], press)) ? COST.stretch : 0);
