import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { List } from 'react-native-paper';

import { useColors } from '@/theme/appTheme';
import { SPACE, TEXT_STYLES } from '@/theme/sizes';

import { AppIcon } from './AppIcon';
import { Panel } from './Panel';

interface Props {
  title: string;
  /** What it is doing, if it is on. */
  summary?: string;
  children: ReactNode;
}

/** A panel that stays folded away until it is wanted. */
export function Accordion({ title, summary, children }: Props) {
  const colors = useColors();
  return (
    <Panel>
      <List.Accordion
        title={title}
        description={summary ?? 'Off'}
        accessibilityLabel={`${title}: ${summary ?? 'Off'}`}
        titleNumberOfLines={2}
        titleStyle={[TEXT_STYLES.strong, { color: colors.text }]}
        descriptionStyle={[TEXT_STYLES.small, { color: summary ? colors.mint : colors.muted }]}
        right={({ isExpanded }) => <AppIcon name={isExpanded ? 'fold' : 'unfold'} color="muted" />}
        style={styles.header}
        containerStyle={styles.row}
        contentStyle={styles.text}
      >
        <View style={styles.body}>{children}</View>
      </List.Accordion>
    </Panel>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: 0, paddingRight: 0 },
  row: { marginVertical: -SPACE.xs },
  text: { paddingLeft: 0 },
  body: { paddingTop: SPACE.md, gap: SPACE.md },
});
