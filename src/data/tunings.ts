/** The built-in tunings. Each name carries its letters, which leaves the plain name free for a user's own. */
import { get as readNote } from '@tonaljs/note';

export interface StringPitch {
  letter: string;
  accidental: -1 | 0 | 1;
  octave: number;
}

export interface Tuning {
  id: string;
  name: string;
  instrumentId: string;
  /** Lowest string first. */
  strings: StringPitch[];
  builtIn: boolean;
  createdAt: string;
}

/** By instrument, one tuning a line: id | name | pitches, lowest string first. */
const TABLE = {
  guitar: `
    standard | Standard | E2 A2 D3 G3 B3 E4
    half-step-down | Half step down | E♭2 A♭2 D♭3 G♭3 B♭3 E♭4
    whole-step-down | Whole step down | D2 G2 C3 F3 A3 D4
    drop-d | Drop D | D2 A2 D3 G3 B3 E4
    drop-c | Drop C | C2 G2 C3 F3 A3 D4
    open-d | Open D | D2 A2 D3 F♯3 A3 D4
    open-g | Open G | D2 G2 D3 G3 B3 D4
    open-e | Open E | E2 B2 E3 G♯3 B3 E4
    open-c | Open C | C2 G2 C3 G3 C4 E4
    dadgad | D modal | D2 A2 D3 G3 A3 D4
    all-fourths | All fourths | E2 A2 D3 G3 C4 F4`,
  bass: `
    standard | Standard | E1 A1 D2 G2
    drop-d | Drop D | D1 A1 D2 G2`,
  'seven-string': `
    standard | Standard | B1 E2 A2 D3 G3 B3 E4
    drop-a | Drop A | A1 E2 A2 D3 G3 B3 E4`,
  'eight-string': `
    standard | Standard | F♯1 B1 E2 A2 D3 G3 B3 E4
    drop-e | Drop E | E1 B1 E2 A2 D3 G3 B3 E4`,
  baritone: `
    standard | B standard | B1 E2 A2 D3 F♯3 B3
    drop-a | Drop A | A1 E2 A2 D3 F♯3 B3`,
};

export function readPitch(name: string): StringPitch {
  const { letter, alt, oct } = readNote(name.replace('♯', '#').replace('♭', 'b'));
  return { letter, accidental: alt, octave: oct } as StringPitch;
}

function readTuning(line: string, instrumentId: string): Tuning {
  const [id, name, pitches] = line.trim().split(' | ');
  return {
    id: `${instrumentId}-${id}`,
    name: `${name} (${pitches.replace(/[\d ]/g, '')})`,
    instrumentId,
    strings: pitches.split(' ').map(readPitch),
    builtIn: true,
    createdAt: new Date(0).toISOString(),
  };
}

export const BUILT_IN_TUNINGS: Tuning[] = Object.entries(TABLE).flatMap(([instrumentId, lines]) =>
  lines
    .trim()
    .split('\n')
    .map((line) => readTuning(line, instrumentId)),
);
