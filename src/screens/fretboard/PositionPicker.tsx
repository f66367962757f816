import { StyleSheet, View } from 'react-native';

import { HStack } from '@/components/ui/HStack';
import { Pill } from '@/components/ui/Pill';
import { AppText } from '@/components/ui/AppText';
import type { PositionSystem } from '@/lib/positions/position';
import { cagedLetter, positionName, SYSTEM_NAMES } from '@/lib/positions/systems';
import { choosePosition, useSetup } from '@/stores/setupStore';
import { SPACE, MIN_TOUCH } from '@/theme/sizes';

/** All, a system with all its brackets, or one position. A system that does not apply says why. */
export function PositionPicker({ onClose }: { onClose: () => void }) {
  const { neckScale, positions, position } = useSetup();
  const current = positions[0]?.system ?? null;
  function choose(system: PositionSystem | null, index: number): void {
    onClose();
    choosePosition({ system, index });
  }
  return (
    <>
      <Pill text="All" chosen={!position} style={styles.name} onPress={() => choose(current, 0)} />
      {neckScale.offers.map(({ system, positions: own, reason }) => (
        <HStack key={system} wraps>
          <Pill
            text={SYSTEM_NAMES[system]}
            chosen={system === current}
            disabled={!!reason}
            style={styles.name}
            onPress={() => choose(system, 0)}
          />
          {reason ? (
            <View style={styles.reason}>
              <AppText variant="small" color="muted">
                {reason}
              </AppText>
            </View>
          ) : (
            <HStack wraps style={styles.numbers}>
              {own.map((each) => (
                <Pill
                  key={each.index}
                  text={system === 'caged' ? `${each.index} ${cagedLetter(each.index)}` : String(each.index)}
                  aria-label={positionName(each)}
                  chosen={each === position}
                  onPress={() => choose(system, each.index)}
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
  name: { alignSelf: 'flex-start', minWidth: 3.5 * MIN_TOUCH },
  reason: { flex: 1, minWidth: 2 * MIN_TOUCH },
  numbers: { flexShrink: 1, gap: SPACE.xs },
});
