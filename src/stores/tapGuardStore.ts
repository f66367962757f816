/**
 * Guards against double taps. When something opens, closes or changes its meaning, the point that was last
 * touched is dead for a moment, so that a second tap cannot hit what has just appeared there. The rest stays live.
 */
import debounce from 'es-toolkit/compat/debounce';
import { create } from 'zustand';

/** In points from the window's top left corner. */
interface Point {
  x: number;
  y: number;
}

const GUARD_MS = 600;
/** A second tap strays less than this, and the button next to the one that was tapped starts further off. */
export const GUARD_RADIUS = 24;

export const useGuardedSpot = create<{ spot?: Point }>(() => ({}));

let lastTouch: Point | undefined;

const releaseLater = debounce(() => useGuardedSpot.setState({ spot: undefined }), GUARD_MS);

export function guardLastTouch(): void {
  if (!lastTouch) return;
  useGuardedSpot.setState({ spot: lastTouch });
  releaseLater();
}

/** Takes note of a touch, and says whether it is to be ignored. */
export function noteTouch(touch: Point): boolean {
  const { spot } = useGuardedSpot.getState();
  lastTouch = touch;
  return !!spot && Math.max(Math.abs(touch.x - spot.x), Math.abs(touch.y - spot.y)) <= GUARD_RADIUS;
}
