import { useMemo } from 'react';
import { View } from 'react-native';

import { NeckPage } from '@/components/NeckPage';
import { Choices } from '@/components/ui/Choices';
import { Panel } from '@/components/ui/Panel';
import { SlidingStepper } from '@/components/ui/SlidingStepper';
import { Toggle } from '@/components/ui/Toggle';
import { Words } from '@/components/ui/Words';
import { LIMITS, PER_BEAT } from '@/constants/limits';
import { useSetting } from '@/hooks/useSetting';
import { positionName } from '@/lib/positions/systems';
import { DRILL_TYPES, DRILLS, offerDrill } from '@/lib/practice/drills';
import { drillSetup } from '@/stores/drill';
import { useSettings } from '@/stores/settingsStore';
import { choosePosition, useSetup } from '@/stores/setupStore';

import { DrillControls } from './DrillControls';

/** A drill that does not suit the scale is disabled, with the reason underneath. */
function DrillTypes() {
  const study = useSetup((setup) => setup.study);
  const system = useSettings(({ positionSystem }) => positionSystem);
  const drillType = useSetting('drillType');
  const unsuited = useMemo(
    () =>
      DRILL_TYPES.map((type) => ({ type, ...offerDrill(type, study, system) })).filter(
        ({ reason }) => reason,
      ),
    [study, system],
  );
  return (
    <Panel>
      <Choices
        label={`Drill: ${DRILLS[drillType.value].pattern}`}
        options={DRILL_TYPES}
        nameOf={(type) => DRILLS[type].name}
        isDisabled={(option) => unsuited.some(({ type }) => type === option)}
        {...drillType}
      />
      <View>
        {unsuited.map(({ type, reason }) => (
          <Words key={type} face="small" ink={type === drillType.value ? 'amber' : 'inkSoft'}>
            {`${DRILLS[type].name}: ${reason}`}
          </Words>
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
  const study = useSetup((setup) => setup.study);
  const drillType = useSettings((settings) => settings.drillType);
  const positionSystem = useSettings((settings) => settings.positionSystem);
  const positionIndex = useSettings((settings) => settings.positionIndex);
  const { positions, position } = drillSetup(study, { drillType, positionSystem, positionIndex });

  return (
    <NeckPage
      title="Drills"
      glyph="drills"
      fixedPosition={position}
      bar={<DrillControls playable={!!position} />}
    >
      <DrillTypes />
      <Panel>
        {position && (
          <Choices
            label={`Position: ${positionName(position)}`}
            options={positions.map(({ index }) => index)}
            spokenNameOf={(index) => positionName(positions[index - 1])}
            value={position.index}
            onChange={(index) => choosePosition(positions[index - 1])}
          />
        )}
        <Pace />
      </Panel>
    </NeckPage>
  );
}
