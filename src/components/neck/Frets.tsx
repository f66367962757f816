import { memo, useCallback, useDeferredValue, useEffect, useMemo, useState } from 'react';
import { View } from 'react-native';
import { useShallow } from 'zustand/shallow';

import { AppText } from '@/components/ui/AppText';
import type { Geometry } from '@/lib/neck/geometry';
import type { Spot } from '@/lib/positions/position';
import { formatNote, octaveOf } from '@/lib/theory/notes';
import { pitchClassNames } from '@/lib/theory/spelling';
import { useSetup } from '@/stores/setupStore';
import { tapNote } from '@/stores/playerStore';
import { themedStyles } from '@/theme/appTheme';
import { CORNER } from '@/theme/sizes';

import { Target } from './Target';

const NAME_SHOWN_MS = 900;

interface Tapped extends Spot {
  pitch: string;
}

const cellBox = ({ across, rowHeight }: Geometry, { string, fret }: Spot) => ({
  ...across(fret, fret),
  top: (string - 1) * rowHeight,
  height: rowHeight,
});

interface FretProps {
  geometry: Geometry;
  spot: Spot;
  note: string;
  onTap: (tapped: Tapped) => void;
}

const Fret = memo(function Fret({ geometry, spot, note, onTap }: FretProps) {
  const pitch = `${formatNote(note)}${octaveOf(note, spot.midi)}`;
  return (
    <Target
      label={`String ${spot.string}, fret ${spot.fret}, ${pitch}`}
      box={cellBox(geometry, spot)}
      onPress={() => onTap({ ...spot, pitch })}
    />
  );
});

/** Every fret as a button that sounds its note and shows its name for a moment. */
export const Frets = memo(function Frets({ geometry }: { geometry: Geometry }) {
  // The buttons cannot be seen, so they are built and renamed just after the picture is drawn.
  const names = useDeferredValue<string[] | null>(
    useSetup(useShallow(({ neckScale }) => pitchClassNames(neckScale))),
    null,
  );
  const styles = useStyles();
  const [tapped, setTapped] = useState<Tapped>();
  const onTap = useCallback((spot: Tapped) => {
    tapNote(spot.midi);
    setTapped(spot);
  }, []);
  useEffect(() => {
    if (!tapped) return;
    const timer = setTimeout(() => setTapped(undefined), NAME_SHOWN_MS);
    return () => clearTimeout(timer);
  }, [tapped]);

  const frets = useMemo(
    () =>
      names &&
      geometry.spots.map((spot) => (
        <Fret
          key={`${spot.string} ${spot.fret}`}
          geometry={geometry}
          spot={spot}
          note={names[spot.midi % 12]}
          onTap={onTap}
        />
      )),
    [geometry, names, onTap],
  );

  return (
    <>
      {frets}
      {tapped && (
        <View style={[styles.tag, cellBox(geometry, tapped)]}>
          <AppText variant="small" color="page" numberOfLines={1} allowFontScaling={false}>
            {tapped.pitch}
          </AppText>
        </View>
      )}
    </>
  );
});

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
