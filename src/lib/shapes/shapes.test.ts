import { MOVABLE_SHAPES, OPEN_CHORDS } from '@/data/bookShapes';
import { qualityById } from '@/data/chords';
import { KEYS } from '@/data/keys';
import { harmonise } from '@/lib/theory/chords';
import { ownChord, playedOver } from '@/lib/theory/playedOver';
import { neckScale, opensOf, positionsOf } from '@test/music';
import { bassOf, BOOK, everyChordOf, fretFaults, notesOf } from '@test/shapeRules';

import { handFor } from './hand';
import { hasShapes, shapeIn, shapeNearNut } from './shapes';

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

/** Model-labelled, as are the shapes below. */
const BEGINNERS_BOOK = `
  C x32010 x32010, D♭ x46664 x12341, D xx0232 xx0132, E♭ xx1343 xx1243, E 022100 023100, F 133211 134211,
  F♯ 244322 134211, G 320003 210003, A♭ 466544 134211, A x02220 x01230, B♭ x13331 x12341, B x24442 x12341,
  Cm x35543 x13421, C♯m x46654 x13421, Dm xx0231 xx0231, E♭m xx1342 xx1342, Em 022000 023000, Fm 133111 134111,
  F♯m 244222 134111, Gm 355333 134111, G♯m 466444 134111, Am x02210 x02310, B♭m x13321 x13421, Bm x24432 x13421,
  C7 x32310 x32410, C♯7 x46464 x13141, D7 xx0212 xx0213, E♭7 xx1323 xx1324, E7 020100 020100, F7 131211 131211,
  F♯7 242322 131211, G7 320001 320001, A♭7 464544 131211, A7 x02020 x02030, B♭7 x13131 x13141, B7 x21202 x21304,
  Cmaj7 x32000 x32000, D♭maj7 x46564 x13241, Dmaj7 xx0222 xx0111, E♭maj7 xx1333 xx1234, Emaj7 021100 031200,
  Fmaj7 xx3210 xx3210, F♯maj7 2x332x 1x342x, Gmaj7 320002 320001, A♭maj7 4x554x 1x342x, Amaj7 x02120 x02130,
  B♭maj7 x13231 x13241, Bmaj7 x24342 x13241,
  Cm7 x35343 x13121, C♯m7 x46454 x13121, Dm7 xx0211 xx0211, E♭m7 xx1322 xx1423, Em7 020000 020000,
  Fm7 131111 131111, F♯m7 242222 131111, Gm7 353333 131111, G♯m7 464444 131111, Am7 x02010 x02010,
  B♭m7 x13121 x13121, Bm7 x24232 x13121,
  B° x2343x x1243x, F♯° xx4212 xx4213, D♯° xx1242 xx1243, Bm7♭5 x2323x x1324x, F♯m7♭5 2x221x 2x341x`;

test.each(BEGINNERS_BOOK.trim().split(/,\s+/))(
  'the open position and no position both give %s',
  (expected) => {
    const [symbol] = expected.split(' ');
    const key = KEYS.find((key) => chordIn(key, symbol));
    const [open] = positionsOf('open', key, 'major');
    expect(diagram(shapeIn(chordIn(key, symbol), STANDARD, open))).toBe(expected);
    expect(diagram(shapeNearNut(chordIn(key, symbol), STANDARD))).toBe(expected);
  },
);

test.each([
  ['guitar-drop-d', 'D', 'D 000232 000132'],
  ['guitar-drop-d', 'D', 'G 5x0003 3x0001'],
  ['guitar-drop-d', 'D', 'Em 222000 123000'],
  ['guitar-drop-d', 'D', 'Bm x24432 x13421'],
  ['guitar-dadgad', 'D', 'D 000204 000204'],
  ['guitar-dadgad', 'D', 'G 5x0020 4x0010'],
  ['guitar-dadgad', 'D', 'A x02242 x01243'],
  ['guitar-open-g', 'G', 'G x00000 x00000'],
  ['guitar-open-g', 'G', 'C x55555 x11111'],
  ['guitar-open-d', 'D', 'D 000000 000000'],
  ['guitar-open-d', 'D', 'G 555555 111111'],
  ['baritone-standard', 'D', 'D 320003 210003'],
  ['seven-string-standard', 'C', 'C xx32010 xx32010'],
  ['seven-string-drop-a', 'A', 'A 0002220 0001230'],
  ['eight-string-standard', 'E', 'E xx022100 xx023100'],
  ['eight-string-drop-e', 'E', 'E 00022100 00023100'],
])('near the nut on %s, in %s: %s', (tuningId, key, expected) => {
  const chord = chordIn(key, expected.split(' ')[0]);
  expect(diagram(shapeNearNut(chord, opensOf(tuningId)))).toBe(expected);
});

test('every shape in the book is its chord, and a hand can hold it on any root', () => {
  const chordOn = (root, qualityId) => ({
    pitchClasses: qualityById(qualityId).intervals.map((step) => (root + step) % 12),
  });
  const faultsOf = (frets, qualityId) => {
    const chord = chordOn(bassOf(notesOf(frets, STANDARD)), qualityId);
    return [
      ...fretFaults(frets, chord, STANDARD, { fretMin: 0, fretMax: 15 }),
      ...(handFor(frets) ? [] : ['held']),
    ];
  };
  for (const { frets, qualityId } of OPEN_CHORDS)
    expect([frets, faultsOf(frets, qualityId)]).toEqual([frets, []]);
  for (const { frets, qualityId } of MOVABLE_SHAPES) {
    expect([frets, bassOf(notesOf(frets, STANDARD))]).toEqual([frets, 0]);
    const lowest = Math.min(...frets.filter((fret) => fret !== null));
    for (const to of [0, 1, 2]) {
      const moved = frets.map((fret) => (fret === null ? null : fret - lowest + to));
      expect([moved, faultsOf(moved, qualityId)]).toEqual([moved, []]);
    }
  }
});

test.each(Object.entries(BOOK))(
  'each printed shape of the "%s" chord comes out on its own frets, on every root',
  (id, tabs) => {
    const { intervals } = qualityById(id);
    for (const tab of tabs.split(', ')) {
      for (let root = 0; root < 12; root++) {
        const frets = tab.split(' ').map((fret) => (fret === 'x' ? null : Number(fret) + root));
        const played = frets.filter((fret) => fret !== null);
        const chord = { pitchClasses: intervals.map((step) => (root + step) % 12), namesByBass: [] };
        const position = { fretMin: Math.min(...played), fretMax: Math.max(...played) };
        expect(shapeIn(chord, STANDARD, position).frets).toEqual(frets);
      }
    }
  },
);

test('a blues in box 1 has the shapes that players use, one of them a fret past the box', () => {
  const [box1] = positionsOf('penta', 'A', 'minor-pentatonic');
  const shapes = playedOver(neckScale('A', 'minor-pentatonic')).map((chord) =>
    shapeIn(chord, STANDARD, box1),
  );
  expect(shapes.map(({ name, frets }) => `${name} ${write(frets)}`).join(', ')).toBe(
    'Am 577555, Am7 575555, A7 575655, D7 x57575, E7 x7675x, C 875558, Dm x57765, Em x79987, F x87565, G xx5787',
  );
});

test.each([
  ['C', 'major', 4, 'Dm7', '10 x 10 10 10 x'],
  ['G', 'altered', 4, 'G7alt', '3 x 3 4 4 x'],
  ['E', 'half-whole-diminished', 2, 'E7♯9', 'x 7 6 7 8 x'],
  ['C', 'bebop-major', 4, 'C6', '8 x 7 9 8 x'],
])('in %s %s, CAGED %i holds %s as %s', (key, scaleId, index, symbol, frets) => {
  const chord = everyChordOf(neckScale(key, scaleId)).find((chord) => chord.symbol === symbol);
  expect(write(shapeIn(chord, STANDARD, positionsOf('caged', key, scaleId)[index - 1]).frets, ' ')).toBe(
    frets,
  );
});

test('a bass has no shapes, and a baritone has', () => {
  expect(['bass-standard', 'baritone-drop-a'].map(opensOf).map(hasShapes)).toEqual([false, true]);
  expect([51, 52].map((top) => hasShapes([37, 42, 47, top]))).toEqual([false, true]);
  expect(shapeNearNut(chordIn('C', 'C'), opensOf('bass-standard'))).toBeUndefined();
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
  expect(shapeNearNut(chordIn('C', 'C'), [52, 52, 52, 52])).toBeUndefined();
});

test('in drop D, each CAGED position keeps its own shape on the upper strings', () => {
  const shapes = positionsOf('caged', 'C', 'major', 'guitar-drop-d').map((position) =>
    write(shapeIn(chordIn('C', 'C'), opensOf('guitar-drop-d'), position).frets, ' '),
  );
  expect(shapes).toEqual(['x 3 2 0 1 0', 'x 3 5 5 5 3', '5 7 5 5 5 x', '10 x 10 9 8 8', 'x x 10 12 13 12']);
});
