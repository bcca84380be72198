import { createStore, delMany, get, keys, set, setMany } from 'idb-keyval';
import type { KeyValueStore, SecretStore } from '@/services/device/device';
import { SEED_KEY, STORAGE_FULL_KEY } from './settings';

async function openStore() {
  const store = createStore('quoin', 'storage');
  const seed = localStorage.getItem(SEED_KEY);
  if (seed) await setMany(JSON.parse(seed), store);
  localStorage.removeItem(SEED_KEY);
  return store;
}

/** IndexedDB, because localStorage holds only about 5 MB. */
export function createBrowserStorage(): KeyValueStore {
  const store = openStore();
  return {
    keys: async () => keys<string>(await store),
    get: async (key) => (await get<string>(key, await store)) ?? null,
    async set(key, value) {
      if (localStorage.getItem(STORAGE_FULL_KEY)) throw new Error('database or disk is full');
      await set(key, value, await store);
    },
    remove: async (names) => delMany(names, await store),
  };
}

export const browserSecrets: SecretStore = {
  get: async (key) => localStorage.getItem(key),
  set: async (key, value) => localStorage.setItem(key, value),
  remove: async (key) => localStorage.removeItem(key),
};
