import * as fc from 'fast-check';

import { bar, writtenBeats } from '@test/plans';

import { drillScore, pausedCue } from './drillScore';

const spots = [1, 2, 3, 4, 5].map((midi) => ({ string: 6, fret: midi, midi }));
const plan = { spots, bpm: 60, notesPerBeat: 2, levels: bar('An'), sound: 'wood', playNotes: true };
const drill = (change, start) => drillScore({ ...plan, ...change }, start);
const beats = (score, count) => Array.from({ length: count }, (_, beat) => score.beatAt(beat));
const written = (score, count) => writtenBeats(score, 0, count);

test('a drill counts in, plays, fills its last bar and goes round', () => {
  expect(written(drill(), 10)).toBe('A n A12 n34 A5 n A n A12 n34');
  expect(written(drill({ playNotes: false }), 4)).toBe('A n A n');
  expect(drill({ playNotes: false }).cueAt(3.6).spot.midi).toBe(4);
});

test.each([
  ['AnAn', 'A n A n A12 n34 A5 n A'],
  ['nnnn', 'n n n n n12 n34 n5 n n'],
  ['-n-n', 'A n n n 12 n34 5 n A'],
])('it follows the bar %s, and its count-in clicks every beat', (levels, heard) =>
  expect(written(drill({ levels: bar(levels) }), 9)).toBe(heard),
);

test('the first note is lit through the count-in, and lights again when it sounds', () => {
  const score = drill();
  const [ready, counting, sounding] = [score.readyCue, score.cueAt(1.9), score.cueAt(2)];
  expect([ready, counting, sounding].map(({ spot, waiting }) => [spot.midi, waiting])).toEqual([
    [1, true],
    [1, true],
    [1, false],
  ]);
  expect([counting.spot === ready.spot, sounding.spot === counting.spot]).toEqual([true, false]);
});

test('resumed, it counts 1 2 3 4 and the note falls on the same part of the next beat', () => {
  const score = drill({ levels: bar('Annn') }, { step: 3, pass: 2 });
  expect(written(score, 14)).toBe('A n n n A4 n5 n n A n n n A12 n34');
  expect([0, 1, 2, 3].map((beat) => score.cueAt(beat).beatInBar)).toEqual([0, 1, 2, 3]);
  expect([score.cueAt(0.5), score.cueAt(8)]).toMatchObject([
    { step: 3, pass: 2 },
    { step: 0, pass: 3 },
  ]);
});

test('paused on its last note it stays there, and after it it waits on the first note of the next pass', () => {
  const pausedAt = (beat) => pausedCue(pausedCue(drill().cueAt(beat)));
  expect([4.4, 4.6, 5.9, 6].map(pausedAt)).toMatchObject([
    { spot: { midi: 5 }, step: 4, pass: 0 },
    ...Array(3).fill({ spot: { midi: 1 }, step: 0, pass: 1 }),
  ]);
  expect(drill().cueAt(5.9).pass).toBe(0);
});

test('it speeds up from each count-in, and holds at the target', () => {
  const score = drill({ ramp: { step: 8, target: 80 } });
  const tempos = beats(score, 30).map(({ bpm }) => bpm);
  expect(tempos).toEqual([60, 68, 76, 80, 80].flatMap((bpm) => Array(6).fill(bpm)));
  expect(score.repeat).toEqual({ from: 18, beats: 6 });
});

test('what it says repeats does, from the top of a count-in and at one tempo', () => {
  const upTo = (max, min = 0) => fc.integer({ min, max });
  fc.assert(
    fc.property(
      upTo(4, 1),
      upTo(5, 1),
      upTo(4),
      upTo(3),
      upTo(3),
      upTo(75, 60),
      (notesPerBeat, length, step, pass, fromPass, target) => {
        const levels = bar('Annnn'.slice(0, length));
        const score = drill(
          { notesPerBeat, levels, ramp: { step: 5, target, from: fromPass } },
          { step, pass },
        );
        const { from, beats: lap } = score.repeat;
        const steady = beats(score, from + 2 * lap).slice(from);
        expect(steady.slice(lap)).toEqual(steady.slice(0, lap));
        expect(new Set(steady.map(({ bpm }) => bpm))).toEqual(new Set([target]));
        expect(score.cueAt(from)).toMatchObject({ beatInBar: 0, waiting: true, step: 0 });
      },
    ),
    { seed: 3, numRuns: 300 },
  );
});
