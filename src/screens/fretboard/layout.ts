/** How the home screen shares out its room. */
import { MIN_TOUCH, SPACE } from '@/theme/sizes';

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
const UPRIGHT = { compact: 400, small: 340 };

export function layoutFor({ width, height, wide }: { width: number; height: number; wide: boolean }): Layout {
  const { compact, small } = wide ? WIDE : UPRIGHT;
  return { wide, compact: width < compact, small: width < small, hasCard: !wide || height >= WIDE.tall };
}

const HEADING = 16;

/**
 * How much of the card shows before scrolling, given the height of its notes and facts. It always ends between
 * lines: after a row of links, after their heading, or after the notes, whichever leaves the neck enough.
 */
export function cardHead(room: { width: number; height: number }, facts: number, notes: number): number {
  const row = MIN_TOUCH + SPACE.xs;
  const notesInRow = Math.floor((room.width - 4 * SPACE.sm) / (MIN_TOUCH + SPACE.xs / 2));
  const withFacts = SPACE.md + facts + SPACE.md + HEADING + SPACE.sm;
  const heads = [
    { head: withFacts + row, neck: 410 },
    { head: withFacts, neck: 320 },
    { head: SPACE.md + Math.ceil(notes / notesInRow) * row, neck: 270 },
  ];
  return heads.find(({ head, neck }) => head + neck <= room.height)?.head ?? 0;
}
