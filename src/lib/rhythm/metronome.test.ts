import { bar, plan } from '@test/plans';

import { metronomeScore } from './metronome';
import { clockText, tempoMarking } from './tempo';

const LETTERS = { true: 'A', false: 'n', subdivision: '.' };
const beats = (score, from, count) => Array.from({ length: count }, (_, i) => score.beatAt(from + i));
const written = (...range) =>
  beats(...range)
    .map(({ sounds }) => sounds.map(({ accent }) => LETTERS[accent]).join('') || '-')
    .join('');
const tempos = (...range) =>
  beats(...range)
    .map(({ bpm }) => bpm)
    .join(' ');

test.each([
  [{ levels: bar('AnnAnn') }, 'AnnAnnAnnAnn'],
  [{ levels: bar('-n-n'), clicksPerBeat: 2 }, '-n.-n.-n.-n.-n.-n.'],
  [{ levels: bar('An'), silence: { play: 2, rest: 1 } }, 'AnAn--AnAn--'],
])('%j plays %s', (change, pattern) => expect(written(metronomeScore(plan(change)), 0, 12)).toBe(pattern));

test.each([
  [2, 50, [0, 500]],
  [2, 67, [0, 670]],
  [2, 75, [0, 750]],
  [4, 60, [0, 300, 500, 800]],
  [3, 75, [0, 333, 667]],
  [1, 75, [0]],
])('%i clicks a beat with %i%% swing fall at %j ms', (clicksPerBeat, swing, times) => {
  const { sounds } = metronomeScore(plan({ bpm: 60, clicksPerBeat, swing })).beatAt(0);
  expect(sounds.map(({ when }) => Math.round(1000 * when))).toEqual(times);
});

test('a ramp steps every M bars, up or down, and holds at its target', () => {
  const training = (bpm, target) =>
    metronomeScore(plan({ bpm, levels: bar('A'), ramp: { step: 8, every: 2, target } }));
  expect(tempos(training(80, 100), 0, 9)).toBe('80 80 88 88 96 96 100 100 100');
  expect(tempos(training(100, 90), 0, 6)).toBe('100 100 92 92 90 90');
  expect(training(80, 100).repeat.from).toBe(6);
});

test('a change keeps the count, and a bar that has become too short ends', () => {
  const score = metronomeScore(plan());
  expect(written(score.changedAt(6, plan({ levels: bar('Annnn') })), 6, 6)).toBe('nnnAnn');
  expect(score.changedAt(7, plan({ levels: bar('Ann') })).cueAt(7)).toMatchObject({ bar: 2, beatInBar: 0 });
});

test('a ramp carries on through a change of sound, and counts from the bar that it is given', () => {
  const ramp = { step: 5, every: 2, target: 120 };
  const training = plan({ bpm: 80, levels: bar('A'), ramp });
  const score = metronomeScore(training);
  expect(tempos(score.changedAt(5, { ...training, sound: 'wood' }), 5, 3)).toBe('90 95 95');
  const restarted = score.changedAt(5, { ...training, ramp: { ...ramp, from: 5 } });
  expect([tempos(restarted, 5, 3), restarted.repeat.from]).toEqual(['80 80 85', 21]);
});

test('tempos have Italian names, and times read as on a clock', () => {
  expect([30, 59, 60, 96, 120, 300].map(tempoMarking)).toEqual([
    'Grave',
    'Largo',
    'Larghetto',
    'Andante',
    'Allegro',
    'Prestissimo',
  ]);
  expect([7, 750, 3723].map(clockText)).toEqual(['0:07', '12:30', '1:02:03']);
});
