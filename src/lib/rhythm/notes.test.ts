import { SEAM_SILENCE } from '@/lib/sound/sound';
import { bar } from '@test/plans';

import { drillScore } from './drillScore';
import { runScore } from './runScore';

const spots = [0, 1, 2, 3, 4, 5, 6, 7].map((midi) => ({ string: 6, fret: midi, midi }));

describe.each([
  ['run', (pace) => runScore({ ...pace, runs: [{ spots }] }), 0],
  ['drill', (pace) => drillScore({ ...pace, spots, levels: bar('A'), sound: 'wood', playNotes: true }), 1],
])('a %s at 60 BPM', (_, scoreOf, firstBeat) => {
  test.each([
    [2, undefined, [0, 500]],
    [2, 67, [0, 670]],
    [4, 75, [0, 375, 500, 875]],
    [3, 75, [0, 333, 667]],
    [1, 75, [0]],
  ])('with %i notes a beat and swing %s sounds and lights them at %j ms', (notesPerBeat, swing, times) => {
    const score = scoreOf({ bpm: 60, notesPerBeat, swing });
    const notes = score.beatAt(firstBeat + 1).sounds.filter(({ kind }) => kind === 'note');
    const litAt = (seconds) => score.cueAt(firstBeat + 1 + seconds).spot.midi;
    expect(notes.map(({ when }) => Math.round(1000 * when))).toEqual(times);
    for (const [i, { midi, when, duration }] of notes.entries()) {
      expect([litAt(when - 0.002), litAt(when + 0.002)]).toEqual([midi - 1, midi]);
      expect((notes[i + 1]?.when ?? 1) - when - duration).toBeCloseTo(SEAM_SILENCE, 6);
    }
  });
});
