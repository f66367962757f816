import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Glyph } from '@/components/ui/Glyph';
import { GlyphButton } from '@/components/ui/GlyphButton';
import { FILL, Line } from '@/components/ui/Line';
import { Words } from '@/components/ui/Words';
import type { GlyphName } from '@/constants/glyphs';
import { useGo } from '@/hooks/useGo';
import { useQuietOnLeave } from '@/hooks/useQuietOnLeave';
import { inkedStyles } from '@/theme/look';
import { BAR, CORNER, GAP, TOUCH } from '@/theme/measures';

import { RunningMetronome } from './RunningMetronome';
import { SoundOffHint } from './SoundOffHint';

export const PAGE_HEAD = BAR + GAP.hair;

/** What every screen is: inside the safe area, above the keyboard, and silent once it is left. */
export function Stage({ children }: { children: ReactNode }) {
  useQuietOnLeave();
  return (
    <SafeAreaView role="main" style={FILL}>
      {/* On iOS the scroll views make room for the keyboard themselves. */}
      <KeyboardAvoidingView behavior="padding" enabled={Platform.OS === 'android'} style={FILL}>
        {children}
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

interface Props {
  title: string;
  subtitle?: string;
  glyph: GlyphName;
  children: ReactNode;
}

/** A pushed screen: the way back, and one title beside a tinted tile. */
export function Page({ title, subtitle, glyph, children }: Props) {
  const styles = useStyles();
  const go = useGo();
  return (
    <Stage>
      <Line style={styles.head}>
        <GlyphButton glyph="back" label="Back" onPress={() => go.goBack()} />
        <View style={styles.tile}>
          <Glyph name={glyph} ink="action" />
        </View>
        <View style={FILL}>
          <Words role="heading" aria-level={1} face={subtitle ? 'heading' : 'title'} snug>
            {title}
          </Words>
          {subtitle && (
            <Words face="small" ink="inkSoft" snug>
              {subtitle}
            </Words>
          )}
        </View>
        <SoundOffHint stacked />
        {glyph !== 'metronome' && <RunningMetronome />}
      </Line>
      {children}
    </Stage>
  );
}

const useStyles = inkedStyles((inks) => ({
  head: { height: PAGE_HEAD, paddingLeft: GAP.hair, paddingRight: GAP.snug },
  tile: {
    width: TOUCH - GAP.hair,
    height: TOUCH - GAP.hair,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.control,
    backgroundColor: inks.actionTint,
  },
}));
