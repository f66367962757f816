import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { HStack } from '@/components/ui/HStack';
import { Pill } from '@/components/ui/Pill';
import { placeIn } from '@/lib/positions/places';
import { positionsFor } from '@/lib/positions/systems';
import { useSettings } from '@/stores/settingsStore';
import { choosePosition, chooseSystem, showWholeNeck, useShownPosition } from '@/stores/positionStore';
import { useSetup } from '@/stores/setupStore';
import { guardLastTouch } from '@/stores/tapGuardStore';
import { MIN_TOUCH, SPACE } from '@/theme/sizes';

import { closeAnd } from './pickerStore';

/** All, a system with all its brackets, or one position in either octave. A system that does not apply says why. */
export function PositionPicker() {
  const { neckScale, positions } = useSetup();
  const position = useShownPosition();
  const fretCount = useSettings((settings) => settings.fretCount);
  const upper = position?.upper ?? false;
  const [open] = positionsFor(neckScale.offers, 'open');
  const moved = position && placeIn(positions[position.index - 1], !upper, fretCount);

  return (
    <>
      <HStack wraps>
        <Pill text="All" chosen={!position} style={styles.all} onPress={closeAnd(showWholeNeck)} />
        {open?.system === 'open' && (
          <Pill text={open.name} chosen={position === open} onPress={closeAnd(() => choosePosition(open))} />
        )}
        <Pill
          role="checkbox"
          text="12 frets higher"
          chosen={upper}
          disabled={!moved || moved.upper === upper}
          style={styles.octave}
          onPress={() => {
            guardLastTouch();
            choosePosition(moved!);
          }}
        />
      </HStack>
      {neckScale.offers
        .filter(({ system }) => system !== 'open')
        .map(({ system, name, positions: own, reason }) => (
          <HStack key={system} wraps>
            <Pill
              text={name}
              chosen={own === positions}
              disabled={!!reason}
              style={styles.name}
              onPress={closeAnd(() => chooseSystem(system))}
            />
            {reason ? (
              <View style={styles.reason}>
                <AppText variant="small" color="muted">
                  {reason}
                </AppText>
              </View>
            ) : (
              <HStack wraps style={styles.numbers}>
                {own.map((lowest) => (
                  <Pill
                    key={lowest.index}
                    text={[lowest.index, lowest.letter].join(' ').trim()}
                    aria-label={lowest.name}
                    chosen={system === position?.system && lowest.index === position.index}
                    onPress={closeAnd(() => choosePosition(placeIn(lowest, upper, fretCount)))}
                  />
                ))}
              </HStack>
            )}
          </HStack>
        ))}
    </>
  );
}

const styles = StyleSheet.create({
  all: { minWidth: 1.5 * MIN_TOUCH },
  octave: { marginLeft: 'auto' },
  name: { alignSelf: 'flex-start', minWidth: 3.5 * MIN_TOUCH },
  reason: { flex: 1, minWidth: 2 * MIN_TOUCH },
  numbers: { flexShrink: 1, gap: SPACE.xs },
});
