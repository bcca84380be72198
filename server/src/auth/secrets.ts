import { createHash, randomBytes } from 'node:crypto';

export function newSecret() {
  return randomBytes(32).toString('base64url');
}

/** How a secret is stored. It is also PKCE's S256. */
export function hashSecret(secret: string) {
  return createHash('sha256').update(secret).digest('base64url');
}
