import * as fc from 'fast-check';

import { positionRun } from '@/lib/practice/runs';
import { positionsOf } from '@test/music';
import { bar, writtenBeats as written } from '@test/plans';

import { runScore } from './runScore';
import { strumScore } from './strumScore';

const run = (...pitches) => ({ spots: pitches.map((midi) => ({ string: 6, fret: midi, midi })) });
const plan = (change) => ({ runs: [run(1, 2, 3, 2, 1)], bpm: 60, notesPerBeat: 2, ...change });

const click = (levels) => ({ levels: bar(levels), sound: 'wood' });

test.each([
  [{}, '12 32 1 | | | | | |'],
  [{ repeat: true }, '12 32 1 12 32 1 12 32 1'],
  [{ drone: 0 }, '012 32 1 - | | | | |'],
  [{ drone: 0, repeat: true }, '012 32 1 - 012 32 1 - 012'],
  [{ drone: 0, runs: [run(1, 2, 3, 4, 5, 6, 7, 8, 9)] }, '012 34 56 78 09 - - - |'],
  [{ runs: [run(1, 2), run(3, 4, 5)], repeat: true }, '12 - 34 5 12 - 34 5 12'],
  [{ click: click('Annn') }, 'A n n n A12 n32 n1 n |'],
  [{ click: click('An'), repeat: true }, 'A n A12 n32 A1 n A12 n32 A1'],
  [{ click: click('An'), drone: 0 }, 'A n A012 n32 A01 n | | |'],
  [{ click: click('-n-n') }, 'A n n n 12 n32 1 n |'],
  [{ click: click('Ann'), runs: [run(1, 2), run(3, 4, 5)] }, 'A n n A12 n n A34 n5 n'],
])('plan %#', (change, beats) => expect(written(runScore(plan(change)), 0, 9)).toBe(beats));

test('notes are 60/bpm/notesPerBeat apart, and a repeat is one loop', () => {
  const score = runScore(plan({ bpm: 100, repeat: true }));
  expect(score.beatAt(1).sounds.map(({ when }) => when)).toEqual([0, 0.3]);
  expect(score.repeat).toEqual({ from: 0, beats: 3 });
});

test('a change goes on from the same note; with repeat switched off the pass is finished, and a new order starts again', () => {
  const score = runScore(plan({ repeat: true }));
  expect(written(score.changedAt(7, plan()), 7, 3)).toBe('32 1 |');
  expect(written(score.changedAt(7, plan({ repeat: true, drone: 0 })), 7, 4)).toBe('32 1 - 012');
  expect(written(score.changedAt(7, plan({ runs: [run(2, 3, 2, 1, 2)] })), 7, 4)).toBe('23 21 2 |');
  expect(written(runScore(plan()).changedAt(3, plan({ bpm: 90 })), 3, 1)).toBe('|');
});

test.each([undefined, 75])(
  'at every tempo and swing %s, a position is shown from 0.4 s before its first note to the end of its last',
  (swing) => {
    const runs = positionsOf('caged', 'G', 'major').map((position) => positionRun(position));
    for (let bpm = 30; bpm <= 300; bpm++) {
      const score = runScore(plan({ runs, bpm, swing }));
      const starts = [];
      for (let beat = 0; score.beatAt(Math.floor(beat)); beat += 0.25) {
        const { spot, position } = score.cueAt(beat);
        if (spot && !position.cells.includes(spot)) throw new Error(`Beat ${beat} is outside its position`);
        if (spot && !score.cueAt(Math.max(0, beat - 0.25)).spot) starts.push(beat);
      }
      const early = starts.map((beat) => score.cueAt(beat - (0.4 * bpm) / 60).position.index);
      expect([bpm, score.readyCue.position.index, ...early]).toEqual([bpm, 1, 2, 3, 4, 5]);
    }
  },
);

test('the count-in is counted with the first note lit, and is left out of the loop', () => {
  const score = runScore(plan({ click: click('Ann'), repeat: true }));
  const cues = [score.readyCue, ...[0, 1.5, 2.9, 3].map(score.cueAt)];
  expect(cues.map(({ countIn, spot }) => `${countIn}:${spot.midi}`).join(' ')).toBe(
    '1:1 1:1 2:1 3:1 undefined:1',
  );
  expect(new Set(cues.map(({ spot }) => spot)).size).toBe(2);
  expect([score.repeat, score.beatAt(0).sounds[0].sound]).toEqual([{ from: 3, beats: 3 }, 'wood']);
});

test('the click joins and leaves a run without moving it, and its count-in goes with it', () => {
  const [plain, clicking] = [plan({ repeat: true }), plan({ repeat: true, click: click('Annn') })];
  expect(written(runScore(plain).changedAt(4, clicking), 4, 5)).toBe('n32 n1 n A12 n32');
  expect(written(runScore(clicking).changedAt(5, plain), 5, 3)).toBe('32 1 12');
  expect(written(runScore(clicking).changedAt(7, plain), 7, 2)).toBe('12 32');
  expect(written(runScore(clicking).changedAt(2, plain), 2, 2)).toBe('12 32');
  expect(written(runScore(clicking).changedAt(2, { ...clicking, bpm: 90 }), 2, 3)).toBe('n n A12');
});

test('whatever changes under the click, the bar goes on, a run begins on its first beat, and the loop is true', () => {
  const anyChange = fc.record({
    runs: fc.constantFrom([run(1, 2), run(1, 3, 4, 5, 6, 7, 8)], [run(1, 9), run(1, 8, 7)]),
    drone: fc.constantFrom(undefined, 0),
  });
  const anyChanges = fc.array(fc.tuple(fc.integer({ min: 1, max: 9 }), anyChange), { maxLength: 4 });
  fc.assert(
    fc.property(fc.constantFrom('A', 'Ann', 'Annnn'), anyChange, anyChanges, (levels, first, changes) => {
      const planOf = (change) => plan({ ...change, repeat: true, click: click(levels) });
      let [score, beat] = [runScore(planOf(first)), 0];
      for (const [later, change] of changes) score = score.changedAt((beat += later), planOf(change));
      for (const [i, heard] of written(score, beat, 20).split(' ').entries()) {
        expect(heard[0]).toBe(levels[(beat + i) % levels.length]);
        if (/[01]/.test(heard)) expect(heard[0]).toBe('A');
      }
      const { from, beats } = score.repeat;
      const looped = Math.max(beat, from);
      expect(written(score, looped + beats, beats)).toBe(written(score, looped, beats));
    }),
    { seed: 5, numRuns: 100 },
  );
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
