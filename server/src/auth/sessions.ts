import type { Tokens } from '@quoin/contract/accounts';
import { addDays } from 'date-fns';
import type { Transaction } from 'sequelize';
import { unauthorised } from '../http/errors';
import type { Services } from '../services';
import { ACCESS_TOKEN_SECONDS } from '../accessTokens';
import { RefreshToken, Session } from './models';
import { hashSecret, newSecret } from './secrets';
import { readUser } from './users';

export const SESSION_IDLE_DAYS = 90;

const nextExpiry = () => addDays(new Date(), SESSION_IDLE_DAYS);

async function issueTokens(
  { accessTokens }: Services,
  session: Session,
  transaction: Transaction,
): Promise<Tokens> {
  const refreshToken = newSecret();
  await RefreshToken.create(
    { hash: hashSecret(refreshToken), sessionId: session.id, parentHash: session.lastUsedHash },
    { transaction },
  );
  const user = await readUser(session.userId, transaction);
  const accessToken = await accessTokens.sign(user);
  return { accessToken, expiresIn: ACCESS_TOKEN_SECONDS, refreshToken, user };
}

export async function startSession(services: Services, userId: string, transaction: Transaction) {
  const session = await Session.create(
    { userId, lastUsedHash: null, expiresAt: nextExpiry() },
    { transaction },
  );
  return issueTokens(services, session, transaction);
}

/**
 * Replies get lost on site, so the token last used stays good until a successor of it is used.
 * Any other token of the chain can only be a copy in other hands, and ends the session.
 */
export async function refreshSession(services: Services, refreshToken: string) {
  const tokens = await services.db.transaction(async (transaction) => {
    const token = await RefreshToken.findByPk(hashSecret(refreshToken), { transaction });
    const session = token && (await Session.findByPk(token.sessionId, { transaction, lock: true }));
    if (!session) return undefined;

    const isLive = [token.hash, token.parentHash].includes(session.lastUsedHash);
    if (!isLive || session.expiresAt <= new Date()) {
      await session.destroy({ transaction });
      return undefined;
    }
    await session.update({ lastUsedHash: token.hash, expiresAt: nextExpiry() }, { transaction });
    return issueTokens(services, session, transaction);
  });
  if (!tokens) throw unauthorised('Session expired, sign in again');
  return tokens;
}

export async function endSession(refreshToken: string) {
  const token = await RefreshToken.findByPk(hashSecret(refreshToken));
  if (token) await Session.destroy({ where: { id: token.sessionId } });
}
