/** A drill's settings, one panel each. */
import { useMemo } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Choices } from '@/components/ui/Choices';
import { Panel } from '@/components/ui/Panel';
import { SlidingStepper } from '@/components/ui/SlidingStepper';
import { LIMITS, PER_BEAT } from '@/constants/limits';
import type { Position } from '@/lib/positions/position';
import { DRILL_TYPES, drillCaveat, drillCells, DRILLS } from '@/lib/practice/drills';
import { drillSystems, offerDrill, type ReadyDrill } from '@/lib/practice/readyDrill';
import {
  chooseDrill,
  chooseDrillPosition,
  chooseDrillSystem,
  chooseNotesPerBeat,
  drillTempo,
  notesPerBeatOf,
} from '@/stores/drillStore';
import { useSettings } from '@/stores/settingsStore';
import { useSetup } from '@/stores/setupStore';

import { PlayNotesToggle } from './DrillPulse';

interface Props {
  drill: ReadyDrill;
}

/** A drill that does not suit the scale is disabled, with the reason underneath. */
export function DrillOptions({ drill }: Props) {
  const neckScale = useSetup((setup) => setup.neckScale);
  const { system } = drill.position;
  const unsuited = useMemo(
    () =>
      DRILL_TYPES.map((type) => ({ type, reason: offerDrill(type, neckScale, system).reason })).filter(
        ({ reason }) => reason,
      ),
    [neckScale, system],
  );
  const caveat = drillCaveat(drill.type, neckScale);
  return (
    <Panel>
      <Choices
        label={`Drill: ${DRILLS[drill.type].summary}`}
        options={DRILL_TYPES}
        nameOf={(type) => DRILLS[type].name}
        isDisabled={(option) => unsuited.some(({ type }) => type === option)}
        value={drill.type}
        onChange={chooseDrill}
      />
      <View>
        {caveat && <AppText variant="small">{caveat}</AppText>}
        {unsuited.map(({ type, reason }) => (
          <AppText key={type} variant="small" color="muted">
            {`${DRILLS[type].name}: ${reason}`}
          </AppText>
        ))}
      </View>
    </Panel>
  );
}

export function PositionOptions({ drill }: Props) {
  const { type, positions, position, octaves } = drill;
  const neckScale = useSetup((setup) => setup.neckScale);
  const offers = drillSystems(type, neckScale);
  function fretsOf(place: Position) {
    const { fretMin, fretMax } = drillCells(type, place, neckScale);
    return `Frets ${fretMin}–${fretMax}`;
  }
  return (
    <Panel>
      <Choices
        label={`Position: ${position.name}`}
        options={positions.map(({ index }) => index)}
        spokenNameOf={(index) => positions[index - 1].name}
        value={position.index}
        onChange={(index) => chooseDrillPosition(drill, index)}
      />
      {octaves.length > 1 && (
        <Choices
          joined
          label="Octave"
          options={[0, 1]}
          nameOf={(i) => fretsOf(octaves[i])}
          value={octaves.indexOf(position)}
          onChange={(i) => chooseDrillPosition(drill, position.index, octaves[i].upper)}
        />
      )}
      {offers.length > 1 && (
        <Choices
          label="System"
          options={offers.map(({ system }) => system)}
          nameOf={(system) => offers.find((offer) => offer.system === system)!.name}
          value={position.system}
          onChange={(system) => chooseDrillSystem(drill, system)}
        />
      )}
    </Panel>
  );
}

export function PaceOptions({ drill }: Props) {
  const tempo = { value: drillTempo.useShown(), onChange: drillTempo.set };
  const beats = useSettings(({ beatsPerBar }) => beatsPerBar);
  return (
    <Panel>
      <SlidingStepper label="Tempo" unit="BPM" range={LIMITS.bpm} {...tempo} />
      <Choices
        joined
        label="Notes a beat"
        options={PER_BEAT}
        value={useSettings((settings) => notesPerBeatOf(settings, drill))}
        onChange={(count) => chooseNotesPerBeat(drill, count)}
      />
      <PlayNotesToggle />
      <AppText variant="small" color="muted">
        {`${beats} ${beats === 1 ? 'beat' : 'beats'} a bar, with the metronome’s accents and sound`}
      </AppText>
    </Panel>
  );
}
