/**
 * Plays a score on the engine. It keeps a few seconds of passages scheduled, and reports what the audio
 * clock says is sounding.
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

/** May be asked again, for a later beat, if its score was not loaded in time. */
type Change<S> = (score: S, beat: number) => S;

export interface Performance<S extends Score> {
  /** Swaps the score on the next beat. Of a burst of changes, such as a slider's, only a few are played. */
  revise(change: Change<S>): void;
  stop(): void;
}

/** Seconds of sound to keep scheduled. */
const HORIZON = 6;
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
  let waitingChange: Change<S> | undefined;
  /** When the last change takes over. */
  let lastChange = 0;
  let [loadingChange, stopped] = [false, false];

  const passageAt = (time: number) => passages.filter(({ start }) => start <= time).pop();

  function schedule(passage: Passage<S>): void {
    passages.push(passage);
    engine.schedule(passage);
  }

  function scheduleAhead(): void {
    const time = engine.now();
    if (stopped) return;
    while (passages.length > 1 && passages[1].start < time - HORIZON) passages.shift();
    const last = passages[passages.length - 1];
    const until = last.start + last.seconds;
    if (last.kind === 'loop' || until > time + HORIZON) return;
    const next = passageAfter(last);
    if (next) schedule(next);
    else if (time - listener.delay() >= until) listener.onEnd();
  }

  /**
   * One change loads at a time, and none before the first beat has been heard. Each holds players, so they do not
   * line up either: one that is too late to take the place of the last waits until that has been heard.
   */
  function handOver(): void {
    const change = waitingChange;
    if (!change || loadingChange || engine.now() < firstBeat) return;
    const earliest = engine.earliestStart();
    if (stopped || (engine.now() < lastChange && lastChange <= earliest)) return;
    waitingChange = undefined;
    // An earlier change that has yet to start has already cut the old passage short.
    const latest = passages.find(({ start }) => start > earliest)?.start ?? Infinity;
    const passage = planHandover(passageAt(earliest)!, { earliest, latest }, change);
    if (!passage) return;
    loadingChange = true;
    engine.replace(passage, (inTime) => {
      loadingChange = false;
      if (inTime) {
        lastChange = passage.start;
        passages = [...passages.filter(({ start }) => start < lastChange - 1e-6), passage];
      } else waitingChange ??= change;
      handOver();
    });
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
    (change: Change<S>) => {
      waitingChange = change;
      handOver();
    },
    SETTLE_MS,
    { maxWait: LONGEST_UNSETTLED_MS },
  );

  engine.stopAll();
  const firstBeat = engine.earliestStart();
  schedule(planPassage(score, 0, firstBeat)!);
  const scheduling = setInterval(() => {
    scheduleAhead();
    handOver();
  }, SCHEDULE_EVERY_MS);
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
