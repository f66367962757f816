/** What the scale is: its notes, which can be lit and heard, its facts, and the scales next to it. */
import { View } from 'react-native';
import { create } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { HStack } from '@/components/ui/HStack';
import { GroupName } from '@/components/ui/Panel';
import { Tappable } from '@/components/ui/Tappable';
import type { NeckScale } from '@/lib/neckScale';
import { describeFormula, describeScale } from '@/lib/theory/describeScale';
import { labelScale } from '@/lib/theory/labels';
import { oneNoteAway, sameNotes, type RelatedScale } from '@/lib/theory/relatedScales';
import { colorNotes } from '@/lib/theory/scaleFacts';
import { scaleTitle, spellScale } from '@/lib/theory/spelling';
import { wrap } from '@/lib/numbers';
import { tapNote } from '@/stores/playerStore';
import { useSettings } from '@/stores/settingsStore';
import { changeScale, useSetup } from '@/stores/setupStore';
import { guardLastTouch } from '@/stores/tapGuardStore';
import { themedStyles } from '@/theme/appTheme';
import { CORNER, MIN_TOUCH, SPACE } from '@/theme/sizes';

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

interface Props {
  /** Called when a note or a scale has been tapped. */
  onPicked?: () => void;
}

function Notes({ onPicked }: Props) {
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
    <HStack wraps style={styles.chips}>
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

function Related({
  title,
  scales,
  onPicked,
}: Props & { title: string; scales: (RelatedScale & { change?: string })[] }) {
  const styles = useStyles();
  if (scales.length === 0) return null;
  return (
    <View style={styles.section}>
      <GroupName>{title}</GroupName>
      <HStack wraps style={styles.chips}>
        {scales.map(({ keyName, scale, change }, i) => {
          const name = scaleTitle(spellScale(keyName, scale).tonic, scale) + (change ? ` (${change})` : '');
          const go = () => {
            // Another scale's name comes up under the finger.
            guardLastTouch();
            changeScale({ keyName, scaleId: scale.id });
            onPicked?.();
          };
          return (
            <Tappable key={i} aria-label={name} style={styles.link} onPress={go}>
              <AppText variant="small" color="action" singleLine>
                {name}
              </AppText>
            </Tappable>
          );
        })}
      </HStack>
    </View>
  );
}

export function ScaleCard({ onPicked }: Props) {
  const styles = useStyles();
  const neckScale = useSetup((setup) => setup.neckScale);
  const labels = useNoteLabels();
  const facts = describeScale(neckScale);
  return (
    <View style={styles.sections}>
      <View style={styles.section}>
        <Notes onPicked={onPicked} />
        <View>
          {facts && <AppText variant="strong">{facts}</AppText>}
          <AppText variant="small" color="muted">
            {describeFormula(neckScale.scale, labels)}
          </AppText>
        </View>
      </View>
      <Related title="Same notes" scales={sameNotes(neckScale)} onPicked={onPicked} />
      <Related title="One note away" scales={oneNoteAway(neckScale)} onPicked={onPicked} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  sections: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.md },
  section: { flexGrow: 1, flexShrink: 1, flexBasis: 7.7 * MIN_TOUCH, gap: SPACE.sm },
  chips: { gap: SPACE.xs },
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
  link: {
    justifyContent: 'center',
    paddingHorizontal: SPACE.md,
    borderRadius: CORNER.round,
    borderWidth: 1,
    borderColor: colors.line,
  },
}));
