/** Decides how each note of the scale is drawn: its label, whether it is the root, and where it is dimmed. */
import type { Spot } from '@/lib/positions/position';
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

/** The part of the neck that stands out: a position, or a drill's notes. */
export interface Focus {
  cells: Spot[];
  fretMin: number;
  fretMax: number;
  /** Drawn in place of the current scale. */
  spelled?: SpelledScale;
}

interface Emphasis {
  labelMode: LabelMode;
  solfegeMode: SolfegeMode;
  focus?: Focus;
  /** Only its tones are bright. With note names, they are spelled its way and its root is the square one. */
  chord?: Chord;
}

export function markScale(
  current: SpelledScale,
  { labelMode, solfegeMode, focus, chord }: Emphasis,
): Marking[] {
  const spelled = focus?.spelled ?? current;
  const namesChord = chord && labelMode === 'note';
  return labelScale(spelled, labelMode, solfegeMode)
    .map((label, i) => {
      const pitchClass = (spelled.root + spelled.scale.intervals[i]) % 12;
      const tone = chord?.toneDegrees.indexOf(i + 1) ?? i;
      return {
        pitchClass,
        label: (namesChord && chord.tones[tone]) || label,
        isRoot: (namesChord ? tone : i) === 0,
        bright: tone < 0 ? [] : focus?.cells.filter(({ midi }) => midi % 12 === pitchClass),
      };
    })
    .sort((a, b) => a.pitchClass - b.pitchClass);
}
