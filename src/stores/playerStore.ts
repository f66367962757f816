/** What is playing. Only one thing does at a time; starting another takes over. */
import { create } from 'zustand';

import { NOTE_RING } from '@/lib/rhythm/noteScores';
import type { Score } from '@/lib/rhythm/score';
import { engine } from '@/services/audio/engine';
import { perform, type Performance, type TimedCue } from '@/services/audio/perform';
import { holdScreenAwake } from '@/services/keepAwake';

import { useSettings, watchSettings } from './settingsStore';
import { useSetup } from './setupStore';

export type Activity = 'metronome' | 'position' | 'all' | 'chord' | 'drill';
export type { TimedCue };

interface SoundState {
  activity?: Activity;
  /** What the audio clock says is sounding. */
  cue?: TimedCue;
  /** The step at which a paused drill will go on. */
  pausedStep?: number;
  soundOff: boolean;
}

export const usePlayer = create<SoundState>(() => ({ soundOff: false }));

let performance: Performance<Score> | undefined;

export function stopSound(): void {
  if (performance) performance.stop();
  else engine.stopAll();
  performance = undefined;
  usePlayer.setState({ activity: undefined, cue: undefined, pausedStep: undefined });
}

/** Stops everything; a drill keeps its place, and its note stays lit. */
export function pauseSound(): void {
  const { activity, cue, pausedStep } = usePlayer.getState();
  stopSound();
  if (activity === 'drill' || pausedStep !== undefined)
    usePlayer.setState({ cue, pausedStep: cue?.step ?? pausedStep ?? 0 });
}

/** Stops every note, and leaves the metronome running. */
export function stopNotes(): void {
  if (usePlayer.getState().activity !== 'metronome') stopSound();
  else engine.stopTaps();
}

export function startSound<S extends Score>(
  activity: Activity,
  score: S,
  resumedStep?: number,
): Performance<S> {
  performance?.stop();
  const started = perform(engine, score, {
    delay: () => useSettings.getState().lightDelayMs / 1000,
    onCue: (cue) => usePlayer.setState({ cue }),
    onEnd: stopSound,
  });
  performance = started;
  usePlayer.setState({ activity, cue: undefined, pausedStep: resumedStep });
  return started;
}

export const tapNote = (midi: number) => engine.playNote(midi, engine.now(), NOTE_RING);

const syncVolume = () => engine.setNoteVolume(useSettings.getState().volume);
syncVolume();
watchSettings(['volume'], syncVolume);

const syncAwake = () =>
  holdScreenAwake(useSettings.getState().keepAwake && usePlayer.getState().activity !== undefined);
watchSettings(['keepAwake'], syncAwake);
usePlayer.subscribe(syncAwake);

useSetup.subscribe((now, before) => {
  if (
    now.neckScale !== before.neckScale ||
    now.positions !== before.positions ||
    now.position !== before.position
  )
    stopNotes();
});

engine.listen((event) =>
  event === 'interrupted' ? pauseSound() : usePlayer.setState({ soundOff: !engine.isAvailable() }),
);
