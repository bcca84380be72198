import { getBudget } from '../../budget/routes';
import { getCostBooks, getProjectCostBooks } from '../../costs/routes';
import { getBoqSummary, getCorrections } from '../../procurement/billRoutes';
import { Package } from '../../procurement/models';
import { getMembers, getProjects, patchProject, postProject } from '../../projects/routes';
import {
  administrators,
  approvers,
  everyone,
  members,
  PROJECT,
  projectAddress,
} from '../audiences';
import { CURRENCIES } from '../currencies';
import { page } from '../page';

export const projects = page({
  path: '/',
  audience: everyone,
  view: 'projects',
  async load({ call, listAll, query, isAdmin }) {
    const list = await call(getProjects, undefined, { query });
    const isFirstDay = isAdmin && list.items.length === 0;
    return { list, isFirstDay, books: isFirstDay ? await listAll(getCostBooks) : [] };
  },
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
    values: typed ?? { name: project.name, costBookId: project.costBookId ?? '' },
  }),
  async submit({ call, project, home }, { name, costBookId }) {
    await call(patchProject, project.id, { body: { name, costBookId: costBookId || null } });
    return { to: home, notice: 'The settings are saved.' };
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
