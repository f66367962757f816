/**
 * Pentatonic boxes were once counted from the lowest string, and are now counted from string 6, which renumbers
 * them on 7 and 8 strings. A stored box without `positionUpper` has the old number.
 */
import { instrumentById } from '@/data/instruments';

type Stored = Record<string, unknown>;

const BOXES = [1, 2, 3, 4, 5];
const NOTES_PER_STRING = 2;

const isUnmarkedBox = ({ positionSystem, positionIndex, positionUpper }: Stored) =>
  positionSystem === 'penta' && BOXES.includes(positionIndex as number) && positionUpper === undefined;

/** For settings about to be saved, so that their box is never taken for an old one. */
export const markBox = (stored: Stored): Stored =>
  isUnmarkedBox(stored) ? { ...stored, positionUpper: false } : stored;

export function renumberOldBox(stored: Stored): Stored {
  if (!isUnmarkedBox(stored)) return stored;
  const extraStrings = Math.max(0, instrumentById(stored.instrumentId as string).stringCount - 6);
  const index = (stored.positionIndex as number) - 1 + NOTES_PER_STRING * extraStrings;
  return markBox({ ...stored, positionIndex: BOXES[index % BOXES.length] });
}
