/** A drill's settings. All but the tempo are folded to a line each, so that a small screen shows them together. */
import { View } from 'react-native';

import { Accordion } from '@/components/ui/Accordion';
import { AppText } from '@/components/ui/AppText';
import { Choices } from '@/components/ui/Choices';
import { Panel } from '@/components/ui/Panel';
import { SlidingStepper } from '@/components/ui/SlidingStepper';
import { LIMITS, PER_BEAT } from '@/constants/limits';
import type { FretRange } from '@/lib/positions/position';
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

/** As many as fit side by side in the narrowest list. */
const MOST_JOINED = 5;

const useNeckScale = () => useSetup(({ neckScale }) => neckScale);

const fretsOf = ({ fretMin, fretMax }: FretRange) => `Frets ${fretMin}–${fretMax}`;

/** A drill that does not suit the scale is disabled, with the reason underneath. */
function DrillChoices({ drill }: Props) {
  const neckScale = useNeckScale();
  const unsuited = DRILL_TYPES.map((type) => ({
    type,
    ...offerDrill(type, neckScale, drill.position.system),
  })).filter(({ reason }) => reason);
  return (
    <>
      <Choices
        label={`Pattern: ${DRILLS[drill.type].summary}`}
        options={DRILL_TYPES}
        nameOf={(type) => DRILLS[type].name}
        isDisabled={(option) => unsuited.some(({ type }) => type === option)}
        value={drill.type}
        onChange={chooseDrill}
      />
      <View>
        {unsuited.map(({ type, reason }) => (
          <AppText key={type} variant="small" color="muted">
            {`${DRILLS[type].name}: ${reason}`}
          </AppText>
        ))}
      </View>
    </>
  );
}

export function DrillOptions({ drill }: Props) {
  const caveat = drillCaveat(drill.type, useNeckScale());
  return (
    <>
      <Accordion title="Drill" summary={DRILLS[drill.type].name}>
        <DrillChoices drill={drill} />
      </Accordion>
      {caveat && <AppText variant="small">{caveat}</AppText>}
    </>
  );
}

function PositionChoices({ drill }: Props) {
  const { type, positions, position, octaves } = drill;
  const neckScale = useNeckScale();
  const offers = drillSystems(type, neckScale);
  return (
    <>
      <Choices
        joined={positions.length <= MOST_JOINED}
        label="Number"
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
          nameOf={(i) => fretsOf(drillCells(type, octaves[i], neckScale))}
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
    </>
  );
}

export const PositionOptions = ({ drill }: Props) => (
  <Accordion title="Position" summary={`${drill.position.name} · ${fretsOf(drill.focus)}`}>
    <PositionChoices drill={drill} />
  </Accordion>
);

export const TempoOptions = () => (
  <Panel>
    <SlidingStepper
      label="Tempo"
      unit="BPM"
      range={LIMITS.bpm}
      value={drillTempo.useShown()}
      onChange={drillTempo.set}
    />
  </Panel>
);

export function NoteOptions({ drill }: Props) {
  const perBeat = useSettings((settings) => notesPerBeatOf(settings, drill));
  const played = useSettings(({ drillPlaysNotes }) => drillPlaysNotes);
  const beats = useSettings(({ beatsPerBar }) => beatsPerBar);
  return (
    <Accordion title="Notes" summary={`${perBeat} a beat · ${played ? 'Played' : 'Clicks only'}`}>
      <Choices
        joined
        label="Notes a beat"
        options={PER_BEAT}
        value={perBeat}
        onChange={(count) => chooseNotesPerBeat(drill, count)}
      />
      <PlayNotesToggle />
      <AppText variant="small" color="muted">
        {`${beats} ${beats === 1 ? 'beat' : 'beats'} a bar, with the metronome’s accents, sound and swing`}
      </AppText>
    </Accordion>
  );
}
