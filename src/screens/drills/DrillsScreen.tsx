import { NeckPage } from '@/components/NeckPage';
import { RampPanel } from '@/components/RampPanel';
import { AppText } from '@/components/ui/AppText';
import { NO_FIT } from '@/lib/positions/systems';
import { drillTempo, useDrill } from '@/stores/drillStore';
import { usePlayer } from '@/stores/playerStore';

import { DrillControls } from './DrillControls';
import { DrillPulse } from './DrillPulse';
import { DrillOptions, NoteOptions, PositionOptions, TempoOptions } from './options';

/** Room for the tempo between its − and +. */
const LIST_WIDTH = 284;

/** While a drill runs, its beat and tempo replace the options. */
export function DrillsScreen() {
  const drill = useDrill();
  const running = usePlayer(({ activity }) => activity === 'drill');
  return (
    <NeckPage
      title="Drills"
      icon="drills"
      neck={{ focus: drill?.focus }}
      listWidth={LIST_WIDTH}
      bar={drill && <DrillControls drill={drill} />}
      listKey={running ? 'pulse' : 'options'}
    >
      {!drill ? (
        <AppText>{`No position to drill. ${NO_FIT}. Choose another scale or tuning.`}</AppText>
      ) : running ? (
        <DrillPulse drill={drill} />
      ) : (
        <>
          <DrillOptions drill={drill} />
          <PositionOptions drill={drill} />
          <TempoOptions />
          <NoteOptions drill={drill} />
          <RampPanel tempo={drillTempo} />
        </>
      )}
    </NeckPage>
  );
}
