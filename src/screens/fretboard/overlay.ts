import { create } from 'zustand';

export type OverlayName = 'Key' | 'Labels' | 'Position' | 'Tempo' | 'Dice';

/** What is open over the fretboard. It has a store of its own, so that opening one redraws nothing beneath. */
export const useOverlay = create<{ open?: OverlayName }>(() => ({}));

export const openOverlay = (open: OverlayName) => useOverlay.setState({ open });
export const closeOverlay = () => useOverlay.setState({ open: undefined });
