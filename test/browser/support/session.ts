import type { BrowserContext, Page } from '@playwright/test';
import type { Tokens } from '@quoin/contract/accounts';
import { randomUUID } from 'node:crypto';
import { SEED_KEY, SERVER_KEY } from '../../../dev/web/settings';
import { profileText } from '../../../src/auth/profile';
import { PROFILE_KEY, REFRESH_TOKEN_SECRET } from '../../../src/services/storage/keys';

/**
 * Makes the app start signed in, the next time that it opens in this context. It does so once: a
 * reload finds whatever the app has stored since, and a sign-out stays signed out.
 */
export async function seedSession(
  context: BrowserContext,
  serverUrl: string,
  { user, refreshToken }: Tokens,
  { biometricsEnabled = false } = {},
) {
  const profile = profileText({ user, biometricsEnabled, standing: 'active' });
  const marker = `quoin-dev-seeded-${randomUUID()}`;
  const values = {
    [marker]: 'yes',
    [SERVER_KEY]: serverUrl,
    [REFRESH_TOKEN_SECRET]: refreshToken,
    [SEED_KEY]: JSON.stringify([[PROFILE_KEY, profile]]),
  };
  await context.addInitScript(
    (seed) => {
      if (!location.protocol.startsWith('http') || localStorage.getItem(seed.marker)) return;
      for (const [key, value] of Object.entries(seed.values)) localStorage.setItem(key, value);
    },
    { marker, values },
  );
}

/** All that the app has stored. A restart loses whatever has yet to show here. */
export const storedText = async (page: Page) =>
  JSON.stringify(await page.context().storageState({ indexedDB: true }));
