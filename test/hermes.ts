/**
 * Node and browsers have built-ins that Hermes lacks, so no test that runs would notice one. This file is never run.
 * If the type check or the lint stops refusing a line, as when a library's types bring in a newer `lib`, that check fails.
 */
declare global {
  /** Newer than ES2022, but in Hermes. */
  interface Array<T> {
    findLast(matches: (item: T, index: number) => unknown): T | undefined;
    findLastIndex(matches: (item: T, index: number) => unknown): number;
  }
  interface Float32Array {
    findLastIndex(matches: (item: number, index: number) => unknown): number;
  }
}

export const refused = [
  // @ts-expect-error
  [2, 1].toSorted(),
  // @ts-expect-error
  Object.groupBy([1], String),
  // @ts-expect-error
  new Set([1]).union(new Set([2])),
  // @ts-expect-error
  new Map().values().map(String),
  // @ts-expect-error
  Array.fromAsync([]),
  // eslint-disable-next-line no-restricted-properties
  new Intl.Segmenter(),
  // eslint-disable-next-line no-restricted-globals
  new FinalizationRegistry(String),
];
