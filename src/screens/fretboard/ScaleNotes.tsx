/** The scale's notes, each of which can be heard and lit all over the neck. */
import { create } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { HStack } from '@/components/ui/HStack';
import { Tappable } from '@/components/ui/Tappable';
import type { NeckScale } from '@/lib/neckScale';
import { labelScale } from '@/lib/theory/labels';
import { colorNotes } from '@/lib/theory/scaleFacts';
import { wrap } from '@/lib/numbers';
import { tapNote } from '@/stores/playerStore';
import { useSettings } from '@/stores/settingsStore';
import { useSetup } from '@/stores/setupStore';
import { themedStyles } from '@/theme/appTheme';
import { CORNER, SPACE } from '@/theme/sizes';

const useLit = create<{ of?: NeckScale; note?: number }>(() => ({}));

/** The index of the note that is lit all over the neck. It goes out when the scale changes. */
export function useLitNote(): number | undefined {
  const lit = useLit();
  return useSetup(({ neckScale }) => (neckScale === lit.of ? lit.note : undefined));
}

export function useNoteLabels(): string[] {
  return labelScale(
    useSetup(({ neckScale }) => neckScale),
    useSettings(({ labelMode }) => labelMode),
    useSettings(({ solfegeMode }) => solfegeMode),
  );
}

/** A note sounds in the octave above the scale's root on the middle string. */
function pitchOf({ root, scale, opens }: NeckScale, note: number): number {
  const open = opens[Math.floor(opens.length / 2) - 1];
  return open + wrap(root - open, 12) + scale.intervals[note];
}

export function ScaleNotes({ onPicked }: { onPicked?: () => void }) {
  const styles = useStyles();
  const neckScale = useSetup((setup) => setup.neckScale);
  const lit = useLitNote();
  const colored = colorNotes(neckScale.scale);
  function toggle(note: number): void {
    if (note !== lit) tapNote(pitchOf(neckScale, note));
    useLit.setState({ of: neckScale, note: note === lit ? undefined : note });
    onPicked?.();
  }
  return (
    <HStack wraps style={styles.notes}>
      {useNoteLabels().map((label, note) => {
        const fill = note === lit ? 'lit' : note === 0 ? 'root' : colored.includes(note) && 'colored';
        return (
          <Tappable
            key={note}
            role="checkbox"
            aria-label={`Light ${label}`}
            aria-checked={note === lit}
            style={[styles.note, note === 0 && styles.square, fill && styles[fill]]}
            onPress={() => toggle(note)}
          >
            <AppText variant="heading" color={fill ? 'onFill' : 'text'} singleLine>
              {label}
            </AppText>
          </Tappable>
        );
      })}
    </HStack>
  );
}

const useStyles = themedStyles((colors) => ({
  notes: { columnGap: SPACE.xs / 2, rowGap: SPACE.xs },
  note: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.xs,
    borderRadius: CORNER.round,
    backgroundColor: colors.raised,
  },
  square: { borderRadius: SPACE.xs },
  root: { backgroundColor: colors.mint },
  colored: { backgroundColor: colors.violet },
  lit: { backgroundColor: colors.glow },
}));
