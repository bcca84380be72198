import * as SecureStore from 'expo-secure-store';
import type { SecretStore } from './device';

// A token may rotate just after the screen locks, and must not follow a backup to another phone.
// `requireAuthentication` would prompt on every rotation, so Unlock does the gating.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const expoSecrets: SecretStore = {
  get: (key) => SecureStore.getItemAsync(key, OPTIONS),
  set: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
  remove: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
