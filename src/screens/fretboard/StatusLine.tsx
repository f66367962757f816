import { StyleSheet } from 'react-native';

import { SoundOffHint } from '@/components/SoundOffHint';
import { FILL, HStack } from '@/components/ui/HStack';
import { AppText } from '@/components/ui/AppText';
import { instrumentById } from '@/data/instruments';
import { NO_FIT } from '@/lib/positions/systems';
import { formatNote } from '@/lib/theory/notes';
import { twinNotice } from '@/lib/theory/spelling';
import { useSetup } from '@/stores/setupStore';
import { SPACE } from '@/theme/sizes';

export const STATUS_HEIGHT = 20;

/** One line over the neck: the tuning, unless there is something to explain. It carries the notes when no card does. */
export function StatusLine({ withNotes }: { withNotes?: boolean }) {
  const notice = useSetup(
    ({ neckScale, positions }) =>
      twinNotice(neckScale) ?? (positions.length === 0 ? `No position. ${NO_FIT}` : undefined),
  );
  const tuning = useSetup(({ tuning }) => `${instrumentById(tuning.instrumentId).name} · ${tuning.name}`);
  const notes = useSetup(({ neckScale }) => withNotes && neckScale.notes.map(formatNote).join('\u2002'));
  return (
    <HStack style={styles.line}>
      <AppText
        variant="small"
        color={notice ? 'amber' : 'muted'}
        singleLine
        numberOfLines={withNotes ? 1 : 3}
        style={FILL}
      >
        {notice ?? tuning}
      </AppText>
      <SoundOffHint />
      {notes && (
        <AppText variant="small" singleLine>
          {notes}
        </AppText>
      )}
    </HStack>
  );
}

const styles = StyleSheet.create({ line: { minHeight: STATUS_HEIGHT, paddingHorizontal: SPACE.md } });
