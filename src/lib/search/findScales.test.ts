import * as fc from 'fast-check';

import { KEYS } from '@/data/keys';
import { SCALES } from '@/data/scales';
import { intervalLabel } from '@/lib/theory/labels';

import { findScales } from './findScales';

const show = ({ scale, keyName }) => (keyName ? `${keyName}: ${scale.name}` : scale.name);
const found = (query) => findScales(query).map(show);

/** One search a line: what is typed → the first result. */
const firstResults = (table) =>
  test.each(
    table
      .trim()
      .split('\n')
      .map((line) => line.trim().split(' → ')),
  )('"%s" finds %s', (query, first) => expect(found(query)[0]).toBe(first));

describe('names', () =>
  firstResults(`
    minor → Natural minor
    augmented → Augmented
    kumoi → Kumoi
    bhairav → Double harmonic major
    super locrian → Altered
    superlocrian → Altered
    ultra locrian → Ultralocrian
    half whole → Half-whole diminished
    half/whole → Half-whole diminished
    whole half → Whole-half diminished
    wholetone → Whole tone
    pentatonic minor → Minor pentatonic
    pentatonic → Minor pentatonic
    harmonic → Harmonic minor
    dórian → Dorian
    dórian → Dorian
    Rāga Tōḍī → Todi
    BYZANTINE → Double harmonic major
    flamenco → Phrygian dominant
    gypsy → Hungarian minor
    japanese → Hirajoshi
    arabic → Double harmonic major
    in → Miyako-bushi
    in sen → Insen`));

describe('words that say nothing', () =>
  firstResults(`
    major scale → Major
    major sca → Major
    blues scale → Minor blues
    dorian mode → Dorian
    dorian in → Dorian
    raga yaman → Lydian
    the A minor scale on guitar → A: Natural minor`));

describe('short forms', () =>
  firstResults(`
    maj pent → Major pentatonic
    mel minor → Melodic minor
    mixo → Mixolydian
    phryg dom → Phrygian dominant
    half dim → Locrian ♮2
    hw dim → Half-whole diminished
    w/h → Whole-half diminished
    dbl harm → Double harmonic major`));

describe('signs in names', () =>
  firstResults(`
    dorian b2 → Dorian ♭2
    Dorian♭2 → Dorian ♭2
    dorian flat 2 → Dorian ♭2
    lydian ♯9 → Lydian ♯2
    lydian #11 → Lydian
    mixolydian b13 → Mixolydian ♭6
    locrian natural 6 → Locrian ♮6
    locrian nat 2 → Locrian ♮2
    locrian double flat 3 → Locrian ♭♭3 ♭♭7
    minor b2 → Phrygian`));

describe('a typo', () =>
  firstResults(`
    mixolidian → Mixolydian
    phrigian → Phrygian
    frygian → Phrygian
    dorain → Dorian
    aolian → Natural minor
    majr → Major
    bluse → Minor blues
    wholtone → Whole tone
    minro pentatonc → Minor pentatonic
    major scael → Major`));

describe('keys', () =>
  firstResults(`
    G major → G: Major
    E minor → E: Natural minor
    A blues → A: Minor blues
    Bb min pent → Bb: Minor pentatonic
    f# harm minor → F#: Harmonic minor
    BB DORIAN → Bb: Dorian
    E♭ Lydian → Eb: Lydian
    c♯ phrygian dom → C#: Phrygian dominant
    c#dorian → C#: Dorian
    F sharp minor → F#: Natural minor
    a flat major → Ab: Major
    e-flat dorian → Eb: Dorian
    b flat blues → Bb: Minor blues
    B natural minor → B: Natural minor
    Ｇ ｍａｊｏｒ → G: Major
    B♮ dorian → B: Dorian
    Cb major → B: Major
    Am → A: Natural minor
    Am pentatonic → A: Minor pentatonic
    F#m blues → F#: Minor blues
    Cmaj → C: Major
    E minor dorian → E: Dorian
    blues in E → E: Minor blues
    pentatonic in A minor → A: Minor pentatonic
    dorian in the key of d → D: Dorian
    mixolydian g → G: Mixolydian
    lydian #2 B → B: Lydian ♯2
    lydian #2 b → B: Lydian ♯2
    mixolydian b6 Bb → Bb: Mixolydian ♭6
    dorian ♭2 b flat → Bb: Dorian ♭2
    locrian natural 2 in B → B: Locrian ♮2
    1 2 3 5 6 Bb → Bb: Major pentatonic
    a blues scale in E → E: Minor blues
    a blues scale in A → A: Minor blues
    play a G major scale → G: Major
    an E minor scale → E: Natural minor
    C# m → C#: Natural minor
    Bb m pentatonic → Bb: Minor pentatonic
    B 1 2 3 5 6 → B: Major pentatonic`));

describe('formulas', () =>
  firstResults(`
    1 b3 4 5 b7 → Minor pentatonic
    b2 3 4 5 b6 b7 → Phrygian dominant
    R ♭3 4 5 ♭7 → Minor pentatonic
    1-2-b3-4-5-6-b7 → Dorian
    1,b3,4,b5,5,b7 → Minor blues
    1 b3 4 #4 5 b7 → Minor blues
    1b345b7 → Minor pentatonic
    1 2 3 4 5 6 7 8 → Major
    1 3 5 b7 9 → Dominant pentatonic
    1 b3 4 b → Minor pentatonic
    #4 #5 6 → Lydian augmented
    b5 → Minor blues
    flat 5 → Minor blues`));

describe('steps, intervals, semitones and notes', () =>
  firstResults(`
    W W H W W W H → Major
    w-h-w-w-h-w-w → Natural minor
    WHWWWHW → Dorian
    T T S T T S T → Mixolydian
    W H W W H W+H H → Harmonic minor
    WH W W WH W → Minor pentatonic
    whole whole whole half whole whole half → Lydian
    2 2 1 2 2 2 1 → Major
    3-2-2-3-2 → Minor pentatonic
    W W H W W W H in G → G: Major
    H W W → Phrygian
    whole tone s → Whole tone
    R m3 P4 P5 m7 → Minor pentatonic
    R M2 M3 P5 M6 → Major pentatonic
    r m3 p4 d5 p5 m7 → Minor blues
    P1, maj2, maj3, aug4, P5, maj6, min7 → Lydian dominant
    R m3 P4 P → Minor pentatonic
    A R m3 P4 P5 m7 → A: Minor pentatonic
    1 B3 4 5 B7 → Minor pentatonic
    0 2 4 5 7 9 11 → Major
    0 2 3 5 7 8 10 12 → Natural minor
    C D E F G A B → C: Major
    a c d e g a → A: Minor pentatonic
    B♭, C, D, E, F, G, A → Bb: Lydian`));

describe('chords', () =>
  firstResults(`
    G7alt → G: Altered
    g7 alt → G: Altered
    Galt → G: Altered
    7alt → Altered
    G7 → G: Mixolydian
    B7 → B: Mixolydian
    b7 → Natural minor
    B♭13 → Bb: Mixolydian
    scale over a Dm7 chord → D: Natural minor
    what to play over A minor 7 → A: Natural minor
    Cdim → C: Whole-half diminished
    Dm6 → D: Dorian
    CM7 → C: Major
    CΔ7 → C: Major
    Fmaj7(♯11) → F: Lydian
    F#m7b5 → F#: Locrian
    B m7b5 → B: Locrian
    Bø → B: Locrian
    C°7 → C: Whole-half diminished
    E7b9 → E: Phrygian dominant
    C+7 → C: Whole tone
    Cmaj7 pentatonic → C: Major pentatonic
    Am7 pentatonic → A: Minor pentatonic
    G7 dorian → G: Dorian
    MIXOLYDIAN B6 → Mixolydian ♭6`));

test('steps that reach the octave find that scale alone, and steps that pass it find none', () => {
  expect(found('W W H W W W H')).toEqual(['Major']);
  expect(found('W W W W W W H')).toEqual([]);
});

test('every scale comes first by its steps, its intervals and its semitones', () => {
  for (const { name, intervals, degreeNames } of SCALES) {
    const steps = intervals.map((semitones, i) => (intervals[i + 1] ?? 12) - semitones);
    for (const list of [steps, degreeNames.map(intervalLabel), intervals])
      expect([list, found(list.join(' '))[0]]).toEqual([list, name]);
  }
});

test('a chord on a scale’s card finds that scale in the chord’s key', () => {
  for (const { name, playedOver } of SCALES)
    for (const chord of playedOver.filter((id) => /^1:(?!m$)/.test(id)))
      for (const key of ['B', 'Bb', 'F#']) expect(found(key + chord.slice(2))).toContain(`${key}: ${name}`);
});

test('100 characters are read, and more are not', () => {
  expect(found('dorian'.padEnd(100))[0]).toBe('Dorian');
  expect(found('dorian'.padEnd(101))).toEqual([]);
});

test('every scale comes first by its name and by its formula, in any key', () => {
  for (const { name, degreeNames } of SCALES) {
    for (const query of [name, degreeNames.join(' '), degreeNames.join('–')]) {
      expect(found(query)[0]).toBe(name);
      for (const key of KEYS)
        for (const typed of [`${key} ${query}`, `${query} ${key}`])
          expect([typed, found(typed)[0]]).toEqual([typed, `${key}: ${name}`]);
    }
  }
});

test('every other name puts its scales on top, and is shown', () => {
  for (const otherName of SCALES.flatMap(({ otherNames }) => otherNames)) {
    const owners = SCALES.filter(({ otherNames }) => otherNames.includes(otherName));
    expect(found(otherName).slice(0, owners.length)).toEqual(owners.map(({ name }) => name));
  }
  expect(findScales('aeolian')[0].otherName).toBe('Aeolian');
  expect(findScales('dorian')[0].otherName).toBeUndefined();
});

test('a scale stays listed by its family, and at every keystroke of its name or formula', () => {
  for (const scale of SCALES) {
    const lists = (query) => findScales(query).some((match) => match.scale === scale);
    const typing = (text) => [...text].map((_, i) => text.slice(0, i + 1));
    const queries = [scale.family, ...typing(scale.name), ...typing(scale.degreeNames.join(' '))];
    expect(queries.filter((query) => !lists(query))).toEqual([]);
  }
});

test('part of a name comes before part of another name', () =>
  expect(found('minor').slice(0, 6).join(', ')).toBe(
    'Natural minor, Minor pentatonic, Minor blues, Minor 6 pentatonic, Harmonic minor, Melodic minor',
  ));

test('a lone letter is a key, and then the start of a name', () => {
  expect(found('d').slice(0, 4)).toEqual(['D: Major', 'D: Natural minor', 'Dorian', 'Mixolydian']);
  expect(found('F#')).toEqual(['F#: Major', 'F#: Natural minor']);
});

test('nothing typed lists all, and nonsense lists none', () => {
  expect(found('  ')).toHaveLength(69);
  for (const query of ['zzz', '.*(', 'constructor', 'G zzz', '0 0', '音階']) expect(found(query)).toEqual([]);
});

test('any text gives each scale once at most, and only keys that the picker has', () => {
  const piece = fc.constantFrom(
    ...'a b e f # ♭ ♮ m 0 1 3 7 13 w h P M ø alt in flat double minor ( \\ "'.split(' '),
    ' ',
    ' ',
  );
  const text = fc.oneof(fc.string({ unit: piece }), fc.string({ unit: 'binary', maxLength: 50 }));
  fc.assert(
    fc.property(text, (query) => {
      const matches = findScales(query);
      expect(new Set(matches.map(({ scale }) => scale)).size).toBe(matches.length);
      expect(matches.filter(({ keyName }) => keyName && !KEYS.includes(keyName))).toEqual([]);
    }),
    { seed: 11, numRuns: 2000 },
  );
});
