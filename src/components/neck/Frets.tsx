import { memo, useCallback, useEffect, useRef, useState } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { dotFor } from '@/lib/neck/dots';
import type { Geometry } from '@/lib/neck/geometry';
import type { Spot } from '@/lib/positions/position';
import { formatNote, octaveOf } from '@/lib/theory/notes';
import { themedStyles } from '@/theme/appTheme';
import { CORNER } from '@/theme/sizes';

const NAME_SHOWN_MS = 1200;
/** Just long enough for a swipe along the neck to take the touch first. Browsers wait as long unasked. */
const PRESS_DELAY_MS = 50;

interface FretProps {
  geometry: Geometry;
  spot: Spot;
  note: string;
  onTap(spot: Spot, pitch: string): void;
}

/** It sounds when the finger lands. A screen reader's press has no landing, so it counts as it comes. */
const Fret = memo(function Fret({ geometry, spot, note, onTap }: FretProps) {
  const pitch = `${formatNote(note)}${octaveOf(note, spot.midi)}`;
  const landed = useRef(false);
  return (
    <Pressable
      role="button"
      aria-label={`String ${spot.string}, fret ${spot.fret}, ${pitch}`}
      style={{ position: 'absolute', ...geometry.cell(spot) }}
      unstable_pressDelay={PRESS_DELAY_MS}
      onPressIn={() => {
        landed.current = true;
        onTap(spot, pitch);
      }}
      onPress={() => {
        if (!landed.current) onTap(spot, pitch);
        landed.current = false;
      }}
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
  const styles = useStyles();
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
      {geometry.spots.map((spot, i) => (
        <Fret key={i} geometry={geometry} spot={spot} note={noteNames[spot.midi % 12]} onTap={onTap} />
      ))}
      {tapped && (
        <View style={[styles.tag, geometry.cell(tapped.spot)]}>
          <AppText
            variant="strong"
            color="page"
            numberOfLines={1}
            allowFontScaling={false}
            style={{
              fontSize: dotFor({ label: tapped.pitch, shape: 'round', emphasis: 'bright' }, geometry)
                .fontSize,
            }}
          >
            {tapped.pitch}
          </AppText>
        </View>
      )}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  tag: {
    position: 'absolute',
    pointerEvents: 'none',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.control,
    backgroundColor: colors.text,
  },
}));
