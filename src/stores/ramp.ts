/** The tempo of something that can ramp: what is saved, what the ramp has reached, and the changes to both. */
import { tempoAt, type Tempo } from '@/lib/rhythm/ramp';

import { restartRamp, usePlayer, type PlayerState } from './playerStore';
import { changeSettings, useSettings, type Settings } from './settingsStore';

type FieldOf<Value> = {
  [Field in keyof Settings]: Settings[Field] extends Value ? Field : never;
}[keyof Settings];

interface RampOwner {
  /** Where its ramp is stored. Without `every`, it steps each time. */
  fields: Record<'bpm' | 'step' | 'target', FieldOf<number>> & {
    on: FieldOf<boolean>;
    every?: FieldOf<number>;
  };
  /** What it counts. */
  unit: 'bar' | 'pass';
  /** From above its target it holds, and does not slow down. */
  onlyRises?: boolean;
  /** The bar or pass that is under way, and that of the next beat. Undefined when it is stopped. */
  countOf(player: PlayerState): { now: number; next: number } | undefined;
}

export function rampedTempo(owner: RampOwner) {
  const { fields, onlyRises, countOf } = owner;

  /** The tempo and the ramp of a plan. */
  function read(settings = useSettings.getState(), player = usePlayer.getState()): Tempo {
    if (!settings[fields.on]) return { bpm: settings[fields.bpm] };
    const start = countOf(player) && player.rampStart;
    const bpm = start?.bpm ?? settings[fields.bpm];
    const target = Math.max(settings[fields.target], onlyRises ? bpm : 0);
    const every = fields.every && settings[fields.every];
    return { bpm, ramp: { step: settings[fields.step], target, every, from: start?.from } };
  }

  const shown = (settings = useSettings.getState(), player = usePlayer.getState()) =>
    tempoAt(read(settings, player), countOf(player)?.now ?? 0);

  return {
    ...owner,
    read,

    /** The tempo that the ramp has reached, otherwise the one that is set. */
    useShown(): number {
      useSettings((settings) => shown(settings));
      return usePlayer((player) => shown(undefined, player));
    },

    /** A ramp goes on from this tempo. While it is sounding, the saved starting tempo stays. */
    set(bpm: number): void {
      const player = usePlayer.getState();
      const count = useSettings.getState()[fields.on] && countOf(player);
      if (count) restartRamp(bpm, count.next);
      if (!count || player.paused) changeSettings({ [fields.bpm]: bpm });
    },

    /** The ramp goes on from the tempo that it has reached; switched off, it leaves the tempo there. */
    changeRamp(change: Partial<Settings>): void {
      const [count, reached] = [countOf(usePlayer.getState()), shown()];
      if (count) restartRamp(reached, count.next);
      // A tempo that has not moved is not written: after a failed read, what is stored may differ.
      const leaves = change[fields.on] === false && reached !== useSettings.getState()[fields.bpm];
      changeSettings(leaves ? { ...change, [fields.bpm]: reached } : change);
    },
  };
}

export type RampedTempo = ReturnType<typeof rampedTempo>;
