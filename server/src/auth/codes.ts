import { createHmac, randomInt, randomUUID } from 'node:crypto';
import { addMinutes } from 'date-fns';
import { ApiError, refusedField, unavailable } from '../http/errors';
import { rateLimit } from '../http/rateLimit';
import type { Services } from '../services';
import { SignInCode, User } from './models';

export const CODE_MINUTES = 10;
const CODE_TRIES = 5;

/** Wide enough for a site office whose people all share one network address. */
const networkLimit = rateLimit({
  name: 'codes-by-network',
  times: 600,
  perSeconds: 15 * 60,
  message: 'Too many codes were asked for from this network.',
});

/** Signing in resets these, so they count only codes that went unused. */
const addressLimits = [
  { name: 'codes-by-address', times: 8, perSeconds: 15 * 60 },
  { name: 'codes-by-address-daily', times: 24, perSeconds: 24 * 60 * 60 },
].map((limit) => rateLimit({ ...limit, message: 'Too many codes were asked for this address.' }));

/** No code can finish this attempt any more. */
export class CodeSpentError extends ApiError {
  constructor() {
    super(422, 'code_spent', 'That code has expired or can no longer be used. Ask for a new one.');
  }
}

/** Keyed, since anyone who read the table could try all million codes against a plain hash. */
function hashCode({ settings }: Services, attemptId: string, code: string) {
  return createHmac('sha256', settings.tokenSecret)
    .update(`sign-in ${attemptId} ${code}`)
    .digest('base64url');
}

function codeMail(to: string, code: string) {
  const text = [
    `Your Quoin sign-in code is ${code}`,
    `It works once, within ${CODE_MINUTES} minutes. Do not share it.`,
    'If you did not ask for it, you can ignore this mail.',
  ].join('\n\n');
  return { to, subject: `${code} is your Quoin sign-in code`, text };
}

/** Returns the attempt's id. An unknown address gets the same answers, and no mail. */
export async function sendCode(services: Services, email: string, network: string) {
  const { db, mailer, logger } = services;
  await networkLimit.spend(db, network);
  for (const limit of addressLimits) await limit.spend(db, email);

  const user = await User.findOne({ where: { email } });
  const id = randomUUID();
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  try {
    await (user ? mailer.send(codeMail(email, code)) : mailer.check());
  } catch (err) {
    logger.error({ err }, 'a sign-in code was not sent');
    for (const limit of addressLimits) await limit.refund(db, email);
    throw unavailable(
      'The mail server is not answering, so no code was sent. Try again in a few minutes, and tell your administrator if it goes on.',
    );
  }
  await SignInCode.create({
    id,
    userId: user?.id ?? null,
    hash: hashCode(services, id, code),
    tries: 0,
    expiresAt: addMinutes(new Date(), CODE_MINUTES),
  });
  return id;
}

/** Uses up one try, and gives the user whom the code was sent to. */
export async function checkCode(services: Services, attemptId: string, code: string) {
  const { db } = services;
  const { userId, triesLeft } = await db.transaction(async (transaction) => {
    const attempt = await SignInCode.findByPk(attemptId, { transaction, lock: true });
    if (!attempt || attempt.tries >= CODE_TRIES || attempt.expiresAt <= new Date()) return {};
    if (attempt.userId && attempt.hash === hashCode(services, attemptId, code)) {
      await attempt.destroy({ transaction });
      return { userId: attempt.userId };
    }
    await attempt.update({ tries: attempt.tries + 1 }, { transaction });
    return { triesLeft: CODE_TRIES - attempt.tries };
  });

  if (triesLeft) {
    const tries = triesLeft === 1 ? '1 try' : `${triesLeft} tries`;
    throw refusedField('code', `That code is not right. You have ${tries} left.`);
  }
  if (!userId) throw new CodeSpentError();

  const user = await User.findByPk(userId, { rejectOnEmpty: true });
  for (const limit of addressLimits) await limit.reset(db, user.email);
  return user;
}
