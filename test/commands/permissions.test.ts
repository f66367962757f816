import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

import { dependencies } from '../../package.json';

function introspect(env = {}) {
  const args = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
  const { android, ios } = JSON.parse(
    execFileSync(process.execPath, args, {
      env: { ...process.env, EXPO_OFFLINE: '1', DEBUG_BUILD: '', ...env },
      encoding: 'utf8',
    }),
  )._internal.modResults;
  const { manifest } = android.manifest;
  const named = (removed) =>
    manifest['uses-permission']
      .filter(({ $ }) => ($['tools:node'] === 'remove') === removed)
      .map(({ $ }) => $['android:name']);
  return { application: manifest.application[0], asked: named(false), removed: named(true), ios };
}

/** What a library's own manifest would add when Android merges them. */
function askedBy(library) {
  try {
    return (
      readFileSync(`node_modules/${library}/android/src/main/AndroidManifest.xml`, 'utf8').match(
        /android\.permission\.\w+/g,
      ) ?? []
    );
  } catch {
    return [];
  }
}

const release = introspect();

test('a release asks for no permission, runs nothing in the background and is not backed up', () => {
  const { application, asked, removed, ios } = release;
  expect(asked).toEqual([]);
  const byLibraries = [...Object.keys(dependencies), 'expo-file-system', 'expo-modules-core'].flatMap(
    askedBy,
  );
  expect(byLibraries).toContain('android.permission.MODIFY_AUDIO_SETTINGS');
  expect(removed).toEqual(expect.arrayContaining(byLibraries));
  expect([application.$['android:allowBackup'], application.service]).toEqual(['false', undefined]);
  expect(Object.keys(ios.infoPlist).filter((key) => /UsageDescription|UIBackgroundModes/.test(key))).toEqual(
    [],
  );
  expect(ios.entitlements).toEqual({});
});

test('neither phone mirrors the app for a right-to-left language', () => {
  expect(release.application.$['android:supportsRtl']).toBe('false');
  expect(release.ios.infoPlist.CFBundleLocalizations).toEqual(['en']);
});

test('a debug build can opt in to the network', () => {
  expect(introspect({ DEBUG_BUILD: '1' }).asked).toEqual(['android.permission.INTERNET']);
});
