import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Words } from '@/components/ui/Words';
import type { Tuning } from '@/data/tunings';
import { pitchName } from '@/lib/theory/notes';

export const OPEN_STRINGS_WIDTH = 36;

/** The pitch of each open string, beside the nut and outside the part that scrolls. */
export const OpenStrings = memo(function OpenStrings({
  tuning,
  rowHeight,
}: {
  tuning: Tuning;
  rowHeight: number;
}) {
  return (
    <View testID="open-strings" style={styles.column}>
      {[...tuning.strings].reverse().map((pitch, i) => (
        <View key={i} style={[styles.row, { height: rowHeight }]}>
          <Words face="small" ink="inkSoft" allowFontScaling={false}>
            {pitchName(pitch)}
          </Words>
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  column: { width: OPEN_STRINGS_WIDTH },
  row: { alignItems: 'center', justifyContent: 'center' },
});
