/** Everything that follows from a key, a scale and a tuning: the spelling, and the position systems on offer. */
import type { Scale } from '@/data/scales';
import { offerSystems, type SystemOffer } from '@/lib/positions/systems';
import { spellScale, type SpelledScale } from '@/lib/theory/spelling';

export interface NeckScale extends SpelledScale {
  /** MIDI numbers of the open strings, lowest string first. */
  opens: number[];
  offers: SystemOffer[];
}

export function neckScaleOf(key: string, scale: Scale, opens: number[]): NeckScale {
  const spelled = spellScale(key, scale);
  return { ...spelled, opens, offers: offerSystems({ root: spelled.root, scale, opens }) };
}
