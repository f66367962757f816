/** Keeps the screen on while anything holds it. Calls run in order, and a refusal changes nothing else. */
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

const TAG = 'practice';

const holders = new Set<string>();
let inBackground = false;
let held = false;
let calls = Promise.resolve();

function sync(): void {
  const wanted = holders.size > 0 && !inBackground;
  if (wanted === held) return;
  held = wanted;
  calls = calls.then(() => (wanted ? activateKeepAwakeAsync(TAG) : deactivateKeepAwake(TAG))).catch(() => {});
}

export function holdScreenAwake(holder: string, wanted: boolean): void {
  if (wanted) holders.add(holder);
  else holders.delete(holder);
  sync();
}

/** A browser drops the lock of a hidden page, so it is given up there and asked for again on return. */
export function suspendScreenAwake(suspended: boolean): void {
  inBackground = suspended;
  sync();
}
