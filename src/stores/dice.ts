/** The dice keep their roll while the sheet is open, and remember it after, so that reopening cannot repeat it. */
import { rollDice, type Roll } from '@/lib/practice/dice';

import { changeSettings } from './settingsStore';
import { changeScale, useSetup } from './setupStore';

let lastRoll: Roll | undefined;
let isOpen = false;

export function reroll(): Roll | undefined {
  isOpen = true;
  return (lastRoll = rollDice(useSetup.getState().neckScale.opens, lastRoll));
}

/** The same roll until the dice are closed, however often the sheet is built, as when the phone is turned. */
export const openDice = () => (isOpen ? lastRoll : reroll());

export function closeDice(): void {
  isOpen = false;
}

export function applyRoll({ drillType, ...scale }: Roll): void {
  changeScale(scale);
  changeSettings({ drillType, drillNotesPerBeat: null });
}
