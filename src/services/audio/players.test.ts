/** How the phone's output looks after its players, on the simulated expo-audio: files, taps, interruptions and faults. */
import { Platform } from 'react-native';

import { seededNoise } from '@/lib/sound/sound';
import { gapsOf, toLevels } from '@test/hearing';
import { drill, metronome, playAll, switchOn } from '@test/phoneTrials';
import { samplesOf } from '@test/plans';
import { phone } from '@test/simulatedAudio';
import { thread } from '@test/simulatedThread';

const { run, seconds: wall } = thread;
const sourceCount = () => phone.players.flatMap(({ sources }) => sources).length;
const peak = (levels) => levels.reduce((most, level) => Math.max(most, Math.abs(level)), 0);

/** The players that are left when a failure has freed every spare one. */
async function leaked(tap) {
  await run(2);
  phone.fault = 'create';
  await run(0.1, () => tap(100));
  return phone.live();
}

test('it plays in silent mode, mixes with other apps, keeps the session open, and survives a refused mode', async () => {
  const { engine, tap } = switchOn({ refusesMode: true });
  await run(2, () => tap(45));
  expect(phone.mode).toMatchObject({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' });
  expect(phone.players[0].options).toEqual(Platform.select({ ios: { keepAudioSessionActive: true } }));
  expect([phone.heard().length, engine.isAvailable()]).toEqual([1, true]);
});

describe('files', () => {
  test.each([
    ['the metronome', () => metronome(), 10],
    ['silent bars', () => metronome({ bpm: 60, silence: { play: 8, rest: 8 } }), 130],
    ['a ramp', () => metronome({ ramp: { step: 20, every: 4, target: 160 } }), 20],
    ['a drill of a minute a pass', () => drill({ bpm: 60 }), 135],
  ])('%s loads nothing more as it repeats, nor after Stop and Start', async (_, score, seconds) => {
    const { play } = switchOn();
    const { stop } = play(score());
    await run(12);
    const loaded = [sourceCount(), phone.bytesWritten];
    await run(seconds);
    await run(1, stop);
    const restartedAt = wall();
    await run(20, () => play(score()));
    expect([sourceCount(), phone.bytesWritten]).toEqual(loaded);
    expect(phone.heard(restartedAt)[0] - restartedAt).toBeLessThan(0.15);
  });

  test('a tempo that was reached by a change is not written again at Start', async () => {
    const { startMetronome } = switchOn();
    const { change, stop } = startMetronome();
    await run(2.3);
    await run(3, () => change({ bpm: 90 }));
    const written = phone.bytesWritten;
    await run(1, stop);
    await run(2, () => startMetronome({ bpm: 90 }));
    expect(phone.bytesWritten).toBe(written);
  });

  test('a score that is prepared writes nothing, and starts without being built', async () => {
    const { engine, play } = switchOn({ firstStart: 0.1 });
    thread.workDone = () => 1;
    await run(3, () => engine.prepare(drill()));
    expect(phone.players).toEqual([]);
    await run(1, () => play(drill()));
    expect(phone.heard()[0]).toBeLessThan(3.25);
  });

  test('a clip that is stopped while it is being built is never loaded', async () => {
    const { play } = switchOn();
    thread.workDone = () => 1;
    for (let i = 0; i < 4; i++) {
      const { stop } = play(drill({ bpm: 60 }));
      await run(0.1);
      stop();
    }
    await run(10);
    expect(phone.players).toHaveLength(0);
  });

  test('dragging the slider end to end loads only a few clips', async () => {
    const { change } = switchOn().startMetronome({ bpm: 30 });
    for (let bpm = 30; bpm <= 300; bpm += 2) await run(0.016, () => change({ bpm }));
    await run(2);
    expect(phone.bytesWritten).toBeLessThan(1_500_000);
    expect(sourceCount()).toBeLessThanOrEqual(8);
    expect(gapsOf(phone.heard()).at(-1)).toBeCloseTo(0.2, 3);
  });

  test('a queue plays to its end and is released, and on Android holds only the next few links', async () => {
    const { play, events } = switchOn();
    await run(32, () => play(playAll({ bpm: 300 })));
    const [queue] = phone.players;
    expect([phone.heard().length, events, queue.released]).toEqual([7 * 35, ['end'], true]);
    expect(queue.sources).toHaveLength(8);
    expect(queue.removed).toBe(Platform.select({ ios: 0, android: 5 }));
  });
});

test('random starts, stops and changes never double a click, leak a player or leave one sounding', async () => {
  const { startMetronome, tap, events } = switchOn({ inFlight: 0.1 });
  const noise = seededNoise(31_337);
  const between = (low, high) => Math.round(low + ((noise() + 1) / 2) * (high - low));
  const anyPlan = () => ({
    bpm: between(30, 200),
    clicksPerBeat: between(1, 4),
    ramp: noise() > 0.7 ? { step: 20, every: 1, target: 200 } : undefined,
    silence: noise() > 0.7 ? { play: 1, rest: between(1, 2) } : undefined,
  });
  for (let round = 0; round < 40; round++) {
    const { change, stop } = startMetronome(anyPlan());
    const startedAt = wall();
    for (let changes = between(0, 8); changes > 0; changes--)
      await run(between(0, 1500) / 1000, () => change(anyPlan()));
    await run(1, stop);
    // The fastest clicks are 75 ms apart, and a change may be 30 ms early.
    expect(Math.min(...gapsOf(phone.heard(startedAt)))).toBeGreaterThan(0.045);
    expect(phone.live().filter((player) => player.isPlaying())).toEqual([]);
  }
  expect([events, phone.players.length > 100]).toEqual([[], true]);
  expect(await leaked(tap)).toEqual([]);
});

describe('interruptions', () => {
  test('leaving the app at any moment of a start, a change or a tap leaves nothing to come back', async () => {
    const { engine, play, tap, events } = switchOn({ inFlight: 0.1, loading: 0.12 });
    const noise = seededNoise(2024);
    const upTo = (most) => ((noise() + 1) / 2) * most;
    const scores = [
      (bpm) => metronome({ bpm }),
      (bpm) => metronome({ bpm, levels: ['accent'], ramp: { step: 50, every: 1, target: 300 } }),
      (bpm) => drill({ bpm }),
      (bpm) => playAll({ bpm }),
    ];
    const anyScore = () => scores[Math.floor(upTo(4))](200 + 10 * Math.floor(upTo(4)));
    for (let round = 0; round < 80; round++) {
      let playing = play(anyScore());
      const acts = [
        () => (playing.stop(), (playing = play(anyScore()))),
        () => playing.revise(anyScore),
        () => playing.revise(anyScore),
        () => tap(45 + Math.floor(upTo(3))),
      ];
      for (let count = upTo(8); count > 1; count--)
        await run(upTo(1) ** 2 * 1.3, acts[Math.floor(upTo(acts.length))]);
      const resume = phone.interrupt('background');
      await run(upTo(0.05));
      await run(0.3, playing.stop);
      await run(1.5, resume);
      expect([round, phone.heard(wall() - 1.5)]).toEqual([round, []]);
    }
    expect([events.includes('availability'), engine.isAvailable()]).toEqual([false, true]);
    expect(await leaked(tap)).toEqual([]);
  });

  test('nor does a note that the system paused in its last moment', async () => {
    const { engine, tap } = switchOn({ firstStart: 0.1, loading: 0 });
    await run(1.29, () => tap(45));
    const resume = phone.interrupt('background');
    await run(1, engine.stopAll);
    await run(2, resume);
    expect(phone.heard()).toHaveLength(1);
  });

  test.each(['call', 'unplugged', 'background'])(
    'what the system pauses (%s) is reported, and does not come back by surprise',
    async (cause) => {
      const { startMetronome, tap, events } = switchOn();
      await run(1.1, startMetronome);
      await run(0.3, () => tap(45));
      const resume = phone.interrupt(cause);
      await run(0.6);
      await run(3, resume);
      const isPaused = Platform.OS === 'ios' || cause === 'background';
      expect([events, phone.heard(1.5).length === 0]).toEqual([isPaused ? ['interrupted'] : [], isPaused]);
    },
  );

  test('nor does a player that the system paused just before Stop, or a tapped note', async () => {
    const { startMetronome, tap } = switchOn();
    const { stop } = startMetronome();
    await run(2);
    const resumeMetronome = phone.interrupt('background');
    await run(1, stop);
    await run(1, resumeMetronome);
    await run(0.4, () => tap(45));
    const resumeNote = phone.interrupt('background');
    await run(2);
    await run(2, resumeNote);
    expect(phone.heard(2.01)).toHaveLength(1);
  });

  test("a headset's Play button starts none of the players that are kept", async () => {
    const { startMetronome, tap } = switchOn();
    const { stop } = startMetronome();
    await run(2, () => tap(45));
    await run(1, stop);
    await run(3, phone.pressHeadsetPlay);
    expect([phone.live().length, phone.heard(3)]).toEqual([3, []]);
  });
});

describe('taps', () => {
  test('a prepared note sounds without a new player, and as often as it is tapped', async () => {
    const { engine, tap } = switchOn({ firstStart: 0.08 });
    await run(2, () => engine.prepareNotes([45, 47, 48], 1.2));
    expect([phone.players.length, phone.heard()]).toEqual([3, []]);
    engine.setNoteVolume(0.5);
    for (const pause of [1.5, 0.4, 1.5]) await run(pause, () => tap(47));
    const delays = phone.heard().map((at, i) => at - [2, 3.5, 3.9][i]);
    expect([phone.players.length, delays.length]).toEqual([3, 3]);
    expect(Math.max(delays[0], delays[1])).toBeLessThan(Platform.select({ ios: 0.1, android: 0.12 }));
    expect(peak(phone.speaker())).toBeCloseTo(0.28, 1);
  });

  test.each([
    ['click', { kind: 'click', sound: 'wood', accent: false, when: 0 }],
    ['note', { kind: 'note', midi: 76, when: 0, duration: 1.2 }],
  ])('a %s is heard at its full strength, however long its player has waited', async (kind, sound) => {
    const { engine, tap } = switchOn();
    const written = peak(toLevels(samplesOf({ sounds: [sound], seconds: 1 })));
    for (let i = 0; i < 3; i++) {
      await run(3, () => (kind === 'note' ? tap(76) : engine.playClick('wood', false, engine.now())));
      expect(peak(phone.speaker(wall() - 3))).toBeCloseTo(written, 3);
    }
    expect(phone.players).toHaveLength(1);
  });

  test('a note that is tapped again while it loads sounds once', async () => {
    const { tap, events } = switchOn({ loading: 0.2 });
    await run(0.05, () => tap(45));
    await run(2, () => tap(45));
    expect([phone.heard().length, events]).toEqual([1, []]);
  });

  test('the pool stays small, and stopping taps leaves the metronome running', async () => {
    const { engine, startMetronome, tap } = switchOn();
    await run(1, startMetronome);
    for (let midi = 40; midi < 90; midi++) await run(0.02, () => tap(midi));
    expect(phone.live()).toHaveLength(12);
    await run(3, engine.stopTaps);
    expect(gapsOf(phone.heard(wall() - 2.5)).map((gap) => gap.toFixed(2))).toEqual(Array(4).fill('0.50'));
  });

  test.each([
    ['an accented click', () => metronome({ sound: 'wood', levels: ['accent'], bpm: 300 })],
    ['a drill', () => drill({ bpm: 300, sound: 'wood' })],
  ])('a tap over %s stays within full scale, and then the level is as it was', async (_, score) => {
    const { play, tap } = switchOn();
    await run(3, () => play(score()));
    for (let midi = 40; midi < 70; midi++) await run(1.41, () => tap(midi));
    await run(3);
    expect(peak(phone.speaker())).toBeLessThan(1);
    expect(peak(phone.speaker(wall() - 2))).toBeGreaterThan(0.7);
  });
});

describe('sound is off', () => {
  const FAULTS = ['create', 'load', 'play', 'frozen'];

  test.each(FAULTS)('when the player fails (%s), and the lights run on', async (fault) => {
    const { engine, startMetronome, cues, events } = switchOn({ fault });
    const { change, stop } = startMetronome();
    await run(4);
    await run(4, () => change({ bpm: 240 }));
    expect([engine.isAvailable(), events, phone.live()]).toEqual([false, ['availability'], []]);
    expect(cues.at(-1).bar).toBeGreaterThanOrEqual(4);
    phone.fault = undefined;
    stop();
    await run(1, startMetronome);
    expect(engine.isAvailable()).toBe(true);
  });

  test.each(FAULTS)('after a tap that makes no sound (%s), until one does', async (fault) => {
    const { engine, tap } = switchOn({ fault });
    await run(4, () => tap(45));
    expect(engine.isAvailable()).toBe(false);
    phone.fault = undefined;
    await run(1, () => tap(45));
    expect(engine.isAvailable()).toBe(true);
  });

  test('not because the news that a clip has loaded was lost', async () => {
    const { startMetronome, events } = switchOn({ dropsEvents: true });
    await run(5, startMetronome);
    expect([phone.heard().length, events]).toEqual([9, []]);
  });

  test('for notes at volume 0, but not for the metronome', async () => {
    const { engine, play, startMetronome, tap } = switchOn();
    engine.setNoteVolume(0);
    await run(1, () => tap(45));
    expect(engine.isAvailable()).toBe(false);
    const { stop } = startMetronome();
    expect(engine.isAvailable()).toBe(true);
    stop();
    play(playAll());
    expect(engine.isAvailable()).toBe(false);
  });

  test('never while the metronome clicks, whatever becomes of a tap', async () => {
    const { engine, startMetronome, tap, events } = switchOn();
    await run(2, startMetronome);
    phone.fault = 'load';
    await run(4, () => tap(45));
    phone.fault = undefined;
    engine.setNoteVolume(0);
    await run(2, () => tap(47));
    expect([engine.isAvailable(), events]).toEqual([true, []]);
  });
});
