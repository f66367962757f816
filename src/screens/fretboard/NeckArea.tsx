/** The neck with the buttons that belong to it: the two arrows, and the switch for the tonic chord's shape. */
import { memo, useMemo } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { ScaleNeck } from '@/components/ScaleNeck';
import { StepButton } from '@/components/StepButton';
import { AppIcon } from '@/components/ui/AppIcon';
import { AppText } from '@/components/ui/AppText';
import { FILL, HStack } from '@/components/ui/HStack';
import { Tappable } from '@/components/ui/Tappable';
import { useSetting } from '@/hooks/useSetting';
import { shapeIn, type Shape } from '@/lib/shapes/shapes';
import { waysToGo } from '@/lib/neck/walk';
import { tonicChord } from '@/lib/theory/chords';
import { stepPosition, togglePosition, useSetup, useShownPosition } from '@/stores/setupStore';
import { themedStyles } from '@/theme/appTheme';
import { CORNER, MIN_TOUCH, SPACE } from '@/theme/sizes';

import { openPicker } from './pickers';
import { useLitNote } from './ScaleNotes';

/** The width of the columns beside the neck, and the height of the row under it. */
const ARROW = MIN_TOUCH + SPACE.md;

/** Outlined like the shape that it names. A shape belongs to a position, so the whole neck has none. */
const ChordSwitch = memo(function ChordSwitch({
  shape,
  disabled,
  style,
}: {
  shape?: Shape;
  disabled: boolean;
  style: StyleProp<ViewStyle>;
}) {
  const styles = useStyles();
  const { value: on, onChange } = useSetting('showChord');
  const text = !on ? 'Off' : disabled ? '–' : (shape?.name ?? 'No shape');
  return (
    <Tappable
      role="switch"
      aria-label={`Chord shape: ${text}`}
      aria-checked={on}
      disabled={disabled}
      style={[styles.small, shape && styles.outlined, style]}
      onPress={() => onChange(!on)}
    >
      <AppText variant="tiny" color="muted" singleLine>
        Chord
      </AppText>
      <AppText
        variant={text.length > 5 ? 'tiny' : 'strong'}
        singleLine
        numberOfLines={2}
        style={styles.centred}
      >
        {text}
      </AppText>
    </Tappable>
  );
});

interface Props {
  width: number;
  height: number;
  /** The arrows stand either side of the neck, rather than under it. */
  wide?: boolean;
  /** There is no other way to the scale's card. */
  withNotesButton?: boolean;
}

export function NeckArea({ width, height, wide, withNotesButton }: Props) {
  const styles = useStyles();
  const { neckScale, places } = useSetup();
  const position = useShownPosition();
  const showChord = useSetting('showChord').value;
  const shape = useMemo(() => {
    const chord = position && showChord ? tonicChord(neckScale) : undefined;
    return chord && shapeIn(chord, neckScale.opens, position!);
  }, [neckScale, position, showChord]);

  const arrow = (side: 'left' | 'right') => (
    <StepButton
      side={side}
      noun="position"
      {...waysToGo(places, position)}
      style={wide ? FILL : styles.underNeck}
      onStep={stepPosition}
    />
  );
  const chordSwitch = <ChordSwitch shape={shape} disabled={!position} style={!wide && styles.underNeck} />;
  const neck = (
    <ScaleNeck
      width={wide ? width - 2 * (ARROW + SPACE.sm) : width}
      height={wide ? height : height - ARROW - SPACE.sm}
      position={position}
      shape={shape}
      onPressBracket={togglePosition}
      litNote={useLitNote()}
    />
  );

  if (!wide) {
    return (
      <>
        {neck}
        <HStack style={styles.row}>
          {arrow('left')}
          {chordSwitch}
          {arrow('right')}
        </HStack>
      </>
    );
  }
  return (
    <View style={styles.beside}>
      <View style={styles.column}>
        {arrow('left')}
        {withNotesButton && (
          <Tappable aria-label="Scale notes" style={styles.small} onPress={() => openPicker('Notes')}>
            <AppIcon name="about" color="muted" />
            <AppText variant="tiny" color="muted" singleLine>
              Notes
            </AppText>
          </Tappable>
        )}
      </View>
      <View style={FILL}>{neck}</View>
      <View style={styles.column}>
        {arrow('right')}
        {chordSwitch}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  beside: { flexDirection: 'row', gap: SPACE.xs, paddingHorizontal: SPACE.xs },
  column: { width: ARROW, gap: SPACE.xs },
  row: { paddingHorizontal: SPACE.sm },
  underNeck: { flex: 1, height: ARROW },
  small: {
    minHeight: MIN_TOUCH + SPACE.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.control,
    borderWidth: 2,
    borderColor: colors.line,
    backgroundColor: colors.panel,
  },
  outlined: { borderColor: colors.text },
  centred: { textAlign: 'center' },
}));
