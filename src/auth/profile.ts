import { userSchema } from '@quoin/contract/accounts';
import { z } from 'zod';
import type { KeyValueStore } from '@/services/device/device';
import { CACHES_PREFIX, PROFILE_KEY } from '@/services/storage/keys';

const PROFILE_FORMAT = 1;

const profileSchema = z.object({
  user: userSchema,
  biometricsEnabled: z.boolean(),
  /** `leaving` marks a sign-out that has begun, so that the next start can finish it. */
  standing: z.enum(['active', 'expired', 'leaving']),
});

/** Whose session the phone holds. It is no secret, so it can be read before Unlock. */
export type Profile = z.infer<typeof profileSchema>;

const storedSchema = z.object({ format: z.literal(PROFILE_FORMAT), profile: profileSchema });

export const profileText = (profile: Profile) =>
  JSON.stringify({ format: PROFILE_FORMAT, profile });

/** Gives undefined where there is none, and rejects where it cannot be read. */
export async function readProfile(storage: KeyValueStore) {
  const text = await storage.get(PROFILE_KEY);
  return text === null ? undefined : storedSchema.parse(JSON.parse(text)).profile;
}

export async function removeKeysUnder(storage: KeyValueStore, prefixes: string[]) {
  const keys = await storage.keys();
  await storage.remove(keys.filter((key) => prefixes.some((prefix) => key.startsWith(prefix))));
}

export async function writeProfile(storage: KeyValueStore, profile: Profile) {
  try {
    await storage.set(PROFILE_KEY, profileText(profile));
  } catch {
    await removeKeysUnder(storage, [CACHES_PREFIX]);
    await storage.set(PROFILE_KEY, profileText(profile));
  }
}
