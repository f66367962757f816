/** Decides how each note of the scale is drawn: its label, whether it is the root, and where it is dimmed. */
import type { Position, Spot } from '@/lib/positions/position';
import type { Chord } from '@/lib/theory/chords';
import { labelScale, type LabelMode, type SolfegeMode } from '@/lib/theory/labels';
import type { SpelledScale } from '@/lib/theory/spelling';

export interface Marking {
  pitchClass: number;
  label: string;
  isRoot: boolean;
  /** The places that are not dimmed; without it, all are bright. */
  bright?: Spot[];
}

interface Emphasis {
  labelMode: LabelMode;
  solfegeMode: SolfegeMode;
  position?: Position;
  /** Only its tones are bright, its root is the square one, and note names are its own. */
  chord?: Chord;
}

export function markScale(
  spelled: SpelledScale,
  { labelMode, solfegeMode, position, chord }: Emphasis,
): Marking[] {
  return labelScale(spelled, labelMode, solfegeMode)
    .map((label, i) => {
      const tone = chord?.toneDegrees.indexOf(i + 1);
      return {
        pitchClass: (spelled.root + spelled.scale.intervals[i]) % 12,
        label: (labelMode === 'note' && chord?.tones[tone!]) || label,
        isRoot: (tone ?? i) === 0,
        bright: tone === -1 ? [] : position?.cells.filter(({ degree }) => degree === i + 1),
      };
    })
    .sort((a, b) => a.pitchClass - b.pitchClass);
}
