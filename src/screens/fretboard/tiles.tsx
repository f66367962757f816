/** The tiles that show a choice and open its picker. Each watches only its own value. */
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { AppIcon } from '@/components/ui/AppIcon';
import { AppText } from '@/components/ui/AppText';
import { FILL } from '@/components/ui/HStack';
import { Tappable } from '@/components/ui/Tappable';
import type { IconName } from '@/constants/icons';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { LABEL_MODE_NAMES } from '@/lib/theory/labels';
import { formatNote } from '@/lib/theory/notes';
import { useSettings } from '@/stores/settingsStore';
import { useSetup, useShownPosition } from '@/stores/setupStore';
import { themedStyles } from '@/theme/appTheme';
import { CORNER, MIN_TOUCH, SPACE } from '@/theme/sizes';

import { closePicker, openPicker } from './pickers';
import { useNoteLabels } from './ScaleNotes';
import { useTuningTitle } from './StatusLine';

/** `compact` leaves out the arrow, where a row is short of room. */
type Fit = { compact?: boolean };

interface Props extends Fit {
  label: string;
  /** Shown in place of the label. */
  caption?: string;
  value: string;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
}

function Tile({ label, caption, value, icon, compact, style, onPress }: Props) {
  const styles = useStyles();
  return (
    <Tappable
      aria-label={`${label}: ${value}`}
      style={[styles.tile, compact && styles.compact, style]}
      onPress={onPress}
    >
      <View style={styles.text}>
        <AppText variant="tiny" color="muted" singleLine>
          {caption ?? label}
        </AppText>
        <AppText variant="strong" singleLine>
          {value}
        </AppText>
      </View>
      {!compact && <AppIcon name={icon ?? 'unfold'} color={icon ? 'mint' : 'muted'} size={16} />}
    </Tappable>
  );
}

export function KeyTile({ compact }: Fit) {
  const value = useSettings(({ keyName }) => formatNote(keyName));
  const style = !compact && KEY_WIDTH;
  return <Tile label="Key" value={value} compact={compact} style={style} onPress={() => openPicker('Key')} />;
}

export function ScaleTile(fit: Fit) {
  const navigation = useAppNavigation();
  const value = useSetup(({ neckScale }) => neckScale.scale.name);
  const open = () => {
    closePicker();
    navigation.navigate('ScalePicker');
  };
  return <Tile {...fit} label="Scale" value={value} style={FILL} onPress={open} />;
}

/** The row of notes, where there is no room for the scale's card. It names the tuning too. */
export function NotesTile() {
  const [caption, value] = [useTuningTitle(), useNoteLabels().join(' ')];
  return (
    <Tile
      label="Scale notes"
      caption={caption}
      value={value}
      style={FILL}
      onPress={() => openPicker('Notes')}
    />
  );
}

export function LabelsTile(fit: Fit) {
  const value = useSettings(({ labelMode }) => LABEL_MODE_NAMES[labelMode]);
  return <Tile {...fit} label="Labels" value={value} onPress={() => openPicker('Labels')} />;
}

export function PositionTile({ fills, compact }: Fit & { fills?: boolean }) {
  const position = useShownPosition();
  const value = position ? `${position.name}${position.upper ? ' +12' : ''}` : 'All';
  return (
    <Tile
      label="Position"
      value={value}
      compact={compact}
      style={fills && FILL}
      onPress={() => openPicker('Position')}
    />
  );
}

export function TempoTile(fit: Fit) {
  const value = useSettings(({ playBpm }) => String(playBpm));
  const icon = useSettings(({ playRepeat }) => (playRepeat ? 'repeat' : undefined));
  return <Tile {...fit} label="Tempo" value={value} icon={icon} onPress={() => openPicker('Tempo')} />;
}

const KEY_WIDTH = { width: MIN_TOUCH + SPACE.lg };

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
  compact: { paddingLeft: SPACE.sm, paddingRight: SPACE.sm },
  text: { flexGrow: 1, flexShrink: 1 },
}));
