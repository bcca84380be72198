import { emailField } from '@quoin/contract/accounts';
import type { PageQuery } from '@quoin/contract/common';
import type { Member, MemberRequest } from '@quoin/contract/projects';
import { Op, type Transaction } from 'sequelize';
import type { Identity } from '../accessTokens';
import { findOrInviteUser, nameFromEmail, readUser } from '../auth/users';
import { isAdministrator } from '../http/access';
import { refusedField } from '../http/errors';
import { readCursor, toPage } from '../http/paging';
import { logDeed } from '../log/notes';
import { deliverMail } from '../outbox';
import type { Services } from '../services';
import { invitationMail } from './invitationMail';
import { Membership } from './models';
import { renameUser } from './names';
import { lockProject } from './projects';

function present({ user, role }: Pick<Membership, 'user' | 'role'>): Member {
  return { userId: user.id, email: user.email, displayName: user.displayName, role };
}

export async function listMembers(projectId: string, { limit, cursor }: PageQuery) {
  const after = readCursor(cursor, emailField);
  const rows = await Membership.findAll({
    where: { projectId },
    include: { association: 'user', where: after ? { email: { [Op.gt]: after } } : {} },
    order: [['user', 'email', 'ASC']],
    limit: limit + 1,
    raw: true,
    nest: true,
  });
  return toPage(rows, limit, ({ user }) => user.email, present);
}

/** Call it with the project locked, or two approvers could remove each other at once. */
async function requireApprover(projectId: string, transaction: Transaction) {
  if (await Membership.count({ where: { projectId, role: 'approver' }, transaction })) return;
  throw refusedField('role', 'A project needs an approver. Make someone else an approver first.');
}

export async function setMember(
  { services, inviter, projectId }: { services: Services; inviter: Identity; projectId: string },
  { email, role, displayName }: MemberRequest,
  transaction: Transaction,
) {
  const { settings, jobs } = services;
  const project = await lockProject(projectId, transaction);
  const user = await findOrInviteUser(email, transaction);

  // A name signs revisions in every project, so one project's approver cannot change a given one.
  const mayName =
    user.displayName === nameFromEmail(email) ||
    user.id === inviter.id ||
    isAdministrator(settings, inviter);
  if (displayName && mayName) await renameUser(user, displayName, transaction);

  const where = { projectId, userId: user.id };
  const held = await Membership.findOne({ where, transaction });
  const member = present({ user, role });
  if (!held) {
    await Membership.create({ ...where, role }, { transaction });
    await jobs.add(deliverMail, invitationMail(settings, inviter, project, member), transaction);
    logDeed({ projectId, transaction }, `invited ${user.displayName} as ${role}`);
  } else if (held.role !== role) {
    logDeed(
      { projectId, transaction },
      `changed the role of ${user.displayName} from ${held.role} to ${role}`,
    );
    await held.update({ role }, { transaction });
    await requireApprover(projectId, transaction);
  }
  return member;
}

export async function removeMember(projectId: string, userId: string, transaction: Transaction) {
  await lockProject(projectId, transaction);
  if (!(await Membership.destroy({ where: { projectId, userId }, transaction }))) return;
  await requireApprover(projectId, transaction);
  const { displayName } = await readUser(userId, transaction);
  logDeed({ projectId, transaction }, `removed ${displayName} from the project`);
}
