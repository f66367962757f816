/** Owns what is playing. Only one thing does at a time; starting another takes over. */
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { create } from 'zustand';

import { NOTE_RING } from '@/lib/rhythm/noteScores';
import type { PlannedScore } from '@/lib/rhythm/score';
import { engine } from '@/services/audio/engine';
import { perform, type TimedCue } from '@/services/audio/perform';

import { useSettings } from './settingsStore';

export type Activity = 'metronome' | 'position' | 'all' | 'chord' | 'drill';
export type { TimedCue };

export interface PlayerState {
  activity?: Activity;
  /** What the audio clock says is sounding. */
  cue?: TimedCue;
  /** The step at which a paused drill will go on. */
  pausedStep?: number;
  /** The tempo and the bar that a ramp counts from, once it has been changed while playing. */
  rampStart?: { bpm: number; from: number };
  soundOff: boolean;
}

const IDLE = { activity: undefined, cue: undefined, pausedStep: undefined, rampStart: undefined };

export const usePlayer = create<PlayerState>(() => ({ soundOff: false }));

let playing: { followPlan(): void; stop(): void } | undefined;

/** Plays the score of a plan. `readPlan` is asked again after every change of the settings. */
export function startSound<Plan>(
  state: Partial<PlayerState> & { activity: Activity },
  readPlan: () => Plan,
  scoreOf: (plan: Plan) => PlannedScore<Plan>,
): void {
  playing?.stop();
  usePlayer.setState({ ...IDLE, ...state });
  let plan = readPlan();
  const { revise, stop } = perform(engine, scoreOf(plan), {
    delay: () => useSettings.getState().lightDelayMs / 1000,
    onCue: (cue) => usePlayer.setState({ cue }),
    onEnd: stopSound,
  });
  function followPlan(): void {
    const before = plan;
    plan = readPlan();
    if (!isEqual(plan, before)) revise((score, beat) => score.changedAt(beat, plan));
  }
  playing = { followPlan, stop };
}

/** Passes a changed plan on to what is playing. */
export const followPlan = () => playing?.followPlan();

export function stopSound(): void {
  if (playing) playing.stop();
  else engine.stopAll();
  playing = undefined;
  usePlayer.setState(IDLE);
}

/** Stops everything; a drill keeps its place, and its note stays lit. */
export function pauseSound(): void {
  const { activity, cue, pausedStep } = usePlayer.getState();
  stopSound();
  if (activity === 'drill' || pausedStep !== undefined)
    usePlayer.setState({ cue, pausedStep: cue?.kind === 'drill' ? cue.step : (pausedStep ?? 0) });
}

/** Stops every note, and leaves the metronome running. */
export function stopNotes(): void {
  if (usePlayer.getState().activity !== 'metronome') stopSound();
  else engine.stopTaps();
}

export const tapNote = (midi: number) => engine.playNote(midi, engine.now(), NOTE_RING);
