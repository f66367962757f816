/** The ways from the fretboard to everything else. */
import { StyleSheet } from 'react-native';

import { Glyph } from '@/components/ui/Glyph';
import { Touch } from '@/components/ui/Touch';
import { Words } from '@/components/ui/Words';
import type { GlyphName } from '@/constants/glyphs';
import { useGo } from '@/hooks/useGo';
import { GAP } from '@/theme/measures';

import { openOverlay } from './overlay';

const PRACTICE = ['Chords', 'Drills', 'Metronome', 'Dice'] as const;
const SETUP = ['Instrument', 'Presets', 'Settings'] as const;

export function Shortcuts({ group, spread }: { group: 'practice' | 'setup'; spread?: boolean }) {
  const go = useGo();
  return (group === 'practice' ? PRACTICE : SETUP).map((name) => (
    <Touch
      key={name}
      aria-label={name}
      style={[styles.shortcut, spread && styles.spread]}
      onPress={() => (name === 'Dice' ? openOverlay(name) : go.navigate(name))}
    >
      <Glyph name={name.toLowerCase() as GlyphName} ink={group === 'practice' ? 'action' : 'inkSoft'} />
      <Words face="tiny" ink={group === 'practice' ? 'ink' : 'inkSoft'} snug>
        {name}
      </Words>
    </Touch>
  ));
}

const styles = StyleSheet.create({
  shortcut: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: GAP.hair / 2 },
  spread: { flexGrow: 1 },
});
