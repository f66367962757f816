import { useEffect, useEffectEvent } from 'react';

import type { Hotkey } from './useHotkey';

/** Acts on a key before the focused button can. Text fields keep it, and so does a switch reached by Tab. */
export function useHotkey(key: Hotkey, act: () => void): void {
  const onKey = useEffectEvent(act);
  useEffect(() => {
    const listening = new AbortController();
    const options = { capture: true, signal: listening.signal };
    let tabbing = false;
    const onKeyEvent = (event: KeyboardEvent) => {
      const { target, code } = event;
      tabbing ||= code === 'Tab';
      const isTaken =
        code === 'Space' && target instanceof HTMLInputElement && (tabbing || target.type !== 'checkbox');
      if (code !== key || isTaken) return;
      event.preventDefault();
      event.stopPropagation();
      if (event.type === 'keydown' && !event.repeat) onKey();
    };
    addEventListener('keydown', onKeyEvent, options);
    addEventListener('keyup', onKeyEvent, options);
    addEventListener('pointerdown', () => (tabbing = false), options);
    return () => listening.abort();
  }, [key]);
}
