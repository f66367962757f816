/** What is open over the fretboard. It is a store of its own, so that opening a picker redraws nothing beneath. */
import { create } from 'zustand';

export type PickerName = 'Key' | 'Labels' | 'Position' | 'Chord' | 'Play options' | 'Notes';

export const usePicker = create<Partial<Record<'open' | 'last', PickerName | 'Dice'>>>(() => ({}));

export const openPicker = (open: PickerName | 'Dice') => usePicker.setState({ open, last: open });
export const closePicker = () => usePicker.setState({ open: undefined });

/** For a choice that closes its picker. */
export const closeAnd = (act: () => void) => () => {
  closePicker();
  act();
};
