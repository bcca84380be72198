import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStore } from './device';

export const expoStorage: KeyValueStore = {
  keys: () => AsyncStorage.getAllKeys(),
  get: (key) => AsyncStorage.getItem(key),
  set: (key, value) => AsyncStorage.setItem(key, value),
  async remove(keys) {
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  },
};
