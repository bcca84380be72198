import {
  newProjectSchema,
  type NewProject,
  type Project as ProjectReply,
  type ProjectChange,
  type ProjectsQuery,
} from '@quoin/contract/projects';
import { Op, UniqueConstraintError, type Transaction } from 'sequelize';
import type { Connection } from '../db/sql';
import { together } from '../db/together';
import { notFound, refusedField } from '../http/errors';
import { readCursor, toPage } from '../http/paging';
import { logChange, logDeed } from '../log/notes';
import type { ProjectScope } from '../log/sources';
import { checkBookChoice } from './bookChoice';
import { Membership, Project } from './models';
import { bookChoiceTopic } from './topics';

function present({ project, role }: Pick<Membership, 'project' | 'role'>): ProjectReply {
  const { id, code, name, currency, costBookId, updatedAt, archivedAt } = project;
  return {
    id,
    code,
    name,
    currency,
    costBookId,
    nationalChoices: project.nationalChoices,
    myRole: role,
    updatedAt: updatedAt.toISOString(),
    archivedAt: archivedAt?.toISOString() ?? null,
  };
}

/** In order of code, which never changes, so that no project slips between two pages. */
export async function listProjects(userId: string, { limit, cursor, archived }: ProjectsQuery) {
  const after = readCursor(cursor, newProjectSchema.shape.code);
  const where = {
    ...(after && { code: { [Op.gt]: after } }),
    ...(archived !== undefined && { archivedAt: archived ? { [Op.ne]: null } : null }),
  };
  const rows = await Membership.findAll({
    where: { userId },
    include: { association: 'project', where },
    order: [['project', 'code', 'ASC']],
    limit: limit + 1,
    raw: true,
    nest: true,
  });
  return toPage(rows, limit, ({ project }) => project.code, present);
}

const findProject = together(async (ids: readonly string[]) => {
  const found = await Project.findAll({ where: { id: [...new Set(ids)] }, raw: true });
  return ids.map((id) => found.find((project) => project.id === id));
});

export async function readProject(
  { id, role }: Pick<Project, 'id'> & Pick<Membership, 'role'>,
  transaction?: Transaction,
) {
  const project = await (transaction
    ? Project.findByPk(id, { raw: true, transaction })
    : findProject(id));
  if (!project) throw notFound();
  return present({ project, role });
}

/** Makes a project's own rare changes take turns, without holding back writes to its records. */
export function lockProject(id: string, transaction: Transaction) {
  const lock = transaction.LOCK.NO_KEY_UPDATE;
  return Project.findByPk(id, { lock, rejectOnEmpty: notFound(), transaction });
}

export async function createProject(
  connection: Required<Connection>,
  userId: string,
  values: NewProject,
) {
  const { transaction } = connection;
  await checkBookChoice(connection, values);
  const project = await Project.create(values, { transaction }).catch((error: unknown) => {
    if (!(error instanceof UniqueConstraintError)) throw error;
    throw refusedField('code', `Another project already has the code ${values.code}.`);
  });
  await Membership.create({ projectId: project.id, userId, role: 'approver' }, { transaction });
  logDeed({ projectId: project.id, transaction }, 'created the project');
  return present({ project, role: 'approver' });
}

export async function changeProject(scope: ProjectScope, change: ProjectChange) {
  const { projectId, transaction } = scope;
  const project = await lockProject(projectId, transaction);
  const book = await checkBookChoice(scope, { ...change, currency: project.currency });
  project.set({ ...change, updatedAt: new Date() });

  const deeds = [];
  if (project.changed('name'))
    deeds.push(`renamed the project from ${project.previous('name')} to ${project.name}`);
  if (project.changed('costBookId')) {
    deeds.push(book ? `chose the cost book ${book}` : 'left the project with no cost book');
    logChange(scope, bookChoiceTopic);
  }
  if (deeds.length > 0) logDeed(scope, deeds.join(', and '));
  return present({ project: await project.save({ transaction }), role: 'approver' });
}

export async function setArchived(scope: ProjectScope, isArchived: boolean) {
  const { projectId, transaction } = scope;
  const project = await lockProject(projectId, transaction);
  if (isArchived !== Boolean(project.archivedAt)) {
    const now = new Date();
    await project.update({ archivedAt: isArchived ? now : null, updatedAt: now }, { transaction });
    logDeed(scope, `${isArchived ? 'archived' : 'restored'} the project`);
  }
  return present({ project, role: 'approver' });
}
