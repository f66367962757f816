import { positionRun } from '@/lib/practice/runs';
import { positionsOf } from '@test/music';

import { runScore } from './runScore';
import { strumScore } from './strumScore';

const run = (...pitches) => ({ spots: pitches.map((midi) => ({ string: 6, fret: midi, midi })) });
const plan = (change) => ({ runs: [run(1, 2, 3, 2, 1)], bpm: 60, notesPerBeat: 2, ...change });

/** Each beat's pitches; - is a rest and | is past the end. */
const written = (score, from, beats) =>
  Array.from({ length: beats }, (_, i) => score.beatAt(from + i))
    .map((beat) => (beat ? beat.sounds.map(({ midi }) => midi).join('') || '-' : '|'))
    .join(' ');

test.each([
  [{}, '12 32 1 | | | | | |'],
  [{ repeat: true }, '12 32 1 12 32 1 12 32 1'],
  [{ drone: 0 }, '012 32 1 - | | | | |'],
  [{ drone: 0, repeat: true }, '012 32 1 - 012 32 1 - 012'],
  [{ drone: 0, runs: [run(1, 2, 3, 4, 5, 6, 7, 8, 9)] }, '012 34 56 78 09 - - - |'],
  [{ runs: [run(1, 2), run(3, 4, 5)], repeat: true }, '12 - 34 5 12 - 34 5 12'],
])('plan %#', (change, beats) => expect(written(runScore(plan(change)), 0, 9)).toBe(beats));

test('notes are 60/bpm/notesPerBeat apart, and a repeat is one loop', () => {
  const score = runScore(plan({ bpm: 100, repeat: true }));
  expect(score.beatAt(1).sounds.map(({ when }) => when)).toEqual([0, 0.3]);
  expect(score.repeat).toEqual({ from: 0, beats: 3 });
});

test('a change keeps the place; with repeat switched off the pass is finished, and a new order starts again', () => {
  const score = runScore(plan({ repeat: true }));
  expect(written(score.changedAt(7, plan()), 7, 3)).toBe('32 1 |');
  expect(written(score.changedAt(7, plan({ repeat: true, drone: 0 })), 7, 4)).toBe('32 1 - 012');
  expect(written(score.changedAt(7, plan({ runs: [run(2, 3, 2, 1, 2)] })), 7, 4)).toBe('23 21 2 |');
  expect(written(runScore(plan()).changedAt(3, plan({ bpm: 90 })), 3, 1)).toBe('|');
});

test('at every tempo, each position is shown from 0.4 s before its first note, and until its last has ended', () => {
  const runs = positionsOf('caged', 'G', 'major').map((position) => positionRun(position));
  for (let bpm = 30; bpm <= 300; bpm++) {
    const score = runScore(plan({ runs, bpm }));
    const starts = [];
    for (let beat = 0; score.beatAt(Math.floor(beat)); beat += 0.5) {
      const { spot, position } = score.cueAt(beat);
      if (spot && !position.cells.includes(spot)) throw new Error(`Beat ${beat} is outside its position`);
      if (spot && !score.cueAt(Math.max(0, beat - 0.5)).spot) starts.push(beat);
    }
    const early = starts.map((beat) => score.cueAt(beat - (0.4 * bpm) / 60).position.index);
    expect([bpm, score.readyCue.position.index, ...early]).toEqual([bpm, 1, 2, 3, 4, 5]);
  }
});

test('a strum goes from the lowest string up, and its notes ring together', () => {
  const score = strumScore([
    { string: 1, midi: 64 },
    { string: 5, midi: 48 },
    { string: 3, midi: 67 },
  ]);
  const notes = score
    .beatAt(0)
    .sounds.map(({ midi, when, duration }) => [midi, when, (when + duration).toFixed(2)]);
  const end = notes[0][2];
  expect(notes).toEqual([
    [48, 0, end],
    [67, 0.05, end],
    [64, 0.1, end],
  ]);
  expect([Number(end) > 1.5, score.beatAt(1)]).toEqual([true, undefined]);
});
