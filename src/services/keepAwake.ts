/** Keeps the screen on. Calls run in order, and a refusal changes nothing else. */
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

const TAG = 'practice';

let held = false;
let calls = Promise.resolve();

export function holdScreenAwake(wanted: boolean): void {
  if (wanted === held) return;
  held = wanted;
  calls = calls.then(() => (wanted ? activateKeepAwakeAsync(TAG) : deactivateKeepAwake(TAG))).catch(() => {});
}
