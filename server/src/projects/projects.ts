import type { PageQuery } from '@quoin/contract/common';
import {
  newProjectSchema,
  type NewProject,
  type Project as ProjectReply,
  type ProjectChange,
} from '@quoin/contract/projects';
import { Op, UniqueConstraintError, type Transaction } from 'sequelize';
import { checkBookChoice } from '../costs/books';
import { notFound, refusedField } from '../http/errors';
import { readCursor, toPage } from '../http/paging';
import { Membership, Project } from './models';

function present({ project, role }: Pick<Membership, 'project' | 'role'>): ProjectReply {
  const { id, code, name, currency, costBookId, updatedAt } = project;
  return { id, code, name, currency, costBookId, myRole: role, updatedAt: updatedAt.toISOString() };
}

/** In order of code, which never changes, so that no project slips between two pages. */
export async function listProjects(userId: string, { limit, cursor }: PageQuery) {
  const after = readCursor(cursor, newProjectSchema.shape.code);
  const rows = await Membership.findAll({
    where: { userId },
    include: { association: 'project', where: after ? { code: { [Op.gt]: after } } : {} },
    order: [['project', 'code', 'ASC']],
    limit: limit + 1,
    raw: true,
    nest: true,
  });
  return toPage(rows, limit, ({ project }) => project.code, present);
}

export async function readProject({ id, role }: Pick<Project, 'id'> & Pick<Membership, 'role'>) {
  const project = await Project.findByPk(id, { raw: true });
  if (!project) throw notFound();
  return present({ project, role });
}

/** Makes a project's own rare changes take turns, without holding back writes to its records. */
export function lockProject(id: string, transaction: Transaction) {
  const lock = transaction.LOCK.NO_KEY_UPDATE;
  return Project.findByPk(id, { lock, rejectOnEmpty: true, transaction });
}

export async function createProject(userId: string, values: NewProject, transaction: Transaction) {
  await checkBookChoice(values, transaction);
  const project = await Project.create(values, { transaction }).catch((error: unknown) => {
    if (!(error instanceof UniqueConstraintError)) throw error;
    throw refusedField('code', `Another project already has the code ${values.code}.`);
  });
  await Membership.create({ projectId: project.id, userId, role: 'approver' }, { transaction });
  return present({ project, role: 'approver' });
}

export async function changeProject(id: string, change: ProjectChange, transaction: Transaction) {
  const project = await lockProject(id, transaction);
  await checkBookChoice({ ...change, currency: project.currency }, transaction);
  await project.update({ ...change, updatedAt: new Date() }, { transaction });
  return present({ project, role: 'approver' });
}
