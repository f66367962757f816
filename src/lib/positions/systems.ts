/** Which position systems a scale has on a tuning, and why the others are disabled. */
import { once } from 'es-toolkit/function/once';

import { LIMITS } from '@/constants/limits';

import { pentatonicPatterns, threeNotePatterns } from './countedPatterns';
import { boxPatterns, cagedPatterns, hasChordShapes, openPatterns, positionPatterns } from './handPatterns';
import type { Layout, Position, PositionSystem } from './position';
import { foldOctaves, layPattern, type Pattern } from './pattern';

/** Reading `positions` or `reason` is what works the system out, once. */
export interface SystemOffer {
  system: PositionSystem;
  name: string;
  /** All of the system's positions at their lowest places, or none. */
  readonly positions: Position[];
  /** Why there are none. */
  readonly reason?: string;
}

interface Recipe {
  system: PositionSystem;
  name: string;
  patterns(layout: Layout): Pattern[];
  title(index: number): Pick<Position, 'name' | 'letter'>;
  /** Why the scale rules it out, if it does. */
  unsuited?(layout: Layout): string | undefined;
}

const numbered = (word: string) => (index: number) => ({ name: `${word} ${index}` });

const PENTATONIC: Recipe = {
  system: 'penta',
  name: 'Pentatonic boxes',
  patterns: pentatonicPatterns,
  title: numbered('Box'),
  unsuited: ({ scale }) =>
    scale.pentatonicBoxes ? undefined : 'Needs a pentatonic, minor blues or major blues scale',
};
const CAGED: Recipe = {
  system: 'caged',
  name: 'CAGED',
  patterns: cagedPatterns,
  title(index) {
    const letter = 'CAGED'[index - 1];
    return { name: `CAGED ${index} (${letter})`, letter };
  },
};
const POSITIONS: Recipe = {
  system: 'caged',
  name: 'Positions',
  patterns: positionPatterns,
  title: numbered('Position'),
};
const THREE_NOTES: Recipe = {
  system: '3nps',
  name: '3NPS',
  patterns: threeNotePatterns,
  title: numbered('3NPS'),
  unsuited: ({ scale }) => (scale.intervals.length === 7 ? undefined : 'Needs a 7-note scale'),
};
const BOXES: Recipe = { system: 'box', name: 'Boxes', patterns: boxPatterns, title: numbered('Box') };
const OPEN: Recipe = {
  system: 'open',
  name: 'Open',
  patterns: openPatterns,
  title: () => ({ name: 'Open position' }),
};

export const NO_FIT = `Does not fit this tuning within ${LIMITS.frets.max} frets`;

/** In order of preference. */
export function offerSystems(layout: Layout): SystemOffer[] {
  const folded = { ...layout, opens: foldOctaves(layout.opens) };

  function offer({ system, name, patterns, title, unsuited }: Recipe): SystemOffer {
    const ruledOut = unsuited?.(layout);
    const positions = once(() => {
      const all = (ruledOut ? [] : patterns(folded)).map((pattern, i): Position => ({
        system,
        index: i + 1,
        ...title(i + 1),
        upper: false,
        ...layPattern(layout, pattern),
      }));
      return all.every(({ fretMax }) => fretMax <= LIMITS.frets.max) ? all : [];
    });
    return {
      system,
      name,
      get positions() {
        return positions();
      },
      get reason() {
        return ruledOut ?? (positions().length === 0 ? NO_FIT : undefined);
      },
    };
  }

  const penta = offer(PENTATONIC);
  const others =
    layout.opens.length === 6
      ? [hasChordShapes(folded.opens) ? CAGED : POSITIONS, THREE_NOTES]
      : [THREE_NOTES, ...(penta.reason ? [BOXES] : [])];
  return [penta, ...[...others, OPEN].map(offer)];
}

/** The positions of the wanted system, or else of the first that suits. The open one is never the default. */
export function positionsFor(
  offers: SystemOffer[],
  wanted?: PositionSystem | null,
  suits = (offer: SystemOffer) => !offer.reason,
): Position[] {
  const chosen =
    offers.find((offer) => offer.system === wanted && suits(offer)) ??
    offers.find((offer) => offer.system !== 'open' && suits(offer));
  return chosen?.positions ?? [];
}
