/**
 * Tap tempo. A line fitted through the taps steadies as they add up, far sooner than an average of the
 * gaps. It is also fitted with each tap left out, and with a slip after each, and the best fit wins.
 * Times are milliseconds.
 */
import { minBy } from 'es-toolkit/array/minBy';
import { clamp } from 'es-toolkit/math/clamp';

import { LIMITS } from '@/constants/limits';
import { gapsOf } from '@/lib/numbers';

const BOUNCE = 140;
/** Longer than a sloppy beat at 30 BPM. */
const PAUSE = 2600;
const MOST_TAPS = 16;
/** How much better, in squared milliseconds, a fit has to get before each of these is believed. */
const BLAME = { strayTap: 2500, slip: 7500, missedTap: 2500, newPace: 2600 };

const lowerMedian = (values: number[]) => [...values].sort((a, b) => a - b)[(values.length - 1) >> 1];

type Point = { beat: number; time: number };
type Fit = { period: number; error: number };

/** Parallel least-squares lines, one through each group. */
function fitLines(groups: Point[][], blame: number): Fit {
  let [xx, xy, yy] = [0, 0, 0];
  for (const points of groups) {
    const mean = (key: keyof Point) => points.reduce((sum, point) => sum + point[key], 0) / points.length;
    const [meanBeat, meanTime] = [mean('beat'), mean('time')];
    for (const { beat, time } of points) {
      xx += (beat - meanBeat) ** 2;
      xy += (beat - meanBeat) * (time - meanTime);
      yy += (time - meanTime) ** 2;
    }
  }
  return { period: xy / xx, error: yy - (xy * xy) / xx + blame };
}

function bestFit(taps: number[]): Fit {
  const usual = lowerMedian(gapsOf(taps));
  let beat = 0;
  const points = taps.map((time, i) => {
    // A gap of about two beats is a missed tap.
    if (i > 0) beat += Math.max(1, Math.floor((time - taps[i - 1]) / usual + 0.3));
    return { beat, time };
  });
  const missed = (beat + 1 - taps.length) * BLAME.missedTap;
  const fits = [fitLines([points], missed)];
  for (let i = points.length - 1; i >= 0 && points.length > 2; i--) {
    fits.push(fitLines([points.filter((_, other) => other !== i)], missed + BLAME.strayTap));
    if (i > 0) fits.push(fitLines([points.slice(0, i), points.slice(i)], missed + BLAME.slip));
  }
  return minBy(fits, ({ error }) => Math.round(error))!;
}

/** The fit since the pace last changed. Two like gaps can start a new pace, if two lines explain the taps better than one. */
function currentFit(taps: number[]): Fit {
  const gaps = gapsOf(taps);
  let best = { ...bestFit(taps), since: 0 };
  for (let i = 1; i < gaps.length - 1; i++) {
    if (Math.abs(gaps[i] - gaps[i + 1]) > 0.15 * gaps[i]) continue;
    // The sloppier the tapping, the clearer a change has to be.
    const error = 1.7 * (bestFit(taps.slice(0, i + 1)).error + bestFit(taps.slice(i)).error) + BLAME.newPace;
    if (error < best.error) best = { ...best, error, since: i };
  }
  return best.since === 0 ? best : currentFit(taps.slice(best.since));
}

export function addTap(taps: number[], time: number): number[] {
  const gap = time - (taps.at(-1) ?? -Infinity);
  // A touch and a screen reader's press may be timed by different clocks.
  if (gap < 0) return [time];
  if (gap < BOUNCE) return taps;
  const missedBeat = taps.length > 1 ? 2.3 * lowerMedian(gapsOf(taps)) : 0;
  return gap > Math.max(PAUSE, missedBeat) ? [time] : [...taps, time].slice(-MOST_TAPS);
}

/** Undefined until the second tap. */
export const tappedTempo = (taps: number[]): number | undefined =>
  taps.length < 2
    ? undefined
    : clamp(Math.round(60_000 / currentFit(taps).period), LIMITS.bpm.min, LIMITS.bpm.max);
