/** Picks a key, a scale and a drill that can be played together on the current tuning. */
import { partition } from 'es-toolkit/array/partition';

import { KEYS } from '@/data/keys';
import { EVERYDAY, SCALES } from '@/data/scales';
import { neckScaleOf } from '@/lib/neckScale';

import { DRILL_TYPES, type DrillType } from './drills';
import { offerDrill } from './readyDrill';

export interface Roll {
  /** As it is written, so that twins such as D♯ and E♭ major never pass for different results. */
  keyName: string;
  scaleId: string;
  drillType: DrillType;
}

/** Every item, starting from a random one. */
function fromRandom<T>(items: readonly T[], random: () => number): T[] {
  const start = Math.floor(random() * items.length);
  return [...items.slice(start), ...items.slice(0, start)];
}

/** Never the previous roll, and every other one is an everyday scale. Undefined when the tuning allows no other drill at all. */
export function rollDice(opens: number[], previous?: Roll, random = Math.random): Roll | undefined {
  const wantsEveryday = !previous || !EVERYDAY.includes(previous.scaleId);
  const wantedFirst = partition(SCALES, ({ id }) => EVERYDAY.includes(id) === wantsEveryday);
  for (const key of fromRandom(KEYS, random)) {
    for (const scale of wantedFirst.flatMap((scales) => fromRandom(scales, random))) {
      const neckScale = neckScaleOf(key, scale, opens);
      const repeated =
        previous?.keyName === neckScale.tonic && previous.scaleId === scale.id
          ? previous.drillType
          : undefined;
      const drills = DRILL_TYPES.filter((type) => type !== repeated && !offerDrill(type, neckScale).reason);
      if (drills.length > 0)
        return { keyName: neckScale.tonic, scaleId: scale.id, drillType: fromRandom(drills, random)[0] };
    }
  }
  return undefined;
}
