/** Everything that is remembered about the setup, the metronome and the drills. */
import { create } from 'zustand';

import { settingsFormat, type Settings } from '@/repositories/settingsFormat';
import { openStoredJson } from '@/repositories/storedJson';

import { reportStorageError } from './toastStore';

export type { Settings };

export const useSettings = create<Settings>(() => settingsFormat.decode({}));

export const storedSettings = openStoredJson(settingsFormat, {
  onRead: useSettings.setState,
  onError: reportStorageError,
});

export function changeSettings(change: Partial<Settings>): void {
  useSettings.setState(change);
  void storedSettings.save((stored) => ({ ...stored, ...change }));
}

/** Calls `listener` after a change to any of these settings. */
export const watchSettings = (fields: (keyof Settings)[], listener: () => void) =>
  useSettings.subscribe((now, before) => {
    if (fields.some((field) => now[field] !== before[field])) listener();
  });
