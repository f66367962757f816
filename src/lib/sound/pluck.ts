/**
 * A plucked string (Karplus–Strong). One period of the pluck circles a delay line and loses a little
 * brightness on each lap. An all-pass filter supplies the fraction of a sample that keeps it in tune.
 */
import { frequencyOf } from '@/lib/theory/notes';

import { FULL_SCALE, SAMPLE_RATE, seededNoise, toSamples } from './sound';

const PEAK = 0.55;
/** Where the string is plucked, as a fraction of its length. */
const PICK_POINT = 0.17;
const ATTACK = 0.001;
const RELEASE = 0.012;

/** The force on the bridge over one period: a pulse, rounded off by the pick's width, with a little scrape. */
function pluckPeriod(length: number): Float64Array {
  const noise = seededNoise(7);
  const period = new Float64Array(length);
  const width = Math.max(1, Math.round(length * PICK_POINT));
  let smooth = 0;
  for (let i = 0; i < length; i++) {
    smooth += 0.35 * ((i < width ? 1 : 0) + 0.12 * noise() - smooth);
    period[i] = smooth;
  }
  const mean = period.reduce((sum, value) => sum + value) / length;
  const peak = period.reduce((most, value) => Math.max(most, Math.abs(value - mean)), 0);
  return period.map((value) => (value - mean) / peak);
}

export function synthesisePluck(midi: number, seconds: number, volume: number): Int16Array {
  const hertz = frequencyOf(midi);
  const omega = (2 * Math.PI * hertz) / SAMPLE_RATE;
  // Each lap keeps this much of the fundamental; high notes die sooner, as on a guitar.
  const kept = Math.exp(-(1.2 + hertz / 400) / hertz);
  // The damping filter blends in the previous sample, as far as it can without taking more than that.
  const allowed = (1 - kept * kept) / (2 * (1 - Math.cos(omega)));
  const blend = allowed >= 0.25 ? 0.5 : 0.5 - Math.sqrt(0.25 - allowed);
  const [real, imaginary] = [1 - blend + blend * Math.cos(omega), blend * Math.sin(omega)];
  const gain = Math.min(1, kept / Math.hypot(real, imaginary));
  const delay = SAMPLE_RATE / hertz - Math.atan2(imaginary, real) / omega;
  const whole = Math.floor(delay - 0.5);
  const fraction = delay - whole;
  const tuning = Math.sin((omega * (1 - fraction)) / 2) / Math.sin((omega * (1 + fraction)) / 2);

  const line = pluckPeriod(whole);
  const samples = new Int16Array(toSamples(seconds));
  const level = FULL_SCALE * PEAK * volume;
  const [now, before] = [gain * (1 - blend), gain * blend];
  let [previous, dampedBefore, tuned] = [0, 0, 0];
  for (let i = 0, at = 0, count = samples.length; i < count; i++) {
    const value = line[at];
    const damped = now * value + before * previous;
    tuned = tuning * (damped - tuned) + dampedBefore;
    line[at] = tuned;
    samples[i] = value * level;
    previous = value;
    dampedBefore = damped;
    if (++at === whole) at = 0;
  }

  const attack = toSamples(ATTACK);
  for (let i = 0; i < attack; i++) samples[i] *= i / attack;
  const release = toSamples(Math.max(RELEASE, seconds / 8));
  for (let i = 0, last = samples.length - 1; i < release; i++) samples[last - i] *= i / release;
  return samples;
}
