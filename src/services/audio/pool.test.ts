/** How few players and how little memory the phone's output holds, on the simulated expo-audio. */
import { Platform } from 'react-native';

import { SAMPLE_RATE, SEAM_SILENCE, toSamples } from '@/lib/sound/sound';
import { frequencyOf } from '@/lib/theory/notes';
import { gapsOf, strengthAt, toLevels } from '@test/hearing';
import { drill, playAll, POSITIONS, slowRamp, switchOn, writtenSounds } from '@test/phoneTrials';
import { samplesOf } from '@test/plans';
import { phone } from '@test/simulatedAudio';
import { thread } from '@test/simulatedThread';

const { run, seconds: wall } = thread;
const MIDIS = POSITIONS[0].cells.map(({ midi }) => midi);
/** Of the 40 MB, the rest is for the voices and the clip that JavaScript keeps. */
const MOST_BYTES = 28e6;

test.each([
  [15, 'load'],
  [5, 'load'],
  [5, 'create'],
])(
  'on a phone that allows %i players and fails to %s more, every tap, Start and change sounds',
  async (mostPlayers, faultBeyond) => {
    const { engine, startMetronome, tap, events } = switchOn({ mostPlayers, faultBeyond, firstStart: 0.08 });
    for (const bpm of [100, 120, 150]) {
      await run(2, () => engine.prepareNotes(MIDIS, 1.2));
      const tappedAt = wall();
      for (const midi of MIDIS.slice(6, 12)) await run(1.6, () => tap(midi));
      expect(phone.heard(tappedAt)).toHaveLength(6);
      const startedAt = wall();
      const { change, stop } = startMetronome({ bpm });
      await run(2);
      await run(3, () => change({ sound: 'wood' }));
      await run(0.1, stop);
      const gaps = gapsOf(phone.heard(startedAt));
      expect(gaps.length).toBeGreaterThanOrEqual(7);
      expect(gaps.filter((gap) => Math.abs(gap - 60 / bpm) > 0.03)).toEqual([]);
    }
    expect([events, phone.peak.players <= 12]).toEqual([[], true]);
  },
);

test('where a player too many loads and then stands still, the next Start sounds', async () => {
  const { engine, startMetronome } = switchOn({ mostPlayers: 8, faultBeyond: 'frozen' });
  await run(2, () => engine.prepareNotes(MIDIS, 1.2));
  const { stop } = startMetronome();
  await run(4);
  expect(engine.isAvailable()).toBe(false);
  stop();
  await run(2, startMetronome);
  expect([engine.isAvailable(), phone.heard().length]).toEqual([true, 4]);
});

test.each([0.25, 2])(
  'with %f s in flight, a stream of changes and taps never needs more than 12 players',
  async (inFlight) => {
    const { startMetronome, tap, events } = switchOn({ inFlight });
    const { change } = startMetronome({ bpm: 300 });
    await run(6);
    for (let i = 0; i < 60; i++) await run(0.15, () => (change({ bpm: 299 - i }), tap(40 + (i % 30))));
    await run(12);
    expect([events, phone.peak.players]).toEqual([[], 12]);
    expect(gapsOf(phone.heard(wall() - 1)).at(-1)).toBeCloseTo(60 / 240, 3);
  },
);

test('over AirPlay, changes do not line up until there is no player for their last clicks', async () => {
  const { change } = switchOn({ inFlight: 2 }).startMetronome({ bpm: 300 });
  await run(8);
  for (let i = 0; i < 60; i++) await run(0.25, () => change({ sound: i % 2 ? 'wood' : 'beep' }));
  await run(8);
  expect(Math.max(...gapsOf(phone.heard()))).toBeLessThan(0.2 + 0.03);
});

test.each([31, 58])('seven changes to a drill at %i BPM leave little behind', async (bpm) => {
  const { revise } = switchOn().play(drill({ bpm }));
  await run(3);
  for (let i = 1; i <= 7; i++) await run(4.1, () => revise(() => drill({ bpm: bpm + i })));
  expect(phone.peak.bytes).toBeLessThan(MOST_BYTES);
  expect(gapsOf(phone.heard(wall() - 2)).at(-1)).toBeCloseTo(30 / (bpm + 7), 3);
});

test('a slow ramp stops growing after its first minutes, and loses no click', async () => {
  const { play, events } = switchOn();
  await run(500, () => play(slowRamp()));
  expect([events, phone.peak.bytes < MOST_BYTES, phone.live().length]).toEqual([[], true, 2]);
  const written = gapsOf(writtenSounds(slowRamp(), 499.5).map(({ when }) => when));
  const errors = gapsOf(phone.heard()).map((gap, i) => Math.abs(gap - written[i]));
  expect(errors).toHaveLength(written.length);
  expect(Math.max(...errors)).toBeLessThan(0.02);
  expect(errors.filter((error) => error > 0.001).length).toBeLessThanOrEqual(Platform.OS === 'ios' ? 2 : 0);
});

test('a root note rings on from one queue into the next', async () => {
  const score = playAll({ repeat: true, drone: 31, bpm: 50 });
  const { play } = switchOn({ laterStarts: [0.08, 0.08] });
  await run(250, () => play(score));
  const from = phone.players[0].spans[0].from + SEAM_SILENCE + 238;
  const sounds = writtenSounds(score, 248).map((sound) => ({ ...sound, when: sound.when - 238 }));
  const written = toLevels(samplesOf({ sounds: sounds.filter(({ when }) => when > -4), seconds: 10 }));
  const rootIn = (levels, second) =>
    strengthAt(levels.subarray(toSamples(second), toSamples(second + 1)), SAMPLE_RATE, frequencyOf(31));
  const heard = phone.speaker(from, from + 10);
  for (let second = 0; second < 10; second++)
    expect(rootIn(heard, second) / rootIn(written, second)).toBeGreaterThan(0.8);
});
