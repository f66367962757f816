/** Runs the metronome, and passes every change of its settings on to it while it plays. */
import { levelsOf } from '@/lib/rhythm/beatLevels';
import { metronomeScore, type MetronomePlan, type MetronomeScore } from '@/lib/rhythm/metronome';
import { addTap, tappedTempo } from '@/lib/rhythm/tapTempo';
import type { ClickSound } from '@/lib/sound/sound';
import { engine } from '@/services/audio/engine';
import type { Performance } from '@/services/audio/perform';

import { changeSettings, useSettings } from './settingsStore';
import { startSound, stopSound, usePlayer } from './playerStore';

let running: Performance<MetronomeScore> | undefined;
let playedPlan = '';
let tempoEdits = 0;
let taps: number[] = [];

const isRunning = () => usePlayer.getState().activity === 'metronome';

function currentPlan(): MetronomePlan {
  const settings = useSettings.getState();
  const { trainerStep: step, trainerBars: bars, trainerTarget: target } = settings;
  return {
    bpm: settings.metronomeBpm,
    tempoEdits: settings.trainerOn ? tempoEdits : undefined,
    sound: settings.metronomeSound,
    levels: levelsOf(settings, settings.beatsPerBar),
    clicksPerBeat: settings.clicksPerBeat,
    trainer: settings.trainerOn ? { step, bars, target } : undefined,
    silence: settings.silenceOn ? { play: settings.silencePlay, rest: settings.silenceRest } : undefined,
  };
}

useSettings.subscribe(() => {
  if (!isRunning()) return;
  const plan = currentPlan();
  if (JSON.stringify(plan) === playedPlan) return;
  playedPlan = JSON.stringify(plan);
  running?.revise((score, beat) => score.changedAt(beat, plan));
});

export function toggleMetronome(): void {
  if (isRunning()) return stopSound();
  const plan = currentPlan();
  playedPlan = JSON.stringify(plan);
  running = startSound('metronome', metronomeScore(plan));
}

export function setTempo(metronomeBpm: number): void {
  tempoEdits++;
  changeSettings({ metronomeBpm });
}

export function tapTempo(): void {
  taps = addTap(taps, performance.now());
  const bpm = tappedTempo(taps);
  if (bpm) setTempo(bpm);
}

/** The tempo that the speed trainer has reached, once the latest edit of the tempo is being heard. */
const trainedTempo = ({ cue }: ReturnType<typeof usePlayer.getState>) =>
  cue?.tempoEdits === tempoEdits ? cue.bpm : undefined;

/** The tempo to show: the trainer's while it runs, otherwise the one that is set. */
export function useShownTempo(): number {
  const set = useSettings(({ metronomeBpm }) => metronomeBpm);
  return usePlayer(trainedTempo) ?? set;
}

/** Switched off part-way, the trainer leaves the tempo where it had got to. */
export function switchTrainer(trainerOn: boolean): void {
  const metronomeBpm = trainedTempo(usePlayer.getState()) ?? useSettings.getState().metronomeBpm;
  tempoEdits++;
  changeSettings({ trainerOn, metronomeBpm });
}

/** Plays the sound too, unless the metronome is about to. */
export function chooseClickSound(metronomeSound: ClickSound): void {
  changeSettings({ metronomeSound });
  if (!isRunning()) engine.playClick(metronomeSound, false, engine.now());
}
