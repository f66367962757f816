import { range } from 'es-toolkit/math/range';
import { View } from 'react-native';

import { BeatGlow } from '@/components/BeatGlow';
import { HStack } from '@/components/ui/HStack';
import { Tappable } from '@/components/ui/Tappable';
import { AppText } from '@/components/ui/AppText';
import { levelAfter, levelsOf, withLevel, type BeatLevel } from '@/lib/rhythm/beatLevels';
import { changeSettings, useSettings } from '@/stores/settingsStore';
import { themedStyles } from '@/theme/appTheme';
import { CORNER, SPACE } from '@/theme/sizes';

const MOST_IN_A_ROW = 6;

function Light({ beat, level }: { beat: number; level: BeatLevel }) {
  const styles = useStyles();
  const cycle = () => changeSettings(withLevel(useSettings.getState(), beat, levelAfter(level)));
  return (
    <Tappable aria-label={`Beat ${beat + 1}, ${level}`} style={[styles.light, styles[level]]} onPress={cycle}>
      <BeatGlow beat={beat} style={[styles.glow, styles[`${level}Glow`]]} />
      <View style={styles.number}>
        <AppText variant="strong" color={level === 'silent' ? 'muted' : 'text'} singleLine>
          {level === 'accent' ? `>${beat + 1}` : beat + 1}
        </AppText>
      </View>
    </Tappable>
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
      {range(rows).map((row) => (
        <HStack key={row} style={styles.row}>
          {range(perRow)
            .map((place) => row * perRow + place)
            .map((beat) =>
              beat < beats ? (
                <Light key={beat} beat={beat} level={levels[beat]} />
              ) : (
                <View key={beat} style={styles.vacant} />
              ),
            )}
        </HStack>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  rows: { gap: SPACE.xs },
  row: { flex: 1, alignItems: 'stretch', gap: SPACE.xs },
  light: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.panel,
    borderWidth: 2,
  },
  vacant: { flex: 1, padding: 2 },
  accent: { borderColor: colors.mint, backgroundColor: colors.raised },
  normal: { borderColor: colors.raised, backgroundColor: colors.raised },
  silent: { borderColor: colors.outline, borderStyle: 'dashed' },
  glow: { borderRadius: CORNER.panel - 2 },
  accentGlow: { backgroundColor: colors.mint },
  normalGlow: { backgroundColor: colors.action },
  silentGlow: { backgroundColor: colors.outline },
  number: {
    paddingHorizontal: SPACE.xs + 2,
    paddingVertical: 2,
    borderRadius: CORNER.round,
    backgroundColor: colors.raised,
  },
}));
