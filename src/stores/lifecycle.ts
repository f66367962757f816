/** What happens when the app starts, leaves the screen and comes back. */
import { AppState } from 'react-native';

import { presetRecords } from './presetStore';
import { storedSettings } from './settingsStore';
import { pauseSound } from './playerStore';
import { tuningRecords } from './tuningStore';

/** Reads what is unread and saves what is unsaved. Each key fails alone, and this never rejects. */
export const syncStorage = () =>
  Promise.all([tuningRecords.sync(), presetRecords.sync(), storedSettings.sync()]);

/** In the background the system pauses sound, and would resume it by surprise. Returns a function that stops watching. */
export function watchAppState(): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'background') pauseSound();
    void syncStorage();
  });
  return () => subscription.remove();
}
