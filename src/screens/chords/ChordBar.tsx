/** Under the neck: the chosen chord's shape, and the buttons that move it, strum it and clear it. */
import { StyleSheet, View } from 'react-native';

import { StepButton } from '@/components/StepButton';
import { AppIconButton } from '@/components/ui/AppIconButton';
import { AppButton } from '@/components/ui/AppButton';
import { AppText } from '@/components/ui/AppText';
import { FILL, HStack } from '@/components/ui/HStack';
import { gripIn, type Grip } from '@/lib/grips/grips';
import { placesAhead, waysToGo, type Direction } from '@/lib/neck/steps';
import type { Position } from '@/lib/positions/position';
import type { Chord } from '@/lib/theory/chords';
import { strumChord } from '@/stores/playbackStore';
import { useSetup } from '@/stores/setupStore';
import { SPACE, TOOLBAR_HEIGHT } from '@/theme/sizes';

/** As a chord book writes it: x32010, or x x 10 12 13 12. */
const tabOf = ({ frets, fretMax }: Grip) => frets.map((fret) => fret ?? 'x').join(fretMax > 9 ? ' ' : '');

interface Props {
  chord?: Chord;
  grip?: Grip;
  position?: Position;
  onMove(place: Position): void;
  onClear(): void;
}

export function ChordBar({ chord, grip, position, onMove, onClear }: Props) {
  const { neckScale, places } = useSetup();
  const hand = position ?? grip;

  /** Neighbouring positions often share a shape, so this goes on to the next that has another. */
  function step(direction: Direction): void {
    const ahead = placesAhead(places, hand, direction);
    const hasAnother = (place: Position) => {
      const other = chord && gripIn(chord, neckScale.opens, place);
      return other && other.frets.join() !== grip?.frets.join();
    };
    onMove(ahead.find(hasAnother) ?? ahead[0]);
  }
  const arrow = (side: 'left' | 'right') => (
    <StepButton side={side} noun={chord ? 'shape' : 'position'} {...waysToGo(places, hand)} onStep={step} />
  );

  return (
    <HStack style={styles.bar}>
      {arrow('left')}
      {arrow('right')}
      <View aria-live="polite" style={[FILL, styles.text]}>
        {grip ? (
          <>
            <AppText variant="heading" singleLine>
              {grip.name}
            </AppText>
            <AppText
              variant={grip.frets.length > 6 ? 'tiny' : 'small'}
              color="muted"
              singleLine
              numberOfLines={2}
            >
              {tabOf(grip)}
            </AppText>
          </>
        ) : (
          <AppText variant="small" color={chord ? 'amber' : 'muted'} singleLine numberOfLines={3}>
            {chord
              ? `No shape ${position ? 'in this position' : 'in this tuning'}`
              : 'Tap a chord to see its shape'}
          </AppText>
        )}
      </View>
      {grip && <AppButton label="Strum" onPress={() => strumChord(grip.spots)} />}
      {chord && <AppIconButton icon="clear" label="Clear the chord" onPress={onClear} />}
    </HStack>
  );
}

const styles = StyleSheet.create({
  bar: { height: TOOLBAR_HEIGHT, gap: SPACE.xs, paddingHorizontal: SPACE.sm },
  text: { paddingLeft: SPACE.xs },
});
