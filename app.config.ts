import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

const NAVY = '#0B1222';
const IDENTIFIER = 'app.guitarscaletrainer';

/** What Expo's template and the libraries would otherwise ask for. */
const UNWANTED_PERMISSIONS = [
  'SYSTEM_ALERT_WINDOW',
  'VIBRATE',
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  'MODIFY_AUDIO_SETTINGS',
  'ACCESS_NETWORK_STATE',
  'WAKE_LOCK',
  // A debug build loads its code from the developer's computer.
  ...(process.env.DEBUG_BUILD === '1' ? [] : ['INTERNET']),
];

/** Android mirrors an app on a right-to-left phone unless told not to. iOS follows the app's own language. */
const withLeftToRight: ConfigPlugin = (config) =>
  withAndroidManifest(config, (edited) => {
    AndroidConfig.Manifest.getMainApplicationOrThrow(edited.modResults).$['android:supportsRtl'] = 'false';
    return edited;
  });

const config: ExpoConfig = {
  name: 'Guitar Scale Trainer',
  slug: 'guitar-scale-trainer',
  version: '1.2.0',
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  updates: { enabled: false },
  ios: { bundleIdentifier: IDENTIFIER, supportsTablet: true, infoPlist: { CFBundleLocalizations: ['en'] } },
  android: {
    package: IDENTIFIER,
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/icon-foreground.png', backgroundColor: NAVY },
    blockedPermissions: UNWANTED_PERMISSIONS.map((name) => `android.permission.${name}`),
  },
  web: { favicon: './assets/favicon.png' },
  plugins: [
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    ['expo-splash-screen', { image: './assets/icon-foreground.png', imageWidth: 240, backgroundColor: NAVY }],
  ],
};

export default withLeftToRight(config);
