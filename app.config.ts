import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withGradleProperties } from 'expo/config-plugins';

// Expo Router would bundle a 1 MB icon font on Android for native tabs, which the app does not use.
process.env.EXPO_ROUTER_DISABLE_NATIVE_TABS_MD = '1';

/** Android's default of 6 MB would not hold the offline cache, let alone the queue beside it. */
const ANDROID_STORAGE_MB = 256;

function withLargerStorage(config: ExpoConfig) {
  return withGradleProperties(config, (gradle) => {
    gradle.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradle.modResults,
      'AsyncStorage_db_size_in_MB',
      String(ANDROID_STORAGE_MB),
    );
    return gradle;
  });
}

/** The address is built into the bundle, so a release without a good one could never work. */
function checkReleaseAddress(address = '') {
  if (/^https:\/\/[^\s?#]+$/i.test(address) && URL.canParse(address)) return;
  throw new Error(
    'A release needs EXPO_PUBLIC_SERVER_URL to be the server’s https address, such as ' +
      `https://quoin.example.com. It is ${address ? `"${address}"` : 'not set'}.`,
  );
}

export default function appConfig({ config }: { config: ExpoConfig }) {
  if (process.env.NODE_ENV === 'production') {
    checkReleaseAddress(process.env.EXPO_PUBLIC_SERVER_URL);
  }
  return withLargerStorage(config);
}
