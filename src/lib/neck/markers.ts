/** Decides what is drawn on each fret: its label, its form, and how much it stands out. */
import type { Shape } from '@/lib/shapes/shapes';
import type { FretRange, Spot } from '@/lib/positions/position';
import type { Chord } from '@/lib/theory/chords';
import { intervalLabel, labelScale, type LabelMode, type SolfegeMode } from '@/lib/theory/labels';
import { colorNotes } from '@/lib/theory/scaleFacts';
import type { SpelledScale } from '@/lib/theory/spelling';

export interface Marker {
  label: string;
  /** A root is square, and a color note pointed. */
  form: 'round' | 'square' | 'pointed';
  emphasis: 'bright' | 'dim' | 'lit';
  /** Part of a chord's shape. */
  outlined?: boolean;
  /** The finger, set beside the label. */
  badge?: string;
}

export type MarkerAt = (spot: Spot) => Marker | undefined;

type FingeredSpot = Spot & { finger?: number; slide?: boolean };

/** The part of the neck that stands out: a position, or a drill's notes. */
export interface Focus extends FretRange {
  cells: FingeredSpot[];
  /** Drawn in place of the current scale. */
  spelled?: SpelledScale;
}

export interface MarkerOptions {
  labelMode: LabelMode;
  solfegeMode: SolfegeMode;
  /** The frets that are bright; without it, all are. */
  cells?: FingeredSpot[];
  /** Only its tones are bright, and they are labelled from its root, which is the square one. */
  chord?: Chord;
  /** Outlined, and with a chord also fingered. */
  shape?: Shape;
  /** The index of a scale note that is lit all over the neck. */
  litNote?: number;
}

const find = (spots: FingeredSpot[] | undefined, { string, fret }: Spot) =>
  spots?.find((spot) => spot.string === string && spot.fret === fret);

/** A slide is written as in tablature: /4. */
const fingerLabel = (spot?: FingeredSpot) => `${spot?.slide ? '/' : ''}${spot?.finger ?? ''}`;

/** A note's label while a chord is shown. `tone` is -1 outside the chord. */
function chordLabel(chord: Chord, tone: number, mode: LabelMode, inScale: string): string {
  if (mode === 'note') return chord.tones[tone] ?? inScale;
  if (mode !== 'interval' && mode !== 'degree') return inScale;
  if (tone < 0) return '';
  return mode === 'degree' ? chord.degreeNames[tone] : intervalLabel(chord.degreeNames[tone]);
}

/** The marker of each pitch class, wherever it is on the neck. */
function markNotes(
  spelled: SpelledScale,
  { labelMode, solfegeMode, chord, litNote }: MarkerOptions,
): Marker[] {
  const colored = chord ? [] : colorNotes(spelled.scale);
  const markers: Marker[] = [];
  labelScale(spelled, labelMode, solfegeMode).forEach((name, i) => {
    const tone = chord?.pitchClasses.indexOf((spelled.root + spelled.scale.intervals[i]) % 12) ?? i;
    const label = chord ? chordLabel(chord, tone, labelMode, name) : name;
    markers[(spelled.root + spelled.scale.intervals[i]) % 12] = {
      label: labelMode === 'hidden' ? '' : label,
      form: tone === 0 ? 'square' : colored.includes(i) ? 'pointed' : 'round',
      emphasis: i === litNote ? 'lit' : tone < 0 ? 'dim' : 'bright',
    };
  });
  return markers;
}

export function markScale(spelled: SpelledScale, options: MarkerOptions): MarkerAt {
  const { labelMode, cells, chord, shape } = options;
  const notes = markNotes(spelled, options);
  return (spot) => {
    const note = notes[spot.midi % 12];
    if (!note) return undefined;
    const [cell, held] = [find(cells, spot), find(shape?.spots, spot)];
    const recedes = note.emphasis === 'bright' && cells && !cell && !(chord && held);
    const showsFingers = labelMode === 'finger';
    return {
      label: showsFingers ? fingerLabel(chord ? held : cell) : note.label,
      form: note.form,
      emphasis: recedes ? 'dim' : note.emphasis,
      outlined: held !== undefined,
      badge: chord && held?.finger && !showsFingers ? fingerLabel(held) : undefined,
    };
  };
}
