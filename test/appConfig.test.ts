import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { test } from 'node:test';
import { promisify } from 'node:util';
import { APP_REDIRECT_URI } from '@quoin/contract/accounts';
import sharp from 'sharp';
import { fromRoot } from '../dev/paths';
import { PALETTES } from '../src/theme/palettes';

function expo(args: string[], serverUrl: string) {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_DOTENV: '1' };
  return promisify(execFile)(process.execPath, [fromRoot('node_modules/.bin/expo'), ...args], {
    cwd: fromRoot(),
    env: { ...env, NODE_ENV: undefined, EXPO_PUBLIC_SERVER_URL: serverUrl },
  });
}

// The config as a development build sees it, with the native files that its plugins would write.
const { stdout } = await expo(
  ['config', '--type', 'introspect', '--json'],
  'http://localhost:4100',
);
const config = JSON.parse(stdout);
const { android, ios } = config._internal.modResults;
const { manifest } = android.manifest;

test('the app has store identifiers and answers the sign-in link', () => {
  assert.match(config.ios.bundleIdentifier, /^\w+(\.\w+){2,}$/);
  assert.equal(config.android.package, config.ios.bundleIdentifier);
  assert.equal(new URL(APP_REDIRECT_URI).protocol, `${config.scheme}:`);
});

test('iOS asks for the camera, photos and Face ID in Quoin’s own words, and for nothing else', () => {
  const reasons = Object.entries(ios.infoPlist).filter(([key]) => key.endsWith('UsageDescription'));
  assert.deepEqual(reasons.map(([key]) => key).sort(), [
    'NSCameraUsageDescription',
    'NSFaceIDUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
  for (const [, reason] of reasons) assert.match(reason, /^Quoin /);
  assert.equal(ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads, false);
});

test('Android drops the permissions that Quoin has no use for, and backs nothing up', () => {
  const named = (isRemoved: boolean) =>
    manifest['uses-permission']
      .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
      .sort();
  assert.deepEqual(named(true), ['RECORD_AUDIO', 'SYSTEM_ALERT_WINDOW']);
  assert.deepEqual(named(false), [
    'INTERNET',
    'READ_EXTERNAL_STORAGE',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
  assert.equal(manifest.application[0].$['android:allowBackup'], 'false');
  assert.equal(manifest.application[0].$['android:usesCleartextTraffic'], undefined);
});

test('Android’s key-value store may grow to 256 MB', () => {
  const size = android.gradleProperties.find(({ key }) => key === 'AsyncStorage_db_size_in_MB');
  assert.equal(size?.value, '256');
});

test('the privacy manifest links contact details, content and identifiers to the user', () => {
  const { NSPrivacyTracking, NSPrivacyCollectedDataTypes: types } = config.ios.privacyManifests;
  const linked = types
    .filter(
      (type) => type.NSPrivacyCollectedDataTypeLinked && !type.NSPrivacyCollectedDataTypeTracking,
    )
    .map((type) => type.NSPrivacyCollectedDataType.replace('NSPrivacyCollectedDataType', ''));
  assert.deepEqual(linked, [
    'Name',
    'EmailAddress',
    'UserID',
    'PhotosorVideos',
    'OtherUserContent',
  ]);
  assert.equal(NSPrivacyTracking, false);
});

test('every picture exists, the store icon is opaque, and the splash matches the page', async () => {
  for (const [file] of stdout.matchAll(/\.\/assets\/[\w-]+\.png/g)) {
    assert.ok(existsSync(fromRoot(file)), file);
  }
  const { width, height, hasAlpha } = await sharp(fromRoot(config.icon)).metadata();
  assert.deepEqual([width, height, hasAlpha], [1024, 1024, false]);

  const [, splash] = config.plugins.find(([name]) => name === 'expo-splash-screen');
  assert.equal(splash.backgroundColor, PALETTES.light.page);
  assert.equal(splash.dark.backgroundColor, PALETTES.dark.page);
});

test('a release with no server address, or a plain-http one, fails and says why', async () => {
  const release = ['export', '--platform', 'android', '--output-dir', '.cache/refused'];
  await Promise.all([
    assert.rejects(expo(release, ''), /needs EXPO_PUBLIC_SERVER_URL.*It is not set/),
    assert.rejects(expo(release, 'http://localhost:4100'), /https address.*It is "http:/),
  ]);
});
