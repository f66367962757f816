/** The real engine and the phone's output on a simulated phone, and the trials that tests and benchmarks put it to. */
import { gapsOf } from '@/lib/numbers';
import { drillNotes } from '@/lib/practice/drills';
import { positionRun } from '@/lib/practice/runs';
import { drillScore, type DrillPlan } from '@/lib/rhythm/drillScore';
import { metronomeScore, type MetronomePlan } from '@/lib/rhythm/metronome';
import { runScore, type RunPlan } from '@/lib/rhythm/runScore';
import { secondsPerBeat, type Score } from '@/lib/rhythm/score';
import type { Sound } from '@/lib/sound/sound';
import { createClipEngine } from '@/services/audio/clipEngine';
import { createOutput } from '@/services/audio/output';
import { perform, type TimedCue } from '@/services/audio/perform';

import { neckScale, positionsOf } from './music';
import { bar, plan } from './plans';
import { phone } from './simulatedAudio';
import { thread } from './simulatedThread';

export function switchOn(conditions: Parameters<typeof phone.reset>[0] = {}) {
  thread.install();
  phone.reset(conditions);
  const engine = createClipEngine(createOutput());
  const events: string[] = [];
  const cues: (TimedCue & { at: number })[] = [];
  engine.listen((event) => events.push(event));

  function play<S extends Score>(score: S) {
    const playing = perform(engine, score, {
      delay: () => 0,
      onCue: (cue) => cues.push({ ...cue, at: thread.seconds() }),
      onEnd() {
        events.push('end');
        playing.stop();
      },
    });
    return playing;
  }

  function startMetronome(first: Partial<MetronomePlan> = {}) {
    const { revise, stop } = play(metronome(first));
    const change = (next: Partial<MetronomePlan>) =>
      revise((score, beat) => score.changedAt(beat, plan({ ...first, ...next })));
    return { stop, change };
  }

  const tap = (midi: number) => engine.playNote(midi, engine.now(), 1.2);
  return { engine, events, cues, play, startMetronome, tap };
}

export const POSITIONS = positionsOf('3nps', 'G', 'major');
const LOW_SETUP = ['G', 'major', 'eight-string-standard'] as const;
const EIGHT_STRINGS = positionsOf('3nps', ...LOW_SETUP);
const SEQUENCE = drillNotes('sequence4', POSITIONS[0], neckScale('G', 'major')).spots;

export const CLICK = { levels: bar('Annn'), sound: 'click' } as const;

export const metronome = (change: Partial<MetronomePlan> = {}) => metronomeScore(plan(change));

/** It takes hours to reach its loop. */
export const slowRamp = (bpm = 60) => metronome({ bpm, ramp: { step: 1, every: 32, target: 300 } });

/** The longest that a pass can be. */
export const longDrill = (change: Partial<DrillPlan> = {}) =>
  drill({ spots: drillNotes('sequence4', EIGHT_STRINGS[0], neckScale(...LOW_SETUP)).spots, ...change });

export const drill = (change: Partial<DrillPlan> = {}, step = 0) =>
  drillScore(
    {
      spots: SEQUENCE,
      bpm: 80,
      notesPerBeat: 2,
      ...CLICK,
      playNotes: true,
      ...change,
    },
    { step, pass: 0 },
  );

export const playAll = (change: Partial<RunPlan> = {}) =>
  runScore({
    runs: POSITIONS.map((position) => positionRun(position)),
    bpm: 100,
    notesPerBeat: 2,
    ...change,
  });

/** Play all on eight strings, repeating over a low root: the most that there is to build. */
export const playAllOverRoot = (change: Partial<RunPlan> = {}) =>
  playAll({
    runs: EIGHT_STRINGS.map((position) => positionRun(position)),
    repeat: true,
    drone: 31,
    ...change,
  });

export const playPosition = (change: Partial<RunPlan> = {}) =>
  playAll({ runs: [positionRun(POSITIONS[0])], repeat: true, ...change });

/** What is left to play by itself, for how many seconds, and how many timed handovers that takes. */
export const UNTOUCHED: [name: string, score: () => Score, seconds: number, handovers: number][] = [
  ['Metronome, 97 BPM in swung sixteenths', () => metronome({ bpm: 97, clicksPerBeat: 4, swing: 67 }), 30, 0],
  ['Silent bars, 8 and 8 at 60 BPM', () => metronome({ bpm: 60, silence: { play: 8, rest: 8 } }), 140, 0],
  [
    'Silent bars, too long for one loop',
    () => metronome({ bpm: 55, levels: bar('Annnnnnnnnnn'), silence: { play: 4, rest: 8 } }),
    170,
    0,
  ],
  [
    'Metronome ramp, 80 to 120 BPM',
    () => metronome({ bpm: 80, ramp: { step: 10, every: 4, target: 120 } }),
    60,
    1,
  ],
  [
    'Metronome ramp, too long for one clip',
    () => metronome({ bpm: 80, ramp: { step: 2, every: 4, target: 120 } }),
    210,
    1,
  ],
  ['Drill, 80 BPM', () => drill(), 110, 0],
  ['Drill, too long for one loop', () => drill({ bpm: 40, notesPerBeat: 1 }), 60, 0],
  ['The same past four minutes', () => drill({ bpm: 40, notesPerBeat: 1 }), 250, 1],
  ['Drill ramp, 160 to 220 BPM', () => drill({ bpm: 160, ramp: { step: 20, target: 220 } }), 90, 1],
  ['Drill, resumed', () => drill({ bpm: 160 }, 41), 40, 1],
  ['Play position, repeating', playPosition, 30, 0],
  ['The same after a count-in', () => playPosition({ click: CLICK }), 30, 1],
  ['Play all', () => playAll(), 70, 0],
];

/** The sounds of a score's first seconds, straight from its beats. */
export function writtenSounds(score: Score, seconds: number): Sound[] {
  const sounds: Sound[] = [];
  for (let index = 0, time = 0, beat; time < seconds && (beat = score.beatAt(index)); index++) {
    for (const sound of beat.sounds) sounds.push({ ...sound, when: time + sound.when });
    time += secondsPerBeat(beat.bpm);
  }
  return sounds.filter(({ when }) => when < seconds);
}

/** Plays a score with uneven starts and a stalling thread. Returns how many ms each gap was off, worst first. */
export async function untouchedErrors(score: Score, seconds: number) {
  const { play, events } = switchOn({ laterStarts: [0.05, 0.2] });
  thread.stall();
  await thread.run(seconds, () => play(score));
  const heard = phone.heard();
  // Sounds that fall together are heard as one.
  const written = [...new Set(writtenSounds(score, seconds).map(({ when }) => when))];
  const writtenGaps = gapsOf(written);
  const errors = gapsOf(heard).map((gap, i) => 1000 * Math.abs(gap - writtenGaps[i]));
  // All but the last moments, which the slow start has pushed out of the recording.
  const missing = written.slice(heard.length).filter((time) => time < seconds - 2).length;
  return { errors: errors.sort((a, b) => b - a), missing, events };
}

/** Changes the sound of a running metronome again and again. Returns how many ms each gap was off, worst first. */
export async function changeErrors(
  inFlight: number,
  start: number,
  bpm: number,
  clicksPerBeat: number,
  changes: number,
) {
  const { startMetronome } = switchOn({ inFlight, laterStarts: [start - 0.008, start + 0.008] });
  const { change } = startMetronome({ bpm, clicksPerBeat, sound: 'wood' });
  await thread.run(0.2);
  for (let i = 0; i < changes; i++) await thread.run(3.07, () => change({ sound: i % 2 ? 'wood' : 'click' }));
  const errors = gapsOf(phone.heard()).map((gap) => 1000 * Math.abs(gap - 60 / bpm / clicksPerBeat));
  return errors.sort((a, b) => b - a);
}
