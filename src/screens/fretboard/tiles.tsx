/** The header's tiles. Each watches only its own value. */
import { StyleSheet } from 'react-native';

import { FILL } from '@/components/ui/Line';
import { useGo } from '@/hooks/useGo';
import { positionName } from '@/lib/positions/systems';
import { LABEL_MODE_NAMES } from '@/lib/theory/labels';
import { engrave } from '@/lib/theory/notes';
import { useSettings } from '@/stores/settingsStore';
import { useSetup } from '@/stores/setupStore';
import { GAP, TOUCH } from '@/theme/measures';

import { openOverlay } from './overlay';
import { PickerTile } from './PickerTile';

export function KeyTile() {
  const value = useSettings(({ keyName }) => engrave(keyName));
  return <PickerTile label="Key" value={value} style={styles.key} onPress={() => openOverlay('Key')} />;
}

export function ScaleTile() {
  const go = useGo();
  const value = useSetup(({ study }) => study.scale.name);
  return <PickerTile label="Scale" value={value} style={FILL} onPress={() => go.navigate('ScalePicker')} />;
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

const styles = StyleSheet.create({ key: { width: TOUCH + GAP.wide }, roomy: { minWidth: 2 * TOUCH } });
