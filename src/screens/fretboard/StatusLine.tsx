import { StyleSheet } from 'react-native';

import { SoundOffHint } from '@/components/SoundOffHint';
import { FILL, Line } from '@/components/ui/Line';
import { Words } from '@/components/ui/Words';
import { instrumentById } from '@/data/instruments';
import { NO_FIT } from '@/lib/positions/systems';
import { engrave } from '@/lib/theory/notes';
import { twinNotice } from '@/lib/theory/spelling';
import { useSetup } from '@/stores/setupStore';
import { GAP } from '@/theme/measures';

export const STATUS_HEIGHT = 20;

/** One line over the neck: the tuning, unless there is something to explain. It carries the notes when no card does. */
export function StatusLine({ withNotes }: { withNotes?: boolean }) {
  const notice = useSetup(
    ({ study, positions }) =>
      twinNotice(study) ?? (positions.length === 0 ? `No position. ${NO_FIT}` : undefined),
  );
  const tuning = useSetup(({ tuning }) => `${instrumentById(tuning.instrumentId).name} · ${tuning.name}`);
  const notes = useSetup(({ study }) => withNotes && study.notes.map(engrave).join('\u2002'));
  return (
    <Line style={styles.line}>
      <Words
        face="small"
        ink={notice ? 'amber' : 'inkSoft'}
        snug
        numberOfLines={withNotes ? 1 : 3}
        style={FILL}
      >
        {notice ?? tuning}
      </Words>
      <SoundOffHint />
      {notes && (
        <Words face="small" snug>
          {notes}
        </Words>
      )}
    </Line>
  );
}

const styles = StyleSheet.create({ line: { minHeight: STATUS_HEIGHT, paddingHorizontal: GAP.snug } });
