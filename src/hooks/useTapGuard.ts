import { useLayoutEffect } from 'react';

import { guardLastTouch } from '@/stores/tapGuardStore';

/** For anything that opens: guards against a double tap when it appears, and when it goes. */
export function useTapGuard(): void {
  // A layout effect, so that the shield is up in the same frame.
  useLayoutEffect(() => {
    guardLastTouch();
    return guardLastTouch;
  }, []);
}
