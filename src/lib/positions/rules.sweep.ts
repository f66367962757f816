import { SCALES } from '@/data/scales';
import { BUILT_IN_TUNINGS } from '@/data/tunings';
import { builtInFaults, TWELVE_KEYS } from '@test/setupFaults';

test.each(BUILT_IN_TUNINGS.map(({ id }) => id))(
  'every rule holds in every key and scale in %s',
  (tuningId) => {
    const faults = TWELVE_KEYS.flatMap((key) =>
      SCALES.flatMap((scale) => builtInFaults(key, scale, tuningId)),
    );
    expect(faults.slice(0, 10)).toEqual([]);
  },
);
