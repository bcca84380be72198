import { subtle } from 'node:crypto';
import { errors, jwtVerify, SignJWT } from 'jose';
import { LRUCache } from 'lru-cache';

export const ACCESS_TOKEN_SECONDS = 15 * 60;
const AUDIENCE = 'quoin-api';
const MOST_REMEMBERED = 10_000;

/** Who a token speaks for. It holds no role: those are read afresh on each request. */
export interface Identity {
  id: string;
  email: string;
}

interface Claims {
  sub: string;
  email: string;
  exp: number;
}

export async function createAccessTokens(secret: string) {
  const algorithm = { name: 'HMAC', hash: 'SHA-256' };
  const key = await subtle.importKey('raw', Buffer.from(secret), algorithm, false, [
    'sign',
    'verify',
  ]);

  // A phone sends one token for a quarter of an hour, and its signature need be checked only once.
  const verified = new LRUCache<string, Claims>({ max: MOST_REMEMBERED });

  async function check(token: string) {
    try {
      const { payload } = await jwtVerify<Claims>(token, key, {
        algorithms: ['HS256'],
        audience: AUDIENCE,
      });
      verified.set(token, payload);
      return payload;
    } catch (error) {
      if (error instanceof errors.JOSEError) return undefined;
      throw error;
    }
  }

  return {
    sign({ id, email }: Identity) {
      return new SignJWT({ email })
        .setProtectedHeader({ alg: 'HS256' })
        .setSubject(id)
        .setAudience(AUDIENCE)
        .setIssuedAt()
        .setExpirationTime(`${ACCESS_TOKEN_SECONDS}s`)
        .sign(key);
    },

    async verify(token: string): Promise<Identity | undefined> {
      const claims = verified.get(token) ?? (await check(token));
      const isLive = claims && Date.now() < claims.exp * 1000;
      return isLive ? { id: claims.sub, email: claims.email } : undefined;
    },
  };
}

export type AccessTokens = Awaited<ReturnType<typeof createAccessTokens>>;
