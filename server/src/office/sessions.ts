import { addDays } from 'date-fns';
import type { Request, Response } from 'express';
import { Op } from 'sequelize';
import { hashSecret, newSecret } from '../auth/secrets';
import type { Settings } from '../settings';
import { OfficeSession } from './models';

const IDLE_DAYS = 14;

function cookieOf({ publicUrl }: Settings) {
  const secure = publicUrl.startsWith('https:');
  return {
    // The prefix keeps a sibling subdomain from planting a session of its own.
    name: secure ? '__Host-quoin-office' : 'quoin-office',
    options: { httpOnly: true, sameSite: 'lax', secure } as const,
  };
}

/** Sets the cookie for another idle period, and gives that period's end. */
function sendCookie(settings: Settings, response: Response, secret: string) {
  const { name, options } = cookieOf(settings);
  const expires = addDays(new Date(), IDLE_DAYS);
  response.cookie(name, secret, { ...options, expires });
  return expires;
}

export function clearCookie(settings: Settings, response: Response) {
  const { name, options } = cookieOf(settings);
  response.clearCookie(name, options);
}

export async function openSession(settings: Settings, userId: string, response: Response) {
  const secret = newSecret();
  const expiresAt = sendCookie(settings, response, secret);
  await OfficeSession.create({ hash: hashSecret(secret), userId, expiresAt });
}

/** The live session that the cookie names, and the token that its forms must carry. */
export async function resumeSession(settings: Settings, request: Request, response: Response) {
  const secret: unknown = request.cookies[cookieOf(settings).name];
  if (typeof secret !== 'string') return undefined;
  const session = await OfficeSession.findOne({
    where: { hash: hashSecret(secret), expiresAt: { [Op.gt]: new Date() } },
    include: 'user',
  });
  if (!session) return undefined;

  if (session.expiresAt < addDays(new Date(), IDLE_DAYS - 1)) {
    await session.update({ expiresAt: sendCookie(settings, response, secret) });
  }
  return { session, formToken: hashSecret(`form ${secret}`) };
}

export async function forgetLapsedSessions() {
  await OfficeSession.destroy({ where: { expiresAt: { [Op.lt]: new Date() } } });
}
