/** What happens when the app starts, leaves the screen and comes back. */
import { AppState } from 'react-native';
import { shallow } from 'zustand/shallow';

import { engine } from '@/services/audio/engine';
import { holdScreenAwake, suspendScreenAwake } from '@/services/keepAwake';

import { forgetDrillChoice } from './drillStore';
import { followPlan, pauseSound, prepareTaps, stopNotes, usePlayer } from './playerStore';
import { presetRecords } from './presetStore';
import { storedSettings, useSettings, watchSettings } from './settingsStore';
import { refreshSetup, SETUP_SETTINGS, useSetup } from './setupStore';
import { tuningRecords, useCustomTunings } from './tuningStore';

/** Reads what is unread and saves what is unsaved. Each key fails alone, and this never rejects. */
export const syncStorage = () =>
  Promise.all([tuningRecords.sync(), presetRecords.sync(), storedSettings.sync()]);

const syncVolume = () => engine.setNoteVolume(useSettings.getState().volume);
const syncAwake = () =>
  holdScreenAwake('player', useSettings.getState().keepAwake && usePlayer.getState().activity !== undefined);

/** Makes every subscription between the stores and the device. Returns a function that ends them. */
export function makeSubscriptions(): () => void {
  syncVolume();
  const appState = AppState.addEventListener('change', (state) => {
    // In the background the system pauses sound, and would resume it by surprise.
    if (state === 'background') pauseSound();
    suspendScreenAwake(state === 'background');
    void syncStorage();
  });
  const endings = [
    () => appState.remove(),
    watchSettings(SETUP_SETTINGS, refreshSetup),
    useCustomTunings.subscribe(refreshSetup),
    useSetup.subscribe((now, before) => {
      if (shallow(now, before)) return;
      stopNotes();
      forgetDrillChoice();
      if (now.position !== before.position) prepareTaps(now.position?.cells.map(({ midi }) => midi) ?? []);
    }),
    watchSettings(['drillType', 'drillNotesPerBeat'], stopNotes),
    useSettings.subscribe(followPlan),
    watchSettings(['volume'], syncVolume),
    watchSettings(['keepAwake'], syncAwake),
    usePlayer.subscribe(syncAwake),
    engine.listen((event) =>
      event === 'interrupted' ? pauseSound() : usePlayer.setState({ soundOff: !engine.isAvailable() }),
    ),
  ];
  return () => endings.forEach((end) => end());
}
