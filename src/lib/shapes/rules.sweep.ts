import { SCALES } from '@/data/scales';
import { BUILT_IN_TUNINGS } from '@/data/tunings';
import { TWELVE_KEYS } from '@test/setupFaults';
import { setupShapeFaults } from '@test/shapeRules';

test.each(BUILT_IN_TUNINGS.map(({ id }) => id))(
  '%s: every chord of every key and scale keeps the rules in every place',
  (id) => {
    const tried = new Set();
    const faults = TWELVE_KEYS.flatMap((key) =>
      SCALES.flatMap((scale) => setupShapeFaults(key, scale, id, tried)),
    );
    expect(faults.slice(0, 10)).toEqual([]);
    expect(tried.size).toBeGreaterThan(5000);
  },
);
