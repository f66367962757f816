import { KEYS } from '@/data/keys';
import { harmonise } from '@/lib/theory/chords';
import { ownChord } from '@/lib/theory/playedOver';
import { neckScale, opensOf, positionsOf } from '@test/music';

import { shapeIn, shapeNearNut } from './shapes';

const STANDARD = opensOf('guitar-standard');
const write = (values, gap = '') => values.map((value) => value ?? 'x').join(gap);
const diagram = ({ name, frets, fingers }) => `${name} ${write(frets)} ${write(fingers)}`;
const chordsOf = (key, scaleId = 'major') => Object.values(harmonise(neckScale(key, scaleId))).flat();
const chordIn = (key, symbol) => chordsOf(key).find((chord) => chord.symbol === symbol);

describe.each([
  ['C', 'major', ['x 3 2 0 1 0', 'x 3 5 5 5 3', '8 7 5 5 5 8', '8 10 10 9 8 8', 'x x 10 12 13 12']],
  [
    'A',
    'natural-minor',
    ['x 12 10 9 10 x', 'x 0 2 2 1 0', '5 3 2 2 x x|5 3 2 2 5 x', '5 7 7 5 5 5', 'x x 7 9 10 8'],
  ],
])('the five CAGED shapes of %s %s', (home, scaleId, shapes) => {
  const inOctave = (tab, shift) => tab.replace(/\d+/g, (fret) => (Number(fret) + shift + 12) % 12);
  test.each(KEYS)('move to %s', (key) => {
    const spelled = neckScale(key, scaleId);
    const shift = spelled.root - neckScale(home, scaleId).root;
    positionsOf('caged', key, scaleId).forEach((position, i) => {
      const { frets } = shapeIn(ownChord(spelled), STANDARD, position);
      expect(inOctave(shapes[i], shift).split('|')).toContain(inOctave(write(frets, ' '), 0));
    });
  });
});

test('a barre chord says where its barre and fingers lie', () => {
  const shape = shapeIn(chordIn('C', 'C'), STANDARD, positionsOf('caged', 'C', 'major')[1]);
  expect(shape).toEqual({
    name: 'C',
    frets: [null, 3, 5, 5, 5, 3],
    fingers: [null, 1, 2, 3, 4, 1],
    spots: [
      { string: 5, fret: 3, midi: 48, finger: 1 },
      { string: 4, fret: 5, midi: 55, finger: 2 },
      { string: 3, fret: 5, midi: 60, finger: 3 },
      { string: 2, fret: 5, midi: 64, finger: 4 },
      { string: 1, fret: 3, midi: 67, finger: 1 },
    ],
    barre: { fret: 3, fromString: 5, toString: 1 },
    fretMin: 3,
    fretMax: 5,
  });
});

test.each(
  Object.entries({
    C: `C x32010 x32010, Dm xx0231 xx0231, Em 022000 023000, F 133211 134211,
      G 320003 210003, Am x02210 x02310, B° x23x31 x23x41,
      Cmaj7 x32000 x32000, Dm7 xx0211 xx0211, Em7 020000 020000, Fmaj7 xx3210 xx3210,
      G7 320001 320001, Am7 x02010 x02010, Bm7♭5 x20201 x20301`,
    G: `G 320003 210003, Am x02210 x02310, Bm x24432 x13421, C x32010 x32010,
      D xx0232 xx0132, Em 022000 023000, F♯° 2342xx 1231xx,
      Gmaj7 320002 320001, Am7 x02010 x02010, Bm7 x20202 x10203, Cmaj7 x32000 x32000,
      D7 xx0212 xx0213, Em7 020000 020000, F♯m7♭5 202210 203410`,
    D: `D xx0232 xx0132, Em 022000 023000, F♯m 244222 134111, G 320003 210003,
      A x02220 x01230, Bm x24432 x13421, C♯° x42020 x41020,
      Dmaj7 xx0222 xx0111, Em7 020000 020000, F♯m7 242222 131111, Gmaj7 320002 320001,
      A7 x02020 x02030, Bm7 x20202 x10203, C♯m7♭5 x42000 x42000`,
    A: `A x02220 x01230, Bm x24432 x13421, C♯m x42120 x42130, D xx0232 xx0132,
      E 022100 023100, F♯m 244222 134111, G♯° 42043x 31042x,
      Amaj7 x02120 x02130, Bm7 x20202 x10203, C♯m7 x42100 x42100, Dmaj7 xx0222 xx0111,
      E7 020100 020100, F♯m7 242222 131111, G♯m7♭5 4x443x 2x341x`,
    E: `E 022100 023100, F♯m 244222 134111, G♯m 4211xx 4211xx, A x02220 x01230,
      B x24442 x12341, C♯m x42120 x42130, D♯° xx1242 xx1243,
      Emaj7 021100 031200, F♯m7 242222 131111, G♯m7 4244xx 2134xx, Amaj7 x02120 x02130,
      B7 x21202 x21304, C♯m7 x42100 x42100, D♯m7♭5 xx1222 xx1234`,
  }),
)('the open position of %s major gives the chords and fingers of a chord book', (key, book) => {
  const [open] = positionsOf('open', key, 'major');
  expect(chordsOf(key).map((chord) => diagram(shapeIn(chord, STANDARD, open)))).toEqual(book.split(/,\s+/));
});

test.each([
  ['guitar-standard', 'C', 'C x32010 x32010'],
  ['guitar-standard', 'C', 'B° x2343x x1243x'],
  ['guitar-standard', 'F', 'C7 x32310 x32410'],
  ['guitar-standard', 'F', 'B♭ x13331 x12341'],
  ['guitar-standard', 'F', 'Gm7 353333 131111'],
  ['guitar-standard', 'E', 'C♯m x46654 x13421'],
  ['guitar-standard', 'E', 'G♯m 466444 134111'],
  ['guitar-drop-d', 'D', 'D 000232 000132'],
  ['guitar-open-g', 'G', 'G x00000 x00000'],
  ['guitar-open-d', 'D', 'D 000000 000000'],
  ['guitar-open-d', 'D', 'G 555555 111111'],
  ['baritone-standard', 'D', 'D 320003 210003'],
  ['seven-string-standard', 'C', 'C xx32010 xx32010'],
  ['eight-string-standard', 'E', 'E xx022100 xx023100'],
])('near the nut on %s, in %s: %s', (tuningId, key, expected) => {
  const chord = chordIn(key, expected.split(' ')[0]);
  expect(diagram(shapeNearNut(chord, opensOf(tuningId)))).toBe(expected);
});

test('a shape is named by its bass, whether or not its stack has a name', () => {
  const inFrets = (chord, fretMin, fretMax) =>
    diagram(shapeIn(chord, STANDARD, { fretMin, fretMax, cells: [] }));
  const [inverted, unnamed] = chordsOf('C', 'major-pentatonic');
  expect(inFrets(chordIn('C', 'C'), 5, 5)).toBe('C/G xx555x xx111x');
  expect(inFrets(inverted, 0, 3)).toBe('Am/C x32210 x42310');
  expect(inFrets(inverted, 5, 5)).toBe('Am/C xxx555 xxx111');
  expect(inFrets(unnamed, 5, 5)).toBe('D 1–4–b7 x555xx x111xx');
});

test('Nashville tuning has the standard shapes, named by the note that is really lowest', () => {
  const nashville = [52, 57, 62, 67, 59, 64];
  expect(diagram(shapeNearNut(chordIn('C', 'G'), nashville))).toBe('G 320003 210003');
  expect(diagram(shapeNearNut(chordIn('C', 'Dm7'), nashville))).toBe('Dm7/C xx0211 xx0211');
});

test('a shape is looked for up the neck when the nut has none, and some tunings have none at all', () => {
  expect(shapeNearNut(chordIn('C', 'C'), [45, 57, 64, 69]).frets).toEqual([7, 10, 8, 7]);
  expect(shapeNearNut(chordIn('C', 'C'), [40, 40, 40, 40])).toBeUndefined();
});

test('in drop D, each CAGED position keeps its own shape on the upper strings', () => {
  const shapes = positionsOf('caged', 'C', 'major', 'guitar-drop-d').map((position) =>
    write(shapeIn(chordIn('C', 'C'), opensOf('guitar-drop-d'), position).frets, ' '),
  );
  expect(shapes).toEqual([
    'x 3 2 0 1 0',
    'x 3 5 5 5 3',
    '5 7 5 5 5 x',
    '10 10 10 9 x x',
    '10 10 10 12 13 12',
  ]);
});
