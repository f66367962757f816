import { useMemo } from 'react';
import { View } from 'react-native';

import { NeckPage } from '@/components/NeckPage';
import { Choices } from '@/components/ui/Choices';
import { Panel } from '@/components/ui/Panel';
import { SlidingStepper } from '@/components/ui/SlidingStepper';
import { Toggle } from '@/components/ui/Toggle';
import { AppText } from '@/components/ui/AppText';
import { LIMITS, PER_BEAT } from '@/constants/limits';
import { useSetting } from '@/hooks/useSetting';
import { NO_FIT, positionName } from '@/lib/positions/systems';
import { DRILL_TYPES, DRILLS, offerDrill, readyDrill, type DrillType } from '@/lib/practice/drills';
import { changeSettings, useSettings } from '@/stores/settingsStore';
import { choosePosition, useSetup } from '@/stores/setupStore';

import { DrillControls } from './DrillControls';

/** A drill that does not suit the scale is disabled, with the reason underneath. */
function DrillTypes({ chosen }: { chosen: DrillType }) {
  const neckScale = useSetup((setup) => setup.neckScale);
  const system = useSettings(({ positionSystem }) => positionSystem);
  const unsuited = useMemo(
    () =>
      DRILL_TYPES.map((type) => ({ type, ...offerDrill(type, neckScale, system) })).filter(
        ({ reason }) => reason,
      ),
    [neckScale, system],
  );
  return (
    <Panel>
      <Choices
        label={`Drill: ${DRILLS[chosen].pattern}`}
        options={DRILL_TYPES}
        nameOf={(type) => DRILLS[type].name}
        isDisabled={(option) => unsuited.some(({ type }) => type === option)}
        value={chosen}
        onChange={(drillType) => changeSettings({ drillType })}
      />
      <View>
        {unsuited.map(({ type, reason }) => (
          <AppText key={type} variant="small" color="muted">
            {`${DRILLS[type].name}: ${reason}`}
          </AppText>
        ))}
      </View>
    </Panel>
  );
}

function Pace() {
  return (
    <>
      <SlidingStepper label="Tempo" unit="BPM" range={LIMITS.bpm} {...useSetting('drillBpm')} />
      <Choices joined label="Notes a beat" options={PER_BEAT} {...useSetting('drillNotesPerBeat')} />
      <Toggle label="Play the notes" {...useSetting('drillPlaysNotes')} />
    </>
  );
}

export function DrillsScreen() {
  const { neckScale, position: chosen } = useSetup();
  const wanted = useSettings(({ drillType }) => drillType);
  const system = useSettings(({ positionSystem }) => positionSystem);
  const drill = useMemo(
    () => readyDrill(wanted, neckScale, system, chosen),
    [wanted, neckScale, system, chosen],
  );

  return (
    <NeckPage
      title="Drills"
      icon="drills"
      focus={drill?.focus}
      bar={drill && <DrillControls drill={drill} />}
    >
      {drill ? (
        <>
          <DrillTypes chosen={drill.type} />
          <Panel>
            <Choices
              label={`Position: ${positionName(drill.position)}`}
              options={drill.positions.map(({ index }) => index)}
              spokenNameOf={(index) => positionName(drill.positions[index - 1])}
              value={drill.position.index}
              onChange={(index) => choosePosition(drill.positions[index - 1])}
            />
            <Pace />
          </Panel>
        </>
      ) : (
        <AppText>{`No position to drill. ${NO_FIT}. Choose another scale or tuning.`}</AppText>
      )}
    </NeckPage>
  );
}
