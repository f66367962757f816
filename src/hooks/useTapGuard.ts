import { useLayoutEffect } from 'react';

import { guardLastTouch } from '@/stores/tapGuardStore';

/** For anything that opens: guards against a double tap when it appears, when it goes, and when `shown` changes. */
export function useTapGuard(shown?: unknown): void {
  // A layout effect, so that the shield is up in the same frame.
  useLayoutEffect(() => {
    guardLastTouch();
    return guardLastTouch;
  }, [shown]);
}
