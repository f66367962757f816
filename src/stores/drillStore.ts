/** The chosen drill, its own place on the neck, and its plan. Nothing here changes the fretboard's position. */
import { useMemo } from 'react';
import { create } from 'zustand';

import type { Position, PositionSystem } from '@/lib/positions/position';
import { DRILLS, type DrillType } from '@/lib/practice/drills';
import { readyDrill, type DrillPlace, type ReadyDrill } from '@/lib/practice/readyDrill';
import { levelsOf } from '@/lib/rhythm/beatLevels';
import { drillScore, type DrillPlan } from '@/lib/rhythm/drillScore';
import { tempoAt } from '@/lib/rhythm/ramp';

import { restartRamp, startSound, stopNotes, usePlayer, type PlayerState } from './playerStore';
import { changeSettings, useSettings, type Settings } from './settingsStore';
import { useSetup } from './setupStore';

/** What has been chosen in Drills. The rest comes from the fretboard. */
const useDrillPlace = create<DrillPlace>(() => ({}));

export const forgetDrillPlace = () => useDrillPlace.setState({}, true);

export function useDrill(): ReadyDrill | undefined {
  const { neckScale, positions, position } = useSetup();
  const { system = positions.at(0)?.system, hand = position } = useDrillPlace();
  const type = useSettings(({ drillType }) => drillType);
  const fretCount = useSettings((settings) => settings.fretCount);
  return useMemo(
    () => readyDrill(type, neckScale, { system, hand }, fretCount),
    [type, neckScale, system, hand, fretCount],
  );
}

// Choosing what is already chosen changes nothing, so a paused drill keeps its place.

export function chooseDrill(drill: ReadyDrill, drillType: DrillType): void {
  if (drillType !== drill.type) changeSettings({ drillType, drillNotesPerBeat: null });
}

export function chooseDrillSystem({ position }: ReadyDrill, system: PositionSystem): void {
  if (system === position.system) return;
  stopNotes();
  useDrillPlace.setState({ system, hand: position });
}

export function chooseDrillPosition({ position }: ReadyDrill, hand: Position): void {
  if (hand === position) return;
  stopNotes();
  useDrillPlace.setState({ hand });
}

export const notesPerBeatOf = (settings: Settings, { type }: ReadyDrill) =>
  settings.drillNotesPerBeat ?? DRILLS[type].notesPerBeat;

export function chooseNotesPerBeat(drill: ReadyDrill, drillNotesPerBeat: number): void {
  if (drillNotesPerBeat !== notesPerBeatOf(useSettings.getState(), drill))
    changeSettings({ drillNotesPerBeat });
}

/** The cue of a drill that is running or paused. */
const drillCue = ({ cue } = usePlayer.getState()) => (cue?.kind === 'drill' ? cue : undefined);

function tempoOf(settings: Settings, { activity, rampStart }: PlayerState) {
  if (!settings.drillSpeedsUp) return { bpm: settings.drillBpm };
  const start = activity === 'metronome' ? undefined : rampStart;
  const bpm = start?.bpm ?? settings.drillBpm;
  // From above its target a drill holds, where the metronome would slow down.
  const target = Math.max(bpm, settings.drillTarget);
  return { bpm, ramp: { step: settings.drillStep, target, from: start?.from } };
}

function readPlan(drill: ReadyDrill): DrillPlan {
  const settings = useSettings.getState();
  return {
    ...tempoOf(settings, usePlayer.getState()),
    spots: drill.spots,
    notesPerBeat: notesPerBeatOf(settings, drill),
    levels: levelsOf(settings, settings.beatsPerBar),
    sound: settings.metronomeSound,
    playNotes: settings.drillPlaysNotes,
  };
}

/** What Start or Resume would play. */
export const nextDrillScore = (drill: ReadyDrill) => drillScore(readPlan(drill), drillCue());

/** Starts the drill, or goes on with it if it is paused. */
export function startDrill(drill: ReadyDrill): void {
  const paused = drillCue();
  const rampStart = paused && usePlayer.getState().rampStart;
  startSound(
    { activity: 'drill', rampStart },
    () => readPlan(drill),
    (plan) => drillScore(plan, paused),
  );
}

const shownTempo = (settings = useSettings.getState(), player = usePlayer.getState()) =>
  tempoAt(tempoOf(settings, player), drillCue(player)?.pass ?? 0);

/** The tempo that a drill has sped up to, otherwise the one that is set. */
export function useDrillTempo(): number {
  useSettings((settings) => shownTempo(settings));
  return usePlayer((player) => shownTempo(undefined, player));
}

/** While a drill is speeding up, it goes on from this tempo and the saved starting tempo stays. */
export function setDrillTempo(drillBpm: number): void {
  const cue = drillCue();
  if (cue && useSettings.getState().drillSpeedsUp) restartRamp(drillBpm, cue.pass);
  else changeSettings({ drillBpm });
}

/** It goes on from the tempo that it has reached; switched off, it leaves the tempo there. */
export function changeSpeedUp(change: Partial<Settings>): void {
  const [cue, drillBpm] = [drillCue(), shownTempo()];
  if (cue) restartRamp(drillBpm, cue.pass);
  changeSettings(change.drillSpeedsUp === false ? { ...change, drillBpm } : change);
}
