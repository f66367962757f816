import { LIMITS } from '@/constants/limits';
import { pitchMidi } from '@/lib/theory/notes';

import { nameField, unusedName } from './name';
import { lowerStringNotice, pitchField } from './tuningForm';
import { readWholeNumber } from './wholeNumber';

const outcome = (field, typed) => {
  const { data, error } = field.safeParse(typed);
  return error ? error.issues[0].message : data;
};

test.each([
  ['  Open D ', 'Open D'],
  ['Ré “大” <b>&amp;', 'Ré “大” <b>&amp;'],
  ['🎸'.repeat(40), '🎸'.repeat(40)],
  ['   ', 'Enter a name'],
  ['\u200B', 'Enter a name'],
  ['\u3164 \u2060\u00AD', 'Enter a name'],
  ['Ca\u200Bfé', 'That name is already in use'],
  ['Ｃａｆé', 'That name is already in use'],
  ['👩\u200D🎤 Ｎｏ. ²', '👩\u200D🎤 Ｎｏ. ²'],
  ['x'.repeat(41), 'Use 40 characters or fewer'],
  [' CAFE\u0301 ', 'That name is already in use'],
])('the name "%s" gives "%s"', (typed, result) => expect(outcome(nameField(['Café']), typed)).toBe(result));

test.each([
  ['E2', 40],
  ['E２', 40],
  ['E♮2', 40],
  ['Ｆ＃₂\u200B', 42],
  ['B♭\uFE0E1', 34],
  [' bb 1 ', 34],
  ['B♭1', 34],
  ['f♯3', 54],
  ['Cb4', 59],
  ['B#3', 60],
  ['E0', 16],
  ['E6', 88],
])('the pitch "%s" is MIDI %i', (typed, midi) => expect(pitchMidi(outcome(pitchField, typed))).toBe(midi));

test.each([
  ['Eb0', 'MIDI 16 to 88'],
  ['F6', 'MIDI 16 to 88'],
  ['C-1', 'MIDI 16 to 88'],
  ['', 'such as E2'],
  ['H2', 'such as E2'],
  ['E', 'such as E2'],
  ['F##2', 'such as E2'],
])('the pitch "%s" is refused: %s', (typed, message) =>
  expect(outcome(pitchField, typed)).toContain(message),
);

test('a tempo is a whole number within the range', () => {
  expect(
    [' 96 ', '096', '９６', '\u200E96\u00A0ＢＰＭ', '96 BPM', '30', '300'].map((typed) =>
      readWholeNumber(typed, LIMITS.bpm),
    ),
  ).toEqual([96, 96, 96, 96, 96, 30, 300]);
  for (const typed of ['abc', '999', '29', '', '9e1', '0x60', '96.5', '-96'])
    expect(readWholeNumber(typed, LIMITS.bpm)).toBeUndefined();
});

test.each([
  ['C major', ['D major'], 'C major'],
  ['C major', ['c major', 'C major 2'], 'C major 3'],
  ['x'.repeat(45), ['x'.repeat(40)], `${'x'.repeat(38)} 2`],
])('"%s" beside %j is suggested as "%s"', (wanted, taken, name) =>
  expect(unusedName(wanted, taken)).toBe(name),
);

test('a string below the one before it gets a notice, and an equal or unfinished one does not', () => {
  const typed = ['E3', 'A3', 'A3', 'G4', 'B3', 'E'];
  expect(typed.map((_, i) => lowerStringNotice(typed, i) ?? '')).toEqual([
    '',
    '',
    '',
    '',
    'Lower than string 3 (G4). Check the octave.',
    '',
  ]);
});
