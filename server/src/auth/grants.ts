import { addMinutes } from 'date-fns';
import { Op } from 'sequelize';
import { unauthorised } from '../http/errors';
import type { Services } from '../services';
import { Grant } from './models';
import { hashSecret, newSecret } from './secrets';
import { startSession } from './sessions';

const GRANT_MINUTES = 5;

export async function issueGrant(userId: string, challenge: string) {
  const code = newSecret();
  const expiresAt = addMinutes(new Date(), GRANT_MINUTES);
  await Grant.create({ hash: hashSecret(code), userId, challenge, expiresAt });
  return code;
}

/** Only the app that began the sign-in knows the verifier, so a link caught by another is useless. */
export function redeemGrant(services: Services, code: string, codeVerifier: string) {
  return services.db.transaction(async (transaction) => {
    const grant = await Grant.findOne({
      where: {
        hash: hashSecret(code),
        challenge: hashSecret(codeVerifier),
        expiresAt: { [Op.gt]: new Date() },
      },
      lock: true,
      transaction,
    });
    if (!grant) throw unauthorised('That sign-in has expired or was already used. Sign in again.');
    await grant.destroy({ transaction });
    return startSession(services, grant.userId, transaction);
  });
}
