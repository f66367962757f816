/** Decides what is drawn on each fret: its label, its form, and how much it stands out. */
import type { FretRange, Spot } from '@/lib/positions/position';
import type { Shape } from '@/lib/shapes/shapes';
import type { Chord } from '@/lib/theory/chords';
import { intervalLabel, labelScale, type LabelMode, type SolfegeMode } from '@/lib/theory/labels';
import { tidyNote } from '@/lib/theory/notes';
import { colorNotes } from '@/lib/theory/scaleFacts';
import type { SpelledScale } from '@/lib/theory/spelling';

export interface Marker {
  label: string;
  /** A root is square, and a color note pointed. */
  form: 'round' | 'square' | 'pointed';
  /** Hollow is a chord's tone outside the scale, and soft one that its shape leaves out. */
  emphasis: 'bright' | 'dim' | 'soft' | 'hollow' | 'lit';
  small?: boolean;
  /** Part of a chord's shape or arpeggio. */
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

export interface ShownChord {
  chord: Chord;
  /** Outlined. */
  shape?: Shape;
  /** These frets, or all the chord's tones. They stand out, unless a shape does. */
  arpeggio?: Spot[] | 'everywhere';
  /** As in a chord book: the shape is fingered, the chord's root is the square one, and the scale recedes. */
  alone?: boolean;
}

export interface MarkerOptions extends Partial<ShownChord> {
  labelMode: LabelMode;
  solfegeMode: SolfegeMode;
  /** The frets that are bright; without it, all are. */
  cells?: FingeredSpot[];
  /** The index of a scale note that is lit all over the neck. */
  litNote?: number;
}

function finderOf(spots: FingeredSpot[] = []) {
  const byFret = new Map(spots.map((spot) => [10 * spot.fret + spot.string, spot]));
  return ({ string, fret }: Spot) => byFret.get(10 * fret + string);
}

/** A slide is written as in tablature: /4. */
const fingerLabel = (spot?: FingeredSpot) => `${spot?.slide ? '/' : ''}${spot?.finger ?? ''}`;

const DEGREES = '1 b2 2 b3 3 4 b5 5 b6 6 b7 7'.split(' ');

/** The scale followed by the chord's other tones, so that those are labelled by the same rules. */
function withTones(spelled: SpelledScale, chord?: Chord): SpelledScale {
  const { root, scale } = spelled;
  const [intervals, degreeNames, notes] = [[...scale.intervals], [...scale.degreeNames], [...spelled.notes]];
  chord?.pitchClasses.forEach((pitch, tone) => {
    const step = (pitch + 12 - root) % 12;
    if (intervals.includes(step)) return;
    intervals.push(step);
    degreeNames.push(DEGREES[step]);
    notes.push(tidyNote(chord.tones[tone]));
  });
  return { ...spelled, notes, scale: { ...scale, intervals, degreeNames } };
}

/** A note's label beside a chord that is shown alone. `tone` is -1 outside the chord. */
function chordLabel(chord: Chord, tone: number, mode: LabelMode, inScale: string): string {
  if (mode === 'note') return chord.tones[tone] ?? inScale;
  if (mode !== 'interval' && mode !== 'degree') return inScale;
  if (tone < 0) return '';
  return mode === 'degree' ? chord.degreeNames[tone] : intervalLabel(chord.degreeNames[tone]);
}

/** For each pitch class, its marker where it stands out and where it does not. */
function markNotes(spelled: SpelledScale, { labelMode, solfegeMode, chord, alone, litNote }: MarkerOptions) {
  const all = withTones(spelled, chord);
  const colored = alone ? [] : colorNotes(spelled.scale);
  const notes: { isTone: boolean; near: Marker; far?: Marker }[] = [];
  labelScale(all, labelMode, solfegeMode).forEach((name, i) => {
    const pitch = (all.root + all.scale.intervals[i]) % 12;
    const tone = chord?.pitchClasses.indexOf(pitch) ?? -1;
    const label = labelMode === 'hidden' ? '' : alone ? chordLabel(chord!, tone, labelMode, name) : name;
    const form = (alone ? tone : i) === 0 ? 'square' : colored.includes(i) ? 'pointed' : 'round';
    const inScale = i < spelled.notes.length;
    const near: Marker = { label, form, emphasis: i === litNote ? 'lit' : inScale ? 'bright' : 'hollow' };
    const far: Marker = i === litNote ? near : { label, form, emphasis: 'dim', small: true };
    notes[pitch] = { isTone: tone >= 0, near, far: inScale ? far : undefined };
  });
  return notes;
}

export function markScale(spelled: SpelledScale, options: MarkerOptions): MarkerAt {
  const { labelMode, cells, shape, arpeggio, alone } = options;
  const notes = markNotes(spelled, options);
  const cellAt = finderOf(cells);
  const heldAt = finderOf(shape?.spots);
  const playedAt = arpeggio === 'everywhere' ? () => true : finderOf(arpeggio);
  // On the whole neck there is no hand, so the notes keep their names.
  const showsFingers = labelMode === 'finger' && (cells ?? shape) !== undefined;
  const barre = alone ? shape?.barre : undefined;
  const isOnBarre = ({ string, fret }: Spot) =>
    fret === barre?.fret && string <= barre.fromString && string >= barre.toString;

  function mark(spot: Spot): Marker | undefined {
    const note = notes[spot.midi % 12];
    if (!note) return undefined;
    const { isTone, near, far } = note;
    const held = heldAt(spot);
    if (held) {
      const badge = alone && held.finger && !showsFingers ? fingerLabel(held) : undefined;
      return { ...near, outlined: true, badge };
    }
    if (isOnBarre(spot)) return undefined;
    if (isTone && playedAt(spot))
      return shape ? { ...near, emphasis: 'soft', small: true } : { ...near, outlined: !alone || !far };
    if (!far || alone || (cells && !cellAt(spot))) return far;
    return arpeggio ? { ...near, small: true } : near;
  }
  if (!showsFingers) return mark;
  // A shape's fingers are never mixed with the scale's.
  const fingerAt = shape ? heldAt : cellAt;
  return (spot) => {
    const marker = mark(spot);
    const held = fingerAt(spot);
    // A tone outside the scale has no finger in the position, so it keeps its name.
    return (
      marker && (held || marker.emphasis !== 'hollow' ? { ...marker, label: fingerLabel(held) } : marker)
    );
  };
}
