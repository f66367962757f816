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

test('unusual stacks', () => {
  expect(chords('A', 'melodic-minor').sevenths[0].name).toBe('AmMaj7');
  expect(line(chords('C', 'double-harmonic-major').triads[6])).toBe('B 1–bb3–b5: B D♭ F, 1–bb3–b5');
  expect(chords('C', 'double-harmonic-major').sevenths[4].name).toBe('G7♭5');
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
