import type { User as UserReply } from '@quoin/contract/accounts';
import type { Transaction } from 'sequelize';
import { unauthorised } from '../http/errors';
import { User } from './models';

/** The name that stands until someone gives a better one: ana.silva@… is "Ana Silva". */
export function nameFromEmail(email: string) {
  const words = email.slice(0, email.indexOf('@')).split(/[._+-]+/);
  const name = words.map((word) => word.charAt(0).toUpperCase() + word.slice(1)).join(' ');
  return name.trim() || email;
}

export async function findOrInviteUser(email: string, transaction?: Transaction) {
  await User.bulkCreate([{ email, displayName: nameFromEmail(email) }], {
    ignoreDuplicates: true,
    transaction,
  });
  return User.findOne({ where: { email }, rejectOnEmpty: true, transaction });
}

export function readUser(id: string, transaction?: Transaction): Promise<UserReply> {
  return User.findByPk(id, { raw: true, rejectOnEmpty: unauthorised(), transaction });
}

/** Options that read plain rows, each with the name of the user that `association` points to. */
export function withUserName(association: string) {
  return { include: { association, attributes: ['displayName'] }, raw: true, nest: true };
}
