import { SCALES, scaleById } from '@/data/scales';
import { accidentalsOf, EVERY_KEY_AND_SCALE, pitchClassOf } from '@test/music';

import { describeScale } from './describeScale';
import { intervalLabel } from './labels';
import { chordsOver, ownChord, playedOver } from './playedOver';
import { colorNotes } from './scaleFacts';
import { spellScale } from './spelling';

const spell = (key, scaleId) => spellScale(key, scaleById(scaleId));
const symbols = (chords) => chords.map(({ symbol }) => symbol).join(' ');

// Model-labelled, from common guitar teaching.
test.each([
  ['C', 'major', 'C or Cmaj7', 'C', ''],
  ['D', 'dorian', 'Dm7 or Dm6', 'Dm', '6'],
  ['F', 'lydian', 'Fmaj7 or Fmaj7♯11', 'F', '#4'],
  ['B', 'locrian', 'Bm7♭5', 'Bm7♭5', 'b2 b5'],
  ['A', 'minor-blues', 'Am, Am7 or a blues in A', 'Am', 'b5'],
  ['A', 'harmonic-minor', 'Am or E7', 'Am', '7'],
  ['E', 'phrygian-dominant', 'E, E7 or E7♭9', 'E', 'b2 3'],
  ['G', 'altered', 'G7alt', 'G7alt', 'b2 b3 b5 b6'],
  ['D', 'suspended-pentatonic', 'D7sus4 or Dsus2', 'D7sus4', ''],
  ['G', 'bebop-dominant', 'G7 or Dm7', 'G', '7'],
  ['G', 'half-whole-diminished', 'G7♭9 or G7♯9', 'G', ''],
  ['C', 'whole-half-diminished', 'Cdim7', 'Cdim7', ''],
  // Roots are written as a player would, whichever way the scale is.
  ['Bb', 'altered', 'B♭7alt', 'B♭7alt', 'b2 b3 b5 b6'],
  ['G#', 'altered', 'A♭7alt', 'A♭7alt', 'b2 b3 b5 b6'],
  ['F#', 'altered', 'F♯7alt', 'F♯7alt', 'b2 b3 b5 b6'],
  ['Db', 'natural-minor', 'C♯m or C♯m7', 'C♯m', ''],
  ['G#', 'minor-pentatonic', 'G♯m, G♯m7 or a blues in A♭', 'G♯m', ''],
])('%s %s goes over %s, its own chord is %s, and it is coloured by "%s"', (key, id, over, own, colors) => {
  const spelled = spell(key, id);
  expect(describeScale(spelled).split('Play it over ')[1]).toBe(over);
  expect(ownChord(spelled).symbol).toBe(own);
  expect(
    colorNotes(spelled.scale)
      .map((i) => spelled.scale.degreeNames[i])
      .join(' '),
  ).toBe(colors);
});

test('a row gives both of its columns, with a blues as three chords and none twice', () => {
  const row = playedOver(spell('A', 'minor-pentatonic'));
  expect(symbols(row)).toBe('Am Am7 A7 D7 E7 C Dm Em F G');
  expect(row.map(({ numeral }) => numeral).join(' ')).toBe('i i7 I7 IV7 V7 ♭III iv v ♭VI ♭VII');
  expect(row.map(({ id }) => id).join(' ')).toBe('1:m 1:m7 1:7 4:7 5:7 b3 4:m 5:m b6 b7');
  expect(symbols(playedOver(spell('Gb', 'composite-blues')))).toBe('G♭7 B7 C♯7');
});

test.each([
  ['bebop-major', 'C6', 'C E G A', 'R M3 P5 M6'],
  ['dorian', 'Cm6', 'C E♭ G A', 'R m3 P5 M6'],
  ['insen', 'C7sus4', 'C F G B♭', 'R P4 P5 m7'],
  ['tritone', 'C7♭9', 'C E G B♭ D♭', 'R M3 P5 m7 m9'],
  ['hungarian-major', 'C7♯9', 'C E G B♭ D♯', 'R M3 P5 m7 A9'],
  ['prometheus', 'C7♯11', 'C E G B♭ F♯', 'R M3 P5 m7 A11'],
  ['lydian', 'Cmaj7♯11', 'C E G B F♯', 'R M3 P5 M7 A11'],
  ['altered', 'C7alt', 'C E G♯ B♭', 'R M3 A5 m7'],
])('C %s has %s, which is %s', (id, symbol, tones, intervals) => {
  const chord = playedOver(spell('C', id)).find((chord) => chord.symbol === symbol);
  expect([chord.tones.join(' '), chord.degreeNames.map(intervalLabel).join(' ')]).toEqual([tones, intervals]);
});

test('two scales have no chord to be played over, and so none of their own', () => {
  const without = SCALES.filter((scale) => !ownChord(spellScale('C', scale)));
  expect(without.map(({ id }) => id)).toEqual(['locrian-double-flat-3-7', 'chromatic']);
  expect(describeScale(spell('C', 'chromatic'))).toBeUndefined();
});

test('the fretboard offers the own chord where nothing else does, and stacks only with seven notes', () => {
  const offer = (key, id) => Object.values(chordsOver(spell(key, id))).map(symbols);
  expect(offer('A', 'man-gong')).toEqual(['Am Am7', '', '']);
  expect(offer('D', 'dorian')).toEqual(['Dm7 Dm6', 'Dm Em F G Am B° C', 'Dm7 Em7 Fmaj7 G7 Am7 Bm7♭5 Cmaj7']);
});

test('in every key, a scale offers what it does in C, moved, and an id means one chord', () => {
  const offered = (spelled) => Object.values(chordsOver(spelled)).flat();
  for (const { key, scale } of EVERY_KEY_AND_SCALE) {
    const spelled = spellScale(key, scale);
    const [chords, own] = [offered(spelled), ownChord(spelled)];
    const fromRoot = ({ id, tones }, root) =>
      `${id} ${tones.map((tone) => (pitchClassOf(tone) - root + 12) % 12)}`;
    expect(chords.map((chord) => fromRoot(chord, spelled.root))).toEqual(
      offered(spellScale('C', scale)).map((chord) => fromRoot(chord, 0)),
    );
    const firstOf = ({ id }) => chords.find((chord) => chord.id === id);
    expect([...chords, own].map((chord) => chord && firstOf(chord))).toEqual([...chords, own]);
    expect(playedOver(spelled).filter(({ tones }) => Math.abs(accidentalsOf(tones[0])) > 1)).toEqual([]);
  }
});
