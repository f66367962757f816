import { chunk } from 'es-toolkit/array/chunk';
import { memo, useCallback, useEffect, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useLanding } from '@/hooks/useLanding';
import { dotFor } from '@/lib/neck/dots';
import type { Geometry } from '@/lib/neck/geometry';
import type { Spot } from '@/lib/positions/position';
import { formatNote, octaveOf } from '@/lib/theory/notes';
import { useColors } from '@/theme/appTheme';
import { CORNER } from '@/theme/sizes';

const NAME_SHOWN_MS = 1200;
/** Just long enough for a swipe along the neck to take the touch first. Browsers wait as long unasked. */
const PRESS_DELAY_MS = 50;

interface FretProps extends Spot {
  note: string;
  onTap(spot: Spot, pitch: string): void;
}

/** It has no size of its own, so it is not rendered again when the neck is enlarged. */
const Fret = memo(function Fret({ note, onTap, ...spot }: FretProps) {
  const pitch = `${formatNote(note)}${octaveOf(note, spot.midi)}`;
  return (
    <Pressable
      role="button"
      aria-label={`String ${spot.string}, fret ${spot.fret}, ${pitch}`}
      style={styles.cell}
      unstable_pressDelay={PRESS_DELAY_MS}
      {...useLanding(() => onTap(spot, pitch))}
    />
  );
});

interface Props {
  geometry: Geometry;
  noteNames: string[];
  onPress(spot: Spot): void;
}

/** Every fret as a button, which shows its name for a moment. */
export function Frets({ geometry, noteNames, onPress }: Props) {
  const colors = useColors();
  const [tapped, setTapped] = useState<{ spot: Spot; pitch: string }>();
  const onTap = useCallback(
    (spot: Spot, pitch: string) => {
      onPress(spot);
      setTapped({ spot, pitch });
    },
    [onPress],
  );
  useEffect(() => {
    if (!tapped) return;
    const timer = setTimeout(() => setTapped(undefined), NAME_SHOWN_MS);
    return () => clearTimeout(timer);
  }, [tapped]);

  return (
    <>
      {chunk(geometry.spots, geometry.frets + 1)
        .reverse()
        .map((spots, i) => (
          <View
            key={i}
            testID="string"
            style={{ height: geometry.rowHeight, flexDirection: geometry.mirrored ? 'row-reverse' : 'row' }}
          >
            {spots.map((spot) => (
              <Fret key={spot.fret} {...spot} note={noteNames[spot.midi % 12]} onTap={onTap} />
            ))}
          </View>
        ))}
      {tapped && (
        <View style={[styles.tag, geometry.cell(tapped.spot), { backgroundColor: colors.text }]}>
          <AppText
            variant="strong"
            color="page"
            numberOfLines={1}
            allowFontScaling={false}
            style={{
              fontSize: dotFor({ label: tapped.pitch, form: 'round', emphasis: 'bright' }, geometry).fontSize,
            }}
          >
            {tapped.pitch}
          </AppText>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1 },
  tag: {
    position: 'absolute',
    pointerEvents: 'none',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.control,
  },
});
