import { readChord } from './chords';
import { INSTRUMENTS } from './instruments';
import { EVERYDAY, SCALES, scaleById } from './scales';
import { BUILT_IN_TUNINGS } from './tunings';

test('there are 69 different scales in ten families, each rising from its root', () => {
  expect(new Set(SCALES.map(({ id }) => id)).size).toBe(69);
  expect(new Set(SCALES.map(({ intervals }) => intervals.join())).size).toBe(69);
  expect(new Set(SCALES.map(({ family }) => family)).size).toBe(10);
  for (const { intervals } of SCALES) {
    expect(intervals[0]).toBe(0);
    expect(intervals).toEqual([...new Set(intervals)].sort((a, b) => a - b));
  }
});

test('a scale lists only chords that have names, and colour notes that it has', () => {
  for (const { id, playedOver, alsoOver, colorDegrees, degreeNames } of SCALES) {
    const unknown = [...playedOver, ...alsoOver].filter(
      (chord) => chord !== 'blues' && !readChord(chord).quality,
    );
    expect([id, unknown, colorDegrees.filter((degree) => !degreeNames.includes(degree))]).toEqual([
      id,
      [],
      [],
    ]);
  }
  expect(EVERYDAY.map((id) => scaleById(id).id)).toEqual(EVERYDAY);
});

test.each([
  ['major', 'dorian phrygian lydian mixolydian natural-minor locrian'],
  [
    'harmonic-minor',
    'locrian-natural-6 ionian-sharp-5 dorian-sharp-4 phrygian-dominant lydian-sharp-2 ultralocrian',
  ],
  [
    'melodic-minor',
    'dorian-flat-2 lydian-augmented lydian-dominant mixolydian-flat-6 locrian-natural-2 altered',
  ],
])('the modes of %s are its rotations', (parentId, modes) => {
  const parent = scaleById(parentId).intervals;
  modes.split(' ').forEach((id, i) => {
    const rotated = parent.map((_, step) => (parent[(step + i + 1) % 7] - parent[i + 1] + 12) % 12);
    expect(scaleById(id).intervals).toEqual(rotated);
  });
});

test('every built-in tuning fits its instrument and carries its letters', () => {
  for (const { id, stringCount, defaultTuningId } of INSTRUMENTS) {
    const tunings = BUILT_IN_TUNINGS.filter(({ instrumentId }) => instrumentId === id);
    expect(tunings[0].id).toBe(defaultTuningId);
    for (const { strings } of tunings) expect(strings).toHaveLength(stringCount);
  }
  expect(BUILT_IN_TUNINGS.map(({ name }) => name)).toContain('Open D (DADF♯AD)');
});
