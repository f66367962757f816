/** Decides what is drawn on each fret: its label, its shape, and how much it stands out. */
import type { Spot } from '@/lib/positions/position';
import type { Chord } from '@/lib/theory/chords';
import { labelScale, type LabelMode, type SolfegeMode } from '@/lib/theory/labels';
import type { SpelledScale } from '@/lib/theory/spelling';

export interface Marker {
  label: string;
  shape: 'round' | 'square';
  emphasis: 'bright' | 'dim';
}

/** Frets that look alike share one marker. */
export type MarkerAt = (spot: Spot) => Marker | undefined;

/** The part of the neck that stands out: a position, or a drill's notes. */
export interface Focus {
  cells: Spot[];
  fretMin: number;
  fretMax: number;
  /** Drawn in place of the current scale. */
  spelled?: SpelledScale;
}

interface Options {
  labelMode: LabelMode;
  solfegeMode: SolfegeMode;
  focus?: Focus;
  /** Only its tones are bright. With note names, they are spelled its way and its root is the square one. */
  chord?: Chord;
}

export function markScale(
  spelled: SpelledScale,
  { labelMode, solfegeMode, focus, chord }: Options,
): MarkerAt {
  const namesChord = chord && labelMode === 'note';
  const byPitchClass: { inside: Marker; outside: Marker }[] = [];
  labelScale(spelled, labelMode, solfegeMode).forEach((label, i) => {
    const tone = chord?.toneDegrees.indexOf(i + 1) ?? i;
    const outside: Marker = {
      label: (namesChord && chord.tones[tone]) || label,
      shape: (namesChord ? tone : i) === 0 ? 'square' : 'round',
      emphasis: 'dim',
    };
    const inside: Marker = tone < 0 ? outside : { ...outside, emphasis: 'bright' };
    byPitchClass[(spelled.root + spelled.scale.intervals[i]) % 12] = { inside, outside };
  });
  return ({ string, fret, midi }) => {
    const isInside = focus?.cells.some((cell) => cell.string === string && cell.fret === fret) ?? true;
    return byPitchClass[midi % 12]?.[isInside ? 'inside' : 'outside'];
  };
}
