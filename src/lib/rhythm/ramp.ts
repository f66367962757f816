/** A tempo that moves in steps, up or down, and holds at its target. The metronome and drills both train on it. */
import { clamp } from 'es-toolkit/math/clamp';

export interface Ramp {
  step: number;
  target: number;
}

/** From 80 by 8 to 100 is 80, 88, 96, 100, 100… Without a ramp the tempo stays. */
export function tempoAfter(steps: number, bpm: number, ramp?: Ramp): number {
  if (!ramp || steps <= 0) return bpm;
  return bpm + clamp(ramp.target - bpm, -steps * ramp.step, steps * ramp.step);
}

export const stepsToTarget = (bpm: number, { step, target }: Ramp) =>
  Math.ceil(Math.abs(target - bpm) / step);
