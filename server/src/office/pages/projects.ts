import { getBudget } from '../../budget/routes';
import { getCostBooks, getProjectCostBooks } from '../../costs/routes';
import { getFirm } from '../../firm/routes';
import { getBoqSummary, getCorrections } from '../../procurement/billRoutes';
import { Package } from '../../procurement/models';
import { Project } from '../../projects/models';
import {
  getMembers,
  getProjects,
  patchProject,
  postProject,
  postProjectArchive,
  postProjectRestore,
} from '../../projects/routes';
import {
  administrators,
  approvers,
  everyone,
  members,
  PROJECT,
  projectAddress,
} from '../audiences';
import { CURRENCIES } from '../currencies';
import { summariseInbox } from '../inboxRows';
import { page } from '../page';
import { openedWith, typedOver } from '../typedOver';
import { OFFICE } from '../visit';

export const projects = page({
  path: '/',
  audience: everyone,
  view: 'projects',
  async load(visit) {
    const { call, listAll, query, isAdmin } = visit;
    const list = await call(getProjects, undefined, { query: { ...query, archived: 'false' } });
    const archived = await call(getProjects, undefined, { query: { archived: 'true', limit: 1 } });
    const hasArchived = archived.items.length > 0;
    const isFirstDay = isAdmin && (await Project.count()) === 0;
    if (!isFirstDay) return { list, hasArchived, inbox: await summariseInbox(visit) };
    const { name } = await call(getFirm);
    return { isFirstDay, hasLetterhead: name !== '', books: await listAll(getCostBooks) };
  },
});

export const archivedProjects = page({
  path: '/archived-projects',
  audience: everyone,
  view: 'archivedProjects',
  load: async ({ call, query }) => ({
    list: await call(getProjects, undefined, { query: { ...query, archived: 'true' } }),
  }),
});

export const newProject = page({
  path: '/new-project',
  audience: administrators,
  view: 'newProject',
  async load({ listAll, query }, typed) {
    const books = await listAll(getCostBooks);
    const book = books.length === 1 ? books[0] : books.find(({ id }) => id === query.book);
    const values = typed ?? { costBookId: book?.id, currency: book?.currency };
    return { books, values, currencies: CURRENCIES };
  },
  async submit({ call }, typed) {
    const body = { ...typed, costBookId: typed.costBookId || null };
    const { id, name } = await call(postProject, undefined, { body });
    return { to: projectAddress(id), notice: `${name} is created, with you as its approver.` };
  },
});

export const overview = page({
  path: PROJECT,
  audience: members,
  view: 'overview',
  async load({ call, project: { id } }) {
    const [budget, summary, people, open, awarded] = await Promise.all([
      call(getBudget, id),
      call(getBoqSummary, id),
      call(getMembers, id, { query: { limit: 2 } }),
      Package.count({ where: { projectId: id, status: 'open' } }),
      Package.count({ where: { projectId: id, status: 'awarded' } }),
    ]);
    return { budget, summary, hasTeam: people.items.length > 1, packages: { open, awarded } };
  },
});

export const settings = page({
  path: `${PROJECT}/settings`,
  audience: approvers,
  view: 'settings',
  load: async ({ listAll, project }, typed) => ({
    books: await listAll(getProjectCostBooks, project.id),
    values: typed ?? openedWith({ name: project.name, costBookId: project.costBookId }),
  }),
  async submit({ call, project, home }, typed) {
    const { name, costBookId } = typedOver(typed);
    const body = { name, costBookId: costBookId === '' ? null : costBookId };
    await call(patchProject, project.id, { body });
    return { to: home, notice: 'The settings are saved.' };
  },
});

export const archive = page({
  path: `${PROJECT}/archive`,
  audience: approvers,
  view: 'confirm',
  load: ({ project, home }) => ({
    confirm: {
      question: `Archive ${project.name}?`,
      consequence:
        'Its members can still read all of it, and an approver can restore it. Until then nothing in it can be changed. A change that a phone has not yet sent stays on that phone, to be sent again after a restore.',
      button: 'Archive project',
      from: 'settings',
    },
    back: `${home}/settings`,
  }),
  async submit({ call, project }) {
    await call(postProjectArchive, project.id);
    return { to: `${OFFICE}/archived-projects`, notice: `${project.name} is archived.` };
  },
});

export const restore = page({
  path: `${PROJECT}/restore`,
  audience: approvers,
  view: 'restoreProject',
  load: () => ({}),
  async submit({ call, project, home }) {
    await call(postProjectRestore, project.id);
    return { to: home, notice: `${project.name} is restored.` };
  },
});

export const corrections = page({
  path: `${PROJECT}/corrections`,
  audience: members,
  view: 'corrections',
  load: async ({ call, project, query }) => ({
    list: await call(getCorrections, project.id, { query }),
  }),
});
