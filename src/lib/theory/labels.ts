/** What is written on each dot of the neck, in each label mode. */
import { get as readNote } from '@tonaljs/note';

import { formatNote, intervalOf } from './notes';
import type { SpelledScale } from './spelling';

export const LABEL_MODES = ['note', 'interval', 'degree', 'solfege', 'sargam', 'finger', 'hidden'] as const;
export type LabelMode = (typeof LABEL_MODES)[number];

export const SOLFEGE_MODES = ['movable', 'fixed'] as const;
export type SolfegeMode = (typeof SOLFEGE_MODES)[number];

export const LABEL_MODE_NAMES: Record<LabelMode, string> = {
  note: 'Notes',
  interval: 'Intervals',
  degree: 'Degrees',
  solfege: 'Solfège',
  sargam: 'Sargam',
  finger: 'Fingers',
  hidden: 'Hidden',
};

const FIXED = 'Do Re Mi Fa Sol La Si'.split(' ');
const RAISED = 'Do Di Re Ri Mi Fa Fi Sol Si La Li Ti'.split(' ');
const LOWERED = 'Do Ra Re Me Mi Fa Se Sol Le La Te Ti'.split(' ');
const SARGAM = 'Sa re Re ga Ga Ma Ma♯ Pa dha Dha ni Ni'.split(' ');

export function intervalLabel(degree: string): string {
  const { number, quality } = intervalOf(degree);
  return degree === '1' ? 'R' : `${quality}${number}`;
}

function fixedDo(note: string): string {
  const { step, acc } = readNote(note);
  return FIXED[step] + formatNote(acc);
}

/** One name for each note of the scale. Fingers and Hidden name nothing, so off the neck they fall back to notes. */
export function labelScale({ scale, notes }: SpelledScale, mode: LabelMode, solfege: SolfegeMode): string[] {
  switch (mode) {
    case 'note':
    case 'finger':
    case 'hidden':
      return notes.map(formatNote);
    case 'interval':
      return scale.degreeNames.map(intervalLabel);
    case 'degree':
      return scale.degreeNames;
    case 'sargam':
      return scale.intervals.map((semitones) => SARGAM[semitones]);
    case 'solfege':
      return solfege === 'fixed'
        ? notes.map(fixedDo)
        : scale.degreeNames.map((degree, i) => (degree[0] === '#' ? RAISED : LOWERED)[scale.intervals[i]]);
  }
}
