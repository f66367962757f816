/** The dice remember their last roll, so that reopening the sheet cannot repeat it either. */
import { rollDice, type Roll } from '@/lib/practice/dice';

import { changeSettings } from './settingsStore';
import { changeScale } from './positionStore';
import { useSetup } from './setupStore';

let lastRoll: Roll | undefined;

export const nextRoll = () => (lastRoll = rollDice(useSetup.getState().neckScale.opens, lastRoll));

export function applyRoll({ drillType, ...scale }: Roll): void {
  changeScale(scale);
  changeSettings({ drillType, drillNotesPerBeat: null });
}
