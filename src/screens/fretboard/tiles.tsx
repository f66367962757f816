/** The header's tiles. Each watches only its own value. */
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { AppIcon } from '@/components/ui/AppIcon';
import { AppText } from '@/components/ui/AppText';
import { FILL } from '@/components/ui/HStack';
import { Tappable } from '@/components/ui/Tappable';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { LABEL_MODE_NAMES } from '@/lib/theory/labels';
import { formatNote } from '@/lib/theory/notes';
import { useSettings } from '@/stores/settingsStore';
import { useSetup } from '@/stores/setupStore';
import { themedStyles } from '@/theme/appTheme';
import { CORNER, MIN_TOUCH, SPACE } from '@/theme/sizes';

import { openPicker } from './pickers';

const KEY_WIDTH = { width: MIN_TOUCH + SPACE.xl };
const LEAST_WIDTH = { minWidth: 2 * MIN_TOUCH };

interface Props {
  label: string;
  value: string;
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
}

/** Shows a choice, and opens its picker. */
function Tile({ label, value, style, onPress }: Props) {
  const styles = useStyles();
  return (
    <Tappable aria-label={`${label}: ${value}`} style={[styles.tile, style]} onPress={onPress}>
      <View style={styles.words}>
        <AppText variant="tiny" color="muted" singleLine>
          {label}
        </AppText>
        <AppText variant="strong" singleLine>
          {value}
        </AppText>
      </View>
      <AppIcon name="unfold" color="muted" size={16} />
    </Tappable>
  );
}

export function KeyTile() {
  const value = useSettings(({ keyName }) => formatNote(keyName));
  return <Tile label="Key" value={value} style={KEY_WIDTH} onPress={() => openPicker('Key')} />;
}

export function ScaleTile() {
  const navigation = useAppNavigation();
  const value = useSetup(({ neckScale }) => neckScale.scale.name);
  return <Tile label="Scale" value={value} style={FILL} onPress={() => navigation.navigate('ScalePicker')} />;
}

export function LabelsTile() {
  const value = useSettings(({ labelMode }) => LABEL_MODE_NAMES[labelMode]);
  return <Tile label="Labels" value={value} style={LEAST_WIDTH} onPress={() => openPicker('Labels')} />;
}

export function PositionTile({ fills }: { fills?: boolean }) {
  const value = useSetup(({ position }) => (position ? position.name : 'All'));
  return (
    <Tile
      label="Position"
      value={value}
      style={fills ? FILL : LEAST_WIDTH}
      onPress={() => openPicker('Position')}
    />
  );
}

export function TempoTile() {
  const value = useSettings(({ playBpm }) => String(playBpm));
  return <Tile label="Tempo" value={value} onPress={() => openPicker('Tempo')} />;
}

const useStyles = themedStyles((colors) => ({
  tile: {
    height: MIN_TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingLeft: SPACE.md,
    paddingRight: SPACE.xs,
    borderRadius: CORNER.control,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.panel,
  },
  words: { flexGrow: 1, flexShrink: 1 },
}));
