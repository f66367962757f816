import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { StringPitch } from '@/data/tunings';
import { pitchName } from '@/lib/theory/notes';

export const OPEN_STRINGS_WIDTH = 36;

/** The pitch of each open string, beside the nut and outside the part that scrolls. */
export const OpenStrings = memo(function OpenStrings({
  strings,
  rowHeight,
}: {
  strings: StringPitch[];
  rowHeight: number;
}) {
  return (
    <View testID="open-strings" style={styles.column}>
      {[...strings].reverse().map((pitch, i) => (
        <View key={i} style={[styles.row, { height: rowHeight }]}>
          <AppText variant="small" color="muted" allowFontScaling={false}>
            {pitchName(pitch)}
          </AppText>
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  column: { width: OPEN_STRINGS_WIDTH },
  row: { alignItems: 'center', justifyContent: 'center' },
});
