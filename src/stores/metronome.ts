/** The metronome's plan, and the changes to it that need more than a setting. */
import { levelsOf } from '@/lib/rhythm/beatLevels';
import { metronomeScore, type MetronomePlan } from '@/lib/rhythm/metronome';
import type { Click } from '@/lib/rhythm/notes';
import { swingOf } from '@/lib/rhythm/score';
import { addTap, tappedTempo } from '@/lib/rhythm/tapTempo';
import type { ClickSound } from '@/lib/sound/sound';
import { engine } from '@/services/audio/engine';

import { startSound, stopSound, usePlayer } from './playerStore';
import { rampedTempo } from './ramp';
import { changeSettings, useSettings, type Settings } from './settingsStore';

let taps: number[] = [];

const isRunning = () => usePlayer.getState().activity === 'metronome';

export const metronomeTempo = rampedTempo({
  fields: {
    bpm: 'metronomeBpm',
    on: 'trainerOn',
    step: 'trainerStep',
    every: 'trainerBars',
    target: 'trainerTarget',
  },
  unit: 'bar',
  countOf({ activity, cue }) {
    if (activity !== 'metronome') return undefined;
    if (cue?.kind !== 'metronome') return { now: 0, next: 0 };
    const isLastBeat = cue.beatInBar + 1 >= useSettings.getState().beatsPerBar;
    return { now: cue.bar, next: cue.bar + (isLastBeat ? 1 : 0) };
  },
});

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
    ...metronomeTempo.read(),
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

/** `time` is when the finger landed, in milliseconds. */
export function tapTempo(time: number): void {
  taps = addTap(taps, time);
  const bpm = tappedTempo(taps);
  if (bpm) metronomeTempo.set(bpm);
}

/** Plays the sound too, unless the metronome is about to. */
export function chooseClickSound(metronomeSound: ClickSound): void {
  changeSettings({ metronomeSound });
  if (!isRunning()) engine.playClick(metronomeSound, false, engine.now());
}
