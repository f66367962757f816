/** Knows whether sound is off, and tells the engine's listeners. */
import type { EngineEvent } from './types';

export function createAvailability() {
  const listeners = new Set<(event: EngineEvent) => void>();
  const state = { working: true, noteVolume: 1, playingNotes: false };
  const tell = (event: EngineEvent) => listeners.forEach((listener) => listener(event));
  const isAvailable = () => state.working && !(state.playingNotes && state.noteVolume === 0);

  function update(change: Partial<typeof state>): void {
    const before = isAvailable();
    Object.assign(state, change);
    if (isAvailable() !== before) tell('availability');
  }

  function listen(listener: (event: EngineEvent) => void) {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  }

  return { state, tell, isAvailable, update, listen };
}
