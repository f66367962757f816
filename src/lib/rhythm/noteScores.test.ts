import { positionsOf } from '@test/music';
import { clipOf } from '@test/plans';

import { positionRun } from '@/lib/practice/runs';

import { drillScore, runScore } from './noteScores';
import { passageAfter, planPassage } from './passage';

const spots = [1, 2, 3, 4, 5].map((midi) => ({ string: 6, fret: midi, midi }));
const drill = (change, step) =>
  drillScore(
    {
      spots,
      bpm: 60,
      notesPerBeat: 2,
      beatsPerBar: 2,
      sound: 'wood',
      accent: true,
      playNotes: true,
      ...change,
    },
    step,
  );
const written = (score, beats) =>
  Array.from({ length: beats }, (_, beat) =>
    score
      .beatAt(beat)
      .sounds.map((sound) => sound.midi ?? (sound.accent ? 'A' : 'n'))
      .join(''),
  ).join(' ');

test('a drill counts in, plays, fills its last bar and goes round', () => {
  expect(written(drill(), 10)).toBe('A n A12 n34 A5 n A n A12 n34');
  expect(written(drill({ playNotes: false }), 4)).toBe('A n A n');
  expect(drill({ playNotes: false }).cueAt(3.6).spot.midi).toBe(4);
});

test('resumed at a note, it counts in for a bar and the note keeps its place', () => {
  expect(written(drill({}, 3), 10)).toBe('n A n4 A5 n A n A12 n34 A5');
  expect(drill({}, 3).cueAt(0.5)).toMatchObject({ step: 3, waiting: true });
});

test('a drill at 30 BPM opens with as little to render as any other', () => {
  for (const bpm of [30, 80, 300]) {
    const long = drill({ bpm, spots: Array(200).fill({ midi: 50 }) });
    expect(clipOf(planPassage(long, 0, 0, true)).samples.length / 24_000).toBeLessThan(5);
  }
});

test('"Play all" gives each position a clip of its own, with notes 60/bpm/notesPerBeat apart', () => {
  const positions = positionsOf('penta', 'A', 'minor-pentatonic');
  let passage = planPassage(runScore(positions.map(positionRun), { bpm: 100, notesPerBeat: 2 }), 0, 0, false);
  for (const position of positions) {
    expect(passage.sounds.map(({ midi }) => midi)).toEqual(
      positionRun(position).spots.map(({ midi }) => midi),
    );
    passage.sounds.forEach(({ when }, i) => expect(when).toBeCloseTo(0.3 * i, 9));
    passage = passageAfter(passage);
  }
  expect(passage).toBeUndefined();
});
