/** Which drills suit a scale and a tuning, and where on the neck one is played. */
import { scaleById } from '@/data/scales';
import type { Focus } from '@/lib/neck/markers';
import type { NeckScale } from '@/lib/neckScale';
import { nearestPlace, placesOf } from '@/lib/positions/places';
import type { Position, PositionSystem, Spot } from '@/lib/positions/position';
import { NO_FIT, positionsFor, type SystemOffer } from '@/lib/positions/systems';
import { spellScale } from '@/lib/theory/spelling';

import { DRILL_TYPES, drillNotes, DRILLS, type DrillType } from './drills';

/** Whether a drill can be played in every position of a system. */
function suits(type: DrillType, offer: SystemOffer): boolean {
  const { system = offer.system, figure } = DRILLS[type];
  if (offer.system !== system || offer.reason) return false;
  return offer.positions.every(({ cells }) => cells.length > Math.max(...figure));
}

export const drillSystems = (type: DrillType, { offers }: NeckScale) =>
  offers.filter((offer) => suits(type, offer));

/** The wanted system or else the first that suits, or the reason why none does. The open one is never the default. */
export function offerDrill(
  type: DrillType,
  { offers, notes }: NeckScale,
  wanted?: PositionSystem,
): { positions: Position[]; reason?: string } {
  const { system, skips } = DRILLS[type];
  if (skips && notes.length === 12) return { positions: [], reason: 'Not for the chromatic scale' };
  const positions = positionsFor(offers, wanted, (offer) => suits(type, offer));
  if (positions.length > 0) return { positions };
  return { positions, reason: offers.find((offer) => offer.system === system)?.reason ?? NO_FIT };
}

export interface DrillChoice {
  /** For the drills that can be played in any. */
  system?: PositionSystem;
  /** Where the hand is. It may be a position of another system. */
  hand?: Position;
}

export interface ReadyDrill {
  type: DrillType;
  /** Its system's positions, at their lowest places. */
  positions: Position[];
  position: Position;
  /** The places of its position, from the lowest. */
  octaves: Position[];
  /** Its notes, in the order played. */
  spots: Spot[];
  focus: Focus;
}

/** The wanted drill, or the first that suits the scale, nearest to the hand. Undefined when the tuning allows none. */
export function readyDrill(
  wanted: DrillType,
  neckScale: NeckScale,
  { system, hand }: DrillChoice,
  fretCount: number,
): ReadyDrill | undefined {
  const type = [wanted, ...DRILL_TYPES].find((each) => !offerDrill(each, neckScale, system).reason);
  if (!type) return undefined;
  const { positions } = offerDrill(type, neckScale, system);
  const places = placesOf(positions, fretCount);
  const position = !hand
    ? positions[0]
    : hand.system === positions[0].system
      ? hand
      : nearestPlace(places, hand)!;
  const octaves = places
    .filter(({ index }) => index === position.index)
    .map((place) => (place.upper === position.upper ? position : place));
  const { spots, ...used } = drillNotes(type, position, neckScale);
  const spelled = type === 'chromatic' ? spellScale(neckScale.tonic, scaleById('chromatic')) : undefined;
  return { type, positions, position, octaves, spots, focus: { ...used, spelled } };
}
