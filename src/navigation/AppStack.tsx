import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';

import type { Routes } from '@/constants/routes';
import { ChordsScreen } from '@/screens/chords/ChordsScreen';
import { DrillsScreen } from '@/screens/drills/DrillsScreen';
import { FretboardScreen } from '@/screens/fretboard/FretboardScreen';
import { InstrumentScreen } from '@/screens/instrument/InstrumentScreen';
import { TuningFormScreen } from '@/screens/instrument/TuningFormScreen';
import { MetronomeScreen } from '@/screens/metronome/MetronomeScreen';
import { PresetsScreen } from '@/screens/presets/PresetsScreen';
import { ScalePickerScreen } from '@/screens/scales/ScalePickerScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { guardLastTouch } from '@/stores/tapGuardStore';
import { navigatorTheme, useColors } from '@/theme/appTheme';

const { Navigator, Screen } = createNativeStackNavigator<Routes>();

const KEEP_TAB_TITLE = { enabled: false };

export function AppStack() {
  const animation = useReducedMotion() ? 'none' : 'default';
  return (
    <NavigationContainer
      theme={navigatorTheme(useColors())}
      documentTitle={KEEP_TAB_TITLE}
      onStateChange={guardLastTouch}
    >
      {/* Pages draw their own one-row head, which leaves a phone on its side more room. */}
      {/* iOS's swipe back from anywhere would fight the sliders and the neck, so it starts at the edge only. */}
      <Navigator screenOptions={{ headerShown: false, fullScreenGestureEnabled: false, animation }}>
        <Screen name="Fretboard" getComponent={() => FretboardScreen} />
        <Screen name="ScalePicker" getComponent={() => ScalePickerScreen} />
        <Screen name="Chords" getComponent={() => ChordsScreen} />
        <Screen name="Drills" getComponent={() => DrillsScreen} />
        <Screen name="Metronome" getComponent={() => MetronomeScreen} />
        <Screen name="Instrument" getComponent={() => InstrumentScreen} />
        <Screen name="TuningForm" getComponent={() => TuningFormScreen} />
        <Screen name="Presets" getComponent={() => PresetsScreen} />
        <Screen name="Settings" getComponent={() => SettingsScreen} />
      </Navigator>
    </NavigationContainer>
  );
}
