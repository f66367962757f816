import { AppText } from '@/components/ui/AppText';
import { HStack } from '@/components/ui/HStack';
import { Pill } from '@/components/ui/Pill';
import { CHORD_VIEWS } from '@/lib/neck/chordOver';
import { hasShapes } from '@/lib/shapes/shapes';
import { chordsOver } from '@/lib/theory/playedOver';
import { chooseChord, chooseChordView, useShownChord } from '@/stores/chord';
import { changeSettings, useSettings } from '@/stores/settingsStore';
import { useSetup } from '@/stores/setupStore';
import { MIN_TOUCH, SPACE } from '@/theme/sizes';

import { closeAnd } from './pickerStore';

const GROUPS = { playedOver: 'Played over', triads: 'Triads', sevenths: 'Sevenths' } as const;
const VIEW_NAMES = { shape: 'Shape', arpeggio: 'Arpeggio' };

/** Off or a chord closes it. The way to show the chord leaves it open, for the chord to be chosen next. */
export function ChordPicker() {
  const neckScale = useSetup((setup) => setup.neckScale);
  const shown = useShownChord((over) => over?.chord.id);
  const isOff = useSettings(({ showChord }) => !showChord);
  const isBass = !hasShapes(neckScale.opens);
  const view = useShownChord((over) => over && (over.arpeggio ? 'arpeggio' : 'shape'));
  const chords = chordsOver(neckScale);
  const groups = Object.entries(GROUPS)
    .map(([group, name]) => ({ name, chords: chords[group as keyof typeof GROUPS] }))
    .filter((group) => group.chords.length > 0);
  return (
    <>
      <HStack>
        <Pill
          text="Off"
          chosen={isOff}
          style={OFF}
          onPress={closeAnd(() => changeSettings({ showChord: false }))}
        />
        <HStack role="radiogroup" aria-label="Show the chord as" style={TIGHT}>
          {CHORD_VIEWS.map((chordView) => (
            <Pill
              key={chordView}
              text={VIEW_NAMES[chordView]}
              chosen={chordView === view}
              disabled={groups.length === 0 || (isBass && chordView === 'shape')}
              onPress={() => chooseChordView(chordView)}
            />
          ))}
        </HStack>
      </HStack>
      {groups.map(({ name, chords: own }) => (
        <HStack key={name} role="radiogroup" aria-label={name} wraps style={TIGHT}>
          <AppText variant="small" color="muted" style={NAME}>
            {name}
          </AppText>
          <HStack wraps style={PILLS}>
            {own.map((chord) => (
              <Pill
                key={chord.id}
                text={chord.symbol ?? chord.name}
                chosen={chord.id === shown}
                onPress={closeAnd(() => chooseChord(chord))}
              />
            ))}
          </HStack>
        </HStack>
      ))}
      {groups.length === 0 && <AppText color="muted">This scale goes with no chord above another.</AppText>}
    </>
  );
}

const OFF = { minWidth: 1.5 * MIN_TOUCH, marginRight: 'auto' } as const;
const PILLS = { gap: SPACE.xs, flexShrink: 1 };
const NAME = { width: 1.75 * MIN_TOUCH };
const TIGHT = { gap: SPACE.xs };
