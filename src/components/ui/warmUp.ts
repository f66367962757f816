import Slider from '@react-native-community/slider';
import { FlashList } from '@shopify/flash-list';
import Modal from 'react-native-modal';
import { Switch, TextInput } from 'react-native-paper';

const PAUSE_MS = 300;

/**
 * A module loads when it is first named (see metro.config.js). This names the large ones that the fretboard
 * does without, one at a time, so that no press has to wait for them. Returns a function that cancels it.
 */
export function warmUp(): () => void {
  const timers = [() => Slider, () => FlashList, () => Modal, () => [Switch, TextInput]].map((name, i) =>
    setTimeout(name, (i + 1) * PAUSE_MS),
  );
  return () => timers.forEach(clearTimeout);
}
