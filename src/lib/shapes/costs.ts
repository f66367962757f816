/** How far a shape is from one that a chord book would print. The cheapest shape wins. */
import type { Frets, Hand, Press } from './hand';

export const COST = {
  /** Each of these two is more than all that follow it together. */
  outsideCagedShape: 2000,
  otherBass: 1000,
  mutedInside: 25,
  /** Each string short of six. */
  unplayedString: 10,
  /** Each string below a guitar's six, where a chord turns muddy. */
  extraString: 25,
  droppedFifth: 9,
  /** The same pitch on neighbouring strings. */
  unison: 30,

  finger: 2,
  barre: 3,
  stretch: 6,
  /** By how many frets the highest finger is above the lowest. */
  span: [0, 1, 3, 12],
  /** For all but an easy chord with open strings, which is what a beginner learns first. */
  notOpenChord: 18,
  /** A stretch is harder where the fingers must also arch over open strings. */
  archedStretch: 7,
  /** Open strings where the hand cannot keep clear of them. */
  awkwardOpens: 36,

  /** Each note that is in a position's frets but is not one of its own. */
  outsidePosition: 1,
  /** Each note, for each fret that it is from the nut. */
  fretFromNut: 0.5,
};

/** An easy open chord stays within the first three frets, and no open chord goes past the next. */
const EASY_FRETS = 3;

/** Whether two fingers are further apart than a finger a fret. */
const isStretch = (a: Press, b: Press) => b.fret - a.fret > b.finger - a.finger;

const hasOpenBetweenFingers = (frets: Frets, bassRow: number) =>
  frets.some((fret, row) => fret === 0 && row > bassRow && frets.slice(row).some(Boolean));

/** For what the hand has to do. */
export function handCost(frets: Frets, { presses, barreTo }: Hand, mutedInside: boolean): number {
  if (presses.length === 0) return 0;
  const bassRow = frets.findIndex((fret) => fret !== null);
  const low = presses[0].fret;
  const high = presses[presses.length - 1].fret;
  const isWide = high - low === 3;
  const hasOpens = frets.includes(0);
  const stretches = presses.some((press, i) => i > 0 && isStretch(presses[i - 1], press));
  // The hand lies as for a barre when the first finger has the bass, as in x10331, which should be x13331.
  const liesFlat = frets[bassRow] === low && (high > low || presses.length === 4);
  const isAwkward =
    hasOpens &&
    (liesFlat || mutedInside || high > EASY_FRETS + 1 || (isWide && hasOpenBetweenFingers(frets, bassRow)));
  return (
    presses.length * COST.finger +
    (barreTo === undefined ? 0 : COST.barre) +
    (stretches ? COST.stretch : 0) +
    (stretches && hasOpens ? COST.archedStretch : 0) +
    COST.span[high - low] +
    (hasOpens && high <= EASY_FRETS ? 0 : COST.notOpenChord) +
    (isAwkward ? COST.awkwardOpens : 0)
  );
}
