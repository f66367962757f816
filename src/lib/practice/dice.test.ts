import * as fc from 'fast-check';

import { scaleById } from '@/data/scales';
import { neckScaleOf } from '@/lib/neckScale';
import { anyNeckScale } from '@test/music';

import { rollDice } from './dice';
import { offerDrill } from './drills';

test('even dice that always fall the same way never repeat a result, and the drill suits the scale and the tuning', () => {
  const loaded = fc.double({ min: 0, max: 0.999, noNaN: true });
  fc.assert(
    fc.property(anyNeckScale, loaded, ({ opens }, fall) => {
      const first = rollDice(opens, null, undefined, () => fall);
      fc.pre(first !== undefined);
      expect(rollDice(opens, null, first, () => fall)).not.toEqual(first);
      expect(
        offerDrill(first.drillType, neckScaleOf(first.keyName, scaleById(first.scaleId), opens), null).reason,
      ).toBeUndefined();
    }),
    { seed: 11, numRuns: 40 },
  );
});
