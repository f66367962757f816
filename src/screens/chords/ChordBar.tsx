/** Under the neck: the chosen chord's shape, or on a bass its tones, and the buttons that move it, strum it and clear it. */
import { StyleSheet, View } from 'react-native';

import { StepButton } from '@/components/StepButton';
import { AppIconButton } from '@/components/ui/AppIconButton';
import { AppButton } from '@/components/ui/AppButton';
import { AppText } from '@/components/ui/AppText';
import { FILL, HStack } from '@/components/ui/HStack';
import { hasShapes, shapeIn, type Shape } from '@/lib/shapes/shapes';
import { placesAhead, waysToGo, type Direction } from '@/lib/neck/walk';
import type { Position } from '@/lib/positions/position';
import type { Chord } from '@/lib/theory/chords';
import { strumChord } from '@/stores/runs';
import { useSetup } from '@/stores/setupStore';
import { SPACE, TOOLBAR_HEIGHT } from '@/theme/sizes';

/** As a chord book writes it: x32010, or x x 10 12 13 12. */
const tabOf = ({ frets, fretMax }: Shape) => frets.map((fret) => fret ?? 'x').join(fretMax > 9 ? ' ' : '');

interface Props {
  chord?: Chord;
  shape?: Shape;
  position?: Position;
  onMove(place: Position): void;
  onClear(): void;
}

export function ChordBar({ chord, shape, position, onMove, onClear }: Props) {
  const { neckScale, places } = useSetup();
  const hand = position ?? shape;
  const isBass = !hasShapes(neckScale.opens);
  const shown = shape
    ? { name: shape.name, detail: tabOf(shape) }
    : isBass && chord && { name: chord.namesByBass[0], detail: chord.tones.join(' ') };

  /** Neighbouring positions often share a shape, so this goes on to the next that has another. */
  function step(direction: Direction): void {
    const ahead = placesAhead(places, hand, direction);
    const hasAnother = (place: Position) => {
      const other = chord && shapeIn(chord, neckScale.opens, place);
      return other && other.frets.join() !== shape?.frets.join();
    };
    onMove(ahead.find(hasAnother) ?? ahead[0]);
  }
  const arrow = (side: 'left' | 'right') => (
    <StepButton
      side={side}
      noun={chord && !isBass ? 'shape' : 'position'}
      {...waysToGo(places, hand)}
      onStep={step}
    />
  );

  return (
    <HStack style={styles.bar}>
      {arrow('left')}
      {arrow('right')}
      <View aria-live="polite" style={[FILL, styles.text]}>
        {shown ? (
          <>
            <AppText variant="heading" singleLine>
              {shown.name}
            </AppText>
            <AppText
              variant={neckScale.opens.length > 6 ? 'tiny' : 'small'}
              color="muted"
              singleLine
              numberOfLines={2}
            >
              {shown.detail}
            </AppText>
          </>
        ) : (
          <AppText variant="small" color={chord ? 'amber' : 'muted'} singleLine numberOfLines={3}>
            {chord
              ? `No shape ${position ? 'in this position' : 'in this tuning'}`
              : `Tap a chord to see its ${isBass ? 'arpeggio' : 'shape'}`}
          </AppText>
        )}
      </View>
      {shape && <AppButton label="Strum" quick onPress={() => strumChord(shape.spots)} />}
      {chord && <AppIconButton icon="clear" label="Clear the chord" onPress={onClear} />}
    </HStack>
  );
}

const styles = StyleSheet.create({
  bar: { height: TOOLBAR_HEIGHT, gap: SPACE.xs, paddingHorizontal: SPACE.sm },
  text: { paddingLeft: SPACE.xs },
});
