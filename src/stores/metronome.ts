/** The metronome's plan, and the changes to it that need more than a setting. */
import { levelsOf } from '@/lib/rhythm/beatLevels';
import { metronomeScore, type MetronomePlan } from '@/lib/rhythm/metronome';
import type { Click } from '@/lib/rhythm/notes';
import { tempoAt } from '@/lib/rhythm/ramp';
import { swingOf } from '@/lib/rhythm/score';
import { addTap, tappedTempo } from '@/lib/rhythm/tapTempo';
import type { ClickSound } from '@/lib/sound/sound';
import { engine } from '@/services/audio/engine';

import { restartRamp, startSound, stopSound, usePlayer, type PlayerState } from './playerStore';
import { changeSettings, useSettings, type Settings } from './settingsStore';

let taps: number[] = [];

const isRunning = () => usePlayer.getState().activity === 'metronome';

function tempoOf(settings: Settings, { activity, rampStart }: PlayerState) {
  const { metronomeBpm, trainerStep: step, trainerBars: every, trainerTarget: target } = settings;
  if (!settings.trainerOn) return { bpm: metronomeBpm };
  const start = activity === 'metronome' ? rampStart : undefined;
  return { bpm: start?.bpm ?? metronomeBpm, ramp: { step, every, target, from: start?.from } };
}

/** The bar and the sound, which runs and drills click with too. */
export const metronomeClick = (settings: Settings): Click => ({
  sound: settings.metronomeSound,
  levels: levelsOf(settings, settings.beatsPerBar),
});

/** The percentage by which the metronome swings, and runs and drills with it. Undefined when it is straight. */
export const metronomeSwing = ({ clicksPerBeat, swing }: Settings) => swingOf(clicksPerBeat, swing);

function readPlan(): MetronomePlan {
  const settings = useSettings.getState();
  return {
    ...tempoOf(settings, usePlayer.getState()),
    ...metronomeClick(settings),
    clicksPerBeat: settings.clicksPerBeat,
    swing: metronomeSwing(settings),
    silence: settings.silenceOn ? { play: settings.silencePlay, rest: settings.silenceRest } : undefined,
  };
}

/** What Start would play. */
export const nextMetronomeScore = () => metronomeScore(readPlan());

export const toggleMetronome = () =>
  isRunning() ? stopSound() : startSound({ activity: 'metronome' }, readPlan, metronomeScore);

/** The trainer's tempo while it runs, otherwise the one that is set. */
const shownTempo = (settings = useSettings.getState(), player = usePlayer.getState()) =>
  tempoAt(tempoOf(settings, player), player.cue?.kind === 'metronome' ? player.cue.bar : 0);

export function useShownTempo(): number {
  useSettings((settings) => shownTempo(settings));
  return usePlayer((player) => shownTempo(undefined, player));
}

/** The trainer counts afresh from this tempo, in the bar of the next beat. */
function restartTrainer(bpm: number): void {
  if (!isRunning()) return;
  const { cue } = usePlayer.getState();
  const { beatsPerBar } = useSettings.getState();
  const from = cue?.kind === 'metronome' ? cue.bar + (cue.beatInBar + 1 < beatsPerBar ? 0 : 1) : 0;
  restartRamp(bpm, from);
}

/** While the trainer runs, it goes on from this tempo and the saved starting tempo stays. */
export function setTempo(metronomeBpm: number): void {
  if (isRunning() && useSettings.getState().trainerOn) restartTrainer(metronomeBpm);
  else changeSettings({ metronomeBpm });
}

/** `time` is when the finger landed, in milliseconds. */
export function tapTempo(time: number): void {
  taps = addTap(taps, time);
  const bpm = tappedTempo(taps);
  if (bpm) setTempo(bpm);
}

/** The trainer goes on from the tempo that it has reached; switched off, it leaves the tempo there. */
export function changeTrainer(change: Partial<Settings>): void {
  const metronomeBpm = shownTempo();
  restartTrainer(metronomeBpm);
  changeSettings(change.trainerOn === false ? { ...change, metronomeBpm } : change);
}

/** Plays the sound too, unless the metronome is about to. */
export function chooseClickSound(metronomeSound: ClickSound): void {
  changeSettings({ metronomeSound });
  if (!isRunning()) engine.playClick(metronomeSound, false, engine.now());
}
