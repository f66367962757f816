/**
 * The scale library. Every note, label and position is computed from a scale's formula. The chords that it goes
 * with and the notes that colour it are custom, not logic, so they are listed.
 */

/**
 * One scale a line: id | name | formula | played over | colour notes | other names, with a dash for none.
 * A chord is its root's degree and its id in chords.ts: `5:7` is E7 in A, and `b3` is C major. `blues` is the
 * 7 chords on 1, 4 and 5. The chords after a semicolon are offered, but left off the scale's card.
 */
const TABLE = {
  major: `
    major | Major | 1 2 3 4 5 6 7 | 1 1:maj7 | - | Ionian, Bilawal
    lydian | Lydian | 1 2 3 #4 5 6 7 | 1:maj7 1:maj7#11 | #4 | Kalyan, Yaman
    mixolydian | Mixolydian | 1 2 3 4 5 6 b7 | 1:7 | b7 | Dominant, Khamaj
    harmonic-major | Harmonic major | 1 2 3 4 5 b6 7 | 1 1:maj7 | b6`,
  minor: `
    natural-minor | Natural minor | 1 2 b3 4 5 b6 b7 | 1:m 1:m7 ; 5:7 | - | Minor, Aeolian, Asavari
    dorian | Dorian | 1 2 b3 4 5 6 b7 | 1:m7 1:m6 | 6 | Kafi
    phrygian | Phrygian | 1 b2 b3 4 5 b6 b7 | 1:m 1:m7 | b2 | Bhairavi
    locrian | Locrian | 1 b2 b3 4 b5 b6 b7 | 1:m7b5 | b2 b5`,
  pentatonic: `
    major-pentatonic | Major pentatonic | 1 2 3 5 6 | 1 1:7 1:maj7 ; 2:m 3:m 4 5 6:m | - | Bhupali
    minor-pentatonic | Minor pentatonic | 1 b3 4 5 b7 | 1:m 1:m7 blues ; b3 4:m 5:m b6 b7 | -
    suspended-pentatonic | Suspended pentatonic | 1 2 4 5 b7 | 1:7sus4 1:sus2 | - | Egyptian
    man-gong | Man gong | 1 b3 4 b6 b7 | 1:m7 | - | Malkauns
    ritusen | Ritusen | 1 2 4 5 6 | 1:sus4 1:sus2 | - | Yo, Durga
    dominant-pentatonic | Dominant pentatonic | 1 2 3 5 b7 | 1:7 | -
    minor-6-pentatonic | Minor 6 pentatonic | 1 b3 4 5 6 | 1:m6 4:7 | -
    locrian-pentatonic | Locrian pentatonic | 1 b3 4 b5 b7 | 1:m7b5 | - | Minor 7 b5 pentatonic`,
  blues: `
    minor-blues | Minor blues | 1 b3 4 b5 5 b7 | 1:m 1:m7 blues ; b3 4:m 5:m b6 b7 | b5 | Blues
    major-blues | Major blues | 1 2 b3 3 5 6 | 1 1:7 ; 2:m 4 5 6:m | b3 | Country
    composite-blues | Composite blues | 1 2 b3 3 4 b5 5 6 b7 | 1:7 blues | b3 b5 | Mixo-blues`,
  'harmonic minor': `
    harmonic-minor | Harmonic minor | 1 2 b3 4 5 b6 7 | 1:m 5:7 | 7 | Kirwani
    locrian-natural-6 | Locrian ♮6 | 1 b2 b3 4 b5 6 b7 | 1:m7b5 | 6
    ionian-sharp-5 | Ionian ♯5 | 1 2 3 4 #5 6 7 | 1:maj7#5 | #5 | Ionian augmented
    dorian-sharp-4 | Dorian ♯4 | 1 2 b3 #4 5 6 b7 | 1:m7 1:m6 | #4 6 | Ukrainian Dorian, Romanian minor
    phrygian-dominant | Phrygian dominant | 1 b2 3 4 5 b6 b7 | 1 1:7 1:7b9 | b2 3 | Spanish, Flamenco, Spanish gypsy, Freygish, Jewish, Hijaz
    lydian-sharp-2 | Lydian ♯2 | 1 #2 3 #4 5 6 7 | 1:maj7 1:maj7#11 | #2 #4 | Lydian #9
    ultralocrian | Ultralocrian | 1 b2 b3 b4 b5 b6 bb7 | 1:dim7 | b4 bb7 | Super Locrian bb7`,
  'melodic minor': `
    melodic-minor | Melodic minor | 1 2 b3 4 5 6 7 | 1:m 1:m6 1:mMaj7 | 6 7 | Jazz minor
    dorian-flat-2 | Dorian ♭2 | 1 b2 b3 4 5 6 b7 | 1:m7 1:7sus4 | b2 6 | Phrygian natural 6
    lydian-augmented | Lydian augmented | 1 2 3 #4 #5 6 7 | 1:maj7#5 | #4 #5 | Lydian #5
    lydian-dominant | Lydian dominant | 1 2 3 #4 5 6 b7 | 1:7 1:7#11 | #4 b7 | Overtone, Acoustic, Lydian b7
    mixolydian-flat-6 | Mixolydian ♭6 | 1 2 3 4 5 b6 b7 | 1:7 1:7#5 | b6 | Aeolian dominant, Melodic major, Hindu
    locrian-natural-2 | Locrian ♮2 | 1 2 b3 4 b5 b6 b7 | 1:m7b5 | 2 b5 | Half-diminished, Locrian #2
    altered | Altered | 1 b2 b3 b4 b5 b6 b7 | 1:7alt | b2 b3 b5 b6 | Super Locrian, Altered dominant, Diminished whole tone`,
  'double harmonic': `
    double-harmonic-major | Double harmonic major | 1 b2 3 4 5 b6 7 | 1 1:maj7 | b2 b6 | Byzantine, Arabic, Gypsy major, Bhairav
    lydian-sharp-2-sharp-6 | Lydian ♯2 ♯6 | 1 #2 3 #4 5 #6 7 | 1:maj7 | #2 #4 #6
    ultraphrygian | Ultraphrygian | 1 b2 b3 b4 5 b6 bb7 | 1:m | b2 b4 bb7
    hungarian-minor | Hungarian minor | 1 2 b3 #4 5 b6 7 | 1:m 1:mMaj7 | #4 7 | Double harmonic minor, Gypsy, Gypsy minor
    oriental | Oriental | 1 b2 3 4 b5 6 b7 | 1:7b5 | b2 b5
    ionian-sharp-2-sharp-5 | Ionian ♯2 ♯5 | 1 #2 3 4 #5 6 7 | 1:maj7#5 | #2 #5
    locrian-double-flat-3-7 | Locrian ♭♭3 ♭♭7 | 1 b2 bb3 4 b5 b6 bb7 | - | bb3 bb7`,
  bebop: `
    bebop-dominant | Bebop dominant | 1 2 3 4 5 6 b7 7 | 1:7 5:m7 | 7
    bebop-major | Bebop major | 1 2 3 4 5 #5 6 7 | 1:6 1:maj7 ; 2:dim7 | #5 | Major sixth diminished
    bebop-dorian | Bebop Dorian | 1 2 b3 3 4 5 6 b7 | 1:m7 4:7 | 3 | Bebop minor
    bebop-melodic-minor | Bebop melodic minor | 1 2 b3 4 5 b6 6 7 | 1:m6 1:mMaj7 ; 2:dim7 | b6 | Minor sixth diminished
    bebop-harmonic-minor | Bebop harmonic minor | 1 2 b3 4 5 b6 b7 7 | 1:m 2:m7b5 5:7 | b7`,
  world: `
    hirajoshi | Hirajoshi | 1 2 b3 5 b6 | 1:m | - | Japanese
    miyako-bushi | Miyako-bushi | 1 b2 4 5 b6 | 1:sus4 | - | In, Sakura, Kumoijoshi, Japanese
    insen | Insen | 1 b2 4 5 b7 | 1:7sus4 | - | In-sen, Japanese
    iwato | Iwato | 1 b2 4 b5 b7 | 1:m7b5 | - | Japanese
    kumoi | Kumoi | 1 2 b3 5 6 | 1:m 1:m6 | - | Japanese
    pelog | Pelog | 1 b2 b3 5 b6 | 1:m | - | Balinese
    chinese | Chinese | 1 3 #4 5 7 | 1:maj7 1:maj7#11 | - | Lydian pentatonic
    persian | Persian | 1 b2 3 4 b5 b6 7 | 1:maj7#5 | b2 b5
    major-locrian | Major Locrian | 1 2 3 4 b5 b6 b7 | 1:7b5 1:7#5 | b5 b6 | Arabian, Arabic
    hungarian-major | Hungarian major | 1 #2 3 #4 5 6 b7 | 1:7 1:7#9 | #2 #4
    neapolitan-major | Neapolitan major | 1 b2 b3 4 5 6 7 | 1:m 1:mMaj7 | b2 6 7
    neapolitan-minor | Neapolitan minor | 1 b2 b3 4 5 b6 7 | 1:m 1:mMaj7 | b2 7
    todi | Todi | 1 b2 b3 #4 5 b6 7 | 1:m | b2 #4 7
    purvi | Purvi | 1 b2 3 #4 5 b6 7 | 1 | b2 #4 b6 | Poorvi
    marwa | Marwa | 1 b2 3 #4 5 6 7 | 1 | b2 #4 | Marva
    spanish-eight-tone | Spanish eight-tone | 1 b2 b3 3 4 b5 b6 b7 | 1:7alt | -`,
  synthetic: `
    whole-tone | Whole tone | 1 2 3 #4 #5 b7 | 1:7#5 1:aug | -
    whole-half-diminished | Whole-half diminished | 1 2 b3 4 b5 b6 6 7 | 1:dim7 | - | Diminished, Octatonic
    half-whole-diminished | Half-whole diminished | 1 b2 #2 3 #4 5 6 b7 | 1:7b9 1:7#9 | - | Dominant diminished
    augmented | Augmented | 1 #2 3 5 #5 7 | 1:aug 1:maj7#5 | -
    prometheus | Prometheus | 1 2 3 #4 6 b7 | 1:7#11 | - | Mystic
    tritone | Tritone | 1 b2 3 b5 5 b7 | 1:7b9 1:7 | - | Petrushka
    enigmatic | Enigmatic | 1 b2 3 #4 #5 #6 7 | 1:maj7#5 | -
    chromatic | Chromatic | 1 b2 2 b3 3 4 #4 5 b6 6 b7 7 | - | - | All notes`,
};

export type ScaleFamily = keyof typeof TABLE;

export interface Scale {
  id: string;
  name: string;
  family: ScaleFamily;
  /** Semitones from the root. */
  intervals: number[];
  /** The formula, such as 1, b3, #4. */
  degreeNames: string[];
  pentatonicBoxes: boolean;
  /** Index of the note that a blues scale adds to its pentatonic. */
  blueNote?: number;
  /** The chords on its card, as the table writes them: 1:m7, 5:7, blues. */
  playedOver: string[];
  /** The other chords that it is offered with. */
  alsoOver: string[];
  /** The degrees that give it its character. */
  colorDegrees: string[];
  otherNames: string[];
}

/** Semitones above the root of each degree of the major scale, which formulas are measured against. */
export const MAJOR_STEPS = [0, 2, 4, 5, 7, 9, 11];

/** Splits a degree such as bb7 into its number (7) and its alteration in semitones (-2). */
export function readDegree(name: string): { number: number; shift: number } {
  const signs = name.search(/\d/);
  return { number: Number(name.slice(signs)), shift: name[0] === 'b' ? -signs : signs };
}

/** Semitones from the root to a degree: b3 is 3. A degree past 7 counts within the octave, so b9 is 1. */
export function semitonesOf(degree: string): number {
  const { number, shift } = readDegree(degree);
  return MAJOR_STEPS[(number - 1) % 7] + shift;
}

const readList = (column = '-') => (column === '-' ? [] : column.split(' '));

function readScale(line: string, family: ScaleFamily): Scale {
  const [id, name, formula, chords, colors, others] = line.trim().split(' | ');
  const [playedOver, alsoOver] = chords.split(' ; ');
  const degreeNames = readList(formula);
  const blueNote = family === 'blues' && degreeNames.length === 6 ? degreeNames.indexOf(colors) : undefined;
  return {
    id,
    name,
    family,
    intervals: degreeNames.map(semitonesOf),
    degreeNames,
    pentatonicBoxes: degreeNames.length === 5 || blueNote !== undefined,
    blueNote,
    playedOver: readList(playedOver),
    alsoOver: readList(alsoOver),
    colorDegrees: readList(colors),
    otherNames: others?.split(', ') ?? [],
  };
}

export const SCALES: Scale[] = Object.entries(TABLE).flatMap(([family, lines]) =>
  lines
    .trim()
    .split('\n')
    .map((line) => readScale(line, family as ScaleFamily)),
);

/** The scale with this id, or the major scale. */
export const scaleById = (id: string): Scale => SCALES.find((scale) => scale.id === id) ?? SCALES[0];

/** The scales that every guitarist meets, the best known first. */
export const EVERYDAY =
  `major natural-minor minor-pentatonic minor-blues harmonic-minor major-pentatonic major-blues
  dorian mixolydian lydian phrygian melodic-minor locrian`.split(/\s+/);

const KNOWN = [
  ...EVERYDAY,
  ...`phrygian-dominant lydian-dominant altered whole-tone whole-half-diminished half-whole-diminished
    bebop-dominant harmonic-major double-harmonic-major hungarian-minor minor-6-pentatonic dominant-pentatonic
    suspended-pentatonic locrian-pentatonic hirajoshi`.split(/\s+/),
];

const fameOf = ({ id }: Scale) => (KNOWN.includes(id) ? KNOWN.indexOf(id) : KNOWN.length);

/** For sorting: the best known first, and the little known as they were. */
export const byFame = (a: Scale, b: Scale): number => fameOf(a) - fameOf(b);
