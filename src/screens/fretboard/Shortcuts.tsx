/** The ways from the fretboard to everything else. */
import { StyleSheet } from 'react-native';

import { AppIcon } from '@/components/ui/AppIcon';
import { Tappable } from '@/components/ui/Tappable';
import { AppText } from '@/components/ui/AppText';
import type { IconName } from '@/constants/icons';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { SPACE } from '@/theme/sizes';

import { closePicker, openPicker } from './pickerStore';

const PRACTICE = ['Chords', 'Drills', 'Metronome', 'Dice'] as const;
const SETUP = ['Instrument', 'Presets', 'Settings'] as const;

export function Shortcuts({ group, spread }: { group: 'practice' | 'setup'; spread?: boolean }) {
  const navigation = useAppNavigation();
  return (group === 'practice' ? PRACTICE : SETUP).map((name) => (
    <Tappable
      key={name}
      aria-label={name}
      style={[styles.shortcut, spread && styles.spread]}
      onPress={() => {
        if (name === 'Dice') return openPicker(name);
        closePicker();
        navigation.navigate(name);
      }}
    >
      <AppIcon name={name.toLowerCase() as IconName} color={group === 'practice' ? 'action' : 'muted'} />
      <AppText variant="tiny" color={group === 'practice' ? 'text' : 'muted'} singleLine>
        {name}
      </AppText>
    </Tappable>
  ));
}

const styles = StyleSheet.create({
  shortcut: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: SPACE.xs / 2 },
  spread: { flexGrow: 1 },
});
