import * as fc from 'fast-check';

import { metronomeScore } from '@/lib/rhythm/metronome';
import { gapsOf } from '@test/hearing';
import { plan } from '@test/plans';
import { createRecordingEngine } from '@test/recordingEngine';

import { perform } from './perform';

// React Native's preset draws a frame every millisecond.
globalThis.requestAnimationFrame = (draw) => setTimeout(draw, 10);

function start(first, delay = 0) {
  jest.clearAllTimers();
  const engine = createRecordingEngine();
  const cues = [];
  const onCue = (cue) => cues.push({ ...cue, at: engine.now() });
  const { revise, stop } = perform(engine, metronomeScore(plan(first)), {
    delay: () => delay,
    onCue,
    onEnd() {},
  });
  return { engine, cues, stop, change: (next) => revise((score, beat) => score.changedAt(beat, plan(next))) };
}

const times = (sounds) => sounds.map(({ when }) => Math.round(when * 1000));

test('30 to 200 does not wait out the old beat', () => {
  const { engine, change } = start({ bpm: 30 });
  engine.advance(0.5);
  change({ bpm: 200 });
  engine.advance(1.1);
  expect(times(engine.heard())).toEqual([50, 640, 940, 1240, 1540]);
});

test('200 to 30 lets the next beat fall where it was due', () => {
  const { engine, change } = start({ bpm: 200 });
  engine.advance(0.1);
  change({ bpm: 30 });
  engine.advance(3);
  expect(times(engine.heard())).toEqual([50, 350, 2350]);
});

test('through any changes the bar keeps its count, and no click is doubled or missed', () => {
  const pace = fc.record({
    bpm: fc.integer({ min: 30, max: 300 }),
    clicksPerBeat: fc.integer({ min: 1, max: 4 }),
  });
  fc.assert(
    fc.property(
      pace,
      fc.array(fc.tuple(fc.integer({ min: 1, max: 150 }), pace), { maxLength: 4 }),
      (first, changes) => {
        const { engine, change } = start(first);
        for (const [hundredths, next] of changes) {
          engine.advance(hundredths / 100);
          change(next);
        }
        engine.advance(0.2);
        const heard = engine.heard(engine.now() + 12);
        const beats = heard.filter(({ accent }) => accent !== 'subdivision');
        expect(beats.map(({ accent }) => accent)).toEqual(beats.map((_, i) => i % 4 === 0));
        const parts = [first, ...changes.map(([, next]) => next)].map(
          ({ bpm, clicksPerBeat }) => 60 / bpm / clicksPerBeat,
        );
        const gaps = gapsOf(heard.map(({ when }) => when));
        expect(Math.min(...gaps)).toBeGreaterThan(Math.min(...parts) - 1e-4);
        expect(Math.max(...gaps)).toBeLessThan(Math.max(...parts) + 1e-4);
        expect(gaps.at(-1)).toBeCloseTo(parts.at(-1), 3);
      },
    ),
    { seed: 5, numRuns: 300 },
  );
});

test('a ramp plays each step exactly, then settles into a loop', () => {
  const { engine } = start({ bpm: 80, ramp: { step: 10, every: 4, target: 120 } });
  engine.advance(90);
  const tempos = gapsOf(engine.heard().map(({ when }) => when)).map((gap) => Math.round(6000 / gap) / 100);
  expect(tempos).toEqual(tempos.map((_, beat) => Math.min(120, 80 + 10 * Math.floor(beat / 16))));
  expect(engine.passages.at(-1).kind).toBe('loop');
});

test.each([0, 0.2, 0.4])('each beat is shown when it sounds, plus a light delay of %f s', (delay) => {
  const { engine, cues } = start({}, delay);
  engine.advance(2.7 + delay);
  const beats = cues.filter(({ onBeat }) => onBeat);
  expect(beats.map(({ bar, beatInBar }) => `${bar}.${beatInBar}`).join(' ')).toBe('0.0 0.1 0.2 0.3 1.0 1.1');
  beats.forEach(({ at }, i) => expect(Math.abs(at - (0.06 + delay + 0.5 * i))).toBeLessThan(0.011));
});

test('Stop clears the schedule, a waiting change included', () => {
  const { engine, change, stop } = start({});
  engine.advance(1);
  change({ bpm: 60 });
  stop();
  engine.advance(5);
  expect(times(engine.heard())).toEqual([50, 550]);
  expect(jest.getTimerCount()).toBe(0);
});
