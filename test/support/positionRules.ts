/** The rules of docs/positions.md, written apart from the app's own code. Each check names the rules broken. */
import { assignLanes } from '@/lib/positions/lanes';

const STANDARD_GAPS = '5,5,5,4,5';
const ROOT_STRINGS = { C: [5, 2], A: [5, 3], G: [6, 3, 1], E: [6, 4, 1], D: [4, 2] };
const MOST_FRETS_APART = { 12: 2, 23: 1, 34: 2, 13: 3, 24: 3, 14: 5 };

const broken = (rules) => Object.keys(rules).filter((rule) => !rules[rule]);

/** A list of cells for each string that has any, lowest string first. */
export function byString(cells) {
  const strings = [];
  cells.forEach((cell, i) =>
    cell.string === cells[i - 1]?.string ? strings.at(-1).push(cell) : strings.push([cell]),
  );
  return strings;
}

/** The tuning as shapes see it: each string moved to within an octave above the one before. */
export function foldedTuning(opens) {
  const pitches = [...opens];
  for (let i = 1; i < pitches.length; i++) {
    while (pitches[i] <= pitches[i - 1]) pitches[i] += 12;
    while (pitches[i] > pitches[i - 1] + 12) pitches[i] -= 12;
  }
  const gaps = pitches.slice(1).map((pitch, i) => pitch - pitches[i]);
  const standard = gaps.join() === STANDARD_GAPS;
  const dropped = gaps[0] > 5 && [5, ...gaps.slice(1)].join() === STANDARD_GAPS;
  return { pitches, reach: Math.max(5, ...gaps), standard, lettered: standard || dropped };
}

export function positionFaults({ root, scale, opens }, tuning, position) {
  const { system, index, name, letter, cells, fretMin, fretMax } = position;
  const degreeOf = (pitch) => scale.intervals.indexOf((pitch - root + 120) % 12) + 1;
  const folded = cells.map(({ string, fret }) => tuning.pitches[opens.length - string] + fret);
  const isOpen = system === 'open';
  const [from, to] = isOpen ? [opens[0], tuning.pitches.at(-1) + 4] : [folded[0], folded.at(-1)];
  const run = [];
  for (let pitch = from; pitch <= to; pitch++) if (degreeOf(pitch)) run.push(pitch);

  const frets = cells.map(({ fret }) => fret);
  const strings = byString(cells.filter(({ degree }) => system !== 'penta' || degree - 1 !== scale.blueNote));
  const hasRoot = (string) => cells.some((cell) => cell.degree === 1 && cell.string === string);
  const isHand = system === 'caged' || system === 'box';
  const trueLetter = system === 'caged' && tuning.lettered ? 'CAGED'[index - 1] : undefined;
  const names = {
    penta: `Box ${index}`,
    box: `Box ${index}`,
    '3nps': `3NPS ${index}`,
    caged: trueLetter ? `CAGED ${index} (${trueLetter})` : `Position ${index}`,
    open: 'Open position',
  };
  return broken({
    'unbroken run': run.length === folded.length && run.every((pitch, i) => pitch === folded[i]),
    'lowest string first': cells.every((cell, i) => i === 0 || cell.string <= cells[i - 1].string),
    'every string': isOpen || strings.length === opens.length,
    'true pitches and degrees': cells.every(
      ({ string, fret, midi, degree }) =>
        midi === opens[opens.length - string] + fret && degree === degreeOf(midi),
    ),
    'fret range':
      frets.includes(fretMin) &&
      frets.includes(fretMax) &&
      frets.every((fret) => fret >= fretMin && fret <= fretMax),
    'lowest place': fretMin >= 0 && fretMin < 12 && fretMax <= 24 && !position.upper,
    name: name === names[system] && letter === trueLetter,
    'three a string from degree n':
      system !== '3nps' || (strings.every(({ length }) => length === 3) && cells[0].degree === index),
    'two a string, note n starting string 6':
      system !== 'penta' ||
      (strings.every(({ length }) => length === 2) &&
        (strings.at(-6) ?? strings[0])[0].degree === index + (index > scale.blueNote ? 1 : 0)),
    'holds a root': !isHand || cells.some(({ degree }) => degree === 1),
    'within reach': !isHand || fretMax - fretMin < tuning.reach,
    'chord roots': !trueLetter || !tuning.standard || ROOT_STRINGS[trueLetter].every(hasRoot),
    'each note at its lowest fret':
      !isOpen ||
      cells.every(({ string }, i) => string === 1 || folded[i] < tuning.pitches[opens.length - string + 1]),
  });
}

/** Going round the octave, so the last is a neighbour of the first. */
export function neighbourFaults(positions) {
  return positions.flatMap((a, i) => {
    const b = positions[(i + 1) % positions.length];
    const shared = a.cells.filter((x) =>
      b.cells.some((y) => x.string === y.string && (x.fret - y.fret) % 12 === 0),
    );
    return broken({
      'neighbours differ': shared.length <= 0.8 * Math.min(a.cells.length, b.cells.length),
      'neighbours meet': (b.fretMin - a.fretMin + 12) % 12 <= a.fretMax - a.fretMin + 1,
    });
  });
}

/** Whether a hand can hold these notes of one string without moving. */
export const canHold = (notes) =>
  notes.every((high, i) =>
    notes.slice(0, i).every((low) => {
      const apart = high.fret - low.fret;
      return apart >= high.finger - low.finger && apart <= MOST_FRETS_APART[10 * low.finger + high.finger];
    }),
  );

/** Every way to finger these notes of one string without moving. */
export const holdsOf = (notes) =>
  notes.reduce(
    (holds, { fret }) =>
      holds.flatMap((hold) => [1, 2, 3, 4].map((finger) => [...hold, { fret, finger }])).filter(canHold),
    [[]],
  );

export function fingerFaults({ cells, fretMin, fretMax }, fingered) {
  const strings = byString(fingered.filter(({ fret }) => fret > 0));
  const betweenSlides = strings.flatMap((notes) => {
    const holds = [];
    notes.forEach((note, i) => (i === 0 || note.slide ? holds.push([note]) : holds.at(-1).push(note)));
    return holds;
  });
  return broken({
    'the same cells':
      fingered.length === cells.length &&
      cells.every((cell, i) =>
        ['string', 'fret', 'midi', 'degree'].every((field) => cell[field] === fingered[i][field]),
      ),
    '0 is an open string': fingered.every(({ fret, finger }) =>
      (fret === 0 ? [0] : [1, 2, 3, 4]).includes(finger),
    ),
    'the finger is the fret at the nut':
      fretMin > 0 || fretMax > 4 || fingered.every(({ fret, finger }) => finger === fret),
    'one finger a fret':
      fretMin === 0 ||
      fretMax - fretMin > 3 ||
      fingered.every(({ fret, finger }) => finger === fret - fretMin + 1),
    'within reach between slides': betweenSlides.every(canHold),
    'a slide follows a fretted note': fingered.every(
      ({ slide, string }, i) => !slide || (fingered[i - 1]?.string === string && fingered[i - 1].fret > 0),
    ),
    'no needless slide': strings.every(
      (notes) => !notes.some(({ slide }) => slide) || notes.length >= 4 || holdsOf(notes).length === 0,
    ),
  });
}

export function laneFaults(places) {
  const lanes = assignLanes(places);
  const over = (fret) => lanes.filter((_, i) => places[i].fretMin <= fret && fret <= places[i].fretMax);
  const stacks = places.map(({ fretMin }) => over(fretMin));
  return broken({
    'brackets never overlap': stacks.every((stack) => new Set(stack).size === stack.length),
    'fewest lanes': lanes.every((lane) => stacks.some(({ length }) => lane < length)),
  });
}
