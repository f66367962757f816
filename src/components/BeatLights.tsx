import { range } from 'es-toolkit/math/range';
import { View } from 'react-native';
import { useShallow } from 'zustand/shallow';

import { AppText } from '@/components/ui/AppText';
import { HStack } from '@/components/ui/HStack';
import { Tappable } from '@/components/ui/Tappable';
import { levelsOf, type BeatLevel } from '@/lib/rhythm/beatLevels';
import { useSettings } from '@/stores/settingsStore';
import { themedStyles } from '@/theme/appTheme';
import { CORNER, MIN_TOUCH, SPACE } from '@/theme/sizes';

import { BeatGlow } from './BeatGlow';

const MOST_IN_A_ROW = 6;

/** Two rows that a finger can hit. */
export const LEAST_LIGHTS_HEIGHT = 2 * MIN_TOUCH + SPACE.xs;

type OnPress = (beat: number, level: BeatLevel) => void;

interface LightProps {
  beat: number;
  level: BeatLevel;
  large: boolean;
  onPress?: OnPress;
}

function Light({ beat, level, large, onPress }: LightProps) {
  const styles = useStyles();
  const light = {
    'aria-label': `Beat ${beat + 1}, ${level}`,
    style: [styles.light, styles[level]],
    children: (
      <>
        <BeatGlow beat={beat} style={[styles.glow, styles[`${level}Glow`]]} />
        <View style={styles.number}>
          <AppText
            variant={large ? 'title' : 'strong'}
            color={level === 'silent' ? 'muted' : 'text'}
            singleLine
          >
            {level === 'accent' ? `>${beat + 1}` : beat + 1}
          </AppText>
        </View>
      </>
    ),
  };
  return onPress ? (
    <Tappable {...light} onPress={() => onPress(beat, level)} />
  ) : (
    <View accessible role="img" {...light} />
  );
}

/** A light for each beat of the metronome's bar. An accent is marked > as in notation. */
export function BeatLights({ height, onPress }: { height: number; onPress?: OnPress }) {
  const styles = useStyles();
  const levels = useSettings(useShallow((settings) => levelsOf(settings, settings.beatsPerBar)));
  const beats = levels.length;
  const rows = Math.ceil(beats / MOST_IN_A_ROW);
  const perRow = Math.ceil(beats / rows);
  return (
    <View style={[styles.rows, { height }]}>
      {range(rows).map((row) => (
        <HStack key={row} style={styles.row}>
          {range(perRow)
            .map((column) => row * perRow + column)
            .map((beat) =>
              beat < beats ? (
                <Light key={beat} beat={beat} level={levels[beat]} large={rows === 1} onPress={onPress} />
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
