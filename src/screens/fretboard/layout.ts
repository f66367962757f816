/** How the home screen shares out its room. */
export interface Layout {
  /** The bars are one row each, and the arrows stand beside the neck. */
  wide: boolean;
  /** The tiles have no room for their arrows. */
  compact: boolean;
  /** Nor is there room for the row of notes, or for icons on the play buttons. */
  small: boolean;
  /** The scale's card is under the neck, rather than behind a tile. */
  hasCard: boolean;
}

const WIDE = { compact: 840, small: 740, tall: 700 };
const UPRIGHT = { compact: 380, small: 340 };

export function layoutFor({ width, height, wide }: { width: number; height: number; wide: boolean }): Layout {
  const { compact, small } = wide ? WIDE : UPRIGHT;
  return { wide, compact: width < compact, small: width < small, hasCard: !wide || height >= WIDE.tall };
}
