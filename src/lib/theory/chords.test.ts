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

test('in every key and scale, chords stack every other note, and tones and formula agree', () => {
  for (const { key, scale } of EVERY_KEY_AND_SCALE) {
    const spelled = spellScale(key, scale);
    const size = spelled.notes.length;
    const { triads, sevenths } = harmonise(spelled);
    expect([triads.length, sevenths.length]).toEqual([size, size === 7 ? 7 : 0]);
    for (const { degree, tones, formula } of [...triads, ...sevenths]) {
      const stacked = tones.map((_, i) => formatNote(spelled.notes[(degree - 1 + 2 * i) % size]));
      if (size === 7) expect(tones).toEqual(stacked);
      expect(tones.map(pitchClassOf)).toEqual(stacked.map(pitchClassOf));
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
