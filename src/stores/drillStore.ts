/** The chosen drill, its own position, and its plan. Nothing here changes the fretboard's position. */
import { useMemo } from 'react';
import { create } from 'zustand';

import { placeIn } from '@/lib/positions/places';
import type { PositionSystem } from '@/lib/positions/position';
import { DRILLS, type DrillType } from '@/lib/practice/drills';
import { readyDrill, type DrillChoice, type ReadyDrill } from '@/lib/practice/readyDrill';
import { drillScore, type DrillPlan } from '@/lib/rhythm/drillScore';
import { swingOf } from '@/lib/rhythm/score';

import { metronomeClick, metronomeSwing } from './metronome';
import { startSound, stopNotes, usePlayer } from './playerStore';
import { rampedTempo } from './ramp';
import { changeSettings, useSettings, type Settings } from './settingsStore';
import { useSetup } from './setupStore';

/** What has been chosen in Drills. The rest comes from the fretboard. */
const useDrillChoice = create<DrillChoice>(() => ({}));

export const forgetDrillChoice = () => useDrillChoice.setState({}, true);

export function useDrill(): ReadyDrill | undefined {
  const { neckScale, positions, position } = useSetup();
  const { system = positions.at(0)?.system, hand = position } = useDrillChoice();
  const type = useSettings(({ drillType }) => drillType);
  const fretCount = useSettings((settings) => settings.fretCount);
  return useMemo(
    () => readyDrill(type, neckScale, { system, hand }, fretCount),
    [type, neckScale, system, hand, fretCount],
  );
}

// Choosing what is already chosen changes nothing, so a paused drill stays on its note.

export function chooseDrill(drillType: DrillType): void {
  if (drillType !== useSettings.getState().drillType) changeSettings({ drillType, drillNotesPerBeat: null });
}

export function chooseDrillSystem({ position }: ReadyDrill, system: PositionSystem): void {
  if (system === position.system) return;
  stopNotes();
  useDrillChoice.setState({ system, hand: position });
}

/** It stays in the same octave where it can, unless it is given the other. */
export function chooseDrillPosition(
  { positions, position }: ReadyDrill,
  index: number,
  upper = position.upper,
): void {
  const hand = placeIn(positions[index - 1], upper, useSettings.getState().fretCount);
  if (hand === position) return;
  stopNotes();
  useDrillChoice.setState({ hand });
}

/** The stored number belongs to the stored drill, and not to one that stands in for it. */
export const notesPerBeatOf = ({ drillType, drillNotesPerBeat }: Settings, { type }: ReadyDrill) =>
  (type === drillType && drillNotesPerBeat) || DRILLS[type].notesPerBeat;

export function chooseNotesPerBeat(drill: ReadyDrill, drillNotesPerBeat: number): void {
  if (drillNotesPerBeat === notesPerBeatOf(useSettings.getState(), drill)) return;
  chooseDrill(drill.type);
  changeSettings({ drillNotesPerBeat });
}

export const drillSwing = (settings: Settings, drill: ReadyDrill) =>
  swingOf(notesPerBeatOf(settings, drill), metronomeSwing(settings));

/** The cue of a drill that is running or paused. */
const drillCue = ({ cue } = usePlayer.getState()) => (cue?.kind === 'drill' ? cue : undefined);

export const drillTempo = rampedTempo({
  fields: { bpm: 'drillBpm', on: 'drillSpeedsUp', step: 'drillStep', target: 'drillTarget' },
  unit: 'pass',
  onlyRises: true,
  countOf(player) {
    const cue = drillCue(player);
    return cue && { now: cue.pass, next: cue.pass };
  },
});

function readPlan(drill: ReadyDrill): DrillPlan {
  const settings = useSettings.getState();
  return {
    ...drillTempo.read(),
    ...metronomeClick(settings),
    spots: drill.spots,
    notesPerBeat: notesPerBeatOf(settings, drill),
    swing: drillSwing(settings, drill),
    playNotes: settings.drillPlaysNotes,
  };
}

/** What Start or Resume would play. */
export const nextDrillScore = (drill: ReadyDrill) => drillScore(readPlan(drill), drillCue());

/** Starts the drill, or goes on with it if it is paused. */
export function startDrill(drill: ReadyDrill): void {
  const cue = drillCue();
  startSound(
    { activity: 'drill', cue, rampStart: cue && usePlayer.getState().rampStart },
    () => readPlan(drill),
    (plan) => drillScore(plan, cue),
  );
}
