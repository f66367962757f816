/** Shorthand for writing music in tests. */
import * as fc from 'fast-check';

import { KEYS } from '@/data/keys';
import { SCALES, scaleById } from '@/data/scales';
import { BUILT_IN_TUNINGS } from '@/data/tunings';
import { neckScaleOf } from '@/lib/neckScale';
import { fingersOf } from '@/lib/positions/fingers';
import { pitchMidi } from '@/lib/theory/notes';

export const opensOf = (tuningId: string) =>
  BUILT_IN_TUNINGS.find(({ id }) => id === tuningId)!.strings.map(pitchMidi);

/** Tunings that people play and the app does not ship, as MIDI numbers. */
export const REAL_TUNINGS = {
  Nashville: [52, 57, 62, 67, 59, 64],
  'major thirds': [40, 44, 48, 52, 56, 60],
  'new standard': [36, 43, 50, 57, 64, 67],
  'open A': [40, 45, 52, 57, 61, 64],
  'open D minor': [38, 45, 50, 53, 57, 62],
  'lap steel C6': [48, 52, 55, 57, 60, 64],
  'dobro G': [43, 47, 50, 55, 59, 62],
  'double drop D': [38, 45, 50, 55, 59, 62],
  Orkney: [36, 43, 50, 55, 60, 62],
  lute: [40, 45, 50, 54, 59, 64],
  ostrich: [38, 50, 50, 50, 62, 62],
  ukulele: [67, 60, 64, 69],
  'bass in fifths': [24, 31, 38, 45],
  Russian: [38, 43, 47, 50, 55, 59, 62],
};

export const neckScale = (key: string, scaleId: string, tuningId = 'guitar-standard') =>
  neckScaleOf(key, scaleById(scaleId), opensOf(tuningId));

export const positionsOf = (system: string, ...setup: Parameters<typeof neckScale>) =>
  neckScale(...setup).offers.find((offer) => offer.system === system)!.positions;

/** "5 8/5 7/…", lowest string first. */
export const tab = ({ cells }: { cells: { string: number; fret: number }[] }) =>
  cells
    .map((cell, i) => (i === 0 ? '' : cell.string === cells[i - 1].string ? ' ' : '/') + cell.fret)
    .join('');

/** "14/1-134/…", lowest string first, with a dash for a slide. */
export const fingering = (position: Parameters<typeof fingersOf>[0]) =>
  fingersOf(position)
    .map(
      ({ string, finger, slide }, i, cells) =>
        (slide ? '-' : i > 0 && string !== cells[i - 1].string ? '/' : '') + finger,
    )
    .join('');

export const EVERY_KEY_AND_SCALE = KEYS.flatMap((key) => SCALES.map((scale) => ({ key, scale })));

/** Worked out apart from the app's own code, to check it. */
export const accidentalsOf = (note: string) => note.split(/[#♯]/).length - note.slice(1).split(/[b♭]/).length;
export const pitchClassOf = (note: string) =>
  ('C.D.EF.G.A.B'.indexOf(note[0]) + accidentalsOf(note) + 24) % 12;

const stringCount = fc.constantFrom(4, 6, 7, 8);
const anyPitches = stringCount.chain((n) =>
  fc.array(fc.integer({ min: 16, max: 88 }), { minLength: n, maxLength: n }),
);
const nearPitches = stringCount
  .chain((n) => fc.array(fc.integer({ min: -2, max: 9 }), { minLength: n, maxLength: n }))
  .map((gaps) =>
    gaps.map((_, i) =>
      Math.min(
        88,
        gaps.slice(0, i + 1).reduce((sum, gap) => sum + gap, 32),
      ),
    ),
  );

/** Legal tunings: plausible ones, and ones with unisons, falling strings and huge leaps. */
export const anyNeckScale = fc
  .tuple(fc.constantFrom(...KEYS), fc.constantFrom(...SCALES), fc.oneof(nearPitches, nearPitches, anyPitches))
  .map(([key, scale, opens]) => neckScaleOf(key, scale, opens));
