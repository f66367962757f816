/** How the phone's output keeps time, on the simulated expo-audio. */
import { strumScore } from '@/lib/rhythm/strumScore';
import { SEAM_SILENCE } from '@/lib/sound/sound';
import { gapsOf, toLevels } from '@test/hearing';
import {
  changeErrors,
  CLICK,
  drill,
  metronome,
  playAll,
  playPosition,
  POSITIONS,
  switchOn,
  UNTOUCHED,
  untouchedErrors,
  writtenSounds,
} from '@test/phoneTrials';
import { samplesOf } from '@test/plans';
import { phone } from '@test/simulatedAudio';
import { thread } from '@test/simulatedThread';

const { run } = thread;
const beatsShown = (cues) => cues.filter(({ onBeat }) => onBeat).map(({ at }) => at);

test.each(UNTOUCHED)(
  '%s: with uneven starts and a stalling thread, no gap is 1 ms off',
  async (_, score, seconds, handovers) => {
    const { errors, missing, events } = await untouchedErrors(score(), seconds);
    expect([missing, events]).toEqual([0, []]);
    expect(errors[handovers]).toBeLessThan(1);
    // A stall, and the widest difference between two starts.
    expect(errors[0]).toBeLessThan(400 + 150);
  },
);

describe.each([0, 0.15, 0.25])('with %f s in flight', (inFlight) => {
  test.each([
    [0.05, 120, 4],
    [0.2, 120, 4],
    [0.12, 280, 4],
    [0.12, 100, 1],
  ])(
    'and starts of %f s, every change at %i BPM × %i lands within 30 ms, and no click is doubled or dropped',
    async (start, bpm, clicksPerBeat) => {
      const errors = await changeErrors(inFlight, start, bpm, clicksPerBeat, 6);
      expect(errors.length).toBeGreaterThan((17 * bpm * clicksPerBeat) / 60);
      expect(errors[0]).toBeLessThan(30);
    },
  );
});

test('a count-in that is over in a moment leads into its loop on time', async () => {
  const { play } = switchOn({ inFlight: 0.15 });
  await run(6, () =>
    play(playPosition({ bpm: 300, notesPerBeat: 1, click: { ...CLICK, levels: ['accent'] } })),
  );
  expect(Math.max(...gapsOf(phone.heard()))).toBeLessThan(0.2 + 0.03);
});

test('the last clicks before a change are heard, however long their copy has waited', async () => {
  const { change } = switchOn({ laterStarts: [0.3, 0.3] }).startMetronome({
    bpm: 30,
    clicksPerBeat: 4,
    swing: 75,
  });
  await run(1.5);
  for (let i = 0; i < 8; i++) await run(4.25, () => change({ sound: i % 2 ? 'click' : 'wood' }));
  expect(Math.max(...gapsOf(phone.heard()))).toBeLessThan(0.75 + 0.03);
});

test('the sound that is heard changes, within a second', async () => {
  const { change } = switchOn().startMetronome({ bpm: 30 });
  await run(2.5);
  await run(3, () => change({ bpm: 200 }));
  const heard = phone.heard(2.6);
  expect(heard[0]).toBeLessThan(3.5);
  expect(new Set(gapsOf(heard).map((gap) => gap.toFixed(3)))).toEqual(new Set(['0.300']));
});

test.each([
  ['loop', (bpm) => drill({ bpm, playNotes: false, notesPerBeat: 1 })],
  ['queue', (bpm) => metronome({ bpm, ramp: { step: 1, every: 32, target: 300 } })],
])('a %s that is slow to build and load still takes over on a beat', async (_, scoreAt) => {
  const { play, events } = switchOn({ inFlight: 0.15, loading: 0.3 });
  thread.workDone = () => 0.5;
  const { revise } = play(scoreAt(240));
  await run(5);
  await run(6, () => revise(() => scoreAt(150)));
  const gaps = gapsOf(phone.heard(5)).map((gap) => Math.round(gap / 0.05) * 50);
  expect([gaps.join(' '), events]).toEqual([expect.stringMatching(/^(250 ){1,11}(400 )+400$/), []]);
});

test.each([
  ['a root note under a queue of links', () => playAll({ drone: 31 }), 21],
  ['a root note under a loop', () => playPosition({ drone: 31 }), 21],
  ['a strum', () => strumScore(POSITIONS[0].cells.filter((_, i) => i % 3 === 0)), 1.9],
])('%s reaches the speaker as one unbroken mix', async (_, scoreOf, seconds) => {
  const score = scoreOf();
  const { play } = switchOn();
  await run(seconds + 1, () => play(score));
  const from = phone.players[0].spans[0].from + SEAM_SILENCE;
  const written = toLevels(samplesOf({ sounds: writtenSounds(score, seconds), seconds }));
  const heard = phone.speaker(from, from + seconds);
  expect(heard.findIndex((level, i) => Math.abs(level - written[i]) > 0.001)).toBe(-1);
});

test('a steady hour needs no JavaScript, and the lights are still with it', async () => {
  const { startMetronome, cues } = switchOn();
  await run(2, () => startMetronome({ bpm: 97 }));
  const [first] = phone.heard();
  thread.block(first + 3600 - thread.seconds());
  await run(0.8);
  expect(Math.abs(phone.heard(first + 3600.3)[0] - first - (5821 * 60) / 97)).toBeLessThan(0.01);
  expect(4 * cues.at(-1).bar + cues.at(-1).beatInBar).toBe(5821);
});

test.each([0.05, 0.45, 1.3, 2.4])(
  'after a start of %f s the lights are with the sound, on a clock that never runs backwards and reads sparingly',
  async (firstStart) => {
    const { engine, startMetronome, cues, events } = switchOn({ firstStart });
    startMetronome();
    await run(firstStart);
    const readsBefore = phone.players[0].reads;
    const readings = [];
    for (let i = 0; i < 1000; i++) await run(0.005, () => readings.push(engine.now()));
    expect(Math.min(...gapsOf(readings))).toBeGreaterThanOrEqual(0);
    const [heard, shown] = [phone.heard().slice(0, 10), beatsShown(cues)];
    expect([heard.length, events]).toEqual([10, []]);
    expect(Math.max(...heard.map((at, i) => Math.abs(shown[i] - at)))).toBeLessThan(0.025);
    expect(phone.players[0].reads - readsBefore).toBeLessThan(40);
  },
);

test('over AirPlay, with two seconds in flight, a queue plays every note and a change lands on a beat', async () => {
  const { play, events } = switchOn({ inFlight: 2 });
  const { revise } = play(metronome({ bpm: 240, ramp: { step: 1, every: 32, target: 300 } }));
  await run(5);
  await run(12, () => revise(() => metronome({ bpm: 150 })));
  const gaps = gapsOf(phone.heard()).map((gap) => Math.round(gap / 0.05) * 50);
  expect([gaps.join(' '), events]).toEqual([expect.stringMatching(/^(250 )+(400 )+400$/), []]);
});

test('a position read that blocks does not put the clock ahead', async () => {
  const { engine, startMetronome } = switchOn();
  await run(2, startMetronome);
  const lead = () => engine.now() - thread.seconds();
  const before = lead();
  phone.uiThread = 0.15;
  await run(2);
  phone.uiThread = 0;
  expect(Math.abs(lead() - before)).toBeLessThan(0.003);
});

test('an interruption during silent bars is noticed, and nothing comes back by itself', async () => {
  const { startMetronome, events } = switchOn();
  await run(50, () => startMetronome({ bpm: 60, silence: { play: 8, rest: 8 } }));
  const resume = phone.interrupt('background');
  await run(5);
  await run(20, resume);
  expect([events, phone.heard(50)]).toEqual([['interrupted'], []]);
});
