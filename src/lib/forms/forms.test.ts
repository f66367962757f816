import { LIMITS } from '@/constants/limits';
import { pitchMidi } from '@/lib/theory/notes';

import { nameField } from './name';
import { pitchField } from './tuningForm';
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
  ['x'.repeat(41), 'Use 40 characters or fewer'],
  [' CAFE\u0301 ', 'That name is already in use'],
])('the name "%s" gives "%s"', (typed, result) => expect(outcome(nameField(['Café']), typed)).toBe(result));

test.each([
  ['E2', 40],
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
  expect([' 96 ', '096', '96 BPM', '30', '300'].map((typed) => readWholeNumber(typed, LIMITS.bpm))).toEqual([
    96, 96, 96, 30, 300,
  ]);
  for (const typed of ['abc', '999', '29', '', '9e1', '0x60', '96.5', '-96'])
    expect(readWholeNumber(typed, LIMITS.bpm)).toBeUndefined();
});
