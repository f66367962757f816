/** How far a shape is from one that a chord book would print. The cheapest shape wins. */
import type { Hand, Press } from './hand';
import type { Frets, Voicing } from './voicings';

export const COST = {
  /** More than all the rest together. */
  otherBass: 1000,
  mutedInside: 25,
  /** Each string short of six. */
  unplayedString: 10,
  /** Each string below a guitar's six, where a chord turns muddy. */
  extraString: 25,
  droppedFifth: 9,
  /** The same pitch on neighbouring strings. */
  unison: 20,

  finger: 2,
  barre: 3,
  stretch: 6,
  fourFrets: 10,
  /** For all but an easy chord with open strings, which is what a beginner learns first. */
  notOpenChord: 18,
  /** A stretch is harder where the fingers must also arch over open strings. */
  archedStretch: 7,
  /** Open strings where the hand cannot keep clear of them. */
  awkwardOpens: 36,

  /** Each note that is in a position's frets but is not one of its own. */
  outsidePosition: 1,
  fretFromNut: 3,
};

const GUITAR_STRINGS = 6;
const LAST_OPEN_CHORD_FRET = 4;

/** For what is heard. It is quick to work out, so most voicings are ruled out before they are fingered. */
export const soundCost = ({ bassRow, strings, bassTone, unisons, mutedInside, dropsFifth, frets }: Voicing) =>
  (bassTone > 0 ? COST.otherBass : 0) +
  (mutedInside ? COST.mutedInside : 0) +
  (dropsFifth ? COST.droppedFifth : 0) +
  unisons * COST.unison +
  Math.max(0, GUITAR_STRINGS - strings) * COST.unplayedString +
  Math.max(0, frets.length - GUITAR_STRINGS - bassRow) * COST.extraString;

/** Grows fast with each fret beyond a finger a fret. The second and third fingers part least easily. */
function stretchBetween(a: Press, b: Press): number {
  const extra = Math.max(0, b.fret - a.fret - (b.finger - a.finger));
  return (a.finger === 2 ? 2 * extra : extra) ** 2;
}

const hasOpenBetweenFingers = (frets: Frets, bassRow: number) =>
  frets.some((fret, row) => fret === 0 && row > bassRow && frets.slice(row).some(Boolean));

/** For what the hand has to do. */
export function handCost({ frets, bassRow, mutedInside }: Voicing, { presses, barreTo }: Hand): number {
  if (presses.length === 0) return 0;
  const low = presses[0].fret;
  const high = presses[presses.length - 1].fret;
  const isWide = high - low === 3;
  const hasOpens = frets.includes(0);
  const stretch = presses.reduce((sum, press, i) => (i ? sum + stretchBetween(presses[i - 1], press) : 0), 0);
  // The hand lies as for a barre when the first finger has the bass, as in x10331, which should be x13331.
  const liesFlat = frets[bassRow] === low && (high > low || presses.length === 4);
  const isAwkward =
    hasOpens &&
    (liesFlat || mutedInside || high > LAST_OPEN_CHORD_FRET || (isWide && hasOpenBetweenFingers(frets, bassRow)));
  return (
    presses.length * COST.finger +
    (barreTo === undefined ? 0 : COST.barre) +
    stretch * (COST.stretch + (hasOpens ? COST.archedStretch : 0)) +
    (isWide ? COST.fourFrets : 0) +
    (isWide || !hasOpens ? COST.notOpenChord : 0) +
    (isAwkward ? COST.awkwardOpens : 0)
  );
}
