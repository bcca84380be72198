import { subtle } from 'node:crypto';
import { errors, jwtVerify, SignJWT } from 'jose';

export const ACCESS_TOKEN_SECONDS = 15 * 60;
const AUDIENCE = 'quoin-api';

/** Who a token speaks for. It holds no role: those are read afresh on each request. */
export interface Identity {
  id: string;
  email: string;
}

export async function createAccessTokens(secret: string) {
  const algorithm = { name: 'HMAC', hash: 'SHA-256' };
  const key = await subtle.importKey('raw', Buffer.from(secret), algorithm, false, [
    'sign',
    'verify',
  ]);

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
      try {
        const { payload } = await jwtVerify<{ sub: string; email: string }>(token, key, {
          algorithms: ['HS256'],
          audience: AUDIENCE,
        });
        return { id: payload.sub, email: payload.email };
      } catch (error) {
        if (error instanceof errors.JOSEError) return undefined;
        throw error;
      }
    },
  };
}

export type AccessTokens = Awaited<ReturnType<typeof createAccessTokens>>;
