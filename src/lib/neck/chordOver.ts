/** Which chord lies over the scale on the fretboard, and how it is shown. */
import type { NeckScale } from '@/lib/neckScale';
import type { Position } from '@/lib/positions/position';
import { arpeggioIn } from '@/lib/practice/arpeggio';
import { hasShapes, shapeFor } from '@/lib/shapes/shapes';
import type { Chord } from '@/lib/theory/chords';
import type { LabelMode } from '@/lib/theory/labels';
import { chordsOver, ownChord } from '@/lib/theory/playedOver';

import type { ShownChord } from './markers';

export const CHORD_VIEWS = ['shape', 'arpeggio'] as const;

export interface ChordSettings {
  showChord: boolean;
  chordChoice: string | null;
  chordView: (typeof CHORD_VIEWS)[number];
  labelMode: LabelMode;
}

export const choiceOf = ({ scale }: NeckScale, { id }: Chord) => `${scale.id} ${id}`;

export const tonesIn = (chord: Chord, { opens }: NeckScale, position?: Position) =>
  position ? arpeggioIn(chord, opens, position) : ('everywhere' as const);

/**
 * A chord that the user chose is shown anywhere. Unasked, the scale's own is only outlined in a position, and not
 * under Fingers, where the scale's fingers would read as the chord's.
 */
export function chordOver(
  neckScale: NeckScale,
  position: Position | undefined,
  { showChord, chordChoice, chordView, labelMode }: ChordSettings,
  isPlaying: boolean,
): ShownChord | undefined {
  const { opens } = neckScale;
  if (!showChord) return undefined;
  const offered = chordChoice ? Object.values(chordsOver(neckScale)).flat() : [];
  const chosen = offered.find((chord) => choiceOf(neckScale, chord) === chordChoice);
  const isUnwanted = !position || labelMode === 'finger' || !hasShapes(opens);
  const chord = chosen ?? (chordView === 'shape' && isUnwanted ? undefined : ownChord(neckScale));
  if (!chord) return undefined;
  if (chordView === 'arpeggio' || !hasShapes(opens))
    return { chord, arpeggio: tonesIn(chord, neckScale, position) };
  // While the scale plays, Fingers are the scale's.
  return isPlaying && labelMode === 'finger' ? undefined : { chord, shape: shapeFor(chord, opens, position) };
}
