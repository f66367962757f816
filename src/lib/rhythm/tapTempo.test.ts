import { seededNoise } from '@/lib/sound/sound';

import { addTap, tappedTempo } from './tapTempo';

const tempoOf = (times) => tappedTempo(times.reduce(addTap, []));
const tapping = (...gaps) => gaps.reduce((times, gap) => [...times, times.at(-1) + gap], [1000]);

test.each([
  ['one tap says nothing', [], undefined],
  ['two taps answer', [500], 120],
  ['30 BPM can be tapped', [2000, 2000], 30],
  ['300 BPM can be tapped', [200, 200, 200], 300],
  ['a late tap', [500, 500, 500, 640, 360, 500], 120],
  ['a late last tap', [500, 500, 500, 680], 120],
  ['a late tap that the rest follow', [500, 500, 500, 700, 500, 500], 120],
  ['a missed tap', [500, 500, 1000, 500], 120],
  ['a missed last tap', [500, 500, 500, 1000], 120],
  ['a bounced tap', [500, 500, 60, 440, 500], 120],
  ['a faster pace, three taps in', [600, 600, 600, 600, 600, 400, 400], 150],
  ['a slightly faster pace', [500, 500, 500, 500, 500, 454, 455], 132],
  ['half the pace', [500, 500, 500, 500, 500, 1000, 1000], 60],
  ['twice the pace', [1000, 1000, 1000, 1000, 500, 500], 120],
  ['a tap from another clock starts afresh', [500, 500, -900_000, 750], 80],
  ['a pause starts afresh', [500, 500, 500, 4000, 750], 80],
])('%s', (_, gaps, bpm) => expect(tempoOf(tapping(...gaps))).toBe(bpm));

describe('eight taps with 20 ms of jitter (one standard deviation) are within 2%, 95 times in 100', () => {
  const noise = seededNoise(4242);
  const jitter = () => 20 * (noise() + noise() + noise());
  const OUTLIERS = {
    late: (taps, i, period) =>
      taps.slice(0, 8).map((tap, j) => (j === i ? tap + period * (0.3 + 0.1 * noise()) : tap)),
    missed: (taps, i) => taps.filter((_, j) => j !== i),
    bounced: (taps, i) => [...taps.slice(0, i + 1), taps[i] + 60, ...taps.slice(i + 1, 8)],
  };
  test.each(Object.keys(OUTLIERS).flatMap((kind) => [40, 80, 120, 160].map((bpm) => [kind, bpm])))(
    'one %s tap at %i BPM',
    (kind, bpm) => {
      const period = 60_000 / bpm;
      const hits = Array.from({ length: 1000 }, (_, trial) => {
        const taps = Array.from({ length: 9 }, (_, beat) => beat * period + jitter());
        return Math.abs(tempoOf(OUTLIERS[kind](taps, trial % 8, period)) / bpm - 1) <= 0.02;
      });
      expect(hits.filter(Boolean).length).toBeGreaterThanOrEqual(950);
    },
  );
});

test.each([
  [120, 90],
  [90, 140],
  [140, 70],
  [60, 120],
])('with jitter too, a move from %i to %i BPM is followed within three taps', (from, to) => {
  const noise = seededNoise(77);
  const followed = Array.from({ length: 200 }, () => {
    const taps = tapping(...Array(7).fill(60_000 / from), ...Array(3).fill(60_000 / to));
    return Math.abs(tempoOf(taps.map((tap) => tap + 30 * noise())) / to - 1) < 0.08;
  });
  expect(followed.filter(Boolean).length).toBeGreaterThanOrEqual(190);
});
