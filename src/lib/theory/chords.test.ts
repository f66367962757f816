import { accidentalsOf, EVERY_KEY_AND_SCALE, pitchClassOf, neckScale } from '@test/music';

import { harmonise } from './chords';
import { formatNote } from './notes';
import { spellScale } from './spelling';

const chords = (key, scaleId) => harmonise(neckScale(key, scaleId));
const line = ({ name, tones, formula }) => `${name}: ${tones.join(' ')}, ${formula}`;

test('C harmonic minor is i ii° III+ iv V VI vii°', () => {
  const { triads, sevenths } = chords('C', 'harmonic-minor');
  expect(triads.map(({ numeral }) => numeral).join(' ')).toBe('i ii° III+ iv V VI vii°');
  expect(line(triads[2])).toBe('E♭ augmented: E♭ G B, 1–3–#5');
  expect(sevenths.map(({ name }) => name).join(' ')).toBe('CmMaj7 Dm7♭5 E♭maj7♯5 Fm7 G7 A♭maj7 Bdim7');
});

test.each([
  ['major', 'I', 'C major: C E G, 1–3–5'],
  ['major', 'ii', 'D minor: D F A, 1–b3–5'],
  ['major', 'vii°', 'B diminished: B D F, 1–b3–b5'],
  ['harmonic-minor', 'III+', 'E♭ augmented: E♭ G B, 1–3–#5'],
  ['major-blues', 'IIsus2', 'D sus2: D E A, 1–2–5'],
  ['minor-blues', 'Isus4', 'C sus4: C F G, 1–4–5'],
  ['major', 'Imaj7', 'Cmaj7: C E G B, 1–3–5–7'],
  ['major', 'V7', 'G7: G B D F, 1–3–5–b7'],
  ['major', 'ii7', 'Dm7: D F A C, 1–b3–5–b7'],
  ['major', 'viiø7', 'Bm7♭5: B D F A, 1–b3–b5–b7'],
  ['harmonic-minor', 'vii°7', 'Bdim7: B D F A♭, 1–b3–b5–bb7'],
  ['harmonic-minor', 'iMaj7', 'CmMaj7: C E♭ G B, 1–b3–5–7'],
  ['harmonic-minor', 'III+maj7', 'E♭maj7♯5: E♭ G B D, 1–3–#5–7'],
  ['neapolitan-minor', 'III+7', 'E♭7♯5: E♭ G B D♭, 1–3–#5–b7'],
  ['double-harmonic-major', 'V7♭5', 'G7♭5: G B D♭ F, 1–3–b5–b7'],
])('in C %s, %s is %s', (scaleId, numeral, expected) => {
  const { triads, sevenths } = chords('C', scaleId);
  expect(line([...triads, ...sevenths].find((chord) => chord.numeral === numeral))).toBe(expected);
});

test('unusual stacks', () => {
  expect(line(chords('C', 'double-harmonic-major').triads[6])).toBe('B 1–bb3–b5: B D♭ F, 1–bb3–b5');
  expect(line(chords('C', 'whole-tone').triads[1])).toBe('D augmented: D F♯ A♯, 1–3–#5');
  expect(line(chords('E', 'whole-tone').triads[4])).toBe('C augmented: C E G♯, 1–3–#5');
  expect(line(chords('A', 'minor-blues').triads[2])).toBe('D sus2: D E A, 1–2–5');
});

test('a sharp or flat root gives way to its twin only to avoid a double accidental', () => {
  expect(line(chords('G', 'whole-tone').triads[4])).toBe('E♭ augmented: E♭ G B, 1–3–#5');
  expect(line(chords('G', 'whole-tone').triads[2])).toBe('B augmented: B D♯ F♯♯, 1–3–#5');
  expect(line(chords('A', 'harmonic-minor').sevenths[6])).toBe('G♯dim7: G♯ B D F, 1–b3–b5–bb7');
  expect(line(chords('G#', 'harmonic-minor').triads[4])).toBe('D♯ major: D♯ F♯♯ A♯, 1–3–5');
});

test('without seven notes, numerals follow the root as it is shown', () => {
  const numerals = chords('A', 'minor-blues').triads.map(({ numeral }) => numeral);
  expect(numerals.join(' ')).toBe('Isus4 ♭iii IVsus2 ♭V V ♭VII');
  expect(chords('C', 'whole-half-diminished').triads[2]).toMatchObject({ numeral: '♯ii°', symbol: 'D♯°' });
  for (const { key, scale } of EVERY_KEY_AND_SCALE.filter(({ scale }) => scale.intervals.length !== 7)) {
    const spelled = spellScale(key, scale);
    for (const { numeral, tones } of harmonise(spelled).triads) {
      const [, signs, roman] = numeral.match(/^([♭♯]*)([IViv]+)/);
      const steps = 'I II III IV V VI VII'.split(' ').indexOf(roman.toUpperCase());
      expect([tones[0][0], pitchClassOf(tones[0])]).toEqual([
        'CDEFGAB'[('CDEFGAB'.indexOf(spelled.tonic[0]) + steps) % 7],
        (spelled.root + pitchClassOf('CDEFGAB'[steps] + signs)) % 12,
      ]);
    }
  }
});

test('a stack is not named after a chord that scales are only played over', () =>
  expect(chords('C', 'ultraphrygian').sevenths[0]).toMatchObject({ id: '1:seventh', name: 'C 1–b3–5–bb7' }));

test('a chord has a short name, and its tones are counted from its root', () => {
  const { triads, sevenths } = chords('C', 'harmonic-minor');
  expect(triads.map(({ symbol }) => symbol).join(' ')).toBe('Cm D° E♭+ Fm G A♭ B°');
  expect(sevenths[4]).toMatchObject({
    symbol: 'G7',
    pitchClasses: [7, 11, 2, 5],
    degreeNames: ['1', '3', '5', 'b7'],
    namesByBass: ['G7', 'G7/B', 'G7/D', 'G7/F'],
  });
});

test('a stack with no name says which triad it inverts', () => {
  const { triads } = chords('C', 'major-pentatonic');
  expect(triads.map(({ inversionOf }) => inversionOf ?? '-').join(' ')).toBe('Am/C - - C/G -');
  expect(triads[0]).toMatchObject({
    formula: '1–3–6',
    symbol: undefined,
    namesByBass: ['Am/C', 'Am/E', 'Am'],
  });
  expect(chords('B', 'locrian-pentatonic').triads[1].inversionOf).toBe('B°/D');
  expect(chords('C', 'enigmatic').triads[1]).toMatchObject({
    tones: ['D♭', 'F♯', 'A♯'],
    inversionOf: 'G♭/D♭',
  });
  expect(chords('C', 'major').triads[0].inversionOf).toBeUndefined();
});

test('in every key and scale, chords stack every other note, and tones and formula agree', () => {
  for (const { key, scale } of EVERY_KEY_AND_SCALE) {
    const spelled = spellScale(key, scale);
    const size = spelled.notes.length;
    const { triads, sevenths } = harmonise(spelled);
    expect([triads.length, sevenths.length]).toEqual([size, size === 7 ? 7 : 0]);
    for (const { degree, tones, formula, pitchClasses } of [...triads, ...sevenths]) {
      const stacked = tones.map((_, i) => formatNote(spelled.notes[(degree - 1 + 2 * i) % size]));
      if (size === 7) expect(tones).toEqual(stacked);
      expect(tones.map(pitchClassOf)).toEqual(stacked.map(pitchClassOf));
      expect(pitchClasses).toEqual(stacked.map(pitchClassOf));
      const fromFormula = formula.split('–').map((step) => {
        const asInC = 'CDEFGAB'[step.at(-1) - 1] + step.slice(0, -1);
        const letter = 'CDEFGAB'[('CDEFGAB'.indexOf(tones[0][0]) + (step.at(-1) - 1)) % 7];
        return [letter, (pitchClassOf(tones[0]) + pitchClassOf(asInC)) % 12, true];
      });
      expect(tones.map((tone) => [tone[0], pitchClassOf(tone), Math.abs(accidentalsOf(tone)) < 3])).toEqual(
        fromFormula,
      );
    }
  }
});
