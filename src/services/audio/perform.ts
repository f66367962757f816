/**
 * Plays a score on the engine. It keeps a few seconds of passages scheduled, and reports what the audio
 * clock says is sounding. Its timers only prepare and watch; none of them triggers a sound.
 */
import debounce from 'es-toolkit/compat/debounce';
import { shallow } from 'zustand/shallow';

import { planHandover } from '@/lib/rhythm/handover';
import { beatAtTime, passageAfter, planPassage, type Passage } from '@/lib/rhythm/passage';
import type { Cue, Score } from '@/lib/rhythm/score';

import type { AudioEngine } from './types';

/** `seconds` counts whole seconds since the first beat. */
export type TimedCue = Cue & { seconds: number };

export interface PlaybackListener {
  /** Seconds by which the screen should trail the sound. */
  delay(): number;
  onCue(cue: TimedCue): void;
  /** The score has played to its end. */
  onEnd(): void;
}

export interface Performance<S extends Score> {
  /** Swaps the score on the next beat. Of a burst of changes, such as a slider's, only a few are played. */
  revise(change: (score: S, beat: number) => S): void;
  stop(): void;
}

/** Seconds of sound to keep scheduled. */
const HORIZON = 3;
const SCHEDULE_EVERY_MS = 100;
const SETTLE_MS = 90;
const LONGEST_UNSETTLED_MS = 800;

export function perform<S extends Score>(
  engine: AudioEngine,
  score: S,
  listener: PlaybackListener,
): Performance<S> {
  let passages: Passage<S>[] = [];
  let shown: TimedCue | undefined;
  let stopped = false;

  function schedule(passage: Passage<S> | undefined): void {
    if (!passage || stopped) return;
    passages = [...passages.filter(({ start }) => start < passage.start - 1e-6), passage];
    engine.schedule(passage);
  }

  const passageAt = (time: number) => passages.filter(({ start }) => start <= time).pop();
  const scheduledUntil = () => {
    const { loop, start, seconds } = passages[passages.length - 1];
    return loop ? Infinity : start + seconds;
  };

  function scheduleAhead(): void {
    const time = engine.now();
    if (stopped) return;
    while (passages.length > 1 && passages[1].start < time - HORIZON) passages.shift();
    const until = scheduledUntil();
    if (until > time + HORIZON) return;
    const next = passageAfter(passages[passages.length - 1]);
    if (next) schedule(next);
    else if (time - listener.delay() >= until) listener.onEnd();
  }

  function show(): void {
    frame = requestAnimationFrame(show);
    const time = engine.now() - listener.delay();
    const passage = passageAt(time);
    if (!passage || stopped) return;
    const cue = { ...passage.score.cueAt(beatAtTime(passage, time)), seconds: Math.floor(time - firstBeat) };
    if (!shallow(cue, shown)) listener.onCue((shown = cue));
  }

  const revise = debounce(
    (change: (score: S, beat: number) => S) => {
      const earliest = Math.max(firstBeat, engine.earliestStart());
      // An earlier change that is still waiting has already cut the old passage short.
      const latest = passages.find(({ start }) => start > earliest)?.start ?? Infinity;
      schedule(planHandover(passageAt(earliest)!, { earliest, latest }, change));
    },
    SETTLE_MS,
    { maxWait: LONGEST_UNSETTLED_MS },
  );

  engine.stopAll();
  const firstBeat = engine.earliestStart();
  schedule(planPassage(score, 0, firstBeat, true));
  const scheduling = setInterval(scheduleAhead, SCHEDULE_EVERY_MS);
  let frame = requestAnimationFrame(show);

  return {
    revise,
    stop() {
      stopped = true;
      revise.cancel();
      clearInterval(scheduling);
      cancelAnimationFrame(frame);
      engine.stopAll();
    },
  };
}
