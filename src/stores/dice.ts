/** The dice remember their last roll, so that reopening the sheet cannot repeat it either. */
import { rollDice, type Roll } from '@/lib/practice/dice';

import { changeSettings } from './settingsStore';
import { changeScale, useSetup } from './setupStore';

let lastRoll: Roll | undefined;

export function nextRoll(): Roll | undefined {
  lastRoll = rollDice(useSetup.getState().neckScale.opens, lastRoll);
  return lastRoll;
}

export function applyRoll({ drillType, ...scale }: Roll): void {
  changeScale(scale);
  changeSettings({ drillType, drillNotesPerBeat: null });
}
