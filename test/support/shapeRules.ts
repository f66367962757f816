/** The rules of a chord shape, written apart from the app's own code. Each check names the rules broken. */
import { neckScaleOf } from '@/lib/neckScale';
import { placesOf } from '@/lib/positions/places';
import { shapeIn } from '@/lib/shapes/shapes';
import { harmonise } from '@/lib/theory/chords';
import { chordsOver } from '@/lib/theory/playedOver';

import { opensOf, pitchClassOf } from './music';

// Jest reaches globals slowly, and these are used millions of times.
const { Boolean, Math, Object } = globalThis;

/** The most frets between two fingers. */
const MOST_APART = { 12: 2, 23: 1, 34: 2, 13: 3, 24: 3, 14: 5 };

const broken = (rules) => Object.keys(rules).filter((rule) => !rules[rule]);
export const notesOf = (frets, opens) =>
  frets.flatMap((fret, row) => (fret === null ? [] : [{ row, fret, midi: opens[row] + fret }]));
export const bassOf = (notes) => Math.min(...notes.map(({ midi }) => midi)) % 12;

/** The rules that these frets break, whichever fingers hold them. */
export function fretFaults(frets, { pitchClasses }, opens, { fretMin, fretMax }) {
  const notes = notesOf(frets, opens);
  if (notes.length < 3) return ['three strings or more'];
  const sounded = notes.map(({ midi }) => midi % 12);
  const stopped = notes.filter(({ fret }) => fret > 0).map(({ fret }) => fret);
  const mayDrop = (pitch) => pitchClasses.length > 3 && pitch === (pitchClasses[0] + 7) % 12;
  return broken({
    'within the position': notes.every(({ fret }) => fret >= fretMin && fret <= fretMax),
    'only its tones': sounded.every((pitch) => pitchClasses.includes(pitch)),
    'all of its tones': pitchClasses.every((pitch) => sounded.includes(pitch) || mayDrop(pitch)),
    'one muted string inside at most': notes.at(-1).row - notes[0].row <= notes.length,
    'four frets at most': Math.max(...stopped) - Math.min(...stopped) < 4,
  });
}

export function shapeFaults(shape, chord, opens, position) {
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

/** What books print on C, from string 6 to string 1, by the chord's id. Model-labelled. */
export const BOOK = {
  '': 'x 3 2 0 1 0, x 3 5 5 5 3, 8 7 5 5 5 8, 8 10 10 9 8 8, x x 10 12 13 12',
  m: 'x 3 1 0 1 x, x 3 5 5 4 3, 8 6 5 5 x x, 8 10 10 8 8 8, x x 10 12 13 11',
  maj7: '8 x 9 9 8 x, x 3 5 4 5 3, x x 10 12 12 12, x x 10 9 8 7',
  7: '8 x 8 9 8 x, 8 10 8 9 8 8, x 3 5 3 5 3, x 3 2 3 1 x, x x 10 12 11 12',
  m7: '8 x 8 8 8 x, 8 10 8 8 8 8, x 3 5 3 4 3, x x 10 12 11 11',
  m7b5: '8 x 8 8 7 x, x 3 4 3 4 x, x x 10 11 11 11',
  dim7: '8 x 7 8 7 x, x 3 4 2 4 x, x x 10 11 10 11',
  mMaj7: '8 x 9 8 8 x, x 3 5 4 4 3, x x 10 12 12 11',
};

/** The book's shapes that lie within a fret of a place, on the top six strings. */
function printedAround({ id, pitchClasses }, opens, { fretMin, fretMax }) {
  const steps = (pitchClasses[0] - opens.at(-1) + 64 + 120) % 12;
  const fits = (fret) =>
    fret === null || (fret >= Math.max(0, fretMin - 1) && fret <= Math.min(24, fretMax + 1));
  return (BOOK[id.split(':')[1] ?? '']?.split(', ') ?? [])
    .flatMap((tab) =>
      [-12, 0, 12].map((octave) =>
        tab.split(' ').map((fret) => (fret === 'x' ? null : Number(fret) + steps + octave)),
      ),
    )
    .filter((frets) => frets.every(fits))
    .map((frets) => [...Array(opens.length - 6).fill(null), ...frets].join());
}

export const everyChordOf = (spelled) =>
  [...Object.values(harmonise(spelled)), chordsOver(spelled).playedOver].flat();

function placeFaults(chord, opens, place, tuningId) {
  const shape = shapeIn(chord, opens, place);
  if (tuningId.startsWith('bass')) return broken({ 'none on a bass': !shape });
  if (!shape) return broken({ 'has a shape': tuningId !== 'guitar-standard' || !chord.symbol });
  if (place.system === 'open') return shapeFaults(shape, chord, opens, { fretMin: 0, fretMax: 6 });
  const printed = printedAround(chord, opens, place);
  const isPrinted = printed.includes(shape.frets.join());
  const hasBook = /standard|step-down|string-drop/.test(tuningId);
  return [
    ...shapeFaults(shape, chord, opens, isPrinted ? shape : place),
    ...broken({ 'the book comes first': !hasBook || isPrinted || printed.length === 0 }),
  ];
}

/** For every chord of a scale in every place. Scales share most of their chords and frets, so `tried` spares repeats. */
export function setupShapeFaults(key, scale, tuningId, tried = new Set()) {
  const neckScale = neckScaleOf(key, scale, opensOf(tuningId));
  const places = neckScale.offers.flatMap(({ positions }) => placesOf(positions, 24));
  return everyChordOf(neckScale).flatMap((chord) =>
    places.flatMap((place) => {
      const letter = chord.degree === 1 && place.letter;
      const pair = [chord.pitchClasses, place.fretMin, place.fretMax, place.system === 'open', letter].join();
      if (tried.has(pair)) return [];
      tried.add(pair);
      return placeFaults(chord, neckScale.opens, place, tuningId).map(
        (fault) => `${key} ${scale.id}, ${place.name}, ${chord.name}: ${fault}`,
      );
    }),
  );
}
