import { View } from 'react-native';

import { BeatGlow } from '@/components/BeatGlow';
import { Line } from '@/components/ui/Line';
import { Touch } from '@/components/ui/Touch';
import { Words } from '@/components/ui/Words';
import { countTo } from '@/lib/numbers';
import { levelAfter, levelsOf, withLevel, type BeatLevel } from '@/lib/rhythm/beatLevels';
import { changeSettings, useSettings } from '@/stores/settingsStore';
import { inkedStyles } from '@/theme/look';
import { CORNER, GAP } from '@/theme/measures';

const MOST_IN_A_ROW = 6;

function Light({ beat, level }: { beat: number; level: BeatLevel }) {
  const styles = useStyles();
  const cycle = () => changeSettings(withLevel(useSettings.getState(), beat, levelAfter(level)));
  return (
    <Touch aria-label={`Beat ${beat + 1}, ${level}`} style={[styles.light, styles[level]]} onPress={cycle}>
      <BeatGlow beat={beat} style={[styles.glow, styles[`${level}Glow`]]} />
      <View style={styles.number}>
        <Words face="strong" ink={level === 'silent' ? 'inkSoft' : 'ink'} snug>
          {level === 'accent' ? `>${beat + 1}` : beat + 1}
        </Words>
      </View>
    </Touch>
  );
}

/** A light for each beat. A tap cycles it through accent (marked > as in notation), normal and silent. */
export function BeatLights({ height }: { height: number }) {
  const styles = useStyles();
  const accent = useSettings((settings) => settings.accent);
  const beatLevels = useSettings((settings) => settings.beatLevels);
  const beats = useSettings((settings) => settings.beatsPerBar);
  const levels = levelsOf({ accent, beatLevels }, beats);
  const rows = Math.ceil(beats / MOST_IN_A_ROW);
  const perRow = Math.ceil(beats / rows);
  return (
    <View style={[styles.rows, { height }]}>
      {countTo(rows).map((row) => (
        <Line key={row} style={styles.row}>
          {countTo(perRow)
            .map((place) => row * perRow + place)
            .map((beat) =>
              beat < beats ? (
                <Light key={beat} beat={beat} level={levels[beat]} />
              ) : (
                <View key={beat} style={styles.vacant} />
              ),
            )}
        </Line>
      ))}
    </View>
  );
}

const useStyles = inkedStyles((inks) => ({
  rows: { gap: GAP.hair },
  row: { flex: 1, alignItems: 'stretch', gap: GAP.hair },
  light: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.panel,
    borderWidth: 2,
  },
  vacant: { flex: 1, padding: 2 },
  accent: { borderColor: inks.mint, backgroundColor: inks.raised },
  normal: { borderColor: inks.raised, backgroundColor: inks.raised },
  silent: { borderColor: inks.outline, borderStyle: 'dashed' },
  glow: { borderRadius: CORNER.panel - 2 },
  accentGlow: { backgroundColor: inks.mint },
  normalGlow: { backgroundColor: inks.action },
  silentGlow: { backgroundColor: inks.outline },
  number: {
    paddingHorizontal: GAP.hair + 2,
    paddingVertical: 2,
    borderRadius: CORNER.round,
    backgroundColor: inks.raised,
  },
}));
