/** Owns what is playing. Only one thing does at a time; starting another takes over. */
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { create } from 'zustand';

import { pausedCue } from '@/lib/rhythm/drillScore';
import { NOTE_RING } from '@/lib/rhythm/notes';
import type { PlannedScore } from '@/lib/rhythm/score';
import { engine } from '@/services/audio/engine';
import { perform, type TimedCue } from '@/services/audio/perform';

import { useSettings } from './settingsStore';

export type Activity = 'metronome' | 'position' | 'all' | 'chord' | 'drill';

export interface PlayerState {
  activity?: Activity;
  /** What the audio clock says is sounding. */
  cue?: TimedCue;
  /** A drill is waiting to go on from `cue`. */
  paused: boolean;
  /** The tempo and the bar or pass that a ramp counts from, once it has been changed while playing. */
  rampStart?: { bpm: number; from: number };
  soundOff: boolean;
}

const IDLE = { activity: undefined, cue: undefined, paused: false, rampStart: undefined };

export const usePlayer = create<PlayerState>(() => ({ ...IDLE, soundOff: false }));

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
  const score = scoreOf(plan);
  const { revise, stop } = perform(engine, score, {
    delay: () => useSettings.getState().lightDelayMs / 1000,
    onCue: (cue) => usePlayer.setState({ cue }),
    onEnd: stopSound,
  });
  function followPlan(): void {
    const before = plan;
    plan = readPlan();
    if (!isEqual(plan, before)) revise((old, beat) => old.changedAt(beat, plan));
  }
  playing = { followPlan, stop };
  if (score.readyCue) usePlayer.setState({ cue: { ...score.readyCue, seconds: 0 } });
}

/** Passes a changed plan on to what is playing. */
export const followPlan = () => playing?.followPlan();

/** A ramp counts afresh from this tempo, leaving the saved one alone. */
export function restartRamp(bpm: number, from: number): void {
  usePlayer.setState({ rampStart: { bpm, from } });
  followPlan();
}

function silence(): void {
  if (playing) playing.stop();
  else engine.stopAll();
  playing = undefined;
}

export function stopSound(): void {
  silence();
  usePlayer.setState(IDLE);
}

/** Stops everything; a drill waits on its note, which stays lit. */
export function pauseSound(): void {
  const { cue } = usePlayer.getState();
  if (cue?.kind !== 'drill') return stopSound();
  silence();
  usePlayer.setState({ activity: undefined, paused: true, cue: pausedCue(cue) });
}

/** Stops every note, and leaves the metronome running. */
export function stopNotes(): void {
  if (usePlayer.getState().activity !== 'metronome') stopSound();
  else engine.stopTaps();
}

/** Loads these notes, so that a tap on one sounds sooner. */
export const prepareTaps = (midis: number[]) => engine.prepareNotes(midis, NOTE_RING);

export const tapNote = (midi: number) => engine.playNote(midi, engine.now(), NOTE_RING);
