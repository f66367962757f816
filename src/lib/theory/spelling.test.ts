import { accidentalsOf, EVERY_KEY_AND_SCALE, pitchClassOf, neckScale } from '@test/music';

import { formatNote, frequencyOf, octaveOf, pitchMidi, tidyNote } from './notes';
import { pitchClassNames, spellScale, twinNotice } from './spelling';

test.each([
  ['F', 'major', 'F G A B♭ C D E'],
  ['F', 'minor-pentatonic', 'F A♭ B♭ C E♭'],
  ['A', 'minor-blues', 'A C D E♭ E G'],
  ['G#', 'harmonic-minor', 'G♯ A♯ B C♯ D♯ E F♯♯'],
  ['Eb', 'minor-blues', 'E♭ G♭ A♭ A B♭ D♭'],
  ['Bb', 'whole-tone', 'B♭ C D E G♭ A♭'],
  ['Ab', 'minor-pentatonic', 'A♭ C♭ D♭ E♭ G♭'],
  ['C#', 'major', 'C♯ D♯ E♯ F♯ G♯ A♯ B♯'],
  ['D#', 'major', 'E♭ F G A♭ B♭ C D'],
  ['D#', 'natural-minor', 'D♯ E♯ F♯ G♯ A♯ B C♯'],
  ['Db', 'minor-pentatonic', 'C♯ E F♯ G♯ B'],
  ['F', 'ultralocrian', 'F G♭ A♭ B♭♭ C♭ D♭ E♭♭'],
])('%s %s is %s', (key, scaleId, notes) => {
  expect(neckScale(key, scaleId).notes.map(formatNote).join(' ')).toBe(notes);
});

test('every scale in every key keeps the rules of spelling', () => {
  for (const { key, scale } of EVERY_KEY_AND_SCALE) {
    const { tonic, notes } = spellScale(key, scale);
    expect(notes.map(pitchClassOf)).toEqual(scale.intervals.map((step) => (pitchClassOf(key) + step) % 12));
    expect(notes[0]).toBe(tonic);
    const most = Math.max(...notes.map((note) => Math.abs(accidentalsOf(note))));
    if (notes.length === 7) {
      expect('ABCDEFGABCDEFG').toContain(notes.map((note) => note[0]).join(''));
      expect(most).toBeLessThanOrEqual(2);
    } else {
      expect(most).toBeLessThanOrEqual(1);
      if (tonic.endsWith('b')) expect(notes.join()).not.toContain('#');
    }
  }
});

test('a key moves to its twin exactly when it needs more than 7 accidentals and the twin needs fewer', () => {
  const TWINS = { 'C#': 'Db', 'D#': 'Eb', 'F#': 'Gb', 'G#': 'Ab', 'A#': 'Bb' };
  // On the line of fifths, C is 0 and each 7 steps beyond F…B is one more accidental.
  const fifths = (note) => 'FCGDAEB'.indexOf(note[0]) - 1 + 7 * accidentalsOf(note);
  const needed = (key, { degreeNames: degrees }) => {
    if (degrees.length !== 7) {
      return Math.abs(fifths(key) - (degrees.some((d) => d[0] === 'b') && !degrees.includes('3') ? 3 : 0));
    }
    const above = degrees.map((d) => fifths('CDEFGAB'[d.at(-1) - 1] + d.slice(0, -1)));
    return above.reduce((sum, step) => sum + Math.abs(Math.floor((fifths(key) + step + 1) / 7)), 0);
  };
  for (const { key, scale } of EVERY_KEY_AND_SCALE) {
    const twin = TWINS[key] ?? Object.keys(TWINS).find((sharp) => TWINS[sharp] === key) ?? key;
    const moves = needed(key, scale) > 7 && needed(twin, scale) < needed(key, scale);
    expect([key, scale.id, spellScale(key, scale).tonic]).toEqual([key, scale.id, moves ? twin : key]);
  }
});

test('the twin is announced', () => {
  expect(twinNotice(neckScale('D#', 'major'))).toBe('D♯ major is written as E♭ major');
  expect(twinNotice(neckScale('Db', 'dorian'))).toBeUndefined();
  expect(twinNotice(neckScale('Gb', 'dorian'))).toBe('G♭ Dorian is written as F♯ Dorian');
});

test('notes outside the scale lean the way the scale does', () => {
  expect(pitchClassNames(neckScale('F', 'major')).join(' ')).toBe('C Db D Eb E F Gb G Ab A Bb B');
  expect(pitchClassNames(neckScale('F#', 'major')).join(' ')).toBe('C C# D D# E E# F# G G# A A# B');
});

test('an octave number belongs to the letter', () => {
  expect(pitchMidi({ letter: 'C', accidental: -1, octave: 4 })).toBe(59);
  expect(pitchMidi({ letter: 'B', accidental: 1, octave: 3 })).toBe(60);
  expect([octaveOf('Cb', 59), octaveOf('B', 59), octaveOf('B#', 60)]).toEqual([4, 3, 3]);
  expect(frequencyOf(45)).toBe(110);
});

test.each(['Bb', 'B♭', ' bb ', 'BB', 'b b'])('"%s" is B flat', (typed) => expect(tidyNote(typed)).toBe('Bb'));
