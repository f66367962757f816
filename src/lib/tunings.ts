import { instrumentById } from '@/data/instruments';
import { BUILT_IN_TUNINGS, type Tuning } from '@/data/tunings';

/** The instrument's built-in tunings, then the user's. */
export const tuningsFor = (instrumentId: string, custom: Tuning[]): Tuning[] =>
  [...BUILT_IN_TUNINGS, ...custom].filter((tuning) => tuning.instrumentId === instrumentId);

/** A reference to a tuning that is gone falls back to the instrument's default. */
export function resolveTuning(
  { instrumentId, tuningId }: { instrumentId: string; tuningId: string },
  custom: Tuning[],
): Tuning {
  const tunings = tuningsFor(instrumentId, custom);
  const withId = (wanted: string) => tunings.find(({ id }) => id === wanted);
  return withId(tuningId) ?? withId(instrumentById(instrumentId).defaultTuningId)!;
}
