/** How a scale is related to the others in the library. */
import { simplify } from '@tonaljs/note';

import { byFame, SCALES, scaleById, type Scale } from '@/data/scales';

import { formatNote } from './notes';
import { pitchSet, sizeOf } from './pitchSet';
import { writtenTonic, type SpelledScale } from './spelling';

export interface Mode {
  /** The parent's tonic as that scale is written when it is chosen: B for G♭ Mixolydian, since no key is C♭. */
  tonic: string;
  scaleId: string;
  /** The parent's degree that the mode starts on. */
  degree: number;
}

export interface RelatedScale {
  /** One of `KEYS`. */
  keyName: string;
  scale: Scale;
}

export interface NearScale extends RelatedScale {
  /** The degree that it has instead ("♭6"), adds ("add ♭5") or lacks ("no ♭5"). */
  change: string;
}

const PARENTS = [
  'major',
  'harmonic-minor',
  'melodic-minor',
  'harmonic-major',
  'double-harmonic-major',
  'major-pentatonic',
];

const MAJOR_AND_MINOR = [
  ['major', 'natural-minor'],
  ['major-pentatonic', 'minor-pentatonic'],
  ['major-blues', 'minor-blues'],
];

const MOST_NEAR_SCALES = 4;

const BY_BITS = new Map(SCALES.map((scale) => [pitchSet(scale.intervals), scale]));

/** For each of the scale's notes, the library scale that starts there, if there is one. */
const rotationsOf = ({ intervals }: Scale) => intervals.map((step) => BY_BITS.get(pitchSet(intervals, step)));

const isParent = (scale?: Scale) => scale !== undefined && PARENTS.includes(scale.id);

/** The scale that this one is a mode of. A parent is not called a mode of itself. */
export function modeOf({ scale, notes }: SpelledScale): Mode | undefined {
  const rotations = rotationsOf(scale);
  const start = rotations.findIndex(isParent);
  if (start < 1) return undefined;
  const parent = rotations[start]!;
  return {
    tonic: writtenTonic(simplify(notes[start]), parent),
    scaleId: parent.id,
    degree: notes.length - start + 1,
  };
}

/** The library's other rotations, going up from the parent scale. */
export function sameNotes({ scale, notes }: SpelledScale): RelatedScale[] {
  const rotations = rotationsOf(scale);
  const start = Math.max(0, rotations.findIndex(isParent));
  return notes.flatMap((_, step) => {
    const index = (start + step) % notes.length;
    const rotation = rotations[index];
    return index > 0 && rotation ? [{ keyName: simplify(notes[index]), scale: rotation }] : [];
  });
}

/** The major or minor partner on the same root, where there is one. */
export const sameRoot = ({ key, scale }: SpelledScale): RelatedScale[] =>
  (MAJOR_AND_MINOR.find((pair) => pair.includes(scale.id)) ?? [])
    .filter((id) => id !== scale.id)
    .map((id) => ({ keyName: key, scale: scaleById(id) }));

const degreeAt = ({ intervals, degreeNames }: Scale, bit: number) =>
  formatNote(degreeNames[intervals.indexOf(Math.log2(bit))]);

/** The best known of the scales on the same root that move, add or drop one note. */
export function oneNoteAway({ key, scale }: SpelledScale): NearScale[] {
  const own = pitchSet(scale.intervals);
  const found: NearScale[] = [];
  BY_BITS.forEach((other, bits) => {
    const gained = bits & ~own;
    const lost = own & ~bits;
    if (other === scale || sizeOf(gained) > 1 || sizeOf(lost) > 1) return;
    const change = gained ? (lost ? '' : 'add ') + degreeAt(other, gained) : `no ${degreeAt(scale, lost)}`;
    found.push({ keyName: key, scale: other, change });
  });
  return found.sort((a, b) => byFame(a.scale, b.scale)).slice(0, MOST_NEAR_SCALES);
}
