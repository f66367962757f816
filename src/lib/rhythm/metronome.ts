/** The metronome as a score: the bar, its subdivisions, the speed trainer and silent bars. */
import { clamp } from 'es-toolkit/math/clamp';
import { range } from 'es-toolkit/math/range';

import type { ClickSound } from '@/lib/sound/sound';

import type { BeatLevel } from './beatLevels';
import { secondsPerBeat, type Score } from './score';

export interface MetronomePlan {
  bpm: number;
  /** Counts the times that the user has set the tempo. Each one restarts the trainer, even at the same number. */
  tempoEdits?: number;
  sound: ClickSound;
  /** One for each beat of the bar. */
  levels: BeatLevel[];
  clicksPerBeat: number;
  trainer?: { step: number; bars: number; target: number };
  silence?: { play: number; rest: number };
}

/** Where a plan took over. */
interface Origin {
  /** The bar that it took over in, and that bar's first beat. */
  bar: number;
  downbeat: number;
  /** The trainer counts from this bar and tempo. */
  rampBar: number;
  rampBpm: number;
  /** Silent bars count from this bar. */
  silenceBar: number;
}

export interface MetronomeScore extends Score {
  /** The score that goes on from `beat` with another plan, keeping the place in the bar. */
  changedAt(beat: number, plan: MetronomePlan): MetronomeScore;
}

/** The longest plain bar, 12 beats at 30 BPM, is still one clip from the start. */
const LONGEST_OPENING = 25;

const differ = (a?: object, b?: object) => JSON.stringify(a) !== JSON.stringify(b);

function scoreFrom(plan: MetronomePlan, origin: Origin): MetronomeScore {
  const { levels, clicksPerBeat, sound, silence } = plan;
  const { step, bars, target } = plan.trainer ?? { step: 1, bars: 1, target: origin.rampBpm };
  const distance = target - origin.rampBpm;
  const cycleBars = silence ? silence.play + silence.rest : 1;
  const steadyBar = origin.rampBar + Math.ceil(Math.abs(distance) / step) * bars;

  function placeOf(beat: number) {
    const sinceDownbeat = Math.floor(beat) - origin.downbeat;
    const bar = origin.bar + Math.floor(sinceDownbeat / levels.length);
    const reach = Math.floor((bar - origin.rampBar) / bars) * step;
    return {
      bar,
      beatInBar: sinceDownbeat % levels.length,
      bpm: origin.rampBpm + clamp(distance, -reach, reach),
      waiting: silence !== undefined && (bar - origin.silenceBar) % cycleBars >= silence.play,
    };
  }

  return {
    longestOpening: LONGEST_OPENING,
    repeat: {
      from: origin.downbeat + (steadyBar - origin.bar) * levels.length,
      beats: cycleBars * levels.length,
    },
    cueAt: (beat) => ({ ...placeOf(beat), onBeat: beat % 1 < 0.5, tempoEdits: plan.tempoEdits }),
    beatAt(beat) {
      const { beatInBar, bpm, waiting } = placeOf(beat);
      const level = levels[beatInBar];
      const sounds = range(waiting || level === 'silent' ? 0 : clicksPerBeat).map((part) => ({
        kind: 'click' as const,
        sound,
        accent: part > 0 ? ('subdivision' as const) : level === 'accent',
        when: (part * secondsPerBeat(bpm)) / clicksPerBeat,
      }));
      return { bpm, parts: clicksPerBeat, sounds };
    },
    changedAt(beat, next) {
      const place = placeOf(beat);
      const barIsOver = place.beatInBar >= next.levels.length;
      const bar = place.bar + (barIsOver ? 1 : 0);
      const tempoSet = next.bpm !== plan.bpm || next.tempoEdits !== plan.tempoEdits;
      const rampRestarts = tempoSet || differ(next.trainer, plan.trainer);
      return scoreFrom(next, {
        bar,
        downbeat: barIsOver ? beat : beat - place.beatInBar,
        rampBar: rampRestarts ? bar : origin.rampBar,
        rampBpm: tempoSet ? next.bpm : rampRestarts ? place.bpm : origin.rampBpm,
        silenceBar: differ(next.silence, silence) ? bar : origin.silenceBar,
      });
    },
  };
}

export const metronomeScore = (plan: MetronomePlan): MetronomeScore =>
  scoreFrom(plan, { bar: 0, downbeat: 0, rampBar: 0, rampBpm: plan.bpm, silenceBar: 0 });
