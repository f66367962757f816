/**
 * Tap tempo. A line fitted through the taps steadies as they add up, far sooner than an average of the
 * gaps. It is also fitted with each tap left out, and with a slip after each, and the best fit wins.
 * Times are milliseconds.
 */
import { LIMITS } from '@/constants/limits';
import { cheapest, clamp } from '@/lib/numbers';

const BOUNCE = 140;
/** Longer than a sloppy beat at 30 BPM. */
const PAUSE = 2600;
const MOST_TAPS = 16;
/** How much better, in squared milliseconds, a fit has to get before a tap is blamed. */
const BLAME = { stray: 50 ** 2, slip: 85 ** 2 };

const gapsOf = (taps: number[]) => taps.slice(1).map((tap, i) => tap - taps[i]);

const lowerMedian = (values: number[]) => [...values].sort((a, b) => a - b)[(values.length - 1) >> 1];

type Point = { beat: number; time: number };

/** Parallel least-squares lines, one through each group. */
function fitLines(groups: Point[][]): { period: number; error: number } {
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
  return { period: xy / xx, error: yy - (xy * xy) / xx };
}

function periodOf(taps: number[]): number {
  const usual = lowerMedian(gapsOf(taps));
  let beat = 0;
  const points = taps.map((time, i) => {
    // A gap of about two beats is a missed tap.
    if (i > 0) beat += Math.max(1, Math.floor((time - taps[i - 1]) / usual + 0.3));
    return { beat, time };
  });
  const fits = [{ ...fitLines([points]), blame: 0 }];
  for (let i = points.length - 1; i >= 0 && points.length > 2; i--) {
    fits.push({ ...fitLines([points.filter((_, other) => other !== i)]), blame: BLAME.stray });
    if (i > 0) fits.push({ ...fitLines([points.slice(0, i), points.slice(i)]), blame: BLAME.slip });
  }
  return cheapest(fits, ({ error, blame }) => Math.round(error + blame)).period;
}

/** The taps since the pace last changed: since two like gaps, and all after them, left the earlier pace. */
function atCurrentPace(taps: number[]): number[] {
  const gaps = gapsOf(taps);
  let since = 0;
  for (let i = 1; i < gaps.length - 1; i++) {
    const before = lowerMedian(gaps.slice(since, i));
    const noticeable = Math.max(35, 0.07 * before);
    const [first, second] = [gaps[i] - before, gaps[i + 1] - before];
    const leaves = (change: number) => change * Math.sign(first) > noticeable;
    const alike = Math.abs(first - second) < 0.25 * gaps[i];
    if (
      alike &&
      leaves(first) &&
      leaves(second) &&
      leaves(periodOf(taps.slice(i)) - periodOf(taps.slice(since, i + 1)))
    ) {
      since = i;
    }
  }
  return taps.slice(since);
}

export function addTap(taps: number[], time: number): number[] {
  const gap = time - (taps.at(-1) ?? -Infinity);
  if (gap < BOUNCE) return taps;
  return gap > PAUSE ? [time] : [...taps, time].slice(-MOST_TAPS);
}

/** Undefined until the second tap. */
export const tappedTempo = (taps: number[]): number | undefined =>
  taps.length < 2 ? undefined : clamp(Math.round(60_000 / periodOf(atCurrentPace(taps))), LIMITS.bpm);
