import * as Crypto from 'expo-crypto';
import type { Ids } from './device';

export const expoIds: Ids = {
  uuid: () => Crypto.randomUUID(),
  sha256Base64: (text) =>
    Crypto.digestStringAsync(Crypto.CryptoDigestAlgorithm.SHA256, text, {
      encoding: Crypto.CryptoEncoding.BASE64,
    }),
};
