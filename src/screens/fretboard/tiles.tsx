/** The header's tiles. Each watches only its own value. */
import { StyleSheet } from 'react-native';

import { FILL } from '@/components/ui/HStack';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { positionName } from '@/lib/positions/systems';
import { LABEL_MODE_NAMES } from '@/lib/theory/labels';
import { formatNote } from '@/lib/theory/notes';
import { useSettings } from '@/stores/settingsStore';
import { useSetup } from '@/stores/setupStore';
import { SPACE, MIN_TOUCH } from '@/theme/sizes';

import { openOverlay } from './overlay';
import { PickerTile } from './PickerTile';

export function KeyTile() {
  const value = useSettings(({ keyName }) => formatNote(keyName));
  return <PickerTile label="Key" value={value} style={styles.key} onPress={() => openOverlay('Key')} />;
}

export function ScaleTile() {
  const navigation = useAppNavigation();
  const value = useSetup(({ neckScale }) => neckScale.scale.name);
  return (
    <PickerTile label="Scale" value={value} style={FILL} onPress={() => navigation.navigate('ScalePicker')} />
  );
}

export function LabelsTile() {
  const value = useSettings(({ labelMode }) => LABEL_MODE_NAMES[labelMode]);
  return (
    <PickerTile label="Labels" value={value} style={styles.roomy} onPress={() => openOverlay('Labels')} />
  );
}

export function PositionTile({ fills }: { fills?: boolean }) {
  const value = useSetup(({ position }) => (position ? positionName(position) : 'All'));
  return (
    <PickerTile
      label="Position"
      value={value}
      style={fills ? FILL : styles.roomy}
      onPress={() => openOverlay('Position')}
    />
  );
}

export function TempoTile() {
  const value = useSettings(({ playBpm }) => String(playBpm));
  return <PickerTile label="Tempo" value={value} onPress={() => openOverlay('Tempo')} />;
}

const styles = StyleSheet.create({
  key: { width: MIN_TOUCH + SPACE.xl },
  roomy: { minWidth: 2 * MIN_TOUCH },
});
