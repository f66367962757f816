import type { Range } from '@/constants/limits';
import { plainText } from '@/lib/typedText';

/** A typed whole number within the range, or undefined. Spaces and a trailing "bpm" do no harm. */
export function readWholeNumber(typed: string, { min, max }: Range): number | undefined {
  const value = Number(/^(\d+) ?(?:bpm)?$/i.exec(plainText(typed))?.[1]);
  return value >= min && value <= max ? value : undefined;
}
