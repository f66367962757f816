import { KEYS } from '@/data/keys';
import { SCALES, scaleById } from '@/data/scales';
import { EVERY_KEY_AND_SCALE, pitchClassOf } from '@test/music';

import { modeOf, oneNoteAway, sameNotes, sameRoot } from './relatedScales';
import { scaleTitle, spellScale, writtenTitle } from './spelling';

const spell = (key, scaleId) => spellScale(key, scaleById(scaleId));
const title = ({ keyName, scale }) => scaleTitle(keyName, scale);
const pitches = ({ notes }) => notes.map(pitchClassOf).sort((a, b) => a - b);

test.each([
  ['D', 'dorian', 'C', 'major', 2],
  ['G', 'natural-minor', 'Bb', 'major', 6],
  ['Db', 'locrian', 'D', 'major', 7],
  ['Gb', 'mixolydian', 'B', 'major', 5],
  ['E', 'phrygian-dominant', 'A', 'harmonic-minor', 5],
  ['G', 'altered', 'Ab', 'melodic-minor', 7],
  ['F', 'hungarian-minor', 'C', 'double-harmonic-major', 4],
  ['A', 'minor-pentatonic', 'C', 'major-pentatonic', 5],
])('%s %s is a mode of %s %s, on degree %i', (key, id, tonic, scaleId, degree) =>
  expect(modeOf(spell(key, id))).toEqual({ tonic, scaleId, degree }),
);

test('the four seven-note parents have six modes each and the pentatonic four, not counting themselves', () => {
  expect(SCALES.filter((scale) => modeOf(spellScale('C', scale)))).toHaveLength(4 * 6 + 4);
  for (const id of ['major', 'harmonic-major', 'minor-blues']) expect(modeOf(spell('C', id))).toBeUndefined();
});

test('the same notes are listed from the parent up, in keys that the picker has', () => {
  expect(sameNotes(spell('D', 'dorian')).map(title).join(', ')).toBe(
    'C major, E Phrygian, F Lydian, G Mixolydian, A natural minor, B Locrian',
  );
  expect(sameNotes(spell('A', 'minor-blues')).map(title)).toEqual(['C major blues']);
  expect(sameNotes(spell('F#', 'major')).map(title).at(-1)).toBe('F Locrian');
});

test('a mode names its parent as the first link to the same notes does', () => {
  for (const { key, scale } of EVERY_KEY_AND_SCALE) {
    const spelled = spellScale(key, scale);
    const [mode, [link]] = [modeOf(spelled), sameNotes(spelled)];
    if (mode)
      expect(scaleTitle(mode.tonic, scaleById(mode.scaleId))).toBe(writtenTitle(link.keyName, link.scale));
  }
});

test('major and minor are linked on one root, both ways', () => {
  const links = SCALES.flatMap((scale) =>
    sameRoot(spellScale('A', scale)).map((other) => `${scale.id}: ${title(other)}`),
  );
  expect(links).toEqual([
    'major: A natural minor',
    'natural-minor: A major',
    'major-pentatonic: A minor pentatonic',
    'minor-pentatonic: A major pentatonic',
    'minor-blues: A major blues',
    'major-blues: A minor blues',
  ]);
});

test('one note away lists the four best known, each with the note that is moved, added or dropped', () => {
  const near = (key, id) => oneNoteAway(spell(key, id)).map((other) => `${title(other)} (${other.change})`);
  expect(near('D', 'dorian').join(', ')).toBe(
    'D natural minor (♭6), D Mixolydian (3), D melodic minor (7), D Dorian ♯4 (♯4)',
  );
  expect(near('A', 'minor-pentatonic').join(', ')).toBe(
    'A minor blues (add ♭5), A minor 6 pentatonic (6), A suspended pentatonic (2), A Locrian pentatonic (♭5)',
  );
  expect(near('A', 'minor-blues')).toContain('A minor pentatonic (no ♭5)');
});

test('in every key, related scales sound as they claim to', () => {
  for (const { key, scale } of EVERY_KEY_AND_SCALE) {
    const spelled = spellScale(key, scale);
    const own = pitches(spelled);
    for (const other of sameNotes(spelled)) {
      expect(KEYS).toContain(other.keyName);
      expect(pitches(spellScale(other.keyName, other.scale))).toEqual(own);
    }
    for (const other of oneNoteAway(spelled)) {
      const theirs = pitches(spellScale(other.keyName, other.scale));
      const shared = theirs.filter((pitch) => own.includes(pitch));
      expect([other.keyName, Math.max(own.length, theirs.length) - shared.length]).toEqual([key, 1]);
    }
  }
});
