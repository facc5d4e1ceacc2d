import { execSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';

import { dependencies } from '../../package.json';

const config = JSON.parse(
  execSync('npx expo config --type introspect --json', {
    encoding: 'utf8',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  }),
);
const { android, ios } = config._internal.modResults;
const { manifest } = android.manifest;

/** Gradle merges these into the app's manifest, which introspection does not. */
function listLibraryPermissions() {
  return Object.keys(dependencies)
    .map((packageName) => `node_modules/${packageName}/android/src/main/AndroidManifest.xml`)
    .filter(existsSync)
    .flatMap((path) => [
      ...readFileSync(path, 'utf8').matchAll(/<uses-permission[^>]*android:name="([^"]+)"/g),
    ])
    .map(([, permission]) => permission);
}

test('Android declares only the permissions that the app uses', () => {
  const permissions = new Set(listLibraryPermissions());
  for (const { $: attributes } of manifest['uses-permission']) {
    if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
    else permissions.add(attributes['android:name']);
  }
  expect([...permissions].sort()).toEqual([
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.ACCESS_WIFI_STATE',
    // expo-screen-capture registers a callback at launch that requires it.
    'android.permission.DETECT_SCREEN_CAPTURE',
    'android.permission.INTERNET',
    'android.permission.USE_BIOMETRIC',
    'android.permission.USE_FINGERPRINT',
    'android.permission.VIBRATE',
    'android.permission.WRITE_EXTERNAL_STORAGE',
  ]);
});

test('Android does not copy the database to a system backup', () => {
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
});

test('iOS has usage descriptions only for Face ID and goal images', () => {
  const descriptions = Object.entries(ios.infoPlist).filter(([key]) =>
    key.endsWith('UsageDescription'),
  );
  expect(Object.fromEntries(descriptions)).toEqual({
    NSFaceIDUsageDescription: expect.stringContaining('unlock the app'),
    NSPhotoLibraryAddUsageDescription: expect.stringContaining('Vision Board'),
    NSPhotoLibraryUsageDescription: expect.stringContaining('your goals'),
  });
});

test('iOS refuses unencrypted connections', () => {
  expect(ios.infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: false });
});

test('iOS has no entitlement besides iCloud', () => {
  expect(Object.keys(ios.entitlements).filter((key) => !key.includes('icloud'))).toEqual([]);
});
