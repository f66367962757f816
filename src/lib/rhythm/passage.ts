/**
 * Cuts a score into passages, each of which becomes one clip. What repeats becomes a loop, so that keeping
 * time needs no JavaScript; the rest becomes a chain of clips that meet on beats.
 */
import { minBy } from 'es-toolkit/array/minBy';
import { range } from 'es-toolkit/math/range';

import { SAMPLE_RATE, toSamples, type Sound } from '@/lib/sound/sound';

import { secondsPerBeat, type Score } from './score';

export interface Passage<S extends Score = Score> {
  score: S;
  firstBeat: number;
  /** When the first beat falls. */
  start: number;
  seconds: number;
  loop: boolean;
  /** Seconds from `start` to each beat. */
  offsets: number[];
  /** Times are seconds from `start`. */
  sounds: Sound[];
}

/** In seconds. The longest loop is 2.3 MB. */
const LONGEST_LOOP = 48;
const LONGEST_LINK = 16;
const SHORTEST_LOOP = 4;
/** From this length on, even the worst rounding, half a sample a lap, is under 10 ms an hour. */
const ALWAYS_STEADY = 7.5;

/** How many laps of a repeating figure to put in a loop so that rounding its length loses the least. */
function steadiestLaps(figureSeconds: number): number {
  const fewest = Math.ceil(SHORTEST_LOOP / figureSeconds);
  const most = Math.ceil(ALWAYS_STEADY / figureSeconds);
  const options = range(most - fewest + 1).map((extra) => fewest + extra);
  return minBy(options, (laps) => {
    const exact = laps * figureSeconds * SAMPLE_RATE;
    // Rounded to parts in a billion, so that floating-point dust does not outweigh the shorter loop.
    return Math.round((1e9 * Math.abs(exact - Math.round(exact))) / exact);
  })!;
}

/** The number of beats in a loop that starts here, if one can. */
function loopBeats(score: Score, firstBeat: number, longest: number): number | undefined {
  const { repeat } = score;
  if (!repeat || firstBeat < repeat.from) return undefined;
  const figureSeconds = repeat.beats * secondsPerBeat(score.beatAt(firstBeat)!.bpm);
  return figureSeconds <= longest ? repeat.beats * steadiestLaps(figureSeconds) : undefined;
}

/** `opening` is for a passage that the user is waiting to hear. Undefined when the score is over. */
export function planPassage<S extends Score>(
  score: S,
  firstBeat: number,
  start: number,
  opening: boolean,
): Passage<S> | undefined {
  const looped = loopBeats(score, firstBeat, opening ? score.longestOpening : LONGEST_LOOP);
  const longest = Math.min(LONGEST_LINK, opening ? score.longestOpening : Infinity);
  const offsets: number[] = [];
  const sounds: Sound[] = [];
  let seconds = 0;
  while (looped ? offsets.length < looped : seconds < longest) {
    const beat = score.beatAt(firstBeat + offsets.length);
    if (!beat || (beat.opensSection && offsets.length > 0)) break;
    offsets.push(seconds);
    for (const sound of beat.sounds) sounds.push({ ...sound, when: seconds + sound.when });
    seconds += secondsPerBeat(beat.bpm);
  }
  if (offsets.length === 0) return undefined;
  if (looped) seconds = toSamples(seconds) / SAMPLE_RATE;
  return { score, firstBeat, start, seconds, loop: looped !== undefined, offsets, sounds };
}

/** The passage that follows one that does not loop. */
export const passageAfter = <S extends Score>({ score, firstBeat, offsets, start, seconds }: Passage<S>) =>
  planPassage(score, firstBeat + offsets.length, start + seconds, false);

/** When a beat falls. The beat after a passage's last is its end, or the next lap's first. */
export function timeOfBeat({ firstBeat, start, seconds, offsets }: Passage, beat: number): number {
  const index = beat - firstBeat;
  return start + Math.floor(index / offsets.length) * seconds + offsets[index % offsets.length];
}

/** The beat, with its fraction, at a time from the passage's start on. */
export function beatAtTime(passage: Passage, time: number): number {
  const { firstBeat, start, seconds, offsets } = passage;
  const laps = Math.floor((time - start) / seconds);
  const intoLap = time - start - laps * seconds;
  let index = offsets.length - 1;
  while (index > 0 && offsets[index] > intoLap) index--;
  const fraction = (intoLap - offsets[index]) / ((offsets[index + 1] ?? seconds) - offsets[index]);
  return firstBeat + laps * offsets.length + index + Math.max(0, fraction);
}
