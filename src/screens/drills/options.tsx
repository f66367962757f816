/** A drill's settings, one panel each. */
import { useMemo } from 'react';
import { View } from 'react-native';

import { Accordion } from '@/components/ui/Accordion';
import { AppText } from '@/components/ui/AppText';
import { Choices } from '@/components/ui/Choices';
import { Panel } from '@/components/ui/Panel';
import { SlidingStepper } from '@/components/ui/SlidingStepper';
import { Stepper } from '@/components/ui/Stepper';
import { Toggle } from '@/components/ui/Toggle';
import { LIMITS, PER_BEAT } from '@/constants/limits';
import { useSetting } from '@/hooks/useSetting';
import { DRILL_TYPES, drillCaveat, DRILLS } from '@/lib/practice/drills';
import { drillSystems, offerDrill, type ReadyDrill } from '@/lib/practice/readyDrill';
import {
  changeSpeedUp,
  chooseDrill,
  chooseDrillPosition,
  chooseDrillSystem,
  chooseNotesPerBeat,
  notesPerBeatOf,
  setDrillTempo,
  useDrillTempo,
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
        onChange={(type) => chooseDrill(drill, type)}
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
  const { places, position } = drill;
  const offers = drillSystems(
    drill.type,
    useSetup(({ neckScale }) => neckScale),
  );
  const lowest = places.filter(({ upper }) => !upper).sort((a, b) => a.index - b.index);
  const octaves = places.filter(({ index }) => index === position.index);
  /** It stays in the same octave where it can. */
  const chooseIndex = (index: number) =>
    chooseDrillPosition(
      drill,
      places.find((place) => place.index === index && place.upper === position.upper) ?? lowest[index - 1],
    );
  return (
    <Panel>
      <Choices
        label={`Position: ${position.name}`}
        options={lowest.map(({ index }) => index)}
        spokenNameOf={(index) => lowest[index - 1].name}
        value={position.index}
        onChange={chooseIndex}
      />
      {octaves.length > 1 && (
        <Choices
          joined
          label="Octave"
          options={[0, 1]}
          nameOf={(i) => `Frets ${octaves[i].fretMin}–${octaves[i].fretMax}`}
          value={octaves.indexOf(position)}
          onChange={(i) => chooseDrillPosition(drill, octaves[i])}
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
  const tempo = { value: useDrillTempo(), onChange: setDrillTempo };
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

export function SpeedUpOptions() {
  const on = useSetting('drillSpeedsUp', changeSpeedUp);
  const step = useSetting('drillStep', changeSpeedUp);
  const target = useSetting('drillTarget', changeSpeedUp);
  const from = useSettings(({ drillBpm }) => (on.value ? drillBpm : 0));
  const summary =
    from < target.value
      ? `${from} to ${target.value} BPM, by ${step.value} each pass`
      : `Stays at ${from} BPM until the target is higher`;
  return (
    <Accordion title="Speed up" summary={on.value ? summary : undefined}>
      <Toggle label="Speed up each pass" {...on} />
      <Stepper label="Target" unit="BPM" range={LIMITS.bpm} {...target} />
      <Stepper label="Step" unit="BPM" range={LIMITS.trainerStep} {...step} />
    </Accordion>
  );
}
