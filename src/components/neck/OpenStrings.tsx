import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppIcon } from '@/components/ui/AppIcon';
import { AppText } from '@/components/ui/AppText';
import type { StringPitch } from '@/data/tunings';
import { pitchName } from '@/lib/theory/notes';

const PITCH_WIDTH = 32;
const CROSS_WIDTH = 18;

interface Props {
  /** Lowest string first. */
  strings: StringPitch[];
  /** For a chord's shape: its fret on each string, or null where the string is not played. */
  held?: (number | null)[];
  rowHeight: number;
}

export const openStringsWidth = (held?: Props['held']) => PITCH_WIDTH + (held ? CROSS_WIDTH : 0);

/** The pitch of each open string, beside the nut and outside the part that scrolls. */
export const OpenStrings = memo(function OpenStrings({ strings, held, rowHeight }: Props) {
  const rows = strings.map((pitch, i) => (
    <View key={i} style={[styles.row, { height: rowHeight }]}>
      <AppText variant="small" color="muted" allowFontScaling={false} style={styles.pitch}>
        {pitchName(pitch)}
      </AppText>
      {held?.[i] === null && (
        <View accessible role="img" aria-label={`String ${strings.length - i} is not played`}>
          <AppIcon name="unplayed" color="red" size={CROSS_WIDTH} />
        </View>
      )}
    </View>
  ));
  return (
    <View testID="open-strings" style={{ width: openStringsWidth(held) }}>
      {rows.reverse()}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  pitch: { width: PITCH_WIDTH, textAlign: 'center' },
});
