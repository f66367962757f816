import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { guardLastTouch } from '@/stores/tapGuardStore';
import { SPACE } from '@/theme/sizes';

import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { FILL } from './HStack';
import { Panel } from './Panel';
import { Tappable } from './Tappable';

interface Props {
  title: string;
  /** What it is doing, if it is on. */
  summary?: string;
  children: ReactNode;
}

/** A panel that stays folded away until it is wanted. */
export function Accordion({ title, summary, children }: Props) {
  const [open, setOpen] = useState(false);
  return (
    <Panel>
      <Tappable
        aria-label={`${title}: ${summary ?? 'Off'}`}
        aria-expanded={open}
        style={styles.header}
        onPress={() => {
          guardLastTouch();
          setOpen(!open);
        }}
      >
        <View style={FILL}>
          <AppText variant="strong">{title}</AppText>
          <AppText variant="small" color={summary ? 'mint' : 'muted'}>
            {summary ?? 'Off'}
          </AppText>
        </View>
        <AppIcon name={open ? 'fold' : 'unfold'} color="muted" />
      </Tappable>
      {open && children}
    </Panel>
  );
}

const styles = StyleSheet.create({
  // It reaches over the panel's padding, so that all of a folded panel can be tapped.
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, margin: -SPACE.md, padding: SPACE.md },
});
