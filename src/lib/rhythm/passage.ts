/**
 * Cuts a score into passages, each of which becomes one clip. What repeats becomes a loop, so that keeping time
 * needs no JavaScript. The rest is one clip too. Whatever is too much to build at once is a queue of links that
 * meet on beats.
 */
import { minBy } from 'es-toolkit/array/minBy';
import { range } from 'es-toolkit/math/range';

import { delayed, soundsBetween, workOf, type Clip, type ClipKind } from '@/lib/sound/clip';
import { SAMPLE_RATE, SEAM_SILENCE, toSamples, type Sound } from '@/lib/sound/sound';

import { secondsPerBeat, type Beat, type Score } from './score';

export interface Passage<S extends Score = Score> {
  score: S;
  kind: ClipKind;
  /** When it takes over, which is on a beat. */
  start: number;
  /** How far into it that is. A loop can be joined on any beat, so that one clip serves them all. */
  skip: number;
  firstBeat: number;
  seconds: number;
  /** Seconds from the first beat to each beat. */
  offsets: number[];
  /** Times are seconds from the first beat. */
  sounds: Sound[];
}

/**
 * In seconds, as `workOf` counts them: 6.4 MB as a data URI. Without a JIT that can be built twice in 150 ms, as a
 * change that loads too late has to be.
 */
const LONGEST_CLIP = 100;
/** For a clip that has not been built ahead of time, and is unlikely to be played again. */
const LONGEST_QUICK_CLIP = 15;
const LINK = 4;
/** Shorter, since the user is waiting for it. */
const FIRST_LINK = 2;
/** Time to load the loop that follows, and to measure the latency. A loop can be joined on any beat. */
const SHORTEST_LEAD_IN = 2;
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

/** The beats of the next `seconds`, and whether they reach the score's end or the part that repeats. */
function beatsAhead(score: Score, firstBeat: number, seconds: number) {
  const beats: Beat[] = [];
  const loopsFrom = score.repeat && firstBeat < score.repeat.from ? score.repeat.from : Infinity;
  for (let index = firstBeat, time = 0; ; index++) {
    const beat = score.beatAt(index);
    if (!beat || (index >= loopsFrom && time >= SHORTEST_LEAD_IN)) return { beats, areAll: true };
    if (time >= seconds) return { beats, areAll: false };
    beats.push(beat);
    time += secondsPerBeat(beat.bpm);
  }
}

function layOut(beats: Beat[]): Pick<Passage, 'seconds' | 'offsets' | 'sounds'> {
  const offsets = [0];
  beats.forEach(({ bpm }, i) => offsets.push(offsets[i] + secondsPerBeat(bpm)));
  const seconds = toSamples(offsets.pop()!) / SAMPLE_RATE;
  return { seconds, offsets, sounds: beats.flatMap(({ sounds }, i) => delayed(sounds, offsets[i])) };
}

function planLoop<S extends Score>(score: S, beat: number, start: number): Passage<S> | undefined {
  if (!score.repeat || beat < score.repeat.from) return undefined;
  const { from, beats } = score.repeat;
  const figureSeconds = beats * secondsPerBeat(score.beatAt(beat)!.bpm);
  if (figureSeconds > LONGEST_CLIP) return undefined;
  const count = beats * steadiestLaps(figureSeconds);
  const skipped = (beat - from) % beats;
  const firstBeat = beat - skipped;
  // From the next lap, since a score that takes over part-way need not know the beats before it.
  const layout = layOut(range(count).map((i) => score.beatAt(firstBeat + beats + i)!));
  if (workOf(layout) > LONGEST_CLIP) return undefined;
  return { score, kind: 'loop', start, skip: layout.offsets[skipped], firstBeat, ...layout };
}

function planLink<S extends Score>(score: S, firstBeat: number, start: number): Passage<S> | undefined {
  const { beats } = beatsAhead(score, firstBeat, firstBeat === 0 ? FIRST_LINK : LINK);
  return beats.length > 0 ? { score, kind: 'link', start, skip: 0, firstBeat, ...layOut(beats) } : undefined;
}

function planOnce<S extends Score>(score: S, firstBeat: number, start: number): Passage<S> | undefined {
  // What leads from Start to a loop is built ahead of time, and is played again after every Stop.
  const longest = firstBeat === 0 && score.repeat ? LONGEST_CLIP : LONGEST_QUICK_CLIP;
  const { beats, areAll } = beatsAhead(score, firstBeat, longest);
  const layout = areAll && beats.length > 0 && layOut(beats);
  if (!layout || workOf(layout) > LONGEST_CLIP) return undefined;
  // Only a queue can lead into a queue.
  if (score.repeat && !planLoop(score, firstBeat + beats.length, 0)) return undefined;
  return { score, kind: 'once', start, skip: 0, firstBeat, ...layout };
}

/** The passage with which a score takes over at a beat. Undefined when the score is over. */
export const planPassage = <S extends Score>(score: S, beat: number, start: number) =>
  planLoop(score, beat, start) ?? planOnce(score, beat, start) ?? planLink(score, beat, start);

/** The passage that follows one that does not loop. */
export function passageAfter<S extends Score>({ score, firstBeat, offsets, start, seconds }: Passage<S>) {
  const beat = firstBeat + offsets.length;
  return planLoop(score, beat, start + seconds) ?? planLink(score, beat, start + seconds);
}

export const lapOf = ({ kind, seconds }: Passage) => (kind === 'loop' ? seconds : undefined);

/** A passage's clip starts just before its first beat or, in a loop, the beat `from` seconds in. */
export function clipOf(passage: Passage, noteVolume: number, from = 0): Clip {
  const { kind, seconds } = passage;
  const start = from - SEAM_SILENCE;
  const sounds = soundsBetween(passage.sounds, start, start + seconds, lapOf(passage));
  return { kind, seconds, sounds, noteVolume };
}

/** When a beat falls. The beat after a passage's last is its end, or the next lap's first. */
export function timeOfBeat({ firstBeat, start, skip, seconds, offsets }: Passage, beat: number): number {
  const index = beat - firstBeat;
  return start - skip + Math.floor(index / offsets.length) * seconds + offsets[index % offsets.length];
}

/** The beat, with its fraction, at a time from the passage's start on. */
export function beatAtTime({ firstBeat, start, skip, seconds, offsets }: Passage, time: number): number {
  const played = time - start + skip;
  const laps = Math.floor(played / seconds);
  const intoLap = played - laps * seconds;
  let index = offsets.length - 1;
  while (index > 0 && offsets[index] > intoLap) index--;
  const fraction = (intoLap - offsets[index]) / ((offsets[index + 1] ?? seconds) - offsets[index]);
  return firstBeat + laps * offsets.length + index + Math.max(0, fraction);
}
