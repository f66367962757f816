import { gapsOf, onsets, toLevels } from '@test/hearing';
import { bar, plan, samplesOf } from '@test/plans';

import { SEAM_SILENCE, SAMPLE_RATE } from '@/lib/sound/sound';

import { metronomeScore } from './metronome';
import { clipOf, passageAfter, planPassage } from './passage';
import { runScore } from './runScore';

const opening = (change) => planPassage(metronomeScore(plan(change)), 0, 0);

/** The sample on which each beep starts: it rises from exact silence, one sample after its time. */
function startsIn(samples) {
  const starts = [];
  for (let i = 0; i < samples.length; i++) {
    if (samples[i] === 0) continue;
    starts.push(i - 1);
    i += 900;
  }
  return starts;
}

test('8. Metronome, in the rendered samples', () => {
  const clip = clipOf(opening({ sound: 'wood' }), 1);
  const samples = samplesOf(clip);
  const clicks = onsets(toLevels(Int16Array.from([...samples, ...samples])), SAMPLE_RATE);
  expect([clip.kind, clicks.length]).toEqual(['loop', 16]);
  for (const gap of gapsOf(clicks.map(({ at }) => at)))
    expect(Math.abs(gap - 0.5) * SAMPLE_RATE).toBeLessThan(1.01);
  expect(clicks.map(({ energy }) => energy > 1.5 * clicks[1].energy)).toEqual(
    clicks.map((_, i) => i % 4 === 0),
  );
});

test.each([1, 2, 3, 4])(
  'with %i clicks a beat, at every tempo, each click is within one sample, across the seam too',
  (clicksPerBeat) => {
    for (let bpm = 30; bpm <= 300; bpm++) {
      const passage = opening({ bpm, clicksPerBeat, sound: 'beep' });
      const samples = samplesOf(clipOf(passage, 1));
      const starts = startsIn(samples);
      const errors = [...starts, ...starts.map((start) => start + samples.length)].map((start, i) =>
        Math.abs(start - (SEAM_SILENCE + (i * 60) / bpm / clicksPerBeat) * SAMPLE_RATE),
      );
      expect([bpm, starts.length, Math.max(...errors) <= 1]).toEqual([
        bpm,
        passage.offsets.length * clicksPerBeat,
        true,
      ]);
    }
  },
);

test('every tempo and bar length is one loop of whole bars that drifts under 10 ms an hour', () => {
  for (let bpm = 30; bpm <= 300; bpm++) {
    for (let beats = 1; beats <= 12; beats++) {
      const { kind, offsets, seconds } = opening({ bpm, levels: bar('n'.repeat(beats)) });
      const drift =
        Math.abs(Math.round(seconds * SAMPLE_RATE) / SAMPLE_RATE / ((offsets.length * 60) / bpm) - 1) *
        3_600_000;
      expect([bpm, beats, kind, offsets.length % beats, drift < 10]).toEqual([bpm, beats, 'loop', 0, true]);
    }
  }
});

test('the longest pattern is a queue of short links that meet exactly', () => {
  let passage = passageAfter(
    opening({ bpm: 30, levels: bar('A'.repeat(12)), silence: { play: 8, rest: 8 } }),
  );
  for (let link = 0; link < 120; link++, passage = passageAfter(passage))
    expect(passage).toMatchObject({ kind: 'link', start: 2 + 4 * link, firstBeat: 1 + 2 * link, seconds: 4 });
});

test('a ramp is one clip that ends where its loop begins', () => {
  const ramp = opening({ bpm: 60, ramp: { step: 20, every: 3, target: 120 } });
  expect(ramp).toMatchObject({ kind: 'once', seconds: 12 + 9 + 7.2 });
  expect(passageAfter(ramp)).toMatchObject({ kind: 'loop', start: 28.2, skip: 0, firstBeat: 36 });
});

test('what is too much to build at once is a queue, from its count-in on', () => {
  const kinds = (change) => {
    const spots = Array.from({ length: 35 }, (_, i) => ({ midi: 40 + (i % 18) }));
    const first = planPassage(
      runScore({ runs: [{ spots }], notesPerBeat: 2, repeat: true, ...change }),
      0,
      0,
    );
    return first.kind === 'loop' ? 'loop' : `${first.kind} ${passageAfter(first).kind}`;
  };
  const click = { levels: bar('Annn'), sound: 'click' };
  expect([kinds({ bpm: 60 }), kinds({ bpm: 60, click })]).toEqual(['loop', 'once loop']);
  // Longer notes to synthesise, and a root note to mix them with.
  expect([kinds({ bpm: 30 }), kinds({ bpm: 60, click, drone: 31 })]).toEqual(['link link', 'link link']);
});

test('a loop is the same clip on whichever beat it is joined', () => {
  const score = metronomeScore(plan());
  const joined = planPassage(score, 7, 100);
  expect(joined).toMatchObject({ start: 100, skip: 1.5 });
  expect(clipOf(joined, 1)).toEqual(clipOf(opening({}), 1));
});
