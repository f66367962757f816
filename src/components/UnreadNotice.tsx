import { StyleSheet } from 'react-native';

import { AppButton } from '@/components/ui/AppButton';
import { AppText } from '@/components/ui/AppText';
import { FILL } from '@/components/ui/HStack';
import { Panel } from '@/components/ui/Panel';
import type { ReadStatus } from '@/stores/recordStore';

interface Props {
  /** Such as "presets". */
  what: string;
  status: ReadStatus;
  onRetry: () => void;
}

/** Stands above a list that may be missing what is stored. */
export const UnreadNotice = ({ what, status, onRetry }: Props) =>
  status !== 'read' && (
    <Panel style={styles.row}>
      <AppText color="amber" style={FILL}>
        {status === 'unread'
          ? `Your saved ${what} couldn’t be read. They have not been changed.`
          : `Your saved ${what} are damaged and can’t be shown. Saving one starts a new list.`}
      </AppText>
      {status === 'unread' && <AppButton label="Try again" tone="quiet" onPress={onRetry} />}
    </Panel>
  );

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center' } });
