/** Walks every way to sound a chord within some frets, one note a string at most. */
import { range } from 'es-toolkit/math/range';

/** The fret of each string, lowest string first. An unplayed string is null. */
export type Frets = (number | null)[];

export interface Voicing {
  frets: Frets;
  /** The first string played, counted from the lowest as 0. */
  bassRow: number;
  /** How many strings sound. */
  strings: number;
  /** The lowest pitch, as an index into the chord's tones. */
  bassTone: number;
  /** How many notes repeat the pitch of the one before. */
  unisons: number;
  mutedInside: boolean;
  dropsFifth: boolean;
}

/** A voicing as far as it has got, going up from its bass. */
interface Progress extends Pick<Voicing, 'bassRow' | 'strings' | 'unisons'> {
  /** One bit for each of the chord's tones that it has, the root lowest. */
  tones: number;
  lowestMidi: number;
  lastMidi: number;
  /** The frets that fingers reach between. */
  low: number;
  high: number;
}

const FEWEST_STRINGS = 3;
const MOST_FRETS = 4;
const FIFTH = 0b100;
const START = { strings: 0, unisons: 0, tones: 0, lowestMidi: Infinity, lastMidi: 0, low: Infinity, high: 0 };

/**
 * Calls `visit` with each voicing that has all of the tones, within four frets, on three strings or more with
 * at most one muted between them. A seventh chord may drop a perfect fifth. `frets` is reused between calls.
 */
export function eachVoicing(
  pitchClasses: number[],
  opens: number[],
  { fretMin, fretMax }: { fretMin: number; fretMax: number },
  visit: (voicing: Voicing) => void,
): void {
  const all = 2 ** pitchClasses.length - 1;
  const optional = pitchClasses.length === 4 && pitchClasses[2] === (pitchClasses[0] + 7) % 12 ? FIFTH : 0;
  const toneOf = range(12).map((pitch) => pitchClasses.indexOf(pitch));
  const choices = opens.map((open) =>
    range(fretMin, fretMax + 1).filter((fret) => toneOf[(open + fret) % 12] >= 0),
  );
  const frets: Frets = opens.map(() => null);

  /** Tries each note of a string, going on to the next string, or past it if none is muted yet. */
  function play(row: number, before: Progress, mutedInside: boolean): void {
    if (row >= opens.length) return;
    for (const fret of choices[row]) {
      const low = fret > 0 ? Math.min(fret, before.low) : before.low;
      const high = Math.max(fret, before.high);
      if (high - low >= MOST_FRETS) continue;
      const { bassRow } = before;
      const midi = opens[row] + fret;
      const strings = before.strings + 1;
      const unisons = before.unisons + (midi === before.lastMidi ? 1 : 0);
      const tones = before.tones | (1 << toneOf[midi % 12]);
      const lowestMidi = Math.min(midi, before.lowestMidi);
      frets[row] = fret;
      if (strings >= FEWEST_STRINGS && (tones | optional) === all) {
        const bassTone = toneOf[lowestMidi % 12];
        visit({ frets, bassRow, strings, bassTone, unisons, mutedInside, dropsFifth: tones !== all });
      }
      const progress = { bassRow, strings, unisons, tones, lowestMidi, lastMidi: midi, low, high };
      play(row + 1, progress, mutedInside);
      if (!mutedInside) play(row + 2, progress, true);
    }
    frets[row] = null;
  }

  opens.forEach((_, bassRow) => play(bassRow, { ...START, bassRow }, false));
}
