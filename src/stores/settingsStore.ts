/** Everything that is remembered about the setup, the metronome and the drills. */
import { create } from 'zustand';

import { markBox } from '@/repositories/boxNumbers';
import { settingsFormat, type Settings, type StoredSettings } from '@/repositories/settingsFormat';
import { openStoredJson } from '@/repositories/storedJson';

import { reportStorageError } from './toastStore';

export type { Settings };

export const useSettings = create<Settings>(() => settingsFormat.decode({}));

export const storedSettings = openStoredJson(settingsFormat, {
  onRead: useSettings.setState,
  onError: reportStorageError,
});

const save = (changeFor: (stored: StoredSettings) => StoredSettings) =>
  void storedSettings.save((stored) => markBox({ ...stored, ...changeFor(stored) }));

export function changeSettings(change: Partial<Settings>): void {
  useSettings.setState(change);
  save(() => change);
}

/** The fields to change, given the settings both as they read and as they are stored. */
export type SettingsEdit = (settings: Settings, stored: StoredSettings) => StoredSettings;

/**
 * For a change that builds on what is there, such as one item of a list. It is worked out once from memory and
 * again from what is stored, since after a failed read memory holds only defaults.
 */
export function editSettings(edit: SettingsEdit): void {
  useSettings.setState((settings) => edit(settings, settings));
  save((stored) => edit(settingsFormat.decode(stored), stored));
}

/** Calls `listener` after a change to any of these settings. */
export const watchSettings = (fields: (keyof Settings)[], listener: () => void) =>
  useSettings.subscribe((now, before) => {
    if (fields.some((field) => now[field] !== before[field])) listener();
  });
