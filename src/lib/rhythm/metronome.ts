/** The metronome as a score: the bar, its subdivisions, its ramp and silent bars. */
import { range } from 'es-toolkit/math/range';
import { isEqual } from 'es-toolkit/predicate/isEqual';

import type { ClickSound } from '@/lib/sound/sound';

import type { BeatLevel } from './beatLevels';
import { steadyFrom, tempoAt, type Tempo } from './ramp';
import { partTime, type PlannedScore } from './score';

export interface MetronomePlan extends Tempo {
  sound: ClickSound;
  /** One for each beat of the bar. */
  levels: BeatLevel[];
  clicksPerBeat: number;
  swing?: number;
  silence?: { play: number; rest: number };
}

/** `origin` is the bar that the plan took over in, that bar's first beat, and where silent bars count from. */
export function metronomeScore(
  plan: MetronomePlan,
  origin = { bar: 0, downbeat: 0, silenceBar: 0 },
): PlannedScore<MetronomePlan> {
  const { levels, clicksPerBeat, swing, sound, silence } = plan;
  const cycleBars = silence ? silence.play + silence.rest : 1;
  const steadyBar = steadyFrom(plan);
  // Once steady, the loop is the cycle of silent bars that is under way.
  const barsToLoop =
    steadyBar > origin.bar ? steadyBar - origin.bar : -((origin.bar - origin.silenceBar) % cycleBars);

  function momentAt(beat: number) {
    const sinceDownbeat = Math.floor(beat) - origin.downbeat;
    const bar = origin.bar + Math.floor(sinceDownbeat / levels.length);
    const waiting = silence !== undefined && (bar - origin.silenceBar) % cycleBars >= silence.play;
    return { bar, beatInBar: sinceDownbeat % levels.length, waiting };
  }

  return {
    repeat: {
      from: origin.downbeat + barsToLoop * levels.length,
      beats: cycleBars * levels.length,
    },
    cueAt: (beat) => ({ kind: 'metronome', ...momentAt(beat), onBeat: beat % 1 < 0.5 }),
    beatAt(beat) {
      const { bar, beatInBar, waiting } = momentAt(beat);
      const level = levels[beatInBar];
      const timing = { bpm: tempoAt(plan, bar), parts: clicksPerBeat, swing };
      const sounds = range(waiting || level === 'silent' ? 0 : clicksPerBeat).map((part) => ({
        kind: 'click' as const,
        sound,
        accent: part > 0 ? ('subdivision' as const) : level === 'accent',
        when: partTime(timing, part),
      }));
      return { ...timing, sounds };
    },
    changedAt(beat, next) {
      const moment = momentAt(beat);
      const barIsOver = moment.beatInBar >= next.levels.length;
      const bar = moment.bar + (barIsOver ? 1 : 0);
      const downbeat = barIsOver ? beat : beat - moment.beatInBar;
      const silenceBar = isEqual(next.silence, silence) ? origin.silenceBar : bar;
      return metronomeScore(next, { bar, downbeat, silenceBar });
    },
  };
}
