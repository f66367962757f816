import { StyleSheet } from 'react-native';

import { SoundOffHint } from '@/components/SoundOffHint';
import { AppText } from '@/components/ui/AppText';
import { FILL, HStack } from '@/components/ui/HStack';
import { instrumentById } from '@/data/instruments';
import { NO_FIT } from '@/lib/positions/systems';
import { twinNotice } from '@/lib/theory/spelling';
import { useSettings } from '@/stores/settingsStore';
import { useShownPosition } from '@/stores/positionStore';
import { useSetup } from '@/stores/setupStore';
import { SPACE } from '@/theme/sizes';

export const STATUS_HEIGHT = 20;

export const useTuningTitle = () =>
  useSetup(({ tuning }) => `${instrumentById(tuning.instrumentId).name} · ${tuning.name}`);

/** What needs explaining about the neck, if anything does. */
export function useNotice(): string | undefined {
  const twin = useSetup(({ neckScale }) => twinNotice(neckScale));
  const unplayable = useSetup(({ positions }) => positions.length === 0);
  const wantsFingers = useSettings(({ labelMode }) => labelMode === 'finger');
  const position = useShownPosition();
  if (unplayable && !position) return `No position. ${NO_FIT}`;
  return wantsFingers && !position ? 'Choose a position to see fingers' : twin;
}

/** One line over the neck: the tuning, unless there is something to explain. */
export function StatusLine() {
  const [notice, tuning] = [useNotice(), useTuningTitle()];
  return (
    <HStack style={styles.line}>
      <AppText variant="small" color={notice ? 'amber' : 'muted'} singleLine numberOfLines={3} style={FILL}>
        {notice ?? tuning}
      </AppText>
      <SoundOffHint />
    </HStack>
  );
}

const styles = StyleSheet.create({ line: { minHeight: STATUS_HEIGHT, paddingHorizontal: SPACE.md } });
