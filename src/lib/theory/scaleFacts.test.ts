import { SCALES, scaleById } from '@/data/scales';

import { chordToPlayOver, colorNotes } from './scaleFacts';
import { spellScale } from './spelling';

test.each([
  ['major', 'C', '', 'Cmaj7'],
  ['dorian', 'D', '6', 'Dm7'],
  ['phrygian', 'E', 'b2', 'Em7'],
  ['lydian', 'F', '#4', 'Fmaj7'],
  ['mixolydian', 'G', 'b7', 'G7'],
  ['natural-minor', 'Db', '', 'C♯m7'],
  ['locrian', 'B', 'b2 b5', 'Bm7♭5'],
  ['harmonic-minor', 'A', '7', 'AmMaj7'],
  ['phrygian-dominant', 'E', 'b2 b6 b7', 'E7♭9'],
  ['lydian-augmented', 'C', '#4 #5', 'Cmaj7♯5'],
  ['altered', 'G', 'b2 b4 b5', 'G7alt'],
  ['ultralocrian', 'B', 'b2 b4 b5 bb7', 'Bdim7'],
  ['half-whole-diminished', 'G', '', 'G7♭9'],
  ['whole-half-diminished', 'C', '', 'Cdim7'],
  ['whole-tone', 'G', '', 'G7♯5'],
  ['minor-pentatonic', 'A', '', 'Am7'],
  ['major-pentatonic', 'C', '', 'C6'],
  ['suspended-pentatonic', 'D', '', 'D7sus4'],
  ['minor-blues', 'A', 'b5', 'Am7'],
  ['major-blues', 'C', 'b3', 'C6'],
  ['composite-blues', 'A', 'b3 b5', 'A7'],
  ['bebop-dominant', 'G', '7', 'G7'],
  ['bebop-major', 'Bb', '#5', 'B♭maj7'],
  ['bebop-dorian', 'D', '3', 'Dm7'],
  ['bebop-melodic-minor', 'C', 'b6', 'CmMaj7'],
  ['bebop-harmonic-minor', 'C', 'b7', 'CmMaj7'],
])('%s on %s is coloured by "%s" and played over %s', (id, key, colors, chord) => {
  const scale = scaleById(id);
  expect(
    colorNotes(scale)
      .map((index) => scale.degreeNames[index])
      .join(' '),
  ).toBe(colors);
  expect(chordToPlayOver(spellScale(key, scale))).toBe(chord);
});

test('only three scales have no chord to be played over', () => {
  const without = SCALES.filter((scale) => !chordToPlayOver(spellScale('C', scale)));
  expect(without.map(({ id }) => id)).toEqual(['locrian-double-flat-3-7', 'iwato', 'chromatic']);
});
