/** Whether a screen or a sheet has only just opened or closed. */
import debounce from 'es-toolkit/compat/debounce';
import { create } from 'zustand';

const DOUBLE_TAP_MS = 280;

export const useScene = create(() => ({ justChanged: false }));

const settle = debounce(() => useScene.setState({ justChanged: false }), DOUBLE_TAP_MS);

export function noteSceneChange(): void {
  useScene.setState({ justChanged: true });
  settle();
}
