import type { ExpoConfig } from 'expo/config';
import {
  AndroidConfig,
  CodeGenerator,
  withGradleProperties,
  withMainApplication,
} from 'expo/config-plugins';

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

/** A ping waits behind a photo's bytes, so a shorter time would cut off uploads on a weak signal. */
const PING_SECONDS = 30;

/** Built without React Native's disk cache, which its clients cannot share and no reply may enter. */
const PINGING_CLIENT = `    com.facebook.react.modules.network.OkHttpClientProvider.setOkHttpClientFactory {
      com.facebook.react.modules.network.OkHttpClientProvider.createClientBuilder()
        .pingInterval(${PING_SECONDS}, java.util.concurrent.TimeUnit.SECONDS)
        .build()
    }`;

/** Android would keep an HTTP/2 connection that died in a dead spot, and stay offline on it. */
function withConnectionPings(config: ExpoConfig) {
  return withMainApplication(config, (application) => {
    application.modResults.contents = CodeGenerator.mergeContents({
      tag: 'quoin-connection-pings',
      src: application.modResults.contents,
      newSrc: PINGING_CLIENT,
      anchor: /super\.onCreate\(\)/,
      offset: 1,
      comment: '//',
    }).contents;
    return application;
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
  return withConnectionPings(withLargerStorage(config));
}
