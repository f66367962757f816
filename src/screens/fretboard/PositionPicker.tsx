import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { HStack } from '@/components/ui/HStack';
import { Pill } from '@/components/ui/Pill';
import { placesOf } from '@/lib/positions/places';
import type { Position } from '@/lib/positions/position';
import { useSettings } from '@/stores/settingsStore';
import { choosePosition, chooseSystem, showWholeNeck, useSetup, useShownPosition } from '@/stores/setupStore';
import { MIN_TOUCH, SPACE } from '@/theme/sizes';

/** All, a system with all its brackets, or one position in either octave. A system that does not apply says why. */
export function PositionPicker({ onClose }: { onClose: () => void }) {
  const { neckScale, positions } = useSetup();
  const position = useShownPosition();
  const fretCount = useSettings((settings) => settings.fretCount);
  const [upper, setUpper] = useState(position?.upper ?? false);
  const [open] = neckScale.offers.find(({ system }) => system === 'open')!.positions;
  const placeOf = (lowest: Position, higher: boolean) => placesOf([lowest], fretCount).at(higher ? 1 : 0);

  const closeAnd = (act: () => void) => () => {
    onClose();
    act();
  };
  function switchOctave(): void {
    const moved = position && placeOf(positions[position.index - 1], !upper);
    if (moved) choosePosition(moved);
    setUpper(!upper);
  }

  return (
    <>
      <HStack wraps>
        <Pill text="All" chosen={!position} style={styles.all} onPress={closeAnd(showWholeNeck)} />
        {open && (
          <Pill text={open.name} chosen={position === open} onPress={closeAnd(() => choosePosition(open))} />
        )}
        <Pill
          role="checkbox"
          text="12 frets higher"
          chosen={upper}
          style={styles.octave}
          onPress={switchOctave}
        />
      </HStack>
      {upper && (
        <AppText
          variant="small"
          color="muted"
        >{`Those that would pass fret ${fretCount} are greyed out.`}</AppText>
      )}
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
                {own.map((lowest) => {
                  const place = placeOf(lowest, upper);
                  return (
                    <Pill
                      key={lowest.index}
                      text={[lowest.index, lowest.letter].join(' ').trim()}
                      aria-label={lowest.name}
                      chosen={place !== undefined && place === position}
                      disabled={!place}
                      onPress={closeAnd(() => choosePosition(place!))}
                    />
                  );
                })}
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
