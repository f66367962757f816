/** The order in which a position or a chord is played. */
import { clamp } from 'es-toolkit/math/clamp';

import { wrap } from '@/lib/numbers';
import type { Position, Spot } from '@/lib/positions/position';
import type { Run } from '@/lib/rhythm/runScore';
import type { NeckScale } from '@/lib/neckScale';
import type { Chord } from '@/lib/theory/chords';

import { arpeggioIn, closeVoicing } from './arpeggio';

/**
 * By pitch: up, then down without repeating the top note. Given a pitch class, it starts on the lowest such
 * note, takes in everything above and below, and ends where it began.
 */
function upAndDown(spots: Spot[], from?: number): Spot[] {
  const up = [...spots].sort((a, b) => a.midi - b.midi);
  const first = Math.max(
    0,
    up.findIndex(({ midi }) => midi % 12 === from),
  );
  return [...up.slice(first), ...up.slice(0, -1).reverse(), ...up.slice(1, first + 1)];
}

/** With `root`, a pitch class, it starts and ends there. */
export const positionRun = (position: Position, { root }: { root?: number } = {}): Run => ({
  position,
  spots: upAndDown(position.cells, root),
});

/** The note that a drone lies under is kept from B1 to E3, so that it is low and a small speaker still carries it. */
const DRONE_CEILING = { min: 35, max: 52 };

/** The root just below the lowest note of the positions. */
export function dronePitch(root: number, positions: Position[]): number {
  const lowest = Math.min(...positions.flatMap(({ cells }) => cells.map(({ midi }) => midi)));
  const highest = clamp(lowest, DRONE_CEILING.min, DRONE_CEILING.max) - 1;
  return highest - wrap(highest - root, 12);
}

/** From its lowest root: the chord's tones in a position, or else those of a shape, or else one octave. */
export function arpeggio({ opens }: NeckScale, chord: Chord, position?: Position, shape?: Spot[]): Run {
  const tones = position ? arpeggioIn(chord, opens, position) : (shape ?? closeVoicing(chord, opens));
  return { spots: upAndDown(tones, chord.pitchClasses[0]) };
}
