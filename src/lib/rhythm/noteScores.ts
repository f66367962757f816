/** The former entry points, until their callers have moved. */
import type { Spot } from '@/lib/positions/position';
import type { ClickSound } from '@/lib/sound/sound';

import { levelsOf } from './beatLevels';
import { drillScore as ofDrill } from './drillScore';
import type { Pace } from './notes';
import { runScore as ofRuns, type Run } from './runScore';

export const runScore = (runs: Run[], pace: Pace) => ofRuns({ runs, ...pace });

export const drillScore = (
  plan: Pace & { spots: Spot[]; beatsPerBar: number; sound: ClickSound; accent: boolean; playNotes: boolean },
) => ofDrill({ ...plan, levels: levelsOf({ accent: plan.accent, beatLevels: [] }, plan.beatsPerBar) });
