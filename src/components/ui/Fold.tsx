import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GAP } from '@/theme/measures';

import { Glyph } from './Glyph';
import { FILL } from './Line';
import { Panel } from './Panel';
import { Touch } from './Touch';
import { Words } from './Words';

interface Props {
  title: string;
  /** What it is doing, if it is on. */
  summary?: string;
  children: ReactNode;
}

/** A panel that stays folded away until it is wanted. */
export function Fold({ title, summary, children }: Props) {
  const [open, setOpen] = useState(false);
  return (
    <Panel>
      <Touch
        aria-label={`${title}: ${summary ?? 'Off'}`}
        aria-expanded={open}
        style={styles.head}
        onPress={() => setOpen(!open)}
      >
        <View style={FILL}>
          <Words face="strong">{title}</Words>
          <Words face="small" ink={summary ? 'mint' : 'inkSoft'}>
            {summary ?? 'Off'}
          </Words>
        </View>
        <Glyph name={open ? 'fold' : 'unfold'} ink="inkSoft" />
      </Touch>
      {open && children}
    </Panel>
  );
}

const styles = StyleSheet.create({ head: { flexDirection: 'row', alignItems: 'center', gap: GAP.tight } });
