import { clamp } from 'es-toolkit/math/clamp';
import { useCallback, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { Bracket } from '@/lib/neck/brackets';
import type { Geometry } from '@/lib/neck/geometry';
import type { Position, Spot } from '@/lib/positions/position';
import { useColors } from '@/theme/appTheme';
import { CORNER, MIN_TOUCH } from '@/theme/sizes';

import { BracketButtons } from './Brackets';
import { Frets, pitchAt } from './Frets';
import { TouchSurface } from './TouchSurface';

const NAME_SHOWN_MS = 1200;

function NameTag({ geometry, spot, pitch }: { geometry: Geometry; spot: Spot; pitch: string }) {
  const width = Math.max(MIN_TOUCH, geometry.fretWidth);
  const left = clamp(geometry.x(spot.fret) - width / 2, 0, geometry.width - width);
  const fontSize = Math.max(13, Math.min(0.7 * geometry.dotSize, width / (0.65 * pitch.length)));
  return (
    <View style={[styles.tag, geometry.cell(spot), { left, width, backgroundColor: useColors().text }]}>
      <AppText variant="strong" color="page" numberOfLines={1} allowFontScaling={false} style={{ fontSize }}>
        {pitch}
      </AppText>
    </View>
  );
}

interface Props {
  geometry: Geometry;
  spots: Spot[];
  noteNames: string[];
  brackets: Bracket[];
  chosen?: Position;
  onPressFret(spot: Spot): void;
  onPressBracket(position: Position): void;
}

/** What can be pressed on the neck. A fret plays as the finger lands, and shows its name for a moment. */
export function Buttons({
  geometry,
  spots,
  noteNames,
  brackets,
  chosen,
  onPressFret,
  onPressBracket,
}: Props) {
  const [played, setPlayed] = useState<Spot>();
  const play = useCallback(
    (spot: Spot) => {
      onPressFret(spot);
      // A copy, so that playing it again shows its name afresh.
      setPlayed({ ...spot });
    },
    [onPressFret],
  );
  useEffect(() => {
    if (!played) return;
    const timer = setTimeout(() => setPlayed(undefined), NAME_SHOWN_MS);
    return () => clearTimeout(timer);
  }, [played]);

  function onLand(x: number, y: number): void {
    if (y < geometry.boardHeight) play(geometry.spotAt(x, y));
  }
  function onLift(x: number, y: number): void {
    const hit = brackets.find(
      ({ box }) => x >= box.left && x < box.left + box.width && y >= box.top && y < box.top + box.height,
    );
    if (hit) onPressBracket(hit.position);
  }
  return (
    <TouchSurface onLand={onLand} onLift={onLift}>
      <Frets geometry={geometry} spots={spots} noteNames={noteNames} onPlay={play} />
      <BracketButtons brackets={brackets} chosen={chosen} onPress={onPressBracket} />
      {played && (
        <NameTag
          geometry={geometry}
          spot={played}
          pitch={pitchAt(noteNames[played.midi % 12], played.midi)}
        />
      )}
    </TouchSurface>
  );
}

const styles = StyleSheet.create({
  tag: {
    position: 'absolute',
    pointerEvents: 'none',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.control,
  },
});
