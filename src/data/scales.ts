/** The scale library. A scale is its formula; every note, label and position is computed from that. */

/** One scale a line: id | name | formula | other names. A blue or passing note is in brackets. */
const TABLE = {
  major: `
    major | Major | 1 2 3 4 5 6 7 | Ionian, Bilawal
    lydian | Lydian | 1 2 3 #4 5 6 7 | Kalyan, Yaman
    mixolydian | Mixolydian | 1 2 3 4 5 6 b7 | Dominant, Khamaj
    harmonic-major | Harmonic major | 1 2 3 4 5 b6 7`,
  minor: `
    natural-minor | Natural minor | 1 2 b3 4 5 b6 b7 | Minor, Aeolian, Asavari
    dorian | Dorian | 1 2 b3 4 5 6 b7 | Kafi
    phrygian | Phrygian | 1 b2 b3 4 5 b6 b7 | Bhairavi
    locrian | Locrian | 1 b2 b3 4 b5 b6 b7`,
  pentatonic: `
    major-pentatonic | Major pentatonic | 1 2 3 5 6 | Bhupali
    minor-pentatonic | Minor pentatonic | 1 b3 4 5 b7
    suspended-pentatonic | Suspended pentatonic | 1 2 4 5 b7 | Egyptian
    man-gong | Man gong | 1 b3 4 b6 b7 | Malkauns
    ritusen | Ritusen | 1 2 4 5 6 | Yo, Durga
    dominant-pentatonic | Dominant pentatonic | 1 2 3 5 b7
    minor-6-pentatonic | Minor 6 pentatonic | 1 b3 4 5 6
    locrian-pentatonic | Locrian pentatonic | 1 b3 4 b5 b7 | Minor 7 b5 pentatonic`,
  blues: `
    minor-blues | Minor blues | 1 b3 4 (b5) 5 b7 | Blues
    major-blues | Major blues | 1 2 (b3) 3 5 6 | Country
    composite-blues | Composite blues | 1 2 (b3) 3 4 (b5) 5 6 b7 | Mixo-blues`,
  'harmonic minor': `
    harmonic-minor | Harmonic minor | 1 2 b3 4 5 b6 7 | Kirwani
    locrian-natural-6 | Locrian ♮6 | 1 b2 b3 4 b5 6 b7
    ionian-sharp-5 | Ionian ♯5 | 1 2 3 4 #5 6 7 | Ionian augmented
    dorian-sharp-4 | Dorian ♯4 | 1 2 b3 #4 5 6 b7 | Ukrainian Dorian, Romanian minor
    phrygian-dominant | Phrygian dominant | 1 b2 3 4 5 b6 b7 | Spanish, Flamenco, Spanish gypsy, Freygish, Jewish, Hijaz
    lydian-sharp-2 | Lydian ♯2 | 1 #2 3 #4 5 6 7 | Lydian #9
    ultralocrian | Ultralocrian | 1 b2 b3 b4 b5 b6 bb7 | Super Locrian bb7`,
  'melodic minor': `
    melodic-minor | Melodic minor | 1 2 b3 4 5 6 7 | Jazz minor
    dorian-flat-2 | Dorian ♭2 | 1 b2 b3 4 5 6 b7 | Phrygian natural 6
    lydian-augmented | Lydian augmented | 1 2 3 #4 #5 6 7 | Lydian #5
    lydian-dominant | Lydian dominant | 1 2 3 #4 5 6 b7 | Overtone, Acoustic, Lydian b7
    mixolydian-flat-6 | Mixolydian ♭6 | 1 2 3 4 5 b6 b7 | Aeolian dominant, Melodic major, Hindu
    locrian-natural-2 | Locrian ♮2 | 1 2 b3 4 b5 b6 b7 | Half-diminished, Locrian #2
    altered | Altered | 1 b2 b3 b4 b5 b6 b7 | Super Locrian, Altered dominant, Diminished whole tone`,
  'double harmonic': `
    double-harmonic-major | Double harmonic major | 1 b2 3 4 5 b6 7 | Byzantine, Arabic, Gypsy major, Bhairav
    lydian-sharp-2-sharp-6 | Lydian ♯2 ♯6 | 1 #2 3 #4 5 #6 7
    ultraphrygian | Ultraphrygian | 1 b2 b3 b4 5 b6 bb7
    hungarian-minor | Hungarian minor | 1 2 b3 #4 5 b6 7 | Double harmonic minor, Gypsy, Gypsy minor
    oriental | Oriental | 1 b2 3 4 b5 6 b7
    ionian-sharp-2-sharp-5 | Ionian ♯2 ♯5 | 1 #2 3 4 #5 6 7
    locrian-double-flat-3-7 | Locrian ♭♭3 ♭♭7 | 1 b2 bb3 4 b5 b6 bb7`,
  bebop: `
    bebop-dominant | Bebop dominant | 1 2 3 4 5 6 b7 (7)
    bebop-major | Bebop major | 1 2 3 4 5 (#5) 6 7 | Major sixth diminished
    bebop-dorian | Bebop Dorian | 1 2 b3 (3) 4 5 6 b7 | Bebop minor
    bebop-melodic-minor | Bebop melodic minor | 1 2 b3 4 5 (b6) 6 7 | Minor sixth diminished
    bebop-harmonic-minor | Bebop harmonic minor | 1 2 b3 4 5 b6 (b7) 7`,
  world: `
    hirajoshi | Hirajoshi | 1 2 b3 5 b6 | Japanese
    miyako-bushi | Miyako-bushi | 1 b2 4 5 b6 | In, Sakura, Kumoijoshi, Japanese
    insen | Insen | 1 b2 4 5 b7 | In-sen, Japanese
    iwato | Iwato | 1 b2 4 b5 b7 | Japanese
    kumoi | Kumoi | 1 2 b3 5 6 | Japanese
    pelog | Pelog | 1 b2 b3 5 b6 | Balinese
    chinese | Chinese | 1 3 #4 5 7 | Lydian pentatonic
    persian | Persian | 1 b2 3 4 b5 b6 7
    major-locrian | Major Locrian | 1 2 3 4 b5 b6 b7 | Arabian, Arabic
    hungarian-major | Hungarian major | 1 #2 3 #4 5 6 b7
    neapolitan-major | Neapolitan major | 1 b2 b3 4 5 6 7
    neapolitan-minor | Neapolitan minor | 1 b2 b3 4 5 b6 7
    todi | Todi | 1 b2 b3 #4 5 b6 7
    purvi | Purvi | 1 b2 3 #4 5 b6 7 | Poorvi
    marwa | Marwa | 1 b2 3 #4 5 6 7 | Marva
    spanish-eight-tone | Spanish eight-tone | 1 b2 b3 3 4 b5 b6 b7`,
  synthetic: `
    whole-tone | Whole tone | 1 2 3 #4 #5 b7
    whole-half-diminished | Whole-half diminished | 1 2 b3 4 b5 b6 6 7 | Diminished, Octatonic
    half-whole-diminished | Half-whole diminished | 1 b2 #2 3 #4 5 6 b7 | Dominant diminished
    augmented | Augmented | 1 #2 3 5 #5 7
    prometheus | Prometheus | 1 2 3 #4 6 b7 | Mystic
    tritone | Tritone | 1 b2 3 b5 5 b7 | Petrushka
    enigmatic | Enigmatic | 1 b2 3 #4 #5 #6 7
    chromatic | Chromatic | 1 b2 2 b3 3 4 #4 5 b6 6 b7 7 | All notes`,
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
  /** Indexes of the blue and passing notes: those added to a plainer scale. */
  addedNotes: number[];
  otherNames: string[];
}

/** Semitones above the root of each degree of the major scale, which formulas are measured against. */
export const MAJOR_STEPS = [0, 2, 4, 5, 7, 9, 11];

/** Splits a degree such as bb7 into its number (7) and its alteration in semitones (-2). */
export function readDegree(name: string): { number: number; shift: number } {
  const signs = name.length - 1;
  return { number: Number(name[signs]), shift: name[0] === 'b' ? -signs : signs };
}

/** Semitones from the root to a degree: b3 is 3. */
export function semitonesOf(degree: string): number {
  const { number, shift } = readDegree(degree);
  return MAJOR_STEPS[number - 1] + shift;
}

function readScale(line: string, family: ScaleFamily): Scale {
  const [id, name, formula, others] = line.trim().split(' | ');
  const degreeNames = formula.replace(/[()]/g, '').split(' ');
  const addedNotes = formula.split(' ').flatMap((degree, i) => (degree[0] === '(' ? [i] : []));
  const blueNote = degreeNames.length === 6 ? addedNotes[0] : undefined;
  return {
    id,
    name,
    family,
    intervals: degreeNames.map(semitonesOf),
    degreeNames,
    pentatonicBoxes: degreeNames.length === 5 || blueNote !== undefined,
    blueNote,
    addedNotes,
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
