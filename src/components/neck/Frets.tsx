import { chunk } from 'es-toolkit/array/chunk';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Geometry } from '@/lib/neck/geometry';
import type { Spot } from '@/lib/positions/position';
import { formatNote, octaveOf } from '@/lib/theory/notes';

import { SpokenButton } from './SpokenButton';

type PlayFret = (spot: Spot) => void;

export const pitchAt = (note: string, midi: number) => `${formatNote(note)}${octaveOf(note, midi)}`;

/** It has no size of its own, so it is not rendered again when the neck is enlarged. */
const Fret = memo(function Fret({ note, onPlay, ...spot }: Spot & { note: string; onPlay: PlayFret }) {
  return (
    <SpokenButton
      label={`String ${spot.string}, fret ${spot.fret}, ${pitchAt(note, spot.midi)}`}
      style={styles.cell}
      onPress={() => onPlay(spot)}
    />
  );
});

interface Props {
  geometry: Geometry;
  /** The same frets on each string, from string 1 down. */
  spots: Spot[];
  /** A name for each pitch class. */
  noteNames: string[];
  onPlay: PlayFret;
}

/** The frets as named buttons. */
export function Frets({ geometry: { opens, across, rowHeight, mirrored }, spots, noteNames, onPlay }: Props) {
  const { left, width } = across(spots[0].fret, spots[spots.length - 1].fret);
  const row = { left, width, height: rowHeight, flexDirection: mirrored ? 'row-reverse' : 'row' } as const;
  return chunk(spots, spots.length / opens.length).map((string, i) => (
    <View key={i} testID="string" style={row}>
      {string.map((spot) => (
        <Fret key={spot.fret} {...spot} note={noteNames[spot.midi % 12]} onPlay={onPlay} />
      ))}
    </View>
  ));
}

const styles = StyleSheet.create({ cell: { flex: 1 } });
