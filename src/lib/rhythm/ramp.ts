/** A ramp is a tempo that moves in steps, up or down, and holds at its target. It counts bars or a drill's passes. */
import { clamp } from 'es-toolkit/math/clamp';

export interface Ramp {
  step: number;
  target: number;
  /** How many bars or passes each tempo lasts, if more than one. */
  every?: number;
  /** The bar or pass that it counts from, if not the first. */
  from?: number;
}

export interface Tempo {
  bpm: number;
  ramp?: Ramp;
}

/** The tempo in a bar or pass. From 80 by 8 to 100 is 80, 88, 96, 100, 100… */
export function tempoAt({ bpm, ramp }: Tempo, count: number): number {
  if (!ramp) return bpm;
  const { step, target, every = 1, from = 0 } = ramp;
  const reach = step * Math.max(0, Math.floor((count - from) / every));
  return clamp(target, bpm - reach, bpm + reach);
}

/** The bar or pass from which the tempo holds. */
export function steadyFrom({ bpm, ramp }: Tempo): number {
  if (!ramp) return 0;
  const { step, target, every = 1, from = 0 } = ramp;
  return from + every * Math.ceil(Math.abs(target - bpm) / step);
}
