import type { PageQuery } from '@quoin/contract/common';
import {
  newProjectSchema,
  type Appointment,
  type ProjectApprovers,
} from '@quoin/contract/projects';
import { Op, type Transaction } from 'sequelize';
import { notFound, refusedField } from '../http/errors';
import { readCursor, toPage } from '../http/paging';
import { findMembership, presentMember, removeMember, setMember, type TeamChange } from './members';
import { Membership, Project } from './models';
import { logTeamDeed } from './teamLog';

// An administrator sees who approves every project, and nothing that is in it.

async function withApprovers(projects: Project[]) {
  const approvers = await Membership.findAll({
    where: { projectId: projects.map(({ id }) => id), role: 'approver' },
    include: 'user',
    order: [['user', 'email', 'ASC']],
  });
  return ({ id, code, name, archivedAt }: Project): ProjectApprovers => ({
    id,
    code,
    name,
    archivedAt: archivedAt?.toISOString() ?? null,
    approvers: approvers.filter(({ projectId }) => projectId === id).map(presentMember),
  });
}

export async function listApprovers({ limit, cursor }: PageQuery) {
  const after = readCursor(cursor, newProjectSchema.shape.code);
  const where = after ? { code: { [Op.gt]: after } } : {};
  const rows = await Project.findAll({ where, order: ['code'], limit: limit + 1, raw: true });
  return toPage(rows, limit, ({ code }) => code, await withApprovers(rows));
}

export async function readApprovers(id: string) {
  const project = await Project.findByPk(id, { raw: true, rejectOnEmpty: notFound() });
  return (await withApprovers([project]))(project);
}

export async function appointApprover(
  change: TeamChange,
  { replaces, ...person }: Appointment,
  transaction: Transaction,
) {
  const { projectId } = change;
  const member = await setMember(change, { ...person, role: 'approver' }, transaction);
  let deed = `stepped in as administrator, and made ${member.displayName} an approver`;

  if (replaces && replaces !== member.userId) {
    const leaver = await findMembership(projectId, replaces, transaction);
    if (leaver?.role !== 'approver') {
      throw refusedField('replaces', 'That person is not an approver of this project.');
    }
    await removeMember(projectId, replaces, transaction);
    deed += ` in place of ${leaver.user.displayName}`;
  }
  logTeamDeed({ projectId, transaction }, member.userId, deed);
  return member;
}
