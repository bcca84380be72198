/** Everything the app stores, by key. These names are part of the stored format. */
export const PROFILE_KEY = 'quoin/profile';
export const CACHES_PREFIX = 'quoin/cache/';
export const cachePrefix = (userId: string) => `${CACHES_PREFIX}${userId}/`;
export const queuePrefix = (userId: string) => `quoin/queue/${userId}/`;
export const draftPrefix = (userId: string) => `quoin/draft/${userId}/`;

// The secure store allows no slash in a key.
export const REFRESH_TOKEN_SECRET = 'quoin.refresh-token';
export const SIGN_IN_SECRET = 'quoin.sign-in';
