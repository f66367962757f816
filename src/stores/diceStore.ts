/** The dice remember their last roll, so that reopening the sheet cannot repeat it either. */
import { rollDice, type Roll } from '@/lib/practice/dice';

import { changeSettings, useSettings } from './settingsStore';
import { useSetup } from './setupStore';

let lastRoll: Roll | undefined;

export function nextRoll(): Roll | undefined {
  lastRoll = rollDice(useSetup.getState().neckScale.opens, useSettings.getState().positionSystem, lastRoll);
  return lastRoll;
}

export const applyRoll = (roll: Roll) => changeSettings({ ...roll, positionIndex: 0 });
