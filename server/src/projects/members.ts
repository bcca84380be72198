import { emailField } from '@quoin/contract/accounts';
import type { PageQuery } from '@quoin/contract/common';
import type { Member, MemberRequest } from '@quoin/contract/projects';
import { Op, type Transaction } from 'sequelize';
import type { Identity } from '../accessTokens';
import { findOrInviteUser } from '../auth/users';
import { conflict, notFound, refusedField } from '../http/errors';
import { readCursor, toPage } from '../http/paging';
import { deliverMail } from '../outbox';
import type { Services } from '../services';
import { invitationMail } from './invitationMail';
import { Membership } from './models';
import { mayGiveName, renameUser, requireMayCorrectName } from './names';
import { lockProject } from './projects';
import { logTeamDeed } from './teamLog';

export const NO_MEMBER = 'That person is not a member of this project.';

export interface TeamChange {
  services: Services;
  by: Identity;
  projectId: string;
}

export function presentMember({ user, role }: Pick<Membership, 'user' | 'role'>): Member {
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
  return toPage(rows, limit, ({ user }) => user.email, presentMember);
}

/** Call it with the project locked, or two approvers could remove each other at once. */
async function requireApprover(projectId: string, transaction: Transaction) {
  if (await Membership.count({ where: { projectId, role: 'approver' }, transaction })) return;
  throw refusedField('role', 'A project needs an approver. Make someone else an approver first.');
}

export function findMembership(projectId: string, userId: string, transaction: Transaction) {
  return Membership.findOne({ where: { projectId, userId }, include: 'user', transaction });
}

export async function setMember(
  { services: { settings, jobs }, by, projectId }: TeamChange,
  { email, role, displayName, baseRole }: MemberRequest,
  transaction: Transaction,
) {
  const project = await lockProject(projectId, transaction);
  const user = await findOrInviteUser(email, transaction);
  const held = await findMembership(projectId, user.id, transaction);
  const heldRole = held?.role ?? null;
  if (baseRole !== undefined && heldRole !== baseRole && heldRole !== role) {
    const now = held ? `has the role ${held.role}` : 'is no longer a member';
    throw conflict(
      `${user.displayName} ${now}, so nothing was changed.`,
      held && presentMember(held),
    );
  }
  if (displayName && mayGiveName(settings, by, user))
    await renameUser(user, displayName, transaction);

  const member = presentMember({ user, role });
  const log = (deed: string) => logTeamDeed({ projectId, transaction }, user.id, deed);
  if (!held) {
    await Membership.create({ projectId, userId: user.id, role }, { transaction });
    await jobs.add(deliverMail, invitationMail(settings, by, project, member), transaction);
    log(`invited ${user.displayName} as ${role}`);
  } else if (heldRole !== role) {
    await held.update({ role }, { transaction });
    await requireApprover(projectId, transaction);
    log(`changed the role of ${user.displayName} from ${heldRole} to ${role}`);
  }
  return member;
}

export async function correctName(
  { services, by, projectId }: TeamChange,
  { userId, displayName }: Pick<Member, 'userId' | 'displayName'>,
  transaction: Transaction,
) {
  const held = await findMembership(projectId, userId, transaction);
  if (!held) throw notFound(NO_MEMBER);
  await requireMayCorrectName(services.settings, by, held.user, transaction);
  await renameUser(held.user, displayName, transaction);
  return presentMember(held);
}

export async function removeMember(projectId: string, userId: string, transaction: Transaction) {
  await lockProject(projectId, transaction);
  const held = await findMembership(projectId, userId, transaction);
  if (!held) return;
  await held.destroy({ transaction });
  await requireApprover(projectId, transaction);
  logTeamDeed(
    { projectId, transaction },
    userId,
    `removed ${held.user.displayName} from the project`,
  );
}
