import NetInfo from '@react-native-community/netinfo';
import * as Crypto from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import * as Linking from 'expo-linking';
import * as LocalAuthentication from 'expo-local-authentication';
import * as SecureStore from 'expo-secure-store';
import * as Sharing from 'expo-sharing';
import * as WebBrowser from 'expo-web-browser';
import { createHash } from 'node:crypto';
import { AppState, Platform } from 'react-native';
import { redirectSystemPath } from '@/app/+native-intent';
import { FILE_TYPES, fileName } from '@/lib/fileTypes';
import { createExpoDevice } from '@/services/device/expoDevice';
import { openDocuments } from '@/services/storage/documents';
import { REFRESH_TOKEN_SECRET, SIGN_IN_SECRET } from '@/services/storage/keys';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock.js'),
);
jest.mock('expo-local-authentication', () => ({
  authenticateAsync: jest.fn(),
  hasHardwareAsync: jest.fn(async () => true),
  isEnrolledAsync: jest.fn(async () => true),
}));
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  digestStringAsync: jest.fn(),
}));
jest.mock('expo-linking', () => ({ getLinkingURL: jest.fn(), addEventListener: jest.fn() }));
jest.mock('expo-secure-store', () => {
  const actual = jest.requireActual('expo-secure-store');
  return { ...actual, setItemAsync: jest.fn(actual.setItemAsync) };
});
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const device = createExpoDevice('https://quoin.test');

/** Fires an event at whoever has listened since the test began. */
function emit(source, value: unknown) {
  for (const [, listener] of source.addEventListener.mock.calls) listener(value);
}

beforeEach(() => {
  jest.clearAllMocks();
  AppState.currentState = 'active';
  for (const source of [AppState, Linking]) {
    source.addEventListener.mockImplementation(() => ({ remove() {} }));
  }
});

describe('biometrics', () => {
  // Every error that each platform's module can give.
  const errors = Platform.select({
    ios: {
      failed: [
        'authentication_failed',
        'user_cancel',
        'user_fallback',
        'invalid_context',
        'unknown: -1000, UI activation timed out',
      ],
      interrupted: ['system_cancel', 'app_cancel'],
      lockedOut: ['lockout'],
      unavailable: [
        'not_available',
        'not_enrolled',
        'passcode_not_set',
        'missing_usage_description',
      ],
    },
    android: {
      failed: ['user_cancel', 'timeout', 'unable_to_process', 'no_space', 'unknown'],
      interrupted: ['app_cancel'],
      lockedOut: ['lockout'],
      unavailable: ['not_available', 'not_enrolled'],
    },
  });

  test.each(Object.entries(errors))('a prompt is %s on %p', async (result, codes) => {
    for (const error of codes) {
      LocalAuthentication.authenticateAsync.mockResolvedValueOnce({ success: false, error });
      expect(await device.biometrics.prompt('Unlock')).toBe(result);
    }
  });

  test('only a face or a finger succeeds, never the phone’s passcode', async () => {
    LocalAuthentication.authenticateAsync.mockResolvedValueOnce({ success: true });
    expect(await device.biometrics.prompt('Unlock')).toBe('success');
    expect(LocalAuthentication.authenticateAsync).toHaveBeenCalledWith(
      expect.objectContaining({ promptMessage: 'Unlock', disableDeviceFallback: true }),
    );
  });

  test('a prompt that closes as the app leaves the screen, or cannot open, costs no try', async () => {
    AppState.currentState = 'background';
    LocalAuthentication.authenticateAsync
      .mockResolvedValueOnce({ success: false, error: 'user_cancel' })
      .mockRejectedValueOnce(new Error('The current activity is no longer available'));
    expect(await device.biometrics.prompt('Unlock')).toBe('interrupted');
    expect(await device.biometrics.prompt('Unlock')).toBe('interrupted');
  });

  test('a sensor with nothing enrolled is not available', async () => {
    expect(await device.biometrics.isAvailable()).toBe(true);
    LocalAuthentication.isEnrolledAsync.mockResolvedValueOnce(false);
    expect(await device.biometrics.isAvailable()).toBe(false);
  });
});

describe('sign-in', () => {
  const link = 'quoin://auth?code=a%2Bb&state=s';

  test('the browser gives the link, or null however it was closed', async () => {
    WebBrowser.openAuthSessionAsync.mockResolvedValueOnce({ type: 'success', url: link });
    expect(await device.signInBrowser.open('https://quoin.test/auth/sign-in')).toBe(link);
    for (const type of ['cancel', 'dismiss', 'locked']) {
      WebBrowser.openAuthSessionAsync.mockResolvedValueOnce({ type });
      expect(await device.signInBrowser.open('https://quoin.test/auth/sign-in')).toBeNull();
    }
  });

  test('both the link that started the app and a later one are heard', () => {
    Linking.getLinkingURL.mockReturnValueOnce(link);
    const heard: string[] = [];
    device.signInBrowser.onLink((url) => heard.push(url));
    emit(Linking, { url: 'quoin://auth?code=later' });
    expect(heard.map((url) => new URL(url).searchParams.get('code'))).toEqual(['a+b', 'later']);
  });

  test('the router stays out of the sign-in link, and follows any other', () => {
    expect(redirectSystemPath({ path: link, initial: true })).toBe('/');
    expect(redirectSystemPath({ path: link, initial: false })).toBeNull();
    expect(redirectSystemPath({ path: 'quoin://authors', initial: false })).toBe('quoin://authors');
  });

  test('the digest is the one in RFC 7636, appendix B', async () => {
    Crypto.digestStringAsync.mockImplementationOnce(async (algorithm, text, { encoding }) =>
      createHash(algorithm).update(text).digest(encoding),
    );
    expect(await device.ids.sha256Base64('dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk')).toBe(
      'E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw+cM=',
    );
  });
});

test('secrets stay on this phone, and storing one never prompts', async () => {
  for (const key of [REFRESH_TOKEN_SECRET, SIGN_IN_SECRET]) {
    await device.secrets.set(key, 'secret');
    expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith(key, 'secret', {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  }
});

test('a document of many megabytes goes into values that Android can read back', async () => {
  const text = '€'.repeat(2_000_000);
  await (await openDocuments(device.storage)).write('bill', JSON.stringify(text));
  for (const key of await device.storage.keys()) {
    expect(Buffer.byteLength(await device.storage.get(key))).toBeLessThan(1_500_000);
  }

  const documents = await openDocuments(device.storage);
  expect((await documents.read('bill')) === text).toBe(true);
  await documents.remove('bill');
  expect(await device.storage.keys()).toEqual([]);
});

test('NetInfo is kept from any other host before anything listens to it', () => {
  createExpoDevice('https://quoin.test');
  const [[{ reachabilityUrl, reachabilityShouldRun }]] = NetInfo.configure.mock.calls;
  expect([reachabilityUrl, reachabilityShouldRun()]).toEqual(['https://quoin.test/health', false]);
  expect(NetInfo.addEventListener).not.toHaveBeenCalled();
});

test('only becoming active counts as coming to the foreground', () => {
  const listener = jest.fn();
  device.network.onForeground(listener);
  for (const state of ['inactive', 'background', 'active']) emit(AppState, state);
  expect(listener).toHaveBeenCalledTimes(1);
});

test('a shared file replaces an earlier one of its name, and goes with the downloads', async () => {
  const file = { ...FILE_TYPES.pdf, name: fileName('Beam #1 at 50% / rev 2', 'pdf') };
  await device.files.clearDownloads();
  await device.files.share({ ...file, bytes: new Uint8Array([1, 2, 3]) });
  await device.files.share({ ...file, bytes: new Uint8Array([4]) });

  const [uri, options] = Sharing.shareAsync.mock.lastCall;
  expect(options).toMatchObject({ mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  expect([...(await new File(uri).bytes())]).toEqual([4]);

  await device.files.clearDownloads();
  expect(new File(uri).exists).toBe(false);
});

test('the file chooser gives copies, or nothing when it is closed', async () => {
  const file = { uri: 'file:///cache/1.pdf', name: 'A-101.pdf' };
  getDocumentAsync.mockResolvedValueOnce({ canceled: false, assets: [{ ...file, size: 3 }] });
  expect(await device.files.pick({ multiple: true })).toEqual([file]);
  getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  expect(await device.files.pick({ multiple: true })).toEqual([]);
});

test('a kept file is shared as a copy under its own name', async () => {
  const folder = device.openFolder('documents', 'kept');
  await folder.write('original', new Uint8Array([7]));
  await device.files.shareCopy(await folder.uri('original'), 'Notes.txt');
  const copy = new File(Sharing.shareAsync.mock.lastCall[0]);
  expect([copy.name, ...(await copy.bytes())]).toEqual(['Notes.txt', 7]);
  expect(await folder.names()).toEqual(['original']);
});
