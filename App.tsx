import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { CrashGuard } from '@/components/CrashGuard';
import { useSoundOffAnnouncement } from '@/components/SoundOffHint';
import { Toast } from '@/components/Toast';
import { loadIconFont } from '@/components/ui/AppIcon';
import { TapGuard } from '@/components/ui/TapGuard';
import { AppStack } from '@/navigation/AppStack';
import { makeSubscriptions, syncStorage } from '@/stores/lifecycle';
import { SystemTheme, useColors } from '@/theme/appTheme';

/** Waits for what is stored, so that the neck opens as it was left. */
function Startup() {
  const [ready, setReady] = useState(false);
  useEffect(() => {
    const unsubscribe = makeSubscriptions();
    void loadIconFont();
    void syncStorage().then(() => setReady(true));
    return unsubscribe;
  }, []);
  useSoundOffAnnouncement();
  return (
    // On a right-to-left phone the controls would mirror, and the picture of the neck would not.
    <View style={{ flex: 1, direction: 'ltr', backgroundColor: useColors().page }}>
      <StatusBar style="auto" />
      <TapGuard>
        <CrashGuard>{ready && <AppStack />}</CrashGuard>
        <Toast />
      </TapGuard>
    </View>
  );
}

export default function App() {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <SystemTheme>
        <Startup />
      </SystemTheme>
    </SafeAreaProvider>
  );
}
