/** The chords that players put under a scale, from its row of the scale table. Their tones may lie outside it. */
import { enharmonic } from '@tonaljs/note';
import { uniqBy } from 'es-toolkit/array/uniqBy';

import { BLUES, qualityById, readChord } from '@/data/chords';
import { scaleById } from '@/data/scales';

import { chordId, chordOf, harmonise, type Chord } from './chords';
import { formatNote, noteOnDegree } from './notes';
import { holds, pitchSet } from './pitchSet';
import { writtenTonic, type SpelledScale } from './spelling';

const [MAJOR, MINOR] = ['major', 'natural-minor'].map(scaleById);
const PLAIN_TRIADS = ['', 'm'].map(qualityById);

/**
 * The tonic as a player would write it on a chart. Where a seven-note scale spells its first chord, that is the
 * scale's. Otherwise it is the chord's own major or minor key: B♭7alt, though that scale is written from A♯.
 */
function chartKey({ key, tonic, scale }: SpelledScale): string {
  const { degreeNames } = readChord(scale.playedOver[0]).quality;
  if (scale.degreeNames.length === 7 && degreeNames.every((degree) => scale.degreeNames.includes(degree)))
    return tonic;
  return writtenTonic(key, degreeNames.includes('b3') ? MINOR : MAJOR);
}

/** A blues is in a major key, whatever the scale: A♭ under G♯ minor pentatonic. G♭ would need C♭7, so it is F♯. */
const bluesKey = ({ tonic }: SpelledScale) =>
  tonic === 'Gb' ? enharmonic(tonic) : writtenTonic(tonic, MAJOR);

function chordIn(key: string, id: string): Chord {
  const { degree, quality } = readChord(id);
  const root = noteOnDegree(key, degree);
  const { degreeNames } = quality;
  const tones = degreeNames.map((name) => noteOnDegree(root, name));
  return chordOf({ id, degree: Number(degree.slice(-1)), on: degree, tones, degreeNames, quality });
}

/** Every chord of the scale's row, those of its card first. */
export function playedOver(spelled: SpelledScale): Chord[] {
  const { scale } = spelled;
  const chords = [...scale.playedOver, ...scale.alsoOver].flatMap((entry) =>
    entry === 'blues' ? BLUES.map((id) => chordIn(bluesKey(spelled), id)) : chordIn(chartKey(spelled), entry),
  );
  return uniqBy(chords, ({ id }) => id);
}

/** What the card names: Am, Am7, a blues in A. */
export const namesPlayedOver = (spelled: SpelledScale): string[] =>
  spelled.scale.playedOver.map((entry) =>
    entry === 'blues'
      ? `a blues in ${formatNote(bluesKey(spelled))}`
      : chordIn(chartKey(spelled), entry).symbol!,
  );

/** The first chord of the scale's row, or the major or minor triad that it holds: Dm for Dorian, G7alt for altered. */
export function ownChord(spelled: SpelledScale): Chord | undefined {
  const [first] = spelled.scale.playedOver;
  if (!first) return undefined;
  const { degree, quality } = readChord(first);
  const triad = PLAIN_TRIADS.find(({ intervals }) => holds(pitchSet(quality.intervals), pitchSet(intervals)));
  return chordIn(chartKey(spelled), chordId(degree, triad ?? quality));
}

/** The chords to choose from on the fretboard. The scale's own chord is always among them. */
export function chordsOver(spelled: SpelledScale): Record<'playedOver' | 'triads' | 'sevenths', Chord[]> {
  const { triads, sevenths } = spelled.notes.length === 7 ? harmonise(spelled) : { triads: [], sevenths: [] };
  const [row, own] = [playedOver(spelled), ownChord(spelled)];
  const isMissing = own && ![...row, ...triads, ...sevenths].some(({ id }) => id === own.id);
  return { playedOver: isMissing ? [own, ...row] : row, triads, sevenths };
}
