import type { Scale } from '@/data/scales';

/** Indexes of the notes that give a scale its character. */
export const colorNotes = ({ degreeNames, colorDegrees }: Scale): number[] =>
  colorDegrees.map((degree) => degreeNames.indexOf(degree));
