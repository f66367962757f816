/** Finds scales by name, other name, family or formula, however the words and signs are typed. */
import { SCALES, type Scale } from '@/data/scales';

const fold = (text: string) =>
  text
    .toLowerCase()
    .replace(/♭|flat/g, 'b')
    .replace(/♯|sharp/g, '#')
    .replace(/♮/g, 'natural')
    .replace(/[\s,\-–]/g, '');

const INDEX = SCALES.map((scale) => ({
  scale,
  names: [scale.name, ...scale.otherNames].map(fold),
  beginnings: [fold(scale.family), scale.degreeNames.join('')],
}));

export function searchScales(query: string): Scale[] {
  const whole = fold(query);
  const words = query.split(/\s+/).map(fold);
  const matches = (name: string) => name.includes(whole) || words.every((word) => name.includes(word));
  return INDEX.filter(
    ({ names, beginnings }) => names.some(matches) || beginnings.some((text) => text.startsWith(whole)),
  ).map(({ scale }) => scale);
}
