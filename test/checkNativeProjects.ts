import assert from 'node:assert/strict';
import { cp, mkdir, mkdtemp, readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { runExpo } from '../dev/expoCli';
import { fromRoot } from '../dev/paths';

// Writes the Xcode and Gradle projects as a build would, which takes neither tool, and reads them.
await mkdir(fromRoot('.cache'), { recursive: true });
const folder = await mkdtemp(fromRoot('.cache/native-'));
const read = (file: string) => readFile(join(folder, file), 'utf8');

try {
  for (const name of ['package.json', 'app.json', 'app.config.ts', 'assets']) {
    await cp(fromRoot(name), join(folder, name), { recursive: true });
  }
  await runExpo(folder, ['prebuild', '--no-install']);

  const plist = await read('ios/Quoin/Info.plist');
  assert.match(plist, /UISceneDelegateClassName<\/key>\s*<string>EXExpoAppSceneDelegate</);
  assert.match(plist, /CFBundleURLSchemes<\/key>\s*<array>\s*<string>quoin</);
  const delegate = await read('ios/Quoin/AppDelegate.swift');
  assert.match(delegate, /class AppDelegate: ExpoAppDelegate, ExpoReactNativeFactoryProvider/);
  assert.doesNotMatch(delegate, /startReactNative/, 'The scene would start the app a second time.');

  const manifest = await read('android/app/src/main/AndroidManifest.xml');
  assert.match(manifest, /android:allowBackup="false"/);
  assert.match(manifest, /android:scheme="quoin"/);
  assert.doesNotMatch(manifest, /usesCleartextTraffic="true"/);
  assert.match(await read('android/gradle.properties'), /^AsyncStorage_db_size_in_MB=256$/m);
  assert.match(
    await read('android/app/src/main/java/app/quoin/mobile/MainApplication.kt'),
    /super\.onCreate\(\).*setOkHttpClientFactory.*\.pingInterval\(30, .*loadReactNative\(this\)/s,
  );
  console.log('ios: starts from a scene; android: pings its connections, and backs nothing up');
} finally {
  await rm(folder, { recursive: true });
}
