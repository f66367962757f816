/** Shorthand for writing music in tests. */
import * as fc from 'fast-check';

import { KEYS } from '@/data/keys';
import { SCALES, scaleById } from '@/data/scales';
import { BUILT_IN_TUNINGS } from '@/data/tunings';
import { neckScaleOf } from '@/lib/neckScale';
import { pitchMidi } from '@/lib/theory/notes';

export const opensOf = (tuningId: string) =>
  BUILT_IN_TUNINGS.find(({ id }) => id === tuningId)!.strings.map(pitchMidi);

export const neckScale = (key: string, scaleId: string, tuningId = 'guitar-standard') =>
  neckScaleOf(key, scaleById(scaleId), opensOf(tuningId));

export const positionsOf = (system: string, ...setup: Parameters<typeof neckScale>) =>
  neckScale(...setup).offers.find((offer) => offer.system === system)!.positions;

/** "5 8/5 7/…", lowest string first. */
export const tab = ({ cells }: { cells: { string: number; fret: number }[] }) =>
  cells
    .map((cell, i) => (i === 0 ? '' : cell.string === cells[i - 1].string ? ' ' : '/') + cell.fret)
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
