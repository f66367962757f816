/** Work that yields every few milliseconds, so that its caller may spread it over several frames. */
export type Slices<Result> = Generator<void, Result>;

export function allAtOnce<Result>(slices: Slices<Result>): Result {
  let slice = slices.next();
  while (!slice.done) slice = slices.next();
  return slice.value;
}
