/** The rules of a chord shape, written apart from the search, and held against all that it finds. */
import * as fc from 'fast-check';

import { KEYS } from '@/data/keys';
import { SCALES } from '@/data/scales';
import { BUILT_IN_TUNINGS } from '@/data/tunings';
import { neckScaleOf } from '@/lib/neckScale';
import { placesOf } from '@/lib/positions/places';
import { harmonise } from '@/lib/theory/chords';
import { spellScale } from '@/lib/theory/spelling';
import { anyNeckScale, opensOf, pitchClassOf } from '@test/music';

import { shapeIn, shapeNearNut } from './shapes';

// Jest reaches globals slowly, and these are used millions of times.
const { Boolean, Math, Object } = globalThis;

/** The most frets between two fingers. */
const MOST_APART = { 12: 2, 23: 1, 34: 2, 13: 3, 24: 3, 14: 5 };

const broken = (rules) => Object.keys(rules).filter((rule) => !rules[rule]);
const notesOf = (frets, opens) =>
  frets.flatMap((fret, row) => (fret === null ? [] : [{ row, fret, midi: opens[row] + fret }]));
const bassOf = (notes) => Math.min(...notes.map(({ midi }) => midi)) % 12;

/** The rules that these frets break, whichever fingers hold them. */
function fretFaults(frets, { pitchClasses }, opens, { fretMin, fretMax }) {
  const notes = notesOf(frets, opens);
  if (notes.length < 3) return ['three strings or more'];
  const sounded = notes.map(({ midi }) => midi % 12);
  const stopped = notes.filter(({ fret }) => fret > 0).map(({ fret }) => fret);
  const mayDrop = (pitch) => pitchClasses.length === 4 && pitch === (pitchClasses[0] + 7) % 12;
  return broken({
    'within the position': notes.every(({ fret }) => fret >= fretMin && fret <= fretMax),
    'only its tones': sounded.every((pitch) => pitchClasses.includes(pitch)),
    'all of its tones': pitchClasses.every((pitch) => sounded.includes(pitch) || mayDrop(pitch)),
    'one muted string inside at most': notes.at(-1).row - notes[0].row <= notes.length,
    'four frets at most': Math.max(...stopped) - Math.min(...stopped) < 4,
  });
}

function faults(shape, chord, opens, position) {
  const { frets, fingers, barre } = shape;
  const notes = notesOf(frets, opens).map((note) => ({ ...note, finger: fingers[note.row] }));
  const stopped = notes.filter(({ fret }) => fret > 0);
  const first = stopped.filter(({ finger }) => finger === 1);
  const everyPair = (holds) => stopped.every((a) => stopped.every((b) => holds(a, b)));
  const [root, slash = root] = shape.name.replace(/ .*?(?=\/|$)/, '').split('/');
  const noteIn = (name) => pitchClassOf(name.match(/^[A-G][♭♯]*/)[0]);
  return [
    ...fretFaults(frets, chord, opens, position),
    ...broken({
      'no finger on a muted or open string': frets.every((fret, row) => fret || fingers[row] === fret),
      'fingers 1 to 4': stopped.every(({ finger }) => [1, 2, 3, 4].includes(finger)),
      'only the first finger barres': everyPair((a, b) => a === b || a.finger !== b.finger || a.finger === 1),
      'fingers rise with the frets': everyPair((a, b) => a.fret >= b.fret || a.finger < b.finger),
      'within reach': everyPair(
        (a, b) => a.finger >= b.finger || b.fret - a.fret <= MOST_APART[10 * a.finger + b.finger],
      ),
      'a barre is reported': barre
        ? first.length > 1 &&
          [barre.fret, barre.fromString, barre.toString].join() ===
            [first[0].fret, opens.length - first[0].row, opens.length - first.at(-1).row].join()
        : first.length < 2,
      'nothing open or muted under a barre':
        !barre || frets.slice(first[0].row, first.at(-1).row).every(Boolean),
      'nothing open beyond a barre': !barre || !frets.includes(0, first[0].row),
      'named by its bass':
        noteIn(slash) === bassOf(notes) && (slash === root || noteIn(slash) !== noteIn(root)),
      'spots match the frets':
        shape.spots.map(({ string, fret, midi, finger }) => [string, fret, midi, finger]).join() ===
        notes.map(({ row, fret, midi, finger }) => [opens.length - row, fret, midi, finger]).join(),
    }),
  ];
}

function check(chord, opens, position) {
  const shape = shapeIn(chord, opens, position);
  return { shape, faults: shape ? faults(shape, chord, opens, position) : [] };
}

const chordsOf = (spelled) => Object.values(harmonise(spelled)).flat();

const SETUPS = KEYS.filter((key) => !key.includes('#')).flatMap((key) =>
  SCALES.map((scale) => {
    const named = chordsOf(spellScale(key, scale)).filter((chord) => chord.symbol ?? chord.inversionOf);
    return { key, scale, named };
  }),
);

test.each(BUILT_IN_TUNINGS.map(({ id }) => id).filter((id) => !id.startsWith('bass')))(
  '%s: every named chord in every position keeps the rules',
  (id) => {
    const opens = opensOf(id);
    const problems = [];
    // Scales share most of their chords and frets, and the rules depend on nothing else, so each pair is tried once.
    const tried = {};
    for (const { key, scale, named } of SETUPS.filter(({ named }) => named.length > 0)) {
      const places = neckScaleOf(key, scale, opens).offers.flatMap(({ positions }) =>
        placesOf(positions, 24),
      );
      for (const chord of named) {
        const inFrets = (tried[chord.pitchClasses] ??= []);
        for (const place of places) {
          const result = (inFrets[25 * place.fretMin + place.fretMax] ??= check(chord, opens, place));
          const isPromised = id === 'guitar-standard' && place.system !== 'open' && chord.symbol;
          for (const fault of result.shape || !isPromised ? result.faults : ['has a shape']) {
            problems.push(`${key} ${scale.id}, ${place.name}, ${chord.name}: ${fault}`);
          }
        }
      }
    }
    expect(problems.slice(0, 10)).toEqual([]);
    const results = Object.values(tried).flat();
    expect(results.filter(({ shape }) => shape).length).toBeGreaterThan(results.length / 2);
  },
);

test('in any tuning, every stack near the nut keeps the rules', () => {
  fc.assert(
    fc.property(anyNeckScale, (neckScale) => {
      for (const chord of chordsOf(neckScale)) {
        const shape = shapeNearNut(chord, neckScale.opens);
        if (shape) expect(faults(shape, chord, neckScale.opens, { fretMin: 0, fretMax: 15 })).toEqual([]);
      }
    }),
    { seed: 11, numRuns: 200 },
  );
});

function fitsWithoutBarre(frets) {
  const [first, second, third, fourth, fifth] = frets.filter(Boolean).sort((a, b) => a - b);
  return !fourth || (!fifth && second - first <= 2 && third - second <= 1 && fourth - third <= 2);
}

test('no shape is missed, and the root is in the bass whenever four fingers can put it there', () => {
  const anyCase = fc.tuple(
    fc.constantFrom(...SETUPS.flatMap(({ key, named }) => (key === 'C' ? named : []))),
    fc.constantFrom('guitar-standard', 'guitar-drop-d', 'guitar-open-g').map(opensOf),
    fc.nat(11),
    fc.nat(4),
  );
  fc.assert(
    fc.property(anyCase, ([chord, opens, fretMin, width]) => {
      const position = { fretMin, fretMax: fretMin + width, cells: [] };
      const onString = (open) =>
        [null, ...Array(16).keys()].filter(
          (fret) =>
            fret === null ||
            (fret >= fretMin && fret <= position.fretMax && chord.pitchClasses.includes((open + fret) % 12)),
        );
      const holdable = opens
        .reduce(
          (shapes, open) => shapes.flatMap((frets) => onString(open).map((fret) => [...frets, fret])),
          [[]],
        )
        .filter((frets) => fitsWithoutBarre(frets) && fretFaults(frets, chord, opens, position).length === 0);
      const onRoot = (frets) => bassOf(notesOf(frets, opens)) === chord.pitchClasses[0];
      const shape = shapeIn(chord, opens, position);
      if (holdable.length > 0) expect(shape).toBeDefined();
      if (holdable.some(onRoot)) expect(onRoot(shape.frets)).toBe(true);
    }),
    { seed: 11, numRuns: 2000 },
  );
});
