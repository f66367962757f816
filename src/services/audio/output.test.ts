/** The real engine and the phone's output, on the simulated expo-audio player. */
import { metronomeScore } from '@/lib/rhythm/metronome';
import { runScore } from '@/lib/rhythm/noteScores';
import { seededNoise } from '@/lib/sound/sound';
import { gapsOf } from '@test/hearing';
import { plan } from '@test/plans';
import { phone, setAudioModeAsync } from '@test/simulatedAudio';

import { createClipEngine } from './clipEngine';
import { createOutput } from './output';
import { perform } from './perform';

let engine, events, cues;
const wall = () => performance.now() / 1000;
const wait = (seconds) => jest.advanceTimersByTime(seconds * 1000);
const settle = (seconds) => jest.advanceTimersByTimeAsync(seconds * 1000);
const heardGaps = () => gapsOf(phone.heard().map(({ at }) => at));
const tap = (midi) => engine.playNote(midi, engine.now(), 1);

function play(score, onEnd = () => {}) {
  return perform(engine, score, { delay: () => 0, onCue: (cue) => cues.push({ ...cue, at: wall() }), onEnd });
}

function metronome(first) {
  const { revise, stop } = play(metronomeScore(plan(first)));
  return { stop, change: (next) => revise((score, beat) => score.changedAt(beat, plan(next))) };
}

beforeEach(() => {
  jest.clearAllTimers();
  phone.reset();
  [events, cues] = [[], []];
  engine = createClipEngine(createOutput());
  engine.listen((event) => events.push(event));
});

test('it plays in silent mode, mixes with other apps, keeps the session open, and survives a refused mode', async () => {
  setAudioModeAsync.mockRejectedValueOnce(new Error('refused'));
  engine = createClipEngine(createOutput());
  tap(45);
  await settle(2);
  expect(setAudioModeAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' }),
  );
  expect(phone.players[0].options).toEqual({ keepAudioSessionActive: true });
  expect([phone.heard().length, engine.isAvailable()]).toEqual([1, true]);
});

test('a steady hour is one clip, needs no JavaScript, and the lights are still with it', () => {
  metronome({ bpm: 97 });
  wait(1);
  // An hour passes in which no timer fires.
  const frozen = jest.spyOn(performance, 'now').mockReturnValue(performance.now() + 3_600_000);
  const clicks = phone.heard();
  const [first, last] = [clicks[0].at, clicks.at(-1).at];
  expect(clicks).toHaveLength(5822);
  expect(Math.abs(last - first - (5821 * 60) / 97)).toBeLessThan(0.01);
  wait(0.02);
  expect(4 * cues.at(-1).bar + cues.at(-1).beatInBar).toBe(5821);
  expect(phone.players).toHaveLength(1);
  frozen.mockRestore();
});

test.each([0.05, 0.2])(
  'with %f s of start latency the clock waits for the sound, never runs backwards, and is read sparingly',
  (latency) => {
    phone.startLatency = latency;
    metronome({});
    const readings = Array.from({ length: 2000 }, () => (wait(0.005), engine.now()));
    expect(Math.min(...gapsOf(readings))).toBeGreaterThanOrEqual(0);
    const lights = cues.filter(({ onBeat }) => onBeat);
    expect(lights).toHaveLength(20);
    expect(phone.heard()).toHaveLength(20);
    phone.heard().forEach(({ at }, i) => expect(Math.abs(lights[i].at - at)).toBeLessThan(0.02));
    expect(phone.players[0].reads).toBeLessThan(70);
  },
);

test.each([0.05, 0.12, 0.2])(
  'with %f s of start latency, once learned, every handover lands within 30 ms',
  (latency) => {
    phone.startLatency = latency;
    const { change } = metronome({});
    for (let i = 0; i < 30; i++) {
      wait(1.13);
      change({ sound: i % 2 ? 'click' : 'wood' });
    }
    wait(2);
    expect(phone.players).toHaveLength(31);
    expect(heardGaps().length).toBeGreaterThan(68);
    expect(Math.max(...heardGaps().map((gap) => Math.abs(gap - 0.5)))).toBeLessThan(0.03);
  },
);

test('1,000 random starts, stops and changes never leave two clips sounding or a player unreleased', () => {
  const noise = seededNoise(31_337);
  const between = (low, high) => Math.round(low + ((noise() + 1) / 2) * (high - low));
  const anyPlan = () => ({
    bpm: between(30, 300),
    clicksPerBeat: between(1, 4),
    trainer: noise() > 0.7 ? { step: 20, bars: 1, target: 300 } : undefined,
    silence: noise() > 0.7 ? { play: 1, rest: between(1, 8) } : undefined,
  });
  let running;
  for (let step = 0; step < 1000; step++) {
    const roll = noise();
    if (running && roll > -0.4) running.change(anyPlan());
    else {
      running?.stop();
      expect(phone.live()).toEqual([]);
      running = roll > -0.8 ? metronome(anyPlan()) : undefined;
    }
    wait(between(0, 900) / 1000);
    expect(phone.live().length).toBeLessThanOrEqual(3);
  }
  running?.stop();
  const spans = phone.players
    .flatMap((player) => player.spans)
    .filter(({ from, to }) => to > from)
    .sort((a, b) => a.from - b.from);
  // A clip begins with 15 ms of silence, which the end of the one before may run into.
  const overlaps = spans.slice(1).map(({ from }, i) => spans[i].to - from);
  expect(spans.length).toBeGreaterThan(400);
  expect(Math.max(...overlaps)).toBeLessThan(0.015);
  expect(phone.players.filter(({ released, removed }) => !released || !removed)).toEqual([]);
  expect(events).toEqual([]);
});

test('dragging the slider end to end loads only a few clips', () => {
  const { change } = metronome({ bpm: 30 });
  for (let bpm = 30; bpm <= 300; bpm += 2) {
    change({ bpm });
    wait(0.016);
  }
  wait(2);
  expect(phone.players.length).toBeLessThanOrEqual(5);
  expect(heardGaps().at(-1)).toBeCloseTo(0.2, 3);
});

test('a run of several clips plays every note, ends by itself and releases its players', () => {
  const spots = Array.from({ length: 23 }, (_, i) => ({ midi: 45 + i }));
  const onEnd = jest.fn(() => run.stop());
  const run = play(runScore([{ spots }, { spots }], { bpm: 100, notesPerBeat: 2 }), onEnd);
  wait(16);
  expect(phone.heard()).toHaveLength(46);
  expect([onEnd.mock.calls.length, phone.live(), events]).toEqual([1, [], []]);
});

test('paused from outside, it says so and nothing starts by surprise afterwards', async () => {
  metronome({});
  wait(1.1);
  tap(45);
  await settle(0.3);
  const resume = phone.interrupt();
  await settle(0.6);
  const before = phone.heard().length;
  resume();
  await settle(3);
  expect([events, phone.heard().length, phone.live()]).toEqual([['interrupted'], before, []]);
});

test.each(['create', 'load', 'play', 'frozen'])(
  'when the player fails (%s), sound is off and the lights run on',
  (fault) => {
    phone.fault = fault;
    const { stop } = metronome({});
    wait(6);
    expect([engine.isAvailable(), events, phone.live()]).toEqual([false, ['availability'], []]);
    expect(cues.at(-1).bar).toBe(2);
    stop();
    phone.fault = undefined;
    metronome({});
    wait(1);
    expect(engine.isAvailable()).toBe(true);
  },
);

test.each(['create', 'load', 'play', 'frozen'])(
  'a tap that makes no sound (%s) says sound is off',
  async (fault) => {
    phone.fault = fault;
    tap(45);
    await settle(2);
    expect(engine.isAvailable()).toBe(false);
  },
);

test('at volume 0, sound is off for notes but not for the metronome', () => {
  engine.setNoteVolume(0);
  tap(45);
  expect(engine.isAvailable()).toBe(false);
  metronome({});
  expect(engine.isAvailable()).toBe(true);
});

test('taps sound over the metronome, reuse their players, and keep the pool small', async () => {
  metronome({ bpm: 30 });
  for (const pause of [1.5, 0.4, 1.5]) {
    tap(45);
    await settle(pause);
  }
  expect(phone.players).toHaveLength(2);
  expect(phone.players[1].heard()).toHaveLength(3);
  for (let midi = 40; midi < 90; midi++) tap(midi);
  expect(phone.live()).toHaveLength(13);
  await settle(0.3);
  engine.stopTaps();
  expect(phone.live()).toEqual([phone.players[0]]);
  expect(phone.players[0].playing).toBe(true);
});

test('a replaced clip is stopped well before its own next note, and at once if it has gone quiet', () => {
  const notes = (bpm) => runScore([{ spots: Array(40).fill({ midi: 50 }) }], { bpm, notesPerBeat: 2 });
  const run = play(notes(100));
  wait(1);
  run.revise(() => notes(90));
  wait(2);
  const [{ from, to }] = phone.players[0].spans;
  expect(0.3 - ((to - from - 0.015) % 0.3)).toBeGreaterThan(0.03);
  run.stop();

  const { change } = metronome({ bpm: 30 });
  wait(1);
  change({ bpm: 31 });
  wait(0.09);
  expect(phone.live()).toEqual([phone.players.at(-1)]);
});
